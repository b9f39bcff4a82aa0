import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { location, type LocationService } from './location';
import { createPermission, type Permission } from './permission';
import { gallery, type Gallery } from './photos/gallery';
import { preparePhoto } from './photos/preparePhoto';

/** The services that the first screen uses before the core has loaded. */
export interface CaptureServices {
  cameraPermission: Permission;
  gallery: Gallery;
  preparePhoto: typeof preparePhoto;
  location: LocationService;
  /** Undefined on web, where a page cannot open the browser's settings. */
  openSystemSettings?: () => Promise<void>;
}

export const captureServices: CaptureServices = {
  cameraPermission: createPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  gallery,
  preparePhoto,
  location,
  openSystemSettings: Platform.OS === 'web' ? undefined : openSettings,
};
