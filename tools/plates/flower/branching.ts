import { lerp } from '../interpolation.ts';
import {
  add,
  addScaled,
  addTube,
  createBezier,
  getCentroid,
  getLength,
  lerpVectors,
  normalize,
  subtract,
  type Attachment,
  type Material,
  type Scene,
  type StalkBranching,
  type Vec3,
} from '../scene/index.ts';
import type { FloretSite } from './architecture.ts';

export interface StalkStyle {
  material: Material;
  pedicelRadiusMm: number;
}

/** A stalk thickens with the count of florets that it carries. */
export const getStalkRadius = (style: StalkStyle, floretCount: number): number =>
  style.pedicelRadiusMm * floretCount ** 0.3;

const getDistance = (start: Vec3, end: Vec3): number => getLength(subtract(end, start));

/** Partitions `sites` around up to `groupCount` seeds, each as far as possible from the seeds before it. */
function partitionSites(sites: readonly FloretSite[], groupCount: number): FloretSite[][] {
  const center = getCentroid(sites);
  const seeds = [sites[0]!.position];
  const getSeedDistances = (site: FloretSite) => seeds.map((seed) => getDistance(seed, site.position));
  while (seeds.length < groupCount) {
    const gaps = sites.map((site) => Math.min(...getSeedDistances(site)));
    seeds.push(
      lerpVectors(sites[gaps.indexOf(Math.max(...gaps))]!.position, center, groupCount > 3 ? 0.2 : 0),
    );
  }
  const groups = seeds.map((): FloretSite[] => []);
  for (const site of sites) {
    const distances = getSeedDistances(site);
    groups[distances.indexOf(Math.min(...distances))]!.push(site);
  }
  return groups.filter((group) => group.length > 0);
}

function addPedicel(
  scene: Scene,
  style: StalkStyle,
  origin: Vec3,
  { position, direction }: FloretSite,
): void {
  const lengthMm = getDistance(origin, position);
  if (lengthMm < 0.2) return;
  const control = lerpVectors(
    lerpVectors(origin, position, 0.6),
    addScaled(position, direction, -lengthMm * 0.35),
    0.75,
  );
  addTube(scene, {
    path: createBezier(origin, control, addScaled(position, direction, style.pedicelRadiusMm)),
    radius: style.pedicelRadiusMm,
    segments: lengthMm > style.pedicelRadiusMm * 22 ? [6, 9] : [5, 3],
    material: style.material,
  });
}

/** Also moves the sites of a large group towards their centroid, which separates the groups. */
function addSharedStalk(
  scene: Scene,
  style: StalkStyle,
  origin: Vec3,
  sites: readonly FloretSite[],
): Attachment {
  const center = getCentroid(sites);
  for (const site of sites) site.position = lerpVectors(site.position, center, sites.length > 8 ? 0.06 : 0);
  const fork = lerpVectors(origin, center, 0.52);
  const heading = normalize(sites.reduce<Vec3>((sum, site) => add(sum, site.direction), [0, 0, 0]));
  const radiusMm = getStalkRadius(style, sites.length);
  addTube(scene, {
    path: createBezier(
      origin,
      addScaled(lerpVectors(origin, fork, 0.6), heading, -getDistance(origin, fork) * 0.15),
      fork,
    ),
    radius: (t) => radiusMm * lerp(1, 0.85, t),
    segments: [6, 5],
    material: style.material,
  });
  return { position: fork, direction: heading };
}

export function createFlowerBranching(scene: Scene, style: StalkStyle): StalkBranching<FloretSite> {
  return {
    partitionTips: (sites) => partitionSites(sites, sites.length > 20 ? 6 : 3),
    addSharedStalk: ({ position }, sites) => addSharedStalk(scene, style, position, sites),
    addPedicel: ({ position }, site) => addPedicel(scene, style, position, site),
  };
}
