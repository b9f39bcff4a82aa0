import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { GoogleMap } from './GoogleMap';
import { OutlineMap } from './OutlineMap';
import type { FindMapProps } from './types';

/** The Google map view crashes in a build without a key, which gets the bundled outline instead. */
export function FindMap(props: FindMapProps) {
  const hasKey = Constants.expoConfig?.extra?.hasGoogleMapsKey as Record<string, boolean> | undefined;
  return hasKey?.[Platform.OS] ? <GoogleMap {...props} /> : <OutlineMap {...props} />;
}
