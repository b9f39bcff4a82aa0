import type { SharingContext } from '@leafmark/domain/finds';
import { LOCATION_PRECISIONS } from '@leafmark/domain/location';
import * as z from 'zod/mini';
import { defineDocument } from '../persistence/document';

const accountSchema = z.object({
  userId: z.string(),
  displayLabel: z.string(),
  signedInAt: z.string(),
  /** Present while the account's shared Finds are being brought back. A new `id` restarts the download. */
  download: z.optional(z.object({ id: z.string(), cursor: z.optional(z.string()) })),
  /** "Delete all my data" has been requested and the server has not confirmed it. */
  isDeletionPending: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

const profileSchema = z.object({
  defaultShare: z.boolean(),
  locationPrecision: z.enum(LOCATION_PRECISIONS),
  /** False while `locationPrecision` is only the default. */
  hasChosenPrecision: z.boolean(),
  hasAcceptedSharingNotice: z.boolean(),
  /** Signed-out accounts are kept, because queued work belongs to the account that queued it. */
  accounts: z.array(accountSchema),
  activeUserId: z.optional(z.string()),
  /** The server, not the user, ended the last session. */
  isSessionExpired: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;
export type Settings = Pick<
  Profile,
  'defaultShare' | 'locationPrecision' | 'hasChosenPrecision' | 'hasAcceptedSharingNotice'
>;

export const profileDocument = defineDocument<Profile>('profile', profileSchema, {
  defaultShare: false,
  locationPrecision: 'km1',
  hasChosenPrecision: false,
  hasAcceptedSharingNotice: false,
  accounts: [],
  isSessionExpired: false,
});

export function getActiveAccount({ accounts, activeUserId }: Profile): Account | undefined {
  return accounts.find(({ userId }) => userId === activeUserId);
}

export function getSharingContext({
  activeUserId,
  locationPrecision,
  hasChosenPrecision,
}: Profile): SharingContext {
  return { userId: activeUserId, isRoundingRequested: hasChosenPrecision && locationPrecision === 'km1' };
}
