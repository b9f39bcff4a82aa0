import type { CameraView } from 'expo-camera';
import type { View } from 'react-native';

/** The original is encoded again after cropping, so it must lose little. */
export const CAMERA_JPEG_QUALITY = 0.95;

/** Resolves to a temporary JPEG's URI. `container` is an ancestor of `camera`. */
export type CaptureCameraImage = (
  camera: CameraView | null,
  container: View | null,
) => Promise<string | undefined>;
