import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import type { Bitmap, DecodeBitmap } from './bitmap';

async function renderBitmap(context: ImageManipulatorContext): Promise<Bitmap> {
  const image = await context.renderAsync().finally(() => context.release());
  return {
    width: image.width,
    height: image.height,
    transform: (crop, outputSize) =>
      renderBitmap(ImageManipulator.manipulate(image).crop(crop).resize(outputSize)),
    async encodeJpeg(quality) {
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      const file = new File(uri);
      return { uri, byteCount: file.size, discard: () => file.delete() };
    },
    release: () => image.release(),
  };
}

/** The native decoders read HEIC and apply the EXIF orientation. */
export const decodeBitmap: DecodeBitmap = async (uri) => renderBitmap(ImageManipulator.manipulate(uri));
