import type { Recognition, RecognitionSource } from '@leafmark/domain/finds';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { RecognizerStatus } from '../../services/recognizer/types';
import type { Thunk } from '../core/thunk';
import type { FindsContext, FindsState } from '../finds/types';
import type { RecognitionSettings } from './recognitionSettings';

interface RecognitionTask {
  findId: string;
  source: RecognitionSource;
}

/** What Results shows, which can be older than the stored answer or re-ranked by a key answer. */
interface DisplayedResult extends Pick<Recognition, 'candidates' | 'modelVersion'> {
  findId: string;
  hasKeyAnswer: boolean;
}

/** The state of the position request at a Find's shutter. `approximate` means that the permission is. */
export type PositionRequestStatus = 'locating' | 'denied' | 'approximate' | 'ended';

/** Not persisted. */
interface RecognitionSlice {
  deviceStatus: RecognizerStatus;
  /** The tasks that this instance of the app is running. Equal tasks can overlap. */
  activeTasks: RecognitionTask[];
  displayedResult?: DisplayedResult;
  /** By Find id. */
  positionRequests: Record<string, PositionRequestStatus>;
}

const initialState: RecognitionSlice = { deviceStatus: 'loading', activeTasks: [], positionRequests: {} };

const recognitionSlice = createSlice({
  name: 'recognition',
  initialState,
  reducers: {
    deviceStatusChanged(state, { payload }: PayloadAction<RecognizerStatus>) {
      state.deviceStatus = payload;
    },
    recognitionStarted(state, { payload }: PayloadAction<RecognitionTask>) {
      state.activeTasks.push(payload);
    },
    recognitionEnded({ activeTasks }, { payload }: PayloadAction<RecognitionTask>) {
      activeTasks.splice(findTaskIndex(activeTasks, payload), 1);
    },
    displayedResultChanged(state, { payload }: PayloadAction<DisplayedResult | undefined>) {
      state.displayedResult = payload;
    },
    /** Does nothing if another Results screen has since displayed other candidates. */
    displayedResultClosed(state, { payload }: PayloadAction<DisplayedResult['candidates']>) {
      if (original(state).displayedResult?.candidates === payload) state.displayedResult = undefined;
    },
    positionRequestChanged(
      state,
      { payload }: PayloadAction<{ findId: string; status: PositionRequestStatus }>,
    ) {
      state.positionRequests[payload.findId] = payload.status;
    },
  },
});

function findTaskIndex(tasks: readonly RecognitionTask[], { findId, source }: RecognitionTask): number {
  return tasks.findIndex((task) => task.findId === findId && task.source === source);
}

export function isRecognizing(state: RecognitionState, findId: string, source: RecognitionSource): boolean {
  return findTaskIndex(state.recognition.activeTasks, { findId, source }) !== -1;
}

export const recognitionReducer = recognitionSlice.reducer;
export const {
  deviceStatusChanged,
  recognitionStarted,
  recognitionEnded,
  displayedResultChanged,
  displayedResultClosed,
  positionRequestChanged,
} = recognitionSlice.actions;

export interface RecognitionState extends FindsState {
  isOnline: boolean;
  recognition: RecognitionSlice;
  recognitionSettings: RecognitionSettings;
}

export type RecognitionThunk<Result = void> = Thunk<Result, RecognitionState, FindsContext>;
