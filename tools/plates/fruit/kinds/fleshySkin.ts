import { mixColors, parseHexColor, scaleColor, type Rgb } from '../../color.ts';
import { lerp, smoothstep } from '../../interpolation.ts';
import { TAU, type Material, type Vec3 } from '../../scene/index.ts';
import { getProfilePoint, toAxialFraction, type Profile } from '../profile.ts';
import type { Specimen } from '../specimen.ts';
import { deepenColor } from '../tissue.ts';

export type FleshySpecimen = Specimen<'berry' | 'drupe' | 'pome' | 'fig' | 'walnut' | 'fleshySeed'>;
type FleshyTraits = FleshySpecimen['fruit'];

/** Width relative to an ellipsoid's, along the axis from the stalk. `elongation` is length over width. */
const TAPERS: Record<FleshyTraits['shape'], (t: number, elongation: number) => number> = {
  ellipsoid: () => 1,
  ovoid: (t) => 1 - 0.34 * t * t,
  obovoid: (t) => 0.72 + 0.36 * t,
  oblong: (t) => 1 + 0.8 * (t - 0.5) ** 2,
  pyriform: (t, elongation) =>
    lerp(lerp(0.74, 0.52, smoothstep(1.15, 1.3, elongation)), 1, smoothstep(0.2, 0.74, t)),
  turbinate: (t) => 0.6 + 0.6 * t,
};

const SKINS: Record<FleshyTraits['skin'], { gloss: number; roughness: number; bloom?: number }> = {
  glossy: { gloss: 1, roughness: 0.008 },
  waxy: { gloss: 0.66, roughness: 0.012 },
  striped: { gloss: 0.62, roughness: 0.008 },
  matt: { gloss: 0.25, roughness: 0.025 },
  pruinose: { gloss: 0.3, roughness: 0.01, bloom: 0.72 },
  russet: { gloss: 0.22, roughness: 0.04 },
  pimpled: { gloss: 0.2, roughness: 0.14 },
  warty: { gloss: 0.2, roughness: 0.05 },
  bristly: { gloss: 0, roughness: 0.1 },
};

/** Radius of the dark mark at the apex, in units of v. */
const APICAL_SCAR_SIZES: Record<FleshyTraits['apex'], number> = {
  styleScar: 0.02,
  point: 0.02,
  calyxScar: 0.06,
  closedCalyx: 0.075,
  erectCalyx: 0.085,
  reflexedCalyx: 0.12,
  openCalyx: 0.22,
};

export const APICAL_SCAR_COLOR = parseHexColor('#3a281c');
const RUSSET_COLOR = parseHexColor('#96703a');
const FELT_COLOR = parseHexColor('#cfc4a4');

export function createFleshyProfile({
  kind,
  shape,
  lengthMm,
  widthMm,
  cavityDepth = 0,
  apex,
}: FleshyTraits): Profile {
  const getRadius = (v: number) =>
    Math.sin(v * Math.PI) * TAPERS[shape](toAxialFraction(v), lengthMm / widthMm);
  const maxRadius = Math.max(...Array.from({ length: 21 }, (_, index) => getRadius(index / 20)));
  const basinDepth = apex === 'openCalyx' ? 0.2 : kind === 'pome' ? Math.max(0.05, cavityDepth * 0.85) : 0;
  const basinWidth = apex === 'openCalyx' ? 0.24 : 0.13;
  const stretch = lengthMm * (1 + (cavityDepth + basinDepth) * 0.55);
  return (v) => [
    ((getRadius(v) / maxRadius) * widthMm) / 2,
    stretch *
      (toAxialFraction(v) +
        cavityDepth * 1.2 * (Math.exp(-((v / 0.14) ** 2)) - 1) -
        basinDepth * Math.exp(-(((1 - v) / basinWidth) ** 2))),
  ];
}

/** One individual's surface: lopsided, and ribbed or grooved as the traits say. */
export function createFleshyShape(
  { fruit, noise, random }: FleshySpecimen,
  sampleProfile: Profile,
): (u: number, v: number) => Vec3 {
  const noiseOffset = random.sampleRange(0, 100);
  const frequency = 1.3 / fruit.widthMm;
  const noiseAmplitude = fruit.shape === 'pyriform' ? 0.05 : 0.034;
  return (u, v) => {
    const [x, y, z] = getProfilePoint(sampleProfile, u, v);
    const shapeNoise = noise.sample3D(x * frequency + noiseOffset, y * frequency, z * frequency);
    let factor = 1 + noiseAmplitude * shapeNoise;
    if (fruit.ribCount)
      factor +=
        (0.2 / (fruit.ribCount + 2)) *
        Math.cos(u * TAU * fruit.ribCount + shapeNoise * 2) *
        (1.35 - Math.sin(v * Math.PI));
    if (fruit.hasSuture) factor -= 0.04 * Math.exp(-(((u - 0.57) / 0.022) ** 2));
    return [x * factor, y, z * factor];
  };
}

