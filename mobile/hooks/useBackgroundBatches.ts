import { useEffect } from 'react';

/** Lets the screen finish opening. */
const START_DELAY_MS = 300;
/** Leaves time between batches for frames and taps. */
const BATCH_INTERVAL_MS = 20;

/** Calls `runBatch` until it returns true, or until the returned function is called. */
export function startBackgroundBatches(runBatch: () => boolean): () => void {
  function runNextBatch(): void {
    if (!runBatch()) timer = setTimeout(runNextBatch, BATCH_INTERVAL_MS);
  }
  let timer = setTimeout(runNextBatch, START_DELAY_MS);
  return () => clearTimeout(timer);
}

/** `runBatch` must be stable. */
export function useBackgroundBatches(runBatch: () => boolean): void {
  useEffect(() => startBackgroundBatches(runBatch), [runBatch]);
}
