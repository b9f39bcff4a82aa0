import * as z from 'zod/mini';
import { isSpeciesId } from '../catalogue/index.ts';
import { countCodePoints, MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits/index.ts';
import {
  applyPrecision,
  LOCATION_PRECISIONS,
  type LocationPrecision,
  type Position,
} from '../location/index.ts';
import { observationFields } from '../observation/index.ts';

export const MAX_SHARED_FINDS = 10_000;
/** At `km1`, `accuracyM` is omitted up to this value and rounded up to a multiple of it beyond. */
export const KM1_ACCURACY_STEP_M = 100;
export const MAX_SKIPPED_RANGES = 8;

const MAX_ACCURACY_M = 20_000_000;
const MAX_UTC_OFFSET_MINUTES = 18 * 60;

/** Checked in UTC, in which the server returns it. */
function hasSupportedYear(timestamp: string): boolean {
  const year = new Date(timestamp).getUTCFullYear();
  return year >= 1000 && year <= 2999;
}

export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .check(z.refine(hasSupportedYear, 'year must be between 1000 and 2999'));

export const revisionSchema = z.int().check(z.gte(0));

export function createTextSchema(maxLength: number) {
  return z.string().check(
    // PostgreSQL's text type cannot hold NUL, and the user cannot see one to remove it.
    z.overwrite((text) => text.replaceAll('\0', '')),
    z.refine((text) => countCodePoints(text) <= maxLength, `must be at most ${maxLength} characters`),
  );
}

const sharedFindFields = {
  ...observationFields,
  speciesId: z.string(),
  createdAt: timestampSchema,
  /** Orders the writes that have no `baseRevision`. It is never compared with the server's clock. */
  updatedAt: timestampSchema,
  locationPrecision: z.enum(LOCATION_PRECISIONS),
  accuracyM: z.optional(z.number().check(z.gte(0), z.lte(MAX_ACCURACY_M))),
  modelVersion: z.optional(createTextSchema(MAX_NAME_LENGTH)),
  site: z.optional(createTextSchema(MAX_NAME_LENGTH)),
  label: z.optional(createTextSchema(MAX_LABEL_LENGTH)),
  notes: z.optional(createTextSchema(MAX_NOTES_LENGTH)),
  /** Ranges of revisions whose edits a device may have missed when it shared the Find again. */
  skippedRevisions: z.optional(
    z.array(z.tuple([revisionSchema, revisionSchema])).check(z.maxLength(MAX_SKIPPED_RANGES)),
  ),
  /** Minutes east of UTC at `createdAt`: 60 in British Summer Time. */
  utcOffsetMinutes: z.optional(z.int().check(z.gte(-MAX_UTC_OFFSET_MINUTES), z.lte(MAX_UTC_OFFSET_MINUTES))),
};

/** The body of `PUT /finds/:id`. */
export const sharedFindSchema = z
  .object({
    ...sharedFindFields,
    speciesId: z.string().check(z.refine(isSpeciesId, 'must be an id in the catalogue')),
    /** The revision of the record or tombstone that this write replaces, or 0 if there is neither. */
    baseRevision: z.optional(revisionSchema),
  })
  .check(
    z.refine(
      ({ lat, lng }) => (lat === undefined) === (lng === undefined),
      'lat and lng must be sent together',
    ),
  );
export type SharedFind = z.infer<typeof sharedFindSchema>;

/** A Find as the server stores it. */
export const remoteFindSchema = z.object({
  id: z.guid(),
  ...sharedFindFields,
  photoRemoteKey: z.optional(z.string()),
  revision: revisionSchema,
  /** The last revision that removed the position, which a comparison of values cannot always detect. */
  pinRemovalRevision: z.optional(revisionSchema),
});
export type RemoteFind = z.infer<typeof remoteFindSchema>;

export const findPageSchema = z.object({
  finds: z.array(remoteFindSchema),
  nextCursor: z.nullable(z.string()),
});
export type FindPage = z.infer<typeof findPageSchema>;

export const photoReplySchema = z.object({ photoRemoteKey: z.string(), revision: revisionSchema });
export type PhotoReply = z.infer<typeof photoReplySchema>;

/**
 * Returns the position to share at `precision`. Idempotent: the device and the server both apply it.
 * A GPS-grade `accuracyM` would misdescribe a rounded point, but a poor one still adds to its uncertainty.
 */
export function toSharedPosition(position: Position, precision: LocationPrecision): Position {
  const coordinates = applyPrecision(position, precision);
  const { accuracyM } = position;
  if (accuracyM === undefined) return coordinates;
  if (precision === 'exact') return { ...coordinates, accuracyM };
  if (accuracyM <= KM1_ACCURACY_STEP_M) return coordinates;
  return { ...coordinates, accuracyM: Math.ceil(accuracyM / KM1_ACCURACY_STEP_M) * KM1_ACCURACY_STEP_M };
}

/** Returns `find` marked with `locationPrecision`, with its position as shared at that precision. */
export function enforcePrecision<Find extends Partial<Position>>(
  { lat, lng, accuracyM, ...fields }: Find,
  locationPrecision: LocationPrecision,
) {
  const position: Partial<Position> =
    lat === undefined || lng === undefined
      ? {}
      : toSharedPosition({ lat, lng, accuracyM }, locationPrecision);
  return { ...fields, ...position, locationPrecision };
}
