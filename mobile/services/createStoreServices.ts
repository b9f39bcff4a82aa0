import { createApiClient } from './apiClient';
import { clock } from './clock';
import { createConnectivity } from './connectivity';
import { createId } from './createId';
import { createFileTransfer } from './fileTransfer';
import { createKeyValueStorage } from './keyValueStorage';
import { createLocks } from './locks';
import { tileStorage } from './mapTiles/tileStorage';
import { createPhotoStorage } from './photoStorage';
import { createRecognizer } from './recognizer/createRecognizer';
import { startRuntime } from './recognizer/runtime';
import { sessionStorage } from './sessionStorage';
import type { StoreServices } from './storeServices';
import { deleteAllTemporaryFiles } from './temporaryFiles';

/** `apiUrl` may be empty on web, for the page's own origin. */
export function createStoreServices({ apiUrl }: { apiUrl: string }): StoreServices {
  const connectivity = createConnectivity();
  return {
    keyValueStorage: createKeyValueStorage(),
    photoStorage: createPhotoStorage(),
    sessionStorage,
    api: createApiClient(apiUrl),
    connectivity,
    // A warning, because an interrupted download is routine.
    recognizer: createRecognizer(startRuntime, {
      clock,
      connectivity,
      logError: (error) => console.warn(error),
    }),
    fileTransfer: createFileTransfer(),
    locks: createLocks(),
    clock,
    createId,
    async deleteAllTemporaryFiles() {
      await deleteAllTemporaryFiles();
      // Stored tiles show where the user's Finds were.
      await tileStorage.clear();
    },
    logError: (error) => console.error(error),
  };
}
