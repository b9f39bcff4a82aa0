import { createProcessLocks } from './processLocks';
import type { Locks } from './storeServices';

/** Web Locks span tabs and are released when a tab closes. Browsers offer them in secure contexts only. */
export function createLocks(): Locks {
  if (!globalThis.isSecureContext) return createProcessLocks();
  return { runExclusive: async (name, task) => await navigator.locks.request(`leafmark:${name}`, task) };
}
