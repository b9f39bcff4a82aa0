import { fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeStoreServices } from '../../test/fakes/storeServices';
import { createCore } from '../core/createCore';
import { createApp } from '../createApp';
import type { PermissionState } from '../services/permission';

function createFakePermission(initialState: PermissionState) {
  const permission = {
    state: initialState,
    getState: async () => permission.state,
    request: jest.fn(async () => permission.state),
  };
  return permission;
}

export function createFakeServices() {
  return {
    appInfo: { version: '1.0.0', serverUrl: 'https://leafmark.example', supportEmail: undefined },
    store: createFakeStoreServices(),
    cameraPermission: createFakePermission('granted'),
    gallery: { pickPhotos: jest.fn().mockResolvedValue([]), recoverPhotos: jest.fn().mockResolvedValue([]) },
    preparePhoto: jest.fn(async (uri: string) => ({ uri, thumbnailUri: uri })),
    location: {
      permission: createFakePermission('granted'),
      getAccess: jest.fn().mockResolvedValue('precise'),
      getCurrentPosition: jest.fn().mockResolvedValue(undefined),
    },
    mapTiles: { getTileset: jest.fn().mockResolvedValue(undefined), readTile: jest.fn() },
    encyclopedia: { getPhotos: jest.fn().mockResolvedValue([]) },
    playAnswerHaptic: jest.fn(),
    openUrl: jest.fn(),
    openSystemSettings: jest.fn(),
  };
}

/** Renders the whole app on in-memory services. */
export async function renderApp(services = createFakeServices()) {
  const App = createApp(services, async () => createCore(services));
  render(<App />);
  await screen.findByLabelText('Identify', { includeHiddenElements: true });
  return services;
}

export async function pressControl(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
}
