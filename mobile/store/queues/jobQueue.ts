import { ApiError } from '../../services/apiError';
import type { AppDispatch, AppThunk, RootState, ThunkContext } from '../types';

export interface Job {
  key: string;
  /** Must reject, or change the state so that the job is no longer listed. */
  task: AppThunk;
}

interface QueueStore {
  dispatch: AppDispatch;
  getState(): RootState;
  subscribe(listener: () => void): unknown;
}

/** Never rejects: a failure delays that job alone. */
export function runJob({ key, task }: Job): AppThunk {
  return async (dispatch, _getState, { backoff, logError }) => {
    try {
      await dispatch(task);
      backoff.reset(key);
    } catch (error) {
      backoff.recordFailure(key, error);
      if (!(error instanceof ApiError)) logError(error);
    }
  };
}

/**
 * Runs the jobs that `listJobs` derives from the state, one at a time. The state is persisted, so the queue
 * survives a restart. Returns a function that looks for due jobs, as every state change also does.
 */
export function startJobQueue(
  store: QueueStore,
  { backoff, clock }: ThunkContext,
  listJobs: (state: RootState) => Iterable<Job>,
): () => void {
  let isRunning = false;
  let cancelTimer: (() => void) | undefined;

  function takeDueJob(): Job | undefined {
    cancelTimer?.();
    let minDelayMs = Infinity;
    for (const job of listJobs(store.getState())) {
      const delayMs = backoff.getDelayMs(job.key);
      if (delayMs === 0) return job;
      minDelayMs = Math.min(minDelayMs, delayMs);
    }
    if (minDelayMs < Infinity) cancelTimer = clock.setTimer(pollQueue, minDelayMs);
    return undefined;
  }

  async function runDueJobs(): Promise<void> {
    isRunning = true;
    try {
      // Leaves the dispatch that notified us before starting work.
      await Promise.resolve();
      for (let job = takeDueJob(); job; job = takeDueJob()) await store.dispatch(runJob(job));
    } finally {
      isRunning = false;
    }
  }

  function pollQueue(): void {
    if (!isRunning && store.getState().activity.hydrationStatus === 'ready') void runDueJobs();
  }

  store.subscribe(pollQueue);
  return pollQueue;
}
