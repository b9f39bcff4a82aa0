import { isSpeciesId } from '../catalogue/index.ts';

export interface Candidate {
  speciesId: string;
  score: number;
}

export const MAX_CANDIDATES = 5;
const LOW_CONFIDENCE_THRESHOLD = 0.3;

export const clampScore = (score: number) => Math.min(1, Math.max(0, score));

/** Drops unknown and repeated ids, clamps scores to [0, 1] and keeps the best five in descending order. */
export function normalizeCandidates(candidates: readonly Candidate[]): Candidate[] {
  return candidates
    .filter(({ speciesId, score }) => isSpeciesId(speciesId) && !Number.isNaN(score))
    .map(({ speciesId, score }) => ({ speciesId, score: clampScore(score) }))
    .sort((first, second) => second.score - first.score)
    .filter(
      ({ speciesId }, index, sorted) => sorted.findIndex((other) => other.speciesId === speciesId) === index,
    )
    .slice(0, MAX_CANDIDATES);
}

/** `candidates` must be normalized. An empty list is low confidence. */
export function isLowConfidence(candidates: readonly Candidate[]): boolean {
  return (candidates[0]?.score ?? 0) < LOW_CONFIDENCE_THRESHOLD;
}

/** Rounds to a whole percentage, but never up to the low-confidence threshold. */
export function toPercentage(score: number): number {
  const limit = score < LOW_CONFIDENCE_THRESHOLD ? LOW_CONFIDENCE_THRESHOLD * 100 - 1 : 100;
  return Math.round(Math.min(score * 100, limit));
}

export function formatScore(score: number): string {
  return `${toPercentage(score) || '<1'}%`;
}
