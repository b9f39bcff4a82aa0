import { mixColors, parseHexColor, scaleColor } from '../color.ts';
import { lerp, smoothstep } from '../interpolation.ts';
import { addBlade } from '../scene/index.ts';
import type { ConeTraits } from './coneBody.ts';
import type { Specimen } from './specimen.ts';

function isInsideTrident(u: number, v: number): boolean {
  const side = Math.abs(2 * u - 1);
  return side < 0.46 * (1.06 - v) || v < (side < 0.8 ? 0.34 + 0.4 * side : 0.66 - (side - 0.8));
}

/** Adds a bract that leaves the cone along +y, with +z pointing away from the cone. */
export function addBract(
  { scene, random }: Specimen,
  bract: NonNullable<ConeTraits['bract']>,
  sizeRatio: number,
): void {
  const color = scaleColor(parseHexColor(bract.color), random.sampleRange(0.9, 1.1));
  const lengthMm = bract.lengthMm * sizeRatio * random.sampleRange(0.9, 1.1);
  const material = {
    color: ({ u, v }: { u: number; v: number }) =>
      mixColors(
        color,
        scaleColor(color, 0.68),
        Math.max(0.7 * smoothstep(0.16, 0, Math.abs(u - 0.5)), v * v),
      ),
    translucency: 0.4,
    contour: 0.6,
  };
  const shared = { lengthMm, sweep: random.sampleJitter(0.08), segments: [4, 14] as const, material };
  if (bract.form === 'threePronged') {
    addBlade(scene, {
      ...shared,
      widthMm: lengthMm * 0.34,
      outline: [0.75, 0.9, 1, 1],
      bend: random.sampleRange(5, 35),
      cup: -20,
      material: { ...material, isCovered: isInsideTrident },
    });
  } else if (bract.form === 'reflexed') {
    const pitchDeg = random.sampleRange(152, 170);
    addBlade(scene, {
      ...shared,
      lengthMm: lengthMm * 1.25,
      widthMm: lengthMm * 0.6,
      outline: [0.7, 0.9, 1, 0.95, 0.4, 0.14, 0.08, 0],
      bend: (v) => lerp(60, pitchDeg, smoothstep(0, 0.3, v)),
    });
  } else {
    const pitchDeg = random.sampleRange(30, 50);
    addBlade(scene, {
      ...shared,
      widthMm: lengthMm * 0.36,
      outline: [1, 0.55, 0.3, 0.16, 0],
      bend: (v) => pitchDeg * (1.2 - 0.5 * v),
      cup: -30,
    });
  }
}
