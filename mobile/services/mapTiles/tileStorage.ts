import { Directory, File, Paths } from 'expo-file-system';
import type { TileStorage } from './types';

const getDirectory = () => new Directory(Paths.cache, 'map-tiles-v1');

export const tileStorage: TileStorage = {
  async read(name) {
    const file = new File(getDirectory(), name);
    return file.exists ? await file.bytes() : undefined;
  },
  write(name, bytes) {
    const file = new File(getDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  remove: (name) => new File(getDirectory(), name).delete(),
  list: () =>
    Promise.resolve(
      getDirectory()
        .list()
        .filter((entry) => entry instanceof File),
    ),
  clear() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
