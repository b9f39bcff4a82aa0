import { getSpecies, SPECIES } from '@leafmark/domain/catalogue';
import { getPartTraits } from '@leafmark/domain/traits';
import { describe, expect, it } from 'vitest';
import { createRandom } from '../random.ts';
import { measureBounds, measureExtent, Scene } from '../scene/index.ts';
import { createTwigContext } from '../twig/context.ts';
import { addFloret, getFloretWidth } from './floret.ts';
import { renderFlowerPlate } from './index.ts';
import { addInflorescence } from './spray.ts';

const createContext = (speciesId) => createTwigContext(new Scene(), speciesId, createRandom(speciesId));

const renderFlower = (speciesId, seed = 1) =>
  renderFlowerPlate({ species: getSpecies(speciesId), seed, sizePx: 96 });

describe('flowers', { timeout: 30_000 }, () => {
  it.each([
    ['corylus-avellana', 'hangs', -1],
    ['laburnum-anagyroides', 'hangs', -1],
    ['aesculus-hippocastanum', 'stands', 1],
  ])('the inflorescence of %s %s at the length in its traits', (speciesId, _posture, expectedSign) => {
    const context = createContext(speciesId);
    const [inflorescence] = getPartTraits(speciesId, 'flower').inflorescences;
    addInflorescence(context, inflorescence, { position: [0, 0, 0], direction: [0.8, 0.6, 0] }, 1000);
    const { min, max } = measureBounds(context.scene);
    const reachMm = expectedSign > 0 ? max[1] : -min[1];
    expect(Math.abs(reachMm / (inflorescence.peduncleMm + inflorescence.lengthMm) - 1)).toBeLessThan(0.3);
  });

  it('draws every petalled floret near the width by which clusters space it', () => {
    for (const { id } of SPECIES.filter(({ group }) => group === 'broadleaf')) {
      for (const { floret } of getPartTraits(id, 'flower').inflorescences.filter(
        ({ floret }) => floret?.petals,
      )) {
        const context = createContext(id);
        addFloret(context, { ...floret, stamens: undefined }, 0);
        const sizeRatio = measureExtent(context.scene) / getFloretWidth(floret);
        expect(sizeRatio, id).toBeGreaterThan(0.6);
        expect(sizeRatio, id).toBeLessThan(1.6);
      }
    }
  });

  it('magnifies the female flower of a hazel but not a magnolia', async () => {
    const hazel = await renderFlower('corylus-avellana');
    expect(hazel.insetScales).toHaveLength(1);
    expect(hazel.insetScales[0].pxPerMm).toBeGreaterThan(hazel.pxPerMm * 2);
    expect((await renderFlower('magnolia-soulangeana')).insetScales).toEqual([]);
  });

  it('repeats its pixels for one seed and varies them for another', async () => {
    const [first, repeat, other] = await Promise.all(
      [1, 1, 2].map(async (seed) => Buffer.from((await renderFlower('magnolia-soulangeana', seed)).pixels)),
    );
    expect(first.equals(repeat)).toBe(true);
    expect(first.equals(other)).toBe(false);
  });
});
