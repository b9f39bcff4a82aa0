import type { TwigTraits } from '@leafmark/domain/traits';
import { parseHexColor, scaleColor } from '../color.ts';
import { smoothstep } from '../interpolation.ts';
import { addBlade, addLathe, createOutline, TAU, type Material } from '../scene/index.ts';
import type { TwigContext } from './context.ts';

type StipuleTraits = NonNullable<TwigTraits['petiole']['stipules']>;

const SHAPES = {
  linear: { widthRatio: 0.11, angleDeg: 30, toothCount: 0, sweep: 0.2 },

  lanceolate: { widthRatio: 0.26, angleDeg: 38, toothCount: 0, sweep: 0.12 },
  ovate: { widthRatio: 0.52, angleDeg: 42, toothCount: 0, sweep: 0.05 },
  auricle: { widthRatio: 0.85, angleDeg: 88, toothCount: 8, sweep: -0.3 },
  leafy: { widthRatio: 0.6, angleDeg: 85, toothCount: 7, sweep: -0.45 },
};

/** Adds a pair of stipules either side of +y, or a plane's toothed collar around it. */
export function addStipules({ scene }: TwigContext, { shape, lengthMm, color }: StipuleTraits): void {
  const baseColor = parseHexColor(color);
  const getVein = (u: number, v: number) =>
    smoothstep(
      0.25,
      0,
      Math.min(Math.abs(u - 0.5) * 7, Math.abs(Math.sin((v - Math.abs(u - 0.5) * 0.7) * 17))),
    );
  const material: Material = {
    translucency: 0.3,
    color: ({ u, v }) => scaleColor(baseColor, 0.96 + 0.2 * getVein(u, v)),
    getBump: ({ u, v }) => -0.05 * getVein(u, v),
  };
  if (shape === 'collar') {
    return addLathe(scene, {
      profile: (v) => [lengthMm * (0.2 + 0.62 * v ** 3), lengthMm * 0.7 * v],
      segments: [32, 12],
      material: { ...material, isCovered: (u, v) => v < 1 - 0.13 * Math.abs(Math.sin(u * TAU * 4.5)) },
    });
  }
  const { widthRatio, angleDeg, toothCount, sweep } = SHAPES[shape];
  const getWidth = createOutline(0.38, 0.5, 0.85);
  for (const side of [-1, 1]) {
    scene.addGroup({ rotate: [14, 0, -side * angleDeg] }, () =>
      addBlade(scene, {
        lengthMm,
        widthMm: lengthMm * widthRatio,
        outline: (v) => getWidth(v) * (0.86 + 0.18 * ((v * toothCount) % 1)),
        sweep: sweep * side,
        cup: 25,
        segments: [6, 56],
        material,
      }),
    );
  }
}
