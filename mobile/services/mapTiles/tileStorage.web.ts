import { createDatabaseGetter } from '../indexedDatabase';
import type { TileStorage } from './types';

/** A stored File can be listed without reading its bytes. */
const getDatabase = createDatabaseGetter<'tiles', File>('leafmark-map-tiles', ['tiles']);

export const tileStorage: TileStorage = {
  async read(name) {
    const file = await (await getDatabase()).get('tiles', name);
    return file && new Uint8Array(await file.arrayBuffer());
  },
  async write(name, bytes) {
    await (await getDatabase()).put('tiles', new File([bytes], name), name);
  },
  remove: async (name) => (await getDatabase()).delete('tiles', name),
  list: async () => (await getDatabase()).getAll('tiles'),
  clear: async () => (await getDatabase()).clear('tiles'),
};
