import PQueue from 'p-queue';
import { RecognizerBusyError } from './recognizer.ts';

export const MAX_QUEUE_LENGTH = 64;
/** Leaves the rest of the app's 15 s timeout for the upload and one inference. */
export const MAX_QUEUE_WAIT_MS = 7_000;

/** Runs tasks one at a time, and refuses those that it cannot start in time. */
export function createInferenceQueue() {
  const queue = new PQueue({ concurrency: 1 });
  return {
    async runTask<Result>(task: () => Promise<Result>, signal?: AbortSignal): Promise<Result> {
      if (queue.size >= MAX_QUEUE_LENGTH) {
        throw new RecognizerBusyError(`inference queue holds ${MAX_QUEUE_LENGTH} requests`);
      }
      const deadline = performance.now() + MAX_QUEUE_WAIT_MS;
      // p-queue's own `signal` option would free the slot while an aborted task still runs.
      return queue.add(() => {
        signal?.throwIfAborted();
        if (performance.now() > deadline) {
          throw new RecognizerBusyError(`request was queued for more than ${MAX_QUEUE_WAIT_MS} ms`);
        }
        return task();
      });
    },
    /** Resolves when every task queued so far has settled. */
    waitForQueuedTasks: (): Promise<void> => queue.add(() => undefined),
  };
}
