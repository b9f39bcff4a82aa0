import { configureStore } from '@reduxjs/toolkit';
import type { StoreServices } from '../services/storeServices';
import { syncRequested } from './account/profileUpdates';
import { createBackoff } from './core/backoff';
import { connectivityChanged } from './core/connectivitySlice';
import { startJobQueue } from './core/jobQueue';
import type { FindsContext } from './finds/types';
import { listPhotoCleanupJobs } from './recognition/extraPhotos';
import { listDeviceRecognitionJobs, listServerRecognitionJobs } from './recognition/recognitionJobs';
import { deviceStatusChanged } from './recognition/recognitionSlice';
import { rootReducer } from './rootReducer';
import { listDoubtCheckJobs } from './sharing/doubtChecks';
import { listSyncJobs } from './sharing/syncJobs';
import { createErasableStorage } from './storage/erasableStorage';
import { reloadKeys } from './storage/hydration';

/** The store is empty and its queues are idle until `startApp()` is dispatched. */
export function createStore(services: StoreServices) {
  const { connectivity, keyValueStorage, logError, recognizer } = services;
  const context: FindsContext = {
    ...services,
    storage: createErasableStorage(keyValueStorage),
    backoff: createBackoff(services),
    undoWindows: new Map(),
  };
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

  startJobQueue(store, context, listDeviceRecognitionJobs);
  startJobQueue(store, context, listServerRecognitionJobs);
  startJobQueue(store, context, listPhotoCleanupJobs);
  startJobQueue(store, context, listDoubtCheckJobs);
  startJobQueue(store, context, listSyncJobs);
  const retryJobs = () => {
    context.backoff.resetAll();
    store.dispatch(syncRequested());
  };

  store.dispatch(connectivityChanged(connectivity.isOnline()));
  connectivity.onChange((isOnline) => {
    if (isOnline === store.getState().isOnline) return;
    store.dispatch(connectivityChanged(isOnline));
    if (isOnline) retryJobs();
  });
  connectivity.onForeground(retryJobs);
  const reportDeviceStatus = () => store.dispatch(deviceStatusChanged(recognizer.getStatus()));
  reportDeviceStatus();
  recognizer.subscribe(reportDeviceStatus);
  keyValueStorage.subscribe((keys) => void store.dispatch(reloadKeys(keys)).catch(logError));

  return store;
}

export type AppDispatch = ReturnType<typeof createStore>['dispatch'];
