import { Linking } from 'react-native';
import { getAppInfo, type AppInfo } from './appInfo';
import { captureServices, type CaptureServices } from './captureServices';
import { createStoreServices } from './createStoreServices';
import { addPhotoCache } from './encyclopedia/addPhotoCache';
import { createEolClient } from './encyclopedia/eolClient';
import type { Encyclopedia } from './encyclopedia/types';
import { playAnswerHaptic } from './haptics';
import { createMapTiles } from './mapTiles/createMapTiles';
import { tileStorage } from './mapTiles/tileStorage';
import type { MapTiles } from './mapTiles/types';
import type { StoreServices } from './storeServices';

export interface Services extends CaptureServices {
  appInfo: AppInfo;
  store: StoreServices;
  mapTiles: MapTiles;
  encyclopedia: Encyclopedia;
  playAnswerHaptic: typeof playAnswerHaptic;
  openUrl: (url: string) => Promise<unknown>;
}

/** An empty `apiUrl` means the origin that served the web app. */
export function createServices({ apiUrl }: { apiUrl: string }): Services {
  return {
    ...captureServices,
    appInfo: getAppInfo(apiUrl),
    store: createStoreServices({ apiUrl }),
    mapTiles: createMapTiles(apiUrl, tileStorage),
    encyclopedia: addPhotoCache(createEolClient('https://eol.org')),
    playAnswerHaptic,
    openUrl: (url) => Linking.openURL(url),
  };
}
