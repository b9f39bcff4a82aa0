import { lerp } from '../interpolation.ts';
import type { HalfOutline } from './outline.ts';
import { getHeading, getPoseAt, getDistance, movePoint, ORIGIN, sampleCurve } from './polyline.ts';
import type { Vein } from './veinGrowth.ts';

const PARALLEL_VEIN_COUNT = 7;
const FAN_FORK_RADII = [0, 0.15, 0.33, 0.58, 1.1];

/** Monocot veins, which run the length of the blade. */
export function createParallelVeins({ margin }: HalfOutline): Vein[] {
  return Array.from({ length: PARALLEL_VEIN_COUNT }, (_, index) => ({
    points: sampleCurve(60, (fraction) => {
      const { x, y } = getPoseAt(margin, fraction).point;
      return { x: (x * index) / PARALLEL_VEIN_COUNT, y };
    }),
    width: index === 0 ? 0.005 : 0.0013,
    order: index === 0 ? 'primary' : 'secondary',
  }));
}

/** Ginkgo veins, which fork repeatedly and never rejoin. They overshoot the margin and are clipped to it. */
export function createFanVeins({ margin, corners }: HalfOutline): Vein[] {
  const flank = margin.slice(1, corners[1]);
  const getFlankHeading = (radius: number) =>
    getHeading(ORIGIN, flank.find((point) => getDistance(ORIGIN, point) >= radius) ?? flank.at(-1)!);
  return FAN_FORK_RADII.slice(1).flatMap((outerRadius, level) => {
    const count = 6 * 2 ** level;
    return Array.from({ length: count }, (_, index): Vein => ({
      points: sampleCurve(12, (fraction) => {
        const radius = lerp(FAN_FORK_RADII[level]!, outerRadius, fraction);
        const position = lerp(index - (index % 2) + 1, index + 0.5, Math.min(1, fraction * 1.6)) / count;
        return movePoint(ORIGIN, position * getFlankHeading(radius), radius);
      }),
      width: 0.003,
      order: 'branch',
    }));
  });
}
