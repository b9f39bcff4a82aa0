import { SPECIES } from '../catalogue/index.ts';
import { getSum } from '../math/index.ts';
import { getSpeciesTraits } from '../traits/index.ts';
import { NOT_APPLICABLE, type Question } from './question.ts';
import { getAnswerIds, getForms, QUESTIONS, type QuestionId } from './questions.ts';

/**
 * `stepRatio`: the frequency of an answer falls by this factor for each step from the true form.
 * `lapseRate`: the fraction of answers that are unrelated to the specimen.
 */
const ERROR_MODELS = {
  obvious: { stepRatio: 0.06, lapseRate: 0.02 },
  ordinary: { stepRatio: 0.15, lapseRate: 0.06 },
  subjective: { stepRatio: 0.35, lapseRate: 0.2 },
};
/** Relative to each other form of the species. */
const TYPICAL_FORM_WEIGHT = 2;
/** The fraction of users who choose an answer although "None of these" is true. */
const FORCED_CHOICE_RATE = 0.2;

export function normalizeWeights(weights: readonly number[]): number[] {
  const total = getSum(weights);
  return weights.map((weight) => weight / total);
}

/** Returns the count of steps through neighbours from `formId` to each answer that they reach. */
function getStepCounts(
  { answers, isOrdinal, neighbors = [] }: Question,
  formId: string,
): Map<string, number> {
  const chains = isOrdinal ? [Object.keys(answers), ...neighbors] : neighbors;
  const stepCounts = new Map([[formId, 0]]);
  // Breadth-first: the iterator also visits entries that the loop adds.
  for (const [answerId, stepCount] of stepCounts) {
    const neighborIds = chains.flatMap((chain) =>
      chain.filter((_, index) => chain[index - 1] === answerId || chain[index + 1] === answerId),
    );
    for (const id of neighborIds) if (!stepCounts.has(id)) stepCounts.set(id, stepCount + 1);
  }
  return stepCounts;
}

function createLikelihoods(questionId: QuestionId): Map<string, number[]> {
  const question = QUESTIONS[questionId];
  const { stepRatio, lapseRate } = ERROR_MODELS[question.clarity ?? 'ordinary'];
  const answerIds = getAnswerIds(questionId);
  const confusionRows = new Map(
    answerIds.map((formId) => {
      const stepCounts = getStepCounts(question, formId);
      return [formId, normalizeWeights(answerIds.map((id) => stepRatio ** (stepCounts.get(id) ?? Infinity)))];
    }),
  );
  const inapplicableRow = answerIds.map((id) =>
    id === NOT_APPLICABLE ? 1 - FORCED_CHOICE_RATE : FORCED_CHOICE_RATE / (answerIds.length - 1),
  );

  function getAnswerWeights(speciesId: string): number[] {
    const [typicalForm, ...otherForms] = getForms(speciesId, questionId);
    if (typicalForm === undefined) return inapplicableRow;
    if (question.getWeights) return [...question.getWeights(getSpeciesTraits(speciesId)), 0];
    return confusionRows
      .get(typicalForm)!
      .map((weight, index) =>
        otherForms.reduce(
          (sum, form) => sum + confusionRows.get(form)![index]!,
          TYPICAL_FORM_WEIGHT * weight,
        ),
      );
  }

  const rows = SPECIES.map(({ id }) => normalizeWeights(getAnswerWeights(id)));
  return new Map(
    answerIds.map((answerId, index) => [
      answerId,
      rows.map((row) => (1 - lapseRate) * row[index]! + lapseRate / answerIds.length),
    ]),
  );
}

const tablesByQuestion = new Map<QuestionId, Map<string, number[]>>();

/** Returns P(answer | species) by answer id. Each array is indexed like `SPECIES`. */
export function getLikelihoods(questionId: QuestionId): Map<string, number[]> {
  let table = tablesByQuestion.get(questionId);
  if (!table) tablesByQuestion.set(questionId, (table = createLikelihoods(questionId)));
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
