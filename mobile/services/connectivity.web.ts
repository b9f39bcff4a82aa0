import { onForeground } from './foreground';
import type { Connectivity } from './storeServices';

/** In Chromium, NetInfo listens to `navigator.connection` only and misses `online` and `offline` events. */
export function createConnectivity(): Connectivity {
  return {
    isOnline: () => navigator.onLine,
    onChange(listener) {
      const subscription = new AbortController();
      for (const type of ['online', 'offline']) {
        window.addEventListener(type, () => listener(navigator.onLine), { signal: subscription.signal });
      }
      return () => subscription.abort();
    },
    onForeground,
  };
}
