import type { Coordinates } from '@leafmark/domain/location';
import type { Bounds } from '@leafmark/domain/map';
import townData from '../../../assets/map/towns.json' with { type: 'json' };

type TownRow = [name: string, lat: number, lng: number, minZoom: number];

export const MIN_VICINITY_ZOOM = 11;

const TOWNS = townData as TownRow[];
const KM_PER_DEGREE = 111.2;
const MAX_NEARBY_DISTANCE_KM = 30;
const MIN_DIRECTION_DISTANCE_KM = 0.5;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** Returns the towns whose labels fit at `zoom`. */
export function getVisibleTowns({ south, west, north, east }: Bounds, zoom: number) {
  return TOWNS.filter(
    (row) => row[3] <= zoom && row[1] >= south && row[1] <= north && row[2] >= west && row[2] <= east,
  ).map(([name, lat, lng, minZoom]) => ({ name, lat, lng, isMajor: minZoom <= Math.max(4, zoom - 2) }));
}

/** For example "1.2 km NE of Kew". Returns undefined far from any town. */
export function describeVicinity({ lat, lng }: Coordinates): string | undefined {
  const lngScale = Math.cos((lat * Math.PI) / 180);
  let nearest = { name: '', eastKm: 0, northKm: 0, distanceKm: MAX_NEARBY_DISTANCE_KM };
  for (const row of TOWNS) {
    const northKm = (lat - row[1]) * KM_PER_DEGREE;
    const eastKm = (lng - row[2]) * KM_PER_DEGREE * lngScale;
    const distanceKm = Math.sqrt(eastKm ** 2 + northKm ** 2);
    if (distanceKm < nearest.distanceKm) nearest = { name: row[0], eastKm, northKm, distanceKm };
  }
  const { name, eastKm, northKm, distanceKm } = nearest;
  if (name === '') return undefined;
  if (distanceKm < MIN_DIRECTION_DISTANCE_KM) return name;
  const direction = COMPASS_POINTS.at(Math.round(Math.atan2(eastKm, northKm) / (Math.PI / 4)));
  return `${distanceKm.toFixed(1)} km ${direction} of ${name}`;
}
