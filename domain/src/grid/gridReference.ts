import type { Coordinates, Position } from '../location/index.ts';
import { findGrid, GRIDS, type Grid } from './grids.ts';

const SQUARE_SIZE_M = 100_000;
const MAX_AXIS_DIGITS = 5;
const TETRAD_SIZE_M = 2000;
/** The 2 km squares of a 10 km square, in columns from the south-west (the "DINTY" system). */
const TETRAD_LETTERS = 'ABCDEFGHIJKLMNPQRSTUVWXYZ';

export interface GridReference extends Pick<Grid, 'system' | 'name'> {
  /** For example "TQ 3062 7838". */
  text: string;
}

/** A reference states its own precision, so a poor fix gets fewer digits. A phone's GPS supports 10 m at best. */
function getAxisDigitCount(accuracyM = 0): number {
  if (accuracyM > 1000) return 1;
  if (accuracyM > 300) return 2;
  return accuracyM > 30 ? 3 : 4;
}

/** Returns `undefined` if `easting` and `northing`, in meters, lie outside the lettered squares of `grid`. */
export function formatGridReference(
  grid: Grid,
  easting: number,
  northing: number,
  axisDigitCount: number,
): string | undefined {
  const letters = grid.squares[Math.floor(northing / SQUARE_SIZE_M)]?.[Math.floor(easting / SQUARE_SIZE_M)];
  if (!letters) return undefined;
  // A reference names a square by its south-west corner, so digits are truncated, never rounded.
  const formatAxis = (meters: number) =>
    String(Math.floor(meters % SQUARE_SIZE_M))
      .padStart(MAX_AXIS_DIGITS, '0')
      .slice(0, axisDigitCount);
  return `${letters} ${formatAxis(easting)} ${formatAxis(northing)}`;
}

/** Returns the Irish Grid reference in Ireland, the National Grid one in Britain, and otherwise `undefined`. */
export function toGridReference(
  position: Position,
  axisDigitCount = getAxisDigitCount(position.accuracyM),
): GridReference | undefined {
  const grid = findGrid(position);
  if (!grid) return undefined;
  const { x: easting, y: northing } = grid.projection.forward({ x: position.lng, y: position.lat });
  const text = formatGridReference(grid, easting, northing, axisDigitCount);
  return text === undefined ? undefined : { system: grid.system, name: grid.name, text };
}

/** Returns the smallest square, from 10 m to 10 km, that contains every point within `radiusM` of `center`. */
export function findEnclosingSquare(center: Coordinates, radiusM: number): string | undefined {
  const grid = findGrid(center);
  if (!grid) return undefined;
  const { x: easting, y: northing } = grid.projection.forward({ x: center.lng, y: center.lat });
  const axisDigitCount = [4, 3, 2, 1].find((digitCount) => {
    const sizeM = SQUARE_SIZE_M / 10 ** digitCount;
    return [easting, northing].every(
      (meters) => Math.abs((meters % sizeM) - sizeM / 2) + radiusM <= sizeM / 2,
    );
  });
  return axisDigitCount ? formatGridReference(grid, easting, northing, axisDigitCount) : undefined;
}

/** Returns the center of a square, or `undefined` if `letters` names none. The digit strings have equal length. */
export function getSquareCenter(
  letters: string,
  eastingDigits: string,
  northingDigits: string,
  tetradLetter?: string,
): Position | undefined {
  for (const { squares, projection } of GRIDS) {
    const rowIndex = squares.findIndex((row) => row.includes(letters));
    const columnIndex = squares[rowIndex]?.indexOf(letters);
    if (columnIndex === undefined) continue;

    const digitSizeM = SQUARE_SIZE_M / 10 ** eastingDigits.length;
    const tetradIndex = tetradLetter ? TETRAD_LETTERS.indexOf(tetradLetter) : 0;
    const sizeM = tetradLetter ? TETRAD_SIZE_M : digitSizeM;
    const getAxisMeters = (squareIndex: number, digits: string, tetradOffset: number) =>
      squareIndex * SQUARE_SIZE_M + Number(digits) * digitSizeM + tetradOffset * TETRAD_SIZE_M + sizeM / 2;
    const { x: lng, y: lat } = projection.inverse({
      x: getAxisMeters(columnIndex, eastingDigits, Math.floor(tetradIndex / 5)),
      y: getAxisMeters(rowIndex, northingDigits, tetradIndex % 5),
    });
    return {
      lat: Number(lat.toFixed(6)),
      lng: Number(lng.toFixed(6)),
      accuracyM: Math.ceil(sizeM / Math.SQRT2),
    };
  }
  return undefined;
}
