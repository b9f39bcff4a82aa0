import sharp, { type Region, type Sharp } from 'sharp';
import { findLeafBounds, type Bounds, type RgbImage } from './leafRegion.ts';
import { PhotoDecodeError } from './recognizer.ts';

export const INPUT_SIZE_PX = 224;

const THUMBNAIL_SIZE_PX = 128;
const MARGIN_FACTOR = 1.1;
const MAX_ZOOM = 6;
const TARGET_HIGHLIGHT_LEVEL = 235;
const MAX_EXPOSURE_GAIN = 2.5;

async function readPixels(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

function createPipeline({ data, width, height }: RgbImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

async function decodePhoto(photo: Uint8Array): Promise<RgbImage> {
  try {
    return await readPixels(sharp(photo).autoOrient().flatten({ background: 'white' }).toColorspace('srgb'));
  } catch (cause) {
    throw new PhotoDecodeError('photo has corrupt or truncated pixel data', { cause });
  }
}

/** The square around `bounds`, shifted and then clipped to fit the image. */
function computeCropRegion({ left, top, right, bottom }: Bounds, { width, height }: RgbImage): Region {
  const leafSize = Math.max((right - left) * width, (bottom - top) * height);
  const side = Math.ceil(Math.max(leafSize * MARGIN_FACTOR, Math.max(width, height) / MAX_ZOOM));
  const getStart = (center: number, limit: number) =>
    Math.max(0, Math.min(limit - side, Math.round(center * limit - side / 2)));
  return {
    left: getStart((left + right) / 2, width),
    top: getStart((top + bottom) / 2, height),
    width: Math.min(side, width),
    height: Math.min(side, height),
  };
}

function getQuantile(levels: Uint8Array, fraction: number): number {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < levels.length; index++) histogram[levels[index]!]!++;
  let remaining = levels.length * fraction;
  return histogram.findIndex((count) => (remaining -= count) <= 0);
}

function getBorderColor({ data, width, height }: RgbImage): Uint8Array {
  const indexes: number[] = [];
  for (let x = 0; x < width; x++) indexes.push(x, (height - 1) * width + x);
  for (let y = 0; y < height; y++) indexes.push(y * width, (y + 1) * width - 1);
  return Uint8Array.from([0, 1, 2], (channel) => {
    const levels = Uint8Array.from(indexes, (index) => data[index * 3 + channel] ?? 0);
    return getQuantile(levels, 0.5);
  });
}

function padToSquare(image: RgbImage): Uint8Array {
  const { data, width, height } = image;
  const square = Buffer.alloc(INPUT_SIZE_PX * INPUT_SIZE_PX * 3, getBorderColor(image));
  const left = (INPUT_SIZE_PX - width) >> 1;
  const top = (INPUT_SIZE_PX - height) >> 1;
  for (let y = 0; y < height; y++) {
    square.set(data.subarray(y * width * 3, (y + 1) * width * 3), ((top + y) * INPUT_SIZE_PX + left) * 3);
  }
  return square;
}

/** Cameras expose white paper as grey, which leaves the leaf on it nearly black. */
function correctExposure(pixels: Uint8Array): Uint8Array {
  const gain = Math.min(MAX_EXPOSURE_GAIN, TARGET_HIGHLIGHT_LEVEL / getQuantile(pixels, 0.99));
  if (gain <= 1) return pixels;
  const corrected = new Uint8Array(pixels.length);
  for (let index = 0; index < pixels.length; index++) corrected[index] = Math.min(255, pixels[index]! * gain);
  return corrected;
}

/**
 * Returns the encoder's input: `INPUT_SIZE_PX` square, interleaved RGB, zoomed in on the leaf.
 * Training calls this function too, so a change here requires rebuilding the models.
 */
export async function preprocessPhoto(photo: Uint8Array): Promise<Uint8Array> {
  const image = await decodePhoto(photo);
  const thumbnail = await readPixels(
    createPipeline(image).resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, { fit: 'inside', kernel: 'linear' }),
  );
  const leaf = await readPixels(
    createPipeline(image)
      .extract(computeCropRegion(findLeafBounds(thumbnail), image))
      .resize(INPUT_SIZE_PX, INPUT_SIZE_PX, { fit: 'inside' }),
  );
  return correctExposure(padToSquare(leaf));
}
