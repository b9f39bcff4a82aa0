import { getCurrentPositionAsync, getForegroundPermissionsAsync } from 'expo-location';
import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
}));

const coords = { latitude: 54.6, longitude: -5.93, accuracy: 12 };

beforeEach(() => {
  jest.useFakeTimers();
  getCurrentPositionAsync.mockReset();
  getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
});
afterEach(() => jest.useRealTimers());

it('returns a fresh fix', async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords, timestamp: Date.now() });
  expect(await location.getCurrentPosition()).toEqual({ lat: 54.6, lng: -5.93, accuracyM: 12 });
});

it('refuses a stale fix', async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords, timestamp: Date.now() - 600_000 });
  expect(await location.getCurrentPosition()).toBeUndefined();
});

it('times out when the position call never returns', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const position = location.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await position).toBeUndefined();
});

it('requests no fix without permission', async () => {
  getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  expect(await location.getCurrentPosition()).toBeUndefined();
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

it.each([
  [{ granted: true, android: { accuracy: 'fine' } }, 'precise'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: false }, 'denied'],
])('reads the permission %j as %s', async (response, expected) => {
  getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await location.getAccess()).toBe(expected);
});
