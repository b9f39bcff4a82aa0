import { SPECIES } from '../catalogue/index.ts';
import { getSum } from '../math/index.ts';
import type { Candidate } from '../recognition/index.ts';
import { getLikelihoods, normalizeWeights } from './likelihood.ts';
import { getAnswers, type KeyResponse } from './questions.ts';

/** Each such count of hectads adds the prior weight of the rarest species. */
const HECTADS_PER_WEIGHT = 600;
/** The species that a photo does not list keep at least this probability, so answers can overrule it. */
const MIN_UNLISTED_PROBABILITY = 0.02;

function getPriorWeights(candidates: readonly Candidate[]): number[] {
  const scores = new Map(
    candidates.filter(({ score }) => score > 0).map(({ speciesId, score }) => [speciesId, score]),
  );
  const unlistedProbability = Math.max(MIN_UNLISTED_PROBABILITY, 1 - getSum([...scores.values()]));
  const unlistedShares = normalizeWeights(
    SPECIES.map(({ id, gbHectads = 0 }) => (scores.has(id) ? 0 : 1 + gbHectads / HECTADS_PER_WEIGHT)),
  );
  return SPECIES.map(({ id }, index) => scores.get(id) ?? unlistedProbability * unlistedShares[index]!);
}

/**
 * Applies Bayes' rule to `responses`. The prior is the photo's score for each of `candidates`; the other species
 * share the remainder by how widely they are recorded. The result is indexed like `SPECIES`.
 */
export function getProbabilities(
  responses: readonly KeyResponse[],
  candidates: readonly Candidate[],
): number[] {
  const columns = getAnswers(responses).map(({ questionId, answerId }) =>
    getLikelihoods(questionId).get(answerId)!,
  );
  return normalizeWeights(
    getPriorWeights(candidates).map((priorWeight, index) =>
      columns.reduce((weight, column) => weight * column[index]!, priorWeight),
    ),
  );
}
