import { toSharedPosition } from '@leafmark/domain/api';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeCoordinateUncertainty } from './coordinateUncertainty.ts';

function computeHaversineMeters(first, second) {
  const radiansPerDegree = Math.PI / 180;
  const haversine =
    Math.sin(((second.lat - first.lat) * radiansPerDegree) / 2) ** 2 +
    Math.cos(first.lat * radiansPerDegree) *
      Math.cos(second.lat * radiansPerDegree) *
      Math.sin(((second.lng - first.lng) * radiansPerDegree) / 2) ** 2;
  return 2 * 6_371_000 * Math.asin(Math.sqrt(haversine));
}

describe('computeCoordinateUncertainty', () => {
  it('covers the rounding error plus the accuracy of the fix at km1', () => {
    const positions = fc.record({
      lat: fc.integer({ min: 49_000, max: 61_000 }).map((value) => value / 1000),
      lng: fc.integer({ min: -9000, max: 2000 }).map((value) => value / 1000),
      accuracyM: fc.integer({ min: 1, max: 5000 }),
    });
    fc.assert(
      fc.property(positions, (position) => {
        const shared = toSharedPosition(position, 'km1');
        const radiusM = computeCoordinateUncertainty({
          accuracyM: null,
          ...shared,
          locationPrecision: 'km1',
        });
        expect(radiusM).toBeGreaterThanOrEqual(computeHaversineMeters(position, shared) + position.accuracyM);
        expect(radiusM).toBeLessThan(position.accuracyM + 800);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it.each([
    [4.2, 5],
    [0, 30],
    [null, 30],
  ])('reports exact accuracy %s as %s', (accuracyM, expectedRadiusM) => {
    expect(computeCoordinateUncertainty({ lat: 52, accuracyM, locationPrecision: 'exact' })).toBe(
      expectedRadiusM,
    );
  });
});
