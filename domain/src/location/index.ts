export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  accuracyM?: number;
}

export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;

export const LOCATION_PRECISIONS = ['exact', 'km1'] as const;
export type LocationPrecision = (typeof LOCATION_PRECISIONS)[number];

/** The decimal places of a coordinate at `km1` precision. */
export const KM1_DECIMAL_COUNT = 2;
/** Half the diagonal of a `km1` cell at 49°N, the largest in the UK, rounded up. */
const KM1_ROUNDING_ERROR_M = 670;

function roundDegrees(degrees: number): number {
  // Adding 0 converts -0 to 0 just west of the prime meridian.
  return Number(degrees.toFixed(KM1_DECIMAL_COUNT)) + 0;
}

/** Returns the coordinates that may leave the device at `precision`. */
export function applyPrecision({ lat, lng }: Coordinates, precision: LocationPrecision): Coordinates {
  return precision === 'km1' ? { lat: roundDegrees(lat), lng: roundDegrees(lng) } : { lat, lng };
}

export interface SourcedPosition extends Position {
  positionSource?: 'user' | 'rounded';
}

/** Returns a Find's position as it is displayed and exported: `accuracyM` includes any `km1` rounding. */
export function toReportedPosition({ lat, lng, accuracyM = 0, positionSource }: SourcedPosition): Position {
  const roundingErrorM = positionSource === 'rounded' ? KM1_ROUNDING_ERROR_M : 0;
  return {
    lat: Number(lat.toFixed(6)),
    lng: Number(lng.toFixed(6)),
    accuracyM: Math.ceil(accuracyM + roundingErrorM) || undefined,
  };
}

/** A fix with a larger error would not lead anyone back to the tree. */
const MAX_PRECISE_ACCURACY_M = 250;

export function isApproximateFix({ accuracyM = 0 }: Partial<Position>): boolean {
  return accuracyM > MAX_PRECISE_ACCURACY_M;
}
