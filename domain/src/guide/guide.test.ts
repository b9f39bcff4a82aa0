import { describe, expect, it } from 'vitest';
import diseases from '../../data/diseases.json';
import guide from '../../data/guide.json';
import { getGenus, getSpecies, getSpeciesParts, isPoisonous, SPECIES } from '../catalogue/index.ts';
import { guideEntrySchema } from './guideEntrySchema.ts';
import { getDiseases, getGuideEntry, getMonthlyTrees, isCommon, splitParagraphs } from './index.ts';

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
    expect(Object.keys(entry.partNotes).toSorted()).toEqual(
      getSpeciesParts(species)
        .filter((part) => part !== 'tree')
        .toSorted(),
    );
    expect(entry.fieldMarks[0]).toMatch(/leaf|leaves|needle|spray|shoot/i);
    for (const months of [entry.floweringMonths, entry.fruitingMonths, entry.persistentFruitMonths ?? []]) {
      expect(months).toEqual([...new Set(months)].toSorted((left, right) => left - right));
    }
    expect(findDuplicates([...entry.fruitingMonths, ...(entry.persistentFruitMonths ?? [])])).toEqual([]);
    const seasonalFeatures = entry.seasonalFeatures ?? [];
    expect(findDuplicates(seasonalFeatures.flatMap(({ months }) => months))).toEqual([]);
    expect(getSpeciesParts(species)).toEqual(
      expect.arrayContaining(seasonalFeatures.map(({ part }) => part)),
    );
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

  it('shows fruit in January for ash, alder, larch and every tree whose text says that it lasts the winter', () => {
    const persistencePattern =
      /\b(cones?|keys|pods?|berries|fruit spikes|seed heads)\b[^.;]*\b((through(out)?|all) (the )?winter|all year|for (several )?years)/i;
    const speciesIds = Object.entries(guide)
      .filter(([, { description, fieldMarks, partNotes }]) =>
        persistencePattern.test([description, ...fieldMarks, ...Object.values(partNotes)].join(' ')),
      )
      .map(([id]) => id);
    expect(speciesIds).toEqual(expect.arrayContaining(['alnus-glutinosa', 'larix-decidua']));
    const blankIds = [...speciesIds, 'fraxinus-excelsior'].filter((id) => {
      const { fruitingMonths, persistentFruitMonths = [] } = getGuideEntry(id);
      return ![...fruitingMonths, ...persistentFruitMonths].includes(1);
    });
    expect(blankIds).toEqual([]);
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

describe('getDiseases', () => {
  it.each([
    ['fraxinus-excelsior', 'Ash dieback'],
    ['quercus-robur', 'Acute oak decline'],
    ['quercus-cerris', 'Oak processionary moth'],
    ['aesculus-hippocastanum', 'Bleeding canker'],
    ['larix-kaempferi', 'Phytophthora ramorum'],
    ['castanea-sativa', 'Phytophthora ramorum'],
    ['ulmus-glabra', 'Dutch elm disease'],
  ])('lists for %s: %s', (speciesId, name) => {
    expect(getDiseases(getSpecies(speciesId)).filter((disease) => disease.name.includes(name))).toHaveLength(
      1,
    );
  });

  it('has only hosts that are in the catalogue', () => {
    const knownHosts = SPECIES.flatMap((species) => [species.id, getGenus(species)]);
    expect(diseases.flatMap(({ hosts }) => hosts).filter((host) => !knownHosts.includes(host))).toEqual([]);
  });
});

describe('getMonthlyTrees', () => {
  const getIds = (month, foundIds = []) =>
    getMonthlyTrees(month, new Set(foundIds)).map(({ species }) => species.id);

  it.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])(
    'has four common trees in month %i, and four more once they are found',
    (month) => {
      const speciesIds = [...getIds(month), ...getIds(month, getIds(month))];
      expect(new Set(speciesIds.filter(isCommon)).size).toBe(8);
    },
  );

  it('names the feature of the month', () => {
    const findElder = (month) => getMonthlyTrees(month, { has: (id) => id !== 'sambucus-nigra' })[0]?.part;
    expect([1, 6, 9].map(findElder)).toEqual([undefined, 'flower', 'fruit']);
  });
});

it('splits every description into short paragraphs of whole sentences', () => {
  for (const { description } of Object.values(guide)) {
    const paragraphs = splitParagraphs(description);
    expect(paragraphs.join(' ')).toBe(description);
    expect(paragraphs.length).toBeGreaterThan(1);
    for (const paragraph of paragraphs) expect(paragraph).toMatch(/^[A-Z'].{20,400}\.$/);
  }
});
