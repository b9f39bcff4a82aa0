import * as z from 'zod/mini';
import { remoteFindSchema, withdrawalReasonSchema } from '../api/index.ts';
import {
  fieldHistorySchema,
  findSchema,
  hasCurrentPhoto,
  hasPosition,
  recognitionSchema,
} from '../finds/index.ts';
import { LOCATION_PRECISIONS } from '../location/index.ts';
import { DOUBTS } from '../observation/index.ts';

/** What a backup says about a Find that was shared when the backup was made. */
export const backupSharingSchema = z.object({
  ownerId: z.optional(z.string()),
  edits: z.optional(fieldHistorySchema),
});

const syncSchema = z.object({
  /** Absent for a Find made while signed out, until the next sign-in. */
  ownerId: z.optional(z.string()),
  /** The user's choice. */
  shared: z.boolean(),
  /** Present while `shared` awaits a check, or the user's answer to these doubts. Empty until it is checked. */
  heldDoubts: z.optional(z.array(z.enum(DOUBTS))),
  /** The setting at the user's unsent change, or else the server's record's. A later `exact` does not override `km1`. */
  chosenPrecision: z.optional(z.enum(LOCATION_PRECISIONS)),
  /** The revision of the last record or tombstone that the server sent for this Find. */
  revision: z.optional(z.int()),
  /** The last record that was merged. It outlasts a tombstone, for when the Find is shared again. */
  lineage: z.optional(z.pick(remoteFindSchema, { revision: true, skippedRevisions: true })),
  /** Present while the server has a record. `locationPrecision` is absent if that has no position. */
  confirmed: z.optional(
    z.object({
      locationPrecision: z.optional(z.enum(LOCATION_PRECISIONS)),
      photoRemoteKey: z.optional(z.string()),
    }),
  ),
  /** The base of a merge: the fields changed since `revision`, each starting with its confirmed value. */
  edits: z.optional(fieldHistorySchema),
  /** The `updatedAt` of an upload that has had no reply. It identifies that upload in the change feed. */
  sentUpdatedAt: z.optional(z.string()),
  /** Present until the server confirms this device's DELETE. */
  withdrawal: z.optional(withdrawalReasonSchema),
  refusal: z.optional(z.enum(['quotaExceeded', 'refused'])),
  /** Present on a restored Find until the server has said whether it has a copy. */
  unverified: z.optional(backupSharingSchema),
});
export type Sync = z.infer<typeof syncSchema>;
export type SyncRefusal = NonNullable<Sync['refusal']>;

export const findRecordSchema = z.object({
  /** Absent once deleted. */
  find: z.optional(findSchema),
  recognition: z.optional(recognitionSchema),
  sync: syncSchema,
});
export type FindRecord = z.infer<typeof findRecordSchema>;

export function createEmptyRecord(ownerId: string | undefined): FindRecord {
  return { sync: { ownerId, shared: false } };
}

export function isEmptyRecord({ find, sync }: FindRecord): boolean {
  return !find && !sync.shared && !sync.withdrawal && sync.revision === undefined;
}

export function isShareable({ find, sync }: FindRecord): boolean {
  return sync.shared && !sync.heldDoubts && find?.status === 'identified' && !find.isDateUnknown;
}

export function needsRecordUpload({ sync }: FindRecord): boolean {
  return !sync.confirmed || sync.edits !== undefined || sync.withdrawal !== undefined;
}

function needsPhotoUpload({ find, sync }: FindRecord): boolean {
  return find !== undefined && !sync.confirmed?.photoRemoteKey && !sync.unverified && hasCurrentPhoto(find);
}

export function needsPhotoDownload({ find, sync }: FindRecord): boolean {
  if (!find || !sync.confirmed?.photoRemoteKey) return false;
  return !sync.edits?.photoId && !hasCurrentPhoto(find);
}

export type SyncState = 'local' | 'queued' | 'synced' | 'failed';

/** In every state except `local` the server may have a copy, because a reply can be lost. */
export function getSyncState(record: FindRecord): SyncState {
  const { ownerId, confirmed, refusal } = record.sync;
  if (!isShareable(record) || (ownerId === undefined && !confirmed)) return 'local';
  if (!needsRecordUpload(record) && !needsPhotoUpload(record)) return 'synced';
  return refusal ? 'failed' : 'queued';
}

/** A withdrawal is sent before the upload that shares a Find again. */
export function needsUpload(record: FindRecord): boolean {
  return getSyncState(record) === 'queued' && !record.sync.withdrawal;
}

/** The user has moved or removed the pin, and the server may still publish the old one. */
export function hasOutdatedPosition(record: FindRecord): boolean {
  const { find, sync } = record;
  const { confirmed, edits, sentUpdatedAt } = sync;
  if (!find || !edits?.position || !isShareable(record)) return false;
  if (confirmed && (confirmed.locationPrecision !== undefined || !hasPosition(find))) return true;
  // An upload that had no reply may have published an earlier pin.
  return find.positionSource === 'user' && sentUpdatedAt !== undefined && sentUpdatedAt !== find.updatedAt;
}

/** The server has everything that the user wrote, though perhaps not the exact position. */
export function hasServerCopy(record: FindRecord): boolean {
  return getSyncState(record) === 'synced' && !record.sync.unverified && !record.find?.displacedNotes;
}
