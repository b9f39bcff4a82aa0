import type { Position } from '../location/index.ts';
import { coordinatesSchema } from '../observation/index.ts';
import { classifyPosition } from '../quality/index.ts';
import { getSquareCenter, listAllFigureReadings } from './gridReference.ts';
import { findGrid } from './grids.ts';
import { parseCoordinates } from './parseCoordinates.ts';

/** `error` and `warning` are messages for the user, who must see a position with a `warning` before it is used. */
type ParsedPosition =
  | { position: Position; warning?: string; error?: undefined }
  | { position?: undefined; warning?: undefined; error: string };

const MAX_TEXT_LENGTH = 100;
const FORMAT_ERROR =
  'Enter a grid reference, like TQ 306 783, or a latitude and longitude, like 51.4894, -0.1199.';
const POSTCODE_ERROR = `Leafmark can’t look up postcodes. ${FORMAT_ERROR}`;
const POSTCODE_WARNING = 'That was read as a grid square, not a postcode. Check the pin before you use it.';
const AT_SEA_WARNING = 'That position is at sea. Check the pin before you use it.';

/** Some recorders prefix an Irish square with "I". */
const GRID_REFERENCE = /^I?([A-Z]{1,2})[ ,./-]*(\d+)(?:[ ,./-]+(\d+))?[ /-]?([NS][ -]?[EW]|[A-NP-Z])?$/;
/** With optional labels and units. `normalizeText` has shortened "EASTING" to "EING". */
const ALL_FIGURE_PATTERNS = [
  /^(?:[EX](?:INGS?)?[:= ]*)?(\d{5,6})(?:\.\d+)? ?M? ?E?[ ,;/]+(?:[NY](?:INGS?)?[:= ]*)?(\d{5,7})(?:\.\d+)? ?M? ?N?$/,
  /^(\d{6})(\d{6,7})$/,
];
/** A district or a whole postcode, without its space. */
const POSTCODE = /^[A-Z]{1,2}\d[A-Z\d]?(\d[A-Z]{2})?$/;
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

function parseGridReference([, letters = '', first = '', second, suffix]: RegExpExecArray): ParsedPosition {
  const easting = second ? first : first.slice(0, first.length / 2);
  const northing = second ?? first.slice(easting.length);
  if (easting.length !== northing.length || easting.length > 5) {
    return { error: 'A grid reference needs two equal groups of up to five digits, like TQ 306 783.' };
  }
  if (suffix && easting.length !== 1) return { error: FORMAT_ERROR };
  const position = getSquareCenter(letters, easting, northing, suffix?.replace(/[ -]/, ''));
  return position ? { position } : { error: `${letters} is not a grid square in Britain or Ireland.` };
}

/** Prefers a reading on land, and the National Grid's if there are two. */
function parseAllFigures([, easting = '', northing = '']: RegExpExecArray): ParsedPosition | undefined {
  const readings = listAllFigureReadings(Number(easting), Number(northing));
  const landReadings = readings.filter(({ position }) => classifyPosition(position) === 'onLand');
  // Two groups of five digits are more often a 1 m reference that has lost its letters.
  const mayLackLetters = easting.length === 5 && northing.length === 5;
  const candidates = landReadings.length > 0 || mayLackLetters ? landReadings : readings;
  const reading = candidates.find(({ grid }) => grid.system === 'OSGB') ?? candidates[0];
  if (!reading)
    return mayLackLetters
      ? undefined
      : { error: 'That easting and northing are outside Britain and Ireland.' };
  const { grid, position } = reading;
  if (landReadings.length < 2 && !mayLackLetters) return { position };
  return {
    position,
    warning: `That was read as an easting and northing on the ${grid.name}. Check the pin before you use it.`,
  };
}

function parseNormalizedText(text: string): ParsedPosition {
  const gridReference = GRID_REFERENCE.exec(text);
  if (gridReference) return parseGridReference(gridReference);
  const ungroupedText = text.replace(/(\d),(?=\d{3}\b)/g, '$1');
  const figures = ALL_FIGURE_PATTERNS.map((pattern) => pattern.exec(ungroupedText)).find(Boolean);
  const parsedFigures = figures && parseAllFigures(figures);
  if (parsedFigures) return parsedFigures;
  if (/^(\d\d \d\d|\d{3,7}[ ,]*\d{3,7})$/.test(text)) {
    return { error: 'Start the grid reference with its letters, like TQ 306 783.' };
  }

  const { lat, lng, isOrderAssumed } = parseCoordinates(text);
  if (Number.isNaN(lat) || Number.isNaN(lng)) return { error: FORMAT_ERROR };
  const { shape } = coordinatesSchema;
  if (!shape.lat.safeParse(lat).success) return { error: 'The latitude must be between -90 and 90.' };
  if (!shape.lng.safeParse(lng).success) return { error: 'The longitude must be between -180 and 180.' };
  if (isOrderAssumed && findGrid({ lat: lng, lng: lat })) {
    return { error: 'Those look the wrong way round. Put the latitude first, or add N, S, E and W.' };
  }
  return { position: { lat, lng } };
}

/**
 * Parses a typed or pasted grid reference, easting and northing, latitude and longitude, or map link.
 */
export function parsePosition(input: string): ParsedPosition {
  const text = normalizeText(input);
  if (text.length > MAX_TEXT_LENGTH) return { error: FORMAT_ERROR };
  const parsed = parseNormalizedText(text);
  const { position } = parsed;
  if (POSTCODE.test(text.replaceAll(' ', '')))
    return position ? { position, warning: POSTCODE_WARNING } : { error: POSTCODE_ERROR };
  return position && classifyPosition(position) === 'atSea' ? { position, warning: AT_SEA_WARNING } : parsed;
}
