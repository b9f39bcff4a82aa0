import { useEffect } from 'react';

/** Lets the screen finish opening. */
const START_DELAY_MS = 300;
/** Leaves time between batches for frames and taps. */
const BATCH_INTERVAL_MS = 20;
/** Covers a tap and its transition. */
const TAP_PAUSE_MS = 600;

let resumeTimeMs = 0;

export function pauseBackgroundBatches(durationMs = TAP_PAUSE_MS): void {
  resumeTimeMs = Math.max(resumeTimeMs, performance.now() + durationMs);
}

/** Calls `runBatch` until it returns true, or until the returned function is called. */
export function startBackgroundBatches(runBatch: () => boolean): () => void {
  function runNextBatch(): void {
    const isPaused = performance.now() < resumeTimeMs;
    if (isPaused || !runBatch()) timer = setTimeout(runNextBatch, BATCH_INTERVAL_MS);
  }
  let timer = setTimeout(runNextBatch, START_DELAY_MS);
  return () => clearTimeout(timer);
}

/** `runBatch` must be stable. */
export function useBackgroundBatches(runBatch: () => boolean): void {
  useEffect(() => startBackgroundBatches(runBatch), [runBatch]);
}
