import type { Coordinates, Position } from '../location/index.ts';
import type { Bounds } from './bounds.ts';

/** Zoom levels count 256 px Web Mercator tiles. From this one, pins show their names. */
const STREET_ZOOM = 16;

const METERS_PER_DEGREE = 111_320;
const TILE_SIZE_PX = 256;
/** How far a fingertip lands from its target. */
const TAP_ERROR_PX = 10;
const STREET_RADIUS_M = 50;

const getLngScale = (lat: number) => Math.cos((lat * Math.PI) / 180);

export function isStreetScale(zoom: number): boolean {
  return zoom >= STREET_ZOOM;
}

/** Returns the zoom level at which `lngSpan` degrees fill `widthPx`. */
export function computeZoom(lngSpan: number, widthPx: number): number {
  return Math.log2((360 * widthPx) / (TILE_SIZE_PX * lngSpan));
}

/** Gives a pin that was tapped or dragged to `coordinates` the accuracy that `zoom` allows. */
export function toTappedPosition({ lat, lng }: Coordinates, zoom: number): Position {
  const metersPerPixel = (360 * METERS_PER_DEGREE * getLngScale(lat)) / (TILE_SIZE_PX * 2 ** zoom);
  return { lat, lng, accuracyM: Math.ceil(TAP_ERROR_PX * metersPerPixel) };
}

/** Returns a new object that shows `position` at street scale, or wider if its `accuracyM` needs that. */
export function getStreetBounds({ lat, lng, accuracyM = 0 }: Position): Bounds {
  const latRadius = Math.max(STREET_RADIUS_M, accuracyM) / METERS_PER_DEGREE;
  const lngRadius = Math.min(180, latRadius / getLngScale(lat));
  return {
    south: Math.max(-90, lat - latRadius),
    west: lng - lngRadius,
    north: Math.min(90, lat + latRadius),
    east: lng + lngRadius,
  };
}
