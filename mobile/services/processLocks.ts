import { Mutex } from 'async-mutex';
import type { Locks } from './storeServices';

/** Named locks that exclude tasks within one JavaScript runtime. */
export function createProcessLocks(): Locks {
  const mutexes = new Map<string, Mutex>();
  return {
    async runExclusive(name, task) {
      const mutex = mutexes.get(name) ?? new Mutex();
      mutexes.set(name, mutex);
      const release = await mutex.acquire();
      try {
        return await task();
      } finally {
        release();
        if (!mutex.isLocked()) mutexes.delete(name);
      }
    },
  };
}
