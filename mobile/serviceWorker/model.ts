import { deleteOtherFiles, listMissingFiles, readModelFile } from '../workers/recognizer/modelCache';
import type { ModelFile } from '../workers/recognizer/modelFiles';

declare const self: ServiceWorkerGlobalScope;

async function downloadMissingFiles(files: ModelFile[]): Promise<void> {
  for (const file of await listMissingFiles(files)) await readModelFile(file);
}

/** On a first visit the recognition Worker stores the model, since it starts before this worker is installed. */
export function registerModelCache(files: ModelFile[]): void {
  self.addEventListener('install', (event) => {
    // An update may first run offline, so it includes its model.
    if (self.registration.active) event.waitUntil(downloadMissingFiles(files));
  });
  self.addEventListener('activate', (event) => event.waitUntil(deleteOtherFiles(files)));
}
