import { setImmediate } from 'node:timers/promises';
import type { Clock } from '../../mobile/services/storeServices.ts';

/** Resolves once every pending promise chain has run. The fakes do no other asynchronous work. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

/** A clock that moves only through `advance`, in British Summer Time. */
export function createFakeClock() {
  let timeMs = Date.parse('2026-06-15T09:30:00.000Z');
  const timers = new Set<{ dueTimeMs: number; callback: () => void }>();

  const clock: Clock = {
    getTimeMs: () => timeMs,
    getUtcOffsetMinutes: () => 60,
    setTimer(callback, delayMs) {
      const timer = { dueTimeMs: timeMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
  };

  /** Fires the timers that fall due, in order, and lets the work that each starts finish. */
  async function advance(durationMs: number): Promise<void> {
    const endTimeMs = timeMs + durationMs;
    for (;;) {
      await flushPromises();
      const [timer] = [...timers].sort((first, second) => first.dueTimeMs - second.dueTimeMs);
      if (!timer || timer.dueTimeMs > endTimeMs) break;
      timers.delete(timer);
      timeMs = timer.dueTimeMs;
      timer.callback();
    }
    timeMs = endTimeMs;
  }

  return { ...clock, advance };
}
