import { lerp } from '../interpolation.ts';
import {
  addScaled,
  cross,
  getTangent,
  normalize,
  rotateAround,
  toRadians,
  type Curve,
} from '../scene/index.ts';
import type { TwigContext } from './context.ts';
import type { HairRoot } from './surface.ts';

/** Where one leaf, with its scar and axillary bud, joins the shoot. Azimuth 0 faces the viewer. */
export interface Axil {
  t: number;
  azimuthDeg: number;
  /** Counted from the tip. Opposite and whorled axils share a node. */
  nodeIndex: number;
}

export interface ShootAxis {
  getPathPoint: Curve;
  lengthMm: number;
  radiusMm: number;
  axils: readonly Axil[];
}

interface AxisOptions {
  /** The shoot's course before it zigzags. */
  getPathPoint: Curve;
  lengthMm: number;
  /** Values of t, from the tip down. */
  nodePositions: readonly number[];
}

/** A two-fifths spiral, compressed toward the viewer so that no bud is hidden. */
const SPIRAL_AZIMUTHS_DEG = [72, -68, 14, 96, -84, 40, -100];

function getAxilAzimuths({ twig }: TwigContext, nodeIndex: number): number[] {
  const isEven = nodeIndex % 2 === 0;
  switch (twig.arrangement) {
    case 'opposite':
      return isEven ? [-80, 100] : [14, -166];
    case 'whorled':
      return isEven ? [-10, 110, -130] : [50, 170, -70];
    case 'twoRanked':
      return [isEven ? 72 : -72];
    case 'spiral':
      return [SPIRAL_AZIMUTHS_DEG[nodeIndex % SPIRAL_AZIMUTHS_DEG.length]!];
  }
}

/** The point on the surface of a tube of `radiusMm` around `path`. */
export function getTubePoint(getPathPoint: Curve, radiusMm: number, t: number, azimuthDeg: number): HairRoot {
  const axis = getTangent(getPathPoint, t);
  const normal = rotateAround(normalize(cross(cross(axis, [0, 0, 1]), axis)), axis, azimuthDeg);
  return { position: addScaled(getPathPoint(t), normal, radiusMm), normal, axis };
}

export const getShootRadius = ({ radiusMm }: ShootAxis, t: number): number => radiusMm * lerp(1.08, 0.86, t);

/** Lays out a shoot's axils in the species' arrangement, and bends the path toward each as it zigzags. */
export function createShootAxis(
  context: TwigContext,
  { getPathPoint, lengthMm, nodePositions }: AxisOptions,
): ShootAxis {
  const { twig, random } = context;
  const axils = nodePositions.flatMap((t, nodeIndex) => {
    const turnDeg = random.sampleJitter(7);
    return getAxilAzimuths(context, nodeIndex).map((azimuthDeg) => ({
      t,
      azimuthDeg: azimuthDeg + turnDeg,
      nodeIndex,
    }));
  });
  const slope = Math.tan(toRadians(twig.shoot.zigzagDeg / 2));
  const roundingMm = twig.shoot.diameterMm * 0.7;
  const getOffset = (t: number): number => {
    let offsetMm = 0;
    for (const axil of axils) {
      offsetMm -=
        slope * Math.sin(toRadians(axil.azimuthDeg)) * Math.hypot((t - axil.t) * lengthMm, roundingMm);
    }
    return offsetMm;
  };
  const [startOffsetMm, endOffsetMm] = [getOffset(0), getOffset(1)];
  return {
    getPathPoint: (t) =>
      getTubePoint(getPathPoint, getOffset(t) - lerp(startOffsetMm, endOffsetMm, t), t, 90).position,
    lengthMm,
    radiusMm: twig.shoot.diameterMm / 2,
    axils,
  };
}
