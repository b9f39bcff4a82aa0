import * as z from 'zod/mini';
import { MAX_GIRTH_CM, MAX_HEIGHT_M } from '../limits/index.ts';
import { MAX_LATITUDE, MAX_LONGITUDE } from '../location/index.ts';

const CONDITIONS = ['healthy', 'declining', 'dead'] as const;
const STAGES = ['bud', 'leaf', 'flower', 'fruit', 'autumnColor', 'bare'] as const;
const ORIGINS = ['planted', 'wild'] as const;
const CERTAINTIES = ['certain', 'likely', 'uncertain'] as const;
const IDENTIFICATION_METHODS = ['recognition', 'key', 'manual'] as const;

/** Reasons to distrust a record. The region is Britain, Ireland, the Isle of Man and the Channel Islands. */
export const DOUBTS = ['noPosition', 'atSea', 'outsideRegion', 'unsupportedByPhoto'] as const;
export type Doubt = (typeof DOUBTS)[number];

export const scoreSchema = z.number().check(z.gte(0), z.lte(1));

export const coordinatesSchema = z.object({
  lat: z.number().check(z.gte(-MAX_LATITUDE), z.lte(MAX_LATITUDE)),
  lng: z.number().check(z.gte(-MAX_LONGITUDE), z.lte(MAX_LONGITUDE)),
});

/** What the user may record about the tree, apart from text. */
export const treeDetailsSchema = z.object({
  /** Equal for all visits to one tree. */
  treeId: z.optional(z.guid()),
  girthCm: z.optional(z.number().check(z.gt(0), z.lte(MAX_GIRTH_CM))),
  heightM: z.optional(z.number().check(z.gt(0), z.lte(MAX_HEIGHT_M))),
  condition: z.optional(z.enum(CONDITIONS)),
  stage: z.optional(z.enum(STAGES)),
  origin: z.optional(z.enum(ORIGINS)),
  certainty: z.optional(z.enum(CERTAINTIES)),
});
export type TreeDetails = z.infer<typeof treeDetailsSchema>;

/** The fields that have the same rules on the device and in the API. */
export const observationFields = {
  ...treeDetailsSchema.shape,
  lat: z.optional(coordinatesSchema.shape.lat),
  lng: z.optional(coordinatesSchema.shape.lng),
  /** The score that the model of `modelVersion` gave the chosen species. */
  confidence: z.optional(scoreSchema),
  identificationMethod: z.optional(z.enum(IDENTIFICATION_METHODS)),
  /** Changes whenever the photo is added or replaced. Absent for the photo that created the Find. */
  photoId: z.optional(z.guid()),
};
