import type { Random } from '../random.ts';
import { add, addScaled, getLength, normalize, scale, subtract, type Vec3 } from '../scene/vector.ts';
import { evaluateBezier } from '../interpolation.ts';

export const UP: Vec3 = [0, 1, 0];

/** The end of one segment of wood. Lengths are in metres; y is up and z is towards the viewer. */
export interface TreeNode {
  position: Vec3;
  direction: Vec3;
  parent?: TreeNode;
  /** Distance from the ground along the wood. */
  pathLengthM: number;
  childCount: number;
  /** Count of the tips that the node supports, set by `assignRadii`. */
  tipCount: number;
  radiusM: number;
}

/** A node that can bear twigs, and the center of the foliage mass that it belongs to. */
export interface TwigSite {
  node: TreeNode;
  massCenter: Vec3;
}

export interface BranchShape {
  baseTropism: number;
  tipTropism: number;
  tortuosity: number;
  segmentLengthM: number;
}

export function sampleDirection(random: Random): Vec3 {
  const y = random.sampleJitter(1);
  const azimuth = random.sampleJitter(Math.PI);
  const radius = Math.sqrt(1 - y * y);
  return [radius * Math.cos(azimuth), y, radius * Math.sin(azimuth)];
}

export class Skeleton {
  /** Parents precede their children. */
  readonly nodes: TreeNode[] = [];
  readonly random: Random;

  constructor(random: Random) {
    this.random = random;
  }

  addNode(position: Vec3, parent?: TreeNode): TreeNode {
    const step = parent ? subtract(position, parent.position) : UP;
    const node = {
      position,
      direction: normalize(step),
      parent,
      pathLengthM: parent ? parent.pathLengthM + getLength(step) : 0,
      childCount: 0,
      tipCount: 0,
      radiusM: 0,
    };
    if (parent) parent.childCount++;
    this.nodes.push(node);
    return node;
  }

  /** Grows a cubic Bézier curve from `origin` to `target`, displaced by a random walk that ends at zero. */
  addBranch(origin: TreeNode, target: Vec3, shape: BranchShape): TreeNode[] {
    const chord = subtract(target, origin.position);
    const lengthM = getLength(chord);
    const heading = normalize(chord);
    // Gravity bends a branch in proportion to its horizontal reach.
    const reach = Math.hypot(heading[0], heading[2]);
    const baseTangent = addScaled(addScaled(heading, origin.direction, 0.25), UP, shape.baseTropism * reach);
    const tipTangent = addScaled(heading, UP, shape.tipTropism * reach);
    const controlPoints = [
      origin.position,
      addScaled(origin.position, normalize(baseTangent), lengthM * 0.38),
      addScaled(target, normalize(tipTangent), -lengthM * 0.33),
      target,
    ];
    const segmentCount = Math.max(2, Math.round(lengthM / shape.segmentLengthM));
    let velocity: Vec3 = [0, 0, 0];
    let drift: Vec3 = [0, 0, 0];
    const offsets = Array.from({ length: segmentCount }, () => {
      if (this.random.next() < 0.55)
        velocity = scale(sampleDirection(this.random), (shape.tortuosity * lengthM) / segmentCount);
      drift = add(drift, velocity);
      return drift;
    });
    let node = origin;
    return offsets.map((offset, index) => {
      const t = (index + 1) / segmentCount;
      node = this.addNode(add(evaluateBezier(controlPoints, t), addScaled(offset, drift, -t)), node);
      return node;
    });
  }

  /** Applies the pipe model, with the exponent that gives both the trunk's and the tips' radius. */
  assignRadii(trunkRadiusM: number, tipRadiusM: number): void {
    let totalTipCount = 0;
    for (const node of this.nodes.toReversed()) {
      node.tipCount ||= 1;
      if (node.parent) node.parent.tipCount += node.tipCount;
      else totalTipCount += node.tipCount;
    }
    const exponent = Math.log(trunkRadiusM / tipRadiusM) / Math.log(totalTipCount);
    for (const node of this.nodes) {
      const rootFlare = 1 + 0.5 * Math.exp(-node.pathLengthM / (trunkRadiusM * 1.1));
      node.radiusM = tipRadiusM * node.tipCount ** exponent * rootFlare;
    }
  }
}
