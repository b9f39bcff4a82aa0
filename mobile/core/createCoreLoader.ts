import { createObservable } from '../services/createObservable';
import type { Core } from './createCore';

export type CoreState = Core | 'loading' | 'downloadFailed' | 'hydrationFailed';

export interface CoreLoader {
  /** Loads the core and then the stored data. Never rejects; call it again after a failure. */
  startLoading: () => Promise<void>;
  /** Stays pending through failures, so that a photo taken meanwhile is saved after a retry. */
  waitForCore: () => Promise<Core>;
  getState: () => CoreState;
  subscribe: (listener: () => void) => () => void;
}

export function createCoreLoader(loadCore: () => Promise<Core>): CoreLoader {
  const { getValue: getState, setValue: setState, subscribe } = createObservable<CoreState>('loading');
  let core: Core | void;
  let resolveCore: (core: Core) => void;
  const pendingCore = new Promise<Core>((resolve) => (resolveCore = resolve));

  return {
    async startLoading() {
      setState('loading');
      core ??= await loadCore().catch(console.error);
      if (!core) return setState('downloadFailed');
      if (!(await core.startStore())) return setState('hydrationFailed');
      setState(core);
      resolveCore(core);
    },
    waitForCore: () => pendingCore,
    getState,
    subscribe,
  };
}
