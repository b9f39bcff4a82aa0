import type { Rgb } from '../color.ts';
import { createCurve, createSpline } from './curve.ts';
import type { Material } from './material.ts';
import type { Scene } from './scene.ts';
import { TAU, toRadians, type Vec3 } from './vector.ts';

/** Angles are degrees; positive values move the tip or the margins toward the upper face (+z). */
export interface BladeCurvature {
  /** Total bend along the midrib, or the midrib's angle as a function of v. */
  bend?: number | ((v: number) => number);
  /** Angle of each half at the midrib: a V section. */
  fold?: number;
  /** Further angle that each half gains from midrib to margin: a U section. */
  cup?: number;
  /** Total twist about the midrib. */
  twist?: number;
  /** Offset of the tip along x, as a fraction of the length. */
  sweep?: number;
  undulation?: { amplitudeMm: number; waveCount: number; phase?: number };
  segments?: readonly [number, number];
}

interface BladeOptions extends BladeCurvature {
  lengthMm: number;
  widthMm: number;
  /** Relative width 0..1 from base to tip: a function of v or evenly spaced values. Default elliptic. */
  outline?: readonly number[] | ((v: number) => number);
  /** Displacement in mm toward the upper face. */
  getDisplacement?: (u: number, v: number) => number;
  material: Material;
}

/** An outline that is widest at v = `widestAt`. An exponent of 0.5 gives a round end, 1 acute, 2 acuminate. */
export function createOutline(
  widestAt: number,
  baseExponent: number,
  tipExponent: number,
): (v: number) => number {
  return (v) =>
    v < widestAt
      ? Math.max(0, 1 - (1 - v / widestAt) ** 2) ** baseExponent
      : Math.max(0, 1 - ((v - widestAt) / (1 - widestAt)) ** 2) ** tipExponent;
}

/** Adds a thin two-sided blade along +y. Returns its surface function, for attaching hairs or other parts. */
export function addBlade(scene: Scene, options: BladeOptions): (u: number, v: number) => Vec3 {
  const {
    lengthMm,
    widthMm,
    bend = 0,
    fold = 0,
    cup = 0,
    twist = 0,
    sweep = 0,
    undulation,
    getDisplacement,
  } = options;
  const { outline = createOutline(0.5, 0.5, 0.5), segments = [8, 32], material } = options;
  const getWidth = typeof outline === 'function' ? outline : createSpline(outline);
  const getPitch = (v: number): number => toRadians(typeof bend === 'number' ? bend * v : bend(v));
  const stepCount = 12;
  const stepMm = lengthMm / stepCount;
  const midribPoints: Vec3[] = [[0, 0, 0]];
  for (let step = 0; step < stepCount; step++) {
    const pitch = getPitch((step + 0.5) / stepCount);
    const [, y, z] = midribPoints[step]!;
    const x = sweep * lengthMm * ((step + 1) / stepCount) ** 2;
    midribPoints.push([x, y + Math.cos(pitch) * stepMm, z + Math.sin(pitch) * stepMm]);
  }
  const getMidribPoint = createCurve(midribPoints);
  const getPoint = (u: number, v: number): Vec3 => {
    const side = u * 2 - 1;
    const distance = (side * Math.max(0, getWidth(v)) * widthMm) / 2;
    const halfArc = toRadians(cup * Math.abs(side)) / 2;
    const chord = halfArc === 0 ? distance : (distance * Math.sin(halfArc)) / halfArc;
    const across = chord * Math.cos(toRadians(fold) + halfArc);
    let lift = Math.abs(chord) * Math.sin(toRadians(fold) + halfArc) + (getDisplacement?.(u, v) ?? 0);
    if (undulation) {
      const phase = v * undulation.waveCount * TAU + (undulation.phase ?? 0) + Math.sign(side);
      lift += undulation.amplitudeMm * ((2 * distance) / widthMm) ** 2 * Math.sin(phase);
    }
    const roll = toRadians(twist * v);
    const x = across * Math.cos(roll) + lift * Math.sin(roll);
    const height = lift * Math.cos(roll) - across * Math.sin(roll);
    const center = getMidribPoint(v);
    const pitch = getPitch(v);
    return [center[0] + x, center[1] - height * Math.sin(pitch), center[2] + height * Math.cos(pitch)];
  };
  scene.addSurface({ getPoint, segments, material });
  return getPoint;
}

/** Straight (not premultiplied) RGBA, top row first. */
export interface Texture {
  pixels: Uint8ClampedArray | Uint8Array;
  width: number;
  height: number;
}

export function sampleTexture({ pixels, width, height }: Texture, u: number, v: number): Rgb {
  const x = Math.max(0, Math.min(width - 1.001, u * width - 0.5));
  const y = Math.max(0, Math.min(height - 1.001, (1 - v) * height - 0.5));
  let red = 0;
  let green = 0;
  let blue = 0;
  let total = 1e-6;
  for (let corner = 0; corner < 4; corner++) {
    const offset = (((y | 0) + (corner >> 1)) * width + (x | 0) + (corner & 1)) * 4;
    const weight =
      (corner & 1 ? x % 1 : 1 - (x % 1)) * (corner >> 1 ? y % 1 : 1 - (y % 1)) * pixels[offset + 3]!;
    red += pixels[offset]! * weight;
    green += pixels[offset + 1]! * weight;
    blue += pixels[offset + 2]! * weight;
    total += weight;
  }
  return [red / total / 255, green / total / 255, blue / total / 255];
}

/** Colour and cut-out from `texture`. `backTexture` must have the same silhouette, unmirrored. */
export function createTextureMaterial(texture: Texture, backTexture = texture): Material {
  const { pixels, width, height } = texture;
  return {
    color: ({ u, v, isBack }) => sampleTexture(isBack ? backTexture : texture, u, v),
    isCovered: (u, v) =>
      pixels[((((1 - v) * (height - 0.01)) | 0) * width + ((u * (width - 0.01)) | 0)) * 4 + 3]! > 110,
    translucency: 0.35,
    gloss: 0.15,
  };
}

interface TexturedBladeOptions extends BladeCurvature {
  /** The base is at the middle of the bottom edge and the tip at the top. */
  texture: Texture;
  backTexture?: Texture;
  /** Length of the texture's full height. */
  lengthMm: number;
  material?: Partial<Material>;
}

export function addTexturedBlade(
  scene: Scene,
  options: TexturedBladeOptions,
): (u: number, v: number) => Vec3 {
  const { texture, backTexture, lengthMm, material } = options;
  return addBlade(scene, {
    segments: [16, 28],
    ...options,
    widthMm: (lengthMm * texture.width) / texture.height,
    outline: () => 1,
    material: { ...createTextureMaterial(texture, backTexture), ...material },
  });
}
