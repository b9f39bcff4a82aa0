import type { LocatedFind } from '@leafmark/domain/finds';
import type { Coordinates } from '@leafmark/domain/location';
import type { Bounds } from '@leafmark/domain/map';
import Supercluster from 'supercluster';

const CLUSTER_OPTIONS = { radius: 52, extent: 256 };

export interface FindCluster extends Coordinates {
  findCount: number;
  /** Present if `findCount` is 1. */
  find?: LocatedFind;
  getFinds: () => LocatedFind[];
}

export type ClusterQuery = (bounds: Bounds, zoom: number) => FindCluster[];

/** Indexes a zoom level when it is first shown: indexing all of them at once would delay opening the map. */
export function createClusterQuery(finds: readonly LocatedFind[] = []): ClusterQuery {
  const points = finds.map((find) => ({
    type: 'Feature' as const,
    properties: find,
    geometry: { type: 'Point' as const, coordinates: [find.lng, find.lat] },
  }));
  const indexByLevel = new Map<number, Supercluster<LocatedFind>>();

  return ({ west, south, east, north }, zoom) => {
    const level = Math.round(zoom);
    const index =
      indexByLevel.get(level) ??
      new Supercluster<LocatedFind>({ ...CLUSTER_OPTIONS, minZoom: level, maxZoom: level }).load(points);
    indexByLevel.set(level, index);

    return index.getClusters([west, south, east, north], level).map(({ geometry, properties }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      if (!('cluster_id' in properties))
        return { lat, lng, findCount: 1, find: properties, getFinds: () => [properties] };
      const getFinds = () => index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties);
      return { lat, lng, findCount: properties.point_count, getFinds };
    });
  };
}
