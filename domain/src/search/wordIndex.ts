import MiniSearch, { type Query } from 'minisearch';
import { stemmer } from 'stemmer';
import { splitSearchWords } from '../text/index.ts';

/** Bounds the work for pasted text. The longest name with its authority is shorter. */
const MAX_QUERY_LENGTH = 100;
const LETTERS_PER_EDIT = 4;
const MAX_EDIT_DISTANCE = 2;

export const STOP_WORDS = new Set(
  'a an and are has have in is it its like of on shape shaped sp species spp that the tree trees very with'.split(
    ' ',
  ),
);

export function splitQuery(queryText: string): string[] {
  return splitSearchWords(queryText.trim().slice(0, MAX_QUERY_LENGTH));
}

/** Keeps `words` whole if all are stop words, since each may be the start of a name. */
export function removeStopWords(words: string[]): string[] {
  const keptWords = words.filter((word) => !STOP_WORDS.has(word));
  return keptWords.length > 0 ? keptWords : words;
}

/** Fields and queries are terms that are already normalized, joined by spaces. */
export function createIndex<Document>(fields: string[]): MiniSearch<Document> {
  return new MiniSearch({ fields, tokenize: (text) => text.split(' '), processTerm: (term) => term });
}

/** The field value that the queries below match. */
export function joinWordsAndStems(words: readonly string[]): string {
  return [...words, ...words.map(stemmer)].join(' ');
}

export function createExactQuery(word: string): Query {
  return { combineWith: 'OR', queries: [word, stemmer(word)] };
}

export function createPrefixQuery(word: string): Query {
  return { combineWith: 'OR', queries: [stemmer(word), { queries: [word], prefix: true }] };
}

/** Edit distance counts two swapped letters as two edits, which puts "brich" as near to beech as to birch. */
export function createTranspositionQuery(word: string): Query {
  const variants = Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
  return { combineWith: 'OR', queries: [createPrefixQuery(word), ...variants.map(createExactQuery)] };
}

export function createFuzzyQuery(word: string): Query {
  const fuzzy = Math.min(MAX_EDIT_DISTANCE, Math.floor(word.length / LETTERS_PER_EDIT));
  return { combineWith: 'OR', queries: [createTranspositionQuery(word), { queries: [word], fuzzy }] };
}

/** Runs `searches` in order until one has a result. */
export function getFirstMatches<Match>(searches: (() => Match[])[]): Match[] {
  for (const runSearch of searches) {
    const matches = runSearch();
    if (matches.length > 0) return matches;
  }
  return [];
}
