import { KM1_ACCURACY_STEP_M } from '@leafmark/domain/api';
import { KM1_DECIMAL_COUNT } from '@leafmark/domain/location';
import type { OccurrenceRow } from '../db/occurrences.ts';

/** The longest degree on the WGS 84 ellipsoid, so the radius is never understated. */
const MAX_METERS_PER_DEGREE = 111_700;
const MAX_ROUNDING_ERROR_DEGREES = 0.5 / 10 ** KM1_DECIMAL_COUNT;
/** Darwin Core's suggested radius for a GPS fix with no recorded accuracy. */
const DEFAULT_ACCURACY_M = 30;

/** Returns the radius in meters that contains the true position, or undefined if there is no position. */
export function computeCoordinateUncertainty({
  lat,
  accuracyM,
  locationPrecision,
}: Pick<OccurrenceRow, 'lat' | 'accuracyM' | 'locationPrecision'>): number | undefined {
  if (lat === null) return undefined;
  // Devices report 0 for unknown accuracy, and Darwin Core forbids a radius of 0.
  if (locationPrecision === 'exact') return Math.ceil(accuracyM || DEFAULT_ACCURACY_M);
  const halfHeightM = MAX_ROUNDING_ERROR_DEGREES * MAX_METERS_PER_DEGREE;
  const halfWidthM = halfHeightM * Math.cos((lat * Math.PI) / 180);
  return Math.ceil(Math.hypot(halfHeightM, halfWidthM) + (accuracyM ?? KM1_ACCURACY_STEP_M));
}
