import { mixColors, parseHexColor, scaleColor } from '../color.ts';
import { smoothstep } from '../interpolation.ts';
import type { Material } from '../scene/index.ts';
import type { TwigContext } from '../twig/context.ts';

/** Streaked soft tissue, for stalks, calyces and bracts, shading from `baseHex` to `tipHex`. */
export function createTissueMaterial(
  { noise }: TwigContext,
  baseHex: string,
  tipHex = baseHex,
  tipStart = 0.35,
): Material {
  const [baseColor, tipColor] = [parseHexColor(baseHex), parseHexColor(tipHex)];
  return {
    gloss: 0.15,
    translucency: 0.45,
    contour: 0.5,
    color: ({ u, v, noiseOffset }) => {
      const streak = noise.sample2D(u * 9 + noiseOffset, v * 2);
      return scaleColor(
        mixColors(baseColor, tipColor, smoothstep(tipStart, tipStart + 0.35, v + streak * 0.08)),
        0.99 + 0.04 * streak + 0.04 * Math.sin(noiseOffset),
      );
    },
  };
}
