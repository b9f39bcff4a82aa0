import type { Find } from './find.ts';

/** The count of Finds for each species that has any. */
export function countFindsBySpecies(finds: readonly Find[]): ReadonlyMap<string, number> {
  const counts = new Map<string, number>();
  for (const { speciesId } of finds) if (speciesId) counts.set(speciesId, (counts.get(speciesId) ?? 0) + 1);
  return counts;
}

/** Returns `finds` itself if `speciesId` is undefined. */
export function filterFindsBySpecies<T extends Find>(
  finds: readonly T[],
  speciesId: string | undefined,
): readonly T[] {
  return speciesId === undefined ? finds : finds.filter((find) => find.speciesId === speciesId);
}
