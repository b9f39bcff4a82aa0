import { distance } from 'fastest-levenshtein';
import { SPECIES, type LeafType, type Species } from '../catalogue/index.ts';
import { splitSearchWords } from './splitSearchWords.ts';

export interface SpeciesFilter {
  leafType?: LeafType;
  native?: boolean;
}

interface SearchText {
  words: string[];
  /** The words with no separator, so that "horsechestnut" equals "horse-chestnut". */
  joined: string;
}

type Matcher = (name: SearchText, query: SearchText) => boolean;

const MIN_INFIX_LENGTH = 4;

function createSearchText(text: string): SearchText {
  const words = splitSearchWords(text);
  return { words, joined: words.join('') };
}

const searchIndex = SPECIES.map((species) => ({
  species,
  names: [species.commonName, species.scientificName, species.family, ...species.alternativeNames].map(
    createSearchText,
  ),
}));

function createWordMatcher(isMatch: (nameWord: string, queryWord: string) => boolean): Matcher {
  return (name, query) =>
    query.words.every((queryWord) => name.words.some((nameWord) => isMatch(nameWord, queryWord)));
}

function isMisspelling(nameWord: string, queryWord: string): boolean {
  return distance(nameWord, queryWord) <= Math.min(2, Math.floor(queryWord.length / 4));
}

/** In descending order of relevance. */
const EXACT_MATCHERS: Matcher[] = [
  (name, query) => name.joined === query.joined,
  createWordMatcher((nameWord, queryWord) => nameWord === queryWord),
  createWordMatcher((nameWord, queryWord) => nameWord.startsWith(queryWord)),
  (name, query) => query.joined.length >= MIN_INFIX_LENGTH && name.joined.includes(query.joined),
];

const FUZZY_MATCHERS: Matcher[] = [
  (name, query) => isMisspelling(name.joined, query.joined),
  createWordMatcher(
    (nameWord, queryWord) => nameWord.startsWith(queryWord) || isMisspelling(nameWord, queryWord),
  ),
];

function rankSpecies(query: SearchText, matchers: Matcher[]): Species[] {
  const ranked = matchers.flatMap((isMatch) =>
    searchIndex
      .map(({ species, names }) => ({ species, nameIndex: names.findIndex((name) => isMatch(name, query)) }))
      .filter(({ nameIndex }) => nameIndex >= 0)
      // Common names have index 0 and rank first; the stable sort keeps the rest alphabetical.
      .sort((first, second) => Math.sign(first.nameIndex) - Math.sign(second.nameIndex))
      .map(({ species }) => species),
  );
  return [...new Set(ranked)];
}

function matchSpecies(queryText: string): readonly Species[] {
  const query = createSearchText(queryText);
  if (query.joined === '') return SPECIES;
  const exactMatches = rankSpecies(query, EXACT_MATCHERS);
  if (exactMatches.length > 0) return exactMatches;
  // People type "oak tree", though few names hold that word.
  if (query.words.at(-1) === 'tree') return matchSpecies(query.words.slice(0, -1).join(' '));
  return rankSpecies(query, FUZZY_MATCHERS);
}

/** Returns the best matches first, or the catalogue's order for an empty query. */
export function searchSpecies(queryText: string, { leafType, native }: SpeciesFilter = {}): Species[] {
  return matchSpecies(queryText).filter(
    (species) =>
      (leafType === undefined || species.leafType === leafType) &&
      (native === undefined || species.native === native),
  );
}
