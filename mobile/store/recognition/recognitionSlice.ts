import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Thunk } from '../core/thunk';
import type { FindsContext, FindsState } from '../finds/types';

/** The ids of the Finds that this instance of the app is recognizing. Not persisted. */
const recognitionSlice = createSlice({
  name: 'recognition',
  initialState: [] as string[],
  reducers: {
    recognitionStarted: (findIds, action: PayloadAction<string>) => [...findIds, action.payload],
    recognitionEnded: (findIds, action: PayloadAction<string>) =>
      findIds.filter((id) => id !== action.payload),
  },
});

export const recognitionReducer = recognitionSlice.reducer;
export const { recognitionStarted, recognitionEnded } = recognitionSlice.actions;

export interface RecognitionState extends FindsState {
  isOnline: boolean;
  recognizingFindIds: string[];
}

export type RecognitionThunk<Result = void> = Thunk<Result, RecognitionState, FindsContext>;
