import { expect, it } from 'vitest';
import { computeZoom, getStreetBounds, toTappedPosition } from './index.ts';

const SHETLAND = { lat: 60, lng: -1.2 };

// At 60°N a pixel covers 78,272 m at zoom 0.
it.each([
  [5, 24_460],
  [12, 192],
  [17, 6],
  [20, 1],
])('gives a tap at zoom %i an accuracy of %i m', (zoom, accuracyM) => {
  expect(toTappedPosition(SHETLAND, zoom)).toEqual({ ...SHETLAND, accuracyM });
});

it('computes the zoom level from the visible longitude', () => {
  expect([computeZoom(360, 256), computeZoom(45, 512)]).toEqual([0, 4]);
});

it.each([
  [undefined, 100],
  [8, 100],
  [3000, 6000],
])('frames a position with an accuracy of %s m in a square of %i m', (accuracyM, expectedSizeM) => {
  const { south, west, north, east } = getStreetBounds({ ...SHETLAND, accuracyM });
  expect(((north - south) * 111_400) / expectedSizeM).toBeCloseTo(1);
  expect(((east - west) * 55_800) / expectedSizeM).toBeCloseTo(1);
});
