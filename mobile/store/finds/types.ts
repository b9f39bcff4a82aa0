import type { FindRecord } from '@leafmark/domain/sync';
import type { AccountState } from '../account/selectors';
import type { Thunk } from '../core/thunk';
import type { StorageContext } from '../storage/storageLock';
import type { FindsSlice } from './findsSlice';

export interface UndoWindow {
  /** Resolves to the deleted record once the deletion is persisted. */
  deletion: Promise<FindRecord | undefined>;
  restartTimer(): void;
  stopTimer(): void;
  close(): void;
}

export interface FindsState extends AccountState {
  finds: FindsSlice;
}

export interface FindsContext extends StorageContext {
  /** By Find id. */
  undoWindows: Map<string, UndoWindow>;
}

export type FindsThunk<Result = void> = Thunk<Result, FindsState, FindsContext>;
