import type { LeafTraits } from '@leafmark/domain/traits';
import { smoothstep } from '../interpolation.ts';
import { createNoise } from '../noise.ts';
import type { Blade } from './blade.ts';
import type { BladeRaster, LeafAppearance } from './bladeRaster.ts';
import { blurField, createDistanceField, sampleField } from './field.ts';
import type { Point } from './polyline.ts';

/** Slope at which the lamina rises from its secondary and tertiary veins. */
const RELIEF_SLOPES: Record<LeafTraits['relief'], { secondary: number; tertiary: number }> = {
  flat: { secondary: 0.15, tertiary: 0.09 },
  quilted: { secondary: 0.25, tertiary: 0.13 },
  pleated: { secondary: 0.38, tertiary: 0.1 },
  wrinkled: { secondary: 0.28, tertiary: 0.28 },
};

const HIGHLIGHTS: Record<LeafTraits['gloss'], { intensity: number; exponent: number }> = {
  matt: { intensity: 0.13, exponent: 22 },
  satin: { intensity: 0.24, exponent: 50 },
  glossy: { intensity: 0.46, exponent: 95 },
};

const LIGHT_ELEVATION = 0.7;
/** Above 1, highlights come from higher than the key light, so that a nearly flat blade shows them. */
const HIGHLIGHT_BIAS = 1.75;
const SKY_COLOR = [228, 235, 226] as const;

interface Relief {
  /** Height in pixels of the folds, the intercostal relief and the veins. */
  heights: Float32Array;
  /** 1 beside a major vein, falling to 0 midway between veins. */
  veinProximity: Float32Array;
}

function createRelief(raster: BladeRaster, { traits, face, random }: LeafAppearance): Relief {
  const { pxPerUnit, secondarySpacingPx, tertiarySpacingPx } = raster;
  const veins = raster.veins.map(({ points }) => points);
  // The thin end of a looping vein no longer furrows the blade.
  const majors = raster.veins
    .filter(({ order, isFading }) => order !== 'branch' || !isFading)
    .map(({ points, isFading }) => (isFading ? points.slice(0, points.length * 0.72) : points));
  const primaries = raster.veins.filter(({ order }) => order === 'primary').map(({ points }) => points);
  const foldRadius = pxPerUnit * Math.min(0.2, traits.widthRatio * 0.45);
  const maxVeinDistancePx = secondarySpacingPx * 0.7;
  const areoleRadius = tertiarySpacingPx * 0.6;
  const fold = blurField(createDistanceField(raster, primaries, foldRadius), raster, pxPerUnit * 0.004);
  const veinDistances = blurField(
    createDistanceField(raster, majors, maxVeinDistancePx),
    raster,
    secondarySpacingPx * 0.07,
  );
  const areoles = blurField(
    createDistanceField(raster, [...veins, ...(raster.reticulum[0] ?? [])], areoleRadius),
    raster,
    tertiarySpacingPx * 0.06,
  );
  const ribs = blurField(raster.veinCoverage.slice(), raster, pxPerUnit * 0.0022);

  const isUpper = face === 'upper';
  const slopes = RELIEF_SLOPES[traits.relief];
  const reliefScale = (isUpper ? 1 : -0.55) * (traits.venation === 'obscure' ? 0.3 : 1);
  const foldSlope = isUpper ? 0.25 : -0.12;
  const tertiarySlope = slopes.tertiary * (traits.texture === 'leathery' ? 0.45 : 1);
  const ribHeight = pxPerUnit * (isUpper ? 0.0011 : 0.0042);
  const grain = traits.texture === 'rough' ? 0.22 : 0.07;
  const heights = new Float32Array(fold.length);
  const veinProximity = new Float32Array(fold.length);
  for (let index = 0; index < heights.length; index++) {
    // d - d² / 2r has slope 1 at the vein and levels off at radius r.
    heights[index] =
      foldSlope * fold[index]! * (1 - fold[index]! / (2 * foldRadius)) +
      reliefScale *
        slopes.secondary *
        veinDistances[index]! *
        (1 - veinDistances[index]! / (2 * maxVeinDistancePx)) +
      reliefScale * tertiarySlope * areoles[index]! * (1 - areoles[index]! / (2 * areoleRadius)) +
      ribHeight * ribs[index]! +
      grain * random.next();
    veinProximity[index] = (1 - veinDistances[index]! / maxVeinDistancePx) ** 2;
  }
  return { heights, veinProximity };
}

