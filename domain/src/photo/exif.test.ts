import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { parseExifPosition, parseExifTime } from './exif.ts';

const now = new Date('2026-10-01T12:00:00Z');

beforeAll(() => void vi.stubEnv('TZ', 'Europe/London'));
afterAll(() => void vi.unstubAllEnvs());

it.each([
  [{ DateTimeOriginal: '2026:07:02 00:30:00' }, '2026-07-01T23:30:00.000Z', 60],
  [{ DateTimeDigitized: '2026:01:02 00:30:00' }, '2026-01-02T00:30:00.000Z', 0],
  [
    { DateTimeOriginal: '2026:07:02 22:00:00', OffsetTimeOriginal: '-03:30' },
    '2026-07-03T01:30:00.000Z',
    -210,
  ],
])('keeps the local time of %o', (tags, capturedAt, utcOffsetMinutes) => {
  expect(parseExifTime(tags, now)).toEqual({ capturedAt, utcOffsetMinutes });
});

it.each([
  undefined,
  '0000:00:00 00:00:00',
  '    :  :     :  :  ',
  '2026:02:31 10:00:00',
  '1970:01:01 00:00:00',
  '2036:01:01 10:00:00',
])('reads %j as no date', (DateTimeOriginal) => {
  expect(parseExifTime({ DateTimeOriginal }, now)).toBeUndefined();
});

it.each([
  ['unsigned west', { GPSLatitude: 51.5, GPSLongitude: 2.6, GPSLongitudeRef: 'W' }, { lat: 51.5, lng: -2.6 }],
  ['signed west', { GPSLatitude: 51.5, GPSLongitude: -2.6, GPSLongitudeRef: 'W' }, { lat: 51.5, lng: -2.6 }],
  ['the prime meridian', { GPSLatitude: 51.5, GPSLongitude: 0, GPSLongitudeRef: 'W' }, { lat: 51.5, lng: 0 }],
  [
    'an accuracy',
    { GPSLatitude: 52, GPSLongitude: 1, GPSHPositioningError: 4.5 },
    { lat: 52, lng: 1, accuracyM: 4.5 },
  ],
  ['(0, 0)', { GPSLatitude: 0, GPSLongitude: 0 }, undefined],
  ['NaN', { GPSLatitude: NaN, GPSLongitude: NaN }, undefined],
  ['out of range', { GPSLatitude: 95, GPSLongitude: 1 }, undefined],
  ['no tags', {}, undefined],
])('parses a position with %s', (_title, tags, expected) => {
  expect(parseExifPosition(tags)).toEqual(expected);
});
