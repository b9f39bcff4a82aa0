// Entry point of a Worker that answers one HEIC file with its upright pixels, or with an error message.
import decodeHeic from 'heic-decode';

/** Not an ImageBitmap, which WebKit may turn black when the Worker that created it is terminated. */
async function decodeFile(file: Blob): Promise<ImageData> {
  const { data, width, height } = await decodeHeic({ buffer: new Uint8Array(await file.arrayBuffer()) });
  return new ImageData(data as ImageDataArray, width, height);
}

self.onmessage = ({ data }: MessageEvent<Blob>) =>
  decodeFile(data).then(
    (pixels) => self.postMessage(pixels, { transfer: [pixels.data.buffer] }),
    (error: unknown) => self.postMessage(String(error)),
  );
