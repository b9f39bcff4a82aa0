export class TimeoutError extends Error {}

/**
 * Aborts the signal of `task` after `timeoutMs` and rejects with TimeoutError, even if `task` never settles:
 * on Android, Expo's fetch leaves a body read pending forever after an abort or a lost connection.
 */
export function runWithTimeout<T>(timeoutMs: number, task: (signal: AbortSignal) => Promise<T>): Promise<T> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new TimeoutError(`Timed out after ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
    void task(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
