/** `navigator.storage` is absent over HTTP, and in WebKitGTK even in a secure context. */
const getStorageManager = () => navigator.storage as StorageManager | undefined;

export async function isStoragePersistent(): Promise<boolean> {
  return (
    (await getStorageManager()
      ?.persisted()
      .catch(() => false)) ?? false
  );
}

/** Asks the browser not to evict the collection when the disk is low. Resolves to whether it agreed. */
export async function requestPersistentStorage(): Promise<boolean> {
  return (
    (await getStorageManager()
      ?.persist()
      .catch(() => false)) ?? false
  );
}
