import {
  MAX_SKIPPED_RANGES,
  remoteFindSchema,
  toSharedPosition,
  type RemoteFind,
  type SharedFind,
} from '../api/index.ts';
import { getPositionFields, hasPosition, inferHistory, toTimestamp, type Find } from '../finds/index.ts';
import type { LocationPrecision } from '../location/index.ts';
import type { Sync } from './record.ts';
import type { Settings } from './settings.ts';

/** Returns all that leaves the device when `find` is shared, apart from its photo. */
function toSharedFind(find: Find, precision: LocationPrecision): SharedFind {
  const { id, speciesId, createdAt, updatedAt, lat, lng, accuracyM, ...fields } = find;
  if (speciesId === undefined) throw new TypeError(`Find ${id} has no speciesId and cannot be shared`);
  const locationPrecision = find.positionSource === 'rounded' ? 'km1' : precision;
  return {
    ...Object.fromEntries(Object.entries(fields).filter(([key]) => key in remoteFindSchema.shape)),
    speciesId,
    createdAt,
    updatedAt,
    locationPrecision,
    ...(hasPosition(find) && toSharedPosition(find, locationPrecision)),
  };
}

function getUploadPrecision({ chosenPrecision }: Sync, settings: Settings): LocationPrecision {
  // Storage version 1 has no `chosenPrecision`. Until the account has a precision, the setting is this device's own.
  const isExactAllowed = chosenPrecision ? chosenPrecision === 'exact' : settings.precisionRevision === 0;
  return isExactAllowed ? settings.locationPrecision : 'km1';
}

/** Returns the body of the PUT that uploads `find`. */
export function createUpload(find: Find, sync: Sync, settings: Settings): SharedFind {
  const { confirmed, lineage, revision: baseRevision = 0 } = sync;
  const ranges = [...(lineage?.skippedRevisions ?? [])];
  // A tombstone holds no content, so this copy may have missed the edits before it.
  if (!confirmed && baseRevision > 0) ranges.push([lineage?.revision ?? 0, baseRevision]);
  return {
    ...toSharedFind(find, getUploadPrecision(sync, settings)),
    baseRevision,
    skippedRevisions: ranges.length > 0 ? ranges.slice(-MAX_SKIPPED_RANGES) : undefined,
  };
}

export function fromRemoteFind(remote: RemoteFind): Find {
  const { locationPrecision, photoRemoteKey, revision, pinRemovalRevision, ...fields } = remote;
  const roundedSource = locationPrecision === 'km1' ? 'rounded' : undefined;
  return inferHistory({
    ...fields,
    ...getPositionFields(hasPosition(remote) ? remote : undefined),
    positionSource: hasPosition(remote) ? roundedSource : 'user',
    status: 'identified',
    createdAt: toTimestamp(remote.createdAt),
    updatedAt: toTimestamp(remote.updatedAt),
    utcOffsetMinutes: remote.utcOffsetMinutes ?? 0,
  });
}
