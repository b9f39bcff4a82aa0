import { SPECIES } from '../catalogue/index.ts';
import { getSpeciesTraits } from '../traits/index.ts';
import { BARK_QUESTIONS } from './barkQuestions.ts';
import { BLADE_QUESTIONS } from './bladeQuestions.ts';
import { CONIFER_QUESTIONS } from './coniferQuestions.ts';
import { DRY_FRUIT_QUESTIONS } from './dryFruitQuestions.ts';
import { FLOWER_QUESTIONS } from './flowerQuestions.ts';
import { FRUIT_QUESTIONS } from './fruitQuestions.ts';
import { PETIOLE_QUESTIONS } from './petioleQuestions.ts';
import { NOT_APPLICABLE, type Question } from './question.ts';
import { STRUCTURE_QUESTIONS } from './structureQuestions.ts';
import { TWIG_QUESTIONS } from './twigQuestions.ts';

/** The first question of each part applies to every species. */
const definitionsByPart = {
  leaf: { ...STRUCTURE_QUESTIONS, ...BLADE_QUESTIONS, ...PETIOLE_QUESTIONS, ...CONIFER_QUESTIONS },
  twig: { ...TWIG_QUESTIONS, thorns: PETIOLE_QUESTIONS.thorns },
  flower: FLOWER_QUESTIONS,
  fruit: { ...FRUIT_QUESTIONS, ...DRY_FRUIT_QUESTIONS },
  bark: BARK_QUESTIONS,
};
const { leaf, twig, flower, fruit, bark } = definitionsByPart;
const definitions = { ...leaf, ...twig, ...flower, ...fruit, ...bark };

/** `leaf` includes needles, and `fruit` includes cones. */
export type KeyPart = keyof typeof definitionsByPart;
export type QuestionId = keyof typeof definitions;
export type AnswerId<Id extends QuestionId> = keyof (typeof definitions)[Id]['answers'];

export const QUESTIONS: Record<QuestionId, Question> = definitions;
export const QUESTION_IDS = Object.keys(QUESTIONS) as QuestionId[];

export const KEY_PART_LABELS: Record<KeyPart, string> = {
  leaf: 'Leaf or needles',
  twig: 'Winter twig',
  flower: 'Flower',
  fruit: 'Fruit or cone',
  bark: 'Bark',
};
export const KEY_PARTS = Object.keys(KEY_PART_LABELS) as KeyPart[];

export interface KeyResponse {
  questionId: QuestionId;
  /** Undefined for "Not sure". */
  answerId?: string;
}

export function getQuestionIds(part: KeyPart): QuestionId[] {
  return Object.keys(definitionsByPart[part]) as QuestionId[];
}

/** Leaves out each "Not sure". */
export function getAnswers(responses: readonly KeyResponse[]): Required<KeyResponse>[] {
  return responses.filter((response): response is Required<KeyResponse> => response.answerId !== undefined);
}

/** Returns undefined unless the ids, which may come from a URL, name a question and one of its answers. */
export function parseResponse({
  questionId,
  answerId = '',
}: {
  questionId?: string;
  answerId?: string;
}): KeyResponse | undefined {
  const knownId = QUESTION_IDS.find((id) => id === questionId);
  return knownId && getAnswerIds(knownId).includes(answerId) ? { questionId: knownId, answerId } : undefined;
}

/** In display order, then `NOT_APPLICABLE`. */
export function getAnswerIds(questionId: QuestionId): string[] {
  return [...Object.keys(QUESTIONS[questionId].answers), NOT_APPLICABLE];
}

const formsBySpecies = new Map<string, Partial<Record<QuestionId, readonly string[]>>>();

/** Returns each answer that the species can give, the typical one first; none if the question does not apply. */
export function getForms(speciesId: string, questionId: QuestionId): readonly string[] {
  let cachedForms = formsBySpecies.get(speciesId);
  if (!cachedForms) formsBySpecies.set(speciesId, (cachedForms = {}));
  return (cachedForms[questionId] ??= [
    ...new Set(QUESTIONS[questionId].getForms(getSpeciesTraits(speciesId))),
  ]);
}

/** True if the question applies to every species, so that "None of these" fits none. */
export function isUniversalQuestion(questionId: QuestionId): boolean {
  return SPECIES.every(({ id }) => getForms(id, questionId).length > 0);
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
