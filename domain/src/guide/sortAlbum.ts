import { SPECIES, type Species } from '../catalogue/index.ts';
import { getStoredEntry } from './guideEntries.ts';

const ABUNDANCE_RANKS = { common: 1, frequent: 2, occasional: 3, rare: 4 };

/** Returns every species: the found ones, then the rest from common to rare, each group by name. */
export function sortAlbum(foundSpeciesIds: ReadonlySet<string>): Species[] {
  const getRank = ({ id }: Species) =>
    foundSpeciesIds.has(id) ? 0 : ABUNDANCE_RANKS[getStoredEntry(id).abundance];
  return [...SPECIES].sort(
    (first, second) => getRank(first) - getRank(second) || SPECIES.indexOf(first) - SPECIES.indexOf(second),
  );
}
