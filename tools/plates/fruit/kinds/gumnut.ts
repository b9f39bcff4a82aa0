import { mixColors, scaleColor } from '../../color.ts';
import { smoothstep } from '../../interpolation.ts';
import { addFigure, addLathe, type Scene } from '../../scene/index.ts';
import type { FruitModel, Specimen } from '../specimen.ts';
import { createTissue } from '../tissue.ts';

/** Up the outside of the urn, over the rim and down to the sunken valves, in widths and lengths. */
const URN = [
  [0.1, 0],
  [0.3, 0.16],
  [0.46, 0.42],
  [0.5, 0.7],
  [0.46, 0.93],
  [0.43, 1],
  [0.36, 0.98],
  [0.32, 0.87],
  [0.17, 0.87],
  [0, 0.9],
] as const;

export function createGumnutModel({ fruit, color, flushColor, noise, random }: Specimen): FruitModel {
  const addGumnut = (scene: Scene, ripeness: number) => {
    const wall = createTissue(noise, {
      color: mixColors(color, flushColor, ripeness),
      patchMm: fruit.widthMm * 0.6,
      elongation: 1.6,
      roughness: 0.08,
      bloom: 0.4 * (1 - ripeness),
    });
    addLathe(scene, {
      profile: URN.map(([radius, y]) => [radius * fruit.widthMm, y * fruit.lengthMm]),
      segments: [40, 54],
      material: {
        ...wall,
        color: (point) => {
          const slit =
            smoothstep(
              0.06,
              0.03,
              Math.min(Math.abs(point.x), Math.abs(point.z)) / fruit.widthMm + (1 - point.v) * 0.14,
            ) * smoothstep(0.76, 0.8, point.v);
          return scaleColor(
            mixColors(wall.color(point), flushColor, smoothstep(0.47, 0.55, point.v)),
            1 - 0.8 * slit,
          );
        },
      },
    });
  };
  return {
    addFruit: (scene) => addGumnut(scene, random.sampleRange(0, 0.5)),
    collisionRadiusMm: fruit.widthMm * 0.56,
    addDetail: (scene) => {
      scene.addGroup({ rotate: [20, 0, 8] }, () => addGumnut(scene, 0.1));
      addFigure(
        scene,
        (figure) => figure.addGroup({ rotate: [64, 0, -20], roll: 25 }, () => addGumnut(figure, 0.8)),
        { side: [1, 0], gap: 0.1 },
      );
    },
  };
}
