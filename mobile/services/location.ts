import type { Position } from '@leafmark/domain/location';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { createPermission, type Permission } from './permission';

export interface LocationService {
  permission: Permission;
  /** Never prompts or rejects. Phones let the user grant only a position within a few kilometres. */
  getAccess(): Promise<'precise' | 'approximate' | 'denied'>;
  /** Never prompts or rejects. Resolves to undefined without permission or a fresh fix in time. */
  getCurrentPosition(): Promise<Position | undefined>;
}

/** A fix further than this from the request, before or after, may be of somewhere else. */
const MAX_FIX_INTERVAL_MS = 30_000;

// The web implementation forwards `maximumAge`, and without it accepts a cached fix of any age.
const FIX_OPTIONS = { accuracy: Accuracy.High, mayShowUserSettingsDialog: false, maximumAge: 5_000 };

const permission = createPermission(getForegroundPermissionsAsync, requestForegroundPermissionsAsync);

async function requestFreshFix(): Promise<Position | undefined> {
  const requestTime = Date.now();
  if ((await permission.getState()) !== 'granted') return undefined;

  const { coords, timestamp } = await getCurrentPositionAsync(FIX_OPTIONS);
  if (Math.abs(timestamp - requestTime) > MAX_FIX_INTERVAL_MS) return undefined;
  const { latitude: lat, longitude: lng, accuracy } = coords;
  return accuracy !== null && accuracy > 0 ? { lat, lng, accuracyM: accuracy } : { lat, lng };
}

export const location: LocationService = {
  permission,
  async getAccess() {
    const response = await getForegroundPermissionsAsync().catch(() => undefined);
    if (!response?.granted) return 'denied';
    return response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced'
      ? 'approximate'
      : 'precise';
  },
  getCurrentPosition: () =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve(undefined), MAX_FIX_INTERVAL_MS);
      void requestFreshFix()
        .then(resolve, () => resolve(undefined))
        .finally(() => clearTimeout(timer));
    }),
};
