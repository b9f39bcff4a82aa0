import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { appendFile, mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Logger } from 'pino';

/** The weights are `sizeBytes` bytes of `url`, from `startByte`. `sha256` is their digest. */
export interface WeightsDownload {
  url: string;
  startByte: number;
  sizeBytes: number;
  sha256: string;
  path: string;
  logger: Logger;
  signal: AbortSignal;
}

const PROGRESS_STEP_PERCENT = 10;
const PARTIAL_SUFFIX = '.partial';
const PARTIAL_CONTENT_STATUS = 206;

async function hashFile(path: string, signal: AbortSignal): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash, { signal });
  return hash.digest('hex');
}

/** Yields the weights from `offset` on. */
async function* fetchWeights({ url, startByte, sizeBytes, logger, signal }: WeightsDownload, offset: number) {
  const headers = { Range: `bytes=${startByte + offset}-${startByte + sizeBytes - 1}` };
  const response = await fetch(url, { headers, signal });
  if (!response.ok || !response.body) throw new Error(`GET ${url} returned status ${response.status}`);

  // A proxy may ignore Range and send the whole file.
  let position = response.status === PARTIAL_CONTENT_STATUS ? offset : -startByte;
  let loggedPercent = 0;
  for await (const chunk of response.body as AsyncIterable<Uint8Array>) {
    yield chunk.subarray(Math.max(0, offset - position), sizeBytes - position);
    position = Math.min(sizeBytes, position + chunk.length);
    const percent = Math.floor((position / sizeBytes) * 100);
    if (percent >= Math.min(100, loggedPercent + PROGRESS_STEP_PERCENT)) {
      loggedPercent = percent;
      logger.info({ percent }, 'model download progress');
    }
    if (position === sizeBytes) return;
  }
}

/** Resumes at once after a connection that delivered bytes; any other failure is the caller's to retry. */
async function completePartialFile(download: WeightsDownload, partialPath: string): Promise<void> {
  const { sizeBytes, signal } = download;
  await appendFile(partialPath, '');
  const { size: offset } = await stat(partialPath);
  if (offset >= sizeBytes) return;
  try {
    // Writes are positional, so servers that share the directory write the same bytes to the same offsets.
    const file = createWriteStream(partialPath, { flags: 'r+', start: offset });
    await pipeline(fetchWeights(download, offset), file, { signal });
  } catch (error) {
    const { size } = await stat(partialPath);
    if (size > offset && !signal.aborted) return completePartialFile(download, partialPath);
    if (size === 0) await rm(partialPath, { force: true });
    throw error;
  }
}

/** Includes the uniquely named files that version 1.0.0 left when it was killed. */
async function removePartialFiles(path: string): Promise<void> {
  for (const name of await readdir(dirname(path))) {
    if (name.startsWith(basename(path)) && name.endsWith(PARTIAL_SUFFIX)) {
      await rm(join(dirname(path), name), { force: true });
    }
  }
}

/** Leaves a file with the digest `sha256` at `path`. An interrupted download resumes on the next call. */
export async function ensureWeights(download: WeightsDownload): Promise<void> {
  const { url, sha256, sizeBytes, path, logger, signal } = download;
  if (!existsSync(path) || (await hashFile(path, signal)) !== sha256) {
    logger.info({ url, path, sizeBytes }, 'downloading model weights');
    await mkdir(dirname(path), { recursive: true });
    const partialPath = path + PARTIAL_SUFFIX;
    await completePartialFile(download, partialPath);
    const actualSha256 = await hashFile(partialPath, signal);
    if (actualSha256 !== sha256) {
      await rm(partialPath, { force: true });
      throw new Error(`${url} has SHA-256 ${actualSha256}, expected ${sha256}`);
    }
    await rename(partialPath, path);
  }
  await removePartialFiles(path);
}
