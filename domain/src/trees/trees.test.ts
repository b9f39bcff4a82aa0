import { describe, expect, it } from 'vitest';
import { createSampleFind } from '../../../test/support/sampleFinds.ts';
import type { Find } from '../finds/index.ts';
import { findNearbyTree, listTreePins } from './index.ts';

const known = createSampleFind({ createdAt: '2025-06-01T10:00:00.000Z' });
const FIVE_METERS_NORTH = known.lat! + 0.000045;

it('gives a tree one pin, from its newest visit with an exact position', () => {
  const visits = [{ lat: undefined, lng: undefined }, { positionSource: 'rounded' as const }, {}].map(
    (overrides, index) => createSampleFind({ ...overrides, treeId: known.id }, index + 1),
  );
  const otherTree = createSampleFind({}, 9);
  expect(listTreePins([...visits, otherTree, known])).toEqual([visits[2], otherTree]);
});

describe('findNearbyTree', () => {
  it('returns the nearest tree of the same species', () => {
    const find = createSampleFind({ lat: FIVE_METERS_NORTH }, 1);
    const further = { ...createSampleFind({ lat: known.lat! - 0.00002 }, 2), createdAt: known.createdAt };
    expect(findNearbyTree(find, [find, further, known])).toEqual({
      visit: known,
      distanceM: expect.closeTo(5, 1),
    });
  });

  it.each<Partial<Find>>([
    { lat: known.lat! + 0.0001 },
    { speciesId: 'taxus-baccata' },
    { positionSource: 'rounded' },
    { accuracyM: 500 },
    { treeId: createSampleFind({}, 1).id },
  ])('links neither Find to the other if the later has %o', (overrides) => {
    const finds = [createSampleFind(overrides, 1), known];
    expect(finds.map((find) => findNearbyTree(find, finds))).toEqual([undefined, undefined]);
  });
});
