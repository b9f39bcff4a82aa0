import { preprocessImage, type ResizeOptions, type RgbImage } from '@leafmark/domain/preprocessing';
import sharp, { type Sharp } from 'sharp';
import { openPhoto } from '../photos/openPhoto.ts';
import { PhotoDecodeError } from './recognizer.ts';

export const INPUT_SIZE_PX = 224;

async function readPixels(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

async function decodePhoto(photo: Uint8Array): Promise<RgbImage> {
  try {
    return await readPixels(openPhoto(photo).flatten({ background: 'white' }).toColorspace('srgb'));
  } catch (cause) {
    throw new PhotoDecodeError('photo has corrupt or truncated pixel data', { cause });
  }
}

function resizeWithSharp({ data, width, height }: RgbImage, { region, longEdgePx, kernel }: ResizeOptions) {
  return readPixels(
    sharp(data, { raw: { width, height, channels: 3 } })
      .extract(region)
      .resize(longEdgePx, longEdgePx, { fit: 'inside', kernel }),
  );
}

/** Decodes `photo` and returns the encoder's input: see `preprocessImage`. */
export async function preprocessPhoto(photo: Uint8Array, inputSizePx = INPUT_SIZE_PX): Promise<Uint8Array> {
  return preprocessImage(await decodePhoto(photo), inputSizePx, resizeWithSharp);
}
