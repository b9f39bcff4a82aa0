import { findNearestPoint, getDistance, getHeading, movePoint, type Point } from './polyline.ts';

export interface Vein {
  points: Point[];
  /** Width at the start, in midrib lengths. */
  width: number;
  order: 'primary' | 'secondary' | 'branch';
  /** The vein fades into the reticulum instead of ending at the margin. */
  isFading?: boolean;
}

/** The half blade in which veins grow. */
export interface GrowthRegion {
  margin: Point[];
  veins: Vein[];
  stepLength: number;
  /** Distance from the margin at which a looping vein starts to turn. */
  loopRadius: number;
  /** Sine of the angle by which a loop turns back from the margin; at 0 it runs parallel to it. */
  loopReturn: number;
}

export interface VeinStart {
  parent: Vein;
  point: Point;
  heading: number;
  /** Sign of the heading change that turns the vein towards the tip of its parent. */
  turnSign: number;
  /** Radians per midrib length. */
  curvature: number;
  isLooped: boolean;
  maxLength: number;
}

/** Extends a vein until it meets the margin, another vein, or the sector of another primary. */
export function growVein(
  region: GrowthRegion,
  start: VeinStart,
): { points: Point[]; reachesMargin: boolean } {
  const { margin, stepLength, loopRadius } = region;
  const others = region.veins.filter((vein) => vein !== start.parent);
  const obstacles = others
    .flatMap(({ points }) => points)
    .filter((point) => {
      const distance = getDistance(point, start.point);
      return distance > stepLength * 4 && distance < start.maxLength + stepLength;
    });
  const primaries = others.filter(({ order }) => order === 'primary').flatMap(({ points }) => points);
  const points = [start.point];
  let { point, heading } = start;
  for (let length = 0; length < start.maxLength; length += stepLength) {
    // A vein leaves its parent at a narrow angle and then spreads.
    const departure = start.turnSign * 0.5 * Math.exp(-length / (stepLength * 1.8));
    point = movePoint(point, heading + departure, stepLength);
    points.push(point);
    heading += start.turnSign * start.curvature * stepLength;

    const edge = findNearestPoint(margin, point);
    const edgeDistance = getDistance(point, edge);
    if (edgeDistance < stepLength * 0.9) return { points, reachesMargin: true };
    if (start.isLooped && edgeDistance < loopRadius) {
      const approach = Math.max(0, Math.cos(getHeading(point, edge) - heading) + region.loopReturn);
      heading += start.turnSign * Math.min(0.5, (0.62 * approach * stepLength) / edgeDistance);
    }
    if (points.length < 4) continue;
    if (obstacles.length > 0) {
      const obstacle = findNearestPoint(obstacles, point);
      if (getDistance(point, obstacle) < stepLength * 0.8)
        return { points: [...points, obstacle], reachesMargin: false };
    }
    const parentDistance = getDistance(point, findNearestPoint(start.parent.points, point));
    if (parentDistance < stepLength * 0.6) break;
    if (primaries.length > 0 && getDistance(point, findNearestPoint(primaries, point)) < parentDistance)
      break;
  }
  return { points, reachesMargin: false };
}
