import { colord } from 'colord';
import { lerp } from './interpolation.ts';

/** sRGB channels in [0, 1]. */
export type Rgb = readonly [red: number, green: number, blue: number];

/** Parses `#RRGGBB`. */
export function parseHexColor(hex: string): Rgb {
  const { r, g, b } = colord(hex).rgba;
  return [r / 255, g / 255, b / 255];
}

/** Returns a CSS color, with each channel clamped to its range. */
export function formatColor([red, green, blue]: Rgb, alpha = 1): string {
  return colord({ r: red * 255, g: green * 255, b: blue * 255, a: alpha }).toRgbString();
}

// Mixing and scaling run for every pixel on unclamped values, which colord's objects cannot hold.
export function mixColors(start: Rgb, end: Rgb, fraction: number): Rgb {
  return [
    lerp(start[0], end[0], fraction),
    lerp(start[1], end[1], fraction),
    lerp(start[2], end[2], fraction),
  ];
}

export function scaleColor(color: Rgb, factor: number): Rgb {
  return [color[0] * factor, color[1] * factor, color[2] * factor];
}
