import type { Query } from 'minisearch';
import type { Species } from '../catalogue/index.ts';
import type { Find } from '../finds/index.ts';
import { splitSearchWords } from '../text/index.ts';
import { findQueryPart } from './matchFeatures.ts';
import { matchNameInfix, matchNameWords, MIN_INFIX_LENGTH } from './matchNames.ts';
import { searchSpecies } from './searchSpecies.ts';
import {
  createExactQuery,
  createFuzzyQuery,
  createIndex,
  createPrefixQuery,
  getFirstMatches,
  joinWordsAndStems,
  removeStopWords,
  splitQuery,
} from './wordIndex.ts';

const BATCH_SIZE = 100;
const LATIN_WORD_PATTERN = /^[a-z]+$/;

// The documents are distinct words and not Finds, so the index stays small and an edit only adds to it.
const vocabularyIndex = createIndex(['terms']);
/** Keyed by Find, which is immutable, so an edit normalizes only the edited Find. */
const textByFind = new WeakMap<Find, string>();

/** Returns the Find's normalized words, each between spaces. */
function indexFind(find: Find): string {
  let text = textByFind.get(find);
  if (text === undefined) {
    const words = splitSearchWords([find.label, find.notes, find.site, find.otherName].join(' '));
    textByFind.set(find, (text = ['', ...words, ''].join(' ')));
    for (const word of words)
      if (!vocabularyIndex.has(word) && LATIN_WORD_PATTERN.test(word))
        vocabularyIndex.add({ id: word, terms: joinWordsAndStems([word]) });
  }
  return text;
}

/** Indexes `maxCount` more of `finds` ahead of the first search. Returns whether all are indexed. */
export function indexFindBatch(finds: readonly Find[], maxCount = BATCH_SIZE): boolean {
  const newFinds = finds.filter((find) => !textByFind.has(find));
  newFinds.slice(0, maxCount).forEach(indexFind);
  return newFinds.length <= maxCount;
}

const getSpeciesIds = (species: Species[]) => new Set<string | undefined>(species.map(({ id }) => id));

/** A tree's name is never a misspelling: "elder" must not find alders. */
function createMisspellingQuery(word: string): Query {
  return matchNameWords([word], createExactQuery).length > 0
    ? createPrefixQuery(word)
    : createFuzzyQuery(word);
}

function createWordPredicate(
  queryWord: string,
  createQuery: (word: string) => Query,
): (find: Find) => boolean {
  // Numbers and other scripts have no English stem or spelling, and some scripts have no word breaks.
  if (!LATIN_WORD_PATTERN.test(queryWord)) return (find) => indexFind(find).includes(queryWord);

  const speciesIds = getSpeciesIds([
    ...matchNameWords([queryWord], createQuery),
    ...matchNameInfix([queryWord]),
  ]);
  const typedText = queryWord.length < MIN_INFIX_LENGTH ? ` ${queryWord}` : queryWord;
  const otherForms = vocabularyIndex
    .search(createQuery(queryWord))
    .map(({ id }) => ` ${id as string} `)
    .filter((form) => !form.includes(typedText));
  const substrings = [typedText, ...otherForms];
  return (find) =>
    speciesIds.has(find.speciesId) || substrings.some((substring) => indexFind(find).includes(substring));
}

/**
 * Keeps, in order, the Finds whose own text and species names together hold every word of `queryText`.
 * If there are none, allows for misspelling and for anything else that the guide's search understands.
 */
export function searchFinds(finds: readonly Find[], queryText: string): readonly Find[] {
  const words = removeStopWords(splitQuery(queryText));
  if (words.length === 0) return finds;
  indexFindBatch(finds, Infinity);

  function filterByWords(createQuery: (word: string) => Query): Find[] {
    const predicates = words.map((word) => createWordPredicate(word, createQuery));
    return finds.filter((find) => predicates.every((isMatch) => isMatch(find)));
  }

  function filterBySpecies(): Find[] {
    // Where every word occurs in some Find, as in "english oak gate", none of them is an author to ignore.
    if (
      !findQueryPart(queryText) &&
      words.every((word) => finds.some(createWordPredicate(word, createPrefixQuery)))
    )
      return [];
    const speciesIds = getSpeciesIds(searchSpecies(queryText));
    return finds.filter(({ speciesId }) => speciesIds.has(speciesId));
  }

  return getFirstMatches([
    () => filterByWords(createPrefixQuery),
    filterBySpecies,
    () => filterByWords(createMisspellingQuery),
  ]);
}
