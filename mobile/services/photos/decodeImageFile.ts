// For browsers, which do not all decode HEIC or apply a WebP's orientation.
import { HEIC_WORKER_PATH } from '../../workers/paths';
import { readTags } from './readTags';

const HEIC_HEADER = /^.{4}ftyp(hei|hev|mif1|msf1)/s;
const EXTENDED_WEBP_HEADER = /^RIFF.{4}WEBPVP8X/s;
const WEBP_FLAGS_OFFSET = 20;
const WEBP_EXIF_FLAG = 0x08;
/** The 2x2 matrix that makes an image upright, by EXIF orientation. */
const ORIENTATION_MATRICES: Record<number, [number, number, number, number]> = {
  2: [-1, 0, 0, 1],
  3: [-1, 0, 0, -1],
  4: [1, 0, 0, -1],
  5: [0, 1, 1, 0],
  6: [0, 1, -1, 0],
  7: [0, -1, -1, 0],
  8: [0, -1, 1, 0],
};

export function createCanvasContext(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error(`No 2D context for a ${width}x${height} canvas`);
  return context;
}

/** The Worker is discarded afterwards, because a WebAssembly heap never shrinks. */
async function decodeHeic(file: Blob): Promise<ImageBitmap> {
  const worker = new Worker(`/${HEIC_WORKER_PATH}`);
  const pixels = await new Promise<ImageData>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<ImageData | string>) =>
      typeof data === 'string' ? reject(new Error(data)) : resolve(data);
    worker.onerror = ({ message }) => reject(new Error(message || `${HEIC_WORKER_PATH} did not load`));
    worker.postMessage(file);
  }).finally(() => worker.terminate());
  return createImageBitmap(pixels);
}

/** Clears the EXIF flag first, so that a browser that reads the orientation does not apply it too. */
async function decodeWebpWithExif(file: Blob, flags: number): Promise<ImageBitmap> {
  const { exif } = await readTags(() => file.arrayBuffer());
  const image = await createImageBitmap(
    new Blob([
      file.slice(0, WEBP_FLAGS_OFFSET),
      Uint8Array.of(flags & ~WEBP_EXIF_FLAG),
      file.slice(WEBP_FLAGS_OFFSET + 1),
    ]),
  );
  const matrix = ORIENTATION_MATRICES[Number(exif?.Orientation?.value)];
  if (!matrix) return image;

  const { width, height } = image;
  const context = matrix[0] === 0 ? createCanvasContext(height, width) : createCanvasContext(width, height);
  context.setTransform(...matrix, context.canvas.width / 2, context.canvas.height / 2);
  context.drawImage(image, -width / 2, -height / 2);
  image.close();
  return context.canvas.transferToImageBitmap();
}

/** Returns the upright image. The format is read from the content, never from a name or MIME type. */
export async function decodeImageFile(file: Blob): Promise<ImageBitmap> {
  const headerBytes = new Uint8Array(await file.slice(0, WEBP_FLAGS_OFFSET + 1).arrayBuffer());
  const header = String.fromCharCode(...headerBytes);
  const flags = headerBytes[WEBP_FLAGS_OFFSET] ?? 0;
  if (EXTENDED_WEBP_HEADER.test(header) && flags & WEBP_EXIF_FLAG) return decodeWebpWithExif(file, flags);
  // Safari decodes HEIC itself.
  if (HEIC_HEADER.test(header)) return createImageBitmap(file).catch(() => decodeHeic(file));
  return createImageBitmap(file);
}
