import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getSpecies } from '@leafmark/domain/catalogue';
import { createCanvas, ImageData, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import { PAPER_COLOR } from '../plates/plate.ts';
import { createRandom } from '../plates/random.ts';
import { renderArtwork } from '../plates/registry.ts';

const SIZE_PX = 480;
const WEBP_QUALITY = 72;
const LITTER_LEAF_COUNT = 70;

const outputDirectory = path.join(import.meta.dirname, '../../mobile/assets/help');

async function renderLeaf(speciesId: string): Promise<Canvas> {
  const { pixels } = await renderArtwork('leaf', {
    species: getSpecies(speciesId),
    seed: 1,
    sizePx: SIZE_PX * 2,
  });
  const canvas = createCanvas(SIZE_PX * 2, SIZE_PX * 2);
  canvas.getContext('2d').putImageData(new ImageData(new Uint8ClampedArray(pixels), canvas.width), 0, 0);
  return canvas;
}

/** `x`, `y` and `scale` are fractions of the picture; `angle` is in radians. */
function placeLeaf(context: SKRSContext2D, leaf: Canvas, { x = 0.5, y = 0.5, scale = 0.94, angle = 0 } = {}) {
  const sizePx = SIZE_PX * scale;
  context.save();
  context.translate(x * SIZE_PX, y * SIZE_PX);
  context.rotate(angle);
  context.drawImage(leaf, -sizePx / 2, -sizePx / 2, sizePx, sizePx);
  context.restore();
}

function fillPicture(context: SKRSContext2D, color: string): void {
  context.fillStyle = color;
  context.fillRect(0, 0, SIZE_PX, SIZE_PX);
}

const oak = await renderLeaf('quercus-robur');
const maple = await renderLeaf('acer-platanoides');
const chestnut = await renderLeaf('aesculus-hippocastanum');
const beech = await renderLeaf('fagus-sylvatica');

const PICTURES: Record<string, (context: SKRSContext2D) => void> = {
  'background-good': (context) => placeLeaf(context, oak),
  'background-bad'(context) {
    const random = createRandom('litter');
    fillPicture(context, '#2B3218');
    context.filter = 'drop-shadow(0 2px 4px rgba(0, 0, 0, 0.6))';
    for (let index = 0; index < LITTER_LEAF_COUNT; index += 1) {
      placeLeaf(context, random.pickItem([oak, maple, chestnut, beech]), {
        x: random.next(),
        y: random.next(),
        scale: random.sampleRange(0.3, 0.55),
        angle: random.sampleJitter(Math.PI),
      });
    }
    placeLeaf(context, oak, { scale: 0.75 });
  },
  'distance-good': (context) => placeLeaf(context, maple),
  'distance-bad': (context) => placeLeaf(context, maple, { x: 0.58, y: 0.44, scale: 0.2 }),
  'whole-good': (context) => placeLeaf(context, chestnut),
  'whole-bad': (context) => placeLeaf(context, chestnut, { x: 0.3, y: 1.15, scale: 2.4 }),
  'light-good': (context) => placeLeaf(context, beech),
  'light-bad'(context) {
    context.filter = 'blur(7px)';
    placeLeaf(context, beech);
    context.fillStyle = 'rgba(12, 18, 34, 0.72)';
    context.rotate(0.5);
    context.fillRect(0, SIZE_PX * 0.18, SIZE_PX * 2, SIZE_PX);
  },
};

for (const [name, drawPicture] of Object.entries(PICTURES)) {
  const canvas = createCanvas(SIZE_PX, SIZE_PX);
  const context = canvas.getContext('2d');
  fillPicture(context, PAPER_COLOR);
  drawPicture(context);
  await writeFile(path.join(outputDirectory, `${name}.webp`), await canvas.encode('webp', WEBP_QUALITY));
}
