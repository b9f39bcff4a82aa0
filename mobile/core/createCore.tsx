import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { ServicesContext } from '../hooks/useServices';
import type { Services } from '../services';
import {
  attachPosition,
  captureFind,
  createStore,
  positionRequestChanged,
  selectFindById,
  selectHydrationStatus,
  startApp,
} from '../store';
import { listPreloadSteps } from './preloadSteps';
import * as screens from './screens';

/** Everything that the camera can start without: the store, its services and the other screens. */
export function createCore(services: Services) {
  const store = createStore(services.store);
  const isHydrated = () => selectHydrationStatus(store.getState()) === 'ready';

  return {
    store,
    recognizer: services.store.recognizer,
    screens,
    listPreloadSteps,
    /** The first screen would load the whole store if it imported these. */
    capture: { attachPosition, captureFind, positionRequestChanged, selectFindById },
    /** Resolves to whether the stored data could be read, before any migration is written back. */
    startStore: () =>
      new Promise<boolean>((resolve) => {
        const unsubscribe = store.subscribe(() => isHydrated() && resolve(true));
        void store.dispatch(startApp()).then(() => {
          unsubscribe();
          resolve(isHydrated());
        });
      }),
    Provider: ({ children }: { children: ReactNode }) => (
      <ServicesContext value={services}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    ),
  };
}

export type Core = ReturnType<typeof createCore>;
