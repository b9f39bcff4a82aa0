import type { Bounds } from './bounds.ts';
import { applyDensity, Fragment, shadeFragment } from './lighting.ts';
import type { Material, SurfacePoint } from './material.ts';
import { sampleAttribute, type Mesh } from './mesh.ts';
import type { OcclusionMap } from './occlusion.ts';
import { getTileIndex, GRAIN_TILE, WASH_TILE } from './pigment.ts';
import type { GeometryBuffer } from './rasterizer.ts';

/** Geometry samples along each side of an output pixel. */
export const SAMPLES_PER_SIDE = 2;

/** Pigment tiles and contour widths are defined for a geometry buffer of this size. */
const REFERENCE_SIZE = 2400;

/** One object shape for every material keeps the per-pixel property reads monomorphic. */
function resolveMaterial(material: Material) {
  const { color, getBump, gloss = 0.1, bloom = 0, velvet = 0, translucency = 0, contour = 0.7 } = material;
  return { color, getBump, gloss, bloom, velvet, translucency, contour };
}

/** Deferred multisample shading: each surface is shaded once in each output pixel that it covers. */
export class SurfacePainter {
  private readonly point: SurfacePoint = {
    u: 0.5,
    v: 0.5,
    x: 0.5,
    y: 0.5,
    z: 0.5,
    isBack: false,
    noiseOffset: 0.5,
  };
  private readonly normal = { x: 0.5, y: 0.5, z: 0.5 };
  private readonly fragment = new Fragment();
  private readonly materials: ReturnType<typeof resolveMaterial>[];
  private readonly width: number;
  private readonly height: number;
  private readonly relativeSize: number;
  /** Bump height at the first sample of each output pixel. */
  private readonly heights: Float32Array;

  constructor(
    private readonly meshes: readonly Mesh[],
    private readonly bounds: Bounds,
    private readonly buffer: GeometryBuffer,
    private readonly occlusion: OcclusionMap,
  ) {
    this.materials = meshes.map((mesh) => resolveMaterial(mesh.material));
    this.width = buffer.width / SAMPLES_PER_SIDE;
    this.height = buffer.height / SAMPLES_PER_SIDE;
    this.relativeSize = Math.max(buffer.width, buffer.height) / REFERENCE_SIZE;
    this.heights = new Float32Array(this.width * this.height);
  }

  /** Returns premultiplied RGBA in 0..1. */
  paintSurfaces(): Float32Array {
    const colors = new Float32Array(this.width * this.height * 4);
    for (let row = 0; row < this.height; row++) this.computeHeightRow(row);
    for (let row = 0; row < this.height; row++) this.paintRow(row, colors);
    return colors;
  }

  private computeHeightRow(row: number): void {
    for (let column = 0; column < this.width; column++) {
      const index = (row * this.buffer.width + column) * SAMPLES_PER_SIDE;
      const surfaceId = this.buffer.surfaceIds[index]!;
      const getBump = surfaceId ? this.materials[Math.abs(surfaceId) - 1]!.getBump : undefined;
      if (!getBump) continue;
      this.loadPoint(index, surfaceId);
      this.heights[row * this.width + column] = getBump(this.point);
    }
  }

  private paintRow(row: number, colors: Float32Array): void {
    const { buffer, fragment } = this;
    const sampleCount = SAMPLES_PER_SIDE ** 2;
    for (let column = 0; column < this.width; column++) {
      const offset = (row * this.width + column) * 4;
      let shadedId = 0;
      for (let sample = 0; sample < sampleCount; sample++) {
        const index =
          (row * buffer.width + column) * SAMPLES_PER_SIDE + (sample >> 1) * buffer.width + (sample & 1);
        const surfaceId = buffer.surfaceIds[index]!;
        if (surfaceId === 0) continue;
        if (surfaceId !== shadedId) this.shadeSample(column, row, index, surfaceId);
        shadedId = surfaceId;
        let { red, green, blue } = fragment;
        const ink = this.getContourStrength(index, surfaceId);
        if (ink > 0) {
          red = applyDensity(red * (1 - 0.3 * ink), 1 + 1.1 * ink);
          green = applyDensity(green * (1 - 0.33 * ink), 1 + 1.1 * ink);
          blue = applyDensity(blue * (1 - 0.37 * ink), 1 + 1.1 * ink);
        }
        colors[offset]! += red / sampleCount;
        colors[offset + 1]! += green / sampleCount;
        colors[offset + 2]! += blue / sampleCount;
        colors[offset + 3]! += 1 / sampleCount;
      }
    }
  }

