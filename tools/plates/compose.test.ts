import { describe, expect, it } from 'vitest';
import { composePlate } from './compose.ts';
import { selectScaleBar } from './scaleBar.ts';

const SIZE_PX = 600;

function createArtwork(overrides = {}) {
  return { pixels: new Uint8Array(SIZE_PX * SIZE_PX * 4), pxPerMm: 5, ...overrides };
}

/** Returns the horizontal extent of the ink along the main bar's baseline. */
async function measureMainBar(artwork) {
  const plate = await composePlate(artwork, SIZE_PX);
  const strip = await plate
    .extract({ left: 0, top: 574, width: SIZE_PX, height: 4 })
    .greyscale()
    .raw()
    .toBuffer();
  const columns = [...strip].flatMap((value, index) => (value < 190 ? [index % SIZE_PX] : []));
  return { left: Math.min(...columns), right: Math.max(...columns) };
}

describe('selectScaleBar', () => {
  it.each([
    [0.025, '5 m', 125],
    [0.2, '50 cm', 100],
    [0.9, '10 cm', 90],
    [5, '2 cm', 100],
    [13, '1 cm', 130],
    [14, '5 mm', 70],
    [200, '0.5 mm', 100],
  ])('at %d px/mm selects %s', (pxPerMm, text, lengthPx) => {
    expect(selectScaleBar(pxPerMm, 130)).toEqual({ text, lengthPx });
  });
});

describe('composePlate', () => {
  it('draws the bar at the scale of the artwork', async () => {
    const { left, right } = await measureMainBar(createArtwork());
    expect(Math.abs(right - left - 100)).toBeLessThanOrEqual(2);
    expect(right).toBeLessThan(SIZE_PX / 2);
  });

  it('moves the bar away from a subject in the bottom left corner', async () => {
    const artwork = createArtwork();
    for (let y = 500; y < SIZE_PX; y++) artwork.pixels.fill(255, y * SIZE_PX * 4, (y * SIZE_PX + 100) * 4);
    expect((await measureMainBar(artwork)).left).toBeGreaterThan(SIZE_PX / 2);
  });

  it('moves the bar away from the bar of an inset', async () => {
    const artwork = createArtwork({ insetScales: [{ pxPerMm: 30, x: 0.15, y: 0.93 }] });
    expect((await measureMainBar(artwork)).left).toBeGreaterThan(SIZE_PX / 2);
  });
});
