import type { FlowerClusterTraits } from '@leafmark/domain/traits';
import { mixColors, parseHexColor, type Rgb } from '../color.ts';
import { smoothstep } from '../interpolation.ts';
import {
  addBlade,
  createOutline,
  getTangent,
  rotateAround,
  subtract,
  type Curve,
  type Material,
  GOLDEN_ANGLE_DEGREES,
} from '../scene/index.ts';
import type { TwigContext } from '../twig/context.ts';
import { addPetal } from './petal.ts';
import { createTissueMaterial } from './tissue.ts';

type BractTraits = NonNullable<FlowerClusterTraits['bracts']>;

const VEIN_COLOR: Rgb = [0.6, 0.68, 0.38];

function createVeinedMaterial({ noise }: TwigContext, hex: string): Material {
  const color = parseHexColor(hex);
  const getVeinDistance = (u: number, v: number) => {
    const across = Math.abs(u - 0.5);
    return Math.min(
      across * 14,
      Math.abs(Math.sin((v - across * 0.55 + 0.01 * noise.sample2D(u * 5, v * 9)) * 24)),
    );
  };
  return {
    translucency: 0.45,
    color: ({ u, v }) =>
      mixColors(
        color,
        VEIN_COLOR,
        0.36 * smoothstep(0.2, 0.02, getVeinDistance(u, v)) +
          0.35 * smoothstep(0.25, 0, v) +
          0.1 * (1 - getVeinDistance(u, v)),
      ),
    getBump: ({ u, v, x }) => Math.min(0.5, Math.abs(x) * 0.04) * Math.sqrt(getVeinDistance(u, v)),
  };
}

/** Adds the opened scales of the bud from which `rachis` grew. */
export function addBudScales(
  context: TwigContext,
  getRachisPoint: Curve,
  lengthMm: number,
  hex: string,
): void {
  const material = createTissueMaterial(context, hex);
  context.scene.addGroup({ at: getRachisPoint(0), toward: getTangent(getRachisPoint, 0) }, () => {
    for (let index = 0; index < 6; index++) {
      const scaleMm = lengthMm * (0.55 + index * 0.09);
      addPetal(context, {
        shape: 'elliptic',
        lengthMm: scaleMm,
        widthMm: Math.min(scaleMm * 0.8, 2.2 + scaleMm * 0.25),
        angleDeg: (lengthMm > 8 ? 48 : 62) - index * 4,
        curveDeg: lengthMm > 8 ? -20 : 45,
        azimuthDeg: index * GOLDEN_ANGLE_DEGREES,
        radiusMm: lengthMm * 0.06,
        heightMm: 0,
        detail: 1,
        material,
      });
    }
  });
}

export function addBracts(
  context: TwigContext,
  { kind, lengthMm, color }: BractTraits,
  getRachisPoint: Curve,
): void {
  const { scene, random } = context;
  if (kind === 'scales') return addBudScales(context, getRachisPoint, lengthMm, color);
  const material = createVeinedMaterial(context, color);
  if (kind === 'wing') {
    // A lime's bract is fused to the lower half of the peduncle and then swings clear of it.
    const chord = subtract(getRachisPoint(0.42), getRachisPoint(0.12));
    const side = chord[0] * chord[1] > 0 ? 1 : -1;
    const [x, y, z] = getRachisPoint(0.12);
    scene.addGroup({ at: [x, y, z - 0.8], toward: chord }, () =>
      addBlade(scene, {
        lengthMm,
        widthMm: lengthMm * 0.21,
        outline: createOutline(0.55, 0.5, 0.4),
        sweep: side * 0.36,
        bend: -25,
        twist: random.sampleJitter(35),
        fold: 8,
        material,
      }),
    );
    return;
  }
  for (const [turnDeg, sizeRatio] of [
    [-14, 1],
    [48, 0.58],
  ] as const) {
    const [x, y, z] = getRachisPoint(0.9);
    scene.addGroup(
      { at: [x, y, z - 9], toward: rotateAround([0, -1, 0], [0, 0, 1], turnDeg + random.sampleJitter(10)) },
      () =>
        addBlade(scene, {
          lengthMm: lengthMm * sizeRatio,
          widthMm: lengthMm * sizeRatio * 0.54,
          outline: createOutline(0.36, 0.5, 1.35),
          cup: 55,
          bend: (v) => -14 + 42 * v,
          twist: random.sampleJitter(35),
          sweep: random.sampleJitter(0.12),
          undulation: { amplitudeMm: 6, waveCount: 2.5 },
          segments: [20, 40],
          material,
        }),
    );
  }
}
