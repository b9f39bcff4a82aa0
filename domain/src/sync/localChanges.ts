import {
  applyNewPhoto,
  extendHistory,
  INITIAL_RECOGNITION,
  isSameField,
  NO_SCORE,
  type Find,
  type ShareChoice,
} from '../finds/index.ts';
import type { LocationPrecision } from '../location/index.ts';
import type { Doubt } from '../observation/index.ts';
import { listDoubts } from '../quality/index.ts';
import { createEmptyRecord, getSyncState, isShareable, type FindRecord, type SyncRefusal } from './record.ts';

function mayBePublished(record: FindRecord): boolean {
  const { confirmed, shared, unverified } = record.sync;
  return Boolean(confirmed ?? (shared && unverified)) || getSyncState(record) !== 'local';
}

function getHeldDoubts(record: FindRecord, find: Find, choice: ShareChoice | undefined): Doubt[] | undefined {
  const { find: previous, sync } = record;
  if (typeof choice === 'boolean') return undefined;
  if (choice && !sync.shared) return [];
  if (!sync.heldDoubts) return undefined;
  const isCheckValid =
    previous && isSameField(previous, find, 'position') && isSameField(previous, find, 'identification');
  return isCheckValid ? sync.heldDoubts : [];
}

/** Records the user's change to a Find or its share switch. Returns `record` itself if there is none. */
export function applyLocalChange(record: FindRecord, find: Find, choice?: ShareChoice): FindRecord {
  const { sync } = record;
  const shared = Boolean(choice ?? sync.shared);
  const heldDoubts = getHeldDoubts(record, find, choice);
  if (find === record.find && shared === sync.shared && heldDoubts === sync.heldDoubts) return record;
  const edits = record.find && extendHistory(sync.edits, record.find, find);
  const next = { ...record, find, sync: { ...sync, shared, heldDoubts, edits, refusal: undefined } };
  if (mayBePublished(record) && !isShareable(next)) next.sync.withdrawal ??= 'unshared';
  return next;
}

/** Drops the old photo's score and candidates. A pending Find is recognized again. */
export function applyPhotoReplacement(record: FindRecord, photoId: string, nowMs: number): FindRecord {
  const { find, sync } = record;
  if (!find) return record;
  const base = {
    // Dropping the score is not an edit of the species, which would outrank another device's.
    find: { ...find, ...NO_SCORE },
    recognition: find.status === 'pending' ? INITIAL_RECOGNITION : undefined,
    sync: { ...sync, heldDoubts: sync.heldDoubts && [] },
  };
  return applyLocalChange(base, applyNewPhoto(find, photoId, nowMs));
}

export function needsDoubtCheck({ find, sync }: FindRecord): boolean {
  return sync.heldDoubts?.length === 0 && find?.status === 'identified';
}

/** Releases a held Find that has no doubts. */
export function applyDoubtCheck(record: FindRecord): FindRecord {
  if (!record.find || !needsDoubtCheck(record)) return record;
  const doubts = listDoubts(record.find);
  return { ...record, sync: { ...record.sync, heldDoubts: doubts.length > 0 ? doubts : undefined } };
}

/** Keeps no content: only what the server must be told. */
export function applyDeletion(record: FindRecord): FindRecord {
  if (!record.find) return record;
  const { ownerId, shared, revision, confirmed, withdrawal, unverified } = record.sync;
  const sync = {
    ownerId,
    shared,
    revision,
    confirmed,
    unverified: unverified && { ownerId: unverified.ownerId },
  };
  if (mayBePublished(record) || unverified) return { sync: { ...sync, withdrawal: 'deleted' } };
  if (revision === undefined && !withdrawal) return createEmptyRecord(ownerId);
  // Other devices keep their private copies, but one of them may have shared the Find again.
  return { sync: { ...sync, withdrawal: withdrawal ?? 'unshared' } };
}

/** Reverses `applyDeletion(deleted)`. The Find is shared again unless it changed on the server meanwhile. */
export function applyUndo(record: FindRecord, deleted: FindRecord): FindRecord {
  const { sync } = record;
  if (record.find) return record;
  const mayHaveBeenSent = sync.ownerId !== undefined && (sync.withdrawal ?? sync.revision) !== undefined;
  if (!mayHaveBeenSent || sync.ownerId !== deleted.sync.ownerId) return deleted;
  const withdrawal = sync.withdrawal && 'unshared';
  const { chosenPrecision, lineage, edits, heldDoubts } = deleted.sync;
  return { ...deleted, sync: { ...sync, chosenPrecision, lineage, edits, heldDoubts, withdrawal } };
}

export function setChosenPrecision(record: FindRecord, chosenPrecision: LocationPrecision): FindRecord {
  return record.sync.shared ? { ...record, sync: { ...record.sync, chosenPrecision } } : record;
}

/** An undefined `refusal` queues the upload again. */
export function setRefusal(record: FindRecord, refusal: SyncRefusal | undefined): FindRecord {
  if (record.sync.refusal === refusal) return record;
  return { ...record, sync: { ...record.sync, refusal, sentUpdatedAt: undefined } };
}
