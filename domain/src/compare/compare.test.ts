import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SPECIES } from '../catalogue/index.ts';
import { compareSpecies, replaceSpecies } from './index.ts';

const getDifferences = (speciesIds, part) =>
  compareSpecies(speciesIds).find(({ parts }) => parts[0] === part).differences;

const findRow = (speciesIds, part, topic) =>
  getDifferences(speciesIds, part).find((row) => row.topic === topic);

it('finds the classic differences between the two native oaks', () => {
  const oakIds = ['quercus-robur', 'quercus-petraea'];
  expect(getDifferences(oakIds, 'leaf')).toContainEqual({
    topic: 'Base',
    values: ['Two little ears', 'Tapering'],
    otherValues: expect.anything(),
  });
  expect(getDifferences(oakIds, 'petiole')).toContainEqual({
    topic: 'Leaf stalk',
    values: ['Shorter', 'Longer'],
  });
  expect(getDifferences(oakIds, 'fruit')).toEqual([{ topic: 'Stalk', values: ['Longer', 'Shorter'] }]);
});

it('omits a character when one species also has the other’s form', () => {
  // The upper leaves of a holly are as smooth-edged as a bay's.
  expect(
    getDifferences(['ilex-aquifolium', 'laurus-nobilis'], 'leaf').map(({ topic }) => topic),
  ).not.toContain('Edge');
});

it('gives the whole range of leaflets, and only where two ranges do not overlap', () => {
  expect(findRow(['sorbus-aucuparia', 'sambucus-nigra'], 'leaf', 'Leaflet count').values).toEqual([
    '11 to 17',
    '5 to 7',
  ]);
  expect(findRow(['sorbus-aucuparia', 'fraxinus-excelsior'], 'leaf', 'Leaflet count')).toBeUndefined();
});

it('lists the other forms of a variable character', () => {
  expect(findRow(['salix-cinerea', 'salix-viminalis'], 'leaf', 'Tip').otherValues[0]).toContainEqual(
    expect.stringMatching(/blunt/i),
  );
});

it.each([
  ['sorbus-aucuparia', 'sambucus-nigra', ['Red', 'Black']],
  // Wayfaring tree's berries are red before they are black, and plums come in every colour.
  ['viburnum-lantana', 'viburnum-opulus', undefined],
  ['prunus-domestica', 'cydonia-oblonga', undefined],
])('gives the fruit colours of %s and %s as %j', (firstId, secondId, expectedValues) => {
  expect(findRow([firstId, secondId], 'fruit', 'Colour')?.values).toEqual(expectedValues);
});

it.each([
  ['syringa-vulgaris', 'fruit', 'Green'],
  ['rhus-typhina', 'fruit', 'Fleshy'],
  ['hippophae-rhamnoides', 'flower', 'Flowers with petals'],
])('never describes %s’s %s as %j', (speciesId, part, wrongValue) => {
  const values = SPECIES.flatMap(({ id }) =>
    getDifferences([speciesId, id], part).map(({ values }) => values[0]),
  );
  expect(values).not.toContain(wrongValue);
});

it('pairs the equivalent parts of a broadleaf and a conifer', () => {
  expect(compareSpecies(['alnus-glutinosa', 'pinus-sylvestris']).map(({ parts }) => parts.join())).toEqual([
    'leaf,needle',
    'fruit,cone',
    'bark,bark',
    'flower,flower',
    'seed,seed',
  ]);
});

it('is symmetric, has unique topics and finds no difference between a species and itself', () => {
  const idArbitrary = fc.constantFrom(...SPECIES.map(({ id }) => id));
  const getValues = (speciesIds) =>
    compareSpecies(speciesIds).flatMap(({ differences }) => differences.map(({ values }) => values));
  fc.assert(
    fc.property(idArbitrary, idArbitrary, (firstId, secondId) => {
      expect(getValues([firstId, secondId])).toEqual(
        getValues([secondId, firstId]).map((values) => values.toReversed()),
      );
      expect(getValues([firstId, firstId])).toEqual([]);
      for (const { differences } of compareSpecies([firstId, secondId]))
        expect(new Set(differences.map(({ topic }) => topic)).size).toBe(differences.length);
    }),
    { seed: 6, numRuns: 200 },
  );
});

it('replaces one species, or exchanges the two rather than showing one twice', () => {
  expect(replaceSpecies(['a', 'b'], 1, 'c')).toEqual(['a', 'c']);
  expect(replaceSpecies(['a', 'b'], 0, 'b')).toEqual(['b', 'a']);
});
