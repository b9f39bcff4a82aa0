import type { QuestionId } from '@leafmark/domain/key';
import { BLADE_DIAGRAMS } from './bladeDiagrams';
import { NEEDLE_DIAGRAMS } from './needleDiagrams';
import { SCALE_DIAGRAMS } from './scaleDiagrams';
import type { Shape } from './shapes';
import { STRUCTURE_DIAGRAMS } from './structureDiagrams';
import { TWIG_DIAGRAMS } from './twigDiagrams';
import type { Diagrams } from './types';

const DIAGRAMS: Diagrams = {
  ...STRUCTURE_DIAGRAMS,
  ...BLADE_DIAGRAMS,
  ...TWIG_DIAGRAMS,
  ...NEEDLE_DIAGRAMS,
  ...SCALE_DIAGRAMS,
};

/** `answerId` must be a key of the question's `answers`. */
export function drawDiagram(questionId: QuestionId, answerId: string): Shape[] {
  return (DIAGRAMS[questionId] as (answerId: string) => Shape[])(answerId);
}
