import type { Position } from '../location/index.ts';
import { findGrid, GRIDS, type Grid } from './grids.ts';

const SQUARE_SIZE_M = 100_000;
const MAX_AXIS_DIGITS = 5;
const QUADRANT_SIZE_M = 5000;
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

/** Returns `undefined` outside Britain, Ireland and the Channel Islands, each of which has its own grid. */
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

function unprojectPoint({ projection }: Grid, easting: number, northing: number): Position {
  const { x: lng, y: lat } = projection.inverse({ x: easting, y: northing });
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

/** Locates a tetrad, such as "J", or a quadrant, such as "NE", within its 10 km square. */
function getSubsquare(suffix: string) {
  if (suffix.length === 2)
    return { sizeM: QUADRANT_SIZE_M, column: Number(suffix[1] === 'E'), row: Number(suffix[0] === 'N') };
  const tetradIndex = TETRAD_LETTERS.indexOf(suffix);
  return { sizeM: TETRAD_SIZE_M, column: Math.floor(tetradIndex / 5), row: tetradIndex % 5 };
}

/** Returns the center of a square, or `undefined` if `letters` names none. The digit strings have equal length. */
export function getSquareCenter(
  letters: string,
  eastingDigits: string,
  northingDigits: string,
  suffix?: string,
): Position | undefined {
  for (const grid of GRIDS) {
    const rowIndex = grid.squares.findIndex((row) => row.includes(letters));
    const columnIndex = grid.squares[rowIndex]?.indexOf(letters);
    if (columnIndex === undefined) continue;

    const digitSizeM = SQUARE_SIZE_M / 10 ** eastingDigits.length;
    const { sizeM, column, row } = suffix ? getSubsquare(suffix) : { sizeM: digitSizeM, column: 0, row: 0 };
    const getAxisMeters = (squareIndex: number, digits: string, subsquareIndex: number) =>
      squareIndex * SQUARE_SIZE_M + Number(digits) * digitSizeM + (subsquareIndex + 0.5) * sizeM;
    const easting = getAxisMeters(columnIndex, eastingDigits, column);
    const northing = getAxisMeters(rowIndex, northingDigits, row);
    return { ...unprojectPoint(grid, easting, northing), accuracyM: Math.ceil(sizeM / Math.SQRT2) };
  }
  return undefined;
}

/** An all-figure reference names no grid. Returns its position in each grid whose area holds it. */
export function listAllFigureReadings(easting: number, northing: number) {
  return GRIDS.map((grid) => ({
    grid,
    position: unprojectPoint(
      grid,
      easting - grid.origin.easting + 0.5,
      northing - grid.origin.northing + 0.5,
    ),
  })).filter(({ grid, position }) => findGrid(position) === grid);
}
