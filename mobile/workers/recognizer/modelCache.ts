// Shared by the recognizer's Worker and the service worker.
import { DownloadError, type ModelFile } from './modelFiles';

const CACHE_NAME = 'model-v1';

/** Checks the length, so that a proxy's page is never stored as the model. */
async function downloadFile({ path, byteCount }: ModelFile, onProgress?: () => void) {
  try {
    // `no-store` avoids a second copy in the HTTP cache.
    const response = await fetch(path, { cache: 'no-store', priority: 'low' });
    if (!response.ok || !response.body) throw new Error(`status ${response.status}`);
    const reader = response.body.getReader();
    const bytes = new Uint8Array(byteCount);
    let offset = 0;
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      bytes.set(chunk.value, offset);
      offset += chunk.value.length;
      onProgress?.();
    }
    if (offset !== byteCount) throw new Error(`received ${offset} of ${byteCount} bytes`);
    return bytes;
  } catch (cause) {
    throw new DownloadError(`GET ${path} failed: ${String(cause)}`, { cause });
  }
}

/** Gives undefined where there is no Cache Storage: on plain HTTP, and in some private windows. */
async function openCache(): Promise<Cache | undefined> {
  return 'caches' in globalThis ? caches.open(CACHE_NAME).catch(() => undefined) : undefined;
}

/** `new Response(bytes)` would copy them, and keep the copy until it is garbage-collected. */
function createStreamedResponse(bytes: Uint8Array): Response {
  return new Response(
    new ReadableStream({
      start(controller) {
        controller.enqueue(bytes);
        controller.close();
      },
    }),
  );
}

/** Reads the stored copy of `file`, or downloads it and stores it if there is room. */
export async function readModelFile(file: ModelFile, onProgress?: () => void): Promise<Uint8Array> {
  const cache = await openCache();
  const storedResponse = await cache?.match(file.path);
  if (storedResponse) return new Uint8Array(await storedResponse.arrayBuffer());
  const bytes = await downloadFile(file, onProgress);
  await cache?.put(file.path, createStreamedResponse(bytes)).catch(() => undefined);
  return bytes;
}

export async function listMissingFiles(files: ModelFile[]): Promise<ModelFile[]> {
  const storedRequests = (await (await openCache())?.keys()) ?? [];
  return files.filter(({ path }) => !storedRequests.some(({ url }) => url.endsWith(path)));
}

export async function deleteOtherFiles(currentFiles: ModelFile[]): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys())
    if (!currentFiles.some(({ path }) => request.url.endsWith(path))) await cache.delete(request);
}
