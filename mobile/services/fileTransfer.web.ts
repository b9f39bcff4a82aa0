import type { FileTransfer } from './storeServices';

/** The browser gives no event when a download has started to read its URL. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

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

export const fileTransfer: FileTransfer = {
  async save({ name, mimeType }, produce) {
    // The browser can page Blobs out to disk, so a large backup stays off the JavaScript heap.
    const parts: Blob[] = [];
    await produce((chunk) => parts.push(new Blob([chunk])));
    const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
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
