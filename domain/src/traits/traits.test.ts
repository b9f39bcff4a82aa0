import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import guide from '../../data/guide.json';
import bark from '../../data/traits/bark.json';
import conifer from '../../data/traits/conifer.json';
import flower from '../../data/traits/flower.json';
import fruit from '../../data/traits/fruit.json';
import habit from '../../data/traits/habit.json';
import leaf from '../../data/traits/leaf.json';
import seed from '../../data/traits/seed.json';
import twig from '../../data/traits/twig.json';
import { SPECIES } from '../catalogue/index.ts';
import { barkTraitsSchema } from './bark.ts';
import { coniferTraitsSchema } from './conifer.ts';
import { flowerTraitsSchema } from './flower.ts';
import { fruitTraitsSchema } from './fruit.ts';
import { getHabitTraits } from './habit/index.ts';
import { habitTraitsSchema } from './habit/schema.ts';
import { getPartTraits, getSpeciesTraits } from './index.ts';
import { leafTraitsSchema } from './leaf.ts';
import { seedTraitsSchema } from './seed.ts';
import { twigTraitsSchema } from './twig.ts';

const BROADLEAVES = SPECIES.filter(({ group }) => group === 'broadleaf');
const CONIFERS = SPECIES.filter(({ group }) => group === 'conifer');

describe.each([
  ['leaf', leaf, leafTraitsSchema, BROADLEAVES],
  ['flower', flower, flowerTraitsSchema, BROADLEAVES],
  ['twig', twig, twigTraitsSchema, BROADLEAVES],
  ['fruit', fruit, fruitTraitsSchema, BROADLEAVES],
  ['seed', seed, seedTraitsSchema, BROADLEAVES],
  ['conifer', conifer, coniferTraitsSchema, CONIFERS],
  ['bark', bark, barkTraitsSchema, SPECIES],
])('traits/%s.json', (part, records, schema, expectedSpecies) => {
  it('has a record for exactly the species with that part', () => {
    expect(Object.keys(records).toSorted()).toEqual(expectedSpecies.map(({ id }) => id).toSorted());
  });

  it('matches its schema without defaults or transforms', () => {
    expect(z.record(z.string(), schema).parse(records)).toEqual(records);
  });

  it('has no two identical records', () => {
    expect(new Set(Object.values(records).map((record) => JSON.stringify(record))).size).toBe(
      expectedSpecies.length,
    );
  });

  it('is joined into the species record', () => {
    for (const { id } of SPECIES) expect(getSpeciesTraits(id)[part]).toEqual(records[id]);
  });
});

describe('traits/habit.json', () => {
  it('has a distinct, valid record for every species', () => {
    expect(z.record(z.enum(SPECIES.map(({ id }) => id)), habitTraitsSchema).parse(habit)).toEqual(habit);
    expect(new Set(Object.values(habit).map((record) => JSON.stringify(record))).size).toBe(SPECIES.length);
  });

  it('describes trees between half and all of the height that the guide gives', () => {
    for (const { id } of SPECIES) {
      const ratio = getHabitTraits(id).heightM / guide[id].maxHeightM;
      expect(ratio, id).toBeGreaterThanOrEqual(0.5);
      expect(ratio, id).toBeLessThanOrEqual(1);
    }
  });
});

describe('getPartTraits', () => {
  it('agrees with the catalogue about which conifers have scale leaves', () => {
    const scaleConifers = CONIFERS.filter(
      ({ id }) => getPartTraits(id, 'conifer').foliage.arrangement === 'scales',
    );
    expect(scaleConifers).toEqual(CONIFERS.filter(({ leafType }) => leafType === 'scale'));
  });

  it('names the species and file when a record is missing', () => {
    expect(() => getPartTraits('pinus-sylvestris', 'leaf')).toThrow(
      '"pinus-sylvestris" has no record in traits/leaf.json',
    );
  });
});
