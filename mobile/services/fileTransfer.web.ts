import { createDownloadUrl, createExportFile, deleteExpiredExports } from './browserExports';
import type { FileProducer, FileTransfer } from './storeServices';

function chooseFile(accept: string): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
  // Safari fires no events on a detached input.
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

async function writeToDisk(produce: FileProducer): Promise<Blob | undefined> {
  const file = await createExportFile();
  if (!file) return undefined;
  const stream = await file.handle.createWritable();
  try {
    await produce((chunk) => stream.write(chunk));
    await stream.close();
  } catch (error) {
    await stream.abort();
    await file.remove();
    throw error;
  }
  return file.handle.getFile();
}

async function writeToMemory(produce: FileProducer): Promise<Blob> {
  const parts: Blob[] = [];
  await produce((chunk) => void parts.push(new Blob([chunk])));
  return new Blob(parts);
}

/** Full storage is when a backup matters most. */
function ignoreQuotaError(error: unknown): undefined {
  if (!(error instanceof DOMException && error.name === 'QuotaExceededError')) throw error;
}

export function createFileTransfer(): FileTransfer {
  void deleteExpiredExports();
  return {
    async save({ name, mimeType }, produce) {
      const content = (await writeToDisk(produce).catch(ignoreQuotaError)) ?? (await writeToMemory(produce));
      const href = createDownloadUrl(new Blob([content], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },

    async pickZip() {
      const file = await chooseFile('.zip,application/zip');
      return (
        file && {
          size: file.size,
          read: async (offset, length) =>
            new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
        }
      );
    },
  };
}
