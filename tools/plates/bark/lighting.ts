import { applyExponentialFilter } from '../exponentialFilter.ts';
import { clamp, smoothstep } from '../interpolation.ts';
import { VISIBLE_FRACTION, type BarkSurface } from './surface.ts';

// Unit vectors with x to the right, y down and z towards the viewer.
const LIGHT = { x: -0.5, y: -0.48, z: 0.72 };
const HALFWAY = { x: -0.28, y: -0.08, z: 0.957 };
const SUN_COLOR = [1.26, 1.22, 1.13];
const SKY_COLOR = [0.42, 0.43, 0.47];

/** Returns a blurred copy of a square field. */
export function blurField(field: Float32Array, sizePx: number, radiusPx: number): Float32Array {
  const blurred = field.slice();
  const weight = 1 - Math.exp(-1 / radiusPx);
  // Rows are filtered separately, because bark reaches the edges and must not wrap round.
  for (let start = 0; start < blurred.length; start += sizePx) {
    applyExponentialFilter(blurred.subarray(start, start + sizePx), 1, weight);
  }
  applyExponentialFilter(blurred, sizePx, weight);
  return blurred;
}

/** Returns the height below which each pixel is in shadow. Mixing three neighbours softens long shadows. */
function computeShadowHeights({ heightMm, sizePx, pxPerMm }: BarkSurface): Float32Array {
  const shadowMm = heightMm.slice();
  for (let y = 1; y < sizePx; y++) {
    for (let x = 1; x < sizePx; x++) {
      const index = y * sizePx + x;
      const upstream =
        0.5 * shadowMm[index - sizePx - 1]! + 0.3 * shadowMm[index - 1]! + 0.2 * shadowMm[index - sizePx]!;
      // The light grazes the stem more as the stem turns away to the right.
      const dropMm = (1.45 - (1.0 * x) / sizePx) / pxPerMm;
      shadowMm[index] = Math.max(heightMm[index]!, upstream - dropMm);
    }
  }
  return shadowMm;
}

/** Lights the height field as the side of a cylinder and returns opaque RGBA bytes. */
export function shadeSurface(surface: BarkSurface): Uint8ClampedArray {
  const { albedo, gloss, sizePx, pxPerMm, grainMm } = surface;
  // Weathering rounds every step; unblurred, a step shades as an aliased hairline.
  const heightMm = blurField(surface.heightMm, sizePx, sizePx * 0.00062);
  const shadowMm = computeShadowHeights(surface);
  const nearMeanMm = blurField(heightMm, sizePx, sizePx * 0.004);
  const farMeanMm = blurField(heightMm, sizePx, sizePx * 0.022);
  const pixels = new Uint8ClampedArray(sizePx * sizePx * 4).fill(255);
  for (let y = 0, index = 0; y < sizePx; y++) {
    for (let x = 0; x < sizePx; x++, index++) {
      const height = heightMm[index]!;
      const sin = ((2 * x) / sizePx - 1) * VISIBLE_FRACTION;
      const cos = Math.sqrt(1 - sin * sin);
      const slopeX =
        (heightMm[x > 0 ? index - 1 : index]! - heightMm[x < sizePx - 1 ? index + 1 : index]!) *
        0.5 *
        pxPerMm *
        cos;
      const slopeY =
        (heightMm[y > 0 ? index - sizePx : index]! - heightMm[y < sizePx - 1 ? index + sizePx : index]!) *
        0.5 *
        pxPerMm;
      const inverseLength = 1 / Math.sqrt(slopeX * slopeX + slopeY * slopeY + 1);
      const normalX = (slopeX * cos + sin) * inverseLength;
      const normalY = slopeY * inverseLength;
      const normalZ = (cos - slopeX * sin) * inverseLength;

      const cavity =
        (0.42 * Math.max(0, nearMeanMm[index]! - height) + 0.16 * Math.max(0, farMeanMm[index]! - height)) /
        grainMm;
      const openness = 0.1 + 0.9 / (1 + cavity + 0.4 * cavity * cavity);
      const visibility = smoothstep(0.9 * grainMm, 0, shadowMm[index]! - height);
      const diffuse = clamp((normalX * LIGHT.x + normalY * LIGHT.y + normalZ * LIGHT.z + 0.08) / 1.08);
      const sun = diffuse * visibility * (0.45 + 0.55 * openness) * (0.25 + 0.75 * cos);
      const sky = openness * (0.55 + 0.45 * normalZ - 0.15 * normalY);
      const highlight =
        gloss[index]! &&
        gloss[index]! *
          0.2 *
          visibility *
          clamp(normalX * HALFWAY.x + normalY * HALFWAY.y + normalZ * HALFWAY.z) ** 36;
      for (let channel = 0; channel < 3; channel++) {
        // Squaring and the square root approximate the sRGB transfer function.
        const reflectance = albedo[index * 3 + channel]!;
        const radiance =
          reflectance * reflectance * (sun * SUN_COLOR[channel]! + sky * SKY_COLOR[channel]!) + highlight;
        const compressed = radiance < 0.6 ? radiance : 1 - 0.16 / (radiance - 0.2);
        pixels[index * 4 + channel] = 255 * Math.sqrt(compressed);
      }
    }
  }
  return pixels;
}
