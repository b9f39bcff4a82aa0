import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { parseExifPosition, parseExifTime } from './exif.ts';

const now = new Date('2026-10-01T12:00:00Z');

beforeAll(() => void vi.stubEnv('TZ', 'Europe/London'));
afterAll(() => void vi.unstubAllEnvs());

it.each([
  [{ DateTimeOriginal: '2026:07:02 00:30:00' }, '2026-07-01T23:30:00.000Z', 60],
  [
    { DateTimeOriginal: '0000:00:00 00:00:00', DateTimeDigitized: '2026:01:02 10:00:00' },
    '2026-01-02T10:00:00.000Z',
    0,
  ],
  [{ DateTimeOriginal: '2026:01:02 10:00:00 PM' }, '2026-01-02T22:00:00.000Z', 0],
  [{ DateCreated: '2026-01-02' }, '2026-01-02T12:00:00.000Z', 0],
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
  '2026:06:15 10:00',
  '2026/06/15 10:00:00',
  '2026.06.15 10.00.00',
  '2026-06-15T10:00:00.25',
  '2026: 6:15 10: 0: 0',
  '2026:06:15:10:00:00\0',
  '2026:06:15 10:00:00 am',
  '2026-06-15T10:00+01:00',
  '2026-06-15 10:00:00 +0100',
  '2026-06-15T09:00:00Z',
])('reads %j as 10:00 on 15 June', (DateTimeOriginal) => {
  expect(parseExifTime({ DateTimeOriginal }, now)).toEqual({
    capturedAt: '2026-06-15T09:00:00.000Z',
    utcOffsetMinutes: 60,
  });
});

it.each([
  { DateTime: '2026:06:15 10:00:00', ModifyDate: '2026-06-15T10:00:00' },
  { DateCreated: '2026-06-15T10:00:00', UserComment: 'Screenshot' },
])('finds no capture time in %o', (tags) => {
  expect(parseExifTime(tags, now)).toBeUndefined();
});

it.each([
  undefined,
  '2026:06:15 10:75:00',
  '06/07/2026 10:00',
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
  [
    'lower-case west',
    { GPSLatitude: 51.5, GPSLongitude: 2.6, GPSLongitudeRef: 'w' },
    { lat: 51.5, lng: -2.6 },
  ],
  [
    'west as a word',
    { GPSLatitude: 51.5, GPSLongitude: 2.6, GPSLongitudeRef: 'West' },
    { lat: 51.5, lng: -2.6 },
  ],
  [
    'XMP minutes and seconds',
    { GPSLatitude: '51,30.0N', GPSLongitude: '2,7,30w' },
    { lat: 51.5, lng: -2.125 },
  ],
  ['decimal text', { GPSLatitude: '+51.5', GPSLongitude: '-2.6' }, { lat: 51.5, lng: -2.6 }],
  ['decimal commas', { GPSLatitude: '51,5', GPSLongitude: '-2,6' }, undefined],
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
