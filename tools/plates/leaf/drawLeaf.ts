import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { parseHexColor, scaleColor } from '../color.ts';
import type { Blade } from './blade.ts';
import { paintBlade } from './bladePigment.ts';
import { rasterizeBlade, type LeafAppearance } from './bladeRaster.ts';
import { shadeBlade } from './bladeShading.ts';
import { applyPlacement, fillPolygon, getLocalView } from './canvasPaths.ts';
import type { LeafModel } from './leafModel.ts';
import { drawGland, drawStalk, drawStalkHairs } from './stalk.ts';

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

/** Draws a leaf under the context's current transform, whose unit must be one millimetre. */
export function drawLeaf(context: SKRSContext2D, model: LeafModel, appearance: LeafAppearance): void {
  for (const stalk of model.stalks) {
    drawStalk(context, stalk);
    if (stalk.isHairy) drawStalkHairs(context, stalk);
  }
  for (const placed of model.blades) {
    const face = placed.isReversed ? 'underside' : appearance.face;
    const color = scaleColor(
      placed.isReversed ? parseHexColor(appearance.traits.colors.underside) : appearance.color,
      model.blades.length > 1 ? appearance.random.sampleRange(0.94, 1.06) : 1,
    );
    context.save();
    applyPlacement(context, placed);
    if (appearance.contourOpacity > 0) drawContactShadow(context, placed.blade);
    drawBlade(context, placed.blade, { ...appearance, face, color });
    context.restore();
  }
  for (const gland of model.glands) drawGland(context, gland, parseHexColor(appearance.traits.petiole.color));
}
