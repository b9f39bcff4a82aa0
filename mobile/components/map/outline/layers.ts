import coast from '../../../assets/map/coast.json' with { type: 'json' };
import { mapColors } from '../../../styles/tokens';

export const ATTRIBUTION = 'Natural Earth · GeoNames';

interface OutlineLayer {
  /** [lng, lat] points. Lines are closed rings if the layer has a `fill`. */
  lines: number[][][];
  fill?: string;
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: string;
}

/** In drawing order. */
export const OUTLINE_LAYERS: OutlineLayer[] = [
  { lines: coast.otherLand, fill: mapColors.otherLand, stroke: mapColors.coast, strokeWidth: 0.5 },
  { lines: coast.localLand, fill: mapColors.land, stroke: mapColors.coast, strokeWidth: 1 },
  { lines: coast.borders, stroke: mapColors.coast, strokeWidth: 1, strokeDasharray: '3 3' },
];
