import type { FloretTraits } from '@leafmark/domain/traits';
import { mixColors, parseHexColor, scaleColor, type Rgb } from '../color.ts';
import {
  addEllipsoid,
  addScaled,
  addTube,
  getDirection,
  normalize,
  subtract,
  type Material,
  type Vec3,
  GOLDEN_ANGLE_DEGREES,
} from '../scene/index.ts';
import type { TwigContext } from '../twig/context.ts';
import type { DetailLevel } from './petal.ts';
import { getCapDirection } from './phyllotaxis.ts';

type StamenTraits = NonNullable<FloretTraits['stamens']>;

/** Filaments drawn as strokes have no contour, so they are toned down to show on the paper. */
const STROKE_SHADE: Rgb = [0.62, 0.6, 0.42];

interface AntherOptions {
  center: Vec3;
  direction: Vec3;
  lengthMm: number;
  color: Rgb;
  detail: DetailLevel;
}

export function addAnther(
  { scene, random, noise }: TwigContext,
  { center, direction, lengthMm, color, detail }: AntherOptions,
): void {
  const material: Material = {
    color: scaleColor(color, random.sampleRange(0.88, 1.08)),
    contour: 0.4,
    translucency: 0.35,
  };
  if (detail === 2)
    material.getBump = ({ u, v, noiseOffset }) =>
      lengthMm * 0.006 * noise.sample2D(u * 14 + noiseOffset, v * 9);
  const radiusMm = Math.min(lengthMm * 0.38, 0.42 + lengthMm * 0.05);
  scene.addGroup({ at: center, toward: direction, roll: random.sampleJitter(50) }, () => {
    if (detail < 2)
      return addEllipsoid(scene, { radius: [radiusMm, lengthMm / 2, radiusMm], segments: [5, 4], material });
    for (const side of [-0.5, 0.5]) {
      const radius: Vec3 = [radiusMm * 0.62, lengthMm / 2, radiusMm * 0.72];
      addEllipsoid(scene, { center: [side * radiusMm, 0, 0], radius, segments: [10, 11], material });
    }
  });
}

interface StamenOptions {
  start: Vec3;
  direction: Vec3;
  /** Offset of the tip from a straight line, as a fraction of the length. */
  bend: Vec3;
  detail: DetailLevel;
}

export function addStamen(
  context: TwigContext,
  stamens: Omit<StamenTraits, 'count' | 'spreadDeg'>,
  options: StamenOptions,
): void {
  const { scene, random } = context;
  const { start, direction, bend, detail } = options;
  const lengthMm = Math.max(0.1, stamens.lengthMm - stamens.antherMm * 0.8) * random.sampleRange(0.78, 1.06);
  const points = [0, 0.33, 0.66, 1].map((t) =>
    addScaled(addScaled(start, direction, lengthMm * t), bend, lengthMm * t * t),
  );
  const tip = points[3]!;
  const heading = normalize(subtract(tip, points[2]!));
  const [filamentColor, color] = [parseHexColor(stamens.filamentColor), parseHexColor(stamens.antherColor)];
  const radiusMm = 0.04 + Math.min(0.6, stamens.antherMm * 0.055);
  if (detail === 2) {
    const material = { color: filamentColor, contour: 0.4, translucency: 0.5 };
    addTube(scene, { path: points, radius: (t) => radiusMm * (1.25 - 0.5 * t), segments: [5, 7], material });
  } else {
    scene.addHair({
      points,
      widthMm: radiusMm * 2.6,
      color: mixColors(filamentColor, STROKE_SHADE, random.sampleRange(0, 0.25)),
    });
  }
  if (detail === 0) {
    scene.addHair({
      points: [addScaled(tip, heading, stamens.antherMm), tip],
      widthMm: Math.min(1, stamens.antherMm),
      color,
    });
    return;
  }
  const jitterAmplitude = stamens.antherMm > 2 ? 0.12 : 0.7;
  const antherDirection = normalize(
    addScaled(
      heading,
      [random.sampleJitter(1), random.sampleJitter(1), random.sampleJitter(1)],
      jitterAmplitude,
    ),
  );
  const center = addScaled(tip, antherDirection, stamens.antherMm * 0.4);
  addAnther(context, { center, direction: antherDirection, lengthMm: stamens.antherMm, color, detail });
}

interface AndroeciumOptions {
  radiusMm: number;
  heightMm: number;
  /** The filaments sweep down and then up toward +z, as in a horse chestnut. */
  isDeclinate: boolean;
  detail: DetailLevel;
}

export function addStamens(context: TwigContext, stamens: StamenTraits, options: AndroeciumOptions): void {
  const { random } = context;
  const { radiusMm, heightMm, isDeclinate, detail } = options;
  const isSingleWhorl = stamens.count <= 10;
  for (let index = 0; index < stamens.count; index++) {
    const azimuthDeg = isSingleWhorl
      ? ((index + 0.5) * 360) / stamens.count + random.sampleJitter(8)
      : index * GOLDEN_ANGLE_DEGREES;
    const direction = isSingleWhorl
      ? getDirection(stamens.spreadDeg * random.sampleRange(0.7, 1.2), azimuthDeg)
      : getCapDirection(index, stamens.count, stamens.spreadDeg * 1.3);
    addStamen(context, stamens, {
      start: addScaled([0, heightMm, 0], getDirection(90, azimuthDeg), radiusMm),
      direction: isDeclinate ? addScaled(direction, [0, 0, -1], 0.55) : direction,
      bend: [random.sampleJitter(0.08), 0.1, isDeclinate ? 0.5 : random.sampleJitter(0.08)],
      detail,
    });
  }
}
