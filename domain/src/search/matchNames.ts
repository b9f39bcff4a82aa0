import type { Query } from 'minisearch';
import { compareByRange, SPECIES, type Species } from '../catalogue/index.ts';
import { splitSearchWords } from '../text/index.ts';
import { createExactQuery, createIndex, joinWordsAndStems } from './wordIndex.ts';

export const MIN_INFIX_LENGTH = 4;

const names = SPECIES.flatMap((species) =>
  [species.commonName, species.scientificName, species.family, ...species.alternativeNames].map((name) => ({
    species,
    isCommonName: name === species.commonName,
    words: splitSearchWords(name),
  })),
);

function getSuffixes(text: string): string[] {
  return Array.from({ length: text.length - MIN_INFIX_LENGTH + 1 }, (_, index) => text.slice(index));
}

// One document for each name, so that the words of a query cannot match across two names.
const nameIndex = createIndex(['words', 'wholeName', 'suffixes']);
nameIndex.addAll(
  names.map(({ words, isCommonName }, id) => ({
    id,
    words: joinWordsAndStems(words),
    wholeName: joinWordsAndStems([words.join('')]),
    suffixes: isCommonName ? words.flatMap(getSuffixes).join(' ') : undefined,
  })),
);

/** Ranks common names first, and among them names of `wordCount` words, then widely recorded species. */
function searchNames(query: Query, wordCount?: number): Species[] {
  return nameIndex
    .search(query)
    .map(({ id }) => names[id as number]!)
    .sort(
      (first, second) =>
        Number(second.isCommonName) - Number(first.isCommonName) ||
        Number(second.words.length === wordCount) - Number(first.words.length === wordCount) ||
        compareByRange(first.species, second.species),
    )
    .map(({ species }) => species);
}

/** Ignores word breaks, so "horsechestnut" equals "horse-chestnut". */
export function matchWholeName(words: string[], createQuery = createExactQuery): Species[] {
  return searchNames({ fields: ['wholeName'], queries: [createQuery(words.join(''))] });
}

/** Finds "thorn" in hawthorn, and "horsech" in horse chestnut. */
export function matchNameInfix(words: string[]): Species[] {
  const text = words.join('');
  if (text.length < MIN_INFIX_LENGTH) return [];
  return searchNames({ fields: ['suffixes', 'wholeName'], prefix: true, queries: [text] });
}

/** Returns the species with a name that matches every word. */
export function matchNameWords(words: string[], createQuery: (word: string) => Query): Species[] {
  return searchNames(
    { fields: ['words'], combineWith: 'AND', queries: words.map(createQuery) },
    words.length,
  );
}
