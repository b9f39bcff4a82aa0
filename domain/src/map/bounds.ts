import type { Coordinates } from '../location/index.ts';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const UK_BOUNDS: Bounds = { south: 49.9, west: -8.2, north: 60.8, east: 1.8 };

/** About 20 m. Anything wider splits into several markers at the closest zoom level. */
const MAX_COINCIDENT_SPAN_DEGREES = 0.0002;
/** About 2 km. */
const VICINITY_RADIUS_DEGREES = 0.02;

function getEnclosingBounds(points: readonly Coordinates[]): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lng } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}

/** Whether `points` are too close together for zooming to separate their markers. */
export function areCoincident(points: readonly Coordinates[]): boolean {
  const { south, west, north, east } = getEnclosingBounds(points);
  return Math.max(north - south, east - west) <= MAX_COINCIDENT_SPAN_DEGREES;
}

/** Returns a new object that shows every point: the vicinity if they coincide, or the UK if there are none. */
export function getViewBounds(points: readonly Coordinates[]): Bounds {
  if (points.length === 0) return { ...UK_BOUNDS };
  const { south, west, north, east } = getEnclosingBounds(points);
  const corners = [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
  const margin = areCoincident(corners) ? VICINITY_RADIUS_DEGREES : 0;
  return {
    south: Math.max(-90, south - margin),
    west: west - margin,
    north: Math.min(90, north + margin),
    east: east + margin,
  };
}

export function containsPoint({ south, west, north, east }: Bounds, { lat, lng }: Coordinates): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
