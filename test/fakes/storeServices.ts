import { createProcessLocks } from '../../mobile/services/processLocks.ts';
import type { StoreServices } from '../../mobile/services/storeServices.ts';
import { createFakeClock } from './clock.ts';
import { createFakeDeviceRecognizer } from './deviceRecognizer.ts';
import {
  createFakeFileTransfer,
  createFakeKeyValueStorage,
  createFakePhotoStorage,
  createFakeSessionStorage,
} from './deviceStorage.ts';
import { createFakeSharingServer, type FakeSharingServer } from './sharingServer.ts';

/** Shared by all devices, so that ids are unique and ascend in creation order. */
let idCount = 0;

function createFakeConnectivity() {
  let isOnline = true;
  const changeListeners = new Set<(isOnline: boolean) => void>();
  const foregroundListeners = new Set<() => void>();
  const subscribe = <T>(listeners: Set<T>, listener: T) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
  return {
    isOnline: () => isOnline,
    onChange: (listener: (isOnline: boolean) => void) => subscribe(changeListeners, listener),
    onForeground: (listener: () => void) => subscribe(foregroundListeners, listener),
    /** Changes what the device believes, not whether the server is reachable. */
    reportOnline(value: boolean) {
      isOnline = value;
      changeListeners.forEach((listener) => listener(value));
    },
    emitForeground: () => foregroundListeners.forEach((listener) => listener()),
  };
}

/** One device in memory. Pass another device's `server` to model two phones. */
export function createFakeStoreServices(server: FakeSharingServer = createFakeSharingServer()) {
  const connectivity = createFakeConnectivity();
  const loggedErrors: unknown[] = [];
  const services = {
    keyValueStorage: createFakeKeyValueStorage(),
    photoStorage: createFakePhotoStorage(),
    sessionStorage: createFakeSessionStorage(),
    fileTransfer: createFakeFileTransfer(),
    api: server.api,
    connectivity,
    recognizer: createFakeDeviceRecognizer(),
    locks: createProcessLocks(),
    clock: createFakeClock(),
    createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    deleteAllTemporaryFiles: () => {},
    logError: (error) => void loggedErrors.push(error),
  } satisfies StoreServices;

  return {
    ...services,
    server,
    loggedErrors,
    /** Airplane mode: changes both the server's reachability and what the device believes. */
    setOnline(isOnline: boolean) {
      server.isReachable = isOnline;
      connectivity.reportOnline(isOnline);
    },
  };
}

export type FakeStoreServices = ReturnType<typeof createFakeStoreServices>;
