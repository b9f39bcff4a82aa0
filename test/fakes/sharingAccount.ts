import {
  enforcePrecision,
  isTombstone,
  type AccountSettings,
  type AccountSettingsChange,
  type ChangePage,
  type FindChange,
  type PhotoReply,
  type RemoteFind,
  type SharedFind,
  type Tombstone,
  type WithdrawalReason,
} from '@leafmark/domain/api';

/** One account of the in-memory sharing server. */
export interface FakeAccount {
  userId: string;
  email: string;
  revision: number;
  settings: AccountSettings;
  /** The current record or tombstone of each id. */
  changes: Map<string, FindChange>;
  photos: Map<string, Uint8Array<ArrayBuffer>>;
}

export function createAccount(userId: string, email: string): FakeAccount {
  const settings = { precisionRevision: 0 };
  return { userId, email, revision: 0, settings, changes: new Map(), photos: new Map() };
}

export function getRecord(account: FakeAccount, id: string): RemoteFind | undefined {
  const current = account.changes.get(id);
  return current && !isTombstone(current) ? current : undefined;
}

export function saveRecord(
  account: FakeAccount,
  id: string,
  find: Omit<SharedFind, 'baseRevision'>,
): RemoteFind {
  const stored = getRecord(account, id);
  const revision = ++account.revision;
  const removesPin = find.lat === undefined && (stored ? stored.lat !== undefined : account.changes.has(id));
  const minUpdatedAt = stored ? Date.parse(stored.updatedAt) + 1 : -Infinity;
  if (find.photoId !== stored?.photoId) account.photos.delete(id);
  const record = {
    ...enforcePrecision(find, account.settings.locationPrecision === 'km1' ? 'km1' : find.locationPrecision),
    id,
    revision,
    createdAt: new Date(find.createdAt).toISOString(),
    updatedAt: new Date(Math.max(Date.parse(find.updatedAt), minUpdatedAt)).toISOString(),
    pinRemovalRevision: removesPin ? revision : stored?.pinRemovalRevision,
    photoRemoteKey: account.photos.has(id) ? stored?.photoRemoteKey : undefined,
  };
  account.changes.set(id, record);
  return record;
}

export function savePhoto(
  account: FakeAccount,
  record: RemoteFind,
  bytes: Uint8Array<ArrayBuffer>,
  photoRemoteKey: string,
): PhotoReply {
  const reply = { photoRemoteKey, revision: ++account.revision };
  account.photos.set(record.id, bytes);
  account.changes.set(record.id, { ...record, ...reply });
  return reply;
}

export function saveTombstone(account: FakeAccount, id: string, reason: WithdrawalReason): Tombstone {
  const current = account.changes.get(id);
  const wasDeleted = current && isTombstone(current) && current.reason === 'deleted';
  const tombstone: Tombstone = { id, revision: ++account.revision, reason: wasDeleted ? 'deleted' : reason };
  account.changes.set(id, tombstone);
  account.photos.delete(id);
  return tombstone;
}

export function listChanges(account: FakeAccount, since: number, pageSize: number): ChangePage {
  const laterChanges = [...account.changes.values()]
    .filter(({ revision }) => revision > since)
    .sort((first, second) => first.revision - second.revision);
  const changes = laterChanges.slice(0, pageSize);
  const hasMore = laterChanges.length > pageSize;
  const revision = hasMore ? (changes.at(-1)?.revision ?? since) : account.revision;
  return { changes, revision, hasMore, settings: account.settings };
}

export function updateSettings(account: FakeAccount, change: AccountSettingsChange): AccountSettings {
  const { settings } = account;
  const { locationPrecision, baseRevision, roundExisting, recorderName } = change;
  if (locationPrecision === 'km1' || roundExisting) {
    for (const current of listChanges(account, 0, Infinity).changes) {
      if (isTombstone(current) || current.locationPrecision === 'km1') continue;
      account.changes.set(current.id, { ...enforcePrecision(current, 'km1'), revision: ++account.revision });
    }
  }
  if (locationPrecision === 'km1' || (locationPrecision && baseRevision >= settings.precisionRevision)) {
    settings.locationPrecision = locationPrecision;
    settings.precisionRevision = ++account.revision;
  }
  if (recorderName !== undefined) settings.recorderName = recorderName?.trim() || undefined;
  return settings;
}
