import { toGridReference } from '@leafmark/domain/grid';
import type { Coordinates } from '@leafmark/domain/location';

/** The 2 km squares of a 10 km square, by column from the west and then from the south. */
const TETRAD_COLUMNS = ['ABCDE', 'FGHIJ', 'KLMNP', 'QRSTU', 'VWXYZ'];
const TETRAD_SIZE_M = 2000;
const SQUARES = [
  { sizeM: 10, axisDigitCount: 4 },
  { sizeM: 100, axisDigitCount: 3 },
  { sizeM: 1000, axisDigitCount: 2 },
  { sizeM: TETRAD_SIZE_M, axisDigitCount: 2 },
  { sizeM: 10_000, axisDigitCount: 1 },
];

/**
 * NBN Atlas takes a record's precision from its grid reference, and equates a square with a radius of half
 * its diagonal. Returns the square at `center` of the smallest size that covers `radiusM` by that rule.
 */
export function formatAtlasGridReference(center: Coordinates, radiusM: number): string | undefined {
  const square = SQUARES.find(({ sizeM }) => radiusM <= Math.ceil(sizeM / Math.SQRT2));
  const reference = square && toGridReference(center, square.axisDigitCount);
  if (!reference) return undefined;
  const [letters = '', easting = '', northing = ''] = reference.text.split(' ');
  if (square.sizeM !== TETRAD_SIZE_M) return letters + easting + northing;
  const getTetradIndex = (kilometers: string) => Math.floor((Number(kilometers) % 10) / 2);
  const tetradLetter = TETRAD_COLUMNS[getTetradIndex(easting)]?.[getTetradIndex(northing)];
  return [letters, easting[0], northing[0], tetradLetter].join('');
}
