import { DEFAULT_SETTINGS } from '@leafmark/domain/sync';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { profileDocument } from '../store/account/profile';
import { decodeRecords, parseFindKey } from '../store/finds/storedRecords';
import { encodeValue } from '../store/storage/encoding';
import { createFakeServices, pressControl, renderApp } from '../test/renderApp';

const mockCamera = { isBusy: false, takePictureAsync: jest.fn() };

beforeEach(() => {
  mockCamera.isBusy = false;
  mockCamera.takePictureAsync.mockResolvedValue({ uri: 'file:///cache/leaf.jpg' });
});
jest.useFakeTimers();

jest.mock('expo-camera', () => {
  const { createElement, useEffect, useImperativeHandle } = require('react');
  return {
    CameraView({ ref, onCameraReady, ...props }) {
      useImperativeHandle(ref, () => mockCamera);
      useEffect(() => {
        if (!mockCamera.isBusy) onCameraReady();
      }, [onCameraReady]);
      return createElement(require('react-native').View, props);
    },
  };
});

async function readStoredFinds(services) {
  const entries = [...(await services.store.keyValueStorage.readAll())];
  const records = entries.flatMap(([key, text]) => decodeRecords(parseFindKey(key) ?? '', text) ?? []);
  return records.flatMap(({ find }) => find ?? []);
}

it('saves one Find with the shutter-time position after double taps', async () => {
  const services = createFakeServices();
  services.location.getCurrentPosition.mockResolvedValue({ lat: 51.5, lng: -0.12, accuracyM: 6 });
  await renderApp(services);

  const shutter = await screen.findByLabelText('Take photo');
  fireEvent.press(shutter);
  fireEvent.press(shutter);
  const confirmButton = await screen.findByLabelText('This is it: English oak');
  fireEvent.press(confirmButton);
  fireEvent.press(confirmButton);

  await screen.findByText('Saved to your collection');
  expect(await readStoredFinds(services)).toMatchObject([
    { status: 'identified', speciesId: 'quercus-robur', lat: 51.5, lng: -0.12 },
  ]);
  expect(await services.store.photoStorage.listNames()).toHaveLength(1);
});

it('opens Results while the position request is still pending', async () => {
  const services = createFakeServices();
  services.location.getCurrentPosition.mockReturnValue(new Promise(() => {}));
  await renderApp(services);

  await pressControl('Take photo');
  await pressControl('None match');

  await screen.findByText('Saved to your collection');
  expect(await readStoredFinds(services)).toMatchObject([{ status: 'unidentified' }]);
});

it('offers a pin when the fix fails after the Find was named', async () => {
  const services = createFakeServices();
  let failFix = () => {};
  services.location.getCurrentPosition.mockReturnValue(new Promise<void>((resolve) => (failFix = resolve)));
  await renderApp(services);
  await pressControl('Take photo');
  await pressControl('This is it: English oak');
  await screen.findByText('Saved to your collection');

  await act(async () => failFix());
  await screen.findByText('Couldn’t find your position');
  fireEvent.press(screen.getAllByLabelText('Add a pin').at(-1));
  expect(await screen.findByText('Place the pin')).toBeOnTheScreen();
});

it('asks before a pin from that offer makes a shared Find doubtful', async () => {
  const services = createFakeServices();
  const guestSettings = { ...DEFAULT_SETTINGS, defaultShare: true, hasAcceptedSharingNotice: true };
  const profileText = encodeValue({ guestSettings, accounts: [] }, profileDocument);
  services.store.keyValueStorage.values.set(profileDocument.key, profileText);
  let sendFix = (_position: object) => {};
  services.location.getCurrentPosition.mockReturnValue(new Promise((resolve) => (sendFix = resolve)));
  await renderApp(services);
  await pressControl('Take photo');
  await pressControl('This is it: English oak');
  await screen.findByText('Saved to your collection');
  await act(async () => sendFix({ lat: 52, lng: -1, accuracyM: 900 }));
  await screen.findByText('Your position is approximate');
  fireEvent.press(screen.getAllByLabelText('Add a pin').at(-1));

  const field = await screen.findByLabelText('Grid reference or coordinates');
  fireEvent.changeText(field, '55, 1');
  fireEvent(field, 'submitEditing');
  await pressControl('Use this position');
  await screen.findByText('Its pin is in the sea.');
  expect(await readStoredFinds(services)).toMatchObject([{ lat: 52 }]);
  await pressControl('Keep private');
  await screen.findByText('This find isn’t shared with anyone.');
  expect(await readStoredFinds(services)).toMatchObject([{ lat: 55 }]);
});

it('says that the permission is approximate without waiting for a fix', async () => {
  const services = createFakeServices();
  services.location.getAccess.mockResolvedValue('approximate');
  services.location.getCurrentPosition.mockReturnValue(new Promise(() => {}));
  await renderApp(services);
  await pressControl('Take photo');
  expect(await screen.findByText('Your position is approximate')).toBeOnTheScreen();
});

it('releases the shutter when the camera never returns a photo', async () => {
  mockCamera.takePictureAsync.mockReturnValue(new Promise(() => {}));
  await renderApp();
  const shutter = await screen.findByLabelText('Take photo');
  fireEvent.press(shutter);
  await act(async () => jest.advanceTimersByTime(10_000));
  expect(screen.getByText('The camera didn’t take the photo')).toBeOnTheScreen();
  expect(screen.getByLabelText('Take photo')).toBeEnabled();
});

it('offers the gallery and a retry when the camera never becomes ready', async () => {
  mockCamera.isBusy = true;
  const services = createFakeServices();
  services.cameraPermission.state = 'undetermined';
  await renderApp(services);
  const continueButton = await screen.findByLabelText('Continue');
  services.cameraPermission.state = 'granted';
  await act(async () => fireEvent.press(continueButton));
  await act(async () => jest.advanceTimersByTime(15_000));
  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
  expect(screen.getByLabelText('Try the camera again')).toBeOnTheScreen();
});

it('mounts the camera only while its tab is focused, and toggles the flash', async () => {
  await renderApp();
  await pressControl('Turn flash on');
  expect(screen.getByTestId('camera-preview')).toHaveProp('flash', 'on');

  await pressControl('Guide');
  await screen.findByText('156 species');
  expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();

  await pressControl('Identify');
  expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
});

it('offers the system settings when the camera is denied, and resumes once it is allowed there', async () => {
  const services = createFakeServices();
  services.cameraPermission.state = 'denied';
  AppState.addEventListener.mockClear();
  await renderApp(services);

  await pressControl('Open settings');
  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);

  services.cameraPermission.state = 'granted';
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
});

it('recovers the photo that was picked while Android had destroyed the activity', async () => {
  const services = createFakeServices();
  services.location.getCurrentPosition.mockResolvedValue({ lat: 51.5, lng: -0.12 });
  services.gallery.recoverPhotos.mockResolvedValueOnce([
    {
      uri: 'file:///cache/picked.jpg',
      captureTime: { capturedAt: '2024-07-01T23:30:00.000Z', utcOffsetMinutes: 60 },
    },
  ]);
  await renderApp(services);

  await screen.findByLabelText('None match');
  await waitFor(async () => expect(await readStoredFinds(services)).toHaveLength(1));
  const [find] = await readStoredFinds(services);
  expect(find).toMatchObject({ createdAt: '2024-07-01T23:30:00.000Z', utcOffsetMinutes: 60 });
  expect(find).not.toHaveProperty('lat');
});
