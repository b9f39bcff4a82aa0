import type { CoreContext, Thunk } from '../core/thunk';
import type { ErasableStorage } from './erasableStorage';

export interface StorageContext extends CoreContext {
  storage: ErasableStorage;
}

export type StorageThunk<Result = void> = Thunk<Result, object, StorageContext>;

/** Every read-modify-write holds this lock and starts from storage, so that tabs cannot overwrite each other. */
export function runWithStorage<T>(task: (storage: ErasableStorage) => Promise<T>): StorageThunk<T> {
  return (_dispatch, _getState, { locks, storage }) => locks.runExclusive('storage', () => task(storage));
}

/** Call it after freeing space. */
export function flushUnsavedValues(): StorageThunk {
  return runWithStorage((storage) => storage.flushUnsaved());
}
