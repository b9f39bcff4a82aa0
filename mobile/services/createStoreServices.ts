import { createApiClient } from './apiClient';
import { clock } from './clock';
import { createConnectivity } from './connectivity';
import { createId } from './createId';
import { fileTransfer } from './fileTransfer';
import { createKeyValueStorage } from './keyValueStorage';
import { createLocks } from './locks';
import { createPhotoStorage } from './photoStorage';
import { sessionStorage } from './sessionStorage';
import type { StoreServices } from './storeServices';
import { deleteAllTemporaryFiles } from './temporaryFiles';

/** `apiUrl` may be empty on web, for the page's own origin. */
export function createStoreServices({ apiUrl }: { apiUrl: string }): StoreServices {
  return {
    keyValueStorage: createKeyValueStorage(),
    photoStorage: createPhotoStorage(),
    sessionStorage,
    api: createApiClient(apiUrl),
    connectivity: createConnectivity(),
    fileTransfer,
    locks: createLocks(),
    clock,
    createId,
    deleteAllTemporaryFiles,
    logError: (error) => console.error(error),
  };
}
