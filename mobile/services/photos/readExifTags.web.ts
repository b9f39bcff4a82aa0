import type { ExifTags } from '@leafmark/domain/photo';
import type { ImagePickerAsset } from 'expo-image-picker';

/** The web picker returns no EXIF, so the tags are read from the file. */
export async function readExifTags(asset: ImagePickerAsset): Promise<ExifTags> {
  const [{ load }, response] = await Promise.all([import('exifreader'), fetch(asset.uri)]);
  const bytes = await response.arrayBuffer();
  try {
    const { exif, gps } = load(bytes, { expanded: true });
    return {
      DateTimeOriginal: exif?.DateTimeOriginal?.description,
      DateTimeDigitized: exif?.DateTimeDigitized?.description,
      OffsetTimeOriginal: exif?.OffsetTimeOriginal?.description,
      GPSLatitude: gps?.Latitude,
      GPSLongitude: gps?.Longitude,
      GPSHPositioningError: Number(exif?.GPSHPositioningError?.description),
    };
  } catch {
    // `load` throws for a file with no metadata, which can still be a usable photo.
    return {};
  }
}
