import { SPECIES } from '../catalogue/index.ts';
import { NOT_APPLICABLE } from './question.ts';
import { getForms, QUESTIONS, type QuestionId } from './questions.ts';

// Assumed, not measured on people.
const ERROR_RATES = { obvious: 0.04, ordinary: 0.13, subjective: 0.2 };
/** Relative to each other form of the species. */
const TYPICAL_FORM_WEIGHT = 2;
/** Relative to each other wrong answer. */
const ADJACENT_ERROR_WEIGHT = 3;

export const getSum = (values: readonly number[]) => values.reduce((sum, value) => sum + value, 0);

export function getMatchingAnswers(speciesId: string, questionId: QuestionId): readonly string[] {
  const forms = getForms(speciesId, questionId);
  return forms.length > 0 ? forms : [NOT_APPLICABLE];
}

function getAnswerDistribution(speciesId: string, questionId: QuestionId, answerIds: string[]): number[] {
  const { isOrdinal, clarity = 'ordinary' } = QUESTIONS[questionId];
  const errorRate = ERROR_RATES[clarity];
  const matches = getMatchingAnswers(speciesId, questionId);
  const formWeights = answerIds.map((answerId) =>
    answerId === matches[0] ? TYPICAL_FORM_WEIGHT : Number(matches.includes(answerId)),
  );
  const errorWeights = formWeights.map((formWeight, index) => {
    if (formWeight > 0) return 0;
    return isOrdinal && (formWeights[index - 1] || formWeights[index + 1]) ? ADJACENT_ERROR_WEIGHT : 1;
  });
  const formScale = (1 - errorRate) / getSum(formWeights);
  const errorScale = errorRate / getSum(errorWeights);
  return formWeights.map((formWeight, index) => formWeight * formScale + errorWeights[index]! * errorScale);
}

const tablesByQuestion = new Map<QuestionId, Map<string, number[]>>();

/** Returns P(answer | species) by answer id. Each array is indexed like `SPECIES`. */
export function getLikelihoods(questionId: QuestionId): Map<string, number[]> {
  let table = tablesByQuestion.get(questionId);
  if (!table) {
    const answerIds = [...Object.keys(QUESTIONS[questionId].answers), NOT_APPLICABLE];
    const rows = SPECIES.map(({ id }) => getAnswerDistribution(id, questionId, answerIds));
    table = new Map(answerIds.map((answerId, index) => [answerId, rows.map((row) => row[index]!)]));
    tablesByQuestion.set(questionId, table);
  }
  return table;
}

/** The mutual information, in bits, between the answer and a species drawn from `probabilities`. */
export function getInformationGain(questionId: QuestionId, probabilities: readonly number[]): number {
  let gain = 0;
  for (const likelihoods of getLikelihoods(questionId).values()) {
    let answerProbability = 0;
    for (let index = 0; index < likelihoods.length; index += 1) {
      const jointProbability = probabilities[index]! * likelihoods[index]!;
      answerProbability += jointProbability;
      gain += jointProbability * Math.log2(likelihoods[index]!);
    }
    gain -= answerProbability * Math.log2(answerProbability);
  }
  return gain;
}
