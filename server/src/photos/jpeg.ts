import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX } from '@leafmark/domain/limits';
import sharp from 'sharp';
import { ApiError } from '../apiError.ts';
import { openPhoto } from './openPhoto.ts';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const ENCODE_QUALITIES = [88, 75, 55, 35, 15];

export function throwCorruptPhoto(cause: unknown): never {
  throw new ApiError('photo_corrupt', 'photo is a corrupt or truncated JPEG', { cause });
}

/** Checks the format and dimensions without decoding pixels. */
export async function validateJpegHeader(photo: Buffer): Promise<void> {
  if (!photo.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError('photo_not_jpeg', 'photo must be a JPEG');
  }
  const { width, height } = await sharp(photo, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(throwCorruptPhoto);
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PX) {
    throw new ApiError(
      'photo_too_large',
      `photo is ${width} x ${height} px; the limit is ${MAX_PHOTO_EDGE_PX} px on the long side`,
    );
  }
}

/** Re-encodes the upright pixels, which drops EXIF, XMP, comments, thumbnails and trailing data. */
export async function stripJpegMetadata(photo: Buffer): Promise<Buffer> {
  for (const quality of ENCODE_QUALITIES) {
    const jpeg = await openPhoto(photo).jpeg({ quality }).toBuffer().catch(throwCorruptPhoto);
    if (jpeg.length <= MAX_PHOTO_BYTES) return jpeg;
  }
  throw new ApiError('photo_too_large', `photo exceeds ${MAX_PHOTO_BYTES} bytes after re-encoding`);
}
