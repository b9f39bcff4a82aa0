import { getPartTraits } from '@leafmark/domain/traits';
import { parseHexColor } from '../color.ts';
import { getMidpoint } from '../interpolation.ts';
import { renderLeafTexture, type LeafTexture } from '../leaf/texture.ts';
import { addTexturedBlade, type BladeCurvature, type Material, type Scene } from '../scene/index.ts';

/** A species' leaf at its natural size. */
export interface Foliage {
  texture: LeafTexture;
  bladeMm: number;
  petioleMm: number;
  petioleHex: string;
}

/** `tintHex` replaces the summer color, for young leaves. */
export function createFoliage(speciesId: string, seed: number, sizePx: number, tintHex?: string): Foliage {
  const { petiole, colors } = getPartTraits(speciesId, 'leaf');
  const texture = renderLeafTexture({ speciesId, seed, sizePx });
  if (tintHex) {
    const [tint, upper] = [parseHexColor(tintHex), parseHexColor(colors.upper)];
    const gains = [...tint.map((value, channel) => value / upper[channel]!), 1];
    texture.pixels = texture.pixels.map((value, offset) => {
      const channel = offset % 4;
      return channel === 3
        ? value
        : tint[channel]! * 255 + (value - upper[channel]! * 255) * Math.min(1, gains[channel]!);
    });
  }
  return {
    texture,
    bladeMm: texture.base.y / texture.pxPerMm,
    petioleMm: getMidpoint(petiole.lengthMm),
    petioleHex: petiole.color,
  };
}

/** Adds the blade along +y, with the origin where it meets the petiole. */
export function addLeafBlade(
  scene: Scene,
  { texture }: Foliage,
  curvature: BladeCurvature & { bend: number },
  material?: Partial<Material>,
): void {
  const lengthMm = texture.height / texture.pxPerMm;
  const baseV = 1 - texture.base.y / texture.height;
  scene.addGroup({ at: [0, -baseV * lengthMm, 0] }, () =>
    addTexturedBlade(scene, {
      ...curvature,
      bend: (v) => curvature.bend * Math.max(0, v - baseV),
      texture,
      lengthMm,
      material: { gloss: 0.05, ...material },
    }),
  );
}
