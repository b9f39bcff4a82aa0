import type { ExifTags } from '@leafmark/domain/photo';
import type { ImagePickerAsset } from 'expo-image-picker';

export function readExifTags(asset: ImagePickerAsset): Promise<ExifTags> {
  return Promise.resolve(asset.exif ?? {});
}
