import { getSpecies, getSpeciesParts, type SpeciesPart } from '../catalogue/index.ts';
import {
  compareBark,
  compareFlowers,
  compareFoliage,
  compareFruit,
  compareSeeds,
  compareTwigs,
  mapPair,
  type Difference,
  type Pair,
} from './differences.ts';

export interface PartComparison {
  /** These differ where a broadleaf meets a conifer: leaf and needle, or fruit and cone. */
  parts: Pair<SpeciesPart>;
  differences: Difference[];
}

const COMPARATORS: [equivalentParts: SpeciesPart[], compare: (speciesIds: Pair<string>) => Difference[]][] = [
  [['leaf', 'needle'], compareFoliage],
  [['petiole'], compareTwigs],
  [['fruit', 'cone'], compareFruit],
  [['bark'], compareBark],
  [['flower'], compareFlowers],
  [['seed'], compareSeeds],
];

/** Compares each part that both species have, the most useful in the field first. */
export function compareSpecies(speciesIds: Pair<string>): PartComparison[] {
  return COMPARATORS.flatMap(([equivalentParts, compare]) => {
    const [firstPart, secondPart] = mapPair(speciesIds, (speciesId) =>
      getSpeciesParts(getSpecies(speciesId)).find((part) => equivalentParts.includes(part)),
    );
    return firstPart && secondPart
      ? [{ parts: [firstPart, secondPart] as const, differences: compare(speciesIds) }]
      : [];
  });
}

/** Choosing the species that is already in the other column exchanges the two. */
export function replaceSpecies(
  [firstId, secondId]: Pair<string>,
  index: 0 | 1,
  speciesId: string,
): Pair<string> {
  const replaced: Pair<string> = index === 0 ? [speciesId, secondId] : [firstId, speciesId];
  return replaced[0] === replaced[1] ? [secondId, firstId] : replaced;
}
