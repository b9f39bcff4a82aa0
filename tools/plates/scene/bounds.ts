import { sampleAttribute } from './mesh.ts';
import type { Scene } from './scene.ts';
import type { Vec3 } from './vector.ts';

export interface Bounds {
  min: Vec3;
  max: Vec3;
}

const MASK_SAMPLES_PER_QUAD = 4;

/** World-space bounds of everything visible; masked-out parts of a surface do not count. */
export function measureBounds(scene: Scene): Bounds {
  const min: [number, number, number] = [Infinity, Infinity, Infinity];
  const max: [number, number, number] = [-Infinity, -Infinity, -Infinity];
  const includePoint = (x: number, y: number, z: number): void => {
    if (x < min[0]) min[0] = x;
    if (x > max[0]) max[0] = x;
    if (y < min[1]) min[1] = y;
    if (y > max[1]) max[1] = y;
    if (z < min[2]) min[2] = z;
    if (z > max[2]) max[2] = z;
  };
  const point = { x: 0, y: 0, z: 0 };
  for (const mesh of scene.meshes) {
    const { positions, material } = mesh;
    if (!material.isCovered) {
      for (let offset = 0; offset < positions.length; offset += 3) {
        includePoint(positions[offset]!, positions[offset + 1]!, positions[offset + 2]!);
      }
      continue;
    }
    const columnCount = mesh.columnCount * MASK_SAMPLES_PER_QUAD;
    const rowCount = mesh.rowCount * MASK_SAMPLES_PER_QUAD;
    for (let row = 0; row <= rowCount; row++) {
      for (let column = 0; column <= columnCount; column++) {
        if (!material.isCovered(column / columnCount, row / rowCount)) continue;
        sampleAttribute(mesh, positions, column / columnCount, row / rowCount, point);
        includePoint(point.x, point.y, point.z);
      }
    }
  }
  for (const hair of scene.hairs) for (const vertex of hair.points) includePoint(...vertex);
  if (min[0] > max[0]) throw new RangeError('scene has no visible geometry');
  return { min, max };
}

/** The longer side of the scene's image, in mm. */
export function measureExtent(scene: Scene): number {
  const { min, max } = measureBounds(scene);
  return Math.max(max[0] - min[0], max[1] - min[1]);
}
