import {
  getSpherePoints,
  lerpVectors,
  normalize,
  TAU,
  type Material,
  type Scene,
  type Vec3,
} from '../scene/index.ts';
import { getProfilePoint, type Profile } from './profile.ts';

export interface HuskOptions {
  sampleProfile: Profile;
  valveCount: number;
  /** Thickness of the wall, as a fraction of the radius. */
  wallRatio: number;
  /** Depth of the groove between valves, as a fraction of the radius. */
  sutureDepth: number;
  material: Material;
  lining: Material;
  /** Spines, spread evenly over the whole husk. */
  armature?: { count: number; addItem: (scene: Scene, root: Vec3, normal: Vec3) => void };
  /** Runs in each valve's coordinates, where the valve is centred on +z. */
  decorateValve?: (scene: Scene) => void;
}

/** Adds a capsule or husk whose valves hinge outward at the base by `openDegrees`. */
export function addHusk(scene: Scene, options: HuskOptions, openDegrees: number): void {
  const { sampleProfile, valveCount, wallRatio, sutureDepth, material, lining, armature, decorateValve } =
    options;
  const center: Vec3 = [0, sampleProfile(1)[1] * 0.5, 0];
  const getOuterPoint = (u: number, v: number): Vec3 => {
    const [x, y, z] = getProfilePoint(sampleProfile, 0.5 + (u - 0.5) / valveCount, v);
    const factor = 1 - sutureDepth * Math.abs(2 * u - 1) ** (sutureDepth > 0.2 ? 2 : 10);
    return [x * factor, y, z * factor];
  };
  const getWallPoint = (u: number, v: number, depth: number) =>
    lerpVectors(getOuterPoint(u, v), center, wallRatio * depth);
  const directions = getSpherePoints(armature?.count ?? 0);
  const segments = [48 / valveCount, 32] as const;
  const addValve = (valveIndex: number) => {
    scene.addSurface({ getPoint: getOuterPoint, segments, material });
    if (openDegrees > 0) {
      scene.addSurface({ getPoint: (u, v) => getWallPoint(u, v, 1), segments, material: lining });
      for (const edge of [0, 1]) {
        scene.addSurface({
          getPoint: (depth, v) => getWallPoint(edge, v, depth),
          segments: [2, 32],
          material: lining,
        });
      }
    }
    for (const [x, y, z] of directions) {
      const u = (Math.atan2(x, z) / TAU + 0.5) * valveCount - valveIndex;
      if (u < 0.03 || u > 0.97 || y < -0.96) continue;
      const root = getOuterPoint(u, Math.acos(-y) / Math.PI);
      armature?.addItem(scene, root, normalize([root[0], y * sampleProfile(0.5)[0], root[2]]));
    }
    decorateValve?.(scene);
  };
  for (let valveIndex = 0; valveIndex < valveCount; valveIndex++) {
    // A suture, not a valve, faces the viewer, so that an open husk shows its contents.
    scene.addGroup({ rotate: [openDegrees, ((valveIndex + 0.5) * 360) / valveCount, 0] }, () =>
      addValve(valveIndex),
    );
  }
}
