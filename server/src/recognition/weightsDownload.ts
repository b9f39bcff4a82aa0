import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Logger } from 'pino';

export interface WeightsDownload {
  url: string;
  sha256: string;
  sizeBytes: number;
  path: string;
  logger: Logger;
  signal: AbortSignal;
}

const PROGRESS_STEP_PERCENT = 10;

async function hashFile(path: string, signal: AbortSignal): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash, { signal });
  return hash.digest('hex');
}

async function* logProgress(chunks: AsyncIterable<Uint8Array>, { sizeBytes, logger }: WeightsDownload) {
  let receivedBytes = 0;
  let loggedPercent = 0;
  for await (const chunk of chunks) {
    receivedBytes += chunk.length;
    const percent = Math.floor((receivedBytes / sizeBytes) * 100);
    if (percent >= loggedPercent + PROGRESS_STEP_PERCENT) {
      loggedPercent = percent;
      logger.info({ percent }, 'model download progress');
    }
    yield chunk;
  }
}

/** Leaves a file with the digest `sha256` at `path`, downloading it unless it is already there. */
export async function ensureWeights(download: WeightsDownload): Promise<void> {
  const { url, sha256, sizeBytes, path, logger, signal } = download;
  if (existsSync(path) && (await hashFile(path, signal)) === sha256) return;

  logger.info({ url, path, sizeBytes }, 'downloading model weights');
  await mkdir(dirname(path), { recursive: true });
  // Unique, since several servers may share the directory.
  const temporaryPath = `${path}.${randomUUID()}.partial`;
  try {
    const response = await fetch(url, { signal });
    if (!response.ok || !response.body) throw new Error(`GET ${url} returned status ${response.status}`);
    await pipeline(logProgress(response.body, download), createWriteStream(temporaryPath), { signal });
    const actualSha256 = await hashFile(temporaryPath, signal);
    if (actualSha256 !== sha256) throw new Error(`${url} has SHA-256 ${actualSha256}, expected ${sha256}`);
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
