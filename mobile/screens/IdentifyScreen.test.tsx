import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeServices, pressControl, renderApp } from '../test/renderApp';

jest.mock('expo-camera', () => {
  const { createElement, useEffect, useImperativeHandle } = require('react');
  return {
    CameraView({ ref, onCameraReady, ...props }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///cache/leaf.jpg' }) }));
      useEffect(() => onCameraReady(), [onCameraReady]);
      return createElement(require('react-native').View, props);
    },
  };
});

async function readStoredFinds(services) {
  const entries = [...(await services.store.keyValueStorage.readAll())];
  return entries.flatMap(([, value]) => JSON.parse(value).find ?? []);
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
