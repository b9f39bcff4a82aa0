import { getSpecies } from '@leafmark/domain/catalogue';
import { describe, expect, it } from 'vitest';
import { renderLeafPlate } from './index.ts';
import { renderLeafTexture } from './texture.ts';

function renderPlate(speciesId, seed) {
  return renderLeafPlate({ species: getSpecies(speciesId), seed, sizePx: 120 });
}

function getMeanGreen({ pixels }) {
  const values = pixels.filter((_, index) => index % 4 === 1 && pixels[index + 2] === 255);
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

describe('renderLeafPlate', { timeout: 30_000 }, () => {
  it('gives identical pixels for one seed and different pixels for another', async () => {
    const [first, repeated, other] = await Promise.all(
      [1, 1, 2].map((seed) => renderPlate('quercus-robur', seed)),
    );
    expect(Buffer.compare(first.pixels, repeated.pixels)).toBe(0);
    expect(Buffer.compare(first.pixels, other.pixels)).not.toBe(0);
  });

  it('gives the magnified leaflet of a pinnate leaf its own scale', async () => {
    const { pxPerMm, insetScales } = await renderPlate('sorbus-aucuparia', 1);
    expect(insetScales).toHaveLength(1);
    expect(insetScales[0].pxPerMm).toBeGreaterThan(pxPerMm * 1.5);
  });
});

describe('renderLeafTexture', () => {
  it('draws the whitebeam much paler beneath', () => {
    const request = { speciesId: 'sorbus-aria', seed: 1, sizePx: 100 };
    const upper = getMeanGreen(renderLeafTexture({ ...request, face: 'upper' }));
    expect(getMeanGreen(renderLeafTexture({ ...request, face: 'underside' }))).toBeGreaterThan(upper + 60);
  });
});
