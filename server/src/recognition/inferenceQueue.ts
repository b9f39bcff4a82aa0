import PQueue from 'p-queue';
import { RecognizerBusyError } from './recognizer.ts';

export const MAX_QUEUE_LENGTH = 64;
/** Leaves the rest of the app's 15 s timeout for the upload and the built-in model. */
export const MAX_QUEUE_WAIT_MS = 12_000;

export interface QueueLoad {
  /** How long the running task was queued. */
  waitedMs: number;
  /** The number of tasks behind it. */
  queuedCount: number;
}

/** Runs tasks one at a time, and refuses those that it cannot start in time. */
export function createInferenceQueue() {
  const queue = new PQueue({ concurrency: 1 });
  return {
    async runTask<Result>(
      task: (getLoad: () => QueueLoad) => Promise<Result>,
      signal?: AbortSignal,
    ): Promise<Result> {
      if (queue.size >= MAX_QUEUE_LENGTH) {
        throw new RecognizerBusyError(`inference queue holds ${MAX_QUEUE_LENGTH} requests`);
      }
      const enqueueTime = performance.now();
      // p-queue's own `signal` option would free the slot while an aborted task still runs.
      return queue.add(() => {
        signal?.throwIfAborted();
        const waitedMs = performance.now() - enqueueTime;
        if (waitedMs > MAX_QUEUE_WAIT_MS) {
          throw new RecognizerBusyError(`request was queued for more than ${MAX_QUEUE_WAIT_MS} ms`);
        }
        return task(() => ({ waitedMs, queuedCount: queue.size }));
      });
    },
    /** Resolves when every task queued so far has settled. */
    waitForQueuedTasks: (): Promise<void> => queue.add(() => undefined),
  };
}
