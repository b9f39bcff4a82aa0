import type { KeyValueStorage } from '../../services/storeServices';

/** Adds a write for deletions, which must work when the device has no space for what replaces the old value. */
export function createErasableStorage(storage: KeyValueStorage) {
  /** Values whose keys have been removed from `storage`, and which wait here for space. */
  const unsavedValues = new Map<string, string>();

  async function flushUnsaved(): Promise<void> {
    if (unsavedValues.size === 0) return;
    await storage.write(unsavedValues).then(
      () => unsavedValues.clear(),
      () => {},
    );
  }

  const write: KeyValueStorage['write'] = async (entries) => {
    await storage.write(entries);
    for (const key of entries.keys()) unsavedValues.delete(key);
    await flushUnsaved();
  };

  const writeErasure: KeyValueStorage['write'] = (entries) =>
    write(entries).catch(async () => {
      await write(new Map([...entries.keys()].map((key) => [key, undefined])));
      for (const [key, text] of entries) if (text !== undefined) unsavedValues.set(key, text);
      await flushUnsaved();
    });

  return {
    async readAll() {
      const values = await storage.readAll();
      unsavedValues.forEach((text, key) => values.set(key, text));
      return values;
    },
    async read(keys: readonly string[]) {
      const texts = await storage.read(keys);
      return keys.map((key, index) => texts[index] ?? unsavedValues.get(key));
    },
    write,
    writeErasure,
    flushUnsaved,
  };
}

export type ErasableStorage = ReturnType<typeof createErasableStorage>;
