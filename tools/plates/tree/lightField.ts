import { lerp } from '../interpolation.ts';
import type { Vec3 } from '../scene/vector.ts';

/** Lattice directions towards the light, and their shares: the sun at upper left, then the sky. */
const LIGHTS: readonly (readonly [direction: Vec3, weight: number])[] = [
  [[-1, 1, 1], 0.54],
  [[0, 1, 0], 0.24],
  [[1, 1, 1], 0.11],
  [[0, 0, 1], 0.11],
];

/** Returns the fraction of the light, in [0, 1], that reaches a position. */
export type LightField = (position: Vec3) => number;

/** Attenuates light by the Beer-Lambert law through a voxel grid of occluders, each of `occluderAreaM2`. */
export function createLightField(occluders: Vec3[], occluderAreaM2: number, voxelM: number): LightField {
  let reachM = 0;
  let topM = 0;
  for (const position of occluders) {
    reachM = Math.max(reachM, Math.abs(position[0]), Math.abs(position[2]));
    topM = Math.max(topM, position[1]);
  }
  const center = Math.ceil(reachM / voxelM) + 2;
  const rowStride = 2 * center + 1;
  const layerStride = rowStride ** 2;
  const voxelCount = layerStride * (Math.ceil(topM / voxelM) + 4);
  const getIndex = (x: number, y: number, z: number) => y * layerStride + z * rowStride + x;
  const originIndex = getIndex(center, 0, center);

  const transmittances = new Float32Array(voxelCount).fill(1);
  const occluderTransmittance = Math.exp(-occluderAreaM2 / voxelM ** 2);
  for (const [x, y, z] of occluders) {
    const index = getIndex(
      Math.round(x / voxelM),
      Math.round(Math.max(0, y) / voxelM),
      Math.round(z / voxelM),
    );
    transmittances[originIndex + index]! *= occluderTransmittance;
  }

  const totals = new Float32Array(voxelCount);
  const incoming = new Float32Array(voxelCount);
  for (const [direction, weight] of LIGHTS) {
    const step = getIndex(...direction);
    for (let index = voxelCount - 1; index >= 0; index--) {
      const column = index % rowStride;
      const isBoundary =
        index + step >= voxelCount ||
        column === 0 ||
        column === rowStride - 1 ||
        index % layerStride >= layerStride - rowStride;
      incoming[index] = isBoundary ? 1 : incoming[index + step]! * transmittances[index + step]!;
      totals[index]! += weight * incoming[index]!;
    }
  }

  const sampleRow = (index: number, fraction: number) =>
    lerp(totals[index] ?? 1, totals[index + 1] ?? 1, fraction);
  return (position) => {
    const x = position[0] / voxelM + center;
    const y = Math.max(0, position[1]) / voxelM;
    const index = getIndex(Math.floor(x), Math.floor(y), Math.round(position[2] / voxelM) + center);
    return lerp(sampleRow(index, x % 1), sampleRow(index + layerStride, x % 1), y % 1);
  };
}
