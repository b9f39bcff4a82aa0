import type { Coordinates } from '@leafmark/domain/location';
import type { Bounds } from '@leafmark/domain/map';
import { fitBounds, MAX_LATITUDE, WebMercatorViewport } from '@math.gl/web-mercator';
import { MAX_ZOOM, MIN_ZOOM } from './layers';

interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The library counts zoom in 512 px tiles, and the outline's data in 256 px tiles. */
const ZOOM_OFFSET = 1;
const OVERSCAN_PX = 40;
/** The fraction of each dimension left clear on each side, for the floating controls. */
const FIT_PADDING_RATIO = 0.2;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

function createViewport({ width, height }: Size, { lat, lng }: Coordinates, zoom: number) {
  return new WebMercatorViewport({
    width,
    height,
    latitude: clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE),
    longitude: clampValue(lng, -180, 180),
    zoom: clampValue(zoom, MIN_ZOOM, MAX_ZOOM) - ZOOM_OFFSET,
  });
}

export function getZoomLevel(viewport: WebMercatorViewport): number {
  return viewport.zoom + ZOOM_OFFSET;
}

export function projectPoint(viewport: WebMercatorViewport, { lat, lng }: Coordinates): Point {
  const [x = 0, y = 0] = viewport.project([lng, clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE)]);
  return { x, y };
}

export function unprojectPoint(viewport: WebMercatorViewport, { x, y }: Point): Coordinates {
  const [lng = 0, lat = 0] = viewport.unproject([x, y]);
  return { lat, lng: clampValue(lng, -180, 180) };
}

export function getViewportBounds(viewport: WebMercatorViewport): Bounds {
  const { lat: north, lng: west } = unprojectPoint(viewport, { x: -OVERSCAN_PX, y: -OVERSCAN_PX });
  const { lat: south, lng: east } = unprojectPoint(viewport, {
    x: viewport.width + OVERSCAN_PX,
    y: viewport.height + OVERSCAN_PX,
  });
  return { south, west, north, east };
}

export function fitViewport(size: Size, { south, west, north, east }: Bounds): WebMercatorViewport {
  const { latitude, longitude, zoom } = fitBounds({
    width: size.width * (1 - 2 * FIT_PADDING_RATIO),
    height: size.height * (1 - 2 * FIT_PADDING_RATIO),
    bounds: [
      [west, south],
      [east, north],
    ],
  });
  return createViewport(size, { lat: latitude, lng: longitude }, zoom + ZOOM_OFFSET);
}

export function resizeViewport(viewport: WebMercatorViewport, size: Size): WebMercatorViewport {
  return createViewport(size, { lat: viewport.latitude, lng: viewport.longitude }, getZoomLevel(viewport));
}

/** Returns the view after its drawing is scaled about its center and then moved by `translation`. */
export function transformViewport(
  viewport: WebMercatorViewport,
  scale: number,
  translation: Point = { x: 0, y: 0 },
): WebMercatorViewport {
  const center = unprojectPoint(viewport, {
    x: viewport.width / 2 - translation.x / scale,
    y: viewport.height / 2 - translation.y / scale,
  });
  return createViewport(viewport, center, getZoomLevel(viewport) + Math.log2(scale));
}
