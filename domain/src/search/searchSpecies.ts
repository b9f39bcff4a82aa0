import { getGenus, SPECIES, type LeafType, type Species } from '../catalogue/index.ts';
import { isCommon, isEvergreen } from '../guide/index.ts';
import { findQueryPart, matchFeatures } from './matchFeatures.ts';
import { matchNameInfix, matchNameWords, matchWholeName } from './matchNames.ts';
import {
  createExactQuery,
  createFuzzyQuery,
  createPrefixQuery,
  createTranspositionQuery,
  getFirstMatches,
  removeStopWords,
  splitQuery,
} from './wordIndex.ts';

export interface SpeciesFilter {
  leafType?: LeafType;
  native?: boolean;
  evergreen?: true;
  common?: true;
  /** One of `INITIALS`. */
  initial?: string;
}

/** Shorter queries are the start of a name, not a description. */
const MIN_FEATURE_QUERY_LENGTH = 3;
const FEATURE_EDITS_PER_LETTER = 0.2;
/** A cultivar in quotes, an author in brackets or a rank below the species, with all that follows it. */
const NAME_QUALIFIER_PATTERN = /\s(?:['‘’"“(]|(?:ssp|subsp|var|cv|f|agg)\b).*/i;

const genera = new Set(SPECIES.map((species) => getGenus(species).toLowerCase()));

/** As in a book's index, English oak is under both E and O. */
function getInitials({ commonName }: Species): string[] {
  const lastWord = commonName
    .replace(/ tree$| of .*/, '')
    .split(' ')
    .at(-1)!;
  return [commonName.charAt(0), lastWord.charAt(0).toUpperCase()];
}

export const INITIALS = [...new Set(SPECIES.flatMap(getInitials))].sort();

/** Drops a qualifier, else the author after a binomial, else an epithet that the guide lacks. */
function shortenName(queryText: string): string | undefined {
  const unqualifiedName = queryText.replace(NAME_QUALIFIER_PATTERN, '');
  if (unqualifiedName !== queryText) return unqualifiedName;
  const words = splitQuery(queryText);
  const leadingWords = words.slice(0, Math.min(2, words.length - 1));
  const isName = genera.has(words[0] ?? '') || (words.length > 2 && matchWholeName(leadingWords).length > 0);
  return isName && !findQueryPart(queryText) ? leadingWords.join(' ') : undefined;
}

function matchSpecies(queryText: string): Species[] {
  const allWords = splitQuery(queryText);
  const words = removeStopWords(allWords);
  if (words.length === 0) return [];
  return getFirstMatches([
    () => [
      ...matchWholeName(allWords),
      ...matchWholeName(words),
      ...matchNameWords(words, createExactQuery),
      ...matchNameWords(words, createPrefixQuery),
      ...matchNameInfix(words),
      ...(words.join('').length < MIN_FEATURE_QUERY_LENGTH ? [] : matchFeatures(queryText)),
    ],
    () => matchNameWords(words, createTranspositionQuery),
    () => matchFeatures(queryText, { prefix: true }),
    () => matchNameWords(words, createFuzzyQuery),
    () => matchWholeName(words, createFuzzyQuery),
    () => matchSpecies(shortenName(queryText) ?? ''),
    () => matchFeatures(queryText, { fuzzy: FEATURE_EDITS_PER_LETTER }),
  ]);
}

/**
 * Matches names and visible features, and allows for misspelling only if nothing matches as typed.
 * Returns the best matches first, or the catalogue's order for an empty query.
 */
export function searchSpecies(queryText: string, filter: SpeciesFilter = {}): Species[] {
  const { leafType, native, evergreen, common, initial } = filter;
  const matches = splitQuery(queryText).length === 0 ? SPECIES : matchSpecies(queryText);
  const initialMatches = initial
    ? [0, 1].flatMap((index) => matches.filter((species) => getInitials(species)[index] === initial))
    : matches;
  return [...new Set(initialMatches)].filter(
    (species) =>
      (leafType === undefined || species.leafType === leafType) &&
      (native === undefined || species.native === native) &&
      (!evergreen || isEvergreen(species.id)) &&
      (!common || isCommon(species.id)),
  );
}
