import type { Rgb } from '../color.ts';
import { createMesh, type Mesh, type SurfaceOptions } from './mesh.ts';
import { applyPose, getDeterminant, IDENTITY, transformPoint, type Pose } from './transform.ts';
import { addScaled, dot, normalize, type Vec3 } from './vector.ts';

/** A tapering, antialiased brush stroke. It is depth-tested but casts no shadow. */
export interface Hair {
  /** Polyline from root to tip. */
  points: readonly Vec3[];
  widthMm: number;
  color: Rgb;
  opacity?: number;
}

/** Geometry in mm: +x right, +y up, +z toward the viewer. */
export class Scene {
  readonly meshes: Mesh[] = [];
  readonly hairs: Hair[] = [];
  private transform = IDENTITY;

  /** Runs `build` with `pose` applied to everything that it adds. Calls nest. */
  addGroup<Result>(pose: Pose, buildFigure: () => Result): Result {
    const parent = this.transform;
    this.transform = applyPose(parent, pose);
    const result = buildFigure();
    this.transform = parent;
    return result;
  }

  addSurface(options: SurfaceOptions): void {
    this.meshes.push(createMesh(options, this.transform));
  }

  addHair(hair: Hair): void {
    this.hairs.push({
      ...hair,
      points: hair.points.map((point) => transformPoint(this.transform, point)),
      widthMm: hair.widthMm * Math.cbrt(Math.abs(getDeterminant(this.transform))),
    });
  }

  /** Moves the contents of `source` into this scene, scaled by `factor` and then translated by `offset`. */
  mergeScene(source: Scene, offset: Vec3, factor = 1): void {
    for (const mesh of source.meshes.splice(0)) {
      mesh.positions = mesh.positions.map((value, index) => value * factor + offset[index % 3]!);
      this.meshes.push(mesh);
    }
    for (const hair of source.hairs.splice(0)) {
      const points = hair.points.map((point) => addScaled(offset, point, factor));
      this.hairs.push({ ...hair, points, widthMm: hair.widthMm * factor });
    }
  }

  /** Expresses a world direction, such as gravity or the view axis, in the current group's coordinates. */
  toLocalDirection(direction: Vec3): Vec3 {
    const { x, y, z } = this.transform;
    return normalize([
      dot(direction, x) / dot(x, x),
      dot(direction, y) / dot(y, y),
      dot(direction, z) / dot(z, z),
    ]);
  }
}
