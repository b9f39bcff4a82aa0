import { getSpecies } from '@leafmark/domain/catalogue';
import { mean } from 'simple-statistics';
import { describe, expect, it } from 'vitest';
import { renderArtwork } from './registry.ts';

const SIZE_PX = 120;

function renderPart(speciesId, part) {
  return renderArtwork(part, { species: getSpecies(speciesId), seed: 1, sizePx: SIZE_PX });
}

/** Returns the RGBA values of the column at `x`, a fraction of the plate. */
function getColumn({ pixels }, x) {
  return Array.from({ length: SIZE_PX }, (_, row) => {
    const offset = (row * SIZE_PX + Math.round(x * SIZE_PX)) * 4;
    return [...pixels.subarray(offset, offset + 4)];
  });
}

describe('field marks on plates', () => {
  it.each(['fraxinus-excelsior', 'acer-pseudoplatanus'])(
    'shows smooth young bark beside mature %s',
    async (speciesId) => {
      const artwork = await renderPart(speciesId, 'bark');
      const countFissurePixels = (x) =>
        [-3, -2, -1, 0, 1, 2, 3]
          .flatMap((step) => getColumn(artwork, x + step * 0.02))
          .filter(([, green]) => green < 100).length;
      expect(countFissurePixels(0.3)).toBeGreaterThan(8);
      expect(countFissurePixels(0.78)).toBeLessThan(countFissurePixels(0.3) / 4);
    },
  );

  it('shows orange only on the upper trunk of Scots pine', async () => {
    const artwork = await renderPart('pinus-sylvestris', 'bark');
    const getRedExcess = (x) => mean(getColumn(artwork, x).map(([red, , blue]) => red - blue));
    expect(getRedExcess(0.3)).toBeLessThan(45);
    expect(getRedExcess(0.8)).toBeGreaterThan(90);
  });

  it('shows a purple leaf of cherry plum', async () => {
    const column = getColumn(await renderPart('prunus-cerasifera', 'leaf'), 0.65);
    expect(
      column.filter(([red, green, blue, alpha]) => alpha > 200 && red > green && blue > green).length,
    ).toBeGreaterThan(15);
  });
});
