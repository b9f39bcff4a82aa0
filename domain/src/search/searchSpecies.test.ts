import { expect, it } from 'vitest';
import { SPECIES } from '../catalogue/index.ts';
import { searchSpecies } from './searchSpecies.ts';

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
])('ranks first for %j the species %s', (query, expectedId) => {
  expect(searchSpecies(query)[0]?.id).toBe(expectedId);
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
  expect(searchSpecies('[zzzz*')).toEqual([]);
});
