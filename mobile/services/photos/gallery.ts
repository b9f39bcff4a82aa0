import type { ExifTags } from '@leafmark/domain/photo';
import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import { UnreadableImageError } from './preparePhoto';
import { readExifTags } from './readExifTags';

export interface GalleryPhoto {
  uri: string;
  exifTags: ExifTags;
}

export interface Gallery {
  /** Resolves to undefined if the user cancels. */
  pickPhoto(): Promise<GalleryPhoto | undefined>;
  /** Returns, once, the photo that was chosen while Android had destroyed the app's activity. */
  recoverPhoto(): Promise<GalleryPhoto | undefined>;
}

async function readPickerResult({ assets }: ImagePickerResult): Promise<GalleryPhoto | undefined> {
  const asset = assets?.[0];
  return asset && { uri: asset.uri, exifTags: await readExifTags(asset) };
}

export const gallery: Gallery = {
  async pickPhoto() {
    const result = await launchImageLibraryAsync({ mediaTypes: ['images'], exif: true }).catch(
      (cause: unknown) => {
        throw new UnreadableImageError('The image picker rejected the file', { cause });
      },
    );
    return readPickerResult(result);
  },
  async recoverPhoto() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? readPickerResult(result) : undefined;
  },
};
