import type { IdentifyReply, PhotoSubject } from '../api/identify.ts';
import { isSpeciesId, SPECIES } from '../catalogue/index.ts';
import { getMean, getSum } from '../math/index.ts';
import { clampScore, normalizeCandidates, type Candidate } from './candidates.ts';

/** What is kept of one photo's reply, so that it can be combined with later photos. */
export interface PhotoScores {
  /** The leading species, by id. */
  scores: Record<string, number>;
  /** The mean score of the other species. */
  otherScore: number;
  outsideScore?: number;
  subject?: PhotoSubject;
}

export interface CombinedScores extends Pick<PhotoScores, 'outsideScore' | 'subject'> {
  candidates: Candidate[];
}

const KEPT_SCORE_COUNT = 20;
/** Keeps one photo from ruling a species out. */
const MIN_SCORE = 1e-6;
/** Photos of one tree are not independent, so the sum of n log scores is divided by n to this power. */
const CORRELATION_EXPONENT = 0.35;

const roundScore = (score: number) => Number(clampScore(score).toPrecision(4));

export function toPhotoScores({ candidates, scores, outsideScore, subject }: IdentifyReply): PhotoScores {
  const candidateScores = normalizeCandidates(candidates).map(
    ({ speciesId, score }) => [speciesId, score] as const,
  );
  const ranking = Object.entries({ ...scores, ...Object.fromEntries(candidateScores) })
    .filter(([speciesId]) => isSpeciesId(speciesId))
    .map(([speciesId, score]) => [speciesId, roundScore(score)] as const)
    .sort(([, first], [, second]) => second - first);
  const kept = ranking.slice(0, KEPT_SCORE_COUNT);
  const rankedScores = ranking.map(([, score]) => score);
  // A reply with only candidates leaves the remaining probability to the other species.
  const otherTotal = scores
    ? getSum(rankedScores.slice(kept.length))
    : 1 - getSum(rankedScores) - (outsideScore ?? 0);
  return {
    scores: Object.fromEntries(kept),
    otherScore: roundScore(Math.min(otherTotal / (SPECIES.length - kept.length), kept.at(-1)?.[1] ?? 0)),
    outsideScore: outsideScore && roundScore(outsideScore),
    subject,
  };
}

function listSpeciesScores({ scores, otherScore }: PhotoScores): number[] {
  return SPECIES.map(({ id }) => scores[id] ?? otherScore);
}

/** Shares the photos' mean probability of a tree in the guide among the species, by their summed log scores. */
function combineSpeciesScores(photos: readonly PhotoScores[], exponent: number): number[] {
  const rows = photos.map(listSpeciesScores);
  if (rows.length <= 1) return rows[0] ?? [];
  const weights = SPECIES.map((_species, index) =>
    Math.exp(
      getSum(rows.map((row) => Math.log(Math.max(row[index] ?? 0, MIN_SCORE)))) / rows.length ** exponent,
    ),
  );
  const scale = getMean(rows.map(getSum)) / getSum(weights);
  return weights.map((weight) => weight * scale);
}

/** A photo that shows no plant counts only if no photo shows one. */
function selectUsablePhotos(photos: readonly PhotoScores[]): PhotoScores[] {
  const plantPhotos = photos.filter(
    ({ scores, subject }) => subject !== 'none' && Object.keys(scores).length > 0,
  );
  return plantPhotos.length > 0 ? plantPhotos : photos.slice(0, 1);
}

/** Every species that a photo lists, in descending order of combined score. */
export function rankSpecies(photos: readonly PhotoScores[], exponent = CORRELATION_EXPONENT): Candidate[] {
  const usedPhotos = selectUsablePhotos(photos);
  const speciesScores = combineSpeciesScores(usedPhotos, exponent);
  return SPECIES.map(({ id }, index) => ({ speciesId: id, score: roundScore(speciesScores[index] ?? 0) }))
    .filter(({ speciesId }) => usedPhotos.some(({ scores }) => speciesId in scores))
    .sort((first, second) => second.score - first.score);
}

/** Ranks a tree from all its photos. */
export function combinePhotoScores(
  photos: readonly PhotoScores[],
  exponent = CORRELATION_EXPONENT,
): CombinedScores {
  const usedPhotos = selectUsablePhotos(photos);
  const outsideScores = usedPhotos.flatMap(({ outsideScore }) => outsideScore ?? []);
  return {
    candidates: normalizeCandidates(rankSpecies(photos, exponent)),
    outsideScore: outsideScores.length > 0 ? roundScore(getMean(outsideScores)) : undefined,
    subject: usedPhotos[0]?.subject,
  };
}
