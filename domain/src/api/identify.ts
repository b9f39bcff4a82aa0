import * as z from 'zod/mini';
import { normalizeCandidates } from '../recognition/candidates.ts';

/** The JSON in the `species` part of `POST /identify`. */
export const identifySpeciesSchema = z
  .array(z.object({ id: z.string(), commonName: z.string(), scientificName: z.string() }))
  .check(z.minLength(1, 'must list at least one species'));

/** `leaf` is one picked leaf, `tree` is a whole tree and `none` is no plant. The order is the models'. */
const PHOTO_SUBJECTS = ['leaf', 'foliage', 'flower', 'fruit', 'twig', 'bark', 'tree', 'none'] as const;
export type PhotoSubject = (typeof PHOTO_SUBJECTS)[number];

const MAX_MODEL_VERSION_LENGTH = 40;

/** Ids and scores are unconstrained here; `normalizeCandidates` drops and clamps them. */
export const identifyReplySchema = z.object({
  candidates: z.array(z.object({ speciesId: z.string(), score: z.number() })),
  modelVersion: z.optional(z.string().check(z.maxLength(MAX_MODEL_VERSION_LENGTH))),
  subject: z.optional(z.enum(PHOTO_SUBJECTS)),
  /** The probability of a plant outside the guide. */
  outsideScore: z.optional(z.number()),
  /** By species id. With `outsideScore` and the probability of no plant, all species' scores sum to 1. */
  scores: z.optional(z.record(z.string(), z.number())),
});
export type IdentifyReply = z.infer<typeof identifyReplySchema>;

/** The content of a model's model.json. */
export interface ModelManifest {
  version: string;
  /** In the order of the `scores` output. */
  speciesIds: readonly string[];
}

/** The output tensors of a model's head, by name. */
export type ModelOutputs = Readonly<Record<string, { data: ArrayLike<unknown> } | undefined>>;

const SCORE_SIGNIFICANT_DIGITS = 4;

function readProbabilities(outputs: ModelOutputs, name: string): number[] {
  return Array.from(outputs[name]?.data ?? [], (value) =>
    Number(Number(value).toPrecision(SCORE_SIGNIFICANT_DIGITS)),
  );
}

/** The highest probability of any one species, or of no plant. */
export function getDecisiveScore(outputs: ModelOutputs): number {
  const noPlantScore = readProbabilities(outputs, 'subjectScores')[PHOTO_SUBJECTS.indexOf('none')] ?? 0;
  return Math.max(noPlantScore, ...readProbabilities(outputs, 'scores'));
}

/** Scores are not renormalized: a shorter `speciesIds` list makes no remaining species more likely. */
export function createIdentifyReply(
  outputs: ModelOutputs,
  model: ModelManifest,
  speciesIds: readonly string[] = model.speciesIds,
): IdentifyReply {
  const scores = readProbabilities(outputs, 'scores');
  const subjectScores = readProbabilities(outputs, 'subjectScores');
  const listedIds = new Set(speciesIds);
  const ranking = model.speciesIds
    .map((speciesId, index) => ({ speciesId, score: scores[index] ?? 0 }))
    .filter(({ speciesId }) => listedIds.has(speciesId));
  return {
    candidates: normalizeCandidates(ranking),
    modelVersion: model.version,
    subject: PHOTO_SUBJECTS[subjectScores.indexOf(Math.max(...subjectScores))],
    outsideScore: readProbabilities(outputs, 'outsideScore')[0],
    scores: Object.fromEntries(ranking.map(({ speciesId, score }) => [speciesId, score])),
  };
}
