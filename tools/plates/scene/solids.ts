import { createCurve, getTangent, type Curve } from './curve.ts';
import type { Material } from './material.ts';
import type { Scene } from './scene.ts';
import { addScaled, cross, dot, normalize, TAU, type Vec3 } from './vector.ts';

interface SolidOptions {
  material: Material;
  /** Outward displacement in mm; unlike `material.bump` it changes the silhouette. */
  getDisplacement?: (u: number, v: number) => number;
  /** Quad counts around and along. */
  segments?: readonly [number, number];
}

type ProfilePoint = readonly [radiusMm: number, yMm: number];

interface LatheOptions extends SolidOptions {
  /** From base to tip: a function of v, or points to pass smoothly through. */
  profile: readonly ProfilePoint[] | ((v: number) => ProfilePoint);
}

/** Adds a surface of revolution about the y axis. */
export function addLathe(scene: Scene, { profile, getDisplacement, segments, material }: LatheOptions): void {
  const getCurvePoint: Curve =
    typeof profile === 'function'
      ? (v) => [...profile(v), 0]
      : createCurve(profile.map((point) => [...point, 0]));
  let center = getCurvePoint(0);
  let tangent: Vec3 = [0, 1, 0];
  scene.addSurface({
    segments: segments ?? [32, 24],
    isClosed: true,
    material,
    getPoint: (u, v) => {
      // createMesh visits vertices row by row, so each row's frame is computed once, at u = 0.
      if (u === 0) {
        center = getCurvePoint(v);
        if (getDisplacement) tangent = getTangent(getCurvePoint, v);
      }
      const offset = getDisplacement?.(u % 1, v) ?? 0;
      const radius = Math.max(0, center[0] + tangent[1] * offset);
      return [-radius * Math.sin(u * TAU), center[1] - tangent[0] * offset, -radius * Math.cos(u * TAU)];
    },
  });
}

interface EllipsoidOptions extends SolidOptions {
  center?: Vec3;
  radius: number | Vec3;
}

export function addEllipsoid(scene: Scene, options: EllipsoidOptions): void {
  const { center = [0, 0, 0], radius, getDisplacement, segments = [20, 14], material } = options;
  const radii: Vec3 = typeof radius === 'number' ? [radius, radius, radius] : radius;
  scene.addSurface({
    segments,
    isClosed: true,
    material,
    getPoint: (u, v) => {
      const offset = getDisplacement?.(u % 1, v) ?? 0;
      const ring = Math.sin(v * Math.PI);
      return [
        center[0] - (radii[0] + offset) * ring * Math.sin(u * TAU),
        center[1] - (radii[1] + offset) * Math.cos(v * Math.PI),
        center[2] - (radii[2] + offset) * ring * Math.cos(u * TAU),
      ];
    },
  });
}

interface TubeOptions extends SolidOptions {
  path: Curve | readonly Vec3[];
  /** In mm. The ends are open: taper to 0 or pass `endMaterial`. */
  radius: number | ((t: number) => number);
  /** Thickness along z as a fraction of the width, for flat needles and petioles. Default 1. */
  depthRatio?: number;
  /** Closes both ends with a low dome, whose v runs from rim (0) to centre (1): cut wood, for example. */
  endMaterial?: Material;
}

export function addTube(scene: Scene, options: TubeOptions): void {
  const {
    path,
    radius,
    getDisplacement,
    depthRatio = 1,
    segments = [10, 16],
    material,
    endMaterial,
  } = options;
  const getCurvePoint = typeof path === 'function' ? path : createCurve(path);
  const rowCount = Math.ceil(segments[1]);
  let front: Vec3 = Math.abs(getTangent(getCurvePoint, 0)[2]) > 0.999 ? [0, 1, 0] : [0, 0, 1];
  const frames = Array.from({ length: rowCount + 1 }, (_, row) => {
    const t = row / rowCount;
    const tangent = getTangent(getCurvePoint, t);
    front = normalize(addScaled(front, tangent, -dot(front, tangent)));
    const radiusMm = typeof radius === 'number' ? radius : radius(t);
    return { center: getCurvePoint(t), tangent, front, side: cross(tangent, front), radiusMm };
  });
  const getRingPoint = (u: number, v: number, radiusRatio = 1): Vec3 => {
    const frame = frames[Math.round(v * rowCount)]!;
    const distance = (frame.radiusMm + (getDisplacement?.(u % 1, v) ?? 0)) * radiusRatio;
    const lateral = addScaled(frame.center, frame.side, -distance * Math.sin(u * TAU));
    return addScaled(lateral, frame.front, -distance * depthRatio * Math.cos(u * TAU));
  };
  scene.addSurface({ segments, isClosed: true, material, getPoint: getRingPoint });
  if (!endMaterial) return;
  for (const end of [0, 1]) {
    const { tangent, radiusMm } = frames[end * rowCount]!;
    scene.addSurface({
      segments: [segments[0], 4],
      isClosed: true,
      material: endMaterial,
      getPoint: (u, v) =>
        addScaled(getRingPoint(u, end, 1 - v), tangent, (end - 0.5) * radiusMm * 0.7 * v * (2 - v)),
    });
  }
}
