import { Directory, File, Paths } from 'expo-file-system';
import { runWithTimeout } from '../runWithTimeout';
import type { Encyclopedia, SpeciesPhoto } from './types';

const MAX_CACHED_SPECIES = 60;
const DOWNLOAD_TIMEOUT_MS = 20_000;

const getCacheRoot = () => new Directory(Paths.cache, 'encyclopedia-v1');
const getManifest = (directory: Directory) => new File(directory, 'photos.json');

/** A manifest's `uri` values are file names, because iOS moves the container on update. */
async function readPhotos(directory: Directory): Promise<SpeciesPhoto[]> {
  const photos = JSON.parse(await getManifest(directory).text()) as SpeciesPhoto[];
  return photos.map((photo) => {
    const file = new File(directory, photo.uri);
    if (!file.exists) throw new Error(`Cached photo ${photo.uri} was purged`);
    return { ...photo, uri: file.uri };
  });
}

function evictOldestSpecies(): void {
  getCacheRoot()
    .list()
    .filter((entry) => entry instanceof Directory)
    .map((directory) => ({ directory, writeTime: getManifest(directory).lastModified ?? 0 }))
    .sort((first, second) => second.writeTime - first.writeTime)
    .slice(MAX_CACHED_SPECIES)
    .forEach(({ directory }) => directory.delete());
}

async function writePhotos(directory: Directory, photos: SpeciesPhoto[]): Promise<void> {
  directory.create({ intermediates: true, idempotent: true });
  const downloads = await Promise.allSettled(
    photos.map(async (photo, index) => {
      const fileName = `${index}.jpg`;
      await runWithTimeout(DOWNLOAD_TIMEOUT_MS, () =>
        File.downloadFileAsync(photo.uri, new File(directory, fileName), { idempotent: true }),
      );
      return { ...photo, uri: fileName };
    }),
  );
  const stored = downloads.flatMap((download) => (download.status === 'fulfilled' ? download.value : []));
  if (stored.length === 0) throw new Error(`All ${photos.length} photo downloads failed`);
  getManifest(directory).write(JSON.stringify(stored));
  evictOldestSpecies();
}

/** Keeps the photographs of the most recently fetched species on disk, for use offline. */
export function addPhotoCache(source: Encyclopedia): Encyclopedia {
  return {
    getPhotos(species) {
      const directory = new Directory(getCacheRoot(), species.id);
      return readPhotos(directory).catch(async () => {
        const photos = await source.getPhotos(species);
        if (photos.length === 0) return photos;
        await writePhotos(directory, photos);
        return readPhotos(directory);
      });
    },
  };
}
