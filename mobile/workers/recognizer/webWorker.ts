// Entry point of the web app's recognition Worker.
import type { RuntimeMessage } from '../../services/recognizer/protocol';
import { listMissingFiles, readModelFile } from './modelCache';
import type { ModelFiles } from './modelFiles';
import { serveModel } from './serveModel';

/** Defined by tools/workers. */
declare const MODEL_FILES: ModelFiles;

const PROGRESS_INTERVAL_MS = 1000;
let lastProgressTimeMs = 0;

function reportProgress(): void {
  if (performance.now() - lastProgressTimeMs < PROGRESS_INTERVAL_MS) return;
  lastProgressTimeMs = performance.now();
  sendMessage({ type: 'loadProgress' });
}

async function reportOfflineReadiness(): Promise<void> {
  const missingFiles = await listMissingFiles(Object.values(MODEL_FILES));
  if (missingFiles.length === 0) sendMessage({ type: 'readyOffline' });
}

function sendMessage(message: RuntimeMessage): void {
  self.postMessage(message);
  if (message.type === 'ready') void reportOfflineReadiness();
}

const identifyPhoto = serveModel((name) => readModelFile(MODEL_FILES[name], reportProgress), sendMessage);
self.onmessage = ({ data }: MessageEvent<Blob>) => identifyPhoto(data);
