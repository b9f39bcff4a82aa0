import {
  selectPositionRequestStatus,
  selectRecord,
  selectShareStatus,
  type RootState,
  type ShareStatus,
} from '../store';
import { useAppSelector } from './useStore';

export type DisplayedShareStatus = ShareStatus | 'locating';

/** The doubts to ask about. A missing position is not one while a fix may still arrive. */
export function selectOpenDoubts(state: RootState, findId: string) {
  const isLocating = selectPositionRequestStatus(state, findId) === 'locating';
  return (
    selectRecord(state, findId)?.sync.heldDoubts?.filter((doubt) => doubt !== 'noPosition' || !isLocating) ??
    []
  );
}

export function selectDisplayedShareStatus(state: RootState, findId: string): DisplayedShareStatus {
  const status = selectShareStatus(state, findId);
  return status === 'needsCheck' && selectOpenDoubts(state, findId).length === 0 ? 'locating' : status;
}

export function useShareStatus(findId: string): DisplayedShareStatus {
  return useAppSelector((state) => selectDisplayedShareStatus(state, findId));
}
