import { CAMERA_JPEG_QUALITY, type CaptureCameraImage } from './cameraImage';

export const captureCameraImage: CaptureCameraImage = async (camera) =>
  (await camera?.takePictureAsync({ quality: CAMERA_JPEG_QUALITY }))?.uri;
