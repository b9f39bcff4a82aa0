import type { RemoteFind } from '../api/index.ts';
import { applyPrecision } from '../location/index.ts';
import { getPositionFields, hasPosition, toTimestamp, type Find } from './find.ts';
import { clearSharing, transitionSync } from './syncState.ts';

function pickPosition(find: Find): Partial<Find> {
  return { ...getPositionFields(find), positionSource: find.positionSource };
}

function pickSharing({ shared, syncState, syncFailure, ownerId, photoRemoteKey, remotePrecision }: Find) {
  return { shared, syncState, syncFailure, ownerId, photoRemoteKey, remotePrecision };
}

function hasExactPosition(find: Find): boolean {
  return hasPosition(find) && find.positionSource !== 'rounded';
}

function isRoundedFrom(rounded: Find, exact: Find): boolean {
  if (rounded.positionSource !== 'rounded' || !hasPosition(exact)) return false;
  const { lat, lng } = applyPrecision(exact, 'km1');
  return lat === rounded.lat && lng === rounded.lng;
}

function convertRemoteFind(remote: RemoteFind, ownerId: string): Find {
  const { id, speciesId, confidence, label, notes, photoRemoteKey, locationPrecision } = remote;
  return {
    id,
    createdAt: toTimestamp(remote.createdAt),
    updatedAt: toTimestamp(remote.updatedAt),
    utcOffsetMinutes: remote.utcOffsetMinutes ?? 0,
    status: 'identified',
    speciesId,
    confidence,
    candidates: [],
    label,
    notes,
    ...getPositionFields(remote),
    positionSource: hasPosition(remote) && locationPrecision === 'km1' ? 'rounded' : undefined,
    shared: true,
    syncState: 'synced',
    ownerId,
    photoRemoteKey,
    remotePrecision: locationPrecision,
  };
}

/** Combines the server's copy with `local`. The newer wins, but an exact position is never lost to a rounded one. */
export function mergeRemoteFind(local: Find | undefined, remote: RemoteFind, ownerId: string): Find {
  const converted = convertRemoteFind(remote, ownerId);
  if (!local) return converted;

  const content =
    converted.updatedAt > local.updatedAt
      ? {
          ...converted,
          candidates: local.candidates,
          photoLocalUri: local.photoLocalUri,
          ...(converted.positionSource === 'rounded' && hasExactPosition(local) && pickPosition(local)),
        }
      : local;
  const merged = { ...content, ...pickSharing(converted) };
  const isServerBehind =
    local.updatedAt > converted.updatedAt || (local.photoLocalUri !== undefined && !remote.photoRemoteKey);
  return isServerBehind ? transitionSync(merged, { type: 'edited' }) : merged;
}

/**
 * Combines a backup's copy with `local`, and returns `local` itself if the backup adds nothing.
 * A backup never changes what is shared: it may be old, or someone else's.
 */
export function mergeBackupFind(local: Find | undefined, backup: Find): Find {
  if (!local) return clearSharing(backup);

  const [newer, older] = backup.updatedAt > local.updatedAt ? [backup, local] : [local, backup];
  let merged = newer;
  if (!newer.photoLocalUri && older.photoLocalUri) merged = { ...merged, photoLocalUri: older.photoLocalUri };
  if (hasExactPosition(older) && isRoundedFrom(newer, older)) merged = { ...merged, ...pickPosition(older) };
  return newer === local ? merged : transitionSync({ ...merged, ...pickSharing(local) }, { type: 'edited' });
}