  private loadPoint(index: number, surfaceId: number): Mesh {
    const { point } = this;
    const mesh = this.meshes[Math.abs(surfaceId) - 1]!;
    point.u = this.buffer.coordinates[index * 2]!;
    point.v = this.buffer.coordinates[index * 2 + 1]!;
    point.isBack = surfaceId < 0;
    point.noiseOffset = (Math.abs(surfaceId) % 97) * 7.31;
    sampleAttribute(mesh, mesh.localPositions, point.u, point.v, point);
    return mesh;
  }

  /** Bump slope along one image axis, from the neighbouring pixels that lie on `surfaceId`. */
  private getBumpSlope(column: number, row: number, surfaceId: number, isVertical: boolean): number {
    const { surfaceIds, width, pxPerMm } = this.buffer;
    const index = (row * width + column) * SAMPLES_PER_SIDE;
    if (surfaceIds[index] !== surfaceId) return 0;
    const sampleStep = (isVertical ? width : 1) * SAMPLES_PER_SIDE;
    const side = surfaceIds[index + sampleStep] === surfaceId ? 1 : -1;
    if (surfaceIds[index + sampleStep * side] !== surfaceId) return 0;
    const pixel = row * this.width + column;
    const rise = this.heights[pixel + (isVertical ? this.width : 1) * side]! - this.heights[pixel]!;
    return Math.max(-2.5, Math.min(2.5, (rise * side * pxPerMm) / SAMPLES_PER_SIDE));
  }

  private shadeSample(column: number, row: number, index: number, surfaceId: number): void {
    const { point, normal, fragment, occlusion, bounds } = this;
    const mesh = this.loadPoint(index, surfaceId);
    const material = this.materials[Math.abs(surfaceId) - 1]!;
    sampleAttribute(mesh, mesh.normals, point.u, point.v, normal);
    const side = Math.sign(surfaceId);
    const z = Math.max(0.02, normal.z * side);
    let x = normal.x * side;
    let y = normal.y * side;
    if (material.getBump) {
      x -= this.getBumpSlope(column, row, surfaceId, false) * z;
      y += this.getBumpSlope(column, row, surfaceId, true) * z;
    }
    const length = Math.sqrt(x * x + y * y + z * z);
    fragment.normalX = x / length;
    fragment.normalY = y / length;
    fragment.normalZ = z / length;
    const depth = this.buffer.depths[index]!;
    occlusion.loadSample(column * SAMPLES_PER_SIDE, row * SAMPLES_PER_SIDE, depth, surfaceId);
    fragment.shadow = occlusion.shadow;
    fragment.ambientOcclusion = occlusion.ambient;
    const extentMm = (this.relativeSize * REFERENCE_SIZE) / this.buffer.pxPerMm;
    fragment.distance = (bounds.max[2] - depth) / Math.max(bounds.max[2] - bounds.min[2], extentMm * 0.4);
    fragment.wash = WASH_TILE[getTileIndex(column / this.relativeSize, row / this.relativeSize)]!;
    fragment.grain = GRAIN_TILE[getTileIndex(column, row)]! * Math.min(1, this.relativeSize);
    fragment.gloss = typeof material.gloss === 'number' ? material.gloss : material.gloss(point);
    fragment.bloom = material.bloom;
    fragment.velvet = material.velvet;
    fragment.translucency = material.translucency;
    shadeFragment(fragment, typeof material.color === 'function' ? material.color(point) : material.color);
  }

  /** Non-zero where the sample lies on the near side of an edge. The line is heavier away from the light. */
  private getContourStrength(index: number, surfaceId: number): number {
    const { width } = this.buffer;
    const litReach = this.relativeSize > 0.6 ? 2 : 1;
    const shadedReach = this.relativeSize > 0.6 ? 3 : 1;
    let strength = 0;
    if (this.isEdge(index, shadedReach) || this.isEdge(index, shadedReach * width)) strength = 1;
    else if (this.isEdge(index, -litReach) || this.isEdge(index, -litReach * width)) strength = 0.75;
    else return strength;
    return strength * this.materials[Math.abs(surfaceId) - 1]!.contour * (1 + 0.45 * this.fragment.wash);
  }

  private isEdge(index: number, step: number): boolean {
    const { depths, surfaceIds, pxPerMm } = this.buffer;
    const neighbor = index + step;
    if (neighbor < 0 || neighbor >= depths.length) return false;
    const dropPx = (depths[index]! - depths[neighbor]!) * pxPerMm;
    return dropPx > (surfaceIds[neighbor] === surfaceIds[index] ? 40 : 2.5);
  }
}
