import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { mixColors, parseHexColor, scaleColor, type Rgb } from '../color.ts';
import { clamp, lerp, smoothstep } from '../interpolation.ts';
import type { Blade } from './blade.ts';
import { paintBlade } from './bladePigment.ts';
import { rasterizeBlade, type LeafAppearance } from './bladeRaster.ts';
import { shadeBlade } from './bladeShading.ts';
import { applyPlacement, createRibbon, fillPolygon, formatColor, getLocalView } from './canvasPaths.ts';
import type { LeafModel, Stalk } from './leafModel.ts';
import { getDistance } from './polyline.ts';

const STALK_HIGHLIGHT_COLOR: Rgb = [0.96, 0.96, 0.8];

function drawBlade(context: SKRSContext2D, blade: Blade, appearance: LeafAppearance): void {
  const { pxPerUnit, light } = getLocalView(context);
  const raster = rasterizeBlade(blade, pxPerUnit, appearance);
  const canvas = createCanvas(raster.width, raster.height);
  const bladeContext = canvas.getContext('2d');
  paintBlade(bladeContext, raster, appearance);
  const image = bladeContext.getImageData(0, 0, raster.width, raster.height);
  shadeBlade(image.data, blade, raster, light, appearance);
  bladeContext.putImageData(image, 0, 0);
  context.scale(1 / pxPerUnit, 1 / pxPerUnit);
  context.drawImage(canvas, -raster.origin.x, -raster.origin.y);
}

/** Darkens whatever is already drawn under the blade, and leaves the transparent background clear. */
function drawContactShadow(context: SKRSContext2D, blade: Blade): void {
  const { pxPerUnit, light } = getLocalView(context);
  context.save();
  context.globalCompositeOperation = 'source-atop';
  context.filter = `blur(${(pxPerUnit * 0.012).toFixed(2)}px)`;
  context.translate(-light.x * 0.016, -light.y * 0.016);
  fillPolygon(
    context,
    blade.outline.filter((_, index) => index % 6 === 0),
    'rgba(14,28,16,0.42)',
  );
  context.restore();
}

/** Shades a stalk as a cylinder, with narrower and lighter ribbons towards the light. */
export function drawStalk(
  context: SKRSContext2D,
  { points, startWidthMm, endWidthMm, flare, color }: Stalk,
): void {
  const { pxPerUnit, light } = getLocalView(context);
  const flareStart = Math.max(0.3, 1 - (endWidthMm * 4) / getDistance(points[0]!, points.at(-1)!));
  const layerCount = clamp(Math.round(endWidthMm * pxPerUnit * 0.5), 2, 9);
  for (let layer = 0; layer < layerCount; layer++) {
    const inset = layer / layerCount;
    const shift = startWidthMm * 0.24 * inset;
    const ribbon = createRibbon(
      points.map(({ x, y }) => ({ x: x + light.x * shift, y: y + light.y * shift })),
      (fraction) =>
        (1 - inset) *
        lerp(startWidthMm, endWidthMm, fraction) *
        (1 + flare * smoothstep(flareStart, 1.04, fraction)),
    );
    const shade = scaleColor(color, lerp(0.56, 1.08, Math.min(1, inset * 1.6) ** 0.7));
    fillPolygon(context, ribbon, formatColor(mixColors(shade, STALK_HIGHLIGHT_COLOR, 0.36 * inset ** 4)));
  }
}

function drawGland(
  context: SKRSContext2D,
  { center, radiusMm }: LeafModel['glands'][number],
  color: Rgb,
): void {
  const { light } = getLocalView(context);
  const [highlightX, highlightY] = [center.x + light.x * radiusMm * 0.4, center.y + light.y * radiusMm * 0.4];
  const gradient = context.createRadialGradient(
    highlightX,
    highlightY,
    0,
    center.x,
    center.y,
    radiusMm * 1.3,
  );
  gradient.addColorStop(0, formatColor(mixColors(color, STALK_HIGHLIGHT_COLOR, 0.55)));
  gradient.addColorStop(0.35, formatColor(color));
  gradient.addColorStop(1, formatColor(scaleColor(color, 0.5)));
  context.fillStyle = gradient;
  context.beginPath();
  context.ellipse(center.x, center.y, radiusMm, radiusMm * 1.3, 0, 0, 2 * Math.PI);
  context.fill();
}

/** Draws a leaf under the context's current transform, whose unit must be one millimetre. */
export function drawLeaf(context: SKRSContext2D, model: LeafModel, appearance: LeafAppearance): void {
  for (const stalk of model.stalks) drawStalk(context, stalk);
  for (const placed of model.blades) {
    const face = placed.isReversed ? 'underside' : appearance.face;
    const color = scaleColor(
      placed.isReversed ? parseHexColor(appearance.traits.colors.underside) : appearance.color,
      model.blades.length > 1 ? appearance.random.range(0.94, 1.06) : 1,
    );
    context.save();
    applyPlacement(context, placed);
    if (appearance.contourOpacity > 0) drawContactShadow(context, placed.blade);
    drawBlade(context, placed.blade, { ...appearance, face, color });
    context.restore();
  }
  for (const gland of model.glands) drawGland(context, gland, parseHexColor(appearance.traits.petiole.color));
}
