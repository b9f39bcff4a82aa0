import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { syncRequested } from '../account/profileUpdates';
import type { Thunk } from '../core/thunk';
import type { FindsContext, FindsState } from '../finds/types';

/** What this instance's sync loop is doing. Not persisted. */
interface SharingSlice {
  /** A pull is due while this exceeds `servedRequestCount`. */
  requestCount: number;
  servedRequestCount: number;
  /** The jobs that have failed repeatedly. They are still retried. */
  stalledJobKeys: Record<string, boolean>;
  /** The server has confirmed the deletion of this account. */
  deletedUserId?: string;
}

const initialState: SharingSlice = { requestCount: 1, servedRequestCount: 0, stalledJobKeys: {} };

const sharingSlice = createSlice({
  name: 'sharing',
  initialState,
  reducers: {
    pullCompleted(state, action: PayloadAction<number>) {
      state.servedRequestCount = action.payload;
    },
    jobStalled(state, action: PayloadAction<string>) {
      state.stalledJobKeys[action.payload] = true;
    },
    jobSucceeded(state, action: PayloadAction<string>) {
      delete state.stalledJobKeys[action.payload];
    },
    jobsRetried(state) {
      state.stalledJobKeys = {};
    },
    accountDeleted(state, action: PayloadAction<string>) {
      state.deletedUserId = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(syncRequested, (state) => {
      state.requestCount += 1;
    });
  },
});

export const sharingReducer = sharingSlice.reducer;
export const { pullCompleted, jobStalled, jobSucceeded, jobsRetried, accountDeleted } = sharingSlice.actions;

export interface SharingState extends FindsState {
  sharing: SharingSlice;
}

export type SharingThunk<Result = void> = Thunk<Result, SharingState, FindsContext>;

export const PULL_JOB_KEY = 'pull';

export function getUploadJobKey(findId: string): string {
  return `upload:${findId}`;
}

export function isPullDue({ sharing, profile }: SharingState): boolean {
  return sharing.requestCount > sharing.servedRequestCount || profile.session?.cursor === undefined;
}
