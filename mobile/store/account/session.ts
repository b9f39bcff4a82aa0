import { emailSchema, signInCodeSchema } from '@leafmark/domain/api';
import { clearSharing, toTimestamp } from '@leafmark/domain/finds';
import { StoreError, throwStorageError } from '../errors';
import { removeRemoteDeletion } from '../persistence/findRecord';
import { reconcileAllFinds, updateRecords } from '../persistence/updateFinds';
import type { AppThunk } from '../types';
import type { Account } from './profile';
import { updateProfile } from './profileUpdates';

/** Held while the token and the profile's `activeUserId` are changed together. */
const SESSION_LOCK = 'session';

function parseEmail(email: string): string {
  const { data } = emailSchema.safeParse(email);
  if (data === undefined) throw new StoreError('emailInvalid');
  return data;
}

/** Returns the normalized address that the code was sent to. */
export function requestSignInCode(email: string): AppThunk<string> {
  return async (_dispatch, _getState, { api }) => {
    const address = parseEmail(email);
    await api.requestCode(address);
    return address;
  };
}

/** Signs in, queues the Finds that were shared while signed out, and starts to download the account's Finds. */
export function verifySignInCode(email: string, code: string): AppThunk {
  return async (dispatch, _getState, { api, backoff, clock, createId, locks, logError, sessionStorage }) => {
    const { data: digits } = signInCodeSchema.safeParse(code);
    if (digits === undefined) throw new StoreError('codeInvalid');
    const { token, userId, displayLabel } = await api.verifyCode(parseEmail(email), digits);

    backoff.resetAll();
    const { accounts } = await locks.runExclusive(SESSION_LOCK, async () => {
      await sessionStorage.write({ userId, token }).catch(throwStorageError);
      return dispatch(
        updateProfile((profile) => {
          const account: Account = {
            isDeletionPending: false,
            ...profile.accounts.find((known) => known.userId === userId),
            userId,
            displayLabel,
            signedInAt: toTimestamp(clock.getTimeMs()),
            download: { id: createId() },
          };
          const others = profile.accounts.filter((known) => known.userId !== userId);
          return {
            ...profile,
            accounts: [...others, account],
            activeUserId: userId,
            isSessionExpired: false,
          };
        }),
      );
    });

    // An address gets a new userId only after its account has been deleted, perhaps from another device.
    for (const known of accounts) {
      if (known.displayLabel !== displayLabel || known.userId === userId) continue;
      await dispatch(removeDeletedAccount(known.userId)).catch(logError);
    }
    await dispatch(reconcileAllFinds()).catch(logError);
  };
}

/** Signs out on this device if `userId` is signed in. Finds and queued work are kept. */
export function endSession(userId: string, reason: 'expired' | 'requested'): AppThunk {
  return (dispatch, _getState, { locks, sessionStorage }) =>
    locks.runExclusive(SESSION_LOCK, async () => {
      await dispatch(
        updateProfile((profile) =>
          profile.activeUserId === userId
            ? { ...profile, activeUserId: undefined, isSessionExpired: reason === 'expired' }
            : profile,
        ),
      );
      if ((await sessionStorage.read())?.userId === userId) await sessionStorage.clear();
    });
}

export function signOut(): AppThunk {
  return async (dispatch, getState, { api, sessionStorage }) => {
    const { activeUserId } = getState().profile;
    if (activeUserId === undefined) return;
    const session = await sessionStorage.read();
    await dispatch(endSession(activeUserId, 'requested'));
    // Signing out works offline: a token that is not revoked has no copy left, and expires.
    if (session?.userId === activeUserId) api.logOut(session.token).catch(() => {});
  };
}

/** Drops the queued work and the details of an account that the server no longer has. */
export function removeDeletedAccount(userId: string): AppThunk {
  return async (dispatch, getState) => {
    const unbindFinds = () => {
      const { items, remoteDeletions } = getState().finds;
      const findIds = new Set([
        ...items.filter(({ ownerId }) => ownerId === userId).map(({ id }) => id),
        ...remoteDeletions.filter(({ ownerId }) => ownerId === userId).map(({ findId }) => findId),
      ]);
      return dispatch(
        updateRecords([...findIds], (record) => {
          const { find } = record;
          if (find?.ownerId !== userId) return removeRemoteDeletion(record, userId);
          // What was deleted from the server must not return to it. What never reached it stays shared.
          return { ...record, find: { ...clearSharing(find), shared: find.remotePrecision === undefined } };
        }),
      );
    };
    await unbindFinds();
    await dispatch(
      updateProfile((profile) => ({
        ...profile,
        accounts: profile.accounts.filter((account) => account.userId !== userId),
        activeUserId: profile.activeUserId === userId ? undefined : profile.activeUserId,
      })),
    );
    // Covers a Find that was shared while the account was still signed in.
    await unbindFinds();
    await dispatch(endSession(userId, 'requested'));
  };
}
