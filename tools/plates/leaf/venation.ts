import type { LeafTraits } from '@leafmark/domain/traits';
import { clamp, lerp } from '../interpolation.ts';
import type { Random } from '../random.ts';
import type { HalfOutline } from './outline.ts';
import {
  findNearestIndex,
  findNearestPoint,
  getDistance,
  getHeading,
  getHeadingAt,
  getPoseAt,
  mixPoints,
  movePoint,
  ORIGIN,
  RADIANS_PER_DEGREE,
  resamplePolyline,
  sampleBezier,
  type Point,
} from './polyline.ts';
import { growVein, type GrowthRegion, type Vein, type VeinStart } from './veinGrowth.ts';

interface Venation extends GrowthRegion {
  traits: LeafTraits;
  random: Random;
  /** Where veins of the first two orders meet the margin. */
  marginEnds: Point[];
}

/** Total turn of a secondary across the half blade, in radians. */
const SECONDARY_TURNS: Partial<Record<LeafTraits['venation'], number>> = { straight: 0.1, arcuate: 0.42 };

function addGrownVein(
  venation: Venation,
  start: Pick<VeinStart, 'parent' | 'point' | 'heading' | 'turnSign'> & Partial<VeinStart>,
  width: number,
  order: Vein['order'],
): Vein {
  const { traits, random } = venation;
  const endsInTeeth =
    traits.venation === 'straight' ||
    (traits.venation === 'palmate' && traits.otherForms.venation?.includes('straight'));
  const { points, reachesMargin } = growVein(venation, {
    curvature:
      ((SECONDARY_TURNS[traits.venation] ?? 0.22) + random.sampleJitter(0.035)) /
      Math.min(0.45, traits.widthRatio / 2),
    isLooped: !endsInTeeth,
    maxLength: 1.1,
    ...start,
  });
  const vein = { points, width, order, isFading: !reachesMargin };
  venation.veins.push(vein);
  if (reachesMargin && order !== 'branch') venation.marginEnds.push(points.at(-1)!);
  return vein;
}

/** Length at which a minor side vein from `point` fades, short of the margin. */
function getClearLength({ margin }: Venation, point: Point): number {
  return getDistance(point, findNearestPoint(margin, point)) * 0.95;
}

/** Joins the tip of a lobe or large tooth to the primary that reaches it soonest at the species' vein angle. */
function addLobeVein(venation: Venation, primaries: Vein[], tip: Point): void {
  const angle = venation.traits.veins.angleDegrees * RADIANS_PER_DEGREE;
  const candidates = primaries.flatMap(({ points, width }) =>
    points.slice(2).map((point, offset) => {
      const heading = getHeadingAt(points, offset + 2);
      const angleError = Math.abs(
        Math.abs(getHeading(point, tip) - heading) - angle * (1.2 - (0.5 * offset) / points.length),
      );
      return { point, heading, width, cost: angleError + 2 * getDistance(point, tip) };
    }),
  );
  const { point, heading, width } = candidates.reduce((best, next) => (next.cost < best.cost ? next : best));
  const length = getDistance(point, tip);
  const control = movePoint(point, lerp(getHeading(point, tip), heading, 0.3), length * 0.15);
  venation.veins.push({
    points: resamplePolyline(
      sampleBezier(point, control, mixPoints(point, tip, 0.4), tip),
      venation.stepLength,
    ),
    width: width * clamp(0.25 + length * 0.8, 0.3, 0.58),
    order: 'secondary',
  });
}

/** Grows the secondaries on one `side` (1 or -1) of a primary, from its tip down so that each can join the last. */
function addSecondaries(venation: Venation, parent: Vein, side: number, lobeVeins: Vein[]): void {
  const { traits, random } = venation;
  const { pairCount, angleDegrees, basalPairCount } = traits.veins;
  const parentLength = getDistance(parent.points[0]!, parent.points.at(-1)!);
  const count = Math.round(pairCount * Math.min(1, parentLength + 0.1));
  const isStraight = traits.venation === 'straight';
  const first = basalPairCount > 1 ? 0.2 : basalPairCount > 0 ? 0.8 / pairCount : 0.025;
  const last = traits.venation === 'arcuate' ? 0.52 : isStraight ? 0.92 - 0.3 / pairCount : 0.9;
  const spacing = (last - first) / count;
  const phase = random.sampleRange(0, 0.4);
  const hasWideBase = basalPairCount === 0 && !['attenuate', 'cuneate', 'obtuse'].includes(traits.base);
  for (let index = count - 1; index >= 0; index--) {
    const fraction =
      first +
      spacing *
        count *
        ((index + phase + random.sampleRange(0, isStraight ? 0.2 : 0.45)) / count) **
          (basalPairCount > 0 ? 0.88 : 1.02);
    const { point, heading } = getPoseAt(parent.points, fraction);
    const isOccupied = lobeVeins.some(
      ({ points }) =>
        getDistance(points[0]!, point) < spacing * parentLength * 0.42 &&
        Math.sign(getHeading(points[0]!, points.at(-1)!) - heading) === side,
    );
    if (isOccupied) continue;
    const degrees =
      angleDegrees +
      lerp(11, -13, fraction) +
      (hasWideBase ? 26 * Math.exp(-fraction * 8) : 0) +
      random.sampleJitter(isStraight ? 1.4 : 4);
    const start = { parent, point, heading: heading + side * degrees * RADIANS_PER_DEGREE, turnSign: -side };
    if (lobeVeins.length > 0) {
      addGrownVein(
        venation,
        { ...start, isLooped: false, maxLength: getClearLength(venation, point) },
        parent.width * 0.3,
        'branch',
      );
    } else {
      const width =
        parent.width *
        lerp(0.46, 0.24, fraction) *
        Math.min(1.3, (9 / pairCount) ** 0.4, 0.2 + traits.widthRatio * 2);
      addGrownVein(venation, start, width, 'secondary');
    }
  }
}

