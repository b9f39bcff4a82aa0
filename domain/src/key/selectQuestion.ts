import { SPECIES } from '../catalogue/index.ts';
import { getSum } from '../math/index.ts';
import { getInformationGain, getLikelihoods } from './likelihood.ts';
import { NOT_APPLICABLE } from './question.ts';
import {
  getAnswers,
  getForms,
  getQuestionIds,
  QUESTIONS,
  type KeyPart,
  type KeyResponse,
  type QuestionId,
} from './questions.ts';

/** A question must apply to at least this much of the probability. */
const MIN_APPLICABILITY = 0.5;
/** A competitor has at least this fraction of the leader's probability, once one judgement is set aside. */
const MIN_COMPETITOR_RATIO = 0.1;
const MAX_COMPETITOR_COUNT = 4;
/** Of the 1 bit that would decide between two species. */
const MIN_DECIDING_GAIN_BITS = 0.2;

/** Returns the questions about `parts` that are unasked and apply to the probable species. */
export function getOpenQuestionIds(
  parts: readonly KeyPart[],
  responses: readonly KeyResponse[],
  probabilities: readonly number[],
): QuestionId[] {
  const getApplicability = (questionId: QuestionId) =>
    getSum(SPECIES.map(({ id }, index) => (getForms(id, questionId).length > 0 ? probabilities[index]! : 0)));
  // Questions with one topic measure one character, which must not count twice.
  const answeredTopics = getAnswers(responses)
    .filter(({ answerId }) => answerId !== NOT_APPLICABLE)
    .map(({ questionId }) => QUESTIONS[questionId].topic);
  return [...new Set(parts.flatMap(getQuestionIds))]
    .filter((id) => !responses.some(({ questionId }) => questionId === id))
    .filter(
      (id) => !answeredTopics.includes(QUESTIONS[id].topic) && getApplicability(id) >= MIN_APPLICABILITY,
    );
}

export function findMostInformative(
  questionIds: readonly QuestionId[],
  probabilities: readonly number[],
  minGainBits: number,
): QuestionId | undefined {
  return questionIds
    .map((id) => ({ id, gain: getInformationGain(id, probabilities) }))
    .sort((first, second) => second.gain - first.gain)
    .find(({ gain }) => gain >= minGainBits)?.id;
}

/** Returns an obvious question that separates the leader from a species which one judgement call keeps behind it. */
export function findDecidingQuestion(
  questionIds: readonly QuestionId[],
  responses: readonly KeyResponse[],
  probabilities: readonly number[],
): QuestionId | undefined {
  const isObvious = (id: QuestionId) => QUESTIONS[id].clarity === 'obvious';
  const leaderIndex = probabilities.indexOf(Math.max(...probabilities));
  const judgementColumns = getAnswers(responses)
    .filter(({ questionId }) => !isObvious(questionId) || QUESTIONS[questionId].neighbors)
    .map(({ questionId, answerId }) => getLikelihoods(questionId).get(answerId)!);
  const competitors = probabilities
    .map((probability, index) => {
      const maxPenalty = Math.max(
        1,
        ...judgementColumns.map((column) => column[leaderIndex]! / column[index]!),
      );
      return { index, ratio: (probability * maxPenalty) / probabilities[leaderIndex]! };
    })
    .filter(({ index, ratio }) => index !== leaderIndex && ratio >= MIN_COMPETITOR_RATIO)
    .sort((first, second) => second.ratio - first.ratio)
    .slice(0, MAX_COMPETITOR_COUNT);

  for (const competitor of competitors) {
    const pairProbabilities = probabilities.map((_, index) =>
      index === leaderIndex || index === competitor.index ? 0.5 : 0,
    );
    const questionId = findMostInformative(
      questionIds.filter(isObvious),
      pairProbabilities,
      MIN_DECIDING_GAIN_BITS,
    );
    if (questionId) return questionId;
  }
  return undefined;
}
