import type { KeyValueStorage } from '../../services/storeServices';

type Entries = Parameters<KeyValueStorage['write']>[0];

/** Adds a write for deletions, which must work when the device has no space for what replaces the old value. */
export function createErasableStorage(storage: KeyValueStorage) {
  /** Values that wait here for space, each with the text that `storage` holds meanwhile. */
  const unsavedValues = new Map<string, { text: string; storedText: string | undefined }>();

  function getCurrentText<Text>(key: string, storedText: Text): Text | string {
    const unsaved = unsavedValues.get(key);
    // Another tab has written since, if the stored text differs.
    return unsaved && unsaved.storedText === storedText ? unsaved.text : storedText;
  }

  async function flushUnsaved(): Promise<void> {
    if (unsavedValues.size === 0) return;
    await storage.write(new Map([...unsavedValues].map(([key, { text }]) => [key, text]))).then(
      () => unsavedValues.clear(),
      () => {},
    );
  }

  async function write(entries: Entries): Promise<void> {
    await storage.write(entries);
    for (const key of entries.keys()) unsavedValues.delete(key);
    await flushUnsaved();
  }

  /** If `entries` do not fit, removes their keys, except `retainedKeys`, whose old values a kill brings back. */
  function writeErasure(entries: Entries, retainedKeys: readonly string[] = []): Promise<void> {
    return write(entries).catch(async () => {
      const retainedTexts = await storage.read(retainedKeys);
      const removedKeys = [...entries.keys()].filter((key) => !retainedKeys.includes(key));
      await write(new Map(removedKeys.map((key) => [key, undefined])));
      for (const [key, text] of entries) {
        if (text !== undefined)
          unsavedValues.set(key, { text, storedText: retainedTexts[retainedKeys.indexOf(key)] });
      }
      await flushUnsaved();
    });
  }

  return {
    async readAll() {
      const values = await storage.readAll();
      for (const key of unsavedValues.keys()) {
        const text = getCurrentText(key, values.get(key));
        if (text !== undefined) values.set(key, text);
      }
      return values;
    },
    async read(keys: readonly string[]) {
      const texts = await storage.read(keys);
      return keys.map((key, index) => getCurrentText(key, texts[index]));
    },
    write,
    writeErasure,
    flushUnsaved,
  };
}

export type ErasableStorage = ReturnType<typeof createErasableStorage>;
