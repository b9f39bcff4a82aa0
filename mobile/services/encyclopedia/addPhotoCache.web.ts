import type { Encyclopedia } from './types';

/** The media host sends no CORS header, so a page cannot read the bytes: the service worker caches them. */
export function addPhotoCache(source: Encyclopedia): Encyclopedia {
  return source;
}
