import type { FindRecord } from '@leafmark/domain/sync';
import type { AccountState } from '../account/selectors';
import type { Thunk } from '../core/thunk';
import type { StorageContext } from '../storage/storageLock';
import type { FindsSlice } from './findsSlice';

export interface UndoWindow {
  /** Resolves to the deleted records, by Find id, once the deletion is persisted. */
  deletion: Promise<ReadonlyMap<string, FindRecord>>;
  restartTimer(): void;
  stopTimer(): void;
  close(): void;
}

export interface FindsState extends AccountState {
  finds: FindsSlice;
}

export interface FindsContext extends StorageContext {
  /** By Find id. Finds that were deleted together share a window. */
  undoWindows: Map<string, UndoWindow>;
}

export type FindsThunk<Result = void> = Thunk<Result, FindsState, FindsContext>;
