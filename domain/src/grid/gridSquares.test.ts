import { expect, it } from 'vitest';
import { getViewBounds } from '../map/index.ts';
import { getGridSquares, toGridReference } from './index.ts';

it.each([
  ['London', { lat: 51.489366, lng: -0.119926 }],
  ['Belfast', { lat: 54.5965, lng: -5.9301 }],
])('covers a view of %s with squares that agree with its grid references', (_name, center) => {
  const bounds = getViewBounds([center]);
  const squares = getGridSquares(bounds, 1000);

  for (const lat of [bounds.south, bounds.north]) {
    for (const lng of [bounds.west, bounds.east]) {
      expect(squares.map(({ text }) => text)).toContain(toGridReference({ lat, lng }, 2)?.text);
    }
  }
  for (const { text, northWest, southEast } of squares) {
    const middle = { lat: (northWest.lat + southEast.lat) / 2, lng: (northWest.lng + southEast.lng) / 2 };
    expect(toGridReference(middle, 2)?.text).toBe(text);
  }
});

it('has no squares outside Britain and Ireland', () => {
  expect(getGridSquares(getViewBounds([{ lat: 48.85, lng: 2.35 }]), 1000)).toEqual([]);
});
