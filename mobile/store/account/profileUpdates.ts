import { applySettingsEdit, type SettingsEdit } from '@leafmark/domain/sync';
import { createAction } from '@reduxjs/toolkit';
import { updateDocument } from '../storage/document';
import type { StorageThunk } from '../storage/storageLock';
import { getAccount, getSettings, profileDocument, setSettings, type Profile } from './profile';

/** Asks the sync loop to pull before it pushes again. */
export const syncRequested = createAction('account/syncRequested');

export function updateProfile(update: (profile: Profile) => Profile): StorageThunk<Profile> {
  return updateDocument(profileDocument, update);
}

/** Like `updateProfile`, for a step of a deletion, which must work when storage is full. */
export function eraseFromProfile(update: (profile: Profile) => Profile): StorageThunk<Profile> {
  return updateDocument(profileDocument, update, 'writeErasure');
}

/** Reads from storage, which can be ahead of the state when another tab has just written. */
export function reloadProfile(): StorageThunk<Profile> {
  return updateProfile((profile) => profile);
}

/** Choosing `km1` rounds all of the account's records. Choosing `exact` affects later uploads only. */
export function updateSettings(edit: SettingsEdit): StorageThunk<unknown> {
  return updateProfile((profile) => {
    const next = setSettings(profile, applySettingsEdit(getSettings(profile), edit));
    // The Finds on display are the kept account's, which may not be the next to sign in.
    const kept = getAccount(profile, profile.keptUserId);
    if (!kept || edit.locationPrecision !== 'km1') return next;
    return setSettings(next, applySettingsEdit(kept.settings, { locationPrecision: 'km1' }), kept.userId);
  });
}
