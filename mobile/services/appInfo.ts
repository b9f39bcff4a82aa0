import Constants from 'expo-constants';

export interface AppInfo {
  version?: string;
  serverUrl?: string;
  /** Undefined if the build names no support contact. */
  supportEmail?: string;
}

export function getAppInfo(apiUrl: string): AppInfo {
  return {
    version: Constants.expoConfig?.version,
    serverUrl: apiUrl || globalThis.location?.origin,
    supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL || undefined,
  };
}
