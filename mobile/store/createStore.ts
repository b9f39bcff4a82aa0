import { configureStore } from '@reduxjs/toolkit';
import type { StoreServices } from '../services/storeServices';
import { connectivityChanged } from './activitySlice';
import { reloadKeys } from './persistence/hydration';
import { createBackoff } from './queues/backoff';
import { startJobQueue } from './queues/jobQueue';
import { listRecognitionJobs } from './queues/recognition';
import { listSyncJobs } from './queues/sync';
import { retryUnreachableUploads } from './queues/upload';
import { rootReducer } from './rootReducer';
import type { ThunkContext } from './types';

/** The store is empty and its queues are idle until `startApp()` is dispatched. */
export function createStore(services: StoreServices) {
  const { connectivity, keyValueStorage, logError } = services;
  const context: ThunkContext = { ...services, backoff: createBackoff(services), undoWindows: new Map() };
  const store = configureStore({
    reducer: rootReducer,
    // Both development checks walk the whole collection on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  const pollRecognitionQueue = startJobQueue(store, context, listRecognitionJobs);
  const pollSyncQueue = startJobQueue(store, context, listSyncJobs);
  const retryJobs = () => {
    context.backoff.resetAll();
    pollRecognitionQueue();
    pollSyncQueue();
    store.dispatch(retryUnreachableUploads()).catch(logError);
  };

  store.dispatch(connectivityChanged(connectivity.isOnline()));
  connectivity.onChange((isOnline) => {
    if (isOnline === store.getState().activity.isOnline) return;
    store.dispatch(connectivityChanged(isOnline));
    if (isOnline) retryJobs();
  });
  connectivity.onForeground(retryJobs);
  keyValueStorage.subscribe((keys) => void store.dispatch(reloadKeys(keys)).catch(logError));

  return store;
}
