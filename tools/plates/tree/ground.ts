import { mixColors, parseHexColor } from '../color.ts';
import { clamp } from '../interpolation.ts';
import type { Random } from '../random.ts';
import { add, getDirection, scale, type Vec3 } from '../scene/vector.ts';
import type { Stroke } from './strokes.ts';

const GRASS_COLORS = {
  summer: { lit: parseHexColor('#B4C07C'), shaded: parseHexColor('#55703F') },
  winter: { lit: parseHexColor('#C9C49A'), shaded: parseHexColor('#8F9269') },
};

/** A walker 1.75 m tall, from back to front. Lengths are in metres. */
const FIGURE_SEGMENTS: readonly [
  x0: number,
  y0: number,
  x1: number,
  y1: number,
  r0: number,
  r1: number,
  color: string,
][] = [
  [0.02, 1.4, 0.2, 0.92, 0.055, 0.04, '#7E3B29'],
  [0.02, 0.92, 0.08, 0.5, 0.09, 0.065, '#2F3A4A'],
  [0.08, 0.5, 0.25, 0.07, 0.065, 0.045, '#2F3A4A'],
  [0.26, 0.06, 0.14, 0.03, 0.045, 0.035, '#33281F'],
  [0, 0.92, -0.14, 0.52, 0.09, 0.065, '#435168'],
  [-0.14, 0.52, -0.2, 0.07, 0.065, 0.045, '#435168'],
  [-0.19, 0.04, -0.33, 0.04, 0.045, 0.035, '#33281F'],
  [0.17, 1.33, 0.18, 1.1, 0.09, 0.11, '#A98B4A'],
  [0, 1.36, 0.01, 0.98, 0.135, 0.14, '#A9533A'],
  [-0.02, 1.65, -0.035, 1.59, 0.09, 0.075, '#C99A78'],
  [-0.02, 1.68, 0.02, 1.65, 0.075, 0.075, '#47352A'],
  [-0.01, 1.38, -0.06, 1.12, 0.06, 0.05, '#91452F'],
  [-0.06, 1.12, -0.23, 0.95, 0.05, 0.04, '#91452F'],
];

export function createFigureStrokes(): Stroke[] {
  return FIGURE_SEGMENTS.map(([x0, y0, x1, y1, startRadiusM, endRadiusM, color]) => ({
    kind: 'flat',
    start: [x0, y0, 0],
    end: [x1, y1, 0],
    startRadiusM,
    endRadiusM,
    color: parseHexColor(color),
    opacity: 1,
  }));
}

/** Returns a wash of turf to paint behind a tree, and blades of grass to paint in front of it. */
export function createGroundStrokes(
  radiusM: number,
  sizeM: number,
  season: keyof typeof GRASS_COLORS,
  random: Random,
): { background: Stroke[]; foreground: Stroke[] } {
  const { lit, shaded } = GRASS_COLORS[season];
  const createStroke = (center: Vec3, extent: Vec3, strokeRadiusM: number, opacity: number): Stroke => {
    const shadow = clamp(
      1.5 - 2.2 * Math.hypot(center[0] / radiusM - 0.14, center[2] / radiusM) + random.sampleJitter(0.25),
    );
    return {
      kind: 'leaf',
      start: add(center, [-extent[0], 0, 0]),
      end: add(center, extent),
      startRadiusM: strokeRadiusM,
      endRadiusM: strokeRadiusM,
      color: mixColors(lit, shaded, shadow),
      opacity,
    };
  };
  const background = Array.from({ length: 700 }, () => {
    const center = scale(getDirection(90, random.sampleJitter(180)), radiusM * 0.9 * random.next() ** 0.6);
    return createStroke(center, [radiusM * random.sampleRange(0.04, 0.15), 0, 0], sizeM * 0.0028, 0.3);
  });
  const foreground = Array.from({ length: 420 }, () => {
    const center: Vec3 = [
      random.sampleJitter(radiusM * 0.9) * random.next() ** 1.5,
      0,
      radiusM * random.sampleRange(0.1, 0.35),
    ];
    return createStroke(
      center,
      [random.sampleJitter(sizeM * 0.002), sizeM * random.sampleRange(0.006, 0.018), 0],
      sizeM * 0.0009,
      0.8,
    );
  });
  return { background, foreground };
}
