import guide from '../../data/guide.json' with { type: 'json' };
import { getGenus, getSpecies } from '../catalogue/index.ts';
import type { GuideEntry } from './guideEntrySchema.ts';

// A test validates the file, which keeps schema parsing out of start-up.
const storedEntries = new Map(Object.entries(guide as Record<string, GuideEntry>));
const resolvedEntries = new Map<string, GuideEntry>();

/** Cheaper than `getGuideEntry` for a pass over all species, because it does not collect look-alikes. */
export function getStoredEntry(speciesId: string): GuideEntry {
  const storedEntry = storedEntries.get(speciesId);
  if (!storedEntry) throw new RangeError(`speciesId "${speciesId}" has no guide entry`);
  return storedEntry;
}

export function isCommon(speciesId: string): boolean {
  return getStoredEntry(speciesId).abundance === 'common';
}

/** The file stores each pair once, under either species. Same-genus pairs sort first. */
function collectLookAlikes(speciesId: string, storedEntry: GuideEntry): GuideEntry['lookAlikes'] {
  const reverseLookAlikes = [...storedEntries].flatMap(([otherId, { lookAlikes }]) =>
    lookAlikes
      .filter((lookAlike) => lookAlike.speciesId === speciesId)
      .map(({ difference }) => ({ speciesId: otherId, difference })),
  );
  const lookAlikes = [...storedEntry.lookAlikes, ...reverseLookAlikes];
  const genus = getGenus(getSpecies(speciesId));
  const sameGenus = lookAlikes.filter((lookAlike) => getGenus(getSpecies(lookAlike.speciesId)) === genus);
  return [...sameGenus, ...lookAlikes.filter((lookAlike) => !sameGenus.includes(lookAlike))];
}

/** Returns the same object for each call with `speciesId`. Look-alikes are symmetric. */
export function getGuideEntry(speciesId: string): GuideEntry {
  const cachedEntry = resolvedEntries.get(speciesId);
  if (cachedEntry) return cachedEntry;

  const storedEntry = getStoredEntry(speciesId);
  const entry = { ...storedEntry, lookAlikes: collectLookAlikes(speciesId, storedEntry) };
  resolvedEntries.set(speciesId, entry);
  return entry;
}

/** Returns the sentence that separates two species, if the guide lists them as look-alikes. */
export function findDifference(speciesId: string, otherSpeciesId: string): string | undefined {
  return getGuideEntry(speciesId).lookAlikes.find((other) => other.speciesId === otherSpeciesId)?.difference;
}
