import type { TreeForm } from '@leafmark/domain/traits/habit';
import { clamp } from '../interpolation.ts';
import { toRadians } from '../scene/vector.ts';

/** The length that sets the level of detail, so that a shrub and a redwood are drawn equally finely. */
export function getTreeSize({ heightM, spreadM }: TreeForm): number {
  return Math.sqrt(heightM * Math.max(spreadM, heightM * 0.45));
}

/** Returns the crown's radius in metres at `level`, which is 0 at its base and 1 at its apex. */
export function getCrownRadius({ spreadM, crown }: TreeForm, level: number): number {
  const { widestAt, apexExponent } = crown;
  if (level < widestAt)
    return (spreadM / 2) * (1 - Math.min(0.8, 3 * widestAt ** 2 + 0.05) * (1 - level / widestAt) ** 2);
  const rise = clamp((level - widestAt) / (1 - widestAt));
  return (spreadM / 2) * (1 - rise ** apexExponent) ** (1 / apexExponent);
}

/** Returns the x coordinate of the tree's axis at the height `y`. */
export function getAxisX({ trunk, heightM }: TreeForm, y: number): number {
  return Math.tan(toRadians(trunk.leanDeg ?? 0)) * y * (1 - (0.4 * y) / heightM);
}
