import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './storeServices';

/** `multiGet` is quadratic in its key count, and one unreadable value fails the whole call. */
const READ_BATCH_SIZE = 250;

async function readBatch(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]> {
  try {
    return await AsyncStorage.multiGet(keys);
  } catch {
    return Promise.all(
      keys.map(async (key) => [key, await AsyncStorage.getItem(key).catch(() => null)] as const),
    );
  }
}

export function createKeyValueStorage(): KeyValueStorage {
  return {
    async readAll() {
      const keys = await AsyncStorage.getAllKeys();
      const values = new Map<string, string | null>();
      for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
        const entries = await readBatch(keys.slice(start, start + READ_BATCH_SIZE));
        for (const [key, value] of entries) values.set(key, value);
      }
      return values;
    },
    async read(keys) {
      return (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? undefined);
    },
    async write(entries) {
      const removedKeys = [...entries.keys()].filter((key) => entries.get(key) === undefined);
      const updates = [...entries].filter((entry): entry is [string, string] => entry[1] !== undefined);
      // Removals come first because they free space.
      if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys);
      if (updates.length > 0) await AsyncStorage.multiSet(updates);
    },
    // A phone runs one instance of the app.
    subscribe: () => () => {},
  };
}
