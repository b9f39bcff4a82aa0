import type { Bounds } from '@leafmark/domain/map';
import { latLngBounds, type Map as LeafletMap } from 'leaflet';

/** The fraction of the view that is also drawn beyond each edge, ready for panning. */
const OVERSCAN_RATIO = 0.15;

export function getVisibleBounds(map: LeafletMap): Bounds {
  const bounds = map.getBounds().pad(OVERSCAN_RATIO);
  return {
    south: bounds.getSouth(),
    west: bounds.getWest(),
    north: bounds.getNorth(),
    east: bounds.getEast(),
  };
}

export function toLatLngBounds({ south, west, north, east }: Bounds) {
  return latLngBounds([south, west], [north, east]);
}
