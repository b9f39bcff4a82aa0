import { createContext, useSyncExternalStore } from 'react';
import type { Core } from '../core/createCore';
import type { CoreLoader, CoreState } from '../core/createCoreLoader';
import { useRequiredContext } from './useRequiredContext';

export const CoreLoaderContext = createContext<CoreLoader | undefined>(undefined);

export function useCoreLoader(): CoreLoader {
  return useRequiredContext(CoreLoaderContext, 'CoreLoaderContext');
}

function useCoreState(): CoreState {
  const { subscribe, getState } = useCoreLoader();
  return useSyncExternalStore(subscribe, getState);
}

/** Undefined until the core and the stored data have loaded. */
export function useCore(): Core | undefined {
  const state = useCoreState();
  return typeof state === 'string' ? undefined : state;
}

export function useCoreFailure() {
  const state = useCoreState();
  return state === 'downloadFailed' || state === 'hydrationFailed' ? state : undefined;
}
