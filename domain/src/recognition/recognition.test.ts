import { expect, it } from 'vitest';
import { getGenus, SPECIES } from '../catalogue/index.ts';
import {
  findProbableGenus,
  formatScore,
  isLowConfidence,
  normalizeCandidates,
  rankSpecies,
} from './index.ts';

const createCandidates = (...pairs) => pairs.map(([speciesId, score]) => ({ speciesId, score }));

it('drops unknown and repeated ids, clamps scores and sorts', () => {
  const candidates = createCandidates(
    ['salix-alba', -1],
    ['unknown', 0.9],
    ['ulmus-minor', 7],
    ['ulmus-minor', 0.2],
  );
  expect(normalizeCandidates(candidates)).toEqual(createCandidates(['ulmus-minor', 1], ['salix-alba', 0]));
});

it('keeps the best five', () => {
  const candidates = SPECIES.slice(0, 8).map(({ id }, index) => ({ speciesId: id, score: index / 10 }));
  expect(normalizeCandidates(candidates).map(({ score }) => score)).toEqual([0.7, 0.6, 0.5, 0.4, 0.3]);
});

it('is low confidence below 0.30 or with no candidates', () => {
  expect(isLowConfidence(createCandidates(['salix-alba', 0.299]))).toBe(true);
  expect(isLowConfidence(createCandidates(['salix-alba', 0.3]))).toBe(false);
  expect(isLowConfidence([])).toBe(true);
});

it('names the genus only when it is probable and the species is not sure', () => {
  const findName = (...pairs) => findProbableGenus(createCandidates(...pairs))?.name;
  expect(findName(['salix-alba', 0.4], ['salix-fragilis', 0.3])).toBe('a willow');
  expect(findName(['salix-alba', 0.9], ['salix-fragilis', 0.05])).toBeUndefined();
  expect(findName(['salix-alba', 0.1], ['salix-fragilis', 0.1])).toBeUndefined();
  expect(findName(['salix-alba', 0.5], ['ulmus-minor', 0.4])).toBeUndefined();
});

it('sums a sure genus over its candidates, even if another genus is second', () => {
  const candidates = createCandidates(
    ['quercus-robur', 0.625],
    ['ulmus-minor', 0.15],
    ['quercus-petraea', 0.125],
    ['quercus-cerris', 0.0625],
  );
  expect(findProbableGenus(candidates)).toEqual({
    name: 'an oak',
    score: 0.8125,
    isSure: true,
    speciesIds: ['quercus-robur', 'quercus-petraea'],
  });
});

it('includes the species after the five candidates in the score of a genus', () => {
  const maples = SPECIES.filter((species) => getGenus(species) === 'Acer').slice(0, 7);
  const scores = Object.fromEntries(maples.map(({ id }) => [id, 0.125]));
  expect(findProbableGenus(rankSpecies([{ scores, otherScore: 0 }]))).toMatchObject({
    name: 'a maple',
    score: 0.875,
    isSure: true,
  });
});

it('has a name for every genus with several species', () => {
  for (const species of SPECIES) {
    const relative = SPECIES.find((other) => other !== species && getGenus(other) === getGenus(species));
    if (relative)
      expect(
        findProbableGenus(createCandidates([species.id, 0.5], [relative.id, 0.4])),
        species.id,
      ).toBeDefined();
  }
});

it.each([
  [0.297, '29%', true],
  [0.3, '30%', false],
  [0.57, '57%', false],
  [0.004, '<1%', true],
])('formats the score %f as %s, in agreement with the low-confidence warning', (score, expected, isLow) => {
  expect(formatScore(score)).toBe(expected);
  expect(isLowConfidence([{ speciesId: 'quercus-robur', score }])).toBe(isLow);
});
