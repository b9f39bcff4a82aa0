import type { SKRSContext2D } from '@napi-rs/canvas';
import { formatColor, mixColors, parseHexColor, scaleColor, type Rgb } from '../color.ts';
import type { BladeRaster, LeafAppearance } from './bladeRaster.ts';
import { fillPolygon, strokePolylines, tracePolylines } from './canvasPaths.ts';
import { paintDamage } from './damage.ts';
import { paintCilia, paintHairs } from './hairs.ts';
import { getDistance } from './polyline.ts';

const UPPER_VEIN_COLOR: Rgb = [0.72, 0.8, 0.5];
const UNDERSIDE_VEIN_COLOR: Rgb = [0.85, 0.87, 0.64];
/** Stroke width of the tertiary veins and each finer order, in midrib lengths. */
const RETICULUM_WIDTHS = [0.0016, 0.001, 0.0007];

function paintReticulum(
  context: SKRSContext2D,
  raster: BladeRaster,
  { traits, face, color }: LeafAppearance,
): void {
  const isConcealed =
    traits.venation === 'obscure' ||
    (face === 'upper'
      ? traits.texture === 'leathery'
      : ['felted', 'silky', 'scaly'].includes(traits.undersideHair));
  // From below, the minor veins show dark against the pale spongy tissue.
  const veinColor =
    face === 'upper'
      ? mixColors(color, UPPER_VEIN_COLOR, 0.62)
      : mixColors(scaleColor(color, 0.66), [0.3, 0.44, 0.16], 0.3);
  raster.reticulum.forEach((veinlets, level) => {
    const opacity = (isConcealed ? 0.4 : 1) * (0.42 - level * 0.07);
    strokePolylines(
      context,
      veinlets,
      RETICULUM_WIDTHS[level]! * raster.pxPerUnit,
      formatColor(veinColor, opacity),
    );
  });
}

function paintMajorVeins(
  context: SKRSContext2D,
  raster: BladeRaster,
  { traits, face, color }: LeafAppearance,
): void {
  const veinColor = face === 'upper' ? UPPER_VEIN_COLOR : UNDERSIDE_VEIN_COLOR;
  const contrast = traits.venation === 'obscure' ? 0.16 : traits.texture === 'leathery' ? 0.38 : 0.62;
  const secondaryStyle = formatColor(mixColors(color, veinColor, contrast * (face === 'upper' ? 1 : 1.4)));
  for (const { ribbon, order } of raster.veins) {
    if (order !== 'primary') fillPolygon(context, ribbon, secondaryStyle);
  }
  // The colour of the petiole runs a short way up the primaries.
  const { x, y } = raster.origin;
  const gradient = context.createRadialGradient(x, y, 0, x, y, raster.pxPerUnit);
  gradient.addColorStop(0, formatColor(mixColors(parseHexColor(traits.petiole.color), veinColor, 0.3)));
  gradient.addColorStop(0.28, formatColor(mixColors(color, veinColor, 0.85)));
  gradient.addColorStop(1, formatColor(mixColors(color, veinColor, 0.55)));
  context.fillStyle = gradient;
  tracePolylines(
    context,
    raster.veins.filter(({ order }) => order === 'primary').map(({ ribbon }) => ribbon),
  );
  context.fill();
}

/** Paints the unlit colour of a blade. */
export function paintBlade(context: SKRSContext2D, raster: BladeRaster, appearance: LeafAppearance): void {
  const { traits, color, contourOpacity } = appearance;
  fillPolygon(context, raster.outline, formatColor(color));
  context.globalCompositeOperation = 'source-atop';
  paintReticulum(context, raster, appearance);
  paintMajorVeins(context, raster, appearance);
  paintHairs(context, raster, appearance);
  const hasThickenedMargin = traits.evergreen && traits.texture === 'leathery';
  const rimWidth = raster.pxPerUnit * Math.min(hasThickenedMargin ? 0.011 : 0.007, traits.widthRatio * 0.03);
  strokePolylines(
    context,
    [raster.outline],
    rimWidth,
    formatColor(UPPER_VEIN_COLOR, hasThickenedMargin ? 0.7 : 0.2),
  );
  if (appearance.damage > 0) paintDamage(context, raster, appearance);
  context.globalCompositeOperation = 'source-over';
  if (traits.ciliate) paintCilia(context, raster, appearance);
  if (contourOpacity > 0) {
    const contourColor = mixColors(scaleColor(color, 0.5), [0.2, 0.22, 0.1], 0.4);
    // The contour stays open where the petiole enters.
    const contour = raster.outline.filter(
      (point) => getDistance(point, raster.origin) > raster.pxPerUnit * 0.012,
    );
    strokePolylines(
      context,
      [contour],
      0.7 + raster.pxPerUnit * 0.0007,
      formatColor(contourColor, contourOpacity),
    );
  }
}
