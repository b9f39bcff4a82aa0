import { createDatabaseGetter } from './indexedDatabase';
import type { KeyValueStorage } from './storeServices';

const DATABASE_NAME = 'leafmark';

/** Uses IndexedDB because localStorage, which backs AsyncStorage on web, holds only about 5 MB. */
export function createKeyValueStorage(): KeyValueStorage {
  const getDatabase = createDatabaseGetter<'values', string>(DATABASE_NAME, ['values']);
  const channel = new BroadcastChannel(DATABASE_NAME);

  return {
    async readAll() {
      const { store } = (await getDatabase()).transaction('values');
      const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()]);
      return new Map(keys.map((key, index) => [key, values[index] ?? null]));
    },
    async read(keys) {
      const { store } = (await getDatabase()).transaction('values');
      return Promise.all(keys.map((key) => store.get(key)));
    },
    async write(entries) {
      const { store, done } = (await getDatabase()).transaction('values', 'readwrite');
      const requests = [...entries].map(([key, value]) =>
        value === undefined ? store.delete(key) : store.put(value, key),
      );
      await Promise.all([...requests, done]);
      channel.postMessage([...entries.keys()]);
    },
    subscribe(listener) {
      const handleMessage = (event: MessageEvent<string[]>) => listener(event.data);
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}
