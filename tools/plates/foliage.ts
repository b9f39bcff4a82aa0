import { getPartTraits } from '@leafmark/domain/traits';
import { mixColors, parseHexColor, scaleColor, type Rgb } from './color.ts';
import { lerp, smoothstep } from './interpolation.ts';
import { renderLeafTexture } from './leaf/texture.ts';
import {
  addTexturedBlade,
  addTube,
  sampleTexture,
  scale,
  type BladeCurvature,
  type Scene,
} from './scene/index.ts';

export interface LeafOptions extends BladeCurvature {
  /** Length of the blade without its petiole. Default: the length of the rendered leaf. */
  lengthMm?: number;
  /** 0 omits the petiole. Default: the species' mean, in proportion to `lengthMm`. */
  petioleMm?: number;
  face?: 'upper' | 'underside';
  /** A wash over the blade, for young or distant leaves. */
  tint?: { color: Rgb; strength: number };
}

/**
 * Returns a function that adds the species' true leaf along +y, with the petiole's base at the origin.
 * Each face is rendered once, at `textureSizePx`, on first use.
 */
export function createLeafBuilder(speciesId: string, seed: number, textureSizePx: number) {
  const { petiole } = getPartTraits(speciesId, 'leaf');
  const petioleColor = parseHexColor(petiole.color);
  const petioleRadiusMm = getPartTraits(speciesId, 'twig').petiole.diameterMm / 2;
  const textures: Partial<Record<'upper' | 'underside', ReturnType<typeof renderLeafTexture>>> = {};
  return (scene: Scene, { face = 'upper', tint, ...options }: LeafOptions = {}): void => {
    const texture = (textures[face] ??= renderLeafTexture({
      speciesId,
      seed,
      sizePx: Math.round(textureSizePx),
      face,
      hasPetiole: false,
    }));
    const sizeRatio = options.lengthMm ? (options.lengthMm * texture.pxPerMm) / texture.height : 1;
    const petioleMm = options.petioleMm ?? lerp(...petiole.lengthMm, 0.5) * sizeRatio;
    if (petioleMm > 0) {
      addTube(scene, {
        path: (t) => [
          0.05 * petioleMm * Math.sin(t * Math.PI) * (1 - t),
          t * (petioleMm + petioleRadiusMm),
          0,
        ],
        radius: (t) => petioleRadiusMm * sizeRatio * (lerp(1, 0.75, t) + 0.5 * smoothstep(0.2, 0, t)),
        material: {
          color: ({ v }) => scaleColor(petioleColor, lerp(0.85, 1.05, v)),
          gloss: 0.2,
          contour: 0.5,
        },
      });
    }
    // Basal lobes hang below the petiole's tip, so the midrib stays straight up to there.
    const baseV = 1 - texture.base.y / texture.height;
    const heightMm = (texture.height / texture.pxPerMm) * sizeRatio;
    const { bend = 0, sweep = 0 } = options;
    scene.addGroup({ at: scale([-sweep * baseV ** 2, petioleMm / heightMm - baseV, 0], heightMm) }, () =>
      addTexturedBlade(scene, {
        ...options,
        texture,
        lengthMm: heightMm,
        bend: (v) =>
          v <= baseV ? 0 : typeof bend === 'number' ? (bend * (v - baseV)) / (1 - baseV) : bend(v),
        material: {
          gloss: 0.06,
          contour: 0.45,
          translucency: 0.45,
          ...(tint && {
            color: ({ u, v }) => mixColors(sampleTexture(texture, u, v), tint.color, tint.strength),
          }),
        },
      }),
    );
  };
}
