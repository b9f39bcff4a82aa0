import type { Coordinates } from '../location/index.ts';

const NUMBER = /[-+]?\d*\.?\d+/g;
const ANGLE = `([-+\\d.°'": ]+)`;
const SEPARATOR = '[ ,;/]*';
const HEMISPHERES_BEFORE = new RegExp(`^([NSEW])${ANGLE}${SEPARATOR}([NSEW])${ANGLE}$`);
const HEMISPHERES_AFTER = new RegExp(`^${ANGLE}([NSEW])${SEPARATOR}${ANGLE}([NSEW])$`);
const LABELS = new RegExp(`^(LAT|LO?NG?)[A-Z]*[.:= ]*${ANGLE}${SEPARATOR}(LAT|LO?NG?)[A-Z]*[.:= ]*${ANGLE}$`);
const LABEL = /(LAT|LO?NG?)[A-Z]*[.:= ]*/g;

/** Parses degrees with optional minutes and seconds. Returns NaN if `text` is anything else. */
function parseAngle(text = ''): number {
  const parts = text.match(NUMBER) ?? [];
  const [degrees = NaN, minutes = 0, seconds = 0] = parts.map((part) => Math.abs(Number(part)));
  const isWellFormed =
    parts.length <= 3 &&
    /^[°'": ]*$/.test(text.replace(NUMBER, '')) &&
    parts.slice(0, -1).every((part) => !part.includes('.')) &&
    parts.slice(1).every((part) => /^\d/.test(part) && Number(part) < 60);
  return isWellFormed ? (text.includes('-') ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600) : NaN;
}

function parseMarkedPair(...angles: [marker: string | undefined, text: string | undefined][]): Coordinates {
  const coordinates = { lat: NaN, lng: NaN };
  for (const [marker = '', text] of angles) {
    const degrees = parseAngle(text);
    coordinates[/^(N|S|LAT)$/.test(marker) ? 'lat' : 'lng'] = /^[SW]$/.test(marker)
      ? -Math.abs(degrees)
      : degrees;
  }
  return coordinates;
}

function splitUnmarkedPair(text: string): string[] {
  // "51,51" and "51.5.1" are one number, mistyped, rather than two.
  if (/^-?\d+,\d+$|\.\d*\./.test(text)) return [];
  if (/[,;/]/.test(text)) return text.split(/[,;/]/);
  const numbers = [...text.matchAll(NUMBER)];
  const splitIndex = numbers[numbers.length / 2]?.index;
  return splitIndex === undefined ? [] : [text.slice(0, splitIndex), text.slice(splitIndex)];
}

/**
 * Parses upper-case `text` with ASCII signs and quotes. A field that cannot be read is NaN.
 * `isOrderAssumed` is true if nothing in `text` said which angle is the latitude.
 */
export function parseCoordinates(text: string): Coordinates & { isOrderAssumed?: boolean } {
  const hasDecimalCommas = !text.includes('.') && text.match(/\d,(?=\d)/g)?.length === 2;
  const labeled = hasDecimalCommas ? text.replace(/(\d),(?=\d)/g, '$1.') : text;
  const unlabeled = labeled.replace(LABEL, '');

  const before = LABELS.exec(labeled) ?? HEMISPHERES_BEFORE.exec(unlabeled);
  if (before) return parseMarkedPair([before[1], before[2]], [before[3], before[4]]);
  const after = HEMISPHERES_AFTER.exec(unlabeled);
  if (after) return parseMarkedPair([after[2], after[1]], [after[4], after[3]]);

  const angles = splitUnmarkedPair(labeled);
  if (angles.length !== 2) return { lat: NaN, lng: NaN };
  return { lat: parseAngle(angles[0]), lng: parseAngle(angles[1]), isOrderAssumed: true };
}
