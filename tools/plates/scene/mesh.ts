import type { Material } from './material.ts';
import { getDeterminant, transformPoint, type Transform } from './transform.ts';
import type { Vec3 } from './vector.ts';

export interface SurfaceOptions {
  /** Position for u and v in 0..1. Seen from the front face, u runs right and v runs up. */
  getPoint: (u: number, v: number) => Vec3;
  /** Quad counts along u and v. */
  segments: readonly [number, number];
  /** True when u = 0 and u = 1 coincide, so that normals are continuous across the seam. */
  isClosed?: boolean;
  material: Material;
}

/** A row-major grid of (columnCount + 1) x (rowCount + 1) vertices, three floats each. */
export interface Mesh {
  columnCount: number;
  rowCount: number;
  positions: Float32Array;
  localPositions: Float32Array;
  normals: Float32Array;
  isMirrored: boolean;
  material: Material;
}

function computeNormals(mesh: Mesh, isClosed: boolean): void {
  const { columnCount, rowCount, positions: p, normals } = mesh;
  const stride = (columnCount + 1) * 3;
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      // The diagonals' cross product stays defined where a quad collapses to a triangle at a pole.
      const a = row * stride + column * 3;
      const c = a + stride;
      const ax = p[c + 3]! - p[a]!;
      const ay = p[c + 4]! - p[a + 1]!;
      const az = p[c + 5]! - p[a + 2]!;
      const bx = p[c]! - p[a + 3]!;
      const by = p[c + 1]! - p[a + 4]!;
      const bz = p[c + 2]! - p[a + 5]!;
      for (let corner = 0; corner < 4; corner++) {
        const offset = (corner < 2 ? a : c) + (corner & 1) * 3;
        normals[offset]! += ay * bz - az * by;
        normals[offset + 1]! += az * bx - ax * bz;
        normals[offset + 2]! += ax * by - ay * bx;
      }
    }
  }
  for (let row = 0; isClosed && row <= rowCount; row++) {
    for (let first = row * stride; first < row * stride + 3; first++) {
      const last = first + columnCount * 3;
      normals[first] = normals[last] = normals[first]! + normals[last]!;
    }
  }
  for (let offset = 0; offset < normals.length; offset += 3) {
    const length = Math.sqrt(normals[offset]! ** 2 + normals[offset + 1]! ** 2 + normals[offset + 2]! ** 2);
    const factor = (mesh.isMirrored ? -1 : 1) / (length || 1);
    for (let axis = 0; axis < 3; axis++) normals[offset + axis]! *= factor;
  }
}

export function createMesh(options: SurfaceOptions, transform: Transform): Mesh {
  const columnCount = Math.ceil(options.segments[0]);
  const rowCount = Math.ceil(options.segments[1]);
  const floatCount = (columnCount + 1) * (rowCount + 1) * 3;
  const storage = new Float32Array(floatCount * 3);
  const mesh: Mesh = {
    columnCount,
    rowCount,
    positions: storage.subarray(0, floatCount),
    localPositions: storage.subarray(floatCount, floatCount * 2),
    normals: storage.subarray(floatCount * 2),
    isMirrored: getDeterminant(transform) < 0,
    material: options.material,
  };
  for (let row = 0, offset = 0; row <= rowCount; row++) {
    for (let column = 0; column <= columnCount; column++, offset += 3) {
      const local = options.getPoint(column / columnCount, row / rowCount);
      const world = transformPoint(transform, local);
      if (!Number.isFinite(world[0] + world[1] + world[2])) {
        throw new RangeError(`point(${column / columnCount}, ${row / rowCount}) or its pose is not finite`);
      }
      for (let axis = 0; axis < 3; axis++) {
        mesh.localPositions[offset + axis] = local[axis]!;
        mesh.positions[offset + axis] = world[axis]!;
      }
    }
  }
  computeNormals(mesh, options.isClosed ?? false);
  return mesh;
}

/** Writes the bilinear interpolation of a vertex `attribute` at (u, v) to `target`. */
export function sampleAttribute(
  mesh: Mesh,
  attribute: Float32Array,
  u: number,
  v: number,
  target: { x: number; y: number; z: number },
): void {
  const column = Math.min(mesh.columnCount - 1, (u * mesh.columnCount) | 0);
  const row = Math.min(mesh.rowCount - 1, (v * mesh.rowCount) | 0);
  const s = u * mesh.columnCount - column;
  const t = v * mesh.rowCount - row;
  const a = (row * (mesh.columnCount + 1) + column) * 3;
  const c = a + (mesh.columnCount + 1) * 3;
  const w3 = s * t;
  const w2 = t - w3;
  const w1 = s - w3;
  const w0 = 1 - s - w2;
  target.x = attribute[a]! * w0 + attribute[a + 3]! * w1 + attribute[c]! * w2 + attribute[c + 3]! * w3;
  target.y =
    attribute[a + 1]! * w0 + attribute[a + 4]! * w1 + attribute[c + 1]! * w2 + attribute[c + 4]! * w3;
  target.z =
    attribute[a + 2]! * w0 + attribute[a + 5]! * w1 + attribute[c + 2]! * w2 + attribute[c + 5]! * w3;
}
