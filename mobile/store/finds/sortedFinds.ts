import { compareNewestFirst, type Find } from '@leafmark/domain/finds';

/** An addition has no `previous`, and a removal no `next`. */
export interface FindReplacement {
  previous: Find | undefined;
  next: Find | undefined;
}

/** Returns the index of `find` in `finds`, or the index to insert it at. */
function getSortedIndex(finds: readonly Find[], find: Find): number {
  let [start, end] = [0, finds.length];
  while (start < end) {
    const middle = (start + end) >> 1;
    if (finds[middle] === find) return middle;
    if (compareNewestFirst(finds[middle]!, find) < 0) start = middle + 1;
    else end = middle;
  }
  return start;
}

/** Keeps `finds` newest first without sorting it again. Returns `finds` itself if there are no replacements. */
export function updateSortedFinds(
  finds: readonly Find[],
  replacements: readonly FindReplacement[],
): readonly Find[] {
  if (replacements.length === 0) return finds;
  if (finds.length === 0) return replacements.map(({ next }) => next!).sort(compareNewestFirst);
  const updated = finds.slice();
  for (const { previous, next } of replacements) {
    if (previous && next?.createdAt === previous.createdAt) {
      updated[getSortedIndex(updated, previous)] = next;
      continue;
    }
    if (previous) updated.splice(getSortedIndex(updated, previous), 1);
    if (next) updated.splice(getSortedIndex(updated, next), 0, next);
  }
  return updated;
}
