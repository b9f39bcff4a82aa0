import { toSharedPosition, type RemoteFind, type SharedFind } from '../api/index.ts';
import type { LocationPrecision } from '../location/index.ts';
import { hasPosition, type Find } from './find.ts';

type SyncState = Find['syncState'];
export type SyncFailure = NonNullable<Find['syncFailure']>;

type SyncEvent =
  | { type: 'enqueued' | 'edited' | 'retried' | 'withdrawn' }
  | { type: 'uploaded'; remote: Pick<RemoteFind, 'locationPrecision' | 'photoRemoteKey'> }
  | { type: 'uploadFailed'; failure: SyncFailure };

/** In every state except `local` the server may hold a copy, because a reply can be lost. */
const SYNC_TRANSITIONS: Record<SyncState, Partial<Record<SyncEvent['type'], SyncState>>> = {
  local: { enqueued: 'queued' },
  queued: { uploaded: 'synced', uploadFailed: 'failed', withdrawn: 'local' },
  synced: { edited: 'queued', withdrawn: 'local' },
  failed: { edited: 'queued', retried: 'queued', withdrawn: 'local' },
};

/** Returns `find` itself if `event` does not apply in its state. */
export function transitionSync(find: Find, event: SyncEvent): Find {
  const syncState = SYNC_TRANSITIONS[find.syncState][event.type];
  if (!syncState) return find;
  const next: Find = { ...find, syncState, syncFailure: undefined };
  switch (event.type) {
    case 'uploaded':
      return {
        ...next,
        remotePrecision: event.remote.locationPrecision,
        photoRemoteKey: event.remote.photoRemoteKey,
      };
    case 'uploadFailed':
      return { ...next, syncFailure: event.failure };
    case 'withdrawn':
      return { ...next, remotePrecision: undefined, photoRemoteKey: undefined };
    default:
      return next;
  }
}

/** Returns `find` unshared and bound to no account. */
export function clearSharing(find: Find): Find {
  return { ...transitionSync(find, { type: 'withdrawn' }), shared: false, ownerId: undefined };
}

export interface SharingContext {
  /** The signed-in account, if any. */
  userId: string | undefined;
  /** The user has chosen `km1`. A new device's default must not round what the account shared as exact. */
  isRoundingRequested: boolean;
}

/**
 * Applies the sharing rules: only a shared, identified Find with an owner is uploaded, the owner is fixed
 * until sharing is turned off, and the server keeps no exact position once rounding is requested.
 * Idempotent, and returns `find` itself if it complies.
 */
export function reconcileSharing(find: Find, { userId, isRoundingRequested }: SharingContext): Find {
  const ownerId = find.shared ? (find.ownerId ?? userId) : undefined;
  const owned = ownerId === find.ownerId ? find : { ...find, ownerId };
  if (ownerId === undefined || owned.status !== 'identified') {
    return transitionSync(owned, { type: 'withdrawn' });
  }
  if (owned.syncState === 'synced' && owned.remotePrecision === 'exact' && isRoundingRequested) {
    return transitionSync(owned, { type: 'edited' });
  }
  return transitionSync(owned, { type: 'enqueued' });
}

/** Returns the account on which the server may hold a copy of `find`. */
export function getRemoteOwnerId(find: Find | undefined): string | undefined {
  return find?.syncState === 'local' ? undefined : find?.ownerId;
}

/** Returns all that leaves the device when `find` is shared, apart from its photo. */
export function toSharedFind(find: Find, precision: LocationPrecision): SharedFind {
  const { speciesId, createdAt, updatedAt, utcOffsetMinutes, confidence, label, notes } = find;
  if (speciesId === undefined) throw new TypeError(`Find ${find.id} has no speciesId and cannot be shared`);
  const locationPrecision = find.positionSource === 'rounded' ? 'km1' : precision;
  return {
    speciesId,
    createdAt,
    updatedAt,
    utcOffsetMinutes,
    confidence,
    label,
    notes,
    locationPrecision,
    ...(hasPosition(find) && toSharedPosition(find, locationPrecision)),
  };
}
