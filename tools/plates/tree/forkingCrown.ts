import type { TreeForm } from '@leafmark/domain/traits/habit';
import { clamp, lerp } from '../interpolation.ts';
import { createNoise } from '../noise.ts';
import type { Random } from '../random.ts';
import { add, toRadians, type Vec3 } from '../scene/vector.ts';
import { getAxisX, getCrownRadius, getTreeSize } from './crown.ts';
import {
  sampleDirection,
  type BranchShape,
  type Skeleton,
  type TreeNode,
  type TwigSite,
} from './skeleton.ts';

const MASS_CANDIDATE_COUNT = 2500;
/** Least cost of a metre along a limb. Without it, branches near 90° would chain from mass to mass. */
const MIN_LIMB_WEIGHT = 0.58;

interface FoliageMass {
  center: Vec3;
  radiusM: number;
}

function getDistance(a: Vec3, b: Vec3, verticalScale = 1): number {
  return Math.sqrt((a[0] - b[0]) ** 2 + ((a[1] - b[1]) / verticalScale) ** 2 + (a[2] - b[2]) ** 2);
}

/** Fills the crown's envelope with ellipsoids by dart throwing, from its surface inwards. */
function sampleMasses(form: TreeForm, random: Random): FoliageMass[] {
  const { heightM, spreadM, crown, foliage, branches } = form;
  const noise = createNoise(random);
  const meanRadiusM = (foliage.massWidth * spreadM) / 2;
  const halfHeightM = meanRadiusM * foliage.massAspect;
  const spacing = lerp(1.02, 0.7, foliage.density);
  const masses: FoliageMass[] = [];
  for (let index = 0; index < MASS_CANDIDATE_COUNT; index++) {
    let level = index === 0 ? 1 : random.next();
    const azimuth = random.sampleJitter(Math.PI);
    const [cosine, sine] = [Math.cos(azimuth), Math.sin(azimuth)];
    if (branches.tierCount) {
      // Each side of the tree has its own tiers, since they grow from different limbs.
      const phase = index === 0 ? 0 : 0.24 * Math.round(noise.sample2D(cosine * 1.2, sine * 0.6) * 1.4);
      const tier = Math.round(level * (branches.tierCount - 1)) + phase + random.sampleJitter(0.07);
      level = clamp(tier / (branches.tierCount - 1)) * 0.96;
    }
    const envelopeM = getCrownRadius(form, level);
    const radiusM = meanRadiusM * random.sampleRange(0.65, 1.3) * lerp(0.75, 1, (2 * envelopeM) / spreadM);
    const bulge = 1 + 0.4 * crown.irregularity * noise.sample3D(cosine * 0.9, level * 3.2, sine * 0.5);
    const depth =
      index < MASS_CANDIDATE_COUNT * 0.97 ? random.sampleRange(0.86, 1) : random.sampleRange(0.3, 0.7);
    const distanceM = envelopeM * (1 - foliage.massWidth * 0.8) * bulge * depth;
    const y =
      lerp(crown.startsAt * heightM + halfHeightM, heightM - halfHeightM, level) +
      (branches.tierCount ? 0 : random.sampleJitter(halfHeightM * crown.irregularity) * level);
    const center: Vec3 = [getAxisX(form, y) + cosine * distanceM, y, sine * distanceM];
    // Gaps run along the line of sight, so that they show in the picture.
    const gap = noise.sample2D(center[0] / (meanRadiusM * 5) + 9, y / (meanRadiusM * 3.6));
    if (index > 0 && gap > lerp(1, 0.42, crown.irregularity)) continue;
    const isFree = masses.every(
      (mass) => getDistance(mass.center, center, foliage.massAspect) > (mass.radiusM + radiusM) * spacing,
    );
    if (isFree) masses.push({ center, radiusM });
  }
  return masses;
}

/**
 * Grows a branch to each target, the most remote first, and returns the branches in the order of `targets`.
 * The origin minimizes distance + cos(angleDeg) × path length, which a branch at `angleDeg` to its parent does.
 */
