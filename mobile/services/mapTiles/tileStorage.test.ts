import { tileStorage } from './tileStorage';

it('stores, lists, removes and clears tiles in the cache directory', async () => {
  await tileStorage.clear();
  await tileStorage.write('14-1-2', Uint8Array.of(1));
  await tileStorage.write('14-1-2', Uint8Array.of(2, 3));
  await tileStorage.write('14-1-3', Uint8Array.of(4));
  await tileStorage.remove('14-1-3');
  expect([...(await tileStorage.read('14-1-2'))]).toEqual([2, 3]);
  expect((await tileStorage.list()).map(({ name, size }) => [name, size])).toEqual([['14-1-2', 2]]);

  await tileStorage.clear();
  expect(await tileStorage.read('14-1-2')).toBeUndefined();
});
