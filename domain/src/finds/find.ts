import * as z from 'zod/mini';
import { isSpeciesId } from '../catalogue/index.ts';
import type { Position } from '../location/index.ts';
import { observationFields } from '../observation/index.ts';

/** UTC with milliseconds, so that string order is time order. */
const timestampSchema = z.iso.datetime({ precision: 3 });
const PHOTO_NAME = /^([\da-f-]{36})(\.[\da-f-]{36})?\.jpg$/i;

/** By field, the checksums of values that have been replaced, oldest first. */
export const fieldHistorySchema = z.record(z.string(), z.array(z.int()));
export type FieldHistory = z.infer<typeof fieldHistorySchema>;

/** What the user observed and wrote. */
export const findSchema = z
  .object({
    id: z.guid(),
    /** The capture time. If `isDateUnknown`, the import time, which only orders the collection. */
    createdAt: timestampSchema,
    isDateUnknown: z.optional(z.literal(true)),
    /** Minutes east of UTC at `createdAt`. */
    utcOffsetMinutes: z.int(),
    updatedAt: timestampSchema,
    /** A file name in the photo directory, whose absolute path changes with iOS updates. */
    photoLocalUri: z.optional(z.string()),
    status: z.enum(['pending', 'identified', 'unidentified']),
    /** May come from another release's catalogue. */
    speciesId: z.optional(z.string()),
    /** The typed name of an unidentified tree. */
    otherName: z.optional(z.string()),
    modelVersion: z.optional(z.string()),
    label: z.optional(z.string()),
    notes: z.optional(z.string()),
    /** Text that did not fit into `notes` in a merge. It stays on the device. */
    displacedNotes: z.optional(z.string()),
    site: z.optional(z.string()),
    ...observationFields,
    accuracyM: z.optional(z.number()),
    /** `user`: the user set or removed the pin. `rounded`: taken from a 1 km record. Absent: a GPS fix. */
    positionSource: z.optional(z.enum(['user', 'rounded'])),
    /** Tells an older copy in a backup from a newer one without a clock. */
    history: z.optional(fieldHistorySchema),
  })
  .check(
    z.refine(
      (find) =>
        (find.status === 'identified') === (find.speciesId !== undefined) &&
        (find.lat === undefined) === (find.lng === undefined) &&
        (find.photoLocalUri === undefined || parsePhotoName(find.photoLocalUri) === find.id),
      'speciesId must match status, lat must accompany lng, and photoLocalUri must match id',
    ),
  );

export type Find = z.infer<typeof findSchema>;
export type LocatedFind = Find & Position;

export function getPhotoName(findId: string, photoId?: string): string {
  return photoId === undefined ? `${findId}.jpg` : `${findId}.${photoId}.jpg`;
}

/** Returns the Find id in `name`, or `undefined` if it is not a photo's name. */
export function parsePhotoName(name: string): string | undefined {
  return PHOTO_NAME.exec(name)?.[1];
}

/** False if there is no photo, or the device still has one that was replaced elsewhere. */
export function hasCurrentPhoto(find: Find): boolean {
  return find.photoLocalUri === getPhotoName(find.id, find.photoId);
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

/** Presents a species that this catalogue lacks as a tree outside the guide. The stored id is kept. */
export function toDisplayedFind(find: Find): Find {
  const { speciesId } = find;
  if (speciesId === undefined || isSpeciesId(speciesId)) return find;
  const otherName = speciesId.charAt(0).toUpperCase() + speciesId.slice(1).replaceAll('-', ' ');
  return { ...find, status: 'unidentified', speciesId: undefined, otherName };
}

interface NewFind {
  id: string;
  /** Absent if the date is unknown. */
  createdAt?: string | number;
  utcOffsetMinutes: number;
  position?: Position;
}

function createFind({ position, createdAt, ...fields }: NewFind, nowMs: number): Find {
  return {
    ...fields,
    ...getPositionFields(position),
    createdAt: toTimestamp(createdAt ?? nowMs),
    isDateUnknown: createdAt === undefined || undefined,
    updatedAt: toTimestamp(nowMs),
    status: 'pending',
  };
}

export function createCapturedFind(fields: NewFind, nowMs: number): Find {
  return { ...createFind(fields, nowMs), photoLocalUri: getPhotoName(fields.id) };
}

/** An undefined `speciesId` gives an unidentified Find. */
export function createManualFind(fields: NewFind, speciesId: string | undefined, nowMs: number): Find {
  const find = createFind(fields, nowMs);
  if (speciesId === undefined) return { ...find, status: 'unidentified' };
  return { ...find, status: 'identified', speciesId, identificationMethod: 'manual' };
}
