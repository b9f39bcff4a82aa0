import { parseExifPosition } from '@leafmark/domain/photo';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { gallery } from './gallery';
import { UnreadableImageError } from './preparePhoto';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('./decodeBitmap', () => ({}));

const PHOTO_URI = 'file:///cache/ImagePicker/leaf.jpg';

const createPickerResult = (exif) => ({ canceled: false, assets: [{ uri: PHOTO_URI, exif }] });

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
])('reads the position of a photo with %s', async (_description, exif, expectedPosition) => {
  launchImageLibraryAsync.mockImplementation(async (options) =>
    createPickerResult(options.exif ? exif : null),
  );
  const { uri, exifTags } = await gallery.pickPhoto();
  expect([uri, parseExifPosition(exifTags)]).toEqual([PHOTO_URI, expectedPosition]);
});

it('returns nothing when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await gallery.pickPhoto()).toBeUndefined();
});

it('reports a file that the picker rejects as unreadable', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));
  await expect(gallery.pickPhoto()).rejects.toBeInstanceOf(UnreadableImageError);
});

it.each([
  ['a photo', createPickerResult(null), { uri: PHOTO_URI, exifTags: {} }],
  ['an error', { code: 'ERR_PICKER', message: 'Failed' }, undefined],
  ['null', null, undefined],
])('recovers after a restart when the pending result is %s', async (_description, result, expectedPhoto) => {
  getPendingResultAsync.mockResolvedValue(result);
  expect(await gallery.recoverPhoto()).toEqual(expectedPhoto);
});
