import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createNoiseImage, createPlainImage } from '../../../test/support/apiRequests.ts';
import { INPUT_SIZE_PX, preprocessPhoto } from './preprocess.ts';
import { PhotoDecodeError } from './recognizer.ts';

const INPUT_LENGTH = INPUT_SIZE_PX * INPUT_SIZE_PX * 3;

function drawScene(shapes: string, background = 'white') {
  const svg = `<svg width="800" height="600"><rect width="800" height="600" fill="${background}"/>${shapes}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 });
}

function drawLeaf(centerX: number, centerY: number, radius: number) {
  return `<ellipse cx="${centerX}" cy="${centerY}" rx="${radius}" ry="${radius / 2}" fill="#208020"/>`;
}

/** The green region's size, as fractions of the input's side. */
async function measureLeaf(scene) {
  const pixels = await preprocessPhoto(await scene.toBuffer());
  const columns = new Set();
  const rows = new Set();
  for (let index = 0; index < pixels.length / 3; index++) {
    if (pixels[index * 3 + 1] - pixels[index * 3] < 50) continue;
    columns.add(index % INPUT_SIZE_PX);
    rows.add(Math.floor(index / INPUT_SIZE_PX));
  }
  return { width: columns.size / INPUT_SIZE_PX, height: rows.size / INPUT_SIZE_PX };
}

test.each(['white', 'black', 'hotpink'])('zooms in on a small off-centre leaf on %s', async (background) => {
  const { width, height } = await measureLeaf(drawScene(drawLeaf(150, 450, 70), background));
  expect(width).toBeGreaterThan(0.7);
  expect(width / height).toBeCloseTo(2, 0);
});

test('ignores a speck of dust when zooming', async () => {
  const { width } = await measureLeaf(
    drawScene(`${drawLeaf(200, 400, 130)}<circle cx="740" cy="50" r="2"/>`),
  );
  expect(width).toBeGreaterThan(0.75);
});

test('pads a wide photo instead of cutting off the ends of the leaf', async () => {
  const { width, height } = await measureLeaf(drawScene(drawLeaf(400, 300, 385)));
  expect(width).toBeLessThan(1);
  expect(width / height).toBeCloseTo(2, 1);
});

test('crops wide scenery to a square instead of padding it', async () => {
  const stripes = Array.from(
    { length: 20 },
    (_, index) => `<rect x="${index * 40}" width="20" height="600" fill="#208020"/>`,
  );
  const pixels = await preprocessPhoto(await drawScene(stripes.join('')).toBuffer());
  const topRowReds = pixels.subarray(0, INPUT_SIZE_PX * 3).filter((_level, index) => index % 3 === 0);
  expect(Math.max(...topRowReds) - Math.min(...topRowReds)).toBeGreaterThan(150);
});

test.each([2, 3, 4, 5, 6, 7, 8])('applies EXIF orientation %i', async (orientation) => {
  const scene = drawScene(drawLeaf(250, 200, 200) + drawLeaf(650, 480, 60));
  const tagged = await scene.withMetadata({ orientation }).toBuffer();
  const upright = await sharp(tagged).autoOrient().png().toBuffer();
  expect(Buffer.compare(await preprocessPhoto(tagged), await preprocessPhoto(upright))).toBe(0);
});

test('brightens underexposed paper', async () => {
  const pixels = await preprocessPhoto(await drawScene('', '#707070').toBuffer());
  expect(pixels[0]).toBeGreaterThan(220);
});

test('returns an RGB square for any size and colour space', async () => {
  const side = fc.oneof(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 5, max: 1024 }));
  const property = fc.asyncProperty(
    side,
    side,
    fc.constantFrom('srgb', 'b-w', 'cmyk'),
    async (width, height, colorspace) => {
      const photo = await createPlainImage(width, height).toColorspace(colorspace).jpeg().toBuffer();
      expect((await preprocessPhoto(photo)).length).toBe(INPUT_LENGTH);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

test('rejects a truncated JPEG', async () => {
  const photo = await createNoiseImage(200, 200).jpeg().toBuffer();
  await expect(preprocessPhoto(photo.subarray(0, photo.length / 2))).rejects.toThrow(PhotoDecodeError);
});

test('accepts a JPEG that only causes a decoder warning', async () => {
  const photo = await drawScene(drawLeaf(400, 300, 200)).toBuffer();
  const scanOffset = photo.indexOf(Buffer.from([0xff, 0xda]));
  const padded = Buffer.concat([
    photo.subarray(0, scanOffset),
    Buffer.from([1, 2, 3]),
    photo.subarray(scanOffset),
  ]);
  await expect(sharp(padded).raw().toBuffer()).rejects.toThrow('extraneous bytes');
  expect(Buffer.compare(await preprocessPhoto(padded), await preprocessPhoto(photo))).toBe(0);
});

test('returns the requested input size', async () => {
  const photo = await drawScene(drawLeaf(400, 300, 200)).toBuffer();
  expect((await preprocessPhoto(photo, 256)).length).toBe(256 * 256 * 3);
});
