import { extendHistory, type Find } from '../finds/index.ts';
import type { LocationPrecision } from '../location/index.ts';
import { createEmptyRecord, getSyncState, isShareable, type FindRecord, type SyncRefusal } from './record.ts';

function mayBePublished(record: FindRecord): boolean {
  const { confirmed, shared, unverified } = record.sync;
  return Boolean(confirmed ?? (shared && unverified)) || getSyncState(record) !== 'local';
}

/** Records the user's change to a Find or its share switch. Returns `record` itself if there is none. */
export function applyLocalChange(record: FindRecord, find: Find, shared = record.sync.shared): FindRecord {
  const { sync } = record;
  if (find === record.find && shared === sync.shared) return record;
  const edits = record.find && extendHistory(sync.edits, record.find, find);
  const next = { ...record, find, sync: { ...sync, shared, edits, refusal: undefined } };
  if (mayBePublished(record) && !isShareable(next)) next.sync.withdrawal ??= 'unshared';
  return next;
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
  return {
    ...deleted,
    sync: { ...sync, lineage: deleted.sync.lineage, edits: deleted.sync.edits, withdrawal },
  };
}

export function setChosenPrecision(record: FindRecord, chosenPrecision: LocationPrecision): FindRecord {
  return record.sync.shared ? { ...record, sync: { ...record.sync, chosenPrecision } } : record;
}

/** An undefined `refusal` queues the upload again. */
export function setRefusal(record: FindRecord, refusal: SyncRefusal | undefined): FindRecord {
  return record.sync.refusal === refusal ? record : { ...record, sync: { ...record.sync, refusal } };
}
