import * as z from 'zod/mini';
import {
  FIELDS,
  findSchema,
  getFieldChecksum,
  getPhotoName,
  hasNewValues,
  isSameField,
  omitRecognitionPhotos,
  recognitionSchema,
  type Field,
  type FieldHistory,
  type Find,
} from '../finds/index.ts';
import { applyLocalChange } from './localChanges.ts';
import { joinTexts, mergeFinds, type ChangedSide } from './mergeFinds.ts';
import { backupSharingSchema, type FindRecord, type Sync } from './record.ts';

export const backupRecordSchema = z.object({
  find: findSchema,
  recognition: z.optional(recognitionSchema),
  sharing: z.optional(backupSharingSchema),
});
export type BackupRecord = z.infer<typeof backupRecordSchema>;

function uniteHistories(first: FieldHistory | undefined, second: FieldHistory | undefined) {
  let united = first;
  for (const [field, checksums] of Object.entries(second ?? {})) {
    const known = first?.[field] ?? [];
    const added = checksums.filter((checksum) => !known.includes(checksum));
    if (added.length > 0) united = { ...united, [field]: [...known, ...added] };
  }
  return united;
}

/** Gives `undefined` for a deleted Find. */
export function toBackupRecord({ find, recognition, sync }: FindRecord): BackupRecord | undefined {
  const sharing = sync.confirmed && {
    ownerId: sync.unverified?.ownerId ?? sync.ownerId,
    edits: uniteHistories(sync.unverified?.edits, sync.edits),
  };
  return find && { find, recognition: recognition && omitRecognitionPhotos(recognition), sharing };
}

function compareHistories(ours: Find, theirs: Find, field: Field): ChangedSide {
  const ourHistory = ours.history?.[field] ?? [];
  const theirHistory = theirs.history?.[field] ?? [];
  const isOursReplaced = theirHistory.includes(getFieldChecksum(ours, field));
  const isTheirsReplaced = ourHistory.includes(getFieldChecksum(theirs, field));
  // A value was replaced and then set again.
  if (isOursReplaced && isTheirsReplaced) return theirHistory.length > ourHistory.length ? 'theirs' : 'ours';
  if (isTheirsReplaced || theirHistory.length === 0) return 'ours';
  return isOursReplaced || ourHistory.length === 0 ? 'theirs' : 'both';
}

/** The server has a newer copy than any backup, except for edits that were unsent when the backup was made. */
function compareWithPublished(
  ours: Find,
  { find: theirs, sharing }: BackupRecord,
  field: Field,
): ChangedSide {
  const unsentEdits = sharing?.edits?.[field];
  if (!unsentEdits || ours.history?.[field]?.includes(getFieldChecksum(theirs, field))) return 'ours';
  if (field === 'position' && ours.lat === undefined) return 'ours';
  if (unsentEdits.includes(getFieldChecksum(ours, field))) return 'theirs';
  return field === 'notes' ? 'both' : 'ours';
}

/** Adds what never reaches the server. Returns `find` itself if `backup` has nothing more. */
function mergeDeviceFields(find: Find, backup: Find): Find {
  const isBackupPhotoCurrent = backup.photoLocalUri === getPhotoName(find.id, find.photoId);
  const changes = {
    photoLocalUri: isBackupPhotoCurrent ? backup.photoLocalUri : (find.photoLocalUri ?? backup.photoLocalUri),
    displacedNotes: joinTexts(find.displacedNotes, backup.displacedNotes),
    history: uniteHistories(find.history, backup.history),
  };
  return hasNewValues(find, changes) ? { ...find, ...changes } : find;
}

/** Candidates describe one photo, so they come from a copy that has the photo of `merged`. */
function chooseRecognition({ find, recognition }: FindRecord, backup: BackupRecord, merged: Find) {
  if (backup.find.photoId !== merged.photoId) return recognition;
  const hasNewCandidates = !recognition?.candidates.length && backup.recognition?.candidates.length;
  return hasNewCandidates || find?.photoId !== merged.photoId ? backup.recognition : recognition;
}

/** Only the server can say whether a Find that this device has never synced is shared now. */
function markUnverified(sync: Sync, { sharing }: BackupRecord): Sync {
  if (sync.revision !== undefined || sync.withdrawal) return sync;
  const unverified = {
    ownerId: sharing?.ownerId ?? sync.unverified?.ownerId,
    edits: uniteHistories(sync.unverified?.edits, sharing?.edits),
  };
  return { ...sync, unverified, ...(sharing && { shared: true, confirmed: {} }) };
}

/** Drops the edits whose values a backup has replaced, which must not outrank the server's. */
function omitReplacedEdits(edits: FieldHistory | undefined, replacedFields: readonly string[]) {
  const entries = Object.entries(edits ?? {}).filter(([field]) => !replacedFields.includes(field));
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/**
 * Combines a backup's copy with `record`, and returns `record` itself if the backup adds nothing.
 * A restore never publishes a Find: the backup may be old, or someone else's.
 */
export function mergeBackupRecord(record: FindRecord, backup: BackupRecord): FindRecord {
  const { find: ours, sync } = record;
  if (!ours) {
    const restoredSync = markUnverified({ ...sync, shared: false }, backup);
    return { find: backup.find, recognition: backup.recognition, sync: restoredSync };
  }

  const isPublished = sync.confirmed !== undefined && !sync.unverified;
  const merged = mergeFinds(ours, backup.find, (field) =>
    isPublished ? compareWithPublished(ours, backup, field) : compareHistories(ours, backup.find, field),
  );
  const find = mergeDeviceFields(merged, {
    ...backup.find,
    history: merged === ours ? undefined : backup.find.history,
  });
  const recognition = chooseRecognition(record, backup, find);
  const hasNewSharing = backup.sharing && !sync.confirmed && !sync.withdrawal && sync.revision === undefined;
  if (find === ours && recognition === record.recognition && !hasNewSharing) return record;
  if (isPublished) return applyLocalChange({ ...record, recognition }, find);

  const replacedFields = FIELDS.filter(
    (field) => !isSameField(ours, find, field) && isSameField(backup.find, find, field),
  );
  const edits = omitReplacedEdits(sync.edits, replacedFields);
  const unverified = sync.unverified && {
    ...sync.unverified,
    edits: omitReplacedEdits(sync.unverified.edits, replacedFields),
  };
  return { find, recognition, sync: markUnverified({ ...sync, edits, unverified }, backup) };
}
