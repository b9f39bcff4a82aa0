import { describe, expect, it } from 'vitest';
import { getGenus, isPoisonous, SPECIES } from '../catalogue/index.ts';
import { findQueryPart, INITIALS, searchSpecies } from './index.ts';

const searchNames = (query, filter?) => searchSpecies(query, filter).map(({ commonName }) => commonName);

it.each([
  ['conker', 'aesculus-hippocastanum'],
  ['horse chestnut', 'aesculus-hippocastanum'],
  ['Horse-Chestnut ', 'aesculus-hippocastanum'],
  ['horsechestnut', 'aesculus-hippocastanum'],
  ['mountain ash', 'sorbus-aucuparia'],
  ['sycamor', 'acer-pseudoplatanus'],
  ['sicamore', 'acer-pseudoplatanus'],
  ['ash', 'fraxinus-excelsior'],
  ['Scot’s pine', 'pinus-sylvestris'],
  ['Quércus\u00a0róbur', 'quercus-robur'],
  ['Tilia x europaea', 'tilia-europaea'],
  ['tilia ×europaea', 'tilia-europaea'],
  ['oak, sessile', 'quercus-petraea'],
  ['rowan tree', 'sorbus-aucuparia'],
  ['y', 'taxus-baccata'],
  ['sp', 'euonymus-europaeus'],
  ['ley', 'cupressus-leylandii'],
  ['horse chesnut', 'aesculus-hippocastanum'],
  ['hazle', 'corylus-avellana'],
  ['black buds', 'fraxinus-excelsior'],
  ['buds are black', 'fraxinus-excelsior'],
  ['black bu', 'fraxinus-excelsior'],
  ['sticky buds', 'aesculus-hippocastanum'],
  ['red berries', 'sorbus-aucuparia'],
  ['helicopter', 'acer-pseudoplatanus'],
  ['helicoptor seeds', 'acer-pseudoplatanus'],
  ['red twigs', 'cornus-sanguinea'],
  ['prickly leaves', 'ilex-aquifolium'],
  ['smells of pineapple', 'thuja-plicata'],
])('ranks first for %j the species %s', (query, expectedId) => {
  expect(searchSpecies(query)[0]?.id).toBe(expectedId);
});

it.each([
  ['red berries', ['Holly', 'Hawthorn', 'Yew', 'Guelder rose'], ['Elder', 'Red oak', 'Dogwood']],
  ['sticky buds', ['Black poplar'], ['Red horse chestnut', 'Hazel']],
  ['grey buds', ['Manna ash'], ['Ash', 'Grey alder']],
  ['catkins', ['Hazel', 'Alder', 'Silver birch', 'Goat willow', 'English oak'], ['Ash', 'Rowan']],
  ['helicopter', ['Field maple', 'Ash'], ['Wych elm']],
  ['white bark', ['Silver birch', 'Downy birch', 'White poplar'], ['White willow', 'Whitebeam']],
  ['a tree with a white trunk', ['Silver birch'], ['White willow']],
  ['Cherries', ['Wild cherry', 'Bird cherry', 'Japanese cherry'], ['Turkey oak']],
  ['thorn', ['Hawthorn', 'Blackthorn', 'False acacia'], ['Quince']],
  ['thorns and red berries', ['Hawthorn'], ['Blackthorn', 'Rowan']],
  ['evergreen, red berries', ['Holly', 'Yew'], ['Rowan']],
  ['heart-shaped leaves', ['Common lime', 'Lilac'], ['Beech']],
  ['leaves white underneath', ['Whitebeam', 'White poplar'], ['Beech']],
  ['purple leaves', ['Beech', 'Cherry plum'], ['Purple willow']],
  ['pink blossom', ['Japanese cherry'], ['Elder']],
  ['needles in pairs', ['Scots pine'], ['Weymouth pine', 'Norway spruce']],
  ['5 needles', ['Weymouth pine', 'Bhutan pine'], ['Scots pine', 'Yew']],
  ['deciduous conifers', ['European larch', 'Dawn redwood'], ['Yew', 'Alder']],
])('finds for %j the trees %j and not %j', (query, expectedNames, excludedNames) => {
  const names = searchNames(query);
  expect(names).toEqual(expect.arrayContaining(expectedNames));
  expect(names.filter((name) => excludedNames.includes(name))).toEqual([]);
});

