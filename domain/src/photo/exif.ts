import dayjs from 'dayjs';
import { MAX_LATITUDE, MAX_LONGITUDE, type Position } from '../location/index.ts';

/** EXIF or XMP tags by name, with GPS coordinates in decimal degrees or as XMP's text. */
export type ExifTags = Readonly<Record<string, unknown>>;

export interface CaptureTime {
  capturedAt: string;
  /** Minutes east of UTC where the photo was taken, which fixes its local day. */
  utcOffsetMinutes: number;
}

/** EXIF's form, XMP's ISO 8601, and the variants that cameras and editors write. */
const DATE_TIME_PATTERN =
  /^\s*(\d{4})[:/.-] ?(\d\d?)[:/.-] ?(\d\d?)(?:[ T:]+(\d\d?)[:.] ?(\d\d?)(?:[:.] ?(\d\d?)(?:\.\d+)?)?)? *([AP]M)? *(.*)/i;
const OFFSET_PATTERN = /^([+-])(0\d|1[0-3]|14(?=:?00)):?([0-5]\d)/;
/** In order of preference, each with its offset tag. `DateTime` and `ModifyDate` record an edit. */
const CAPTURE_TIME_TAGS = [
  ['DateTimeOriginal', 'OffsetTimeOriginal'],
  ['DateCreated', 'OffsetTimeOriginal'],
  ['DateTimeDigitized', 'OffsetTimeDigitized'],
  ['CreateDate', 'OffsetTimeDigitized'],
] as const;
/** XMP's "51,28.722N" and "51,28,43N", or decimal degrees. */
const COORDINATE_PATTERN = /^\s*([+-]?[\d.]+)(?:,([\d.]+)(?:,([\d.]+))?(?= ?[NSEW]))? ?([NSEW])?\s*$/i;

/** A camera whose clock was never set writes 1970 or 1980. */
const MIN_CAPTURE_YEAR = 1990;

export function getCaptureTime(date: Date): CaptureTime {
  return { capturedAt: date.toISOString(), utcOffsetMinutes: 0 - date.getTimezoneOffset() };
}

function matchTag(value: unknown, pattern: RegExp): RegExpExecArray | null {
  return typeof value === 'string' ? pattern.exec(value) : null;
}

function parseDateTime(value: unknown, offsetValue: unknown, now: Date): CaptureTime | undefined {
  const dateTime = matchTag(value, DATE_TIME_PATTERN);
  if (!dateTime) return undefined;

  // A date with no time is read as noon, which keeps its day in any nearby zone.
  const [, year, month, day, hour = '12', minute = '0', second = '0', meridiem, zone] = dateTime;
  const hourOfDay = meridiem ? (Number(hour) % 12) + (/p/i.test(meridiem) ? 12 : 0) : hour;
  const padField = (field: unknown) => String(field).padStart(2, '0');
  const dateText = [year, month, day].map(padField).join('-');
  const localText = `${dateText}T${[hourOfDay, minute, second].map(padField).join(':')}`;
  const local = dayjs(new Date(localText));
  const isPlausible =
    local.format('YYYY-MM-DD') === dateText && local.year() >= MIN_CAPTURE_YEAR && local.diff(now, 'day') < 1;
  if (!isPlausible) return undefined;

  // "Z" gives the instant but not the photographer's zone.
  if (zone === 'Z') return getCaptureTime(new Date(`${localText}Z`));
  const offset = matchTag(zone, OFFSET_PATTERN) ?? matchTag(offsetValue, OFFSET_PATTERN);
  if (!offset) return getCaptureTime(local.toDate());

  const [, sign, hours, minutes] = offset;
  const magnitude = Number(hours) * 60 + Number(minutes);
  return {
    capturedAt: new Date(`${localText}${sign}${hours}:${minutes}`).toISOString(),
    utcOffsetMinutes: sign === '-' ? 0 - magnitude : magnitude,
  };
}

/** Returns undefined for a missing, zeroed, impossible or future time. Without an offset the device's zone applies. */
export function parseExifTime(tags: ExifTags, now: Date): CaptureTime | undefined {
  // Apple's devices date a screenshot, but that is not when its subject was photographed.
  if (tags.UserComment === 'Screenshot') return undefined;
  return CAPTURE_TIME_TAGS.map(([timeTag, offsetTag]) =>
    parseDateTime(tags[timeTag], tags[offsetTag], now),
  ).find(Boolean);
}

/** iOS reports unsigned degrees and Android signed ones; both give the hemisphere in `reference`. */
function parseDegrees(value: unknown, reference: unknown): number {
  const [, degrees, minutes = 0, seconds = 0, hemisphere = reference] =
    matchTag(value, COORDINATE_PATTERN) ?? [];
  const angle =
    typeof value === 'number' ? value : Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return matchTag(hemisphere, /^\s*[SW]/i) ? 0 - Math.abs(angle) : angle;
}

export function parseExifPosition(tags: ExifTags): Position | undefined {
  const lat = parseDegrees(tags.GPSLatitude, tags.GPSLatitudeRef);
  const lng = parseDegrees(tags.GPSLongitude, tags.GPSLongitudeRef);
  const isInRange = Math.abs(lat) <= MAX_LATITUDE && Math.abs(lng) <= MAX_LONGITUDE;
  // (0, 0) is written by a camera with no fix, and by Android when it redacts the position.
  if (!isInRange || (lat === 0 && lng === 0)) return undefined;

  const accuracyM = tags.GPSHPositioningError;
  return typeof accuracyM === 'number' && accuracyM > 0 && Number.isFinite(accuracyM)
    ? { lat, lng, accuracyM }
    : { lat, lng };
}
