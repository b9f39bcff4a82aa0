import type { Position } from '../location/index.ts';
import { getSquareCenter } from './gridReference.ts';
import { findGrid } from './grids.ts';
import { parseCoordinates } from './parseCoordinates.ts';

/** `error` is a message for the user. */
type ParsedPosition = { position: Position; error?: undefined } | { position?: undefined; error: string };

const MAX_TEXT_LENGTH = 100;
const FORMAT_ERROR =
  'Enter a grid reference, like TQ 306 783, or a latitude and longitude, like 51.4894, -0.1199.';

/** Some recorders prefix an Irish square with "I". */
const GRID_REFERENCE = /^I?([A-Z]{1,2})[ ,./-]*(\d+)(?:[ ,./-]+(\d+))? ?([A-NP-Z])?$/;
/** A Google Maps link has its pin after the last "!3d". An earlier one is a previous search; "@" is the viewport. */
const LINK_PATTERNS = [
  /!3d(?!.*!3d)(-?[\d.]+)!4d(-?[\d.]+)/,
  /(?:@|geo:|[?&](?:q|ll|query|coordinate)=)(-?[\d.]+)(?:,|%2C)(-?[\d.]+)/i,
];

function normalizeText(input: string): string {
  const link = LINK_PATTERNS.map((pattern) => pattern.exec(input)).find(Boolean);
  if (link) return `${link[1]},${link[2]}`;
  return input
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’′]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\s()[\]\u200b-\u200f\u202a-\u202e]+/g, ' ')
    .replace(/NORTH|SOUTH|EAST|WEST/g, (hemisphere) => hemisphere.charAt(0))
    .replace(/- /g, '-')
    .trim()
    .replace(/[.,;]$/, '');
}

function parseGridReference([
  ,
  letters = '',
  first = '',
  second,
  tetradLetter,
]: RegExpExecArray): ParsedPosition {
  const easting = second ? first : first.slice(0, first.length / 2);
  const northing = second ?? first.slice(easting.length);
  if (easting.length !== northing.length || easting.length > 5) {
    return { error: 'A grid reference needs two equal groups of up to five digits, like TQ 306 783.' };
  }
  if (tetradLetter && easting.length !== 1) return { error: FORMAT_ERROR };
  const position = getSquareCenter(letters, easting, northing, tetradLetter);
  return position ? { position } : { error: `${letters} is not a grid square in Britain or Ireland.` };
}

/** Parses a typed or pasted grid reference, latitude and longitude, or map link. */
export function parsePosition(input: string): ParsedPosition {
  const text = normalizeText(input);
  if (text.length > MAX_TEXT_LENGTH) return { error: FORMAT_ERROR };
  const gridReference = GRID_REFERENCE.exec(text);
  if (gridReference) return parseGridReference(gridReference);
  if (/^(\d\d \d\d|\d{3,7}[ ,]*\d{3,7})$/.test(text)) {
    return { error: 'Start the grid reference with its letters, like TQ 306 783.' };
  }

  const { lat, lng, isOrderAssumed } = parseCoordinates(text);
  if (Number.isNaN(lat) || Number.isNaN(lng)) return { error: FORMAT_ERROR };
  if (Math.abs(lat) > 90) return { error: 'The latitude must be between -90 and 90.' };
  if (Math.abs(lng) > 180) return { error: 'The longitude must be between -180 and 180.' };
  if (isOrderAssumed && findGrid({ lat: lng, lng: lat })) {
    return { error: 'Those look the wrong way round. Put the latitude first, or add N, S, E and W.' };
  }
  return { position: { lat, lng } };
}
