import { mixColors, scaleColor } from '../../color.ts';
import {
  addEllipsoid,
  addFigure,
  addLathe,
  createSpline,
  getLength,
  getSpherePoints,
  subtract,
  TAU,
  type Scene,
  type Vec3,
} from '../../scene/index.ts';
import type { FruitModel, Specimen } from '../specimen.ts';
import { addStalkStub } from '../stalks.ts';
import { createGradient, createTissue } from '../tissue.ts';

/** A scale is a wedge with a thickened end. */
const getScaleWidth = createSpline([0.2, 0.4, 0.62, 0.85, 1, 0.8, 0]);
const getScaleLength = createSpline([0, 0.3, 0.6, 0.82, 0.92, 0.99, 1]);

function addCone(scene: Scene, { fruit, color, flushColor, random, noise }: Specimen, isRipe: boolean): void {
  const { lengthMm } = fruit;
  const radiusMm = fruit.widthMm * (isRipe ? 0.52 : 0.44);
  const coreRatio = isRipe ? 0.4 : 0.86;
  addEllipsoid(scene, {
    center: [0, lengthMm * 0.47, 0],
    radius: [radiusMm * coreRatio, lengthMm * 0.47, radiusMm * coreRatio],
    material: { color: scaleColor(color, 0.5) },
  });
  const material = {
    ...createTissue(noise, { color, patchMm: 4, roughness: 0.12, gloss: isRipe ? 0.15 : 0.4 }),
    color: isRipe
      ? createGradient([0.6, 0.36, 0.18], mixColors(color, [0.6, 0.52, 0.44], 0.16), 0.35, 0.7)
      : createGradient(flushColor, mixColors(flushColor, [0.5, 0.34, 0.16], 0.75), 0.8, 1),
  };
  for (const [x, y, z] of getSpherePoints(Math.round(34 + lengthMm * 2.2))) {
    const radialScale = (1 - y * y) ** -0.1;
    const tip: Vec3 = [x * radiusMm * radialScale, (lengthMm / 2) * (1 + y), z * radiusMm * radialScale];
    const at: Vec3 = [0, lengthMm * (0.44 + y * 0.3), 0];
    const scaleMm = getLength(subtract(tip, at)) * random.sampleRange(0.96, 1.04);
    scene.addGroup(
      {
        at,
        toward: subtract(tip, at),
        facing: [0, 1, 0],
        roll: random.sampleJitter(9),
        scale: [1, 1, isRipe ? 0.3 : 0.68],
      },
      () =>
        addLathe(scene, {
          profile: (v) => [getScaleWidth(v) * radiusMm * 0.36, getScaleLength(v) * scaleMm],
          getDisplacement: (u, v) =>
            (isRipe ? 0.04 : 0.01) * radiusMm * Math.cos(Math.sin(u * TAU) * 7) * Math.sin(v * v * Math.PI),
          segments: [24, 12],
          material,
        }),
    );
  }
}

export function createAlderConeModel(specimen: Specimen): FruitModel {
  return {
    addFruit: (scene) => addCone(scene, specimen, true),
    addDetail: (scene) => {
      for (const isRipe of [false, true]) {
        const addStalkedCone = (figure: Scene) => {
          addCone(figure, specimen, isRipe);
          addStalkStub(figure, specimen);
        };
        addFigure(scene, addStalkedCone, { side: [1, 0], gap: 0.08 });
      }
    },
  };
}
