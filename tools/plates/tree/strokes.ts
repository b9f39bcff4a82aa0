import type { Rgb } from '../color.ts';
import { clamp } from '../interpolation.ts';
import { getTileIndex, GRAIN_TILE, WASH_TILE } from '../scene/pigment.ts';
import type { Vec3 } from '../scene/vector.ts';

/** A tapered line in world coordinates. `wood` is shaded as a cylinder and `leaf` is pointed at both ends. */
export interface Stroke {
  kind: 'wood' | 'leaf' | 'flat';
  start: Vec3;
  end: Vec3;
  startRadiusM: number;
  endRadiusM: number;
  color: Rgb;
  opacity: number;
}

/** The pixel position of a tree's base, and its scale. */
export interface Viewport {
  originX: number;
  originY: number;
  pxPerM: number;
}

/** The view is from slightly above, which opens the ground and level sprays into ellipses. */
const VIEW_SLOPE = 0.07;

export const projectY = (point: Vec3): number => point[1] - point[2] * VIEW_SLOPE;

/** Composites `stroke` over `canvas`, which holds premultiplied RGBA in [0, 1]. */
function paintStroke(canvas: Float32Array, sizePx: number, stroke: Stroke, viewport: Viewport): void {
  const { originX, originY, pxPerM } = viewport;
  const { kind, color, opacity } = stroke;
  const startX = originX + stroke.start[0] * pxPerM;
  const startY = originY - projectY(stroke.start) * pxPerM;
  const endX = originX + stroke.end[0] * pxPerM;
  const endY = originY - projectY(stroke.end) * pxPerM - 1e-4;
  const length = Math.sqrt((endX - startX) ** 2 + (endY - startY) ** 2);
  const axisX = (endX - startX) / length;
  const axisY = (endY - startY) / length;
  const startRadius = stroke.startRadiusM * pxPerM;
  const endRadius = stroke.endRadiusM * pxPerM;
  const padding = Math.max(startRadius, endRadius, 0.5) + 0.5;
  const isCylinder = kind === 'wood' && startRadius > 0.7;
  const left = Math.max(0, Math.ceil(Math.min(startX, endX) - padding));
  const right = Math.min(sizePx - 1, Math.max(startX, endX) + padding);
  const top = Math.max(0, Math.ceil(Math.min(startY, endY) - padding));
  // The ground cuts off the round cap of a trunk.
  const groundY = isCylinder ? originY + stroke.start[2] * VIEW_SLOPE * pxPerM + 1 : Infinity;
  const bottom = Math.min(sizePx - 1, groundY, Math.max(startY, endY) + padding);
  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const along = (x - startX) * axisX + (y - startY) * axisY;
      const across = (y - startY) * axisX - (x - startX) * axisY;
      const t = clamp(along / length);
      // Caps are short on thin lines, whose overlapping joints would otherwise show as dots.
      const overshoot = (along - t * length) * (startRadius < 0.5 ? 2 : 1);
      const radius =
        (startRadius + (endRadius - startRadius) * t) * (kind === 'leaf' ? 0.15 + 3.4 * t * (1 - t) : 1);
      const distance = Math.sqrt(across * across + overshoot * overshoot);
      const alpha = clamp(Math.max(radius, 0.5) + 0.5 - distance) * Math.min(1, 2 * radius) * opacity;
      if (alpha <= 0) continue;
      let tone = 1 + 0.05 * WASH_TILE[getTileIndex(x, y)]!;
      if (isCylinder) {
        const offset = clamp(across / radius, -1, 1);
        const diffuse = 0.62 * offset * (axisY - axisX) + 0.6 * Math.sqrt(1 - offset * offset);
        const furrow =
          GRAIN_TILE[
            getTileIndex(Math.round(across * 1.4 + 200), Math.round((x * Math.abs(axisX) + y) / 4))
          ]!;
        tone *= (0.5 + 0.72 * Math.max(0, diffuse)) * (1 + 0.2 * furrow) * (1 - 0.42 * offset ** 6);
      }
      const index = (y * sizePx + x) * 4;
      canvas[index]! += (color[0] * tone - canvas[index]!) * alpha;
      canvas[index + 1]! += (color[1] * tone - canvas[index + 1]!) * alpha;
      canvas[index + 2]! += (color[2] * tone - canvas[index + 2]!) * alpha;
      canvas[index + 3]! += (1 - canvas[index + 3]!) * alpha;
    }
  }
}

/** Returns `strokes` from back to front, by a bucket sort that keeps the order of near-equal depths. */
export function sortByDepth(strokes: Stroke[], resolutionM: number): Stroke[] {
  const buckets = new Map<number, Stroke[]>();
  for (const stroke of strokes) {
    const key = Math.round((stroke.end[2] + stroke.endRadiusM) / resolutionM);
    const bucket = buckets.get(key);
    if (bucket) bucket.push(stroke);
    else buckets.set(key, [stroke]);
  }
  return [...buckets].sort(([a], [b]) => a - b).flatMap(([, bucket]) => bucket);
}

/** Paints each layer's strokes in order and returns RGBA bytes with straight alpha. */
export function paintLayers(
  layers: { strokes: Stroke[]; viewport: Viewport }[],
  sizePx: number,
): Uint8ClampedArray {
  const canvas = new Float32Array(sizePx * sizePx * 4);
  for (const { strokes, viewport } of layers) {
    for (const stroke of strokes) paintStroke(canvas, sizePx, stroke, viewport);
  }
  const pixels = new Uint8ClampedArray(canvas.length);
  for (let index = 0; index < canvas.length; index += 4) {
    const alpha = canvas[index + 3]!;
    if (alpha === 0) continue;
    for (let channel = 0; channel < 3; channel++)
      pixels[index + channel] = (255 * canvas[index + channel]!) / alpha;
    pixels[index + 3] = 255 * alpha;
  }
  return pixels;
}
