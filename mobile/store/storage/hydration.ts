import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { runWithStorage, type StorageThunk } from './storageLock';

type HydrationStatus = 'loading' | 'ready' | 'failed';

/** Stored text by key: `null` if unreadable, `undefined` if absent. Each slice decodes its own keys. */
export const valuesLoaded =
  createAction<ReadonlyMap<string, string | null | undefined>>('storage/valuesLoaded');
const hydrationEnded = createAction<HydrationStatus>('storage/hydrationEnded');

export function hydrationReducer(
  status: HydrationStatus = 'loading',
  action: UnknownAction,
): HydrationStatus {
  return hydrationEnded.match(action) ? action.payload : status;
}

export const selectHydrationStatus = (state: { hydration: HydrationStatus }) => state.hydration;

export function hydrateStore(): StorageThunk {
  return async (dispatch) => {
    try {
      await dispatch(runWithStorage(async (storage) => dispatch(valuesLoaded(await storage.readAll()))));
      dispatch(hydrationEnded('ready'));
    } catch (error) {
      dispatch(hydrationEnded('failed'));
      throw error;
    }
  };
}

export function reloadKeys(keys: readonly string[]): StorageThunk {
  return (dispatch) =>
    dispatch(
      runWithStorage(async (storage) => {
        const texts = await storage.read(keys);
        dispatch(valuesLoaded(new Map(keys.map((key, index) => [key, texts[index]]))));
      }),
    );
}
