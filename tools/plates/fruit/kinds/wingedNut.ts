import { mixColors, scaleColor } from '../../color.ts';
import { smoothstep } from '../../interpolation.ts';
import type { Scene } from '../../scene/index.ts';
import { addSeedBody } from '../../seed/body.ts';
import { createMembrane, createVein, mirrorOutline, smoothPoints, type Point } from '../membrane.ts';
import type { FruitModel, Specimen } from '../specimen.ts';

/** The right wing, as fractions of the fruit's width and length. */
const WING: Point[] = [
  [0, 0.05],
  [0.2, -0.04],
  [0.41, 0.1],
  [0.5, 0.46],
  [0.44, 0.84],
  [0.28, 0.96],
  [0.14, 0.76],
  [0.02, 0.5],
];

/** A wingnut between its two semicircular wings. */
export function createWingedNutModel(specimen: Specimen): FruitModel {
  const { fruit, seed, color, flushColor, random, noise } = specimen;
  const outline = mirrorOutline(smoothPoints(WING)).map(([x, y], index): Point => [
    x * fruit.widthMm * (1 + 0.035 * noise.sample2D(index / 5, 0)),
    y * fruit.lengthMm,
  ]);
  const veins = outline
    .filter((_, index) => index % 2)
    .map(([x, y]) =>
      createVein(
        [0, seed.lengthMm * 0.4],
        [x * 0.6, seed.lengthMm * 0.3 + y * 0.25],
        [x, y],
        random.sampleRange(0.05, 0.13),
      ),
    );
  const addMembrane = createMembrane(specimen, { outline, veins });
  const addWingedNut = (scene: Scene, segmentCount: number) => {
    const ripeness = random.next();
    addMembrane(scene, {
      getColor: (x) =>
        mixColors(color, flushColor, ripeness * smoothstep(0.1, 0.5, Math.abs(x) / fruit.widthMm)),
      warpPoint: (x, y) => [
        x,
        y,
        Math.abs(x) * (0.25 + 0.08 * noise.sample2D(x * 0.1 + ripeness * 50, y * 0.3)),
      ],
      segments: [segmentCount, segmentCount],
    });
    addSeedBody(scene, specimen, { segmentCount, color: scaleColor(color, 0.8) });
  };
  return {
    addFruit: (scene) => addWingedNut(scene, 16),
    collisionRadiusMm: fruit.widthMm * 0.25,
    addDiaspore: (scene) => addWingedNut(scene, 72),
    addDetail: (scene) => scene.addGroup({ rotate: [15, 0, -8] }, () => addWingedNut(scene, 72)),
  };
}
