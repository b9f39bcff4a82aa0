import type { TreeForm } from '@leafmark/domain/traits/habit';
import { lerp } from '../interpolation.ts';
import { addScaled, getDirection, lerpVectors, normalize, toRadians } from '../scene/vector.ts';
import { getCrownRadius, getTreeSize } from './crown.ts';
import { UP, type Skeleton, type TreeNode, type TwigSite } from './skeleton.ts';

/** Enough whorls for their branches to merge into an even surface. */
const CONTINUOUS_TIER_COUNT = 46;

/** Grows the side shoots that make `branch` a spray, widest near its middle. */
function growSpray(skeleton: Skeleton, branch: TreeNode[], azimuthDeg: number, form: TreeForm): TwigSite[] {
  const { random } = skeleton;
  const { foliage, twigs, branches } = form;
  const [base, tip] = [branch[0]!, branch.at(-1)!];
  const lengthM = tip.pathLengthM - base.pathLengthM;
  const shape = { ...branches, baseTropism: 0, segmentLengthM: getTreeSize(form) / 110 };
  const massCenter = addScaled(lerpVectors(base.position, tip.position, 0.6), UP, -0.16 * lengthM);
  return branch.flatMap((node, index) => {
    const t = (index + 1) / branch.length;
    if (t < 0.25) return [];
    const shoots = [-1, 1].flatMap((side) => {
      if (random.next() > lerp(0.15, 0.9, twigs.density)) return [];
      const heading = getDirection(90, azimuthDeg + side * random.sampleRange(35, 65));
      const slope = foliage.massAspect * (random.sampleJitter(0.7) + 0.4 * Math.sign(twigs.tropism));
      const shootLengthM =
        lengthM * foliage.massWidth * Math.min(1.2, 0.2 + 2.4 * (1 - t)) * random.sampleRange(0.6, 1.2);
      const target = addScaled(node.position, normalize(addScaled(heading, UP, slope)), shootLengthM);
      return skeleton.addBranch(node, target, shape);
    });
    return [node, ...shoots].map((site) => ({ node: site, massCenter }));
  });
}

/** Grows whorls of branches from `stem`. They ascend near the apex and sink towards the base. */
export function growWhorledCrown(skeleton: Skeleton, stem: TreeNode[], form: TreeForm): TwigSite[] {
  const { random } = skeleton;
  const { heightM, crown, branches, foliage } = form;
  const tierCount = branches.tierCount ?? CONTINUOUS_TIER_COUNT;
  const branchCount = Math.round(lerp(4, 8, foliage.density));
  const shape = { ...branches, segmentLengthM: getTreeSize(form) / 80 };
  const sites = stem.slice(-4).map((node) => ({ node, massCenter: stem.at(-5)!.position }));
  for (let tier = 0; tier < tierCount; tier++) {
    const phaseDeg = random.sampleJitter(180);
    for (let index = 0; index < branchCount; index++) {
      if (random.next() < crown.irregularity * 0.3) continue;
      const level = ((tier + 0.5 + random.sampleJitter(branches.tierCount ? 0.1 : 0.5)) / tierCount) ** 0.9;
      const y = lerp(crown.startsAt, 0.98, level) * heightM;
      const angleDeg =
        branches.angleDeg * lerp(1.1, 0.66, level ** 2) + random.sampleJitter(3 + 9 * crown.irregularity);
      const reachM =
        (getCrownRadius(form, level) + 0.008 * heightM) *
        (0.95 + random.sampleJitter(0.08 + 0.4 * crown.irregularity));
      const originY = Math.max(y - reachM / Math.tan(toRadians(angleDeg)), form.trunk.branchesFrom * heightM);
      const origin = stem.find(({ position }) => position[1] >= originY) ?? stem.at(-1)!;
      const azimuthDeg = phaseDeg + ((index + random.sampleJitter(0.3)) * 360) / branchCount;
      const [x, , z] = addScaled(origin.position, getDirection(90, azimuthDeg), reachM);
      sites.push(...growSpray(skeleton, skeleton.addBranch(origin, [x, y, z], shape), azimuthDeg, form));
    }
  }
  return sites;
}
