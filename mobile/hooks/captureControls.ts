import type { Viewfinder } from '@leafmark/domain/photo';
import { GalleryError } from '../services/photos/gallery';
import { UnreadableImageError } from '../services/photos/preparePhoto';
import { runWithTimeout } from '../services/runWithTimeout';
import { describeError } from '../store/core/errors';
import { showToast } from './showToast';

/** Android's camera never answers while another app holds it. */
const SHUTTER_TIMEOUT_MS = 10_000;

/** Resolves to the photo's URI. */
type TakePicture = () => Promise<string | undefined>;

/** What a camera screen does with the shutter and the gallery button. */
export interface CaptureControls {
  captureFromCamera: (takePicture: TakePicture, viewfinder: Viewfinder) => void;
  importFromGallery: () => void;
  isBusy: boolean;
  /** Present while several photos are being imported, or one waits for the core. */
  progressLabel?: string;
}

class CameraError extends Error {}

export async function takePictureWithTimeout(takePicture: TakePicture): Promise<string> {
  const uri = await runWithTimeout(SHUTTER_TIMEOUT_MS, takePicture).catch(() => undefined);
  if (uri === undefined)
    throw new CameraError(`The camera returned no photo within ${SHUTTER_TIMEOUT_MS} ms`);
  return uri;
}

export function describeCaptureError(error: unknown): [title: string, message: string] {
  if (error instanceof CameraError)
    return [
      'The camera didn’t take the photo',
      'Another app may be using it. Wait a moment, then try again.',
    ];
  if (error instanceof UnreadableImageError)
    return ['That file isn’t a photo Leafmark can open', 'Choose a JPEG, HEIC, PNG or WebP picture.'];
  if (error instanceof GalleryError)
    return ['Couldn’t open that photo', 'If it is stored in the cloud, it needs a connection.'];
  return ['That wasn’t saved', describeError(error)];
}

export function showCaptureError(error: unknown): void {
  showToast('error', ...describeCaptureError(error));
}
