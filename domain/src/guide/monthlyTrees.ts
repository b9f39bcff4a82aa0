import { compareByRange, SPECIES, type Species, type SpeciesPart } from '../catalogue/index.ts';
import { getStoredEntry, isCommon } from './guideEntries.ts';

const MONTHLY_TREE_COUNT = 4;

export interface MonthlyTree {
  species: Species;
  part: SpeciesPart;
  feature: string;
}

/** Returns unfound trees that stand out in `month` (1 = January): common ones first, then the shortest seasons. */
export function getMonthlyTrees(
  month: number,
  foundSpeciesIds: Pick<ReadonlySet<string>, 'has'>,
): MonthlyTree[] {
  return SPECIES.filter(({ id }) => !foundSpeciesIds.has(id))
    .flatMap((species) =>
      (getStoredEntry(species.id).seasonalFeatures ?? [])
        .filter(({ months }) => months.includes(month))
        .map((seasonalFeature) => ({ species, ...seasonalFeature })),
    )
    .sort(
      (first, second) =>
        Number(isCommon(second.species.id)) - Number(isCommon(first.species.id)) ||
        first.months.length - second.months.length ||
        compareByRange(first.species, second.species),
    )
    .slice(0, MONTHLY_TREE_COUNT);
}
