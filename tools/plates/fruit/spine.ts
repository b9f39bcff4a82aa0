import type { Random } from '../random.ts';
import { addScaled, addTube, normalize, type Material, type Scene, type Vec3 } from '../scene/index.ts';

export const createJitter = (random: Random, amplitude: number): Vec3 => [
  random.sampleJitter(amplitude),
  random.sampleJitter(amplitude),
  random.sampleJitter(amplitude),
];

interface SpineOptions {
  start: Vec3;
  direction: Vec3;
  lengthMm: number;
  radiusMm: number;
  /** Deflection of the tip, as a fraction of `lengthMm`. */
  curl?: Vec3;
  /** 1 is a cone; larger values give a flared base and a fine point. */
  taperExponent?: number;
  material: Material;
}

/** Adds a tapering point: a prickle, style, beak or narrow scale. */
export function addSpine(scene: Scene, options: SpineOptions): void {
  const { start, lengthMm, radiusMm, curl = [0, 0, 0], taperExponent = 1, material } = options;
  const direction = normalize(options.direction);
  addTube(scene, {
    path: (t) => addScaled(addScaled(start, direction, lengthMm * t), curl, lengthMm * t * t),
    radius: (t) => radiusMm * (0.06 + 0.94 * (1 - t) ** taperExponent),
    segments: [7, 7],
    material: { contour: 0.45, ...material },
  });
}
