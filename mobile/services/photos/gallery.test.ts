import { File } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { createXmpPacket } from '../../../test/support/xmpPacket';
import { gallery, GalleryError } from './gallery';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const PHOTO_URI = 'file:///cache/ImagePicker/leaf.jpg';

const createPickerResult = (exif) => ({ canceled: false, assets: [{ uri: PHOTO_URI, exif }] });
const pickPhotos = () => gallery.pickPhotos({ allowsMultipleSelection: true });
const setFileBytes = (bytes) =>
  File.mockImplementation(() => ({ arrayBuffer: async () => Uint8Array.from(bytes).buffer }));

beforeEach(() => setFileBytes([]));

it.each([
  [
    'unsigned degrees from iOS',
    { GPSLatitude: 51.5, GPSLongitude: 0.3, GPSLongitudeRef: 'W' },
    { lat: 51.5, lng: -0.3 },
  ],
  [
    'signed degrees from Android',
    { GPSLatitude: 51.5, GPSLongitude: -0.3, GPSLongitudeRef: 'W' },
    { lat: 51.5, lng: -0.3 },
  ],
  ['tags that Android has redacted', { GPSLatitude: 0, GPSLongitude: 0, GPSLongitudeRef: '' }, undefined],
  ['no EXIF data', null, undefined],
])('reads the position of a photo with %s', async (_description, exif, position) => {
  launchImageLibraryAsync.mockImplementation(async (options) =>
    createPickerResult(options.exif ? exif : null),
  );
  expect(await pickPhotos()).toEqual([{ uri: PHOTO_URI, captureTime: undefined, position }]);
});

it('reads a date and position that are only in XMP', async () => {
  const segment = Buffer.from(
    'http://ns.adobe.com/xap/1.0/\0' +
      createXmpPacket({
        'photoshop:DateCreated': '2024-07-02T00:30:00+01:00',
        'exif:GPSLatitude': '51,30.0N',
        'exif:GPSLongitude': '2,15.0W',
      }),
  );
  const segmentLength = segment.length + 2;
  setFileBytes([0xff, 0xd8, 0xff, 0xe1, segmentLength >> 8, segmentLength & 0xff, ...segment, 0xff, 0xd9]);
  launchImageLibraryAsync.mockResolvedValue(createPickerResult({}));
  expect(await pickPhotos()).toEqual([
    {
      uri: PHOTO_URI,
      captureTime: { capturedAt: '2024-07-01T23:30:00.000Z', utcOffsetMinutes: 60 },
      position: { lat: 51.5, lng: -2.25 },
    },
  ]);
});

it('returns several photos in the order of selection', async () => {
  const uris = ['file:///cache/second.jpg', 'file:///cache/first.jpg'];
  launchImageLibraryAsync.mockImplementation(async ({ allowsMultipleSelection }) => ({
    canceled: false,
    assets: uris.slice(0, allowsMultipleSelection ? 2 : 1).map((uri) => ({ uri })),
  }));
  expect((await pickPhotos()).map(({ uri }) => uri)).toEqual(uris);
});

it('returns no photos when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhotos()).toEqual([]);
});

it('rejects when the picker fails, also before a restart', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));
  getPendingResultAsync.mockResolvedValue({ code: 'ERR_PICKER', message: 'Failed' });
  await expect(pickPhotos()).rejects.toBeInstanceOf(GalleryError);
  await expect(gallery.recoverPhotos()).rejects.toBeInstanceOf(GalleryError);
});

it.each([
  ['a photo', createPickerResult(null), [{ uri: PHOTO_URI }]],
  ['null', null, []],
])('recovers after a restart when the pending result is %s', async (_description, result, expectedPhotos) => {
  getPendingResultAsync.mockResolvedValue(result);
  expect(await gallery.recoverPhotos()).toEqual(expectedPhotos);
});
