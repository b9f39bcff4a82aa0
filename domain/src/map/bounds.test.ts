import { expect, it } from 'vitest';
import { areCoincident, getViewBounds, UK_BOUNDS } from './bounds.ts';

const KEW = { lat: 51.4787, lng: -0.2956 };

it('frames the UK when there are no points', () => {
  expect(getViewBounds([])).toEqual(UK_BOUNDS);
});

it('frames separate points tightly, so that their cluster splits', () => {
  const points = [KEW, { lat: 51.4792, lng: -0.296 }];
  expect(areCoincident(points)).toBe(false);
  expect(getViewBounds(points)).toEqual({ south: 51.4787, west: -0.296, north: 51.4792, east: -0.2956 });
});

it('frames the vicinity of points that are meters apart', () => {
  const points = [KEW, { ...KEW, lat: KEW.lat + 0.00005 }];
  expect(areCoincident(points)).toBe(true);
  const { south, north } = getViewBounds(points);
  expect(north - south).toBeCloseTo(0.04, 3);
});
