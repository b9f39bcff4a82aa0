import type { Position } from '@leafmark/domain/location';
import { parseExifPosition, parseExifTime, type CaptureTime } from '@leafmark/domain/photo';
import { imagePicker } from './imagePicker';
import type { PickedImage } from './picker';

export interface GalleryPhoto {
  /** Not decoded yet: `preparePhoto` rejects if it is no image. */
  uri: string;
  /** Undefined if the file does not say when it was taken. */
  captureTime: CaptureTime | undefined;
  position: Position | undefined;
}

/** The picker did not open, or could not deliver the selection, such as a cloud photo with no connection. */
export class GalleryError extends Error {}

/** Both methods reject with GalleryError. */
export interface Gallery {
  /** Resolves to no photos only if the user cancels. */
  pickPhotos(options: { allowsMultipleSelection: boolean }): Promise<GalleryPhoto[]>;
  /** Returns, once, the photos that were chosen while Android had destroyed the app's activity. */
  recoverPhotos(): Promise<GalleryPhoto[]>;
}

async function readSelection(selection: Promise<PickedImage[]>): Promise<GalleryPhoto[]> {
  const images = await selection.catch((cause: unknown) => {
    throw new GalleryError('The image picker failed', { cause });
  });
  const now = new Date();
  return images.map(({ uri, tagSets }) => ({
    uri,
    captureTime: tagSets.map((tags) => parseExifTime(tags, now)).find(Boolean),
    position: tagSets.map(parseExifPosition).find(Boolean),
  }));
}

export const gallery: Gallery = {
  pickPhotos: ({ allowsMultipleSelection }) => readSelection(imagePicker.pickImages(allowsMultipleSelection)),
  recoverPhotos: () => readSelection(imagePicker.recoverImages()),
};
