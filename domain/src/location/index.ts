export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  accuracyM?: number;
}

export const LOCATION_PRECISIONS = ['exact', 'km1'] as const;
export type LocationPrecision = (typeof LOCATION_PRECISIONS)[number];

function roundDegrees(degrees: number): number {
  // Adding 0 converts -0 to 0 just west of the prime meridian.
  return Number(degrees.toFixed(2)) + 0;
}

/** Returns the coordinates that may leave the device at `precision`. */
export function applyPrecision({ lat, lng }: Coordinates, precision: LocationPrecision): Coordinates {
  return precision === 'km1' ? { lat: roundDegrees(lat), lng: roundDegrees(lng) } : { lat, lng };
}

/** A fix with a larger error would not lead anyone back to the tree. */
const MAX_PRECISE_ACCURACY_M = 250;

export function isApproximateFix({ accuracyM = 0 }: Partial<Position>): boolean {
  return accuracyM > MAX_PRECISE_ACCURACY_M;
}
