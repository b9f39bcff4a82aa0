import type { ConiferTraits } from '@leafmark/domain/traits';
import { mixColors, parseHexColor, scaleColor, type Rgb } from '../color.ts';
import { clamp, lerp, smoothstep } from '../interpolation.ts';
import { addBlade, TAU, toRadians, type Material } from '../scene/index.ts';
import type { Specimen } from './specimen.ts';

export const STOMATA_COLOR: Rgb = [0.88, 0.94, 0.94];
const NEW_GROWTH_COLOR: Rgb = [0.6, 0.74, 0.32];
const CALLUS_TIP_COLOR: Rgb = [0.72, 0.64, 0.34];
const PALE_BAND_COLOR: Rgb = [0.68, 0.77, 0.52];

type Tip = ConiferTraits['foliage']['tip'];

/** How far the margin falls short of the needle's length, in widths, from midrib (0) to edge (1). */
const TIP_INSETS: Record<Tip, (side: number) => number> = {
  notched: (side) => 1.5 * (side - 0.45) ** 2,
  blunt: (side) => 0.6 * side ** 2.6,
  pointed: (side) => 0.7 * side + 1.1 * side ** 3,
  spiny: (side) => 2 * side + 1.6 * side ** 3,
};

interface NeedleOptions {
  lengthMm: number;
  /** 0 for mature foliage, 1 at the tip of this year's growth. */
  immaturity: number;
  /** Offset of the tip towards the upper face, as a fraction of the length. */
  bend?: number;
  /** Sideways offset of the tip, as a fraction of the length. */
  sweep?: number;
}

export function pickLeafColor({ traits, random }: Specimen, immaturity: number): Rgb {
  const tint =
    (immaturity * 0.24 + random.sampleRange(0, 0.1)) * (traits.foliage.colorName === 'blueGreen' ? 0.4 : 1);
  return scaleColor(
    mixColors(parseHexColor(traits.foliage.color), NEW_GROWTH_COLOR, tint),
    random.sampleRange(0.9, 1.12) + 0.08 * immaturity,
  );
}

function addFlatNeedle(
  specimen: Specimen,
  { lengthMm, immaturity, bend = 0, sweep = 0 }: NeedleOptions,
): void {
  const { widthMm, tip, underside, bandedAbove, attachment, deciduous } = specimen.traits.foliage;
  const color = pickLeafColor(specimen, immaturity);
  const backColor = mixColors(color, NEW_GROWTH_COLOR, 0.22);
  const baseWidth = attachment === 'jointed' ? 0.85 : attachment === 'peg' ? 0.55 : 0.3;
  const material: Material = {
    color: ({ u, v, isBack }) => {
      const side = Math.abs(2 * u - 1);
      const extent = smoothstep(0.2, 0.34, v) * smoothstep(1, 0.975, v);
      const bands =
        smoothstep(0.12, 0.19, side) *
        smoothstep(0.78, 0.71, side) *
        extent *
        (0.9 + 0.1 * Math.sin(side * 62));
      const ground = mixColors(isBack ? backColor : color, NEW_GROWTH_COLOR, 0.6 * smoothstep(0.36, 0.1, v));
      if (isBack)
        return underside === 'plain'
          ? ground
          : mixColors(
              ground,
              underside === 'whiteBands' || bandedAbove ? STOMATA_COLOR : PALE_BAND_COLOR,
              bands,
            );
      if (!bandedAbove) return scaleColor(ground, 1 - 0.22 * smoothstep(0.2, 0, side));
      // Juniper's two upper bands merge into one.
      return mixColors(
        ground,
        STOMATA_COLOR,
        attachment === 'jointed' ? 0.8 * extent * smoothstep(0.58, 0.45, side) : 0.35 * bands,
      );
    },
    getBump: ({ u }) => -0.035 * widthMm * smoothstep(0.14, 0, Math.abs(u - 0.5)),
    gloss: ({ isBack }) => (isBack || deciduous ? 0.08 : 0.3),
    translucency: deciduous ? 0.5 : 0.25,
    contour: 0.55,
  };
  specimen.scene.addSurface({
    material,
    segments: [4 * specimen.meshDetail, 6 * specimen.meshDetail],
    getPoint: (u, v) => {
      const side = 2 * u - 1;
      const y = v * v * Math.max(lengthMm * 0.4, lengthMm - widthMm * TIP_INSETS[tip](Math.abs(side)));
      const along = y / lengthMm;
      const halfWidth =
        0.5 * widthMm * lerp(baseWidth, 1 - 0.14 * along ** 3, smoothstep(0.3 * widthMm, 1.7 * widthMm, y));
      return [side * halfWidth + sweep * y * along, y, bend * y * along - 0.3 * halfWidth * side * side];
    },
  });
}

