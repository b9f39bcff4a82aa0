import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import { getMidpoint } from '../plates/interpolation.ts';
import { type Specimen } from '../plates/leaf/blade.ts';
import { applyPlacement } from '../plates/leaf/canvasPaths.ts';
import { drawStalk } from '../plates/leaf/stalk.ts';
import { getBounds, movePoint } from '../plates/leaf/polyline.ts';
import { arrangeShoot } from '../plates/leaf/shoot.ts';
import type { Random } from '../plates/random.ts';
import { pickSeasonalColor, renderLeafSubject } from './subjects.ts';

export const BACKDROP_COLORS = ['#16200f', '#25331a', '#3d5226', '#4a4030', '#6f8a48', '#b7cfe8', '#e4eaee'];

/** A leafy twig whose leaves are turned and lit at random. */
export function renderBroadleafSpray(specimen: Specimen, sizePx: number): Canvas {
  const { traits, random } = specimen;
  const color = pickSeasonalColor(traits, random);
  const leaves = (['upper', random.next() < 0.4 ? 'underside' : 'upper'] as const).map((face) =>
    renderLeafSubject(specimen, face, color, sizePx * (traits.leaflets ? 0.52 : 0.42)),
  );
  if (traits.outline === 'scale') return leaves[0]!.canvas;

  const { stem, placements } = arrangeShoot(
    specimen,
    traits.leaflets ? 3 : random.sampleInteger(5, 8) + Math.round(0.8 / traits.widthRatio),
  );
  const reachMm = 1.25 * (getMidpoint(traits.lengthMm) + getMidpoint(traits.petiole.lengthMm));
  const bounds = getBounds([
    ...stem.points,
    ...placements.map(({ origin, heading }) => movePoint(origin, heading, reachMm)),
  ]);
  const pxPerMm = sizePx / Math.max(bounds.width, bounds.height);
  const canvas = createCanvas(sizePx, sizePx);
  const context = canvas.getContext('2d');
  context.setTransform(pxPerMm, 0, 0, -pxPerMm, sizePx / 2, sizePx / 2);
  context.translate(-bounds.minX - bounds.width / 2, -bounds.minY - bounds.height / 2);
  drawStalk(context, stem);
  for (const placement of placements) {
    const leaf = leaves[random.next() < 0.7 ? 0 : 1]!;
    const mmPerPx = (reachMm * 0.82) / leaf.canvas.height;
    context.save();
    applyPlacement(context, placement);
    context.transform(
      random.pickItem([-1, 1]) * random.sampleRange(0.6, 1),
      random.sampleJitter(0.25),
      0,
      -random.sampleRange(0.8, 1.05),
      0,
      0,
    );
    context.scale(mmPerPx, mmPerPx);
    context.drawImage(
      tintCanvas(leaf.canvas, random.sampleRange(-0.35, 0.2)),
      -leaf.attachment.x,
      -leaf.attachment.y,
    );
    context.restore();
  }
  return canvas;
}

/** A copy in sunlight (`exposure` up to 1) or in shade (down to -1). */
export function tintCanvas(source: Canvas, exposure: number): Canvas {
  const canvas = createCanvas(source.width, source.height);
  const context = canvas.getContext('2d');
  context.drawImage(source, 0, 0);
  context.globalAlpha = Math.abs(exposure);
  context.globalCompositeOperation = 'source-atop';
  context.fillStyle = exposure > 0 ? '#dcefa8' : '#04100a';
  context.fillRect(0, 0, source.width, source.height);
  return canvas;
}

export function drawSpray(
  context: SKRSContext2D,
  spray: Canvas,
  relativeSize: number,
  scatter: number,
  random: Random,
): void {
  const { width, height } = context.canvas;
  const scale = (relativeSize * Math.max(width, height)) / spray.height;
  context.save();
  context.translate(
    width * (0.5 + random.sampleJitter(scatter)),
    height * (0.5 + random.sampleJitter(scatter)),
  );
  context.rotate(random.sampleJitter(Math.PI));
  context.scale(scale * random.pickItem([-1, 1]) * random.sampleRange(0.8, 1), scale);
  context.drawImage(spray, -spray.width / 2, -spray.height / 2);
  context.restore();
}

/** Sprays in focus, in front of more of the same foliage out of focus. */
export function drawFoliageScene(context: SKRSContext2D, spray: Canvas, random: Random): void {
  const { width, height } = context.canvas;
  const backdrop = createCanvas(width / 2, height / 2);
  const backdropContext = backdrop.getContext('2d');
  const gradient = backdropContext.createLinearGradient(0, 0, random.sampleJitter(width / 2), height / 2);
  for (const offset of [0, 0.5, 1]) gradient.addColorStop(offset, random.pickItem(BACKDROP_COLORS));
  backdropContext.fillStyle = gradient;
  backdropContext.fillRect(0, 0, width, height);
  for (const exposure of [-0.65, 0.25, -0.35]) {
    const layer = tintCanvas(spray, exposure + random.sampleJitter(0.1));
    for (let count = random.sampleInteger(4, 12); count > 0; count--)
      drawSpray(backdropContext, layer, random.sampleRange(0.5, 0.95), 0.55, random);
  }
  context.drawImage(backdrop, 0, 0, width, height);
  context.filter = `blur(${random.sampleRange(0.8, 4).toFixed(1)}px)`;
  context.drawImage(backdrop, 0, 0, width, height);
  context.filter = 'none';

  const size = random.sampleRange(1, 1.6);
  const shaded = tintCanvas(spray, -0.2);
  for (let count = random.sampleInteger(1, 4); count > 0; count--)
    drawSpray(context, shaded, size * 0.85, 0.55, random);
  context.shadowColor = 'rgba(0,8,0,0.6)';
  context.shadowBlur = 10;
  context.shadowOffsetY = 5;
  drawSpray(context, tintCanvas(spray, random.sampleRange(0, 0.2)), size, 0.1, random);
}
