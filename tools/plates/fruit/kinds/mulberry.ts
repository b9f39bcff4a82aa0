import { mixColors } from '../../color.ts';
import { clamp } from '../../interpolation.ts';
import { add, addEllipsoid, getSpherePoints, TAU, type Scene, type Vec3 } from '../../scene/index.ts';
import type { FruitModel, Specimen } from '../specimen.ts';
import { createJitter } from '../spine.ts';
import { addStalkStub } from '../stalks.ts';

const DRUPELET_COUNT = 46;

export function createMulberryModel(specimen: Specimen): FruitModel {
  const { fruit, color, flushColor, random } = specimen;
  const drupeletMm = fruit.widthMm * 0.175;
  const radii: Vec3 = [
    fruit.widthMm / 2 - drupeletMm,
    fruit.lengthMm / 2 - drupeletMm,
    fruit.widthMm / 2 - drupeletMm,
  ];
  const addMulberry = (scene: Scene, unripeness: number) => {
    addEllipsoid(scene, { center: [0, fruit.lengthMm / 2, 0], radius: radii, material: { color } });
    for (const normal of getSpherePoints(DRUPELET_COUNT)) {
      const radialScale = (1 - normal[1] ** 2) ** -0.15;
      const at: Vec3 = [
        normal[0] * radii[0] * radialScale,
        fruit.lengthMm / 2 + normal[1] * radii[1],
        normal[2] * radii[2] * radialScale,
      ];
      scene.addGroup(
        {
          at,
          toward: normal,
          roll: random.sampleJitter(40),
          scale: drupeletMm * random.sampleRange(0.88, 1.1),
        },
        () => {
          addEllipsoid(scene, {
            radius: [0.95, 1.1, 1.05],
            // Four swollen sepals enclose each true fruit.
            getDisplacement: (u, v) => -0.11 * Math.cos(u * TAU * 2) ** 8 * Math.sin(v * Math.PI) ** 0.5,
            segments: [32, 14],
            material: {
              color: mixColors(color, flushColor, clamp(unripeness + random.sampleJitter(0.16))),
              gloss: 0.9,
            },
          });
          for (const side of [-1, 1])
            scene.addHair({
              points: [
                [0, 1.08, 0],
                [side * 0.08, 1.3, 0],
                add([side * 0.3, 1.4, 0], createJitter(random, 0.15)),
              ],
              widthMm: 0.07,
              color: [0.45, 0.33, 0.2],
            });
        },
      );
    }
  };
  return {
    addFruit: (scene, index) => addMulberry(scene, [0.05, 0.3, 0.95][index % 3]!),
    addDetail: (scene) =>
      scene.addGroup({ rotate: [0, 0, 190] }, () => {
        addMulberry(scene, 0.08);
        addStalkStub(scene, specimen);
      }),
  };
}
