import type { Rgb } from '../color.ts';
import { clamp } from '../interpolation.ts';
import { blendAlbedo, scaleAlbedo, type BarkSurface } from './surface.ts';

const THORN_COLOR: Rgb = [0.44, 0.27, 0.2];
const CLUSTER_CENTERS = [
  [0.36, 0.32],
  [0.66, 0.72],
] as const;

interface Thorn {
  x: number;
  y: number;
  angle: number;
  lengthPx: number;
  baseHeightMm: number;
}

/** Works in pixel coordinates, because a thorn stands clear of the stem and stays straight. */
function addThorn(surface: BarkSurface, thorn: Thorn): void {
  const { sizePx, pxPerMm, heightMm } = surface;
  const cos = Math.cos(thorn.angle);
  const sin = Math.sin(thorn.angle);
  for (
    let y = Math.max(0, Math.floor(thorn.y - thorn.lengthPx));
    y < Math.min(sizePx, thorn.y + thorn.lengthPx);
    y++
  ) {
    for (
      let x = Math.max(0, Math.floor(thorn.x - thorn.lengthPx));
      x < Math.min(sizePx, thorn.x + thorn.lengthPx);
      x++
    ) {
      const along = ((x - thorn.x) * cos + (y - thorn.y) * sin) / thorn.lengthPx;
      const distancePx = Math.abs((y - thorn.y) * cos - (x - thorn.x) * sin);
      const radiusPx = (thorn.lengthPx * 0.02 + sizePx * 0.003) * (1 - along * along);
      if (along < 0 || distancePx >= radiusPx) continue;
      const index = y * sizePx + x;
      const height = thorn.baseHeightMm + 3 * along + Math.sqrt(radiusPx ** 2 - distancePx ** 2) / pxPerMm;
      if (height < heightMm[index]!) continue;
      heightMm[index] = height;
      blendAlbedo(surface, index, THORN_COLOR, clamp(radiusPx - distancePx));
      scaleAlbedo(surface, index, 0.85 + 0.5 * along);
      surface.gloss[index] = 0.8;
    }
  }
}

/** Adds clusters of three-pointed thorns. */
export function addThornClusters(surface: BarkSurface, thornLengthMm: number): void {
  const { random, sizePx, pxPerMm } = surface;
  for (const [centerX, centerY] of CLUSTER_CENTERS) {
    for (let thornIndex = 0; thornIndex < 7; thornIndex++) {
      const angle = thornIndex * 0.62 + centerX * 9 + random.sampleJitter(0.45);
      const lengthPx = thornLengthMm * pxPerMm * random.sampleRange(0.35, 1.25);
      const x = (centerX + random.sampleJitter(0.015)) * sizePx;
      const y = (centerY + random.sampleJitter(0.06)) * sizePx;
      addThorn(surface, { x, y, angle, lengthPx, baseHeightMm: 2 });
      for (const side of [-1, 1]) {
        const distancePx = lengthPx * random.sampleRange(0.3, 0.55);
        addThorn(surface, {
          x: x + Math.cos(angle) * distancePx,
          y: y + Math.sin(angle) * distancePx,
          angle: angle + side * 0.9,
          lengthPx: lengthPx * 0.3,
          baseHeightMm: 3,
        });
      }
    }
  }
}
