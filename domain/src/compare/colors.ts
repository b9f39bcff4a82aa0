import { colord, extend } from 'colord';
import labPlugin from 'colord/plugins/lab';

extend([labPlugin]);

/** CIEDE2000 over 100. Bark and fruit vary with age and light, so only a large difference counts. */
const MIN_DISTINCT_DELTA = 0.27;

const REFERENCE_COLORS = Object.entries({
  White: ['#f2f0e8', '#dcd8d0'],
  Cream: ['#f4eeb0'],
  'Pale grey': ['#b4b2a8'],
  Grey: ['#8c8a86'],
  'Dark grey': ['#62605c'],
  'Grey-brown': ['#8a7e6c', '#6a6056'],
  'Pale brown': ['#b0a080'],
  Brown: ['#96703c', '#5a3e2a'],
  'Red-brown': ['#8c5a40'],
  Red: ['#cc1c18', '#901420'],
  Pink: ['#dc6488', '#d89078'],
  'Pale pink': ['#f4c6d4'],
  Orange: ['#f0841c'],
  Yellow: ['#e4c440'],
  'Yellow-green': ['#bcc468'],
  Green: ['#80a448', '#88a070'],
  'Blue-grey': ['#5c6c8c'],
  Purple: ['#502850', '#bc9cd8'],
  Black: ['#1a161e'],
}).flatMap(([name, colors]) => colors.map((color) => ({ name, color })));

export function getColorName(hexColor: string): string {
  return REFERENCE_COLORS.map(({ name, color }) => ({ name, delta: colord(hexColor).delta(color) })).reduce(
    (nearest, candidate) => (candidate.delta < nearest.delta ? candidate : nearest),
  ).name;
}

export function areColorsDistinct(firstColor: string, secondColor: string): boolean {
  return colord(firstColor).delta(secondColor) >= MIN_DISTINCT_DELTA;
}

/** CIELAB L*, from 0 to 100. */
export function getLightness(hexColor: string): number {
  return colord(hexColor).toLab().l;
}
