// A device keeps one record of a Find for each account that has it, and at most one with no owner.
import { mergeBackupRecord, toBackupRecord } from './backupRecord.ts';
import { applyDeletion, applyLocalChange } from './localChanges.ts';
import {
  createEmptyRecord,
  getSyncState,
  hasOutdatedPosition,
  isEmptyRecord,
  type FindRecord,
} from './record.ts';

type Records = readonly FindRecord[];

function getOwnedRecord(records: Records, ownerId: string | undefined): FindRecord | undefined {
  return records.find(({ sync }) => sync.ownerId === ownerId);
}

export function getVisibleRecord(records: Records, ownerId: string | undefined): FindRecord | undefined {
  return getOwnedRecord(records, ownerId) ?? getOwnedRecord(records, undefined);
}

/** Replaces the record that has the same owner. */
export function setRecord(records: Records, record: FindRecord): Records {
  const others = records.filter(({ sync }) => sync.ownerId !== record.sync.ownerId);
  return isEmptyRecord(record) ? others : [...others, record];
}

function addRecord(records: Records, added: FindRecord): Records {
  const { ownerId, withdrawal } = added.sync;
  const existing = getOwnedRecord(records, ownerId);
  if (!existing) return setRecord(records, added);
  if (withdrawal === 'deleted') return setRecord(records, applyDeletion(existing));
  const backup = toBackupRecord(added);
  const merged = backup ? mergeBackupRecord(existing, backup) : existing;
  return setRecord(
    records,
    withdrawal && merged.find ? applyLocalChange(merged, merged.find, false) : merged,
  );
}

/** Gives the record that was made while signed out to `ownerId`. Returns `records` itself if there is none. */
export function claimUnownedRecord(records: Records, ownerId: string): Records {
  const unowned = getOwnedRecord(records, undefined);
  if (!unowned) return records;
  const { sync } = unowned;
  const others = records.filter((record) => record !== unowned);
  const claimed = addRecord(others, { ...unowned, sync: { ...sync, ownerId } });
  const backupOwnerId = sync.unverified?.ownerId ?? ownerId;
  // The withdrawal of a restored Find also waits for the account that shared it.
  return sync.withdrawal && backupOwnerId !== ownerId
    ? addRecord(claimed, { sync: { ...sync, ownerId: backupOwnerId } })
    : claimed;
}

/** Removes a Find from this device. An unsent withdrawal stays queued, and an unsent change of pin becomes one. */
export function removeLocalCopy(record: FindRecord): FindRecord {
  const { sync } = record;
  const withdrawal = sync.withdrawal ?? (hasOutdatedPosition(record) ? 'unshared' : undefined);
  return withdrawal
    ? { sync: { ...sync, shared: false, edits: undefined, withdrawal } }
    : createEmptyRecord(sync.ownerId);
}

/** Returns another account's record of a Find that `ownerId` cannot see. */
export function getHiddenRecord(records: Records, ownerId: string | undefined): FindRecord | undefined {
  return getVisibleRecord(records, ownerId)?.find ? undefined : records.find(({ find }) => find);
}

/** Gives `ownerId` a hidden Find as a private one. What the other account has shared or queued stays so. */
export function moveHiddenRecord(records: Records, ownerId: string): Records {
  const hidden = getHiddenRecord(records, ownerId);
  if (!hidden) return records;
  const hasUnsentEdits = hidden.sync.confirmed && getSyncState(hidden) !== 'local' && hidden.sync.edits;
  const { sync } = getOwnedRecord(records, ownerId) ?? createEmptyRecord(ownerId);
  const remaining = hasUnsentEdits ? records : setRecord(records, removeLocalCopy(hidden));
  return setRecord(remaining, { ...hidden, sync: { ...sync, shared: false } });
}
