import { describe, expect, it } from 'vitest';
import guide from '../../data/guide.json';
import { getGenus, getSpecies, getSpeciesParts, isPoisonous, SPECIES } from '../catalogue/index.ts';
import { guideEntrySchema } from './guideEntrySchema.ts';
import { getGuideEntry } from './index.ts';

const TOXIC_GENERA = [
  'Aesculus',
  'Buxus',
  'Euonymus',
  'Frangula',
  'Ginkgo',
  'Ilex',
  'Juglans',
  'Laburnum',
  'Ligustrum',
  'Prunus',
  'Quercus',
  'Rhamnus',
  'Robinia',
  'Sambucus',
  'Taxus',
  'Viburnum',
];
const TOXIC_SPECIES_IDS = ['acer-negundo', 'acer-pseudoplatanus', 'acer-rubrum', 'ficus-carica'];
const FOOD_PATTERN =
  /\b(eat\w*|edible|tast\w+|delicious|flavour\w*|cook\w*|roast\w*|recipes?|culinary|jams|gin|cordial|syrup|tea)\b/i;

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('guide data', () => {
  it('has an entry for exactly the catalogue species', () => {
    expect(Object.keys(guide).toSorted()).toEqual(SPECIES.map(({ id }) => id).toSorted());
  });

  it.each(SPECIES)('has a complete entry for $id', (species) => {
    const entry = guideEntrySchema.parse(guide[species.id]);
    const wordCount = entry.description.split(/\s+/).length;

    expect(wordCount).toBeGreaterThanOrEqual(80);
    expect(wordCount).toBeLessThanOrEqual(150);
    expect(Object.keys(entry.partNotes).toSorted()).toEqual(getSpeciesParts(species).toSorted());
    expect(entry.fieldMarks[0]).toMatch(/leaf|leaves|needle|spray|shoot/i);
    for (const months of [entry.floweringMonths, entry.fruitingMonths]) {
      expect(months).toEqual([...new Set(months)].toSorted((left, right) => left - right));
    }
  });

  it('repeats no sentence between descriptions', () => {
    const sentences = Object.values(guide).flatMap(({ description }) => description.split(/(?<=\.) /));
    expect(findDuplicates(sentences)).toEqual([]);
  });

  it('stores each look-alike pair once and names both species in its difference', () => {
    const pairs = Object.entries(guide).flatMap(([id, { lookAlikes }]) =>
      lookAlikes.map(({ speciesId, difference }) => ({ speciesIds: [id, speciesId].toSorted(), difference })),
    );

    expect(findDuplicates(pairs.map(({ speciesIds }) => speciesIds.join()))).toEqual([]);
    for (const { speciesIds, difference } of pairs) {
      expect(findDuplicates(speciesIds)).toEqual([]);
      for (const speciesId of speciesIds) {
        expect(difference.toLowerCase()).toContain(getSpecies(speciesId).commonName.toLowerCase());
      }
    }
  });

  it('has a warning for each species known to be toxic', () => {
    const toxicIds = SPECIES.filter((species) => TOXIC_GENERA.includes(getGenus(species))).map(
      ({ id }) => id,
    );
    expect([...toxicIds, ...TOXIC_SPECIES_IDS].filter((id) => !getGuideEntry(id).warning)).toEqual([]);
  });

  it('explains each toxicity grade with a warning', () => {
    expect(SPECIES.filter(({ id, toxicity }) => toxicity && !getGuideEntry(id).warning)).toEqual([]);
  });

  it('grades each warning that mentions poisoning people', () => {
    const ungradedWarnings = SPECIES.filter(({ toxicity }) => !toxicity || toxicity === 'animals').map(
      ({ id }) => getGuideEntry(id).warning ?? '',
    );
    expect(ungradedWarnings.filter((warning) => /(poison(ous to)?|deadly to) people/.test(warning))).toEqual(
      [],
    );
  });

  it.each([
    ['taxus-baccata', true],
    ['aesculus-hippocastanum', true],
    ['prunus-laurocerasus', true],
    ['castanea-sativa', false],
    ['platanus-hispanica', false],
    ['malus-domestica', false],
  ])('marks %s as poisonous: %s', (speciesId, expected) => {
    expect(isPoisonous(getSpecies(speciesId))).toBe(expected);
  });

  it('uses no food vocabulary', () => {
    expect(FOOD_PATTERN.exec(JSON.stringify(guide))?.[0]).toBeUndefined();
  });
});

describe('getGuideEntry', () => {
  it('lists each look-alike pair under both species', () => {
    for (const { id } of SPECIES) {
      for (const { speciesId, difference } of getGuideEntry(id).lookAlikes) {
        expect(getGuideEntry(speciesId).lookAlikes).toContainEqual({ speciesId: id, difference });
      }
    }
  });

  it('sorts same-genus look-alikes first', () => {
    const genera = getGuideEntry('acer-pseudoplatanus').lookAlikes.map(({ speciesId }) =>
      getGenus(getSpecies(speciesId)),
    );
    expect(genera.lastIndexOf('Acer')).toBeLessThan(genera.indexOf('Platanus'));
    expect(genera[0]).toBe('Acer');
  });

  it('returns a stable reference', () => {
    expect(getGuideEntry('quercus-robur')).toBe(getGuideEntry('quercus-robur'));
  });

  it.each(['quercus-alba', 'constructor'])('rejects the unknown id "%s"', (speciesId) => {
    expect(() => getGuideEntry(speciesId)).toThrow(RangeError);
  });
});
