import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { createThumbnail } from './photos/preparePhoto';
import { createPhotoStorage } from './photoStorage';

jest.mock('./photos/preparePhoto', () => ({ createThumbnail: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({ readDirectoryAsync: jest.fn() }));

beforeEach(() => {
  jest
    .mocked(readDirectoryAsync)
    .mockImplementation(async (uri) => new Directory(uri).list().map(({ name }) => name));
});

const storage = createPhotoStorage();

function writeCacheFile(name: string, text: string): File {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  return file;
}

function readTexts(name: string) {
  return Promise.all(
    (['full', 'thumbnail'] as const).map(async (size) => (await storage.read(name, size))?.text()),
  );
}

afterEach(async () => {
  jest.restoreAllMocks();
  for (const name of await storage.listNames()) await storage.remove(name);
});

it('takes a photo out of the cache, so that removing it leaves no copy', async () => {
  const sources = [writeCacheFile('source.jpg', 'full'), writeCacheFile('small.jpg', 'small')];
  await storage.move('a.jpg', { uri: sources[0].uri, thumbnailUri: sources[1].uri });
  expect(sources.map((file) => file.exists)).toEqual([false, false]);
  expect(await readTexts('a.jpg')).toEqual(['full', 'small']);
  expect(await storage.listNames()).toEqual(['a.jpg']);
  expect(await storage.has('a.jpg')).toBe(true);
  expect(await storage.readBytes('a.jpg', 'thumbnail')).toHaveLength(5);

  await storage.remove('a.jpg');
  expect(await readTexts('a.jpg')).toEqual([undefined, undefined]);
  expect(await storage.has('a.jpg')).toBe(false);
  expect(await storage.open('a.jpg', 'full')).toBeUndefined();
});

it('creates the thumbnail of a downloaded photo', async () => {
  jest
    .mocked(createThumbnail)
    .mockImplementation(
      async (uri) => writeCacheFile('small.jpg', `small ${await new File(uri).text()}`).uri,
    );
  await storage.write('a.jpg', { full: new TextEncoder().encode('oak') });
  expect(await readTexts('a.jpg')).toEqual(['oak', 'small oak']);
});

it('opens a photo after an update has moved the app container', async () => {
  await storage.write('a.jpg', { full: Uint8Array.of(1), thumbnail: Uint8Array.of(2) });
  const container = new Directory(Paths.cache, 'new-container');
  container.create();
  await new Directory(Paths.document, 'photos').move(container);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(container);
  expect((await storage.open('a.jpg', 'full'))?.uri).toMatch(/new-container\/photos\/a\.jpg$/);
});

it("reads a photo as the kind of multipart value that Expo's fetch accepts", async () => {
  await storage.write('a.jpg', { full: Uint8Array.of(1), thumbnail: Uint8Array.of(2) });
  const photo = (await storage.read('a.jpg', 'full')) as File;
  expect([photo.name, [...(await photo.bytes())]]).toEqual(['a.jpg', [1]]);
});
