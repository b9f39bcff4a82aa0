import dayjs from 'dayjs';
import type { Position } from '../location/index.ts';

/** EXIF tags by name, with GPS coordinates in decimal degrees. */
export type ExifTags = Readonly<Record<string, unknown>>;

export interface CaptureTime {
  capturedAt: string;
  /** Minutes east of UTC where the photo was taken, which fixes its local day. */
  utcOffsetMinutes: number;
}

const DATE_TIME_PATTERN = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;
const OFFSET_PATTERN = /^([+-])(0\d|1[0-3]):([0-5]\d)/;

/** A camera whose clock was never set writes 1970 or 1980. */
const MIN_CAPTURE_YEAR = 1990;

export function getCaptureTime(date: Date): CaptureTime {
  return { capturedAt: date.toISOString(), utcOffsetMinutes: 0 - date.getTimezoneOffset() };
}

function matchTag(value: unknown, pattern: RegExp): RegExpExecArray | null {
  return typeof value === 'string' ? pattern.exec(value) : null;
}

/** Returns undefined for a missing, zeroed, impossible or future time. Without an offset tag the device's zone applies. */
export function parseExifTime(tags: ExifTags, now: Date): CaptureTime | undefined {
  const dateTime = matchTag(tags.DateTimeOriginal ?? tags.DateTimeDigitized, DATE_TIME_PATTERN);
  if (!dateTime) return undefined;

  const [, year, month, day, time] = dateTime;
  const localText = `${year}-${month}-${day}T${time}`;
  const local = dayjs(localText);
  const isPlausible =
    localText.startsWith(local.format('YYYY-MM-DD')) &&
    local.year() >= MIN_CAPTURE_YEAR &&
    local.diff(now, 'day') < 1;
  if (!isPlausible) return undefined;

  const offset = matchTag(tags.OffsetTimeOriginal, OFFSET_PATTERN);
  if (!offset) return getCaptureTime(local.toDate());

  const [offsetText, sign, hours, minutes] = offset;
  const instant = dayjs(localText + offsetText);
  if (!instant.isValid()) return undefined;
  const magnitude = Number(hours) * 60 + Number(minutes);
  return { capturedAt: instant.toISOString(), utcOffsetMinutes: sign === '-' ? 0 - magnitude : magnitude };
}

/** iOS reports unsigned degrees and Android signed ones; both give the hemisphere. */
function parseDegrees(value: unknown, isNegativeHemisphere: boolean, limit: number): number | undefined {
  if (typeof value !== 'number' || !(Math.abs(value) <= limit)) return undefined;
  return isNegativeHemisphere ? 0 - Math.abs(value) : value;
}

export function parseExifPosition(tags: ExifTags): Position | undefined {
  const lat = parseDegrees(tags.GPSLatitude, tags.GPSLatitudeRef === 'S', 90);
  const lng = parseDegrees(tags.GPSLongitude, tags.GPSLongitudeRef === 'W', 180);
  // (0, 0) is written by a camera with no fix, and by Android when it redacts the position.
  if (lat === undefined || lng === undefined || (lat === 0 && lng === 0)) return undefined;

  const accuracyM = tags.GPSHPositioningError;
  return typeof accuracyM === 'number' && accuracyM > 0 && Number.isFinite(accuracyM)
    ? { lat, lng, accuracyM }
    : { lat, lng };
}
