import { updateDocument } from '../persistence/updateDocument';
import type { AppThunk } from '../types';
import { profileDocument, type Account, type Profile } from './profile';

export function updateProfile(update: (profile: Profile) => Profile): AppThunk<Profile> {
  return updateDocument(profileDocument, update);
}

export function updateAccount(
  userId: string,
  getChanges: (account: Account) => Partial<Account>,
): AppThunk<Profile> {
  return updateProfile((profile) => ({
    ...profile,
    accounts: profile.accounts.map((account) =>
      account.userId === userId ? { ...account, ...getChanges(account) } : account,
    ),
  }));
}
