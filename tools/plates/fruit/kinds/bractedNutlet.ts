import { mixColors, scaleColor } from '../../color.ts';
import { smoothstep } from '../../interpolation.ts';
import { addScaled, type Scene } from '../../scene/index.ts';
import { addSeedBody } from '../../seed/body.ts';
import { createMembrane, createVein, mirrorOutline, smoothPoints, type Point } from '../membrane.ts';
import type { FruitModel, Specimen } from '../specimen.ts';

/** Right halves of the side lobe and the middle lobe, as fractions of the bract's width and length. */
const SIDE_LOBE: Point[] = [
  [0, 0],
  [0.17, 0.04],
  [0.35, 0.18],
  [0.47, 0.36],
  [0.5, 0.48],
];
const SINUS: Point[] = [
  [0.5, 0.48],
  [0.34, 0.43],
  [0.19, 0.35],
];
const MIDDLE_LOBE: Point[] = [
  [0.18, 0.36],
  [0.195, 0.55],
  [0.175, 0.75],
  [0.1, 0.92],
  [0, 1],
];

/** A hornbeam nutlet at the base of its three-lobed bract. */
export function createBractedNutletModel(specimen: Specimen): FruitModel {
  const { fruit, color, flushColor, random, noise } = specimen;
  const { lengthMm, widthMm } = fruit;
  const half = [SIDE_LOBE, SINUS, MIDDLE_LOBE]
    .flatMap(smoothPoints)
    .map(([x, y]): Point => [
      x * widthMm * (1 + 0.07 * ((y * 8) % 1) * smoothstep(0.48, 0.55, y)),
      y * lengthMm,
    ]);
  const veins = [-1, 1].flatMap((side) => [
    createVein(
      [0, 0],
      [side * widthMm * 0.25, lengthMm * 0.18],
      [side * widthMm * 0.49, lengthMm * 0.47],
      0.4,
    ),
    ...[0.3, 0.4, 0.5, 0.6, 0.7, 0.8].map((t) =>
      createVein(
        [0, t * lengthMm],
        [side * widthMm * 0.12, (t + 0.04) * lengthMm],
        [side * widthMm * 0.18, (t + 0.12) * lengthMm],
        0.18,
      ),
    ),
  ]);
  const addMembrane = createMembrane(specimen, {
    outline: mirrorOutline(half),
    veins: [...veins, createVein([0, 0], [0, 1], [0, lengthMm], 0.55)],
    areoleMm: 1.1,
  });
  const addBractedNutlet = (scene: Scene, segmentCount = 66) => {
    const ripeness = random.next();
    const bow = random.sampleRange(-0.1, 0.22);
    const sweep = random.sampleJitter(0.1);
    addMembrane(scene, {
      segments: [segmentCount / 2, segmentCount],
      getColor: (_, y) => mixColors(color, flushColor, ripeness * smoothstep(-0.3, 0.9, y / lengthMm)),
      warpPoint: (x, y) => [
        x + (sweep * y * y) / lengthMm,
        y,
        (0.7 * x * x) / widthMm +
          (bow * y * y) / lengthMm +
          0.4 * noise.sample2D(x * 0.15 + ripeness * 50, y * 0.15),
      ],
    });
    scene.addGroup({ at: [0, 0.4, 1.7] }, () =>
      addSeedBody(scene, specimen, { segmentCount, color: scaleColor(color, 0.72) }),
    );
  };
  return {
    addFruit: (scene) =>
      scene.addGroup({ toward: addScaled([0, 1, 0], scene.toLocalDirection([0, -1, 0]), 0.55) }, () =>
        addBractedNutlet(scene, 28),
      ),
    collisionRadiusMm: widthMm * 0.3,
    addDiaspore: addBractedNutlet,
    addDetail: (scene) => scene.addGroup({ rotate: [0, 0, 186] }, () => addBractedNutlet(scene)),
  };
}
