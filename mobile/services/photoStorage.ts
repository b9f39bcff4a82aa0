import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { createThumbnail } from './photos/preparePhoto';
import type { PhotoSize, PhotoStorage } from './storeServices';
import { TRANSFER_DIRECTORY_NAME } from './temporaryFiles';

const DIRECTORY_NAMES: Record<PhotoSize, string> = { full: 'photos', thumbnail: 'thumbnails' };
const PHOTO_SIZES = ['full', 'thumbnail'] as const;

function getDirectory(size: PhotoSize): Directory {
  return new Directory(Paths.document, DIRECTORY_NAMES[size]);
}

function findFile(name: string, size: PhotoSize): File | undefined {
  const file = new File(getDirectory(size), name);
  return file.exists ? file : undefined;
}

function prepareDestination(name: string, size: PhotoSize): File {
  const directory = getDirectory(size);
  directory.create({ idempotent: true, intermediates: true });
  return new File(directory, name);
}

/** Bytes are written to the cache and then moved, so that a failed write cannot truncate a saved photo. */
function writeTemporaryFile(name: string, bytes: Uint8Array): File {
  const file = new File(Paths.cache, TRANSFER_DIRECTORY_NAME, name);
  file.create({ overwrite: true, intermediates: true });
  file.write(bytes);
  return file;
}

export function createPhotoStorage(): PhotoStorage {
  return {
    async move(name, { uri, thumbnailUri }) {
      // A source left in the cache would outlive the deletion of its Find.
      await new File(uri).move(prepareDestination(name, 'full'), { overwrite: true });
      await new File(thumbnailUri).move(prepareDestination(name, 'thumbnail'), { overwrite: true });
    },
    async write(name, bytes) {
      const full = writeTemporaryFile(name, bytes.full);
      const thumbnail = bytes.thumbnail
        ? writeTemporaryFile(`thumbnail-${name}`, bytes.thumbnail)
        : new File(await createThumbnail(full.uri));
      await thumbnail.move(prepareDestination(name, 'thumbnail'), { overwrite: true });
      await full.move(prepareDestination(name, 'full'), { overwrite: true });
    },
    read: (name, size) => Promise.resolve(findFile(name, size)),
    readBytes: async (name, size) => findFile(name, size)?.bytes(),
    has: (name) => Promise.resolve(findFile(name, 'full') !== undefined),
    open(name, size) {
      const file = findFile(name, size);
      return Promise.resolve(file && { uri: file.uri, release() {} });
    },
    remove(name) {
      for (const size of PHOTO_SIZES) findFile(name, size)?.delete();
      return Promise.resolve();
    },
    async listNames() {
      // `Directory` has only synchronous listings: `info` sizes each file, and `list` creates a native object for each.
      const directories = PHOTO_SIZES.map(getDirectory).filter((directory) => directory.exists);
      const names = await Promise.all(directories.map((directory) => readDirectoryAsync(directory.uri)));
      return [...new Set(names.flat())];
    },
  };
}
