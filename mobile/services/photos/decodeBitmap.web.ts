import type { Bitmap, DecodeBitmap } from './bitmap';
import { createCanvasContext, decodeImageFile } from './decodeImageFile';

// expo-image-manipulator resamples in JavaScript on the main thread; these calls run in the browser's codecs.
function wrapBitmap(image: ImageBitmap): Bitmap {
  return {
    width: image.width,
    height: image.height,
    async transform({ originX, originY, width, height }, outputSize) {
      const options = {
        resizeWidth: outputSize.width,
        resizeHeight: outputSize.height,
        resizeQuality: 'high',
      } as const;
      return wrapBitmap(await createImageBitmap(image, originX, originY, width, height, options));
    },
    async encodeJpeg(quality) {
      const context = createCanvasContext(image.width, image.height);
      // JPEG has no alpha channel, and transparent pixels would encode as black.
      context.fillStyle = 'white';
      context.fillRect(0, 0, image.width, image.height);
      context.drawImage(image, 0, 0);

      const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality });
      const uri = URL.createObjectURL(blob);
      return { uri, byteCount: blob.size, discard: () => URL.revokeObjectURL(uri) };
    },
    release: () => image.close(),
  };
}

export const decodeBitmap: DecodeBitmap = async (uri) => {
  const response = await fetch(uri);
  return wrapBitmap(await decodeImageFile(await response.blob()));
};
