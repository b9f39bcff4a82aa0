import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What this instance of the app is doing. Not persisted. */
interface ActivityState {
  hydrationStatus: 'loading' | 'ready' | 'failed';
  unreadableFindCount: number;
  isOnline: boolean;
  recognizingFindIds: string[];
}

const initialState: ActivityState = {
  hydrationStatus: 'loading',
  unreadableFindCount: 0,
  isOnline: true,
  recognizingFindIds: [],
};

const activitySlice = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    hydrationSucceeded(state, action: PayloadAction<{ unreadableFindCount: number }>) {
      state.hydrationStatus = 'ready';
      state.unreadableFindCount = action.payload.unreadableFindCount;
    },
    hydrationFailed(state) {
      state.hydrationStatus = 'failed';
    },
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    recognitionStarted(state, action: PayloadAction<string>) {
      state.recognizingFindIds.push(action.payload);
    },
    recognitionEnded(state, action: PayloadAction<string>) {
      state.recognizingFindIds = state.recognizingFindIds.filter((findId) => findId !== action.payload);
    },
  },
});

export const activityReducer = activitySlice.reducer;
export const {
  hydrationSucceeded,
  hydrationFailed,
  connectivityChanged,
  recognitionStarted,
  recognitionEnded,
} = activitySlice.actions;
