import { getActiveSession, getSettings, type Profile } from './profile';

export interface AccountState {
  profile: Profile;
}

export const selectSettings = (state: AccountState) => getSettings(state.profile);
export const selectAccount = (state: AccountState) => getActiveSession(state.profile);

/** The address of a session that the server has ended. */
export const selectExpiredEmail = ({ profile: { session } }: AccountState) =>
  session?.isExpired ? session.displayLabel : undefined;
