import { mixColors, parseHexColor, scaleColor, type Rgb } from '../color.ts';
import { smoothstep } from '../interpolation.ts';
import { addLathe, addTube, createOutline, type Curve } from '../scene/index.ts';
import type { Specimen } from './specimen.ts';

export const BUD_SCALE_COLOR: Rgb = [0.62, 0.42, 0.24];
const CUT_WOOD_COLOR: Rgb = [0.85, 0.76, 0.56];
const WEATHERED_COLOR: Rgb = [0.42, 0.36, 0.3];

/** Relief, in [0, 1], of spirally set scales that rise towards their tips. Units are scales. */
function getScaleRelief(around: number, along: number): number {
  const left = along + around - Math.floor(along + around);
  const right = along - around - Math.floor(along - around);
  return (
    (0.25 + 0.42 * (left + right)) *
    smoothstep(1, 0.78, left) *
    smoothstep(1, 0.78, right) *
    smoothstep(0, 0.2, Math.min(left, right))
  );
}

interface StemOptions {
  getCurvePoint: Curve;
  lengthMm: number;
  diameterMm: number;
  color?: Rgb;
  /** Color at the far end, where a green shoot has not yet turned woody. */
  tipColor?: Rgb;
}

export function addStem({ scene, traits, noise, meshDetail }: Specimen, options: StemOptions): void {
  const {
    getCurvePoint,
    lengthMm,
    diameterMm,
    color = parseHexColor(traits.shoot.color),
    tipColor = color,
  } = options;
  const isSmooth = traits.foliage.attachment === 'sucker' || traits.foliage.attachment === 'stalk';
  const relief = isSmooth ? 0.25 : 1;
  const rowCount = lengthMm / diameterMm / (traits.foliage.attachment === 'sheath' ? 1 : 2.6);
  addTube(scene, {
    path: getCurvePoint,
    radius: (t) => 0.5 * diameterMm * (1.08 - 0.26 * t),
    segments: [8 * meshDetail, 20],
    endMaterial: { color: mixColors(CUT_WOOD_COLOR, color, 0.5) },
    material: {
      color: ({ u, v, noiseOffset }) => {
        const stain = noise.sampleFractal2D(u * 5 + noiseOffset, v * rowCount * 1.5, 3);
        const ground = mixColors(mixColors(color, tipColor, v), WEATHERED_COLOR, 0.2 + 0.4 * stain);
        return scaleColor(
          ground,
          1 + relief * 0.24 * (getScaleRelief(u * 4, v * rowCount + 0.1 * stain) - 0.45),
        );
      },
      getBump: ({ u, v, noiseOffset }) => {
        const grain = noise.sampleFractal2D(u * 9 + noiseOffset, v * rowCount * 1.2, 3);
        return (
          diameterMm * (0.02 * grain + 0.035 * relief * getScaleRelief(u * 4 + 0.2 * grain, v * rowCount))
        );
      },
      gloss: 0.14,
    },
  });
}

interface ScalyBodyOptions {
  lengthMm: number;
  widthMm: number;
  getOutlineWidth: (v: number) => number;
  scalesAround: number;
  scalesAlong: number;
  color: Rgb;
  /** Color in the gaps between the scales. */
  gapColor: Rgb;
  gloss: number;
  segments: readonly [number, number];
}

/** Adds a bud, spur or pollen cone along +y: one surface embossed with scales. */
export function addScalyBody({ scene, noise }: Specimen, options: ScalyBodyOptions): void {
  const { lengthMm, widthMm, getOutlineWidth, scalesAround, scalesAlong, color, gapColor, gloss, segments } =
    options;
  const reliefMm = (0.6 * widthMm) / scalesAround;
  addLathe(scene, {
    profile: (v) => [0.5 * widthMm * getOutlineWidth(v), v * lengthMm],
    getDisplacement: (u, v) =>
      reliefMm * getOutlineWidth(v) * (getScaleRelief(u * scalesAround, v * scalesAlong) - 0.5),
    segments,
    material: {
      color: ({ u, v, noiseOffset }) =>
        scaleColor(
          mixColors(gapColor, color, smoothstep(0.1, 0.7, getScaleRelief(u * scalesAround, v * scalesAlong))),
          1 + 0.07 * noise.sample2D(u * scalesAround + noiseOffset, v * scalesAlong),
        ),
      getBump: ({ u, v }) => 0.4 * reliefMm * getScaleRelief(u * scalesAround, v * scalesAlong),
      gloss,
      translucency: 0.3,
      contour: 0.55,
    },
  });
}

export function addBud(specimen: Specimen, sizeRatio: number): void {
  const { bud } = specimen.traits.shoot;
  if (!bud) return;
  const color = parseHexColor(bud.color);
  addScalyBody(specimen, {
    lengthMm: bud.lengthMm * sizeRatio,
    widthMm: bud.lengthMm * sizeRatio * (bud.pointed ? 0.46 : 0.78),
    getOutlineWidth: createOutline(0.36, 0.35, bud.pointed ? 1.1 : 0.6),
    scalesAround: 4,
    scalesAlong: bud.pointed ? 4 : 2.5,
    color: scaleColor(color, 1.12),
    gapColor: scaleColor(color, 0.75),
    gloss: 0.35,
    segments: [20, 20],
  });
}

/** Adds the cup of burst bud scales from which a young cone emerges. */
export function addBudScales(specimen: Specimen, widthMm: number): void {
  addScalyBody(specimen, {
    lengthMm: widthMm,
    widthMm,
    getOutlineWidth: createOutline(0.65, 0.4, 0.3),
    scalesAround: 4,
    scalesAlong: 2,
    color: BUD_SCALE_COLOR,
    gapColor: scaleColor(BUD_SCALE_COLOR, 0.7),
    gloss: 0.25,
    segments: [24, 14],
  });
}
