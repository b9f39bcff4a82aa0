import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { Linking, Platform } from 'react-native';
import { getAppInfo, type AppInfo } from './appInfo';
import { createStoreServices } from './createStoreServices';
import { addPhotoCache } from './encyclopedia/addPhotoCache';
import { createEolClient } from './encyclopedia/eolClient';
import type { Encyclopedia } from './encyclopedia/types';
import { playAnswerHaptic } from './haptics';
import { location, type LocationService } from './location';
import { createMapTiles } from './mapTiles/createMapTiles';
import { tileStorage } from './mapTiles/tileStorage';
import type { MapTiles } from './mapTiles/types';
import { createPermission, type Permission } from './permission';
import { gallery, type Gallery } from './photos/gallery';
import { preparePhoto } from './photos/preparePhoto';
import { createStorageMonitor } from './storageMonitor/createStorageMonitor';
import type { StorageMonitor } from './storageMonitor/types';
import type { StoreServices } from './storeServices';

export interface Services {
  appInfo: AppInfo;
  store: StoreServices;
  cameraPermission: Permission;
  gallery: Gallery;
  preparePhoto: typeof preparePhoto;
  location: LocationService;
  mapTiles: MapTiles;
  encyclopedia: Encyclopedia;
  playAnswerHaptic: typeof playAnswerHaptic;
  openUrl: (url: string) => Promise<unknown>;
  /** Undefined on web, where a page cannot open the browser's settings. */
  openSystemSettings?: () => Promise<void>;
  /** Undefined on phones, which never evict an app's data. */
  storageMonitor?: StorageMonitor;
}

/** An empty `apiUrl` means the origin that served the web app. */
export function createServices({ apiUrl }: { apiUrl: string }): Services {
  // Otherwise the build would start, and report every request as a lost connection.
  if (apiUrl === '' && Platform.OS !== 'web')
    throw new Error('EXPO_PUBLIC_API_URL must be set when a phone build is bundled');
  return {
    appInfo: getAppInfo(apiUrl),
    store: createStoreServices({ apiUrl }),
    cameraPermission: createPermission(
      Camera.getCameraPermissionsAsync,
      Camera.requestCameraPermissionsAsync,
    ),
    gallery,
    preparePhoto,
    location,
    mapTiles: createMapTiles(apiUrl, tileStorage),
    encyclopedia: addPhotoCache(createEolClient('https://eol.org')),
    playAnswerHaptic,
    openUrl: (url) => Linking.openURL(url),
    openSystemSettings: Platform.OS === 'web' ? undefined : openSettings,
    storageMonitor: createStorageMonitor(),
  };
}
