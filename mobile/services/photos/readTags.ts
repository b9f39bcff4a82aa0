import type { ExifTags } from '@leafmark/domain/photo';
import type { ExpandedTags } from 'exifreader';

type ReadBytes = () => Promise<ArrayBuffer>;

/** For XMP, where there is no global `DOMParser`. */
interface XmlParser {
  parseFromString(text: string, mimeType: string): unknown;
}

export const loadExifReader = () => import('exifreader');

/** A file with no readable metadata gives no tags: it can still be a usable photo. */
export async function readTags(readBytes: ReadBytes, domParser?: XmlParser): Promise<ExpandedTags> {
  const { load } = await loadExifReader();
  try {
    // `async` adds the compressed metadata of a PNG.
    return await load(await readBytes(), {
      async: true,
      expanded: true,
      domParser,
      excludeTags: { mpf: true },
    });
  } catch {
    return {};
  }
}

/** libvips writes a PNG's XMP to a zTXt chunk, which ExifReader returns as text. */
async function parsePngXmp({ png }: ExpandedTags, domParser?: XmlParser): Promise<ExpandedTags['xmp']> {
  const text = (png as Record<string, { value: string }> | undefined)?.['XML:com.adobe.xmp']?.value;
  if (!text) return undefined;
  const sidecar = new TextEncoder().encode(`<?xpacket begin=""?>${text}`);
  return (await readTags(() => Promise.resolve(sidecar.buffer), domParser)).xmp;
}

/** Returns the file's EXIF tags, then its XMP tags. */
export async function readTagSets(readBytes: ReadBytes, domParser?: XmlParser): Promise<ExifTags[]> {
  const tags = await readTags(readBytes, domParser);
  const { exif = {}, gps } = tags;
  const xmp = tags.xmp ?? (await parsePngXmp(tags, domParser));
  const xmpTags = Object.fromEntries(Object.entries(xmp ?? {}).map(([name, tag]) => [name, tag.value]));
  const exifTags = {
    DateTimeOriginal: exif.DateTimeOriginal?.description,
    DateTimeDigitized: exif.DateTimeDigitized?.description,
    OffsetTimeOriginal: exif.OffsetTimeOriginal?.description,
    OffsetTimeDigitized: exif.OffsetTimeDigitized?.description,
    UserComment: xmpTags.UserComment,
    GPSLatitude: gps?.Latitude,
    GPSLatitudeRef: exif.GPSLatitudeRef?.value[0],
    GPSLongitude: gps?.Longitude,
    GPSLongitudeRef: exif.GPSLongitudeRef?.value[0],
    GPSHPositioningError: Number(exif.GPSHPositioningError?.description),
  };
  return [exifTags, xmpTags];
}
