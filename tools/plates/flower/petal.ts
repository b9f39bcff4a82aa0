import type { FloretTraits } from '@leafmark/domain/traits';
import { mixColors, parseHexColor, scaleColor, type Rgb } from '../color.ts';
import { clamp, smoothstep } from '../interpolation.ts';
import { createOutline, toRadians, type Material } from '../scene/index.ts';
import type { TwigContext } from '../twig/context.ts';

export type PetalTraits = NonNullable<FloretTraits['petals']>;
type PetalGeometry = Pick<PetalTraits, 'shape' | 'lengthMm' | 'widthMm' | 'angleDeg' | 'curveDeg'>;

/** Level of detail: 0 for a floret a few pixels wide, 2 for one that is examined closely. */
export type DetailLevel = 0 | 1 | 2;

const SEGMENTS = [
  [2, 5],
  [6, 9],
  [22, 24],
] as const;

const OUTLINES: Record<PetalTraits['shape'], (v: number) => number> = {
  round: createOutline(0.56, 0.95, 0.5),
  obovate: createOutline(0.64, 1.25, 0.5),
  notched: createOutline(0.6, 1.05, 0.42),
  elliptic: createOutline(0.52, 0.7, 0.62),
  strap: createOutline(0.66, 0.6, 0.55),
  pointed: createOutline(0.28, 0.22, 1.05),
  frilled: createOutline(0.6, 0.9, 0.48),
};

const VEIN_COLOR: Rgb = [0.62, 0.62, 0.5];

export function createPetalMaterial(
  { noise }: TwigContext,
  petals: PetalTraits,
  blotchHex?: string,
): Material {
  const color = parseHexColor(petals.color);
  const baseColor = petals.baseColor
    ? parseHexColor(petals.baseColor)
    : mixColors(color, [0.78, 0.8, 0.45], 0.35);
  const reverseColor = petals.reverseColor ? parseHexColor(petals.reverseColor) : undefined;
  const blotchColor = blotchHex ? parseHexColor(blotchHex) : undefined;
  const veinColor = mixColors(
    scaleColor(mixColors(color, reverseColor ?? color, 0.5), 0.82),
    VEIN_COLOR,
    0.2,
  );
  return {
    translucency: 0.5,
    gloss: 0.06,
    contour: 0.75,
    color: ({ u, v, isBack, noiseOffset }) => {
      const streak = noise.sample2D(u * 15 + noiseOffset, v * 1.3);
      let result = mixColors(baseColor, color, smoothstep(0.08, 0.52, v + streak * 0.05));
      if (reverseColor) {
        const flush = smoothstep(1.1, 0.2, v + 0.55 * Math.abs(u - 0.5) + streak * 0.09);
        result = mixColors(
          result,
          reverseColor,
          isBack ? 0.12 + 0.88 * flush : 0.26 * smoothstep(-0.2, 0.8, noise.sample2D(u * 2 + noiseOffset, v)),
        );
      }
      if (blotchColor) {
        // A notched standard has thin streaks where other petals have a band.
        const distance =
          petals.shape === 'notched'
            ? Math.hypot((u - 0.5) * 4.4, (v - 0.36) * 5) + 0.6 * Math.abs(Math.sin(u * 44))
            : Math.hypot(
                (u - 0.5) * (petals.whorlCount ? 1.2 : 1.9),
                (v - (petals.whorlCount ? 0.42 : 0.32)) * 6.4,
              ) +
              streak * 0.16;
        result = mixColors(result, blotchColor, smoothstep(1, 0.62, distance) * (isBack ? 0.8 : 1));
      }
      // Soft painted folds give a white petal form against the paper.
      const fold = smoothstep(-0.3, 0.9, noise.sample2D(u * 3.5 - noiseOffset, v * 0.9));
      result = mixColors(result, veinColor, 0.2 * fold + 0.16 * smoothstep(0.6, 0.1, v));
      return mixColors(result, veinColor, 0.2 * smoothstep(0.2, 0, Math.abs(streak)) * (1.1 - v));
    },
    getBump: ({ u, v, noiseOffset }) =>
      petals.widthMm * 0.0045 * Math.sin(v * Math.PI) * noise.sample2D(u * 9 + noiseOffset, v * 1.6),
  };
}

interface PetalOptions extends PetalGeometry {
  azimuthDeg: number;
  /** Distance of the base from the floret's axis, and its height on that axis. */
  radiusMm: number;
  heightMm: number;
  /** Least width near the base, for a lobe that continues a tube. */
  baseWidthMm?: number;
  detail: DetailLevel;
  material: Material;
}

/** Adds a petal, sepal or bract around the +y axis, with its upper face toward that axis. */
export function addPetal({ scene, random, noise }: TwigContext, options: PetalOptions): void {
  const { shape, lengthMm, widthMm, radiusMm, heightMm, baseWidthMm = widthMm * 0.12 } = options;
  const getWidth = OUTLINES[shape];
  const turn = toRadians(options.curveDeg) || 1e-3;
  const startAngle = toRadians(options.angleDeg) + turn * 0.25;
  const cupping = clamp(0.14 + options.curveDeg / 150, -0.1, 0.62);
  const slant = 0.1 + random.sampleJitter(0.12);
  const phase = random.sampleRange(0, 100);
  const frill = shape === 'frilled' ? 1.5 : 0.16;
  const sine = Math.sin(toRadians(options.azimuthDeg));
  const cosine = Math.cos(toRadians(options.azimuthDeg));
  scene.addSurface({
    segments: SEGMENTS[options.detail],
    // A full contour would turn a mass of tiny florets grey.
    material:
      options.detail === 2
        ? options.material
        : {
            ...options.material,
            contour: 0.28 + options.detail * 0.2,
            translucency: 0.75 - options.detail * 0.12,
          },
    getPoint: (u, v) => {
      const side = 1 - u * 2;
      // Rows crowd toward both ends, where the outline turns fastest.
      const row = (1 - Math.cos(v * Math.PI)) / 2;
      const ripple = noise.sample2D(side * 1.5 + phase, v * 7) * frill * v;
      const x =
        (side * Math.max(getWidth(row) * widthMm * (1 + 0.13 * ripple), baseWidthMm * (1 - row * row))) / 2;
      const notch = shape === 'notched' ? 0.11 * Math.exp(-Math.abs((x / widthMm) * 11)) * row ** 5 : 0;
      const angle = startAngle - turn * (row - notch);
      const wrinkleHeight =
        noise.sample2D((x / widthMm) * 1.8 + phase, row * 1.3) * 0.05 * row +
        ripple * side * side * getWidth(row) * 0.1;
      const lift = (cupping * 2 * x * x) / widthMm + slant * x * row + wrinkleHeight * widthMm;
      const outward =
        radiusMm + (lengthMm * (Math.cos(angle) - Math.cos(startAngle))) / turn - lift * Math.cos(angle);
      const y =
        heightMm + (lengthMm * (Math.sin(startAngle) - Math.sin(angle))) / turn + lift * Math.sin(angle);
      return [x * cosine + outward * sine, y, outward * cosine - x * sine];
    },
  });
}
