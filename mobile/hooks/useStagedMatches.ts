import { useDeferredValue } from 'react';

const IMMEDIATE_ROW_COUNT = 5;
const IMMEDIATE_TILE_ROW_COUNT = 3;

/**
 * When `searchKey` or `columnCount` changes, gives only the matches that fit on a phone. The rest follow in a
 * background render.
 */
export function useStagedMatches<Match>(
  matches: readonly Match[],
  searchKey: unknown,
  columnCount = 1,
): readonly Match[] {
  const deferredSearchKey = useDeferredValue(searchKey);
  const deferredColumnCount = useDeferredValue(columnCount);
  if (deferredSearchKey === searchKey && deferredColumnCount === columnCount) return matches;
  return matches.slice(0, columnCount === 1 ? IMMEDIATE_ROW_COUNT : IMMEDIATE_TILE_ROW_COUNT * columnCount);
}
