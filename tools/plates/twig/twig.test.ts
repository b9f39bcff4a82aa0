import { getSpecies, SPECIES } from '@leafmark/domain/catalogue';
import { getPartTraits } from '@leafmark/domain/traits';
import { describe, expect, it } from 'vitest';
import { createRandom } from '../random.ts';
import { measureBounds, Scene } from '../scene/index.ts';
import { createShootAxis } from './axis.ts';
import { addBud } from './bud.ts';
import { createTwigContext } from './context.ts';
import { renderTwigPlate } from './index.ts';

const BROADLEAF_IDS = SPECIES.filter(({ group }) => group === 'broadleaf').map(({ id }) => id);

const createContext = (speciesId) => createTwigContext(new Scene(), speciesId, createRandom(speciesId));

const createAxis = (speciesId) =>
  createShootAxis(createContext(speciesId), {
    getPathPoint: (t) => [0, t * 60, 0],
    lengthMm: 60,
    nodePositions: [0.7, 0.3],
  });

describe('twigs', () => {
  it.each([
    ['fagus-sylvatica', 1],
    ['fraxinus-excelsior', 2],
    ['catalpa-bignonioides', 3],
  ])('gives each node of %s %i axils', (speciesId, expectedCount) => {
    expect(createAxis(speciesId).axils.filter(({ nodeIndex }) => nodeIndex === 0)).toHaveLength(
      expectedCount,
    );
  });

  it('bends a zigzag shoot toward each bud and keeps an opposite shoot straight', () => {
    const beech = createAxis('fagus-sylvatica');
    for (const { t, azimuthDeg } of beech.axils)
      expect(beech.getPathPoint(t)[0] * Math.sign(azimuthDeg)).toBeGreaterThan(1);
    expect(createAxis('fraxinus-excelsior').getPathPoint(0.7)[0]).toBeCloseTo(0);
  });

  it('draws every bud at the length in its traits', () => {
    for (const speciesId of BROADLEAF_IDS) {
      const context = createContext(speciesId);
      const { bud } = context.twig;
      addBud(context, { ...bud, surface: 'matt', whiskerMm: undefined, stalkMm: undefined });
      const lengthRatio = measureBounds(context.scene).max[1] / bud.lengthMm;
      expect(Math.abs(lengthRatio - 1), speciesId).toBeLessThan(0.3);
    }
  });

  it('agrees with the leaf traits about which species are opposite', () => {
    const getOppositeIds = (part) =>
      BROADLEAF_IDS.filter((id) => getPartTraits(id, part).arrangement === 'opposite');
    expect(getOppositeIds('twig')).toEqual(getOppositeIds('leaf'));
  });

  it('shows the petiole glands of a cherry at a larger scale than its leaf', async () => {
    const { insetScales } = await renderTwigPlate({
      species: getSpecies('prunus-avium'),
      seed: 1,
      sizePx: 96,
    });
    expect(insetScales).toHaveLength(2);
    expect(insetScales[1].pxPerMm).toBeGreaterThan(insetScales[0].pxPerMm * 2);
  }, 30_000);
});
