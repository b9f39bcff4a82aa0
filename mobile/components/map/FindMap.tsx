import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { GoogleMap } from './GoogleMap';
import type { FindMapProps } from './types';
import { WebViewMap } from './WebViewMap';

/** The Google map view crashes in a build without a key, which gets the web app's map instead. */
export function FindMap(props: FindMapProps) {
  const hasKey = Constants.expoConfig?.extra?.hasGoogleMapsKey as Record<string, boolean> | undefined;
  return hasKey?.[Platform.OS] ? <GoogleMap {...props} /> : <WebViewMap {...props} />;
}

/** A phone build already holds the map's code. */
export function preloadMap(): void {}
