import type { SKRSContext2D } from '@napi-rs/canvas';
import { applyPlacement } from '../plates/leaf/canvasPaths.ts';
import { getBounds, ORIGIN, transformPoints } from '../plates/leaf/polyline.ts';
import type { Random } from '../plates/random.ts';
import { drawHand } from './hand.ts';
import type { Subject } from './subjects.ts';
import { drawSurface, type Surface } from './surfaces.ts';

export function drawBackground(context: SKRSContext2D, setting: Surface | 'hand', random: Random): void {
  drawSurface(
    context,
    setting === 'hand' ? random.pickItem(['grass', 'pavement'] as const) : setting,
    random,
  );
  if (setting !== 'hand') return;
  const { width, height } = context.canvas;
  context.save();
  context.filter = `blur(${random.sampleRange(1, 3).toFixed(1)}px)`;
  context.drawImage(context.canvas, 0, 0);
  context.filter = 'none';
  context.translate(width / 2, height / 2);
  context.rotate(Math.PI + random.sampleJitter(1.4));
  drawHand(context, Math.max(width, height) * random.sampleRange(1.45, 1.9), random);
  context.restore();
}

/** One picked leaf or spray, with its shadow on the background. */
export function drawSubject(context: SKRSContext2D, subject: Subject, random: Random): void {
  const { width, height } = context.canvas;
  context.save();
  // People mostly align a leaf with the frame.
  const heading =
    random.next() < 0.6
      ? random.pickItem([0, 0, 0, Math.PI]) + (width > height ? Math.PI / 2 : 0) + random.sampleJitter(0.35)
      : random.sampleJitter(Math.PI);
  const bounds = getBounds(transformPoints(subject.silhouette, { origin: ORIGIN, heading, scale: 1 }));
  const scale = Math.min(width / bounds.width, height / bounds.height) * random.sampleRange(0.62, 0.97);
  const origin = {
    x: (width - bounds.width * scale) * random.sampleRange(0.3, 0.7) - bounds.minX * scale - width / 2,
    y: (height - bounds.height * scale) * random.sampleRange(0.3, 0.7) - bounds.minY * scale - height / 2,
  };
  context.transform(
    random.sampleRange(0.92, 1),
    random.sampleJitter(0.05),
    random.sampleJitter(0.05),
    random.sampleRange(0.92, 1),
    width / 2,
    height / 2,
  );
  applyPlacement(context, { origin, heading, scale });
  context.shadowColor = `rgba(10,10,16,${random.sampleRange(0.05, 0.55).toFixed(2)})`;
  context.shadowBlur = random.sampleRange(2, 12);
  context.shadowOffsetX = random.sampleJitter(5);
  context.shadowOffsetY = random.sampleRange(-2, 6);
  context.drawImage(subject.canvas, 0, 0);
  context.restore();
}
