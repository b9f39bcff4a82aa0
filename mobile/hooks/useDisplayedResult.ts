import { rerankCandidates, type KeyResponse } from '@leafmark/domain/key';
import { MAX_CANDIDATES } from '@leafmark/domain/recognition';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import {
  displayedResultChanged,
  displayedResultClosed,
  selectFindById,
  selectRecognitionPhotos,
  selectRecognitionResult,
  selectRecognitionStatus,
  type RecognitionResult,
} from '../store';
import { useAppDispatch, useAppSelector } from './useStore';

interface Snapshot {
  result: RecognitionResult;
  /** Identifies the set of photos that the Find had. */
  photosKey: string;
  revision: number;
}

/**
 * Holds the first answer for each set of photos, so that a later one moves nothing on screen until the user
 * calls `showNewerResult`. `result` is undefined while that first answer is awaited.
 */
export function useDisplayedResult(findId: string) {
  const dispatch = useAppDispatch();
  const latest = useAppSelector((state) => selectRecognitionResult(state, findId));
  const status = useAppSelector((state) => selectRecognitionStatus(state, findId));
  const isPending = useAppSelector((state) => selectFindById(state, findId)?.status === 'pending');
  const photosKey = useAppSelector((state) =>
    selectRecognitionPhotos(state, findId)
      .map(({ photoId }) => photoId)
      .join(),
  );
  const [snapshot, setSnapshot] = useState<Snapshot>();
  const [keyResponse, setKeyResponse] = useState<KeyResponse>();
  const [hasShownRetry, setHasShownRetry] = useState(false);

  function showNewerResult(): void {
    if (latest) setSnapshot({ result: latest, photosKey, revision: snapshot ? snapshot.revision + 1 : 0 });
  }

  // A Find that has just been named or deleted loses its extra photos while the screen slides away.
  const result = snapshot?.photosKey === photosKey || !isPending ? snapshot?.result : undefined;
  if (!result && status && status !== 'recognizing') {
    if (latest) showNewerResult();
    else if (!hasShownRetry) setHasShownRetry(true);
  }

  const ranking = useMemo(
    () =>
      result
        ? rerankCandidates(
            [...result.candidates, ...result.remainingCandidates],
            keyResponse ? [keyResponse] : [],
          )
        : [],
    [result, keyResponse],
  );
  const candidates = useMemo(() => ranking.slice(0, MAX_CANDIDATES), [ranking]);

  // The guide, Compare and the key confirm a species on behalf of this screen.
  const modelVersion = result?.modelVersion;
  const hasResult = result !== undefined;
  const hasKeyAnswer = keyResponse !== undefined;
  useFocusEffect(
    useCallback(() => {
      dispatch(
        displayedResultChanged(hasResult ? { findId, candidates, modelVersion, hasKeyAnswer } : undefined),
      );
    }, [dispatch, findId, hasResult, candidates, modelVersion, hasKeyAnswer]),
  );
  useEffect(() => () => void dispatch(displayedResultClosed(candidates)), [dispatch, candidates]);

  const isOutdated = JSON.stringify(latest?.candidates) !== JSON.stringify(result?.candidates);
  const revision = snapshot?.revision ?? 0;
  return {
    result,
    /** Every species that `result` scores, re-ranked by `keyResponse`. */
    ranking,
    /** The start of `ranking`. */
    candidates,
    keyResponse,
    setKeyResponse,
    newerResult: isOutdated ? latest : undefined,
    showNewerResult,
    revision,
    /** `result` appeared where other buttons had been. */
    hasReplacedControls: hasShownRetry || revision > 0,
  };
}

export type DisplayedResult = ReturnType<typeof useDisplayedResult>;
