import { getBarkAppearance, getColorName, getFruitAppearance } from '../compare/index.ts';
import { describeAnswer, getForms, type QuestionId } from '../key/index.ts';
import type { Subject } from './game.ts';
import { VISIBLE_CHARACTER_IDS } from './contrast.ts';

function formatLength(lengthMm: number): string {
  return lengthMm < 20 ? `${Math.round(lengthMm)} mm` : `${Math.round(lengthMm / 10)} cm`;
}

function describeCharacter(speciesId: string, questionId: QuestionId): string[] {
  const [typicalForm] = getForms(speciesId, questionId);
  return typicalForm === undefined ? [] : [`${describeAnswer(questionId, typicalForm)}.`];
}

/** Gives a screen reader the evidence that the picture gives, and never a name. */
export function describePicture(speciesId: string, subject: Subject): string {
  if (subject === 'foliage')
    return VISIBLE_CHARACTER_IDS.flatMap((questionId) => describeCharacter(speciesId, questionId)).join(' ');
  if (subject === 'bark') {
    const { form, color } = getBarkAppearance(speciesId);
    return `Bark. ${form}. ${getColorName(color)}.`;
  }
  const { form, color, lengthMm } = getFruitAppearance(speciesId);
  return `Fruit. ${form}. ${getColorName(color)}, about ${formatLength(lengthMm)} long.`;
}
