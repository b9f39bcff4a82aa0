import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { StoreServices } from '../services/storeServices';
import type { UndoWindow } from './finds/deletion';
import type { Backoff } from './queues/backoff';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

export interface ThunkContext extends StoreServices {
  backoff: Backoff;
  /** By Find id. */
  undoWindows: Map<string, UndoWindow>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Promise<Result>, RootState, ThunkContext, UnknownAction>;
