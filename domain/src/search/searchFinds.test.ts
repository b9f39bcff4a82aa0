import { expect, it } from 'vitest';
import { createSampleFind } from '../../../test/support/sampleFinds.ts';
import { indexFindBatch, searchFinds } from './searchFinds.ts';

const finds = [
  { label: 'Gran’s café' },
  { label: 'Church gate (north)', speciesId: 'taxus-baccata' },
  { status: 'unidentified', speciesId: undefined, otherName: 'Persian ironwood', site: 'Kew Gardens' },
  {
    label: 'Tag 0472',
    notes: 'Two owls by the washing line/farmyard. 大きな木',
    speciesId: 'betula-pendula',
  },
].map(createSampleFind);

it.each([
  ['  ', [0, 1, 2, 3]],
  ["GRAN'S CAFE", [0]],
  ['gate church', [1]],
  ['(north', [1]],
  ['yew gate', [1]],
  ['quercus', [0]],
  ['oak gate', []],
  ['english oak gate', []],
  ['undefined', []],
  ['churches', [1]],
  ['chruch', [1]],
  ['ironwoods', [2]],
  ['kew garden', [2]],
  ['owl', [3]],
  ['yard', [3]],
  ['ash', []],
  ['472', [3]],
  ['0473', []],
  ['木', [3]],
  ['oak trees', [0]],
  ['brich', [3]],
  ['birches', [3]],
  ['beech', []],
  ['Quercus sp.', [0]],
  ['Betula pendula Roth', [3]],
  ['poisonous', [1]],
  ['white bark', [3]],
])('matches %j with the Finds at indexes %j', (query, expectedIndexes) => {
  expect(searchFinds(finds, query)).toEqual(expectedIndexes.map((index) => finds[index]));
});

it('matches the new text of an edited Find, and not the old', () => {
  expect(searchFinds(finds, 'church')).toHaveLength(1);
  const editedFinds = finds.with(1, { ...finds[1], label: 'Chapels' });
  expect(searchFinds(editedFinds, 'church')).toEqual([]);
  expect(searchFinds(editedFinds, 'chaple')).toEqual([editedFinds[1]]);
});

it('does not take one tree’s name for a misspelling of another’s', () => {
  const alders = [{ speciesId: 'alnus-glutinosa' }].map(createSampleFind);
  expect(searchFinds(alders, 'elder')).toEqual([]);
});

it('indexes in batches', () => {
  const newFinds = finds.map((find) => ({ ...find }));
  expect([indexFindBatch(newFinds, 3), indexFindBatch(newFinds, 3)]).toEqual([false, true]);
});