/** Lights the painted RGBA `pixels` in place. `light` is the unit vector towards the light in the blade's plane. */
export function shadeBlade(
  pixels: Uint8ClampedArray,
  blade: Blade,
  raster: BladeRaster,
  light: Point,
  appearance: LeafAppearance,
): void {
  const { width, pxPerUnit, origin, veinCoverage } = raster;
  const { heights, veinProximity } = createRelief(raster, appearance);
  const isUpper = appearance.face === 'upper';
  const noise = createNoise(appearance.random);
  const sampleBlade = (getValue: (x: number, y: number) => number) =>
    sampleField(raster, Math.max(5, Math.round(pxPerUnit / 120)), (x, y) =>
      getValue((x - origin.x) / pxPerUnit, (y - origin.y) / pxPerUnit),
    );
  const delta = 0.004;
  const slopesX = sampleBlade(
    (x, y) => (blade.getHeight(x + delta, y) - blade.getHeight(x - delta, y)) / (2 * delta),
  );
  const slopesY = sampleBlade(
    (x, y) => (blade.getHeight(x, y + delta) - blade.getHeight(x, y - delta)) / (2 * delta),
  );
  const mottle = sampleBlade((x, y) => noise.sampleFractal2D(x * 1.8, y * 1.8, 5, 0.62));

  const { intensity, exponent } = HIGHLIGHTS[isUpper ? appearance.traits.gloss : 'matt'];
  const contrast = isUpper ? 0.68 : 0.42;
  const lightZ = Math.sin(LIGHT_ELEVATION);
  const [lightX, lightY] = [light.x * Math.cos(LIGHT_ELEVATION), light.y * Math.cos(LIGHT_ELEVATION)];
  const halfwayLength = Math.hypot(lightX, lightY, lightZ + HIGHLIGHT_BIAS);
  // Hair and wax hide the variation in the pigment beneath them.
  const hueShift = smoothstep(0.6, 0.15, appearance.color[2]) * 0.85 + 0.15;
  for (let index = width; index < heights.length - width; index++) {
    const offset = index * 4;
    if (pixels[offset + 3] === 0) continue;
    const slopeX = slopesX[index]! + (heights[index + 1]! - heights[index - 1]!) / 2;
    const slopeY = slopesY[index]! + (heights[index + width]! - heights[index - width]!) / 2;
    const normalZ = 1 / Math.sqrt(1 + slopeX * slopeX + slopeY * slopeY);
    const incidence = (lightZ - slopeX * lightX - slopeY * lightY) * normalZ;
    const exposure = (incidence / lightZ - (isUpper ? 0.96 : 0.92 + 0.2 * appearance.color[2])) * contrast;
    // Schlick's approximation of cosine ** exponent.
    const cosine = Math.max(0, (incidence + normalZ * HIGHLIGHT_BIAS) / halfwayLength);
    const lobe = cosine / (exponent * 0.5 * (1 - cosine) + cosine);
    const highlight = intensity * lobe * lobe * (1 - 0.7 * veinCoverage[index]!);
    // Lit tissue and tissue beside a vein are yellower; shaded tissue is bluer.
    const redShift =
      hueShift * (0.08 + exposure * 0.14 + mottle[index]! * 0.16 + (veinProximity[index]! - 0.4) * 0.1);
    const tone = 1 + exposure + mottle[index]! * 0.1 * hueShift;
    pixels[offset] = pixels[offset]! * tone * (1 + redShift) * (1 - highlight) + SKY_COLOR[0] * highlight;
    pixels[offset + 1] =
      pixels[offset + 1]! * tone * (1 + redShift * 0.25) * (1 - highlight) + SKY_COLOR[1] * highlight;
    pixels[offset + 2] =
      pixels[offset + 2]! * tone * (1 - redShift * 0.4) * (1 - highlight) + SKY_COLOR[2] * highlight;
  }
}
