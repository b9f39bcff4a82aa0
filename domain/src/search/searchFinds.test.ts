import { expect, it } from 'vitest';
import { createSampleFind } from '../../../test/support/sampleFinds.ts';
import { searchFinds } from './searchFinds.ts';

const finds = [
  { label: 'Gran’s café' },
  { label: 'Church gate (north)', speciesId: 'taxus-baccata' },
  { status: 'unidentified', speciesId: undefined },
].map(createSampleFind);

it.each([
  ['  ', [0, 1, 2]],
  ["GRAN'S CAFE", [0]],
  ['gate church', [1]],
  ['(north', [1]],
  ['yew gate', [1]],
  ['quercus', [0]],
  ['oak gate', []],
])('matches %j with the Finds at indexes %j', (query, expectedIndexes) => {
  expect(searchFinds(finds, query)).toEqual(expectedIndexes.map((index) => finds[index]));
});
