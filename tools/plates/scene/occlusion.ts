import type { Bounds } from './bounds.ts';
import type { Mesh } from './mesh.ts';
import { rasterizeMeshes, type GeometryBuffer } from './rasterizer.ts';
import { GOLDEN_ANGLE_DEGREES } from './scatter.ts';
import { normalize, toRadians } from './vector.ts';

/** Unit vector to the key light: upper left, in front. */
export const LIGHT = normalize([-0.5, 0.58, 0.66]);

const TAP_COUNT = 10;
const PATTERN_SIZE = 3;
const DISC_POINT_COUNT = TAP_COUNT * PATTERN_SIZE ** 2;
const DISC = Float32Array.from({ length: DISC_POINT_COUNT * 2 }, (_, offset) => {
  const index = offset >> 1;
  return (
    ((index + 2) / DISC_POINT_COUNT) ** 0.8 *
    (offset & 1 ? Math.sin : Math.cos)(toRadians(index * GOLDEN_ANGLE_DEGREES))
  );
});

/** Lengths as fractions of the image's longer side. */
const PENUMBRA_RADIUS = 0.011;
const SHADOW_FADE_DISTANCE = 0.16;
const AMBIENT_RADIUS = 0.03;
const BLUR_DEPTH_TOLERANCE = 0.012;

/** Cast shadow and ambient occlusion (0 open, 1 blocked), sampled once per cell of the geometry buffer. */
export class OcclusionMap {
  shadow = 0;
  ambient = 0;
  private readonly cellSize: number;
  private readonly width: number;
  private readonly height: number;
  private readonly extentMm: number;
  private readonly depths: Float32Array;
  private readonly surfaceIds: Int32Array;
  private readonly values: Float32Array;

  constructor(meshes: readonly Mesh[], bounds: Bounds, buffer: GeometryBuffer) {
    const longSide = Math.max(buffer.width, buffer.height);
    this.cellSize = longSide > 1400 ? 4 : 2;
    this.width = Math.ceil(buffer.width / this.cellSize);
    this.height = Math.ceil(buffer.height / this.cellSize);
    this.extentMm = longSide / buffer.pxPerMm;
    this.depths = new Float32Array(this.width * this.height);
    this.surfaceIds = new Int32Array(this.width * this.height);
    this.values = new Float32Array(this.width * this.height * 2);
    for (let row = 0, cell = 0; row < this.height; row++) {
      for (let column = 0; column < this.width; column++, cell++) {
        const index = (row * buffer.width + column) * this.cellSize;
        this.depths[cell] = buffer.depths[index]!;
        this.surfaceIds[cell] = buffer.surfaceIds[index]!;
      }
    }
    const shadowMap = renderShadowMap(meshes, bounds, (buffer.pxPerMm / this.cellSize) * 1.1);
    for (let row = 0, cell = 0; row < this.height; row++) {
      for (let column = 0; column < this.width; column++, cell++) {
        if (this.surfaceIds[cell]) this.computeCell(buffer, shadowMap, column, row);
      }
    }
  }

