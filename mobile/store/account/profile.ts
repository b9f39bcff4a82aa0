import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@leafmark/domain/sync';
import * as z from 'zod/mini';
import { defineDocument } from '../storage/document';
import { migrateVersion1Profile } from './profileVersion1';

/** What the device remembers of an account after it signs out. It holds no address. */
const accountSchema = z.object({
  userId: z.string(),
  addressChecksum: z.int(),
  settings: settingsSchema,
});
export type Account = z.infer<typeof accountSchema>;

const profileSchema = z.object({
  /** Apply while signed out, and pass to the next account that signs in. */
  guestSettings: settingsSchema,
  accounts: z.array(accountSchema),
  session: z.optional(
    z.object({
      /** Differs for each sign-in, so that the reply to an earlier session's request is ignored. */
      id: z.string(),
      userId: z.string(),
      displayLabel: z.string(),
      signedInAt: z.string(),
      /** The server, not the user, ended the session. New Finds and settings are still the account's. */
      isExpired: z.boolean(),
      /** The `since` of the next pull. Absent until the whole change feed has been read. */
      cursor: z.optional(z.int()),
    }),
  ),
  /** The signed-out account whose Finds stay on display until someone signs in. */
  keptUserId: z.optional(z.string()),
  /** `pending`: the session token is kept to send it. `unconfirmed`: the server refused that token. */
  accountDeletion: z.optional(z.object({ userId: z.string(), status: z.enum(['pending', 'unconfirmed']) })),
});
export type Profile = z.infer<typeof profileSchema>;
export type AccountSession = NonNullable<Profile['session']>;

export const profileDocument = defineDocument<Profile>({
  key: 'profile',
  schema: profileSchema,
  migrations: [migrateVersion1Profile],
  defaultValue: { guestSettings: DEFAULT_SETTINGS, accounts: [] },
});

export function getActiveSession({ session }: Profile): AccountSession | undefined {
  return session?.isExpired ? undefined : session;
}

export function getVisibleOwnerId({ session, keptUserId }: Profile): string | undefined {
  return session?.userId ?? keptUserId;
}

export function getAccount({ accounts }: Profile, userId: string | undefined): Account | undefined {
  return accounts.find((account) => account.userId === userId);
}

export function getSettings(profile: Profile): Settings {
  return getAccount(profile, profile.session?.userId)?.settings ?? profile.guestSettings;
}

export function setSettings(profile: Profile, settings: Settings, userId = profile.session?.userId): Profile {
  if (userId === undefined) return { ...profile, guestSettings: settings };
  const accounts = profile.accounts.map((account) =>
    account.userId === userId ? { ...account, settings } : account,
  );
  return { ...profile, accounts };
}
