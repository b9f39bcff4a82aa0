import type { getGridSquares, GridSquare } from '@leafmark/domain/grid';
import type { Coordinates } from '@leafmark/domain/location';
import type { Bounds } from '@leafmark/domain/map';

/** Each size starts at the zoom level where its squares are about 170 px wide. */
const GRID_LEVELS = [
  { minZoom: 17.25, sizeM: 100 },
  { minZoom: 14, sizeM: 1000 },
  { minZoom: 10.75, sizeM: 10_000 },
] as const;
const SUBDIVISION_FRACTIONS = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9];

function subdivideSquare({ northWest, southWest, southEast }: GridSquare): Coordinates[][] {
  const getPoint = (east: number, north: number) => ({
    lat: southWest.lat + east * (southEast.lat - southWest.lat) + north * (northWest.lat - southWest.lat),
    lng: southWest.lng + east * (southEast.lng - southWest.lng) + north * (northWest.lng - southWest.lng),
  });
  return SUBDIVISION_FRACTIONS.flatMap((fraction) => [
    [getPoint(fraction, 0), getPoint(fraction, 1)],
    [getPoint(0, fraction), getPoint(1, fraction)],
  ]);
}

/** The national grid at a size that suits `zoom`. `getSquares` is passed in from another web chunk. */
export function getVisibleGrid(bounds: Bounds, zoom: number, getSquares: typeof getGridSquares) {
  const level = GRID_LEVELS.find(({ minZoom }) => zoom >= minZoom);
  const squares = level ? getSquares(bounds, level.sizeM) : [];
  return {
    labels: squares.map(({ text, southWest }) => ({ ...southWest, text })),
    majorLines: squares.map(({ northWest, southWest, southEast }) => [northWest, southWest, southEast]),
    minorLines: level && zoom >= level.minZoom + 0.5 ? squares.flatMap(subdivideSquare) : [],
  };
}
