import { getGridSquares } from '@leafmark/domain/grid';
import { isStreetScale, toTappedPosition } from '@leafmark/domain/map';
import { getMarkerLabel } from './getMarkerLabel';

/** Passed to the Leaflet chunk, since Metro loads a module that two lazy chunks import before the first screen. */
export const SHARED_HELPERS = { getGridSquares, getMarkerLabel, isStreetScale, toTappedPosition };
export type SharedHelpers = typeof SHARED_HELPERS;
