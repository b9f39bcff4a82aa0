import type { LeafTraits } from '@leafmark/domain/traits';
import { createCanvas } from '@napi-rs/canvas';
import type { Rgb } from '../color.ts';
import { clamp, lerp } from '../interpolation.ts';
import type { Random } from '../random.ts';
import type { Blade } from './blade.ts';
import { createRibbon, fillPolygon } from './canvasPaths.ts';
import type { FieldSize } from './field.ts';
import { getBounds, transformPoints, type Point } from './polyline.ts';
import { createReticulum } from './reticulum.ts';
import type { Vein } from './veinGrowth.ts';

export type LeafFace = 'upper' | 'underside';

export interface LeafAppearance {
  traits: LeafTraits;
  face: LeafFace;
  color: Rgb;
  /** Opacity of the fine dark contour of a botanical painting. */
  contourOpacity: number;
  /** Amount of spots, holes and discoloured patches, from 0 to 1. */
  damage: number;
  random: Random;
}

/** A blade in pixel coordinates, with its minor veins. */
export interface BladeRaster extends FieldSize {
  pxPerUnit: number;
  origin: Point;
  outline: Point[];
  veins: (Vein & { ribbon: Point[] })[];
  /** Tertiary veins, then each finer order. */
  reticulum: Point[][][];
  /** Coverage of each pixel by a major vein, from 0 to 1. */
  veinCoverage: Float32Array;
  secondarySpacingPx: number;
  tertiarySpacingPx: number;
}

const PADDING_PX = 6;

export function rasterizeBlade(
  blade: Blade,
  pxPerUnit: number,
  { traits, face, random }: LeafAppearance,
): BladeRaster {
  const bounds = getBounds(blade.outline, 0.012 + PADDING_PX / pxPerUnit);
  const [width, height] = [Math.ceil(bounds.width * pxPerUnit), Math.ceil(bounds.height * pxPerUnit)];
  const origin = { x: -bounds.minX * pxPerUnit, y: -bounds.minY * pxPerUnit };
  const placement = { origin, heading: 0, scale: pxPerUnit };
  const stride = Math.ceil(400 / pxPerUnit);
  const outline = transformPoints(
    blade.outline.filter((_, index) => index % stride === 0),
    placement,
  );
  const widthScale = pxPerUnit * (face === 'upper' ? 0.82 : 1.12);
  const veins = blade.veins.map((vein) => {
    const points = transformPoints(vein.points, placement);
    const tipWidth = Math.min(vein.width, vein.isFading ? 0.0011 : 0.0017);
    return {
      ...vein,
      points,
      ribbon: createRibbon(
        points,
        (fraction) =>
          widthScale *
          lerp(
            vein.width,
            tipWidth,
            fraction ** (vein.isFading && traits.venation !== 'arcuate' ? 0.75 : 0.95),
          ),
      ),
    };
  });

  // Red holds the blade's mask and green the coverage of its veins.
  const context = createCanvas(width, height).getContext('2d');
  context.fillRect(0, 0, width, height);
  fillPolygon(context, outline, '#f00');
  context.globalCompositeOperation = 'lighten';
  for (const { ribbon } of veins) fillPolygon(context, ribbon, '#0f0');
  const { data } = context.getImageData(0, 0, width, height);
  const veinCoverage = new Float32Array(width * height);
  for (let index = 0; index < veinCoverage.length; index++) veinCoverage[index] = data[index * 4 + 1]! / 255;

  const secondarySpacingPx =
    pxPerUnit * Math.min(0.62 / Math.max(4.5, traits.veins.pairCount), traits.widthRatio * 0.3);
  const tertiarySpacingPx = clamp(secondarySpacingPx * 0.46, pxPerUnit * 0.023, pxPerUnit * 0.04);
  const isReticulate = traits.venation !== 'fan' && traits.venation !== 'parallel';
  const reticulum = isReticulate
    ? createReticulum({
        width,
        height,
        boundaries: [outline, ...veins.map(({ points }) => points)],
        isInside: ({ x, y }) => data[(Math.floor(y) * width + Math.floor(x)) * 4] === 255,
        tertiarySpacingPx,
        isPercurrent: traits.lobing === 'none' && traits.venation !== 'looped',
        random,
      })
    : [];
  return {
    width,
    height,
    pxPerUnit,
    origin,
    outline,
    veins,
    reticulum,
    veinCoverage,
    secondarySpacingPx,
    tertiarySpacingPx,
  };
}
