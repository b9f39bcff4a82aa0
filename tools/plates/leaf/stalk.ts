import type { SKRSContext2D } from '@napi-rs/canvas';
import { formatColor, mixColors, scaleColor, type Rgb } from '../color.ts';
import { clamp, lerp, smoothstep } from '../interpolation.ts';
import { createRandom } from '../random.ts';
import { createRibbon, getLocalView, strokePolylines, tracePolylines } from './canvasPaths.ts';
import type { LeafModel, Stalk } from './leafModel.ts';
import { getDistance, getPoseAt, movePoint } from './polyline.ts';

const STALK_HIGHLIGHT_COLOR: Rgb = [0.96, 0.96, 0.8];
const CHLOROPHYLL_COLOR: Rgb = [0.6, 0.7, 0.32];
const SCAR_COLOR: Rgb = [0.42, 0.33, 0.18];
const HAIR_COLOR: Rgb = [0.9, 0.89, 0.8];

/** Shades a stalk as a cylinder, with narrower and lighter ribbons towards the light. */
export function drawStalk(
  context: SKRSContext2D,
  { points, startWidthMm, endWidthMm, flare, color }: Stalk,
): void {
  const { pxPerUnit, light } = getLocalView(context);
  const start = points[0]!;
  const { point: end, heading } = getPoseAt(points, 1);
  const flareStart = Math.max(0.3, 1 - (endWidthMm * 4) / getDistance(start, end));
  const layerCount = clamp(Math.round(endWidthMm * pxPerUnit * 0.5), 2, 9);
  const scarRadiusMm = (endWidthMm * (1 + flare)) / 2;
  context.fillStyle = formatColor(mixColors(scaleColor(color, 0.7), SCAR_COLOR, flare));
  context.beginPath();
  context.ellipse(end.x, end.y, scarRadiusMm, scarRadiusMm * 0.4, -heading, 0, 2 * Math.PI);
  context.fill();

  for (let layer = 0; layer < layerCount; layer++) {
    const inset = layer / layerCount;
    const shift = startWidthMm * 0.24 * inset;
    // A stalk is greener towards the blade.
    const gradient = context.createLinearGradient(start.x, start.y, end.x, end.y);
    for (const [offset, greenness] of [
      [0, 0.3],
      [0.6, 0],
      [1, 0.12],
    ] as const) {
      const shade = scaleColor(
        mixColors(color, CHLOROPHYLL_COLOR, greenness),
        lerp(0.56, 1.08, Math.min(1, inset * 1.6) ** 0.7),
      );
      gradient.addColorStop(offset, formatColor(mixColors(shade, STALK_HIGHLIGHT_COLOR, 0.36 * inset ** 4)));
    }
    const ribbon = createRibbon(
      points.map(({ x, y }) => ({ x: x + light.x * shift, y: y + light.y * shift })),
      (fraction) =>
        (1 - inset) *
        lerp(startWidthMm, endWidthMm, fraction) *
        (1 + flare * smoothstep(flareStart, 1, fraction)),
    );
    tracePolylines(context, [ribbon]);
    context.fillStyle = gradient;
    context.fill();
  }
}

/** Dark hairs show against the paper, and pale ones against the stalk. */
export function drawStalkHairs(context: SKRSContext2D, { points, endWidthMm }: Stalk): void {
  const lengthMm = getDistance(points[0]!, points.at(-1)!);
  const random = createRandom('stalk hairs', lengthMm);
  for (const [tone, rootOffset] of [
    [0.62, 0.42],
    [1, 0.1],
  ] as const) {
    const hairs = Array.from({ length: (16 * lengthMm) / endWidthMm }, () => {
      const { point, heading } = getPoseAt(points, random.next());
      const outward = heading + (random.pickItem([-1, 1]) * Math.PI) / 2;
      const root = movePoint(point, outward, endWidthMm * rootOffset);
      return [
        root,
        movePoint(root, outward + random.sampleJitter(0.6), endWidthMm * random.sampleRange(0.3, 0.85)),
      ];
    });
    strokePolylines(context, hairs, endWidthMm * 0.055, formatColor(scaleColor(HAIR_COLOR, tone), 0.85));
  }
}

export function drawGland(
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
