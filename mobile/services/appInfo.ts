import Constants from 'expo-constants';

export interface AppInfo {
  version?: string;
  serverUrl?: string;
  /** Undefined if the build names no support contact. */
  supportEmail?: string;
  /** A web page on plain HTTP, which browsers do not store for offline use. */
  isInsecureContext?: boolean;
}

export function getAppInfo(apiUrl: string): AppInfo {
  return {
    version: Constants.expoConfig?.version,
    serverUrl: apiUrl || globalThis.location?.origin,
    supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL || undefined,
    isInsecureContext: globalThis.isSecureContext === false,
  };
}
