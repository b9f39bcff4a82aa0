import { clamp } from '../interpolation.ts';
import type { PlateArtwork } from '../plate.ts';

// Fractions of the plate's width.
const MAIN_STEM_END = 0.62;
const STEM_START = 0.655;
const STEM_END = 0.965;

/**
 * Replaces the right of `pixels` with a whole, slender stem on the paper. `barkPixels` has the same size and scale,
 * and is wrapped round that stem.
 */
export function addSecondStem(
  pixels: PlateArtwork['pixels'],
  barkPixels: PlateArtwork['pixels'],
  sizePx: number,
): void {
  const centerX = ((STEM_START + STEM_END) / 2) * sizePx;
  const radiusPx = ((STEM_END - STEM_START) / 2) * sizePx;
  for (let x = Math.round(MAIN_STEM_END * sizePx); x < sizePx; x++) {
    const angle = Math.asin(clamp((x - centerX) / radiusPx, -1, 1));
    const sourceX = Math.round(sizePx * 0.42 + angle * radiusPx);
    const tone = 0.5 + 0.55 * Math.max(0, Math.cos(angle + 0.35));
    const alpha = 255 * clamp(radiusPx - Math.abs(x - centerX));
    for (let y = 0; y < sizePx; y++) {
      const [offset, sourceOffset] = [(y * sizePx + x) * 4, (y * sizePx + sourceX) * 4];
      for (let channel = 0; channel < 3; channel++)
        pixels[offset + channel] = barkPixels[sourceOffset + channel]! * tone;
      pixels[offset + 3] = alpha;
    }
  }
}
