import { ApiError } from '../../services/apiError';
import type { StoreServices } from '../../services/storeServices';

const INITIAL_DELAY_MS = 2000;
const DELAY_FACTOR = 4;
const MAX_DELAY_MS = 5 * 60_000;
/** The device may be wrong about being offline, so a job is still tried at this interval. */
const OFFLINE_DELAY_MS = 60_000;

/** Tracks, by job key, when each failed job may run again. */
export function createBackoff({ clock, connectivity }: Pick<StoreServices, 'clock' | 'connectivity'>) {
  const entries = new Map<string, { failureCount: number; dueTimeMs: number }>();
  const getFailureCount = (key: string) => entries.get(key)?.failureCount ?? 0;

  return {
    /** Counts only failures while the device appeared to be online. */
    getFailureCount,
    getDelayMs(key: string): number {
      const delayMs = (entries.get(key)?.dueTimeMs ?? 0) - clock.getTimeMs();
      // A longer delay means that the clock has been set back.
      return delayMs > MAX_DELAY_MS ? 0 : Math.max(0, delayMs);
    },
    recordFailure(key: string, error: unknown, maxDelayMs = MAX_DELAY_MS): void {
      const isOnline = connectivity.isOnline();
      const failureCount = getFailureCount(key);
      const delayMs = Math.max(
        isOnline ? Math.min(INITIAL_DELAY_MS * DELAY_FACTOR ** failureCount, maxDelayMs) : OFFLINE_DELAY_MS,
        (error instanceof ApiError && error.retryAfterMs) || 0,
      );
      entries.set(key, {
        failureCount: failureCount + Number(isOnline),
        dueTimeMs: clock.getTimeMs() + Math.min(delayMs, MAX_DELAY_MS),
      });
    },
    reset: (key: string) => void entries.delete(key),
    resetAll: () => entries.clear(),
  };
}

export type Backoff = ReturnType<typeof createBackoff>;
