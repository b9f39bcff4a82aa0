import { getSpeciesTraits } from '../traits/index.ts';
import { BLADE_QUESTIONS } from './bladeQuestions.ts';
import { CONIFER_QUESTIONS } from './coniferQuestions.ts';
import type { Question } from './question.ts';
import { STRUCTURE_QUESTIONS } from './structureQuestions.ts';
import { TWIG_QUESTIONS } from './twigQuestions.ts';

const definitions = { ...STRUCTURE_QUESTIONS, ...BLADE_QUESTIONS, ...TWIG_QUESTIONS, ...CONIFER_QUESTIONS };

export type QuestionId = keyof typeof definitions;
export type AnswerId<Id extends QuestionId> = keyof (typeof definitions)[Id]['answers'];

export const QUESTIONS: Record<QuestionId, Question> = definitions;
export const QUESTION_IDS = Object.keys(QUESTIONS) as QuestionId[];

const formsBySpecies = new Map<string, Partial<Record<QuestionId, readonly string[]>>>();

/** Returns each answer that the species can give, the typical one first; none if the question does not apply. */
export function getForms(speciesId: string, questionId: QuestionId): readonly string[] {
  let cachedForms = formsBySpecies.get(speciesId);
  if (!cachedForms) formsBySpecies.set(speciesId, (cachedForms = {}));
  return (cachedForms[questionId] ??= [
    ...new Set(QUESTIONS[questionId].getForms(getSpeciesTraits(speciesId))),
  ]);
}

export function getAnswerLabel(questionId: QuestionId, answerId: string | undefined): string {
  if (answerId === undefined) return 'Not sure';
  return QUESTIONS[questionId].answers[answerId] ?? 'None of these';
}

/** For example, "Edge: wavy". */
export function describeAnswer(questionId: QuestionId, answerId: string | undefined): string {
  return `${QUESTIONS[questionId].topic}: ${getAnswerLabel(questionId, answerId).toLowerCase()}`;
}

/** True if the question applies to both species and `otherId` never shows the typical form of `speciesId`. */
export function isRuledOutBy(questionId: QuestionId, speciesId: string, otherId: string): boolean {
  const [typicalForm] = getForms(speciesId, questionId);
  const otherForms = getForms(otherId, questionId);
  return typicalForm !== undefined && otherForms.length > 0 && !otherForms.includes(typicalForm);
}
