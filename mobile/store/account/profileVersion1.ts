import { LOCATION_PRECISIONS } from '@leafmark/domain/location';
import { applySettingsEdit, DEFAULT_SETTINGS } from '@leafmark/domain/sync';
import * as z from 'zod/mini';
import { getAddressChecksum } from './addressChecksum';

/** Omits `hasAcceptedSharingNotice`: that notice covered fewer fields and uses than the current one. */
const version1Schema = z.object({
  defaultShare: z.boolean(),
  locationPrecision: z.enum(LOCATION_PRECISIONS),
  hasChosenPrecision: z.boolean(),
  /** In order of their last sign-in. */
  accounts: z.array(
    z.object({
      userId: z.string(),
      displayLabel: z.string(),
      signedInAt: z.string(),
      isDeletionPending: z.boolean(),
    }),
  ),
  activeUserId: z.optional(z.string()),
  isSessionExpired: z.boolean(),
});

/** Version 1 had one set of settings for the device. They go to the account that signed in last. */
export function migrateVersion1Profile(value: unknown) {
  const { accounts, activeUserId, isSessionExpired, hasChosenPrecision, ...choices } =
    version1Schema.parse(value);
  const last = accounts.at(-1);
  const rounding =
    hasChosenPrecision && choices.locationPrecision === 'km1' ? { locationPrecision: 'km1' as const } : {};
  const settings = applySettingsEdit({ ...DEFAULT_SETTINGS, ...choices }, rounding);
  if (!last) {
    return { guestSettings: hasChosenPrecision ? applySettingsEdit(settings, choices) : settings, accounts };
  }

  const deleted = accounts.filter(({ isDeletionPending }) => isDeletionPending).at(-1);
  const hasSession = last !== deleted && (activeUserId !== undefined || isSessionExpired);
  return {
    guestSettings: DEFAULT_SETTINGS,
    accounts: accounts
      .filter(({ isDeletionPending }) => !isDeletionPending)
      .map((account) => ({
        userId: account.userId,
        addressChecksum: getAddressChecksum(account.displayLabel),
        settings: account === last ? settings : applySettingsEdit(DEFAULT_SETTINGS, rounding),
      })),
    session: hasSession ? { ...last, id: last.signedInAt, isExpired: activeUserId === undefined } : undefined,
    keptUserId: hasSession ? undefined : last.userId,
    accountDeletion: deleted && {
      userId: deleted.userId,
      status: deleted.userId === activeUserId ? 'pending' : 'unconfirmed',
    },
  };
}
