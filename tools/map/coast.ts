import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { feature, mesh } from 'topojson-client';

type Topology = Parameters<typeof mesh>[0];
type Point = [lng: number, lat: number];

/** Keeps full detail. Outside it the detail falls with distance, so that a Find abroad still lies on land. */
const DETAIL_BOUNDS = { west: -11, south: 49, east: 2, north: 61 };
const TOLERANCE_PER_DEGREE = 0.03;
const MAX_TOLERANCE_DEGREES = 1.6;
const ANTARCTIC_LATITUDE = -60;

function getDistanceFromDetailBounds([lng, lat]: Point): number {
  const { west, south, east, north } = DETAIL_BOUNDS;
  return Math.max(0, west - lng, lng - east, south - lat, lat - north);
}

function isInDetailBounds(line: Point[]): boolean {
  return line.every((point) => getDistanceFromDetailBounds(point) === 0);
}

function simplifyLine(line: number[][]): Point[] {
  const points: Point[] = [];
  for (const [wrappedLng = 0, lat = 0] of line) {
    const previous = points.at(-1);
    // A planar renderer would draw a jump across the antimeridian as a line around the world.
    const lng = wrappedLng + 360 * Math.round(((previous?.[0] ?? wrappedLng) - wrappedLng) / 360);
    const tolerance = Math.min(
      MAX_TOLERANCE_DEGREES,
      TOLERANCE_PER_DEGREE * getDistanceFromDetailBounds([wrappedLng, lat]),
    );
    if (!previous || Math.hypot(lng - previous[0], lat - previous[1]) > tolerance) points.push([lng, lat]);
  }
  const meanLng = points.reduce((sum, [lng]) => sum + lng, 0) / points.length;
  const lngOffset = 360 * Math.round(meanLng / 360);
  return points.map(([lng, lat]) => [Number((lng - lngOffset).toFixed(3)), Number(lat.toFixed(3))]);
}

/** Derives land rings and the Irish border from Natural Earth's 1:10m countries (public domain). */
export function buildCoast() {
  const topologyPath = createRequire(import.meta.url).resolve('world-atlas/countries-10m.json');
  const topology = JSON.parse(readFileSync(topologyPath, 'utf8')) as Topology;
  const { land, countries } = topology.objects;
  if (land?.type !== 'GeometryCollection') throw new TypeError(`${topologyPath} has no land collection`);

  const rings = feature(topology, land)
    .features.flatMap(({ geometry }) => (geometry.type === 'MultiPolygon' ? geometry.coordinates : []))
    .map(([exteriorRing = []]) => simplifyLine(exteriorRing))
    .filter((ring) => ring.length > 3 && ring.some(([, lat]) => lat > ANTARCTIC_LATITUDE));
  const borders = mesh(
    topology,
    countries as Parameters<typeof mesh>[1],
    (first, second) => first !== second,
  );

  return {
    localLand: rings.filter(isInDetailBounds),
    otherLand: rings.filter((ring) => !isInDetailBounds(ring)),
    borders: borders.coordinates.map(simplifyLine).filter(isInDetailBounds),
  };
}
