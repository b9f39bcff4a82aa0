import type { KeyPart, QuestionId } from '@leafmark/domain/key';
import { BARK_DIAGRAMS, drawRidgedTrunk } from './barkDiagrams';
import { BLADE_DIAGRAMS } from './bladeDiagrams';
import { DRY_FRUIT_DIAGRAMS } from './dryFruitDiagrams';
import { drawOpenFlower, FLOWER_DIAGRAMS } from './flowerDiagrams';
import { drawMixedFruit, FRUIT_DIAGRAMS } from './fruitDiagrams';
import { NEEDLE_DIAGRAMS } from './needleDiagrams';
import { PETIOLE_DIAGRAMS } from './petioleDiagrams';
import { SCALE_DIAGRAMS } from './scaleDiagrams';
import { moveShapes, type Shape } from './shapes';
import { STRUCTURE_DIAGRAMS } from './structureDiagrams';
import { drawWinterTwig, TWIG_DIAGRAMS } from './twigDiagrams';
import type { Diagrams } from './types';

const DIAGRAMS: Diagrams = {
  ...STRUCTURE_DIAGRAMS,
  ...BLADE_DIAGRAMS,
  ...PETIOLE_DIAGRAMS,
  ...NEEDLE_DIAGRAMS,
  ...SCALE_DIAGRAMS,
  ...TWIG_DIAGRAMS,
  ...FLOWER_DIAGRAMS,
  ...FRUIT_DIAGRAMS,
  ...DRY_FRUIT_DIAGRAMS,
  ...BARK_DIAGRAMS,
};

const PART_DIAGRAMS: Record<KeyPart, () => Shape[]> = {
  leaf: () => [
    ...moveShapes(DIAGRAMS.kind('needles'), [44, 34], 0, 0.62),
    ...moveShapes(DIAGRAMS.lobeTips('rounded'), [-10, 0], 0, 0.86),
  ],
  twig: drawWinterTwig,
  flower: drawOpenFlower,
  fruit: drawMixedFruit,
  bark: drawRidgedTrunk,
};

export const drawPartDiagram = (part: KeyPart) => PART_DIAGRAMS[part]();

/** `answerId` must be a key of the question's `answers`. */
export function drawDiagram(questionId: QuestionId, answerId: string): Shape[] {
  return (DIAGRAMS[questionId] as (answerId: string) => Shape[])(answerId);
}
