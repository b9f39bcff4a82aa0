import type { FlowerClusterTraits } from '@leafmark/domain/traits';
import { clamp, lerp } from '../interpolation.ts';
import type { Random } from '../random.ts';
import {
  add,
  addScaled,
  dot,
  getLength,
  getTangent,
  lerpVectors,
  normalize,
  scale,
  subtract,
  toRadians,
  type Attachment,
  type Curve,
  type Vec3,
  GOLDEN_ANGLE_DEGREES,
} from '../scene/index.ts';
import { getTubePoint } from '../twig/axis.ts';
import { getFloretWidth } from './floret.ts';
import { getCapDirection } from './phyllotaxis.ts';

export interface FloretSite extends Attachment {
  /** 0 for the first floret to open and 1 for the last. */
  openingOrder: number;
}

/** Florets that join the rachis at one point. */
interface FloretGroup {
  origin: Vec3;
  sites: FloretSite[];
}

interface Architecture {
  cluster: FlowerClusterTraits;
  getRachisPoint: Curve;
  /** Value of t at which the peduncle ends. */
  peduncleEnd: number;
  random: Random;
}

const getScatter = (random: Random, amplitude: number): Vec3 => [
  random.sampleJitter(amplitude),
  random.sampleJitter(amplitude),
  random.sampleJitter(amplitude),
];

/** Rotates a direction given about +y onto the tip of the rachis. */
function alignToRachis(getRachisPoint: Curve, [x, y, z]: Vec3, rollDeg: number): Vec3 {
  const { normal, axis } = getTubePoint(getRachisPoint, 0, 1, Math.atan2(x, z) / toRadians(1) + rollDeg);
  return addScaled(scale(axis, y), normal, Math.hypot(x, z));
}

/** Solitary flowers, umbels, fascicles and heads: every floret arises at the tip of the peduncle. */
function layOutUmbel({ cluster, getRachisPoint, random }: Architecture): FloretGroup[] {
  const { type, floretCount, floret, posture } = cluster;
  const spreadDeg =
    type === 'head'
      ? 172
      : type === 'fascicle'
        ? 92
        : floretCount === 1
          ? 0
          : posture === 'pendent'
            ? 26
            : 66;
  const organMm = floret.calyx.lengthMm + (floret.stamens ?? floret.pistil ?? floret.calyx).lengthMm * 0.7;
  const reachMm = type === 'head' ? Math.max(1, cluster.widthMm / 2 - organMm) : cluster.pedicelMm;
  const rollDeg = random.sampleRange(0, 360);
  const sites = Array.from({ length: floretCount }, (_, index) => {
    const direction = alignToRachis(getRachisPoint, getCapDirection(index, floretCount, spreadDeg), rollDeg);
    const lengthMm = reachMm * (type === 'head' ? 1 : random.sampleRange(0.72, 1.1));
    const sag: Vec3 = [0, posture === 'arching' ? -0.5 : 0, 0];
    return {
      position: addScaled(getRachisPoint(1), normalize(add(direction, sag)), lengthMm),
      direction: normalize(addScaled(direction, sag, 1.5)),
      openingOrder: random.next(),
    };
  });
  return [{ origin: getRachisPoint(1), sites }];
}

function layOutRaceme({ cluster, getRachisPoint, peduncleEnd, random }: Architecture): FloretGroup[] {
  return Array.from({ length: cluster.floretCount }, (_, index) => {
    const fraction = (index / (cluster.floretCount - 1)) ** 0.9;
    const { position, normal, axis } = getTubePoint(
      getRachisPoint,
      0,
      lerp(peduncleEnd, 1, fraction),
      index * GOLDEN_ANGLE_DEGREES + random.sampleJitter(18),
    );
    const direction = normalize(
      addScaled(normal, axis, 0.3 + 1.4 * fraction ** 8 + random.sampleJitter(0.15)),
    );
    const lengthMm = cluster.pedicelMm * lerp(1.1, 0.55, fraction ** 2) * random.sampleRange(0.8, 1.1);
    return {
      origin: position,
      sites: [{ position: addScaled(position, direction, lengthMm), direction, openingOrder: fraction }],
    };
  });
}

