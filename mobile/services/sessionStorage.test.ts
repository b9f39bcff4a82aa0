import { setItemAsync } from 'expo-secure-store';
import { sessionStorage } from './sessionStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

const SESSION = { userId: 'user-1', token: 'token-1' };

it('reads the written session until it is cleared', async () => {
  await sessionStorage.write(SESSION);
  expect(await sessionStorage.read()).toEqual(SESSION);
  await sessionStorage.clear();
  expect(await sessionStorage.read()).toBeUndefined();
});

it('stores the session under its versioned key, on this device only', async () => {
  await sessionStorage.write(SESSION);
  expect(setItemAsync).toHaveBeenLastCalledWith(
    'leafmark.session.v1',
    '{"userId":"user-1","token":"token-1"}',
    {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    },
  );
});
