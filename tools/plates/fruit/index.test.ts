import { SPECIES } from '@leafmark/domain/catalogue';
import { getPartTraits } from '@leafmark/domain/traits';
import { describe, expect, it } from 'vitest';
import { createRandom } from '../random.ts';
import { getLength, measureBounds, Scene, subtract } from '../scene/index.ts';
import { addSeedBody } from '../seed/body.ts';
import { addCluster } from './cluster.ts';
import { renderFruitPlate } from './index.ts';
import { createFruitModel } from './models.ts';
import { createSpecimen } from './specimen.ts';

const BROADLEAF_IDS = SPECIES.filter(({ group }) => group === 'broadleaf').map(({ id }) => id);
const SPECIES_BY_KIND = [
  ...new Map(
    BROADLEAF_IDS.toSorted()
      .reverse()
      .map((id) => [getPartTraits(id, 'fruit').kind, id]),
  ),
];

const createTestSpecimen = (speciesId) => createSpecimen(speciesId, createRandom(speciesId));

function measurePart(addPart) {
  const scene = new Scene();
  addPart(scene);
  const { min, max } = measureBounds(scene);
  return { widthMm: max[0] - min[0], heightMm: max[1] - min[1] };
}

function measureFruit(speciesId) {
  return measurePart((scene) => createFruitModel(createTestSpecimen(speciesId)).addFruit(scene, 0));
}

function getFruitCenters(speciesId) {
  const specimen = createTestSpecimen(speciesId);
  return addCluster(new Scene(), specimen, createFruitModel(specimen), {
    origin: [0, 0, 0],
    direction: [1, -1, 0],
    obstacles: [],
  });
}

describe('fruit geometry', () => {
  it.each(SPECIES_BY_KIND)('draws a %s (%s) at about its recorded size', (_kind, speciesId) => {
    const { lengthMm, widthMm } = getPartTraits(speciesId, 'fruit');
    const sizeRatio = Math.max(...Object.values(measureFruit(speciesId))) / Math.max(lengthMm, widthMm);
    expect(sizeRatio).toBeGreaterThan(0.8);
    // Spines, horns and the second wing of a pair lie outside the recorded size.
    expect(sizeRatio).toBeLessThan(2.1);
  });

  it('spreads maple wings at each species’ angle', () => {
    const spreads = ['acer-negundo', 'acer-pseudoplatanus', 'acer-platanoides', 'acer-campestre']
      .map(measureFruit)
      .map(({ widthMm, heightMm }) => widthMm / heightMm);
    expect(spreads).toEqual(spreads.toSorted((a, b) => a - b));
    expect(spreads[2]).toBeGreaterThan(spreads[1] * 2);
  });

  it('carries pedunculate oak acorns on a stalk and sessile oak acorns on the twig', () => {
    expect(Math.min(...getFruitCenters('quercus-robur').map(getLength))).toBeGreaterThan(35);
    expect(Math.max(...getFruitCenters('quercus-petraea').map(getLength))).toBeLessThan(15);
  });

  it('keeps the berries of a corymb from intersecting', () => {
    const centers = getFruitCenters('sorbus-aucuparia');
    const distances = centers.flatMap((center, index) =>
      centers.slice(0, index).map((other) => getLength(subtract(center, other))),
    );
    expect(Math.min(...distances)).toBeGreaterThan(getPartTraits('sorbus-aucuparia', 'fruit').widthMm * 0.95);
  });

  it('draws every seed at about its recorded length', () => {
    for (const speciesId of BROADLEAF_IDS) {
      const specimen = createTestSpecimen(speciesId);
      const { lengthMm, beakMm = 0 } = specimen.seed;
      const { heightMm } = measurePart((scene) => addSeedBody(scene, specimen, { segmentCount: 12 }));
      expect(Math.abs(heightMm / (lengthMm + beakMm) - 1), speciesId).toBeLessThan(0.1);
    }
  });
});

describe('renderFruitPlate', () => {
  it('repeats for one seed and varies between seeds', { timeout: 30_000 }, () => {
    const species = SPECIES.find(({ id }) => id === 'juglans-regia');
    const [first, repeated, varied] = [1, 1, 2].map((seed) =>
      Buffer.from(renderFruitPlate({ species, seed, sizePx: 64 }).pixels),
    );
    expect(first.equals(repeated)).toBe(true);
    expect(first.equals(varied)).toBe(false);
  });
});
