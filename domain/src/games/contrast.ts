import { getGenus, getSpecies } from '../catalogue/index.ts';
import {
  areColorsDistinct,
  areFormsDistinct,
  getBarkAppearance,
  getFruitAppearance,
  getSizeRatio,
} from '../compare/index.ts';
import { findDifference } from '../guide/index.ts';
import { getForms, isRuledOutBy, type QuestionId } from '../key/index.ts';
import type { Subject } from './game.ts';

/** Below this, a picture does not separate two species. */
export const MIN_CONTRAST = 4;
export const MAX_CONTRAST = 12;
/** For species of one genus, and those that the guide lists as look-alikes. */
const MIN_LOOK_ALIKE_CONTRAST = 6;
const MIN_FRUIT_SIZE_RATIO = 2.5;

/** The characters that a foliage plate shows, weighted by how conspicuous they are. */
const CHARACTER_WEIGHTS: [QuestionId, number][] = [
  ['kind', 7],
  ['leafletPattern', 6],
  ['lobePattern', 4],
  ['needleGrouping', 3],
  ['spray', 4],
  ['lobeTips', 2],
  ['leafletCount', 2],
  ['shape', 2],
  ['margin', 2],
  ['needleLength', 2],
  ['needlePosture', 2],
  ['lobeDepth', 1],
  ['length', 1],
  ['petioleLength', 1],
  ['base', 1],
  ['apex', 1],
  ['veins', 1],
  ['needleTip', 1],
  ['foliageColor', 1],
];

export const VISIBLE_CHARACTER_IDS = CHARACTER_WEIGHTS.map(([questionId]) => questionId);

/** The weight of the characters on the plate of `speciesId` that no form of `otherId` has. */
function getEvidenceWeight(speciesId: string, otherId: string): number {
  return CHARACTER_WEIGHTS.reduce(
    (sum, [questionId, weight]) => (isRuledOutBy(questionId, speciesId, otherId) ? sum + weight : sum),
    0,
  );
}

function isSameGenus(firstId: string, secondId: string): boolean {
  return getGenus(getSpecies(firstId)) === getGenus(getSpecies(secondId));
}

function isBroad(speciesId: string): boolean {
  return getForms(speciesId, 'margin').length > 0;
}

function getFoliageContrast(firstId: string, secondId: string): number {
  if (isBroad(firstId) !== isBroad(secondId)) return MAX_CONTRAST;
  const weight = Math.min(getEvidenceWeight(firstId, secondId), getEvidenceWeight(secondId, firstId));
  if (
    weight < MIN_LOOK_ALIKE_CONTRAST &&
    (isSameGenus(firstId, secondId) || findDifference(firstId, secondId))
  )
    return 0;
  return Math.min(weight, MAX_CONTRAST);
}

function getFruitContrast(firstId: string, secondId: string): number {
  const first = getFruitAppearance(firstId);
  const second = getFruitAppearance(secondId);
  if (areFormsDistinct(first, second)) return MAX_CONTRAST;
  const hasDistinctSize = getSizeRatio(first.lengthMm, second.lengthMm) >= MIN_FRUIT_SIZE_RATIO;
  // Colour alone is no evidence, because many fruits ripen through green and red to black.
  if (!hasDistinctSize) return 0;
  return MIN_CONTRAST * (areColorsDistinct(first.color, second.color) ? 2 : 1);
}

function getBarkContrast(firstId: string, secondId: string): number {
  const first = getBarkAppearance(firstId);
  const second = getBarkAppearance(secondId);
  if (!areFormsDistinct(first, second)) return 0;
  return areColorsDistinct(first.color, second.color) ? MAX_CONTRAST : MIN_CONTRAST * 2;
}

/** How clearly a picture of `subject` separates two species, from 0 to `MAX_CONTRAST`. Symmetric. */
export function getContrast(subject: Subject, firstId: string, secondId: string): number {
  if (subject === 'foliage') return getFoliageContrast(firstId, secondId);
  if (isSameGenus(firstId, secondId)) return 0;
  return subject === 'fruit' ? getFruitContrast(firstId, secondId) : getBarkContrast(firstId, secondId);
}