/** Comb-like branches from the outer side of a low vein, which supply the base of a broad blade. */
function addOuterBranches(
  venation: Venation,
  parent: Vein,
  firstFraction: number,
  order: Vein['order'],
): void {
  const spacing = (parent.isFading ? 0.14 : 0.105) / (parent.points.length * venation.stepLength);
  const lastFraction = venation.traits.venation === 'straight' ? 0.78 : 0.64;
  for (let fraction = lastFraction; fraction > firstFraction; fraction -= spacing) {
    const { point, heading } = getPoseAt(parent.points, fraction + venation.random.sampleJitter(0.02));
    const start = { parent, point, heading: heading + lerp(1.1, 0.5, fraction), turnSign: -1 };
    const maxLength = parent.isFading ? getClearLength(venation, point) * 1.7 : 1;
    addGrownVein(venation, { ...start, maxLength }, parent.width * lerp(0.58, 0.34, fraction), order);
  }
}

/** Fine alternate branches that feather a lobe's vein. */
function addLobeBranches(venation: Venation, parent: Vein): void {
  const count = Math.round((parent.points.length * venation.stepLength) / 0.055);
  for (let index = 0; index < count; index++) {
    const side = index % 2 ? 1 : -1;
    const { point, heading } = getPoseAt(
      parent.points,
      lerp(0.28, 0.9, (index + venation.random.next()) / count),
    );
    const start = { parent, point, heading: heading + side * 0.9, turnSign: -side, isLooped: false };
    addGrownVein(
      venation,
      { ...start, maxLength: Math.min(0.09, getClearLength(venation, point)) },
      parent.width * 0.36,
      'branch',
    );
  }
}

function addBasalVeins(venation: Venation, midrib: Vein): void {
  const { basalPairCount, angleDegrees } = venation.traits.veins;
  const isCordate = venation.traits.base === 'cordate';
  const firstDegrees = angleDegrees + (basalPairCount > 1 ? 20 - basalPairCount * 6 : isCordate ? 20 : 14);
  const basalVeins = Array.from({ length: basalPairCount }, (_, index) => {
    const heading = (firstDegrees + index * 41 + venation.random.sampleJitter(3)) * RADIANS_PER_DEGREE;
    const start = { parent: midrib, point: { x: 0, y: 0.018 }, heading, turnSign: -1 };
    return addGrownVein(venation, start, midrib.width * (0.74 - index * 0.13), 'secondary');
  });
  for (const vein of basalVeins)
    addOuterBranches(venation, vein, vein === basalVeins.at(-1) ? 0.05 : 0.34, 'secondary');
}

/** The primary and secondary veins of one half blade, midrib first, and the margin indices that they reach. */
export function createVenation(
  outline: HalfOutline,
  traits: LeafTraits,
  midribWidth: number,
  random: Random,
): { veins: Vein[]; veinEnds: number[] } {
  const { margin, primaryEnds, secondaryEnds } = outline;
  const stepLength = clamp(traits.widthRatio * 0.017, 0.002, 0.009);
  const primaries = [margin.length - 1, ...primaryEnds].map((index): Vein => {
    const tip = margin[index]!;
    const length = getDistance(ORIGIN, tip);
    const control = movePoint(ORIGIN, getHeading(ORIGIN, tip) * 0.95, length * 0.35);
    return {
      points: resamplePolyline(sampleBezier(ORIGIN, control, mixPoints(ORIGIN, tip, 0.7), tip), stepLength),
      width: midribWidth * length ** 0.6,
      order: 'primary',
    };
  });
  const venation: Venation = {
    traits,
    random,
    // The margin beside the petiole is omitted, or it would stop the basal veins as they start.
    margin: resamplePolyline(margin, stepLength).filter(
      (point) => traits.veins.basalPairCount === 0 || getDistance(ORIGIN, point) > 0.12,
    ),
    veins: [...primaries],
    marginEnds: [],
    stepLength,
    loopReturn: traits.venation === 'arcuate' ? 0.04 : 0.5,
    loopRadius:
      primaryEnds.length > 0 ? 0.05 : Math.min(traits.widthRatio * 0.14, 0.7 / traits.veins.pairCount, 0.1),
  };
  const midrib = primaries[0]!;
  for (const index of secondaryEnds) addLobeVein(venation, primaries, margin[index]!);
  const lobeVeins = venation.veins.slice(primaries.length);
  for (const primary of primaries) {
    addSecondaries(venation, primary, 1, lobeVeins);
    if (primary !== midrib) addSecondaries(venation, primary, -1, lobeVeins);
  }
  for (const vein of lobeVeins) addLobeBranches(venation, vein);
  if (primaryEnds.length + secondaryEnds.length === 0) {
    const lowestSecondary = venation.veins.at(-1)!;
    addBasalVeins(venation, midrib);
    if (!lowestSecondary.isFading && traits.widthRatio > 0.66) {
      addOuterBranches(venation, lowestSecondary, traits.veins.basalPairCount > 0 ? 0.55 : 0.3, 'branch');
    }
  }
  return { veins: venation.veins, veinEnds: venation.marginEnds.map((end) => findNearestIndex(margin, end)) };
}
