import { mixColors, parseHexColor } from '../../color.ts';
import { smoothstep } from '../../interpolation.ts';
import {
  addFigure,
  addScaled,
  createCurve,
  cross,
  getTangent,
  normalize,
  type Scene,
} from '../../scene/index.ts';
import { addSeedBody } from '../../seed/body.ts';
import { createMembrane, createVein, mirrorOutline, samplePoints } from '../membrane.ts';
import { createProfile } from '../profile.ts';
import type { FruitModel, Specimen } from '../specimen.ts';
import { addStalkStub } from '../stalks.ts';

/** Fraction of the bract's length that is fused to the peduncle. */
const FUSED_FRACTION = 0.4;

export function createLimeNutModel(specimen: Specimen<'limeNut'>): FruitModel {
  const { fruit, color, flushColor, random, noise } = specimen;
  const { bractLengthMm, bractWidthMm } = fruit;
  const addNut = (scene: Scene) =>
    addSeedBody(scene, specimen, {
      segmentCount: fruit.cluster.fruitCount > 3 ? 60 : 120,
      color,
      tipColor: mixColors(color, flushColor, random.next()),
    });
  return {
    addFruit: addNut,
    collisionRadiusMm: fruit.widthMm * 0.7,
    addDetail: (scene) => {
      scene.addGroup({ rotate: [16, 0, 190], roll: 20 }, () => {
        addNut(scene);
        addStalkStub(scene, specimen);
      });
      addFigure(scene, (figure) => figure.addGroup({ rotate: [80, 0, 200] }, () => addNut(figure)), {
        side: [1, 0],
      });
    },
    addBract: (scene, getPedunclePoint) => {
      const bractColor = parseHexColor(fruit.bractColor);
      const veins = Array.from({ length: 26 }, (_, index) => {
        const y = (bractLengthMm * (index + random.sampleJitter(0.5))) / 28;
        const x = bractWidthMm * (index % 2 ? 0.5 : -0.5);
        return createVein([0, y], [x * 0.6, y + bractWidthMm * 0.2], [x, y + bractWidthMm * 0.7], 0.24);
      });
      const addMembrane = createMembrane(specimen, {
        outline: mirrorOutline(
          samplePoints(50, createProfile(bractLengthMm, bractWidthMm, [0.58, 0.55, 0.42])),
        ),
        veins: [...veins, createVein([0, 0], [0, 1], [0, bractLengthMm], 0.9)],
        areoleMm: 1.7,
      });
      const forkT = Math.min(0.9, 0.12 + (bractLengthMm * FUSED_FRACTION) / fruit.cluster.peduncleMm);
      const heading = getTangent(getPedunclePoint, forkT);
      const outward = normalize(cross([0, 0, Math.sign(getTangent(getPedunclePoint, 0)[0])], heading));
      const getMidribPoint = createCurve([
        ...[0.12, (0.12 + forkT) / 2, forkT].map(getPedunclePoint),
        ...[0.2, 0.4, 0.6].map((reach) =>
          addScaled(
            getPedunclePoint(forkT),
            normalize(addScaled(heading, outward, 0.35 + reach * 1.2)),
            reach * bractLengthMm,
          ),
        ),
      ]);
      addMembrane(scene, {
        getColor: (x, y) =>
          mixColors(
            bractColor,
            flushColor,
            0.55 * smoothstep(0.3, 1.3, y / bractLengthMm + 0.3 * noise.sample2D(x * 0.1, y * 0.06)),
          ),
        warpPoint: (x, y) => {
          const t = y / bractLengthMm;
          const across = normalize(cross(getTangent(getMidribPoint, t), [0, 0, 1]));
          return addScaled(
            addScaled(getMidribPoint(t), across, x),
            [0, 0, 1],
            Math.abs(x) * 0.22 * noise.sample2D(Math.sign(x), t * 5) - 0.4,
          );
        },
        segments: [12, 48],
      });
    },
  };
}
