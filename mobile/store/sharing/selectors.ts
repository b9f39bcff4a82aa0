import { hasPosition } from '@leafmark/domain/finds';
import {
  getHiddenRecord,
  getSyncState,
  hasOutdatedPosition,
  hasServerCopy,
  type FindRecord,
} from '@leafmark/domain/sync';
import { createSelector } from '@reduxjs/toolkit';
import { getAccount, getActiveSession, getSettings, getVisibleOwnerId } from '../account/profile';
import { getRecord, listEntries, listFindIds } from '../finds/findsSlice';
import { createFindIdsSelector } from '../finds/selectors';
import { getUploadJobKey, PULL_JOB_KEY, type SharingState } from './sharingSlice';

export type ShareStatus =
  | 'private'
  | 'withdrawing'
  | 'unverified'
  | 'needsSpecies'
  | 'needsDate'
  | 'needsCheck'
  | 'needsSignIn'
  | 'queued'
  | 'synced'
  | 'failed';

const selectFindsSlice = (state: SharingState) => state.finds;

/** A deleted Find from a backup that says nothing about sharing is withdrawn too, but only as a precaution. */
function isWithdrawing({ sync }: FindRecord): boolean {
  return sync.withdrawal !== undefined && (sync.ownerId !== undefined || sync.confirmed !== undefined);
}

/** The sync state, with the reason when a Find is not where the user has asked it to be. */
export function selectShareStatus({ finds, profile, sharing }: SharingState, findId: string): ShareStatus {
  const record = getRecord(finds, findId);
  if (!record?.find) return 'private';
  const { find, sync } = record;
  if (!sync.shared && isWithdrawing(record)) return 'withdrawing';
  if (!sync.shared) return sync.unverified && !sync.withdrawal ? 'unverified' : 'private';
  if (find.status !== 'identified') return 'needsSpecies';
  if (find.isDateUnknown) return 'needsDate';
  if (sync.heldDoubts?.length) return 'needsCheck';
  const syncState = getSyncState(record);
  if (syncState === 'synced') return syncState;
  if (!getActiveSession(profile)) return 'needsSignIn';
  const isStalled = sharing.stalledJobKeys[PULL_JOB_KEY] ?? sharing.stalledJobKeys[getUploadJobKey(findId)];
  return syncState === 'failed' || isStalled ? 'failed' : 'queued';
}

export const selectSyncCounts = createSelector(
  [selectFindsSlice, (state: SharingState) => state.profile, (state: SharingState) => state.sharing],
  (finds, profile, sharing) => {
    const statuses = finds.items.map(({ id }) => selectShareStatus({ finds, profile, sharing }, id));
    const countStatus = (expected: ShareStatus) => statuses.filter((status) => status === expected).length;
    return { queued: countStatus('queued'), synced: countStatus('synced'), failed: countStatus('failed') };
  },
);

/** What the server still publishes although the user has withdrawn it, and its exact positions. */
export const selectExposure = createSelector(
  [
    createFindIdsSelector(isWithdrawing),
    createFindIdsSelector(hasOutdatedPosition),
    createFindIdsSelector(({ sync }) => sync.confirmed?.locationPrecision === 'exact'),
  ],
  (withdrawalIds, outdatedPositionIds, exactPositionIds) => ({
    withdrawalCount: withdrawalIds.length,
    outdatedPositionCount: outdatedPositionIds.length,
    exactPositionCount: exactPositionIds.length,
  }),
);

export function selectIsRoundingUnsent({ profile }: SharingState): boolean {
  const settings = [getSettings(profile), getAccount(profile, getVisibleOwnerId(profile))?.settings];
  return settings.some((choices) => choices?.unsent?.roundExisting);
}

/** What removing the account's Finds from this device would destroy. */
export const selectOnlyCopies = createSelector([selectFindsSlice], (finds) => {
  const hasOnlyExactPosition = ({ find, sync }: FindRecord) =>
    find &&
    hasPosition(find) &&
    find.positionSource !== 'rounded' &&
    sync.confirmed?.locationPrecision === 'km1';
  return {
    findCount: listFindIds(finds, (record) => record.find && !hasServerCopy(record)).length,
    positionCount: listFindIds(finds, (record) => hasServerCopy(record) && hasOnlyExactPosition(record))
      .length,
  };
});

/** Counts the Finds that other accounts have kept on this device. */
export const selectHiddenFindCount = createSelector(
  [selectFindsSlice],
  (finds) => listEntries(finds).filter(({ records = [] }) => getHiddenRecord(records, finds.ownerId)).length,
);

export function selectAccountDeletionStatus({ profile, sharing }: SharingState) {
  return (
    profile.accountDeletion?.status ?? (sharing.deletedUserId && !profile.session ? 'confirmed' : undefined)
  );
}

export function selectHasOutstandingRemoval(state: SharingState): boolean {
  const { withdrawalCount, outdatedPositionCount } = selectExposure(state);
  return state.profile.accountDeletion !== undefined || withdrawalCount + outdatedPositionCount > 0;
}
