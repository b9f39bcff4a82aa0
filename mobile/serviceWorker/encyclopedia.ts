import { ExpirationPlugin } from 'workbox-expiration';
import { registerRoute } from 'workbox-routing';
import { CacheFirst, StaleWhileRevalidate } from 'workbox-strategies';

const MAX_REPLY_COUNT = 300;
const REPLY_LIFETIME_SECONDS = 90 * 24 * 60 * 60;
/** Chromium counts an opaque response as about 7 MB, against the quota that the user's photos share. */
const MAX_IMAGE_COUNT = 18;

export function registerEncyclopediaRoutes(): void {
  registerRoute(
    ({ url }) => url.origin === 'https://eol.org' && url.pathname.startsWith('/api/'),
    new CacheFirst({
      cacheName: 'encyclopedia-replies-v1',
      plugins: [
        new ExpirationPlugin({
          maxEntries: MAX_REPLY_COUNT,
          maxAgeSeconds: REPLY_LIFETIME_SECONDS,
          purgeOnQuotaError: true,
        }),
      ],
    }),
  );
  // An opaque response may be an error page, which only revalidation would replace.
  registerRoute(
    ({ url }) => url.origin === 'https://content.eol.org',
    new StaleWhileRevalidate({
      cacheName: 'encyclopedia-images-v1',
      plugins: [new ExpirationPlugin({ maxEntries: MAX_IMAGE_COUNT, purgeOnQuotaError: true })],
    }),
  );
}
