import AsyncStorage from '@react-native-async-storage/async-storage';
import { createKeyValueStorage } from './keyValueStorage';

const storage = createKeyValueStorage();

beforeEach(() => AsyncStorage.clear());

it('writes, removes and reads keys across several batches', async () => {
  await storage.write(new Map(Array.from({ length: 600 }, (_, index) => [`key${index}`, `value${index}`])));
  await storage.write(new Map(Object.entries({ key0: undefined, key1: 'changed' })));
  expect(await storage.read(['key0', 'key1', 'key599'])).toEqual([undefined, 'changed', 'value599']);
  expect((await storage.readAll()).size).toBe(599);
});

it('reads the other values when one is too large for Android to read', async () => {
  await storage.write(new Map(Object.entries({ oversize: 'x', intact: 'y' })));
  const multiGet = jest.mocked(AsyncStorage.multiGet);
  const readValues = multiGet.getMockImplementation()!;
  multiGet.mockImplementation((keys) =>
    keys.includes('oversize')
      ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
      : readValues(keys),
  );
  expect(Object.fromEntries(await storage.readAll())).toEqual({ oversize: null, intact: 'y' });
  await expect(storage.read(['oversize'])).rejects.toThrow('CursorWindow');
  multiGet.mockImplementation(readValues);
});
