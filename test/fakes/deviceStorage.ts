import { Blob } from 'node:buffer';
import type { PhotoBytes } from '@leafmark/domain/backup';
import type {
  FileTransfer,
  KeyValueStorage,
  PhotoStorage,
  Session,
  SessionStorage,
} from '../../mobile/services/storeServices.ts';

function runAsync<T>(operation: () => T): Promise<T> {
  return Promise.resolve().then(operation);
}

export function createFakeKeyValueStorage() {
  const storage = {
    /** A `null` value is unreadable. */
    values: new Map<string, string | null>(),
    isReadFailing: false,
    isWriteFailing: false,
    /** Only a write that consists of removals succeeds. */
    isFull: false,
    writtenKeys: [] as string[],
    readAll: () =>
      runAsync((): Map<string, string | null> => {
        if (storage.isReadFailing) throw new Error('Fake read failure');
        return new Map(storage.values);
      }),
    read: (keys: readonly string[]) =>
      runAsync(() =>
        keys.map((key): string | undefined => {
          const value = storage.values.get(key);
          if (storage.isReadFailing || value === null) throw new Error('Fake read failure');
          return value;
        }),
      ),
    write: (entries: ReadonlyMap<string, string | undefined>) =>
      runAsync((): void => {
        if (storage.isWriteFailing) throw new Error('Fake write failure');
        if (storage.isFull && [...entries.values()].some(Boolean)) throw new Error('Fake quota failure');
        for (const [key, value] of entries) {
          if (value === undefined) storage.values.delete(key);
          else storage.values.set(key, value);
          storage.writtenKeys.push(key);
        }
      }),
    subscribe: () => () => {},
  };
  return storage satisfies KeyValueStorage;
}

/** A moved photo's bytes are the text of its source URI. */
export function createFakePhotoStorage() {
  const controls = { photos: new Map<string, Required<PhotoBytes>>(), isWriteFailing: false };
  const { photos } = controls;
  const encodeText = (text: string) => Uint8Array.from(Buffer.from(text));

  const storage: PhotoStorage = {
    move: (name, { uri, thumbnailUri }) =>
      storage.write(name, { full: encodeText(uri), thumbnail: encodeText(thumbnailUri) }),
    write: (name, { full, thumbnail = full.slice(0, 4) }) =>
      runAsync(() => {
        if (controls.isWriteFailing) throw new Error('Fake write failure');
        photos.set(name, { full, thumbnail });
      }),
    read: (name, size) =>
      runAsync(() => {
        const bytes = photos.get(name)?.[size];
        if (!bytes) return undefined;
        // Node's own `arrayBuffer` reads through the event loop, which `flushPromises` would not wait for.
        return Object.assign(new Blob([bytes]), { arrayBuffer: () => Promise.resolve(bytes.slice().buffer) });
      }),
    readBytes: (name, size) => runAsync(() => photos.get(name)?.[size]),
    has: (name) => runAsync(() => photos.has(name)),
    open: (name, size) =>
      runAsync(() => (photos.has(name) ? { uri: `fake://${size}/${name}`, release() {} } : undefined)),
    remove: (name) => runAsync(() => void photos.delete(name)),
    listNames: () => runAsync(() => [...photos.keys()]),
  };
  return Object.assign(controls, storage);
}

export function createFakeSessionStorage(): SessionStorage {
  let stored: Session | undefined;
  return {
    read: () => runAsync(() => stored),
    write: (session) => runAsync(() => void (stored = session)),
    clear: () => runAsync(() => (stored = undefined)),
  };
}

export function createFakeFileTransfer() {
  const controls = {
    savedFiles: [] as { name: string; mimeType: string; bytes: Uint8Array }[],
    /** What the user picks. `undefined` cancels the picker. */
    pickedBytes: undefined as Uint8Array | undefined,
  };
  const transfer: FileTransfer = {
    async save(file, produce) {
      const chunks: Uint8Array[] = [];
      await produce((chunk) => void chunks.push(chunk.slice()));
      controls.savedFiles.push({ ...file, bytes: Uint8Array.from(Buffer.concat(chunks)) });
    },
    pickZip() {
      const bytes = controls.pickedBytes && Uint8Array.from(controls.pickedBytes);
      return runAsync(
        () =>
          bytes && {
            size: bytes.length,
            read: (offset, length) => runAsync(() => bytes.slice(offset, offset + length)),
          },
      );
    },
  };
  return Object.assign(controls, transfer);
}