function connectTargets(
  skeleton: Skeleton,
  origins: TreeNode[],
  targets: Vec3[],
  shape: BranchShape & { angleDeg: number },
): TreeNode[][] {
  const candidates: { node: TreeNode; limbLengthM: number }[] = [];
  const clearances = targets.map(() => Infinity);
  const branches: TreeNode[][] = targets.map(() => []);
  let newCandidates = origins.map((node) => ({ node, limbLengthM: 0 }));
  for (let count = 0; count < targets.length; count++) {
    candidates.push(...newCandidates);
    targets.forEach((target, index) => {
      for (const { node } of newCandidates)
        clearances[index] = Math.min(clearances[index]!, getDistance(node.position, target));
    });
    const targetIndex = clearances.indexOf(Math.max(...clearances));
    const target = targets[targetIndex]!;
    const pathWeight = Math.cos(toRadians(shape.angleDeg * skeleton.random.sampleRange(0.85, 1.15)));
    let origin = candidates[0]!;
    let minCost = Infinity;
    const limbWeight = Math.max(0, MIN_LIMB_WEIGHT - pathWeight);
    for (const candidate of candidates) {
      const { position, childCount, pathLengthM } = candidate.node;
      const distanceCost = getDistance(position, target) * (1 + 0.035 * childCount);
      const cost = distanceCost + pathWeight * pathLengthM + limbWeight * candidate.limbLengthM;
      if (cost < minCost) [minCost, origin] = [cost, candidate];
    }
    const limbStartM = origin.node.pathLengthM - origin.limbLengthM;
    branches[targetIndex] = skeleton.addBranch(origin.node, target, shape);
    newCandidates = branches[targetIndex].map((node) => ({
      node,
      limbLengthM: node.pathLengthM - limbStartM,
    }));
    clearances[targetIndex] = -1;
  }
  return branches;
}

/** Grows limbs from `stems` to the foliage masses, and shoots that fill each mass. */
export function growForkingCrown(skeleton: Skeleton, stems: TreeNode[], form: TreeForm): TwigSite[] {
  const { random } = skeleton;
  const { branches, foliage, twigs } = form;
  const sizeM = getTreeSize(form);
  const minBranchY = form.trunk.branchesFrom * form.heightM;
  const masses = sampleMasses(form, random);
  const limbs = connectTargets(
    skeleton,
    stems.filter(({ position, childCount }) => position[1] >= minBranchY || childCount === 0),
    masses.map(({ center }) => center),
    { ...branches, segmentLengthM: sizeM / 52 },
  );
  if (foliage.posture === 'rosette')
    return masses.map(({ center }, index) => ({ node: limbs[index]!.at(-1)!, massCenter: center }));

  const shootsPerArea =
    lerp(900, 3000, twigs.density) / masses.reduce((sum, { radiusM }) => sum + radiusM ** 2, 0);
  const shootShape = { ...branches, angleDeg: Math.min(branches.angleDeg, 58), segmentLengthM: sizeM / 95 };
  return masses.flatMap(({ center, radiusM }, index) => {
    const origins = [limbs[index]!.at(-1)!];
    for (let node = origins[0]!.parent; node && node.position[1] > minBranchY; node = node.parent) {
      if (getDistance(node.position, center, Math.max(1, foliage.massAspect)) > radiusM * 2.2) break;
      origins.push(node);
    }
    const targets = Array.from({ length: Math.ceil(shootsPerArea * radiusM ** 2) }, () => {
      const [x, y, z] = sampleDirection(random);
      const distanceM = radiusM * random.sampleRange(0.6, 1.05);
      // A mass is domed above and flatter below.
      return add(center, [
        x * distanceM,
        y * distanceM * foliage.massAspect * (y < 0 ? 0.55 : 1),
        z * distanceM,
      ]);
    });
    return connectTargets(skeleton, origins, targets, shootShape).flatMap((shoot) =>
      shoot.slice(-3).map((node) => ({ node, massCenter: center })),
    );
  });
}
