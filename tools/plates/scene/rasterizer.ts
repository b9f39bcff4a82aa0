import type { Mesh } from './mesh.ts';

/** Parallel projection: column = (x + shearX * z) * pxPerMm + offsetX; row = offsetY - (y + shearY * z) * pxPerMm. */
interface Projection {
  width: number;
  height: number;
  pxPerMm: number;
  offsetX: number;
  offsetY: number;
  shearX: number;
  shearY: number;
}

export const EMPTY_DEPTH = -1e9;

export interface GeometryBuffer extends Projection {
  /** World z of the nearest surface, or EMPTY_DEPTH. */
  depths: Float32Array;
  /** Mesh index + 1, negated on a back face; 0 where empty. */
  surfaceIds: Int32Array;
  /** Interleaved u and v. */
  coordinates: Float32Array;
}

const VERTEX_STRIDE = 5;

/** `a`, `b` and `c` are offsets into `vertices`, which holds column, row, depth, u and v. */
function rasterizeTriangle(
  buffer: GeometryBuffer,
  mesh: Mesh,
  meshId: number,
  vertices: Float64Array,
  a: number,
  b: number,
  c: number,
): void {
  const ay = vertices[a + 1]!;
  const by = vertices[b + 1]!;
  const cy = vertices[c + 1]!;
  const firstRow = Math.max(0, Math.ceil(Math.min(ay, by, cy))) | 0;
  const endRow = Math.min(buffer.height, Math.ceil(Math.max(ay, by, cy))) | 0;
  if (firstRow >= endRow) return;
  const ax = vertices[a]!;
  const bx = vertices[b]!;
  const cx = vertices[c]!;
  const area = (bx - ax) * (cy - ay) - (cx - ax) * (by - ay);
  if (Math.abs(area) < 1e-9) return;
  const surfaceId = area < 0 !== mesh.isMirrored ? meshId : -meshId;
  const { width, depths, surfaceIds, coordinates } = buffer;
  const hasAttributes = surfaceIds.length > 0;
  const { isCovered } = mesh.material;
  const az = vertices[a + 2]!;
  const au = vertices[a + 3]!;
  const av = vertices[a + 4]!;
  const bz = vertices[b + 2]! - az;
  const bu = vertices[b + 3]! - au;
  const bv = vertices[b + 4]! - av;
  const cz = vertices[c + 2]! - az;
  const cu = vertices[c + 3]! - au;
  const cv = vertices[c + 4]! - av;
  const stepB = (cy - ay) / area;
  const stepC = (ay - by) / area;
  for (let row = firstRow; row < endRow; row++) {
    // Exactly two of the three edges cross this row.
    const crossesAb = ay <= row !== by <= row;
    const crossesAc = ay <= row !== cy <= row;
    const onBc = crossesAb && crossesAc ? 0 : bx + ((cx - bx) * (row - by)) / (cy - by);
    const first = crossesAb ? ax + ((bx - ax) * (row - ay)) / (by - ay) : onBc;
    const second = crossesAc ? ax + ((cx - ax) * (row - ay)) / (cy - ay) : onBc;
    const firstColumn = Math.max(0, Math.ceil(Math.min(first, second) - 1e-7)) | 0;
    const endColumn = Math.min(width, Math.ceil(Math.max(first, second) + 1e-7)) | 0;
    let weightB = (firstColumn - ax) * stepB - ((cx - ax) * (row - ay)) / area;
    let weightC = (firstColumn - ax) * stepC + ((bx - ax) * (row - ay)) / area;
    const endIndex = row * width + endColumn;
    for (
      let index = row * width + firstColumn;
      index < endIndex;
      index++, weightB += stepB, weightC += stepC
    ) {
      const depth = az + bz * weightB + cz * weightC;
      if (depth <= depths[index]!) continue;
      const u = Math.min(1, Math.abs(au + bu * weightB + cu * weightC));
      const v = Math.min(1, Math.abs(av + bv * weightB + cv * weightC));
      if (isCovered && !isCovered(u, v)) continue;
      depths[index] = depth;
      if (!hasAttributes) continue;
      surfaceIds[index] = surfaceId;
      coordinates[index * 2] = u;
      coordinates[index * 2 + 1] = v;
    }
  }
}

/** With `output` 'depth', `surfaceIds` and `coordinates` are empty. */
export function rasterizeMeshes(
  meshes: readonly Mesh[],
  projection: Projection,
  output: 'depth' | 'attributes',
): GeometryBuffer {
  const { width, height, pxPerMm, offsetX, offsetY, shearX, shearY } = projection;
  const attributeCount = output === 'depth' ? 0 : width * height;
  const buffer: GeometryBuffer = {
    width,
    height,
    pxPerMm,
    offsetX,
    offsetY,
    shearX,
    shearY,
    depths: new Float32Array(width * height).fill(EMPTY_DEPTH),
    surfaceIds: new Int32Array(attributeCount),
    coordinates: new Float32Array(attributeCount * 2),
  };
  const maxVertexCount = meshes.reduce((count, mesh) => Math.max(count, mesh.positions.length / 3), 0);
  const vertices = new Float64Array(maxVertexCount * VERTEX_STRIDE);
  meshes.forEach((mesh, meshIndex) => {
    const { columnCount, rowCount, positions } = mesh;
    for (let row = 0, source = 0, target = 0; row <= rowCount; row++) {
      for (let column = 0; column <= columnCount; column++, source += 3, target += VERTEX_STRIDE) {
        const z = positions[source + 2]!;
        vertices[target] = (positions[source]! + shearX * z) * pxPerMm + offsetX - 0.5;
        vertices[target + 1] = offsetY - (positions[source + 1]! + shearY * z) * pxPerMm - 0.5;
        vertices[target + 2] = z;
        vertices[target + 3] = column / columnCount;
        vertices[target + 4] = row / rowCount;
        if (row === 0 || column === 0) continue;
        const below = target - (columnCount + 1) * VERTEX_STRIDE;
        const corner = below - VERTEX_STRIDE;
        rasterizeTriangle(buffer, mesh, meshIndex + 1, vertices, corner, below, target);
        rasterizeTriangle(buffer, mesh, meshIndex + 1, vertices, corner, target, target - VERTEX_STRIDE);
      }
    }
  });
  return buffer;
}
