import { File } from 'expo-file-system';
import { addPhotoCache } from './addPhotoCache';

function createCache(photoNames) {
  const getPhotos = jest.fn(async () =>
    photoNames.map((name) => ({ uri: `http://localhost/${name}`, credit: name })),
  );
  return { getPhotos, cache: addPhotoCache({ getPhotos }) };
}

beforeEach(() => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, file) => {
    if (url.endsWith('missing')) throw new Error('Response has status 404');
    file.create({ overwrite: true });
    file.write(url);
    return file;
  });
});

afterEach(() => jest.restoreAllMocks());

it('serves the downloaded photos with their credits while offline, without those that failed', async () => {
  const { cache, getPhotos } = createCache(['missing', 'leaf']);
  await cache.getPhotos({ id: 'oak' });
  getPhotos.mockRejectedValue(new Error('Network request failed'));

  const photos = await cache.getPhotos({ id: 'oak' });
  expect(photos.map(({ credit }) => credit)).toEqual(['leaf']);
  expect(await new File(photos[0].uri).text()).toBe('http://localhost/leaf');
});

it('downloads again after the system has purged a file', async () => {
  const { cache } = createCache(['leaf']);
  const [{ uri }] = await cache.getPhotos({ id: 'ash' });
  new File(uri).delete();
  await cache.getPhotos({ id: 'ash' });
  expect(new File(uri).exists).toBe(true);
});

it('caches neither an empty result nor a failure', async () => {
  expect(await createCache([]).cache.getPhotos({ id: 'elm' })).toEqual([]);
  await expect(createCache(['missing']).cache.getPhotos({ id: 'elm' })).rejects.toThrow('downloads failed');
  expect(await createCache(['leaf']).cache.getPhotos({ id: 'elm' })).toHaveLength(1);
});

it('evicts the oldest species beyond 60', async () => {
  const { cache } = createCache(['leaf']);
  const photos = [];
  for (let index = 0; index < 61; index += 1)
    photos.push(...(await cache.getPhotos({ id: `species-${index}` })));
  expect(photos.filter(({ uri }) => !new File(uri).exists)).toEqual([photos[0]]);
});
