import type { LeafTraits } from '@leafmark/domain/traits';
import { clamp, getMidpoint } from '../interpolation.ts';
import { createNoise, type Noise } from '../noise.ts';
import type { Random } from '../random.ts';
import { createLobedOutline, hasLobedOutline } from './lobedOutline.ts';
import { createFanVeins, createParallelVeins } from './openVenation.ts';
import { createUnlobedOutline } from './outline.ts';
import type { Point } from './polyline.ts';
import { addTeeth } from './teeth.ts';
import type { Vein } from './veinGrowth.ts';
import { createVenation } from './venation.ts';

/** The inputs that decide the shape of one leaf. */
export interface Specimen {
  speciesId: string;
  traits: LeafTraits;
  /** Scales the departure from the typical shape: 1 for a plate, up to about 3 for the range found in life. */
  variation: number;
  random: Random;
  hasHairyPetiole?: boolean;
}

/** A simple leaf's blade or one leaflet, in midrib lengths, with its base at the origin and its apex on +y. */
export interface Blade {
  outline: Point[];
  veins: Vein[];
  midribWidth: number;
  /** Height of the blade's broad curvature, without the relief between its veins. */
  getHeight: (x: number, y: number) => number;
}

function createHalfBlade(
  { speciesId, traits, variation, random }: Specimen,
  side: number,
  sinusExponent: number,
  midribWidth: number,
): { margin: Point[]; veins: Vein[] } {
  const stagger = traits.lobing === 'pinnate' && traits.outline !== 'saddle' ? side * 0.018 : 0;
  const outline = hasLobedOutline(speciesId)
    ? createLobedOutline(speciesId, { stagger, sinusExponent, variation }, random)
    : createUnlobedOutline(traits, side > 0, variation, random);
  if (traits.venation === 'fan') return { margin: outline.margin, veins: createFanVeins(outline) };
  if (traits.venation === 'parallel') return { margin: outline.margin, veins: createParallelVeins(outline) };
  const { veins, veinEnds } = createVenation(outline, traits, midribWidth, random);
  const lengthMm = getMidpoint((traits.leaflets ?? traits).lengthMm);
  // Both halves have the midrib as their first vein.
  return {
    margin: addTeeth(outline, veinEnds, traits, lengthMm, random),
    veins: veins.slice(side > 0 ? 0 : 1),
  };
}

function createHeightFunction({ traits, random }: Specimen): Blade['getHeight'] {
  const noise = createNoise(random);
  if (traits.venation === 'fan') {
    return (x, y) =>
      0.04 * (x * x + y * y) * noise.sampleFractal2D(Math.atan2(x, Math.abs(y)) * 3, 0, 3, 0.36) -
      0.14 * x * x -
      0.15 * (y - 0.5) ** 2;
  }
  const halfWidth = traits.widthRatio / 2;
  const convexity = random.sampleRange(0.1, 0.17) / halfWidth;
  const arch = random.sampleRange(0.12, 0.24);
  const waveFrequency = random.sampleRange(24, 30) / clamp(traits.widthRatio * 2, 0.6, 1.4);
  const waveAmplitude =
    (traits.undulate ? Math.min(0.5, 0.2 + halfWidth * 2) : Math.min(0.13, halfWidth)) / waveFrequency;
  const noiseAmplitude = (traits.texture === 'leathery' ? 0.0011 : 0.0026) * Math.min(1, halfWidth * 4);
  return (x, y) => {
    const wavePhase = y * waveFrequency + 2.2 * noise.sample2D(y * 2.2, Math.sign(x) * 5 + x);
    return (
      -convexity * x * x -
      arch * (y - 0.48) ** 2 +
      0.016 * Math.min(1, halfWidth * 4) * noise.sample2D(x * 2.2, y * 2.2) +
      noiseAmplitude * noise.sampleFractal2D(x * 8, y * 8, 2, 0.3) +
      waveAmplitude * Math.min(1.2, (x / halfWidth) ** 2) * Math.sin(wavePhase)
    );
  };
}

/** A vein is deflected at each junction, and more so as it thins. */
function addZigzag({ points, isFading }: Vein, noise: Noise, amplitude: number): Point[] {
  if (!isFading) return points;
  return points.map(({ x, y }, index) => {
    const offset = 1.3 * amplitude * (index / points.length);
    return { x: x + offset * noise.sample2D(x * 24, y * 24), y: y + offset * noise.sample2D(y * 24, x * 24) };
  });
}

export function createBlade(specimen: Specimen): Blade {
  const { traits, variation, random } = specimen;
  const sinusExponent = 1 + random.sampleRange(-0.22, 0.1) * (variation - 1);
  const midribWidth = Math.min(
    traits.texture === 'leathery' ? 0.017 : 0.0145,
    0.005 + traits.widthRatio * 0.03,
  );
  const getHeight = createHeightFunction(specimen);
  const noise = createNoise(random);
  const widthScale = 1 + random.sampleJitter(0.07 * (variation - 1));
  const bend =
    random.pickItem([-1, 1]) * random.sampleRange(0.4, 1) * (traits.widthRatio < 0.32 ? 0.1 : 0.045);
  const getMidribX = (y: number) => bend * Math.max(0, y) ** 2.6;

  const [right, left] = [1, -1].map((side) => {
    const half = createHalfBlade(specimen, side, sinusExponent, midribWidth);
    const tortuosity =
      (traits.venation === 'straight' && traits.lobing === 'none' ? 0.0013 : 0.003) *
      Math.min(1, traits.widthRatio * 2);
    // An oblique view of the curved surface, so that ripples show in the outline and in the veins.
    const projectPoint = (point: Point): Point => {
      const x = point.x * side * widthScale;
      const lift = getHeight(x, point.y) - getHeight(0, point.y);
      const offset = tortuosity * noise.sample2D(x * 8, point.y * 8) * Math.min(1, 0.25 + Math.abs(x) * 12);
      return { x: x + getMidribX(point.y) + lift * 0.2 + offset * 0.7, y: point.y + lift * 0.16 + offset };
    };
    return {
      // The blade narrows to the width of its petiole, not to a point.
      margin: half.margin.map(({ x, y }, index) =>
        projectPoint({ x: x + 0.55 * midribWidth * Math.exp(-index / 40), y }),
      ),
      veins: half.veins.map((vein) => ({
        ...vein,
        points: addZigzag(vein, noise, tortuosity).map(projectPoint),
      })),
    };
  });
  return {
    outline: [...right!.margin, ...left!.margin.reverse()],
    veins: [...right!.veins, ...left!.veins],
    midribWidth,
    getHeight: (x, y) => getHeight(x - getMidribX(y), y),
  };
}
