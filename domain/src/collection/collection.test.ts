import { expect, it } from 'vitest';
import { createSampleRecord, type SampleOverrides } from '../../../test/support/sampleFinds.ts';
import type { Find } from '../finds/index.ts';
import { filterFinds, listSites, sortFinds, type FindFilter, type SortOrder } from './index.ts';

const UNIDENTIFIED = { status: 'unidentified', speciesId: undefined } as const;
const OVERRIDES: SampleOverrides[] = [
  { ...UNIDENTIFIED, isDateUnknown: true, site: 'Plot 10' },
  {
    speciesId: 'taxus-baccata',
    site: 'St Mary’s',
    girthCm: 90,
    sync: { shared: true, heldDoubts: ['atSea'] },
  },
  { createdAt: '2026-06-14T22:30:00.000Z', site: "st  mary's", girthCm: 410 },
  { ...UNIDENTIFIED, otherName: 'antarctic beech', createdAt: '2026-01-01T10:00:00.000Z', site: 'Plot 9' },
  { createdAt: '2025-01-01T10:00:00.000Z', lat: undefined, lng: undefined },
];
const records = OVERRIDES.map(createSampleRecord);
const finds = records.map(({ find }) => find);
const getRecord = (findId: string) => records.find(({ find }) => find.id === findId);
const toIndexes = (matches: readonly Find[]) => matches.map((find) => finds.indexOf(find));

it.each<[FindFilter, number[]]>([
  [{ site: 'St Mary’s' }, [1, 2]],
  [{ site: '' }, [4]],
  [{ status: 'needsNaming' }, [0]],
  [{ status: 'needsCheck' }, [1]],
  [{ status: 'private', speciesId: 'quercus-robur' }, [2, 4]],
  [{ dayRange: ['2026-06-15', '2026-06-15'] }, [1]],
  [{ dayRange: ['2026-06-14', '2026-01-01'] }, [2, 3]],
])('filters by %j', (filter, expected) => {
  expect(toIndexes(filterFinds(finds, filter, getRecord))).toEqual(expected);
});

it.each<[SortOrder, number[]]>([
  ['oldest', [4, 3, 2, 1, 0]],
  ['girth', [2, 1, 0, 3, 4]],
  ['name', [3, 2, 4, 1, 0]],
  ['site', [3, 0, 2, 1, 4]],
])('sorts by %s', (order, expected) => {
  expect(toIndexes(sortFinds(finds, order))).toEqual(expected);
});

it('lists each site once, in its latest spelling', () => {
  expect(listSites(finds)).toEqual(['Plot 10', 'St Mary’s', 'Plot 9']);
});
