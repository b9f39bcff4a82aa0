import type { Rgb } from '../color.ts';
import { smoothstep } from '../interpolation.ts';
import { LIGHT } from './occlusion.ts';
import { add, normalize } from './vector.ts';

/** Inputs of the lighting model, and its result in `red`, `green` and `blue`. */
export class Fragment {
  normalX = 0.5;
  normalY = 0.5;
  normalZ = 0.5;
  gloss = 0.5;
  bloom = 0.5;
  velvet = 0.5;
  translucency = 0.5;
  shadow = 0.5;
  ambientOcclusion = 0.5;
  /** 0 at the front of the scene, 1 at the back. */
  distance = 0.5;
  grain = 0.5;
  wash = 0.5;
  red = 0.5;
  green = 0.5;
  blue = 0.5;

  blendColor(red: number, green: number, blue: number, amount: number): void {
    this.red += (red - this.red) * amount;
    this.green += (green - this.green) * amount;
    this.blue += (blue - this.blue) * amount;
  }
}

const [LIGHT_X, LIGHT_Y, LIGHT_Z] = LIGHT;
const [HALF_X, HALF_Y, HALF_Z] = normalize(add(LIGHT, [0, 0, 0.7]));

/** Reflectance of `density` layers of a pigment: a rational approximation of `channel ** density`. */
export const applyDensity = (channel: number, density: number): number =>
  channel / (channel + density * (1 - channel));

function applyHighlight(fragment: Fragment, exposure: number): void {
  const { normalX, normalY, normalZ, gloss, grain, wash } = fragment;
  const alignment = Math.max(0, normalX * HALF_X + normalY * HALF_Y + normalZ * HALF_Z);
  const exponent = 10 + 34 * gloss;
  const sheen = (alignment / (exponent - exponent * alignment + alignment)) ** 2;
  let highlight = sheen * Math.min(0.42, gloss * 0.85) * (1 + 0.3 * grain);
  if (gloss > 0.45) {
    // The reflection of a studio window: a rounded rectangle with a dry-brush edge.
    const across = ((normalX - HALF_X) * 0.78 - (normalY - HALF_Y) * 0.62) / 0.125;
    const along = ((normalX - HALF_X) * 0.62 + (normalY - HALF_Y) * 0.78) / 0.21;
    const bowed = across - 0.28 * along * along;
    const radius =
      Math.sqrt(Math.sqrt(bowed ** 2 * bowed ** 2 + along ** 2 * along ** 2)) + 0.14 * grain + 0.12 * wash;
    const softness = 1.25 - gloss;
    highlight += (1 - smoothstep(1 - softness, 1 + softness, radius)) * (gloss - 0.45) * 1.05;
    // Paper reflected in the lower right rim, and sky in the upper rim.
    const rim = smoothstep(0.25, 0.6, 1 - normalZ) * smoothstep(0.05, 0.3, normalZ);
    highlight +=
      rim * (gloss - 0.45) * (0.3 * Math.max(0, 0.6 * normalX - 0.8 * normalY) + 0.16 * Math.max(0, normalY));
  }
  fragment.blendColor(0.97, 0.98, 1, Math.min(0.93, highlight * exposure));
}

/** Shades as a watercolourist does: light thins the pigment, and shade deepens it before it greys it. */
export function shadeFragment(fragment: Fragment, albedo: Rgb): void {
  const { normalX, normalY, normalZ, translucency, bloom, velvet, grain, wash } = fragment;
  const incidence = normalX * LIGHT_X + normalY * LIGHT_Y + normalZ * LIGHT_Z;
  const exposure = 1 - fragment.shadow * 0.72;
  const openness = Math.max(0.1, 1 - fragment.ambientOcclusion * 1.2);
  const direct = Math.max(0, (incidence + 0.15) / 1.15, -incidence * translucency) * exposure;
  const grazing = 1 - normalZ;
  const reflected = Math.max(0, 0.62 * normalX - 0.78 * normalY) * grazing * 0.42;
  let light = direct * (0.55 + 0.23 * openness) + (0.22 + reflected) * openness;
  light += Math.max(0, 0.8 - light) * translucency * 0.55;

  const shade = Math.max(0, 0.74 - light) / 0.74;
  const density = (1 + 1.25 * shade - 1.35 * Math.max(0, light - 0.7)) * (1 + 0.16 * wash + 0.1 * grain);
  const grey = shade * (0.3 + 0.28 * shade);
  fragment.red = applyDensity(Math.max(0, Math.min(1, albedo[0])), density) * (1 - grey);
  fragment.green = applyDensity(Math.max(0, Math.min(1, albedo[1])), density) * (1 - grey * 0.99);
  fragment.blue = applyDensity(Math.max(0, Math.min(1, albedo[2])), density) * (1 - grey * 0.9) + grey * 0.03;
  // Warm paper shows through where the wash is thinnest.
  fragment.blendColor(1, 0.96, 0.8, 0.11 * smoothstep(0.45, 1, light) * (1 - 0.5 * wash));

  if (bloom > 0) {
    const coverage = 0.4 + 0.6 * smoothstep(-0.8, 0.25, wash + 0.12 * grain);
    const tone = 0.3 + 0.76 * light;
    fragment.blendColor(0.62 * tone, 0.7 * tone, 0.85 * tone, bloom * coverage * (0.58 + 0.3 * grazing));
  }
  if (velvet > 0) {
    const tone = 0.55 + 0.45 * light;
    const amount = velvet * (0.14 + 0.7 * grazing * grazing) * (1 + 0.6 * grain);
    fragment.blendColor(0.93 * tone, 0.92 * tone, 0.85 * tone, Math.min(1, amount));
  }
  if (fragment.gloss > 0) applyHighlight(fragment, (1 - fragment.shadow * 0.85) * (0.4 + 0.6 * openness));
  // Aerial perspective separates the layers of a crowded specimen.
  fragment.blendColor(0.86, 0.89, 0.85, 0.13 * fragment.distance ** 2);
}