it('finds exactly the conifers, and exactly the species marked as poisonous', () => {
  expect(new Set(searchSpecies('conifer'))).toEqual(
    new Set(SPECIES.filter(({ group }) => group === 'conifer')),
  );
  expect(new Set(searchSpecies('poisonous'))).toEqual(new Set(SPECIES.filter(isPoisonous)));
});

describe('botanical, plural and misspelt names', () => {
  it.each([
    ['Betula pendula Roth', 'Silver birch'],
    ['Betula pendla Roth', 'Silver birch'],
    ['Quercus robur L.', 'English oak'],
    ['Q. robur', 'English oak'],
    ['Alnus glutinosa (L.) Gaertn.', 'Alder'],
    ['Platanus x hispanica Mill. ex Münchh.', 'London plane'],
    ['Aria edulis M.Roem.', 'Whitebeam'],
    ["Fagus sylvatica 'Purpurea'", 'Beech'],
    ['Copper beech ‘Riversii’', 'Beech'],
    ['Pinus nigra ssp. laricio', 'Black pine'],
    ['Salix cinerea subsp. oleifolia', 'Grey willow'],
    ['Betula utilis var. jacquemontii', 'Himalayan birch'],
  ])('finds for %j only %s', (query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
  });

  it.each([
    ['brich', 'Betula'],
    ['birches', 'Betula'],
    ['oak trees', 'Quercus'],
    ['Quercus sp.', 'Quercus'],
    ['Prunus sp.', 'Prunus'],
    ['Salix spp', 'Salix'],
    ["Malus 'John Downie'", 'Malus'],
  ])('finds for %j the genus %s', (query, genus) => {
    expect(new Set(searchSpecies(query))).toEqual(
      new Set(SPECIES.filter((species) => getGenus(species) === genus)),
    );
  });

  it('finds every common name in the plural', () => {
    const pluralizeName = (name) => name.replace(/(?<![aeiou])y$/, 'ie').replace(/(s|x|ch|sh)$/, '$1e') + 's';
    expect(
      SPECIES.filter((species) => searchSpecies(pluralizeName(species.commonName))[0] !== species),
    ).toEqual([]);
  });

  it('finds every common name with two letters swapped', () => {
    const missedSpecies = SPECIES.filter((species, speciesIndex) => {
      const letters = [...species.commonName];
      const pairs = [...species.commonName.matchAll(/(?=[a-z]{2})/g)];
      const { index } = pairs[speciesIndex % pairs.length];
      return !searchSpecies(
        letters.toSpliced(index, 2, letters[index + 1], letters[index]).join(''),
      ).includes(species);
    });
    expect(missedSpecies).toEqual([]);
  });
});

it('filters by evergreen and common', () => {
  expect(searchNames('oak', { evergreen: true })).toEqual(['Holm oak']);
  expect(searchNames('oak', { common: true })).toEqual(['English oak', 'Sessile oak']);
  expect(searchNames('larch', { evergreen: true })).toEqual([]);
});

it('lists under a letter the names that start with it, then those whose last word does', () => {
  expect(searchNames('', { initial: 'O' }).slice(0, 3)).toEqual(['Osier', 'English oak', 'Holm oak']);
  expect(new Set(INITIALS.flatMap((initial) => searchNames('', { initial }))).size).toBe(SPECIES.length);
});

it.each([
  ['black buds', 'petiole'],
  ['red berries', 'fruit'],
  ['oak', undefined],
  ['small-leaved lime', 'leaf'],
])('illustrates %j with the part %s', (query, expectedPart) => {
  expect(findQueryPart(query)).toBe(expectedPart);
});

it('ranks every species first for its own names', () => {
  for (const species of SPECIES) {
    expect(searchSpecies(species.commonName)[0]).toBe(species);
    expect(searchSpecies(species.scientificName)[0]).toBe(species);
  }
});

it('combines a family name with the filters', () => {
  expect(searchSpecies('pinaceae', { leafType: 'needle', native: true }).map(({ id }) => id)).toEqual([
    'pinus-sylvestris',
  ]);
});

it('returns everything for a blank query and nothing for an unknown name', () => {
  expect(searchSpecies('  ')).toEqual(SPECIES);
  for (const query of ['[zzzz*', 'rhododendron', 'constructor', 'zq '.repeat(5000)])
    expect(searchSpecies(query)).toEqual([]);
});
