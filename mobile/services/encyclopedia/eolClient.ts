import type { Species } from '@leafmark/domain/catalogue';
import { splitSearchWords } from '@leafmark/domain/text';
import { getRetryAfterMs } from '../getRetryAfterMs';
import { runWithTimeout } from '../runWithTimeout';
import { pageReplySchema, parsePhoto, searchReplySchema } from './eolReplies';
import type { Encyclopedia, SpeciesPhoto } from './types';

const REQUEST_TIMEOUT_MS = 15_000;
/** A browser hides `Retry-After` from other origins. */
const DEFAULT_RETRY_AFTER_MS = 5000;
const OUTAGE_STATUSES = [429, 502, 503, 504];
const MAX_PHOTO_COUNT = 6;
const MAX_SEARCH_PAGE_COUNT = 3;
// The `licenses` parameter is broken on the server, so spare images are requested and filtered here.
const PAGE_QUERY = `details=true&taxonomy=false&images_per_page=${MAX_PHOTO_COUNT * 2}`;

class OutageError extends Error {}

/** Single pages fail while the rest of the API works, or offline while the rest is cached. */
function ignorePageFailure(error: unknown): SpeciesPhoto[] {
  if (error instanceof OutageError) throw error;
  return [];
}

function isNameOf(species: Species, nameWords: string[]): boolean {
  // One word is a genus, even where it is also an English name of the species.
  return (
    nameWords.length > 1 &&
    [species.scientificName, ...species.alternativeNames].some(
      (knownName) => splitSearchWords(knownName).join(' ') === nameWords.join(' '),
    )
  );
}

/** A client of the Encyclopedia of Life's classic API. */
export function createEolClient(baseUrl: string): Encyclopedia {
  let retryTimeMs = 0;

  /** Sends nothing until the last `Retry-After` has passed. */
  function fetchJson(path: string): Promise<unknown> {
    return runWithTimeout<unknown>(REQUEST_TIMEOUT_MS, async (signal) => {
      if (Date.now() < retryTimeMs) throw new OutageError(`GET ${path} was not sent before Retry-After`);
      const response = await fetch(baseUrl + path, { signal });
      if (response.ok) return response.json();
      const message = `GET ${path} returned status ${response.status}`;
      if (!OUTAGE_STATUSES.includes(response.status)) throw new Error(message);
      retryTimeMs = Date.now() + (getRetryAfterMs(response) ?? DEFAULT_RETRY_AFTER_MS);
      throw new OutageError(message);
    });
  }

  async function fetchPagePhotos(species: Species, pageId: number): Promise<SpeciesPhoto[]> {
    const reply = await fetchJson(`/api/pages/1.0/${pageId}.json?${PAGE_QUERY}`);
    const { taxonConcept } = pageReplySchema.parse(reply);
    // Page ids get reassigned. The words after the binomial are its author.
    if (!isNameOf(species, splitSearchWords(taxonConcept.scientificName).slice(0, 2))) return [];
    return (taxonConcept.dataObjects ?? [])
      .flatMap((dataObject) => parsePhoto(dataObject, `${baseUrl}/pages/${pageId}`) ?? [])
      .slice(0, MAX_PHOTO_COUNT);
  }

  async function fetchFirstPhotos(species: Species, pageIds: number[]): Promise<SpeciesPhoto[]> {
    for (const pageId of pageIds) {
      const photos = await fetchPagePhotos(species, pageId).catch(ignorePageFailure);
      if (photos.length > 0) return photos;
    }
    return [];
  }

  async function searchPageIds(species: Species): Promise<number[]> {
    const query = encodeURIComponent(species.scientificName.replace('× ', ''));
    const { results } = searchReplySchema.parse(await fetchJson(`/api/search/1.0.json?q=${query}&page=1`));
    return results
      .filter(({ id, title }) => id !== species.eolPageId && isNameOf(species, splitSearchWords(title ?? '')))
      .slice(0, MAX_SEARCH_PAGE_COUNT)
      .map(({ id }) => id);
  }

  return {
    async getPhotos(species) {
      const photos = await fetchFirstPhotos(
        species,
        species.eolPageId === undefined ? [] : [species.eolPageId],
      );
      return photos.length > 0 ? photos : fetchFirstPhotos(species, await searchPageIds(species));
    },
  };
}
