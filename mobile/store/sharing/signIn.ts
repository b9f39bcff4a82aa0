import { emailSchema, signInCodeSchema } from '@leafmark/domain/api';
import { toTimestamp } from '@leafmark/domain/finds';
import { adoptGuestSettings, DEFAULT_SETTINGS } from '@leafmark/domain/sync';
import { getAddressChecksum } from '../account/addressChecksum';
import { getAccount, type AccountSession, type Profile } from '../account/profile';
import { updateProfile } from '../account/profileUpdates';
import { StoreError, throwStorageError } from '../core/errors';
import { closeUndoWindows } from '../finds/deletion';
import { settleRecords } from '../finds/updateRecords';
import { finishAccountDeletion } from './deleteAllData';
import { inheritDeletedAccount } from './otherAccounts';
import { jobsRetried, type SharingThunk } from './sharingSlice';
import { SESSION_LOCK } from './syncSession';

function parseEmail(email: string): string {
  const { data } = emailSchema.safeParse(email);
  if (data === undefined) throw new StoreError('emailInvalid');
  return data;
}

/** Returns the normalized address that the code was sent to. */
export function requestSignInCode(email: string): SharingThunk<string> {
  return async (dispatch, _getState, { api }) => {
    const address = parseEmail(email);
    // Deleting an account also deletes its codes.
    await dispatch(finishAccountDeletion());
    await api.requestCode(address);
    return address;
  };
}

function startSession(profile: Profile, session: AccountSession): Profile {
  const { userId, displayLabel } = session;
  const known = getAccount(profile, userId);
  const account = {
    userId,
    addressChecksum: getAddressChecksum(displayLabel),
    settings: adoptGuestSettings(known?.settings ?? DEFAULT_SETTINGS, profile.guestSettings),
  };
  return {
    guestSettings: DEFAULT_SETTINGS,
    accounts: [...profile.accounts.filter((other) => other !== known), account],
    session,
    // Its owner is still told. Nothing is deleted until they ask again.
    accountDeletion:
      profile.accountDeletion?.userId === userId ? { userId, status: 'unconfirmed' } : undefined,
  };
}

/** Signs in. The account gains the Finds and choices made while signed out, and nothing of another account's. */
export function verifySignInCode(email: string, code: string): SharingThunk {
  return async (dispatch, _getState, { api, backoff, clock, createId, locks, logError, sessionStorage }) => {
    const { data: digits } = signInCodeSchema.safeParse(code);
    if (digits === undefined) throw new StoreError('codeInvalid');
    // The previous account's unfinished work comes first: it needs the stored token, and its own Finds.
    await dispatch(finishAccountDeletion());
    await dispatch(settleRecords());
    const { token, userId, displayLabel } = await api.verifyCode(parseEmail(email), digits);

    await dispatch(closeUndoWindows());
    backoff.resetAll();
    dispatch(jobsRetried());
    const session = {
      id: createId(),
      userId,
      displayLabel,
      signedInAt: toTimestamp(clock.getTimeMs()),
      isExpired: false,
    };
    const { accounts } = await locks.runExclusive(SESSION_LOCK, async () => {
      await sessionStorage.write({ userId, token }).catch(throwStorageError);
      return dispatch(updateProfile((profile) => startSession(profile, session)));
    });

    // An address gets a new userId only after its account has been deleted, perhaps from another device.
    for (const known of accounts) {
      if (known.addressChecksum !== getAddressChecksum(displayLabel) || known.userId === userId) continue;
      await dispatch(inheritDeletedAccount(known.userId, userId)).catch(logError);
    }
    await dispatch(settleRecords()).catch(logError);
  };
}
