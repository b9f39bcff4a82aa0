import type { SKRSContext2D } from '@napi-rs/canvas';
import { formatColor, type Rgb } from '../color.ts';
import type { Random } from '../random.ts';
import type { BladeRaster, LeafAppearance } from './bladeRaster.ts';
import { fillPolygon, strokePolylines } from './canvasPaths.ts';
import { movePoint, sampleCurve, type Point } from './polyline.ts';

const CHLOROSIS_COLOR: Rgb = [0.68, 0.64, 0.2];
const NECROSIS_COLOR: Rgb = [0.33, 0.22, 0.1];

function createLesionOutline(center: Point, radius: number, random: Random): Point[] {
  return sampleCurve(10, (fraction) =>
    movePoint(center, fraction * 2 * Math.PI, radius * random.sampleRange(0.65, 1.25)),
  );
}

/** Yellowed patches, fungal spots and insect holes. */
export function paintDamage(
  context: SKRSContext2D,
  { width, height, pxPerUnit, outline }: BladeRaster,
  { damage, random }: LeafAppearance,
): void {
  for (let count = Math.round(damage * random.sampleRange(0, 5)); count > 0; count--) {
    const { x, y } = random.pickItem(outline);
    const color = random.pickItem([CHLOROSIS_COLOR, CHLOROSIS_COLOR, NECROSIS_COLOR]);
    const gradient = context.createRadialGradient(x, y, 0, x, y, pxPerUnit * random.sampleRange(0.06, 0.35));
    gradient.addColorStop(0, formatColor(color, random.sampleRange(0.2, 0.6)));
    gradient.addColorStop(1, formatColor(color, 0));
    context.fillStyle = gradient;
    context.fillRect(0, 0, width, height);
  }
  for (let count = Math.round((damage * random.sampleRange(0, 50) * width) / height); count > 0; count--) {
    const isHole = random.next() < 0.08;
    const center = { x: random.next() * width, y: random.next() * height };
    const radius =
      pxPerUnit * (isHole ? random.sampleRange(0.008, 0.035) : 0.002 + 0.012 * random.next() ** 4);
    const lesion = createLesionOutline(center, radius, random);
    context.globalCompositeOperation = 'source-atop';
    strokePolylines(
      context,
      [lesion],
      pxPerUnit * 0.008,
      formatColor(isHole ? NECROSIS_COLOR : CHLOROSIS_COLOR, isHole ? 0.7 : 0.25),
    );
    if (isHole) context.globalCompositeOperation = 'destination-out';
    fillPolygon(context, lesion, formatColor(NECROSIS_COLOR, isHole ? 1 : 0.7));
  }
}
