import { CAMERA_JPEG_QUALITY, type CaptureCameraImage } from './cameraImage';
import { createCanvasContext } from './decodeImageFile';

/**
 * expo-camera's own capture requires `HAVE_ENOUGH_DATA`. Chromium reports that before playback, while its frames are
 * black, and WebKitGTK never does.
 */
export const captureCameraImage: CaptureCameraImage = async (_camera, container) => {
  const video = (container as HTMLElement | null)?.querySelector('video');
  if (!video) return undefined;
  if (video.paused || video.readyState < video.HAVE_CURRENT_DATA)
    await new Promise((resolve) => video.addEventListener('playing', resolve, { once: true }));
  const context = createCanvasContext(video.videoWidth, video.videoHeight);
  context.drawImage(video, 0, 0);
  const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: CAMERA_JPEG_QUALITY });
  return URL.createObjectURL(blob);
};
