import type { Coordinates } from '../location/index.ts';
import type { Bounds } from '../map/index.ts';
import { formatGridReference } from './gridReference.ts';
import { findGrid } from './grids.ts';

export interface GridSquare {
  /** For example "TQ 30 78". */
  text: string;
  northWest: Coordinates;
  southWest: Coordinates;
  southEast: Coordinates;
}

/** Returns the squares of side `sizeM` that cover `bounds`, in the grid that applies at its center. */
export function getGridSquares(
  { south, west, north, east }: Bounds,
  sizeM: 100 | 1000 | 10_000,
): GridSquare[] {
  const grid = findGrid({ lat: (south + north) / 2, lng: (west + east) / 2 });
  if (!grid) return [];
  const { projection } = grid;
  const corners = [west, east].flatMap((x) => [south, north].map((y) => projection.forward({ x, y })));

  function listLines(axis: 'x' | 'y'): number[] {
    const indexes = corners.map((corner) => Math.floor(corner[axis] / sizeM));
    const firstIndex = Math.min(...indexes);
    const length = Math.max(...indexes) - firstIndex + 1;
    return Array.from({ length }, (_, offset) => (firstIndex + offset) * sizeM);
  }

  function toCoordinates(easting: number, northing: number): Coordinates {
    const { x: lng, y: lat } = projection.inverse({ x: easting, y: northing });
    return { lat, lng };
  }

  return listLines('x').flatMap((easting) =>
    listLines('y').flatMap((northing) => {
      const text = formatGridReference(grid, easting, northing, 5 - Math.round(Math.log10(sizeM)));
      if (!text) return [];
      return {
        text,
        northWest: toCoordinates(easting, northing + sizeM),
        southWest: toCoordinates(easting, northing),
        southEast: toCoordinates(easting + sizeM, northing),
      };
    }),
  );
}
