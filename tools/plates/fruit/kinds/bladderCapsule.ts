import { mixColors } from '../../color.ts';
import { clamp, smoothstep } from '../../interpolation.ts';
import { createOutline, type Scene } from '../../scene/index.ts';
import { addSeedBody } from '../../seed/body.ts';
import { createMembrane, createVein, mirrorOutline, samplePoints } from '../membrane.ts';
import { createProfile, type OutlineShape } from '../profile.ts';
import type { FruitModel, Specimen } from '../specimen.ts';

const VALVE_SHAPE: OutlineShape = [0.3, 0.45, 1.05];

/** Pride-of-India: a papery lantern of three veined valves. */
export function createBladderCapsuleModel(specimen: Specimen): FruitModel {
  const { fruit, seed, color, flushColor, random, noise } = specimen;
  const { lengthMm, widthMm } = fruit;
  const getWidth = createOutline(...VALVE_SHAPE);
  const veins = Array.from({ length: 20 }, (_, index) => {
    const y = (lengthMm * index) / 23;
    const x = widthMm * (index % 2 ? 0.5 : -0.5);
    return createVein([0, y], [x * 0.5, y + random.sampleJitter(1.5)], [x, y + lengthMm * 0.12], 0.22);
  });
  const addMembrane = createMembrane(specimen, {
    outline: mirrorOutline(samplePoints(50, createProfile(lengthMm, widthMm, VALVE_SHAPE))),
    veins: [...veins, createVein([0, 0], [0, 1], [0, lengthMm], 0.7)],
    areoleMm: 1.7,
  });
  const addValve = (scene: Scene, ripeness: number, rowCount: number) =>
    addMembrane(scene, {
      getColor: (x, y) =>
        mixColors(
          color,
          flushColor,
          smoothstep(-0.2, 1.2, ripeness + 0.35 * noise.sample2D(x * 0.05 + ripeness * 40, y * 0.04)),
        ),
      warpPoint: (x, y) => {
        const halfWidthMm = (getWidth(clamp(y / lengthMm)) * widthMm) / 2;
        const across = Math.min(1, Math.abs(x) / (halfWidthMm + 0.01));
        // The margins of three valves meet where each stands tan 30° of its half-width from the axis.
        return [
          x,
          y,
          halfWidthMm *
            (Math.tan(Math.PI / 6) + 0.14 * Math.sin(across ** 0.7 * Math.PI) + 0.1 * (1 - across)),
        ];
      },
      segments: [24, rowCount],
    });
  return {
    addFruit: (scene) => {
      const ripeness = random.next();
      for (const roll of [40, 160, 280]) scene.addGroup({ roll }, () => addValve(scene, ripeness, 36));
    },
    addDetail: (scene) =>
      scene.addGroup({ rotate: [0, 0, 186], roll: 172 }, () => {
        addValve(scene, 0.3, 64);
        scene.addGroup({ at: [seed.widthMm * 0.45, lengthMm * 0.28, widthMm * 0.18] }, () =>
          addSeedBody(scene, specimen),
        );
      }),
  };
}
