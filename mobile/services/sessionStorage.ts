import * as SecureStore from 'expo-secure-store';
import type { Session, SessionStorage } from './storeServices';

const SESSION_KEY = 'leafmark.session.v1';

export const sessionStorage: SessionStorage = {
  async read() {
    const value = await SecureStore.getItemAsync(SESSION_KEY);
    return value ? (JSON.parse(value) as Session) : undefined;
  },
  write: (session) =>
    SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(SESSION_KEY),
};
