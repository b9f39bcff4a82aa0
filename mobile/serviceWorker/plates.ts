import pMap from 'p-map';
import type { WorkboxPlugin } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';
import { CACHE_PLATES_MESSAGE } from './protocol';

declare const self: ServiceWorkerGlobalScope;

const SMALL_PLATE_CACHE = 'small-plates-v1';
const MAX_FULL_PLATE_COUNT = 400;
/** Leaves the app half of a browser's six HTTP/1.1 connections. */
const DOWNLOAD_CONCURRENCY = 3;

export const isSmallPlate = (path: string) => /-small\.\w+\.webp$/.test(path);
const isFullPlate = (path: string) => /\/species\/[^/]+\/\w+\.\w+\.webp$/.test(path);
const isFoliagePlate = (path: string) => /\/(leaf|needle)-small\./.test(path);

async function listCachedPaths(cache: Cache): Promise<string[]> {
  return (await cache.keys()).map(({ url }) => new URL(url).pathname);
}

/** Rejects at the first failure. The next call resumes, since each plate is stored as it arrives. */
async function downloadMissingPlates(paths: string[]): Promise<void> {
  const cache = await caches.open(SMALL_PLATE_CACHE);
  const cachedPaths = new Set(await listCachedPaths(cache));
  // Lists, the tree key and the games show foliage, so it is downloaded first.
  const missingPaths = paths
    .filter((path) => !cachedPaths.has(path))
    .sort((first, second) => Number(isFoliagePlate(second)) - Number(isFoliagePlate(first)));
  // `no-store` avoids a second copy in the HTTP cache.
  await pMap(missingPaths, (path) => cache.add(new Request(path, { cache: 'no-store', priority: 'low' })), {
    concurrency: DOWNLOAD_CONCURRENCY,
  });
}

async function deleteOutdatedPlates(currentPaths: Set<string>): Promise<void> {
  const cache = await caches.open(SMALL_PLATE_CACHE);
  const outdatedPaths = (await listCachedPaths(cache)).filter((path) => !currentPaths.has(path));
  await Promise.all(outdatedPaths.map((path) => cache.delete(path)));
}

/** Answers with the small plate when the full one is unreachable, or absent from a newer deployment. */
function createSmallPlateFallback(smallPaths: string[]): WorkboxPlugin {
  return {
    fetchDidSucceed: ({ response }) =>
      response.ok
        ? Promise.resolve(response)
        : Promise.reject(new Error(`GET ${response.url} returned status ${response.status}`)),
    async handlerDidError({ request }) {
      const prefix = new URL(request.url).pathname.replace(/\.\w+\.webp$/, '-small.');
      const smallPath = smallPaths.find((path) => path.startsWith(prefix));
      return smallPath ? caches.match(smallPath, { cacheName: SMALL_PLATE_CACHE }) : undefined;
    },
  };
}

/** Stores every plate in `smallPaths` in the background, and full plates as they are viewed. */
export function registerPlateCaches(smallPaths: string[]): void {
  registerRoute(
    ({ url, sameOrigin }) => sameOrigin && isSmallPlate(url.pathname),
    new CacheFirst({ cacheName: SMALL_PLATE_CACHE }),
  );
  registerRoute(
    ({ url, sameOrigin }) => sameOrigin && isFullPlate(url.pathname),
    new CacheFirst({
      cacheName: 'full-plates-v1',
      plugins: [
        new ExpirationPlugin({ maxEntries: MAX_FULL_PLATE_COUNT, purgeOnQuotaError: true }),
        createSmallPlateFallback(smallPaths),
      ],
    }),
  );

  let download: Promise<void> | undefined;
  self.addEventListener('message', (event) => {
    if (event.data !== CACHE_PLATES_MESSAGE) return;
    download ??= downloadMissingPlates(smallPaths).finally(() => (download = undefined));
    event.waitUntil(download);
  });
  self.addEventListener('install', (event) => {
    // An update may first run offline, so unlike the first install it includes its plates.
    if (self.registration.active) event.waitUntil(downloadMissingPlates(smallPaths));
  });
  self.addEventListener('activate', (event) => event.waitUntil(deleteOutdatedPlates(new Set(smallPaths))));
}