/** Corymbs and cymes: the florets form a shallow dome, tipped toward the viewer. */
function layOutCorymb({ cluster, getRachisPoint, random }: Architecture): FloretGroup[] {
  const { floretCount, widthMm, lengthMm } = cluster;
  const spreadDeg = 68;
  const floretMm = getFloretWidth(cluster.floret);
  const radiusMm = (widthMm - floretMm * 0.6) / 2 / Math.sin(toRadians(spreadDeg));
  const axis = normalize(add(getTangent(getRachisPoint, 1), [0, 0, cluster.marginalFloret ? 1 : 0.5]));
  const getDomeAxisPoint: Curve = (t) => addScaled(getRachisPoint(1), axis, t);
  const depthMm = Math.min(lengthMm * 0.75, radiusMm * 0.8);
  const rollDeg = random.sampleRange(0, 360);
  const sites = Array.from({ length: floretCount }, (_, index) => {
    const [x, y, z] = getCapDirection(index, floretCount, spreadDeg);
    const offset = alignToRachis(
      getDomeAxisPoint,
      [x * radiusMm, lengthMm - (1 - y) * depthMm, z * radiusMm],
      rollDeg,
    );
    return {
      position: add(add(getRachisPoint(1), offset), getScatter(random, floretMm * 0.22)),
      direction: normalize(
        add(alignToRachis(getDomeAxisPoint, [x, y + 0.25, z], rollDeg), getScatter(random, 0.25)),
      ),
      openingOrder: random.next() * 0.94,
    };
  });
  return [{ origin: getRachisPoint(1), sites }];
}

/** Side branches shorten toward the tip, each carrying a loose cloud of florets. */
function layOutPanicle({ cluster, getRachisPoint, peduncleEnd, random }: Architecture): FloretGroup[] {
  const branchCount = Math.round(
    clamp(Math.sqrt(cluster.floretCount) * 2.2, 8, cluster.floretCount > 2000 ? 70 : 34),
  );
  const getReach = (fraction: number) => lerp(1, 0.16, fraction ** 1.25) * Math.min(1, 0.8 + fraction * 2);
  const fractions = Array.from({ length: branchCount }, (_, index) => index / (branchCount - 1));
  const totalWeight = fractions.reduce((sum, fraction) => sum + getReach(fraction) ** 1.4, 0);
  const floretMm = getFloretWidth(cluster.floret);
  return fractions.map((fraction, index) => {
    const { position, normal, axis } = getTubePoint(
      getRachisPoint,
      0,
      lerp(peduncleEnd, 1, fraction),
      index * GOLDEN_ANGLE_DEGREES + random.sampleJitter(14),
    );
    const heading = normalize(addScaled(normal, axis, 0.4 + 1.8 * fraction ** 6));
    const branchMm = Math.max(floretMm * 0.4, cluster.widthMm * 0.55 - floretMm * 0.5) * getReach(fraction);
    const siteCount = Math.max(
      1,
      Math.round((cluster.floretCount * getReach(fraction) ** 1.4) / totalWeight),
    );
    const sites = Array.from({ length: siteCount }, (_, siteIndex) => {
      const along = lerp(1, 0.3, (siteIndex / siteCount) ** 1.3);
      const scatter = normalize(getScatter(random, 1));
      const outward = addScaled(scatter, heading, -dot(scatter, heading));
      const spreadMm = Math.min(branchMm * 0.42, floretMm * 2.6) * (1.2 - along);
      return {
        position: addScaled(addScaled(position, heading, branchMm * along), outward, spreadMm),
        direction: normalize(
          addScaled(lerpVectors(heading, normal, 0.5), outward, siteCount > 4 ? 0.8 : 0.3),
        ),
        openingOrder: lerp(random.next(), fraction, 0.45) * 1.16,
      };
    });
    return { origin: position, sites };
  });
}

/** Pushes overlapping florets apart. Only sites close together in the list are compared. */
export function separateSites(sites: FloretSite[], minDistanceMm: number): void {
  const windowSize = 60;
  // In a small cluster every floret should be in view, so distance in depth counts for less.
  const depthWeight = sites.length <= 6 ? 0.35 : 1;
  for (let pass = 0; pass < 6; pass++) {
    for (const [index, site] of sites.entries()) {
      for (const other of sites.slice(index + 1, index + windowSize)) {
        const [x, y, z] = subtract(other.position, site.position);
        const offset: Vec3 = [x, y, z * depthWeight];
        const overlapMm = minDistanceMm - getLength(offset);
        if (overlapMm <= 0) continue;
        site.position = addScaled(site.position, normalize(offset), -overlapMm * 0.35);
        other.position = addScaled(other.position, normalize(offset), overlapMm * 0.35);
      }
    }
  }
}

export const LAYOUTS: Record<FlowerClusterTraits['type'], (architecture: Architecture) => FloretGroup[]> = {
  solitary: layOutUmbel,
  umbel: layOutUmbel,
  fascicle: layOutUmbel,
  head: layOutUmbel,
  raceme: layOutRaceme,
  corymb: layOutCorymb,
  cyme: layOutCorymb,
  panicle: layOutPanicle,
};
