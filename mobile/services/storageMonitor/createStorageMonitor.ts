import type { StorageMonitor } from './types';

export function createStorageMonitor(): StorageMonitor | undefined {
  return undefined;
}
