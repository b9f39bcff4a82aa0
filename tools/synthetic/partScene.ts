import type { Species } from '@leafmark/domain/catalogue';
import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import type { PlateArtwork, PlateRequest } from '../plates/plate.ts';
import type { Random } from '../plates/random.ts';
import { renderArtwork } from '../plates/registry.ts';
import { renderPlate, Scene } from '../plates/scene/index.ts';
import { createTwigContext } from '../plates/twig/context.ts';
import { addWinterTwig } from '../plates/twig/winterTwig.ts';
import { BACKDROP_COLORS, drawSpray, tintCanvas } from './foliageScene.ts';
import { createArtworkCanvas } from './subjects.ts';

/** Values of the dataset manifest's `part` column. */
export type SyntheticPart = 'flower' | 'fruit' | 'cone' | 'bud' | 'bark';

const WINTER_COLORS = ['#3b352b', '#6b6150', '#8c8a74', '#5c6644', '#b9c4cf'];

function renderWinterTwig({ species, sizePx }: PlateRequest, random: Random): PlateArtwork {
  const context = createTwigContext(new Scene(), species.id, random);
  addWinterTwig(context, [random.sampleJitter(0.5), 1, 0]);
  return renderPlate(context.scene, sizePx);
}

export async function renderPartSubject(
  species: Species,
  part: SyntheticPart,
  sizePx: number,
  random: Random,
): Promise<Canvas> {
  const request = { species, sizePx, seed: random.sampleInteger(0, 2 ** 30) };
  const artwork = part === 'bud' ? renderWinterTwig(request, random) : await renderArtwork(part, request);
  return createArtworkCanvas(artwork, sizePx);
}

/** A close-up of `subject`, roughly upright, in front of more of the same tree out of focus. */
export function drawPartScene(
  context: SKRSContext2D,
  subject: Canvas,
  part: SyntheticPart,
  random: Random,
): void {
  const { width, height } = context.canvas;
  const colors = part === 'bud' ? WINTER_COLORS : BACKDROP_COLORS;
  const backdrop = createCanvas(width, height).getContext('2d');
  backdrop.fillStyle = colors[2]!;
  backdrop.fillRect(0, 0, width, height);
  for (let count = 0; count < 60; count++) {
    backdrop.fillStyle = colors[Math.floor(colors.length * random.next() ** 1.5)]!;
    backdrop.beginPath();
    backdrop.arc(random.next() * width, random.next() * height, random.sampleRange(8, 50), 0, 2 * Math.PI);
    backdrop.fill();
  }
  const shaded = tintCanvas(subject, -0.25);
  for (let count = random.sampleInteger(2, 7); count > 0; count--)
    drawSpray(backdrop, shaded, random.sampleRange(0.5, 0.8), 0.55, random);
  context.drawImage(backdrop.canvas, 0, 0);
  context.filter = `blur(${random.sampleRange(4, part === 'bud' ? 16 : 9).toFixed(1)}px)`;
  context.drawImage(backdrop.canvas, 0, 0);
  context.filter = 'none';

  const sidePx = (part === 'bark' ? Math.max : Math.min)(width, height) * random.sampleRange(1.1, 1.35);
  context.save();
  context.translate(width / 2, height / 2 + (part === 'bud' ? (sidePx - Math.min(width, height)) / 2 : 0));
  context.rotate(random.sampleJitter(0.3));
  context.scale(random.pickItem([-1, 1]), 1);
  context.drawImage(subject, -sidePx / 2, -sidePx / 2, sidePx, sidePx);
  context.restore();
}
