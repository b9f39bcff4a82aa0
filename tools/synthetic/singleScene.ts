import type { SKRSContext2D } from '@napi-rs/canvas';
import { applyPlacement } from '../plates/leaf/canvasPaths.ts';
import { getBounds, ORIGIN, transformPoints } from '../plates/leaf/polyline.ts';
import type { Random } from '../plates/random.ts';
import { drawHand } from './hand.ts';
import type { Subject } from './subjects.ts';
import { drawSurface, type Surface } from './surfaces.ts';

export function drawBackground(context: SKRSContext2D, setting: Surface | 'hand', random: Random): void {
  drawSurface(context, setting === 'hand' ? random.pick(['grass', 'pavement'] as const) : setting, random);
  if (setting !== 'hand') return;
  const { width, height } = context.canvas;
  context.save();
  context.filter = `blur(${random.range(1, 3).toFixed(1)}px)`;
  context.drawImage(context.canvas, 0, 0);
  context.filter = 'none';
  context.translate(width / 2, height / 2);
  context.rotate(Math.PI + random.jitter(1.4));
  drawHand(context, Math.max(width, height) * random.range(1.45, 1.9), random);
  context.restore();
}

/** One picked leaf or spray, with its shadow on the background. */
export function drawSubject(context: SKRSContext2D, subject: Subject, random: Random): void {
  const { width, height } = context.canvas;
  context.save();
  // People mostly align a leaf with the frame.
  const heading =
    random.next() < 0.6
      ? random.pick([0, 0, 0, Math.PI]) + (width > height ? Math.PI / 2 : 0) + random.jitter(0.35)
      : random.jitter(Math.PI);
  const bounds = getBounds(transformPoints(subject.silhouette, { origin: ORIGIN, heading, scale: 1 }));
  const scale = Math.min(width / bounds.width, height / bounds.height) * random.range(0.62, 0.97);
  const origin = {
    x: (width - bounds.width * scale) * random.range(0.3, 0.7) - bounds.minX * scale - width / 2,
    y: (height - bounds.height * scale) * random.range(0.3, 0.7) - bounds.minY * scale - height / 2,
  };
  context.transform(
    random.range(0.92, 1),
    random.jitter(0.05),
    random.jitter(0.05),
    random.range(0.92, 1),
    width / 2,
    height / 2,
  );
  applyPlacement(context, { origin, heading, scale });
  context.shadowColor = `rgba(10,10,16,${random.range(0.05, 0.55).toFixed(2)})`;
  context.shadowBlur = random.range(2, 12);
  context.shadowOffsetX = random.jitter(5);
  context.shadowOffsetY = random.range(-2, 6);
  context.drawImage(subject.canvas, 0, 0);
  context.restore();
}
