import type { SKRSContext2D } from '@napi-rs/canvas';
import { formatColor, mixColors, scaleColor, type Rgb } from '../color.ts';
import type { BladeRaster, LeafAppearance } from './bladeRaster.ts';
import { strokePolylines } from './canvasPaths.ts';
import { findNearestPoint, getDistance, getHeading, getPoseAt, mixPoints, movePoint } from './polyline.ts';

const HAIR_COLOR: Rgb = [0.95, 0.95, 0.89];
const RUSTY_HAIR_COLOR: Rgb = [0.68, 0.42, 0.18];
/** Hairs are finer than a pixel at lower resolutions. */
const MIN_PX_PER_UNIT = 180;

/** Hairs per square midrib length, their length, and their scatter about the midrib's heading in radians. */
const INDUMENTS: Record<string, { density: number; length: number; scatter: number } | undefined> = {
  downy: { density: 14000, length: 0.008, scatter: 1.3 },
  felted: { density: 36000, length: 0.009, scatter: Math.PI },
  silky: { density: 30000, length: 0.018, scatter: 0.3 },
  scaly: { density: 40000, length: 0.003, scatter: Math.PI },
  soft: { density: 7000, length: 0.007, scatter: 0.8 },
  rough: { density: 12000, length: 0.003, scatter: 0.8 },
};

function paintSurfaceHairs(
  context: SKRSContext2D,
  raster: BladeRaster,
  { traits, face, color, random }: LeafAppearance,
): void {
  const coversBothFaces = traits.undersideHair === 'silky' || traits.undersideHair === 'scaly';
  const indument = INDUMENTS[face === 'underside' || coversBothFaces ? traits.undersideHair : traits.texture];
  if (!indument) return;
  const { width, height, pxPerUnit } = raster;
  const hairs = Array.from({ length: (indument.density * width * height) / pxPerUnit ** 2 }, () => {
    const root = { x: random.next() * width, y: random.next() * height };
    return [
      root,
      movePoint(
        root,
        random.sampleJitter(indument.scatter),
        indument.length * pxPerUnit * random.sampleRange(0.5, 1.3),
      ),
    ];
  });
  const highlight = formatColor(
    mixColors(color, HAIR_COLOR, traits.underside === 'rusty' ? 0.3 : 0.75),
    face === 'upper' ? 0.24 : 0.45,
  );
  strokePolylines(
    context,
    hairs.splice(0, hairs.length / 4),
    pxPerUnit * 0.0008,
    formatColor(scaleColor(color, 0.6), 0.22),
  );
  strokePolylines(context, hairs, pxPerUnit * 0.0007, highlight);
}

function paintVeinHairs(
  context: SKRSContext2D,
  { veins, pxPerUnit }: BladeRaster,
  { traits, random }: LeafAppearance,
): void {
  const isMidribBand = traits.rustyHair && traits.undersideHair === 'veins';
  const [primaryDensity, secondaryDensity] = isMidribBand ? [40, 0] : [7, 2];
  const hairs = veins.flatMap(({ points, order }) =>
    Array.from({ length: points.length * (order === 'primary' ? primaryDensity : secondaryDensity) }, () => {
      const { point, heading } = getPoseAt(points, random.next() ** 1.4);
      return [
        point,
        movePoint(
          point,
          heading + random.sampleJitter(1.6),
          pxPerUnit * random.sampleRange(0.005, order === 'primary' ? 0.018 : 0.01),
        ),
      ];
    }),
  );
  strokePolylines(
    context,
    hairs,
    pxPerUnit * 0.0007,
    formatColor(traits.rustyHair ? RUSTY_HAIR_COLOR : HAIR_COLOR, 0.55),
  );
}

function paintAxilTufts(
  context: SKRSContext2D,
  { veins, pxPerUnit, origin }: BladeRaster,
  { traits, random }: LeafAppearance,
): void {
  const primaryPoints = veins.filter(({ order }) => order === 'primary').flatMap(({ points }) => points);
  const hairs = veins.flatMap(({ points, order }) => {
    const [start, flank] = [points[0]!, points[4]];
    if (order !== 'secondary' || !flank || getDistance(origin, start) > pxPerUnit * 0.66) return [];
    if (getDistance(start, findNearestPoint(primaryPoints, start)) > pxPerUnit * 0.01) return [];
    const axil = mixPoints(flank, findNearestPoint(primaryPoints, flank), 0.4);
    return Array.from({ length: 130 }, () => {
      const root = mixPoints(start, axil, random.sampleRange(0.6, 1.45));
      return [
        root,
        movePoint(
          root,
          getHeading(start, axil) + random.sampleJitter(1.7),
          pxPerUnit * random.sampleRange(0.005, 0.022),
        ),
      ];
    });
  });
  strokePolylines(
    context,
    hairs,
    pxPerUnit * 0.0008,
    formatColor(traits.rustyHair ? RUSTY_HAIR_COLOR : [0.9, 0.87, 0.72], 0.8),
  );
}

export function paintCilia(
  context: SKRSContext2D,
  { outline, pxPerUnit }: BladeRaster,
  { random }: LeafAppearance,
): void {
  const hairs = Array.from({ length: 420 }, () => {
    const { point, heading } = getPoseAt(outline, random.next());
    return [
      point,
      movePoint(
        point,
        heading + Math.PI / 2 + random.sampleJitter(0.6),
        pxPerUnit * random.sampleRange(0.006, 0.013),
      ),
    ];
  });
  strokePolylines(context, hairs, pxPerUnit * 0.0007, formatColor(scaleColor(HAIR_COLOR, 0.68), 0.85));
}

export function paintHairs(context: SKRSContext2D, raster: BladeRaster, appearance: LeafAppearance): void {
  if (raster.pxPerUnit < MIN_PX_PER_UNIT) return;
  paintSurfaceHairs(context, raster, appearance);
  if (appearance.face === 'upper') return;
  const { undersideHair } = appearance.traits;
  if (undersideHair === 'veins' || undersideHair === 'downy') paintVeinHairs(context, raster, appearance);
  if (undersideHair === 'axilTufts') paintAxilTufts(context, raster, appearance);
}
