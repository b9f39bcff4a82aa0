import type { Coordinates } from '@leafmark/domain/location';
import type { Bounds } from '@leafmark/domain/map';
import Supercluster from 'supercluster';
import type { MapPin } from '../types';

const RADIUS_PX = 52;
/** About the width of a pin's name. */
const STREET_RADIUS_PX = 68;

export interface PinCluster extends Coordinates {
  pinCount: number;
  /** Present if `pinCount` is 1. */
  pin?: MapPin;
  getPinIds: () => string[];
}

/** Indexes a zoom level when it is first shown: indexing all of them at once would delay opening the map. */
export function createClusterQuery(
  pins: readonly MapPin[],
): (bounds: Bounds, zoom: number, hasNames: boolean) => PinCluster[] {
  const points = pins.map((pin) => ({
    type: 'Feature' as const,
    properties: pin,
    geometry: { type: 'Point' as const, coordinates: [pin.lng, pin.lat] },
  }));
  const indexes = new Map<string, Supercluster<MapPin>>();

  return ({ west, south, east, north }, zoom, hasNames) => {
    const level = Math.round(zoom);
    // Names would overlap if a fractional zoom shared the index of the nearest whole level.
    const radius = hasNames ? STREET_RADIUS_PX * 2 ** (level - zoom) : RADIUS_PX;
    const key = `${level} ${radius}`;
    const index =
      indexes.get(key) ??
      new Supercluster<MapPin>({ radius, extent: 256, minZoom: level, maxZoom: level }).load(points);
    indexes.set(key, index);

    return index.getClusters([west, south, east, north], level).map(({ geometry, properties }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      if (!('cluster_id' in properties))
        return { lat, lng, pinCount: 1, pin: properties, getPinIds: () => [properties.id] };
      const getPinIds = () =>
        index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.id);
      return { lat, lng, pinCount: properties.point_count, getPinIds };
    });
  };
}
