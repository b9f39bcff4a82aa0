import { isLowConfidence } from './candidates.ts';
import type { CombinedScores } from './combinePhotoScores.ts';

const MIN_CREDIBLE_SCORE = 0.02;
const MIN_OUTSIDE_SCORE = 0.3;

export interface Assessment {
  hasNoPlant: boolean;
  /** A plant that the guide lacks is more likely than any one species. */
  isOutsideGuide: boolean;
  /** The candidates after this many are negligible. */
  credibleCount: number;
}

export function assessScores({ candidates, subject, outsideScore = 0 }: CombinedScores): Assessment {
  if (subject === 'none' && isLowConfidence(candidates))
    return { hasNoPlant: true, isOutsideGuide: false, credibleCount: 0 };
  return {
    hasNoPlant: false,
    isOutsideGuide: outsideScore >= Math.max(MIN_OUTSIDE_SCORE, candidates[0]?.score ?? 0),
    credibleCount: candidates.filter(({ score }) => score >= MIN_CREDIBLE_SCORE).length,
  };
}
