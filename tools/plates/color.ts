import { lerp } from './interpolation.ts';

/** sRGB channels in [0, 1]. */
export type Rgb = readonly [red: number, green: number, blue: number];

/** Parses `#RRGGBB`. */
export function parseHexColor(hex: string): Rgb {
  const value = Number.parseInt(hex.slice(1), 16);
  return [(value >> 16) / 255, ((value >> 8) & 255) / 255, (value & 255) / 255];
}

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
