import { SPECIES, type Species } from '../catalogue/index.ts';
import { getInformationGain, getLikelihoods, getMatchingAnswers, getSum } from './likelihood.ts';
import { getForms, QUESTION_IDS, type QuestionId } from './questions.ts';

export const SHORTLIST_SIZE = 5;
const MAX_ANSWER_COUNT = 8;
const RESULT_SIZE = 10;
/** A species recorded in this many hectads starts twice as probable as the rarest. */
const COMMON_HECTAD_COUNT = 2500;
/** A question must apply to at least this much of the probability. */
const MIN_APPLICABILITY = 0.5;
const MIN_GAIN_BITS = 0.01;
/** Questions this informative are still asked once the list is short, which exposes an earlier wrong answer. */
const MIN_CHECK_GAIN_BITS = 0.25;

export interface KeyResponse {
  questionId: QuestionId;
  /** Undefined for "Not sure". */
  answerId?: string;
}

export interface KeyMatch {
  species: Species;
  probability: number;
  /** The questions whose answers fit no form of the species. */
  conflicts: QuestionId[];
}

export interface KeyState {
  /** The species with the fewest conflicts, most probable first. Never empty. */
  remaining: KeyMatch[];
  /** The remaining species have no conflicts. */
  isExact: boolean;
  /** The first `SHORTLIST_SIZE` of `remaining`. */
  shortlist: KeyMatch[];
  /** The next most probable species, which bring the result to ten. */
  alternatives: KeyMatch[];
  /** Undefined if no unasked question is informative. */
  nextQuestionId?: QuestionId;
  /** The result is ready to show, although `nextQuestionId` could refine it. */
  isComplete: boolean;
}

function normalizeWeights(weights: number[]): number[] {
  const total = getSum(weights);
  return weights.map((weight) => weight / total);
}

/** The result is indexed like `SPECIES`. */
function matchSpecies(answers: Required<KeyResponse>[]): KeyMatch[] {
  const columns = answers.map(({ questionId, answerId }) => getLikelihoods(questionId).get(answerId)!);
  const probabilities = normalizeWeights(
    SPECIES.map(({ gbHectads = 0 }, index) =>
      columns.reduce((weight, column) => weight * column[index]!, 1 + gbHectads / COMMON_HECTAD_COUNT),
    ),
  );
  return SPECIES.map((species, index) => ({
    species,
    probability: probabilities[index]!,
    conflicts: answers
      .filter(({ questionId, answerId }) => !getMatchingAnswers(species.id, questionId).includes(answerId))
      .map(({ questionId }) => questionId),
  }));
}

function selectQuestion(responses: readonly KeyResponse[], matches: KeyMatch[]) {
  const probabilities = matches.map(({ probability }) => probability);
  const getApplicability = (questionId: QuestionId) =>
    getSum(
      matches.map(({ species, probability }) =>
        getForms(species.id, questionId).length > 0 ? probability : 0,
      ),
    );
  // Only `kind` applies to every species.
  const questionIds: QuestionId[] = responses.length === 0 ? ['kind'] : QUESTION_IDS;
  return questionIds
    .filter((id) => !responses.some(({ questionId }) => questionId === id))
    .filter((id) => getApplicability(id) >= MIN_APPLICABILITY)
    .map((id) => ({ id, gain: getInformationGain(id, probabilities) }))
    .sort((first, second) => second.gain - first.gain)
    .find(({ gain }) => gain >= MIN_GAIN_BITS);
}

export function evaluateKey(responses: readonly KeyResponse[]): KeyState {
  const answers = responses.filter(
    (response): response is Required<KeyResponse> => response.answerId !== undefined,
  );
  const matches = matchSpecies(answers);
  const ranking = [...matches].sort((first, second) => second.probability - first.probability);
  const minConflictCount = Math.min(...matches.map(({ conflicts }) => conflicts.length));
  const remaining = ranking.filter(({ conflicts }) => conflicts.length === minConflictCount);
  const shortlist = remaining.slice(0, SHORTLIST_SIZE);
  const nextQuestion = selectQuestion(responses, matches);
  return {
    remaining,
    isExact: minConflictCount === 0,
    shortlist,
    alternatives: ranking
      .filter((match) => !shortlist.includes(match))
      .slice(0, RESULT_SIZE - shortlist.length),
    nextQuestionId: nextQuestion?.id,
    isComplete:
      !nextQuestion ||
      answers.length >= MAX_ANSWER_COUNT ||
      (remaining.length <= SHORTLIST_SIZE && nextQuestion.gain < MIN_CHECK_GAIN_BITS),
  };
}
