import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { ApiError } from '../../services/apiError';
import type { CoreContext, Thunk } from './thunk';

export interface Job<State, Context> {
  key: string;
  /** Must reject, or change the state so that the job is no longer listed. */
  task: Thunk<void, State, Context>;
  /** Shortens the longest wait after a failure. */
  maxDelayMs?: number;
}

interface QueueStore<State, Context> {
  dispatch: ThunkDispatch<State, Context, UnknownAction>;
  getState(): State;
  subscribe(listener: () => void): unknown;
}

/** Never rejects: a failure delays that job alone. */
export function runJob<State, Context extends CoreContext>(
  job: Job<State, Context>,
): Thunk<void, State, Context> {
  return async (dispatch, _getState, { backoff, logError }) => {
    try {
      await dispatch(job.task);
      backoff.reset(job.key);
    } catch (error) {
      backoff.recordFailure(job.key, error, job.maxDelayMs);
      if (!(error instanceof ApiError)) logError(error);
    }
  };
}

/**
 * Runs the jobs that `listJobs` derives from the state, one at a time. The state is persisted, so the queue
 * survives a restart. Every action makes it look for due jobs.
 */
export function startJobQueue<State, Context extends CoreContext>(
  store: NoInfer<QueueStore<State, Context>>,
  { backoff, clock }: CoreContext,
  listJobs: (state: State) => Iterable<Job<State, Context>>,
): void {
  let isRunning = false;
  let cancelTimer: (() => void) | undefined;

  function takeDueJob(): Job<State, Context> | undefined {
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
    if (!isRunning) void runDueJobs();
  }

  store.subscribe(pollQueue);
}
