import { hasPosition, pickField, type Find, type LocatedFind } from '../finds/index.ts';
import type { Coordinates } from '../location/index.ts';

const METERS_PER_DEGREE = 111_200;
/** About the difference between two phone fixes under one crown. */
const MAX_LINK_DISTANCE_M = 10;
const MAX_LINK_ACCURACY_M = 50;

/** Equal for all visits to one tree. A first visit needs no `treeId`: later ones take its `id`. */
export function getTreeId({ treeId, id }: Find): string {
  return treeId ?? id;
}

/** Keeps the order of `finds`. */
export function listVisits(finds: readonly Find[], treeId: string): Find[] {
  return finds.filter((find) => getTreeId(find) === treeId);
}

/** Returns one visit for each tree that has a position: the first in `finds`, unless only a later one is exact. */
export function listTreePins(finds: readonly Find[]): LocatedFind[] {
  const pins = new Map<string, LocatedFind>();
  for (const find of finds) {
    if (!hasPosition(find)) continue;
    const pin = pins.get(getTreeId(find));
    if (!pin || (pin.positionSource === 'rounded' && find.positionSource !== 'rounded'))
      pins.set(getTreeId(find), find);
  }
  return [...pins.values()];
}

/** The fields, apart from the species, that a return visit takes from `visit`. */
export function getVisitFields(visit: Find): Partial<Find> {
  const { otherName, site, label, origin, certainty } = visit;
  const position = hasPosition(visit) && pickField(visit, 'position');
  return { ...position, treeId: getTreeId(visit), otherName, site, label, origin, certainty };
}

/** Equirectangular, which is enough over metres. */
function getDistanceM(first: Coordinates, second: Coordinates): number {
  const lngScale = Math.cos((first.lat * Math.PI) / 180);
  return Math.hypot(first.lat - second.lat, (first.lng - second.lng) * lngScale) * METERS_PER_DEGREE;
}

function hasPrecisePosition(find: Find): find is LocatedFind {
  return (
    hasPosition(find) && find.positionSource !== 'rounded' && (find.accuracyM ?? 0) <= MAX_LINK_ACCURACY_M
  );
}

function getTaxonKey({ speciesId, otherName }: Find): string | undefined {
  return speciesId ?? otherName?.toLowerCase();
}

interface NearbyTree {
  visit: Find;
  distanceM: number;
}

/** Returns the nearest tree that `find` may be a visit to. A Find with a `treeId` or later visits has none. */
export function findNearbyTree(find: Find, finds: readonly Find[]): NearbyTree | undefined {
  const taxonKey = getTaxonKey(find);
  if (find.treeId !== undefined || taxonKey === undefined || !hasPrecisePosition(find)) return undefined;
  let nearest: NearbyTree | undefined;
  for (const visit of finds) {
    if (visit.treeId === find.id) return undefined;
    if (visit.id === find.id || getTaxonKey(visit) !== taxonKey || !hasPrecisePosition(visit)) continue;
    // The user has said which tree that later Find is, and it was not this one.
    if (visit.treeId !== undefined && visit.createdAt >= find.createdAt) continue;
    const distanceM = getDistanceM(find, visit);
    if (distanceM < (nearest?.distanceM ?? MAX_LINK_DISTANCE_M)) nearest = { visit, distanceM };
  }
  return nearest;
}