  private computeCell(buffer: GeometryBuffer, shadowMap: GeometryBuffer, column: number, row: number): void {
    const { cellSize, extentMm, width, height, depths } = this;
    const index = (row * buffer.width + column) * cellSize;
    const z = buffer.depths[index]!;
    const x = (column * cellSize + 0.5 - buffer.offsetX) / buffer.pxPerMm;
    const y = (buffer.offsetY - row * cellSize - 0.5) / buffer.pxPerMm;
    const slopeX = getDepthSlope(buffer, index, 1);
    const slopeY = getDepthSlope(buffer, index, buffer.width);
    // Each tap is compared with the receiver's tangent plane, so that a slanted surface does not shadow itself.
    const incidence = Math.max(0.35, 1 + slopeX * shadowMap.shearX - slopeY * shadowMap.shearY);
    const bias = (1.2 + (1.5 * (Math.abs(slopeX) + Math.abs(slopeY))) / incidence) / shadowMap.pxPerMm;
    const shadowColumn = (x + shadowMap.shearX * z) * shadowMap.pxPerMm + shadowMap.offsetX;
    const shadowRow = shadowMap.offsetY - (y + shadowMap.shearY * z) * shadowMap.pxPerMm;
    const penumbraMm = PENUMBRA_RADIUS * extentMm;
    const ambientMm = AMBIENT_RADIUS * extentMm;
    const ambientCells = (ambientMm * buffer.pxPerMm) / cellSize;
    const patternIndex = (row % PATTERN_SIZE) * PATTERN_SIZE + (column % PATTERN_SIZE);
    let shadow = 0;
    let ambient = 0;
    for (let tap = patternIndex; tap < DISC_POINT_COUNT; tap += PATTERN_SIZE ** 2) {
      const dx = DISC[tap * 2]!;
      const dy = DISC[tap * 2 + 1]!;
      const planeRise = dx * slopeX + dy * slopeY;
      const tapColumn = (shadowColumn + dx * penumbraMm * shadowMap.pxPerMm) | 0;
      const tapRow = (shadowRow + dy * penumbraMm * shadowMap.pxPerMm) | 0;
      if (tapColumn >= 0 && tapRow >= 0 && tapColumn < shadowMap.width && tapRow < shadowMap.height) {
        const gap = shadowMap.depths[tapRow * shadowMap.width + tapColumn]! - z;
        if (gap > bias + Math.max(0, (planeRise * penumbraMm) / incidence)) {
          shadow += 1 / (1 + (gap / (SHADOW_FADE_DISTANCE * extentMm)) ** 2);
        }
      }
      const nearColumn = (column + 0.5 + dx * ambientCells) | 0;
      const nearRow = (row + 0.5 + dy * ambientCells) | 0;
      if (nearColumn < 0 || nearRow < 0 || nearColumn >= width || nearRow >= height) continue;
      const rise = (depths[nearRow * width + nearColumn]! - z) / ambientMm - Math.max(0, planeRise) - 0.04;
      if (rise > 0) ambient += rise / Math.sqrt(rise * rise + dx * dx + dy * dy) / (1 + 0.03 * rise * rise);
    }
    this.values[(row * width + column) * 2] = shadow / TAP_COUNT;
    this.values[(row * width + column) * 2 + 1] = ambient / TAP_COUNT;
  }

  /** Sets `shadow` and `ambient` to their depth-aware average around a geometry buffer sample. */
  loadSample(sampleColumn: number, sampleRow: number, depth: number, surfaceId: number): void {
    const column = Math.max(1, Math.min(this.width - 2, (sampleColumn / this.cellSize + 0.4) | 0));
    const row = Math.max(1, Math.min(this.height - 2, (sampleRow / this.cellSize + 0.4) | 0));
    const tolerance = BLUR_DEPTH_TOLERANCE * this.extentMm;
    let shadow = 0;
    let ambient = 0;
    let total = 1e-3;
    for (let nearRow = row - 1; nearRow <= row + 1; nearRow++) {
      const center = nearRow * this.width + column;
      for (let cell = center - 1; cell <= center + 1; cell++) {
        if (Math.abs(this.depths[cell]! - depth) > tolerance) continue;
        const weight = this.surfaceIds[cell] === surfaceId ? 1 : 0.1;
        shadow += this.values[cell * 2]! * weight;
        ambient += this.values[cell * 2 + 1]! * weight;
        total += weight;
      }
    }
    this.shadow = shadow / total;
    this.ambient = ambient / total;
  }
}

/** Depth change per mm along `step`, measured on whichever side lies on the same surface. */
function getDepthSlope({ depths, surfaceIds, pxPerMm }: GeometryBuffer, index: number, step: number): number {
  const side = surfaceIds[index + step] === surfaceIds[index] ? 1 : -1;
  if (surfaceIds[index + step * side] !== surfaceIds[index]) return 0;
  return Math.max(-6, Math.min(6, (depths[index + step * side]! - depths[index]!) * side * pxPerMm));
}

function renderShadowMap(meshes: readonly Mesh[], { min, max }: Bounds, pxPerMm: number): GeometryBuffer {
  // Cast shadows are shorter than LIGHT implies, as in a painted plate, so that they hide less detail.
  const shearX = (-LIGHT[0] / LIGHT[2]) * 0.6;
  const shearY = (-LIGHT[1] / LIGHT[2]) * 0.6;
  const depthMm = max[2] - min[2];
  const projection = {
    width: Math.ceil((max[0] - min[0] + shearX * depthMm) * pxPerMm) + 1,
    height: Math.ceil((max[1] - min[1] - shearY * depthMm) * pxPerMm) + 1,
    pxPerMm,
    offsetX: -(min[0] + shearX * min[2]) * pxPerMm,
    offsetY: (max[1] + shearY * min[2]) * pxPerMm,
    shearX,
    shearY,
  };
  return rasterizeMeshes(meshes, projection, 'depth');
}