export function createSkinMaterial(
  { fruit, noise, random }: FleshySpecimen,
  color: Rgb,
  flushColor: Rgb,
): Material {
  const { skin, widthMm } = fruit;
  const { gloss, roughness, bloom = 0 } = SKINS[skin];
  const lenticelColor = fruit.lenticelColor ? parseHexColor(fruit.lenticelColor) : undefined;
  const grainFrequency = 5.6 / Math.sqrt(widthMm);
  const lenticelThreshold = skin === 'russet' ? 0.54 : 0.74;
  const sunAngle = random.sampleRange(0.36, 0.62) * TAU;
  const apicalScarSize = APICAL_SCAR_SIZES[fruit.apex] * (widthMm > 40 ? 0.6 : 1);
  return {
    gloss: fruit.isDowny ? 0.35 : gloss,
    // Wax is conspicuous only on a dark skin.
    bloom: bloom * lerp(1, 0.3, smoothstep(0.1, 0.45, color[0])),
    velvet: fruit.isDowny ? 0.3 : 0,
    getBump: ({ x, y, z }) =>
      (roughness * noise.sample3D(x * grainFrequency, y * grainFrequency, z * grainFrequency)) /
      grainFrequency,
    color: ({ x, y, z, u, v, noiseOffset }) => {
      const patch = noise.sample3D(
        (x * 2.2) / widthMm + noiseOffset,
        (y * 1.8) / widthMm,
        (z * 2.2) / widthMm,
      );
      const grain = noise.sample3D(x * grainFrequency + noiseOffset, y * grainFrequency, z * grainFrequency);
      let flush =
        0.12 +
        0.42 * Math.cos(u * TAU - sunAngle - 0.9) * Math.sin(v * Math.PI) +
        0.24 * patch +
        0.06 * grain;
      if (skin === 'striped' || fruit.kind === 'fig') {
        const sine = Math.sin(u * TAU);
        const cosine = Math.cos(u * TAU);
        const streak =
          0.16 * noise.sample3D(sine * 7, v * 3, cosine * 7) +
          0.13 * noise.sample3D(sine * 21, v * 9, cosine * 21);
        flush = streak + (fruit.kind === 'fig' ? 1.25 - v * 2.4 + 0.15 * patch : flush + 0.85 - v * 0.75);
      }
      let result = deepenColor(
        mixColors(color, flushColor, smoothstep(-0.1, 0.95, flush)),
        Math.exp(0.07 * grain - 0.22 * patch + 0.45 * smoothstep(0.7, 1, v)),
      );
      if (skin === 'russet')
        result = mixColors(
          result,
          RUSSET_COLOR,
          0.6 * smoothstep(0.1, 0.9, patch * 0.6 - grain * 0.35 + Math.abs(v - 0.5) * 1.5),
        );
      if (fruit.isDowny)
        result = mixColors(
          result,
          FELT_COLOR,
          0.65 * smoothstep(0.1, 0.9, grain * 0.2 - patch * 0.6 + Math.abs(v - 0.55) * 1.4),
        );
      if (lenticelColor)
        result = mixColors(
          result,
          lenticelColor,
          0.6 * smoothstep(lenticelThreshold, lenticelThreshold + 0.14, grain),
        );
      if (fruit.hasSuture) result = scaleColor(result, 1 - 0.25 * Math.exp(-(((u - 0.57) / 0.007) ** 2)));
      const apicalScarDistance =
        (1 - v) / apicalScarSize / (fruit.kind === 'pome' ? 1 + 0.16 * Math.cos(u * TAU * 5) : 1);
      if (apicalScarDistance > 1.3) return result;
      const apicalScarColor =
        fruit.apex === 'openCalyx'
          ? mixColors(
              APICAL_SCAR_COLOR,
              RUSSET_COLOR,
              Math.abs(Math.sin(u * Math.PI * 5)) ** 0.4 * Math.min(1, apicalScarDistance * 2.2),
            )
          : APICAL_SCAR_COLOR;
      return mixColors(
        color[0] < 0.2 ? mixColors(apicalScarColor, RUSSET_COLOR, 0.5) : apicalScarColor,
        result,
        smoothstep(0.75, 1.3, apicalScarDistance),
      );
    },
  };
}
