import { useDeferredValue } from 'react';

const IMMEDIATE_MATCH_COUNT = 5;

/** When `searchKey` changes, gives only the rows that fit on a phone. The rest follow in a background render. */
export function useStagedMatches<Match>(matches: readonly Match[], searchKey: unknown): readonly Match[] {
  return useDeferredValue(searchKey) === searchKey ? matches : matches.slice(0, IMMEDIATE_MATCH_COUNT);
}
