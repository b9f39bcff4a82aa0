import { findLeafBounds, type Bounds, type RgbImage } from './leafRegion.ts';

/** In pixels. */
interface Region {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface ResizeOptions {
  region: Region;
  /** The result keeps the aspect ratio of `region`. */
  longEdgePx: number;
  kernel: 'linear' | 'lanczos3';
}

type ResizeImage = (image: RgbImage, options: ResizeOptions) => RgbImage | Promise<RgbImage>;

const THUMBNAIL_SIZE_PX = 128;
const MARGIN_FACTOR = 1.1;
const MAX_ZOOM = 6;
const TARGET_HIGHLIGHT_LEVEL = 235;
const MAX_EXPOSURE_GAIN = 2.5;
const MAX_PLAIN_BORDER_DEVIATION = 28;
const MIN_PLAIN_BORDER_FRACTION = 0.7;

/** The square around `bounds`, of at most `maxSidePx`, shifted and then clipped to fit the image. */
function computeCropRegion(
  { left, top, right, bottom }: Bounds,
  { width, height }: RgbImage,
  maxSidePx: number,
): Region {
  const leafSize = Math.max((right - left) * width, (bottom - top) * height);
  const side = Math.min(
    maxSidePx,
    Math.ceil(Math.max(leafSize * MARGIN_FACTOR, Math.max(width, height) / MAX_ZOOM)),
  );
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

function getBorderPixels({ data, width, height }: RgbImage): Uint8Array[] {
  const indexes: number[] = [];
  for (let x = 0; x < width; x++) indexes.push(x, (height - 1) * width + x);
  for (let y = 0; y < height; y++) indexes.push(y * width, (y + 1) * width - 1);
  return indexes.map((index) => data.subarray(index * 3, index * 3 + 3));
}

function getMedianColor(pixels: Uint8Array[]): Uint8Array {
  return Uint8Array.from([0, 1, 2], (channel) => {
    const levels = Uint8Array.from(pixels, (pixel) => pixel[channel]!);
    return getQuantile(levels, 0.5);
  });
}

function hasPlainBorder(image: RgbImage): boolean {
  const pixels = getBorderPixels(image);
  const color = getMedianColor(pixels);
  const plainPixels = pixels.filter((pixel) =>
    pixel.every((level, channel) => Math.abs(level - color[channel]!) <= MAX_PLAIN_BORDER_DEVIATION),
  );
  return plainPixels.length >= pixels.length * MIN_PLAIN_BORDER_FRACTION;
}

function padToSquare(image: RgbImage, sizePx: number): Uint8Array {
  const { data, width, height } = image;
  const borderColor = getMedianColor(getBorderPixels(image));
  const square = new Uint8Array(sizePx * sizePx * 3);
  for (let index = 0; index < square.length; index++) square[index] = borderColor[index % 3]!;
  const left = (sizePx - width) >> 1;
  const top = (sizePx - height) >> 1;
  for (let y = 0; y < height; y++) {
    square.set(data.subarray(y * width * 3, (y + 1) * width * 3), ((top + y) * sizePx + left) * 3);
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
 * Returns the encoder's input: `inputSizePx` square, interleaved RGB, zoomed in on the leaf.
 * Training, the server and the device all call this function, so a change here requires rebuilding the models.
 */
export async function preprocessImage(
  image: RgbImage,
  inputSizePx: number,
  resizeImage: ResizeImage,
): Promise<Uint8Array> {
  const thumbnail = await resizeImage(image, {
    region: { left: 0, top: 0, width: image.width, height: image.height },
    longEdgePx: THUMBNAIL_SIZE_PX,
    kernel: 'linear',
  });
  // A leaf on a plain background is padded, to keep its outline. Scenery is cropped, to keep its detail.
  const maxSidePx = hasPlainBorder(thumbnail) ? Infinity : Math.min(image.width, image.height);
  const leaf = await resizeImage(image, {
    region: computeCropRegion(findLeafBounds(thumbnail), image, maxSidePx),
    longEdgePx: inputSizePx,
    kernel: 'lanczos3',
  });
  return correctExposure(padToSquare(leaf, inputSizePx));
}
