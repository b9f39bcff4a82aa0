// Entry point of a Worker that answers one HEIC file with its upright pixels, or with an error message.
import decodeHeic from 'heic-decode';

async function decodeFile(file: Blob): Promise<ImageBitmap> {
  const { data, width, height } = await decodeHeic({ buffer: new Uint8Array(await file.arrayBuffer()) });
  return createImageBitmap(new ImageData(data as ImageDataArray, width, height));
}

self.onmessage = ({ data }: MessageEvent<Blob>) =>
  decodeFile(data).then(
    (bitmap) => self.postMessage(bitmap, { transfer: [bitmap] }),
    (error: unknown) => self.postMessage(String(error)),
  );
