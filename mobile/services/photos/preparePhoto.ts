import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX } from '@leafmark/domain/limits';
import {
  limitLongEdge,
  mapFrameToPhoto,
  type CropRect,
  type Size,
  type Viewfinder,
} from '@leafmark/domain/photo';
import type { TemporaryPhoto } from '../storeServices';
import { deleteTemporaryFile } from '../temporaryFiles';
import type { Bitmap } from './bitmap';
import { decodeBitmap } from './decodeBitmap';

/** The file is not an image, or is in a format that this platform cannot decode. */
export class UnreadableImageError extends Error {}

const THUMBNAIL_EDGE_PX = 320;
/** Descending. The last fits even 1024 x 1024 px of noise into `MAX_PHOTO_BYTES`. */
const JPEG_QUALITIES = [0.85, 0.7, 0.5, 0.3, 0.1];

const getFullRect = ({ width, height }: Size): CropRect => ({ originX: 0, originY: 0, width, height });

async function consumeBitmap<Result>(
  pending: Promise<Bitmap>,
  consume: (bitmap: Bitmap) => Promise<Result>,
): Promise<Result> {
  const bitmap = await pending;
  return consume(bitmap).finally(() => bitmap.release());
}

function loadBitmap(uri: string): Promise<Bitmap> {
  return decodeBitmap(uri).catch((cause: unknown) => {
    throw new UnreadableImageError('Image decoding failed', { cause });
  });
}

async function encodeWithinLimit(bitmap: Bitmap): Promise<string> {
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await bitmap.encodeJpeg(quality);
    if (jpeg.byteCount <= MAX_PHOTO_BYTES) return jpeg.uri;
    jpeg.discard();
  }
  throw new RangeError(
    `${bitmap.width}x${bitmap.height} JPEG exceeds ${MAX_PHOTO_BYTES} bytes at every quality`,
  );
}

function encodeThumbnail(bitmap: Bitmap): Promise<string> {
  return consumeBitmap(
    bitmap.transform(getFullRect(bitmap), limitLongEdge(bitmap, THUMBNAIL_EDGE_PX)),
    encodeWithinLimit,
  );
}

export function createThumbnail(uri: string): Promise<string> {
  return consumeBitmap(loadBitmap(uri), encodeThumbnail);
}

/**
 * Makes an upright JPEG within the upload limits, cropped to the frame if there is a `viewfinder`.
 * Deletes the temporary file at `uri`, whose EXIF data can hold a position.
 */
export function preparePhoto(uri: string, viewfinder?: Viewfinder): Promise<TemporaryPhoto> {
  const resized = consumeBitmap(loadBitmap(uri), (original) => {
    const crop = viewfinder ? mapFrameToPhoto(viewfinder, original) : getFullRect(original);
    return original.transform(crop, limitLongEdge(crop, MAX_PHOTO_EDGE_PX));
  }).finally(() => deleteTemporaryFile(uri));
  return consumeBitmap(resized, async (bitmap) => ({
    uri: await encodeWithinLimit(bitmap),
    thumbnailUri: await encodeThumbnail(bitmap),
  }));
}
