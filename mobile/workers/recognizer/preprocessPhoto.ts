import resize, { initResize } from '@jsquash/resize';
import resizeWasm from '@jsquash/resize/lib/resize/pkg/squoosh_resize_bg.wasm?binary';
import { preprocessImage, type ResizeOptions, type RgbImage } from '@leafmark/domain/preprocessing';

function dropAlpha({ data, width, height }: ImageData): RgbImage {
  const rgb = new Uint8Array(width * height * 3);
  for (let source = 0, target = 0; target < rgb.length; source += 4, target += 3) {
    rgb[target] = data[source]!;
    rgb[target + 1] = data[source + 1]!;
    rgb[target + 2] = data[source + 2]!;
  }
  return { data: rgb, width, height };
}

function extractRegion({ data, width }: RgbImage, region: ResizeOptions['region']): ImageData {
  const rgba = new Uint8ClampedArray(region.width * region.height * 4);
  for (let y = 0, target = 0; y < region.height; y++) {
    let source = ((region.top + y) * width + region.left) * 3;
    for (let x = 0; x < region.width; x++, source += 3, target += 4) {
      rgba[target] = data[source]!;
      rgba[target + 1] = data[source + 1]!;
      rgba[target + 2] = data[source + 2]!;
    }
  }
  return new ImageData(rgba, region.width, region.height);
}

/** Uses the server's kernels: the canvas's own scaling differs enough to change the top species. */
async function resizeImage(image: RgbImage, { region, longEdgePx, kernel }: ResizeOptions) {
  await initResize(resizeWasm);
  const scale = longEdgePx / Math.max(region.width, region.height);
  return dropAlpha(
    await resize(extractRegion(image, region), {
      width: Math.max(1, Math.round(region.width * scale)),
      height: Math.max(1, Math.round(region.height * scale)),
      method: kernel === 'linear' ? 'triangle' : kernel,
      premultiply: false,
      linearRGB: false,
    }),
  );
}

export async function decodePhoto(photo: Blob): Promise<RgbImage> {
  const bitmap = await createImageBitmap(photo);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context for a ${width}x${height} canvas`);
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  return dropAlpha(context.getImageData(0, 0, width, height));
}

export function createEncoderInput(image: RgbImage, inputSizePx: number): Promise<Uint8Array> {
  return preprocessImage(image, inputSizePx, resizeImage);
}
