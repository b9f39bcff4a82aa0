import type { QueueLoad } from './inferenceQueue.ts';

/** Leaves a third of the app's 15 s timeout for the upload and for error in the estimates. */
export const TARGET_RESPONSE_MS = 10_000;
const NEGLIGIBLE_WAIT_MS = 500;
const SMOOTHING_FACTOR = 0.3;

/** Decides how many of the models a request may use, from their measured durations on this machine. */
export function createLoadShedder() {
  const durationsMs: number[] = [];
  return {
    recordDuration(modelIndex: number, durationMs: number): void {
      const averageMs = durationsMs[modelIndex] ?? durationMs;
      durationsMs[modelIndex] = averageMs + SMOOTHING_FACTOR * (durationMs - averageMs);
    },
    /** Whether this request and every queued one could run the models up to `modelIndex` in time. */
    canRunModel(modelIndex: number, { waitedMs, queuedCount }: QueueLoad): boolean {
      // An idle server runs every model, which also corrects estimates that a busy period inflated.
      if (queuedCount === 0 && waitedMs < NEGLIGIBLE_WAIT_MS) return true;
      const requestMs = durationsMs.slice(0, modelIndex + 1).reduce((sum, value) => sum + value, 0);
      return waitedMs + (queuedCount + 1) * requestMs <= TARGET_RESPONSE_MS;
    },
  };
}
