import { SPECIES, type Species } from '../catalogue/index.ts';
import { getSum } from '../math/index.ts';
import type { Candidate } from '../recognition/index.ts';
import { getLikelihoods } from './likelihood.ts';
import { getProbabilities } from './probabilities.ts';
import { getAnswers, getQuestionIds, type KeyPart, type KeyResponse, type QuestionId } from './questions.ts';
import { findDecidingQuestion, findMostInformative, getOpenQuestionIds } from './selectQuestion.ts';

export const SHORTLIST_SIZE = 5;
const RESULT_SIZE = 10;
// Beyond any of these three limits, only a deciding question is asked.
const MAX_ANSWERS_PER_PART = 10;
const MAX_CONSECUTIVE_SKIPS = 8;
const CONFIDENT_PROBABILITY = 0.9;

const MIN_GAIN_BITS = 0.05;
/** For a question that the user asks for. */
const MIN_OPTIONAL_GAIN_BITS = 0.005;
/** An answer that a species gives less often than this conflicts with it. */
const MIN_FITTING_LIKELIHOOD = 0.07;
/** A remaining species has at least this fraction of the greatest likelihood. */
const MIN_REMAINING_RATIO = 0.08;
/** A shortlisted species has at least this fraction of the leader's probability. */
const MIN_SHORTLIST_RATIO = 0.03;
/** With less probability than this in the first `SHORTLIST_SIZE` species, there is no shortlist. */
const MIN_SHORTLIST_PROBABILITY = 0.35;

export interface KeyInput {
  /** What the user has to look at. */
  parts: readonly KeyPart[];
  responses: readonly KeyResponse[];
  /** A photo's scores, from which the key starts. */
  candidates?: readonly Candidate[];
}

export interface KeyMatch {
  species: Species;
  probability: number;
  /** P(answers | species). */
  likelihood: number;
  /** The questions whose answers are far from every form of the species. */
  conflicts: QuestionId[];
}

export interface KeyState {
  /** Every species, most probable first. The other lists keep this order. */
  ranking: KeyMatch[];
  /** The species that fit the answers best. Never empty. */
  remaining: KeyMatch[];
  /** Some remaining species has no conflicts. */
  isExact: boolean;
  /** Up to `SHORTLIST_SIZE` credible species. Empty if the answers do not single out any. */
  shortlist: KeyMatch[];
  /** The next most probable species, which bring a shortlist to ten. */
  alternatives: KeyMatch[];
  /** Undefined if no unasked question about `parts` is informative. */
  nextQuestionId?: QuestionId;
  /** The result is ready to show, although `nextQuestionId` could refine it. */
  isComplete: boolean;
}

function rankSpecies(responses: readonly KeyResponse[], probabilities: number[]): KeyMatch[] {
  const columns = getAnswers(responses).map(({ questionId, answerId }) => ({
    questionId,
    likelihoods: getLikelihoods(questionId).get(answerId)!,
  }));
  return SPECIES.map((species, index) => ({
    species,
    probability: probabilities[index]!,
    likelihood: columns.reduce((product, { likelihoods }) => product * likelihoods[index]!, 1),
    conflicts: columns
      .filter(({ likelihoods }) => likelihoods[index]! < MIN_FITTING_LIKELIHOOD)
      .map(({ questionId }) => questionId),
  })).sort((first, second) => second.probability - first.probability);
}

function getShortlist(ranking: KeyMatch[]): KeyMatch[] {
  const leaders = ranking.slice(0, SHORTLIST_SIZE);
  if (getSum(leaders.map(({ probability }) => probability)) < MIN_SHORTLIST_PROBABILITY) return [];
  return leaders.filter(({ probability }) => probability >= leaders[0]!.probability * MIN_SHORTLIST_RATIO);
}

function selectNextQuestion(
  { parts: chosenParts, responses }: KeyInput,
  probabilities: number[],
): Pick<KeyState, 'nextQuestionId' | 'isComplete'> {
  const answers = getAnswers(responses);
  const isEvergreen = answers.some(
    ({ questionId, answerId }) => questionId === 'winterFoliage' && answerId !== 'bare',
  );
  const parts = [...new Set<KeyPart>(isEvergreen ? [...chosenParts, 'leaf'] : chosenParts)];
  const openIds = getOpenQuestionIds(parts, responses, probabilities);
  const openingId = parts.map((part) => getQuestionIds(part)[0]!).find((id) => openIds.includes(id));
  if (openingId) return { nextQuestionId: openingId, isComplete: false };

  const lastPartIds = parts.slice(-1).flatMap(getQuestionIds);
  const skipCount = responses
    .slice(-MAX_CONSECUTIVE_SKIPS)
    .filter(({ questionId, answerId }) => answerId === undefined && lastPartIds.includes(questionId)).length;
  const isSearching =
    Math.max(...probabilities) < CONFIDENT_PROBABILITY &&
    answers.length < MAX_ANSWERS_PER_PART * parts.length &&
    skipCount < MAX_CONSECUTIVE_SKIPS;
  const requiredId =
    (isSearching ? findMostInformative(openIds, probabilities, MIN_GAIN_BITS) : undefined) ??
    (answers.length > 0 ? findDecidingQuestion(openIds, responses, probabilities) : undefined);
  return {
    nextQuestionId: requiredId ?? findMostInformative(openIds, probabilities, MIN_OPTIONAL_GAIN_BITS),
    isComplete: !requiredId,
  };
}

export function evaluateKey(input: KeyInput): KeyState {
  const probabilities = getProbabilities(input.responses, input.candidates ?? []);
  const ranking = rankSpecies(input.responses, probabilities);
  const shortlist = getAnswers(input.responses).length > 0 ? getShortlist(ranking) : [];
  const minLikelihood = MIN_REMAINING_RATIO * Math.max(...ranking.map(({ likelihood }) => likelihood));
  const remaining = ranking.filter(
    (match, index) => index < Math.max(1, shortlist.length) || match.likelihood >= minLikelihood,
  );
  return {
    ranking,
    remaining,
    isExact: remaining.some(({ conflicts }) => conflicts.length === 0),
    shortlist,
    alternatives: shortlist.length > 0 ? ranking.slice(shortlist.length, RESULT_SIZE) : [],
    ...selectNextQuestion(input, probabilities),
  };
}
