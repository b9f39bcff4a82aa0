import {
  isTombstone,
  type FindChange,
  type PhotoReply,
  type RemoteFind,
  type Tombstone,
} from '../api/index.ts';
import { extendHistory, getFieldChecksum, hasPosition, type Field, type Find } from '../finds/index.ts';
import { compareWithEdits, compareWithHistory } from './changedSide.ts';
import { mergeFinds } from './mergeFinds.ts';
import {
  createEmptyRecord,
  hasServerCopy,
  isShareable,
  needsRecordUpload,
  type FindRecord,
  type Sync,
} from './record.ts';
import { fromRemoteFind } from './remoteFind.ts';

/** A device that had missed this copy's last revisions has shared the Find again from an older copy. */
function isSkipped({ lineage }: Sync, { skippedRevisions = [] }: RemoteFind): boolean {
  return skippedRevisions.some(
    ([start, end]) => lineage && start < lineage.revision && lineage.revision < end,
  );
}

/** The server's database has lost a revision or a tombstone that this device saw. */
function isFromOlderDump({ revision = 0, confirmed }: Sync, remote: RemoteFind): boolean {
  // Sharing a Find again always adds a range that ends at its tombstone.
  const replacedRevision = confirmed ? remote.revision : (remote.skippedRevisions?.at(-1)?.[1] ?? 0);
  return replacedRevision < revision;
}

function applyRemoteFind(record: FindRecord, remote: RemoteFind): FindRecord {
  const { find, sync } = record;
  const { revision, skippedRevisions, photoRemoteKey, pinRemovalRevision = 0 } = remote;
  const knownRevision = sync.revision ?? 0;
  const isRolledBack = isFromOlderDump(sync, remote);
  const withdrawal = sync.withdrawal ?? (isRolledBack && !sync.confirmed ? 'unshared' : undefined);
  const nextSync: Sync = {
    ownerId: sync.ownerId,
    chosenPrecision: (sync.edits && sync.chosenPrecision) ?? remote.locationPrecision,
    shared: !withdrawal || (sync.shared && find !== undefined),
    heldDoubts: withdrawal && sync.heldDoubts,
    revision,
    lineage: { revision, skippedRevisions },
    confirmed: {
      photoRemoteKey,
      locationPrecision: hasPosition(remote) ? remote.locationPrecision : undefined,
    },
    withdrawal,
  };
  const theirs = fromRemoteFind(remote);
  if (!find) return { find: withdrawal ? undefined : theirs, sync: nextSync };

  const isOwnUpload = remote.updatedAt === sync.sentUpdatedAt;
  const isPinRemoved = !hasPosition(remote) && pinRemovalRevision > knownRevision && !isOwnUpload;
  const compareField = isSkipped(sync, remote) ? compareWithHistory : compareWithEdits;
  const merged = mergeFinds(find, theirs, (field) => {
    if (field === 'position' && isPinRemoved) return 'theirs';
    return isRolledBack ? 'ours' : compareField(sync, find, theirs, field);
  });
  const next = {
    find: merged,
    recognition: merged.photoId === find.photoId ? record.recognition : undefined,
    sync: { ...nextSync, edits: extendHistory(undefined, theirs, merged) },
  };
  if (!isShareable(next)) next.sync.withdrawal ??= 'unshared';
  return next;
}

/** This device's own withdrawal is still sent: it must outrank a share that answers the other device's. */
function makePrivate(record: FindRecord, revision: number | undefined): FindRecord {
  const { ownerId, lineage, edits, withdrawal } = record.sync;
  if (!record.find && !withdrawal && record.sync.revision === undefined) return createEmptyRecord(ownerId);
  return { ...record, sync: { ownerId, shared: false, revision, lineage, edits, withdrawal } };
}

/** Merges an entry of the change feed, or the `current` of a conflict. */
export function applyRemoteChange(record: FindRecord, change: FindChange): FindRecord {
  if (change.revision === record.sync.revision) return record;
  if (!isTombstone(change)) return applyRemoteFind(record, change);
  const isDeleted = change.reason === 'deleted' && hasServerCopy(record);
  return isDeleted ? createEmptyRecord(record.sync.ownerId) : makePrivate(record, change.revision);
}

/** The server has neither a record nor a tombstone. That deletes nothing, and publishes nothing again. */
export function applyAbsence(record: FindRecord): FindRecord {
  if (record.sync.confirmed) return makePrivate(record, undefined);
  return { ...record, sync: { ...record.sync, revision: undefined, unverified: undefined } };
}

/** Records the values that are about to be uploaded, in case the reply is lost. */
export function markSent(record: FindRecord): FindRecord {
  const { find, sync } = record;
  if (!find || !needsRecordUpload(record)) return record;
  const entries = Object.entries(sync.edits ?? {}).map(([field, checksums]) => {
    const checksum = getFieldChecksum(find, field as Field);
    return [field, checksums.at(-1) === checksum ? checksums : checksums.concat(checksum)] as const;
  });
  const edits = sync.edits && Object.fromEntries<number[]>(entries);
  return { ...record, sync: { ...sync, edits, sentUpdatedAt: find.updatedAt } };
}

/** `remote` is the reply to the upload of `sent`. What the user has changed since then stays unsent. */
export function confirmUpload(record: FindRecord, sent: Find, remote: RemoteFind): FindRecord {
  const { find, sync } = record;
  const edits = find && extendHistory(undefined, sent, find);
  const next = applyRemoteFind(
    { ...record, sync: { ...sync, edits, revision: remote.revision, confirmed: {} } },
    remote,
  );
  return { ...next, sync: { ...next.sync, shared: sync.shared, heldDoubts: sync.heldDoubts } };
}

export function confirmPhoto(record: FindRecord, { photoRemoteKey, revision }: PhotoReply): FindRecord {
  const { sync } = record;
  return { ...record, sync: { ...sync, revision, confirmed: { ...sync.confirmed, photoRemoteKey } } };
}

/** `shared` is kept: the user may have shared the Find again, and this device has now seen the tombstone. */
export function confirmWithdrawal(record: FindRecord, { revision, reason }: Tombstone): FindRecord {
  const { confirmed, sentUpdatedAt, unverified, withdrawal, ...sync } = record.sync;
  const isDeletedSince = withdrawal === 'deleted' && reason !== 'deleted';
  return { ...record, sync: { ...sync, revision, withdrawal: isDeletedSince ? withdrawal : undefined } };
}
