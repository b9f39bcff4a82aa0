import { describe, expect, it } from 'vitest';
import { toSharedPosition } from './finds.ts';

const COORDINATES = { lat: 51.478912, lng: -0.001234 };

describe('toSharedPosition', () => {
  it('keeps an exact position whole', () => {
    expect(toSharedPosition({ ...COORDINATES, accuracyM: 4.5 }, 'exact')).toEqual({
      ...COORDINATES,
      accuracyM: 4.5,
    });
  });

  it.each([
    [undefined, undefined],
    [4.5, undefined],
    [100, undefined],
    [100.1, 200],
    [1414, 1500],
  ])('turns accuracyM %s into %s at km1, and is idempotent', (accuracyM, expectedAccuracyM) => {
    const position = toSharedPosition({ ...COORDINATES, accuracyM }, 'km1');
    expect(position).toEqual({ lat: 51.48, lng: 0, accuracyM: expectedAccuracyM });
    expect(toSharedPosition(position, 'km1')).toEqual(position);
  });
});
