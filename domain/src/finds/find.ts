import * as z from 'zod/mini';
import { isSpeciesId } from '../catalogue/index.ts';
import { LOCATION_PRECISIONS, type Position } from '../location/index.ts';

const speciesIdSchema = z.string().check(z.refine(isSpeciesId));
const scoreSchema = z.number().check(z.gte(0), z.lte(1));
/** UTC with milliseconds, so that string order is time order. */
const timestampSchema = z.iso.datetime({ precision: 3 });

export const coordinatesSchema = z.object({
  lat: z.number().check(z.gte(-90), z.lte(90)),
  lng: z.number().check(z.gte(-180), z.lte(180)),
});

export const findSchema = z
  .object({
    id: z.guid(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    /** Minutes east of UTC at `createdAt`. */
    utcOffsetMinutes: z.int(),
    /** A file name in the photo directory, whose absolute path changes with iOS updates. */
    photoLocalUri: z.optional(z.string()),
    status: z.enum(['pending', 'identified', 'unidentified']),
    speciesId: z.optional(speciesIdSchema),
    confidence: z.optional(scoreSchema),
    candidates: z.array(z.object({ speciesId: speciesIdSchema, score: scoreSchema })),
    /** Present until recognition has replied: the count of failed automatic retries. */
    recognitionRetryCount: z.optional(z.int()),
    label: z.optional(z.string()),
    notes: z.optional(z.string()),
    lat: z.optional(coordinatesSchema.shape.lat),
    lng: z.optional(coordinatesSchema.shape.lng),
    accuracyM: z.optional(z.number()),
    /** `user`: the user set or removed the pin. `rounded`: restored from a 1 km record. Absent: a GPS fix. */
    positionSource: z.optional(z.enum(['user', 'rounded'])),
    shared: z.boolean(),
    syncState: z.enum(['local', 'queued', 'synced', 'failed']),
    syncFailure: z.optional(z.enum(['unreachable', 'quotaExceeded', 'refused'])),
    /** The account that this Find is shared under. */
    ownerId: z.optional(z.string()),
    photoRemoteKey: z.optional(z.string()),
    /** The precision of the server's copy, once the server has confirmed one. */
    remotePrecision: z.optional(z.enum(LOCATION_PRECISIONS)),
  })
  .check(
    z.refine(
      (find) =>
        (find.status === 'identified') === (find.speciesId !== undefined) &&
        (find.lat === undefined) === (find.lng === undefined) &&
        (find.photoLocalUri === undefined || find.photoLocalUri === getPhotoName(find.id)),
      'speciesId must match status, lat must accompany lng, and photoLocalUri must match id',
    ),
  );

export type Find = z.infer<typeof findSchema>;
export type LocatedFind = Find & Position;

export function getPhotoName(findId: string): string {
  return `${findId}.jpg`;
}

export function compareNewestFirst(first: Find, second: Find): number {
  if (first.createdAt === second.createdAt) return first.id < second.id ? 1 : -1;
  return first.createdAt < second.createdAt ? 1 : -1;
}

export function hasPosition<T extends Partial<Position>>(record: T): record is T & Position {
  return record.lat !== undefined && record.lng !== undefined;
}

/** Returns every position field, so that spreading the result also clears a previous position. */
export function getPositionFields(position: Partial<Position> | null | undefined): Partial<Position> {
  const { lat, lng, accuracyM } = position ?? {};
  // iOS reports an unknown accuracy as a negative number.
  return { lat, lng, accuracyM: accuracyM !== undefined && accuracyM >= 0 ? accuracyM : undefined };
}

export function toTimestamp(time: number | string): string {
  return new Date(time).toISOString();
}

interface NewFind {
  id: string;
  createdAt: string | number;
  utcOffsetMinutes: number;
  position?: Position;
  shared: boolean;
}

function createFind({ position, createdAt, ...fields }: NewFind, nowMs: number): Find {
  return {
    ...fields,
    ...getPositionFields(position),
    createdAt: toTimestamp(createdAt),
    updatedAt: toTimestamp(nowMs),
    status: 'pending',
    candidates: [],
    syncState: 'local',
  };
}

export function createCapturedFind(fields: NewFind, nowMs: number): Find {
  return { ...createFind(fields, nowMs), photoLocalUri: getPhotoName(fields.id), recognitionRetryCount: 0 };
}

export function createManualFind(fields: NewFind, speciesId: string, nowMs: number): Find {
  return { ...createFind(fields, nowMs), status: 'identified', speciesId };
}
