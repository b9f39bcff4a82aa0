import { SPECIES } from '../catalogue/index.ts';
import type { Candidate } from '../recognition/index.ts';
import { normalizeWeights } from './likelihood.ts';
import { getProbabilities } from './probabilities.ts';
import { getAnswers, getForms, type KeyPart, type KeyResponse, type QuestionId } from './questions.ts';
import { findMostInformative, getOpenQuestionIds } from './selectQuestion.ts';

/** The leaders are close if the second has at least this fraction of the first's score. */
const MIN_CLOSE_RATIO = 0.2;
/** No answer makes a species with a lower score credible. */
const MIN_RUNNER_UP_SCORE = 0.05;
const MIN_GAIN_BITS = 0.15;
/** A question this informative about the photographed part is preferred to any about another part. */
const MIN_OWN_PART_GAIN_BITS = 0.3;
const LEAFY_MONTHS = [5, 6, 7, 8, 9, 10];

interface PhotoContext {
  /** What the photo shows. */
  part?: KeyPart;
  /** 1 is January. */
  month: number;
  responses?: readonly KeyResponse[];
}

/**
 * Updates a photo's scores with `responses`, and sorts by them. Unlisted species keep their share of the
 * probability, so an answer that fits no candidate lowers every score.
 */
export function rerankCandidates(
  candidates: readonly Candidate[],
  responses: readonly KeyResponse[],
): Candidate[] {
  const probabilities = getAnswers(responses).length > 0 ? getProbabilities(responses, candidates) : [];
  return candidates
    .map(({ speciesId, score }) => ({
      speciesId,
      score: probabilities[SPECIES.findIndex(({ id }) => id === speciesId)] ?? score,
    }))
    .sort((first, second) => second.score - first.score);
}

/**
 * Returns the question that best separates close leaders, about a part that can be seen in `month`.
 * `candidates` are the photo's own, before `responses`.
 */
export function selectQuestionForScores(
  candidates: readonly Candidate[],
  { part = 'leaf', month, responses = [] }: PhotoContext,
): QuestionId | undefined {
  const ranking = rerankCandidates(candidates, responses);
  const [first, second] = ranking;
  if (!first || !second || second.score < Math.max(MIN_RUNNER_UP_SCORE, first.score * MIN_CLOSE_RATIO))
    return undefined;

  const probabilities = normalizeWeights(
    SPECIES.map(({ id }) => ranking.find(({ speciesId }) => speciesId === id)?.score ?? 0),
  );
  const isInLeaf =
    LEAFY_MONTHS.includes(month) ||
    [first, second].every(({ speciesId }) => !getForms(speciesId, 'winterFoliage').includes('bare'));
  const findQuestion = (parts: KeyPart[], minGainBits: number) =>
    findMostInformative(getOpenQuestionIds(parts, responses, probabilities), probabilities, minGainBits);
  return (
    findQuestion([part], MIN_OWN_PART_GAIN_BITS) ??
    findQuestion([part, isInLeaf ? 'leaf' : 'twig', 'bark'], MIN_GAIN_BITS)
  );
}
