import { add, cross, dot, getLength, normalize, rotateAround, type Vec3 } from './vector.ts';

/** Applied in the order scale, roll, rotate, toward, at. Angles are degrees. */
export interface Pose {
  at?: Vec3;
  /** Direction of the local +y axis, along which every shape grows. */
  toward?: Vec3;
  /** With `toward`: the local +z axis (a blade's upper face) is as near to this as possible. Default +z. */
  facing?: Vec3;
  /** About x (positive tips +y to the viewer), then y, then z (positive is anticlockwise). */
  rotate?: Vec3;
  /** About the local y axis. */
  roll?: number;
  scale?: number | Vec3;
}

/** An affine transform: the images of the three axes and of the origin. */
export interface Transform {
  x: Vec3;
  y: Vec3;
  z: Vec3;
  origin: Vec3;
}

export const IDENTITY: Transform = { x: [1, 0, 0], y: [0, 1, 0], z: [0, 0, 1], origin: [0, 0, 0] };

const transformDirection = ({ x, y, z }: Transform, v: Vec3): Vec3 => [
  x[0] * v[0] + y[0] * v[1] + z[0] * v[2],
  x[1] * v[0] + y[1] * v[1] + z[1] * v[2],
  x[2] * v[0] + y[2] * v[1] + z[2] * v[2],
];

export const transformPoint = (transform: Transform, point: Vec3): Vec3 =>
  add(transformDirection(transform, point), transform.origin);

export const getDeterminant = ({ x, y, z }: Transform): number => dot(cross(x, y), z);

function createOrientation(toward: Vec3, facing: Vec3): Transform {
  const y = normalize(toward);
  const side = [facing, IDENTITY.y, IDENTITY.z].map((v) => cross(y, v)).find((v) => getLength(v) > 1e-6);
  const x = normalize(side ?? IDENTITY.x);
  return { x, y, z: cross(x, y), origin: IDENTITY.origin };
}

export function applyPose(parent: Transform, pose: Pose): Transform {
  const factor = pose.scale ?? 1;
  const factors: Vec3 = typeof factor === 'number' ? [factor, factor, factor] : factor;
  const orientation = pose.toward ? createOrientation(pose.toward, pose.facing ?? IDENTITY.z) : IDENTITY;
  const transformAxis = (axis: Vec3): Vec3 => {
    let result = pose.roll ? rotateAround(axis, IDENTITY.y, pose.roll) : axis;
    if (pose.rotate) {
      result = rotateAround(result, IDENTITY.x, pose.rotate[0]);
      result = rotateAround(result, IDENTITY.y, pose.rotate[1]);
      result = rotateAround(result, IDENTITY.z, pose.rotate[2]);
    }
    return transformDirection(parent, transformDirection(orientation, result));
  };
  return {
    x: transformAxis([factors[0], 0, 0]),
    y: transformAxis([0, factors[1], 0]),
    z: transformAxis([0, 0, factors[2]]),
    origin: transformPoint(parent, pose.at ?? IDENTITY.origin),
  };
}
