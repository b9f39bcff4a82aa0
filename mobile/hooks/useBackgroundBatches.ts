import { useEffect } from 'react';

/** Lets the screen finish opening. */
const START_DELAY_MS = 300;
/** Leaves time between batches for frames and taps. */
const BATCH_INTERVAL_MS = 20;

/** Calls `runBatch`, which must be stable, until it returns true. */
export function useBackgroundBatches(runBatch: () => boolean): void {
  useEffect(() => {
    function runNextBatch(): void {
      if (!runBatch()) timer = setTimeout(runNextBatch, BATCH_INTERVAL_MS);
    }
    let timer = setTimeout(runNextBatch, START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [runBatch]);
}
