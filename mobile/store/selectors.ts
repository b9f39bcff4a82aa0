import {
  canRetryAutomatically,
  countFindsBySpecies,
  hasPosition,
  isAwaitingRecognition,
  type Find,
} from '@leafmark/domain/finds';
import { createSelector } from '@reduxjs/toolkit';
import { getActiveAccount, type Account, type Settings } from './account/profile';
import { getFind } from './finds/findsSlice';
import type { RootState } from './types';

export const selectHydrationStatus = (state: RootState) => state.activity.hydrationStatus;
export const selectUnreadableFindCount = (state: RootState) => state.activity.unreadableFindCount;

/** Newest first. */
export const selectFinds = (state: RootState) => state.finds.items;
export const selectFindById = (state: RootState, findId: string) => getFind(state.finds, findId);
export const selectFindCountsBySpecies = createSelector([selectFinds], countFindsBySpecies);

export type RecognitionStatus = 'recognizing' | 'ready' | 'offline' | 'retrying' | 'failed';

export function selectRecognitionStatus(state: RootState, findId: string): RecognitionStatus | undefined {
  const find = selectFindById(state, findId);
  if (!find) return undefined;
  if (!isAwaitingRecognition(find)) return 'ready';
  if (state.activity.recognizingFindIds.includes(findId)) return 'recognizing';
  if (!canRetryAutomatically(find)) return 'failed';
  return state.activity.isOnline ? 'retrying' : 'offline';
}

export type ShareStatus =
  'private' | 'needsSpecies' | 'needsSignIn' | 'otherAccount' | 'queued' | 'synced' | 'failed';

/** `syncState`, with the reason when a shared Find cannot be uploaded yet. */
export function selectShareStatus({ profile }: RootState, find: Find): ShareStatus {
  if (!find.shared) return 'private';
  if (find.status !== 'identified') return 'needsSpecies';
  if (find.syncState === 'synced') return 'synced';
  if (profile.activeUserId === undefined) return 'needsSignIn';
  if (find.syncState === 'local') return 'queued';
  return find.ownerId === profile.activeUserId ? find.syncState : 'otherAccount';
}

export const selectSettings = (state: RootState): Settings => state.profile;
export const selectAccount = (state: RootState) => getActiveAccount(state.profile);
export const selectIsSessionExpired = (state: RootState) => state.profile.isSessionExpired;

/** Counts the signed-in account's Finds by `syncState`. */
export const selectSyncCounts = createSelector(
  [selectFinds, (state: RootState) => state.profile.activeUserId],
  (finds, userId) => {
    const counts = { queued: 0, synced: 0, failed: 0 };
    for (const { ownerId, syncState } of finds)
      if (ownerId === userId && syncState !== 'local') counts[syncState] += 1;
    return counts;
  },
);

export interface OutstandingDeletion {
  account: Account;
  findCount: number;
  /** False if the account must sign in again before its deletions can be sent. */
  isSignedIn: boolean;
}

/** The accounts with a deletion that the server has not confirmed. See `account.isDeletionPending` too. */
export const selectOutstandingDeletions = createSelector(
  [(state: RootState) => state.profile, (state: RootState) => state.finds.remoteDeletions],
  ({ accounts, activeUserId }, remoteDeletions): OutstandingDeletion[] =>
    accounts
      .map((account) => ({
        account,
        findCount: remoteDeletions.filter(({ ownerId }) => ownerId === account.userId).length,
        isSignedIn: account.userId === activeUserId,
      }))
      .filter(({ account, findCount }) => account.isDeletionPending || findCount > 0),
);

export const selectHasRemoteDeletion = (state: RootState, findId: string) =>
  state.finds.remoteDeletions.some((deletion) => deletion.findId === findId);

/** Counts the Finds whose exact position the server still holds although the setting is now `km1`. */
export const selectUnroundedFindCount = createSelector(
  [selectFinds, (state: RootState) => state.profile.locationPrecision],
  (finds, precision) =>
    precision === 'km1'
      ? finds.filter((find) => find.remotePrecision === 'exact' && hasPosition(find)).length
      : 0,
);

/** The address of an account that needs to sign in again, if there is one. */
export function selectSuggestedEmail(state: RootState): string | undefined {
  const { isSessionExpired, accounts } = state.profile;
  return (isSessionExpired ? accounts.at(-1) : selectOutstandingDeletions(state)[0]?.account)?.displayLabel;
}

export const selectBestScore = (state: RootState, gameId: string) => state.games.bestScores[gameId]?.best;
export const selectMissCounts = (state: RootState) => state.games.missCounts;
