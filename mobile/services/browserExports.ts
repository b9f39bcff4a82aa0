// The temporary files behind the web app's downloads. A file's name is its creation time.
const EXPORT_DIRECTORY_NAME = 'exports';
/** The browser gives no event when a download has finished reading its file. */
const EXPORT_LIFETIME_MS = 10 * 60_000;

const downloadUrls = new Set<string>();

function revokeDownloadUrl(url: string): void {
  URL.revokeObjectURL(url);
  downloadUrls.delete(url);
}

/** Gives `undefined` if it is absent, or the origin private file system is refused, as it is over HTTP. */
async function getExportDirectory(
  options: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle | undefined> {
  try {
    const root = await navigator.storage.getDirectory();
    return await root.getDirectoryHandle(EXPORT_DIRECTORY_NAME, options);
  } catch {
    return undefined;
  }
}

/** Deletes the exports of closed tabs too, each of which would double the collection's use of storage. */
export async function deleteExpiredExports(): Promise<void> {
  const directory = await getExportDirectory({ create: false });
  if (!directory) return;
  const names: string[] = [];
  for await (const name of directory.keys())
    if (Number.parseInt(name, 10) <= Date.now() - EXPORT_LIFETIME_MS) names.push(name);
  // Another tab may remove a file first, or still be writing it.
  await Promise.allSettled(names.map((name) => directory.removeEntry(name)));
}

/** Gives `undefined` if the browser cannot write files, as in Safari before version 26. */
export async function createExportFile() {
  const directory = await getExportDirectory({ create: true });
  if (!directory || !('createWritable' in FileSystemFileHandle.prototype)) return undefined;
  const name = String(Date.now());
  const handle = await directory.getFileHandle(name, { create: true });
  return { handle, remove: () => directory.removeEntry(name) };
}

export function createDownloadUrl(content: Blob): string {
  const url = URL.createObjectURL(content);
  downloadUrls.add(url);
  setTimeout(() => {
    revokeDownloadUrl(url);
    void deleteExpiredExports();
  }, EXPORT_LIFETIME_MS);
  return url;
}

export async function deleteAllExports(): Promise<void> {
  downloadUrls.forEach(revokeDownloadUrl);
  if (!(await getExportDirectory({ create: false }))) return;
  const root = await navigator.storage.getDirectory();
  await root.removeEntry(EXPORT_DIRECTORY_NAME, { recursive: true });
}
