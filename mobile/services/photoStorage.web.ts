import { requestPersistentStorage } from './browserPersistence';
import { createThumbnail } from './photos/preparePhoto';
import { createDatabaseGetter } from './indexedDatabase';
import type { PhotoSize, PhotoStorage } from './storeServices';

const PHOTO_SIZES: PhotoSize[] = ['full', 'thumbnail'];

function createJpegBlob(bytes: BlobPart): Blob {
  return new Blob([bytes], { type: 'image/jpeg' });
}

async function readUri(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

async function createThumbnailBytes(full: Uint8Array<ArrayBuffer>): Promise<Uint8Array<ArrayBuffer>> {
  const fullUri = URL.createObjectURL(createJpegBlob(full));
  try {
    const thumbnailUri = await createThumbnail(fullUri);
    return await readUri(thumbnailUri).finally(() => URL.revokeObjectURL(thumbnailUri));
  } finally {
    URL.revokeObjectURL(fullUri);
  }
}

/** Stores bytes, not Blobs, which Safari's IndexedDB refuses in private browsing. */
export function createPhotoStorage(): PhotoStorage {
  const getDatabase = createDatabaseGetter<PhotoSize, Uint8Array<ArrayBuffer>>(
    'leafmark-photos',
    PHOTO_SIZES,
  );
  let persistenceRequest: Promise<boolean> | undefined;

  const storage: PhotoStorage = {
    async move(name, { uri, thumbnailUri }) {
      const [full, thumbnail] = await Promise.all([readUri(uri), readUri(thumbnailUri)]);
      await storage.write(name, { full, thumbnail });
      URL.revokeObjectURL(uri);
      URL.revokeObjectURL(thumbnailUri);
    },
    async write(name, bytes) {
      const thumbnail = bytes.thumbnail ?? (await createThumbnailBytes(bytes.full));
      const transaction = (await getDatabase()).transaction(PHOTO_SIZES, 'readwrite');
      await Promise.all([
        transaction.objectStore('full').put(bytes.full, name),
        transaction.objectStore('thumbnail').put(thumbnail, name),
        transaction.done,
      ]);
      persistenceRequest ??= requestPersistentStorage();
    },
    readBytes: async (name, size) => (await getDatabase()).get(size, name),
    has: async (name) => (await (await getDatabase()).getKey('full', name)) !== undefined,
    async read(name, size) {
      const bytes = await storage.readBytes(name, size);
      return bytes && createJpegBlob(bytes);
    },
    async open(name, size) {
      const blob = await storage.read(name, size);
      if (!blob) return undefined;
      const uri = URL.createObjectURL(blob);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    async remove(name) {
      const transaction = (await getDatabase()).transaction(PHOTO_SIZES, 'readwrite');
      await Promise.all([
        ...PHOTO_SIZES.map((size) => transaction.objectStore(size).delete(name)),
        transaction.done,
      ]);
    },
    listNames: async () => (await getDatabase()).getAllKeys('full'),
  };
  return storage;
}
