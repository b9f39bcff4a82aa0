import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { location, type LocationService } from './location';
import { createPermission, type Permission } from './permission';
import { gallery, type Gallery } from './photos/gallery';
import { preparePhoto } from './photos/preparePhoto';
import { createStorageMonitor } from './storageMonitor/createStorageMonitor';
import type { StorageMonitor } from './storageMonitor/types';

/** The services that must exist before the core has loaded. */
export interface CaptureServices {
  cameraPermission: Permission;
  gallery: Gallery;
  preparePhoto: typeof preparePhoto;
  location: LocationService;
  /** Undefined on web, where a page cannot open the browser's settings. */
  openSystemSettings?: () => Promise<void>;
  /** Undefined on phones, which never evict an app's data. */
  storageMonitor?: StorageMonitor;
}

export const captureServices: CaptureServices = {
  cameraPermission: createPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  gallery,
  preparePhoto,
  location,
  openSystemSettings: Platform.OS === 'web' ? undefined : openSettings,
  storageMonitor: createStorageMonitor(),
};
