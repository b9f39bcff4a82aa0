import type { ConiferTraits } from '@leafmark/domain/traits';
import { getMidpoint } from '../interpolation.ts';
import { add, createArc, getTangent, rotateAround, scale, type Curve, type Vec3 } from '../scene/index.ts';
import { type Specimen } from './specimen.ts';

export interface ShootAxis {
  getCurvePoint: Curve;
  lengthMm: number;
  /** 0 for the main shoot, 1 for its branches, and so on. */
  order: number;
}

interface Habit {
  /** Distance between branches, for each order of parent. */
  intervalsMm: number[];
  /** Branch length as a fraction of the parent's length beyond the branch. */
  lengthRatio: number;
  /** A branch shorter than this does not grow. */
  minLengthMm: number;
  /** Added to every branch that grows. */
  extraLengthMm?: number;
  maxLengthMm: number;
  angleDeg: number;
  isOpposite: boolean;
  /** How far branches turn out of the plane of the spray. */
  rollDeg: number;
}

export function isFeathery({ deciduous, posture }: ConiferTraits['foliage']): boolean {
  return deciduous && posture === 'twoRanked';
}

function getHabit({ foliage }: ConiferTraits): Habit {
  const leafMm = getMidpoint(foliage.lengthMm);
  const { widthMm, attachment } = foliage;
  const base = {
    lengthRatio: 0.62,
    minLengthMm: leafMm,
    maxLengthMm: Infinity,
    angleDeg: 48,
    isOpposite: false,
    rollDeg: 10,
  };
  if (foliage.form === 'scale') {
    const isFlat = foliage.posture === 'flatSprays';
    const intervalsMm = (foliage.pectinate ? [3.5, 1] : [5, 1.6, 1.45]).map((ratio) => ratio * widthMm);
    return {
      ...base,
      intervalsMm,
      lengthRatio: foliage.pectinate ? 0.62 : 0.5,
      minLengthMm: 1.1 * widthMm,
      extraLengthMm: (foliage.pectinate ? 2.4 : 1.7) * widthMm,
      angleDeg: foliage.divergenceDeg + 6,
      rollDeg: isFlat ? 10 : 70,
    };
  }
  if (foliage.form === 'awl' || attachment === 'jointed') {
    return {
      ...base,
      intervalsMm: [8 + leafMm, 7 + 1.3 * leafMm],
      minLengthMm: 1.2 * leafMm,
      lengthRatio: 0.5,
      extraLengthMm: 12,
      angleDeg: 44,
      rollDeg: 35,
    };
  }
  if (attachment === 'sheath') return { ...base, intervalsMm: [] };
  if (foliage.form === 'triangular')
    return {
      ...base,
      intervalsMm: [2.4 * leafMm],
      minLengthMm: 2.6 * leafMm,
      lengthRatio: 0.75,
      angleDeg: 62,
      isOpposite: true,
    };
  if (attachment === 'spur')
    return {
      ...base,
      intervalsMm: [1.35 * leafMm],
      minLengthMm: 1.5 * leafMm,
      lengthRatio: 0.7,
      angleDeg: 55,
    };
  if (isFeathery(foliage)) {
    const isOpposite = foliage.opposite ?? false;
    return {
      ...base,
      intervalsMm: [leafMm * (isOpposite ? 2.1 : 1.15)],
      lengthRatio: 1.5,
      minLengthMm: 3.9 * leafMm,
      maxLengthMm: 30 + 2.6 * leafMm,
      angleDeg: 62,
      isOpposite,
    };
  }
  if (attachment === 'decurrent' || foliage.lengthMm[0] < 10)
    return {
      ...base,
      intervalsMm: [1.5 * leafMm],
      minLengthMm: 1.8 * leafMm,
      lengthRatio: 0.7,
      angleDeg: 60,
    };
  return {
    ...base,
    intervalsMm: [1.9 * leafMm],
    minLengthMm: 2 * leafMm,
    lengthRatio: 0.8,
    angleDeg: 0.5 * foliage.divergenceDeg + 32,
    isOpposite: true,
  };
}

export function createAxis(start: Vec3, direction: Vec3, lengthMm: number, pull: Vec3, order = 0): ShootAxis {
  return { getCurvePoint: createArc(start, direction, lengthMm, pull), lengthMm, order };
}

/** Stops a branchlet where it would cross another, so that a flat spray tiles its plane. */
function trimAxis(axis: ShootAxis, occupiedCells: Set<string>, cellMm: number): ShootAxis {
  const keys: string[] = [];
  let lengthMm = 0;
  for (; lengthMm < axis.lengthMm; lengthMm += cellMm / 3) {
    const [x, y] = axis.getCurvePoint(lengthMm / axis.lengthMm);
    const key = `${Math.round(x / cellMm)},${Math.round(y / cellMm)}`;
    if (lengthMm > 3.4 * cellMm && occupiedCells.has(key)) break;
    keys.push(key);
  }
  for (const key of keys) occupiedCells.add(key);
  return { ...axis, lengthMm, getCurvePoint: (t) => axis.getCurvePoint((t * lengthMm) / axis.lengthMm) };
}

/** Returns the axes of a spray that grows along +y, the main shoot first. */
export function growSpray({ traits, random }: Specimen, lengthMm: number): ShootAxis[] {
  const habit = getHabit(traits);
  const axes = [createAxis([0, 0, 0], [0, 1, 0], lengthMm, [random.sampleJitter(0.35), 0, 0])];
  const occupiedCells = new Set<string>();
  // The loop also visits the branches that it appends, which makes the growth breadth-first.
  for (const parent of axes) {
    const intervalMm = habit.intervalsMm[parent.order];
    if (!intervalMm) continue;
    let side = random.pickItem([-1, 1]);
    for (
      let distanceMm = intervalMm * random.sampleRange(0.9, 1.1);
      distanceMm < parent.lengthMm;
      distanceMm += intervalMm * random.sampleRange(0.85, 1.15)
    ) {
      side = -side;
      const t = distanceMm / parent.lengthMm;
      const tangent = getTangent(parent.getCurvePoint, t);
      const fullLengthMm = (parent.lengthMm - distanceMm) * habit.lengthRatio * (parent.order > 0 ? 0.66 : 1);
      if (fullLengthMm < habit.minLengthMm) break;
      for (const sign of habit.isOpposite ? [-1, 1] : [side]) {
        const isRearward = parent.order > 0 && sign * tangent[0] < 0;
        if (traits.foliage.pectinate && isRearward && t < 0.5) continue;
        const inPlane = rotateAround(
          tangent,
          [0, 0, 1],
          sign * (habit.angleDeg * (parent.order > 0 ? 0.78 : 1) + random.sampleJitter(5)),
        );
        const direction = rotateAround(inPlane, tangent, random.sampleJitter(habit.rollDeg));
        const pull = add(scale(tangent, random.sampleRange(0.1, 0.5)), [0, 0, random.sampleJitter(0.1)]);
        const branchMm =
          Math.min(fullLengthMm + (habit.extraLengthMm ?? 0), habit.maxLengthMm) *
          random.sampleRange(0.8, 1.12);
        const branch = createAxis(parent.getCurvePoint(t), direction, branchMm, pull, parent.order + 1);
        axes.push(
          traits.foliage.posture === 'flatSprays'
            ? trimAxis(branch, occupiedCells, 0.75 * traits.foliage.widthMm)
            : branch,
        );
      }
    }
  }
  return axes;
}
