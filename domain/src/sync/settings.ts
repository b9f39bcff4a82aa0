import * as z from 'zod/mini';
import { accountSettingsChangeSchema, type AccountSettings } from '../api/index.ts';
import { LOCATION_PRECISIONS } from '../location/index.ts';

export const settingsSchema = z.object({
  defaultShare: z.boolean(),
  hasAcceptedSharingNotice: z.boolean(),
  locationPrecision: z.enum(LOCATION_PRECISIONS),
  recorderName: z.optional(z.string()),
  isRecorderNameShared: z.boolean(),
  /** The server's `precisionRevision` when `locationPrecision` was last received. */
  precisionRevision: z.int(),
  /** Choices that the server has not confirmed. */
  unsent: z.optional(z.omit(accountSettingsChangeSchema, { baseRevision: true })),
});
export type Settings = z.infer<typeof settingsSchema>;
export type SettingsEdit = Partial<Omit<Settings, 'precisionRevision' | 'unsent'>>;

export const DEFAULT_SETTINGS: Settings = {
  defaultShare: false,
  hasAcceptedSharingNotice: false,
  locationPrecision: 'km1',
  isRecorderNameShared: false,
  precisionRevision: 0,
};

/** `defaultShare` can date from 1.0.0, whose notice covered fewer fields and uses. */
export function sharesNewFinds({ defaultShare, hasAcceptedSharingNotice }: Settings): boolean {
  return defaultShare && hasAcceptedSharingNotice;
}

function getSharedName({ recorderName, isRecorderNameShared }: Settings): string | null {
  return (isRecorderNameShared && recorderName) || null;
}

export function applySettingsEdit(settings: Settings, edit: SettingsEdit): Settings {
  const next = { ...settings, ...edit };
  const { locationPrecision } = edit;
  if (locationPrecision) {
    const roundExisting = locationPrecision === 'km1' || settings.unsent?.roundExisting;
    next.unsent = { ...next.unsent, locationPrecision, roundExisting };
  }
  const recorderName = getSharedName(next);
  if (recorderName !== getSharedName(settings)) next.unsent = { ...next.unsent, recorderName };
  return next;
}

/** Carries the choices made while signed out over to the account that signs in. */
export function adoptGuestSettings(settings: Settings, guest: Settings): Settings {
  const locationPrecision = guest.unsent?.locationPrecision;
  return applySettingsEdit(settings, {
    defaultShare: settings.defaultShare || guest.defaultShare,
    hasAcceptedSharingNotice: settings.hasAcceptedSharingNotice || guest.hasAcceptedSharingNotice,
    ...(locationPrecision && { locationPrecision }),
    ...(guest.recorderName && {
      recorderName: guest.recorderName,
      isRecorderNameShared: guest.isRecorderNameShared,
    }),
  });
}

/** Takes the account's settings from the server, except where a choice is still unsent. */
export function applyRemoteSettings(settings: Settings, remote: AccountSettings): Settings {
  const next = { ...settings };
  if (!settings.unsent?.locationPrecision) {
    // A lower revision comes from a restored database, which must not undo 1 km.
    if (remote.precisionRevision < settings.precisionRevision && settings.locationPrecision === 'km1')
      return applySettingsEdit({ ...settings, precisionRevision: 0 }, { locationPrecision: 'km1' });
    next.locationPrecision = remote.locationPrecision ?? settings.locationPrecision;
    next.precisionRevision = remote.precisionRevision;
  }
  if (settings.unsent?.recorderName === undefined) {
    next.recorderName = remote.recorderName ?? settings.recorderName;
    next.isRecorderNameShared = remote.recorderName !== undefined;
  }
  return next;
}

/** `remote` is the reply to `sent`. A choice that the user has made since then stays unsent. */
export function confirmSettings(
  settings: Settings,
  sent: Settings['unsent'],
  remote: AccountSettings,
): Settings {
  if (JSON.stringify(settings.unsent) === JSON.stringify(sent))
    return applyRemoteSettings({ ...settings, unsent: undefined }, remote);
  const isAccepted = sent?.locationPrecision && sent.locationPrecision === remote.locationPrecision;
  return isAccepted ? { ...settings, precisionRevision: remote.precisionRevision } : settings;
}
