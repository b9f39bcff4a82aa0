import type { Species } from '@leafmark/domain/catalogue';
import { splitSearchWords } from '@leafmark/domain/text';
import { runWithTimeout } from '../runWithTimeout';
import { pageReplySchema, parsePhoto, searchReplySchema } from './eolReplies';
import type { Encyclopedia, SpeciesPhoto } from './types';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_PHOTO_COUNT = 6;
const MAX_SEARCH_PAGE_COUNT = 3;
// The `licenses` parameter is broken on the server, so spare images are requested and filtered here.
const PAGE_QUERY = `details=true&taxonomy=false&images_per_page=${MAX_PHOTO_COUNT * 2}`;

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
  function fetchJson(path: string): Promise<unknown> {
    return runWithTimeout<unknown>(REQUEST_TIMEOUT_MS, async (signal) => {
      const response = await fetch(baseUrl + path, { signal });
      if (!response.ok) throw new Error(`GET ${path} returned status ${response.status}`);
      return response.json();
    });
  }

  async function fetchPagePhotos(species: Species, pageId: number): Promise<SpeciesPhoto[]> {
    const { taxonConcept } = pageReplySchema.parse(
      await fetchJson(`/api/pages/1.0/${pageId}.json?${PAGE_QUERY}`),
    );
    // Page ids get reassigned. The words after the binomial are its author.
    if (!isNameOf(species, splitSearchWords(taxonConcept.scientificName).slice(0, 2))) return [];
    return (taxonConcept.dataObjects ?? [])
      .flatMap((dataObject) => parsePhoto(dataObject, `${baseUrl}/pages/${pageId}`) ?? [])
      .slice(0, MAX_PHOTO_COUNT);
  }

  async function fetchFirstPhotos(species: Species, pageIds: number[]): Promise<SpeciesPhoto[]> {
    for (const pageId of pageIds) {
      // Single pages fail with status 500 while the rest of the API works.
      const photos = await fetchPagePhotos(species, pageId).catch(() => []);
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