function addSolidNeedle(
  specimen: Specimen,
  { lengthMm, immaturity, bend = 0, sweep = 0 }: NeedleOptions,
): void {
  const { widthMm, form, tip, underside, twisted, attachment } = specimen.traits.foliage;
  const color = pickLeafColor(specimen, immaturity);
  const lineStrength = underside === 'whiteLines' ? 0.4 : underside === 'paleBands' ? 0.26 : 0.13;
  const twist = toRadians(twisted ? specimen.random.sampleRange(200, 380) : specimen.random.sampleJitter(30));
  const taperMm = widthMm * (tip === 'spiny' ? 3.6 : 2.2);
  specimen.scene.addSurface({
    isClosed: true,
    segments: [4 * specimen.meshDetail, (attachment === 'sheath' ? 12 : 6) * specimen.meshDetail],
    material: {
      color: ({ u, y }) => {
        const lines = smoothstep(0.3, 0.8, Math.abs(Math.sin(2 * TAU * u)));
        return mixColors(
          mixColors(color, STOMATA_COLOR, lines * lineStrength),
          CALLUS_TIP_COLOR,
          0.7 * smoothstep(lengthMm - Math.min(1.2 * widthMm, 0.12 * lengthMm), lengthMm, y),
        );
      },
      gloss: 0.2,
      translucency: 0.3,
      contour: 0.42,
    },
    getPoint: (u, v) => {
      const along = 1 - (1 - v) ** 1.7;
      const y = along * lengthMm;
      const profile =
        form === 'awl'
          ? (1 - along) ** 0.75
          : clamp((lengthMm - y) / taperMm) ** 0.7 * lerp(0.6, 1, clamp(along * 4));
      const sin = Math.sin(u * TAU);
      const cos = Math.cos(u * TAU);
      const radius =
        (0.5 * widthMm * profile) / (form === 'slender' ? 1 : (Math.abs(sin) + Math.abs(cos)) ** 0.8);
      const angle = u * TAU + twist * along;
      const coil = twisted ? 0.7 * widthMm * Math.sin(twist * along) : 0;
      return [
        coil + sweep * y * along - radius * Math.sin(angle),
        y,
        bend * y * along - radius * Math.cos(angle),
      ];
    },
  });
}

function addTriangularLeaf(specimen: Specimen, { lengthMm, immaturity }: NeedleOptions): void {
  const color = pickLeafColor(specimen, immaturity);
  addBlade(specimen.scene, {
    lengthMm,
    widthMm: Math.min(specimen.traits.foliage.widthMm, lengthMm * 0.55),
    outline: [0.8, 1, 0.92, 0.68, 0.38, 0.11, 0],
    bend: 22,
    cup: 38,
    segments: [6 * specimen.meshDetail, 10 * specimen.meshDetail],
    material: {
      color: ({ u, v }) => {
        const margin = Math.max(smoothstep(0.4, 0.5, Math.abs(u - 0.5)), 0.6 * smoothstep(0.3, 0, v));
        const striped = scaleColor(color, 1 + 0.05 * Math.sin(u * 110));
        return mixColors(
          mixColors(striped, NEW_GROWTH_COLOR, 0.6 * margin),
          CALLUS_TIP_COLOR,
          smoothstep(0.84, 0.94, v),
        );
      },
      getBump: ({ u }) => 0.012 * Math.sin(u * 110),
      gloss: 0.42,
      translucency: 0.2,
    },
  });
}

/** Adds one leaf along +y, with its upper face towards +z. */
export function addNeedle(specimen: Specimen, options: NeedleOptions): void {
  const { form } = specimen.traits.foliage;
  if (form === 'flat') addFlatNeedle(specimen, options);
  else if (form === 'triangular') addTriangularLeaf(specimen, options);
  else addSolidNeedle(specimen, options);
}
