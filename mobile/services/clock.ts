import type { Clock } from './storeServices';

export const clock: Clock = {
  getTimeMs: () => Date.now(),
  getUtcOffsetMinutes: () => 0 - new Date().getTimezoneOffset(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
