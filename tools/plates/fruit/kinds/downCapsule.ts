import { mixColors, parseHexColor } from '../../color.ts';
import { lerp } from '../../interpolation.ts';
import { addBlade, addFigure, addLathe, createSpline, type Scene } from '../../scene/index.ts';
import { addBasalCup } from '../basalCup.ts';
import { addCotton, addPubescence } from '../hairs.ts';
import { getProfilePoint, toAxialFraction, type Profile } from '../profile.ts';
import type { FruitModel, Specimen } from '../specimen.ts';
import { addSpine } from '../spine.ts';
import { addStalkStub } from '../stalks.ts';
import { createTissue } from '../tissue.ts';

/** Relative widths at even steps of v. */
const WIDTHS = {
  ovoid: [0.08, 0.42, 0.8, 1, 0.96, 0.72, 0.4, 0.16, 0.06],
  conical: [0.1, 0.5, 0.9, 1, 0.8, 0.5, 0.27, 0.16, 0.1],
  beaked: [0.1, 0.55, 0.96, 0.94, 0.62, 0.38, 0.24, 0.16, 0.1],
};

const LINING_COLOR = parseHexColor('#ddd29c');
const STIGMA_COLOR = parseHexColor('#6a4a2a');

/** The capsules of willows, poplars and tamarisk, which split and curl back to release plumed seeds. */
export function createDownCapsuleModel(specimen: Specimen<'downCapsule'>): FruitModel {
  const { fruit, color, flushColor, random, noise } = specimen;
  const { lengthMm, widthMm, valveCount, scaleColor } = fruit;
  const getWidth = createSpline(WIDTHS[fruit.shape]);
  const sampleProfile: Profile = (v) => [(getWidth(v) * widthMm) / 2, toAxialFraction(v) * lengthMm];
  const wall = createTissue(noise, {
    color,
    patchColor: flushColor,
    patchMm: widthMm,
    gloss: fruit.isDowny ? 0.05 : 0.35,
    velvet: fruit.isDowny ? 0.45 : 0,
    contour: 0.5,
    translucency: 0.55,
  });

  const addClosedCapsule = (scene: Scene, detail: number) => {
    addLathe(scene, {
      profile: sampleProfile,
      getDisplacement: (u, v) =>
        -widthMm * 0.035 * getWidth(v) * Math.cos((u - 0.53) * Math.PI * valveCount) ** 60,
      segments: [12 * detail, 12 * detail],
      material: wall,
    });
    for (const side of [-1, 1]) {
      addSpine(scene, {
        start: [0, lengthMm * 0.98, 0],
        direction: [side * 0.4, 1, 0],
        curl: [side * 0.6, -0.2, 0],
        lengthMm: lengthMm * 0.11,
        radiusMm: widthMm * 0.06,
        taperExponent: 0.4,
        material: { color: STIGMA_COLOR },
      });
    }
    if (fruit.isDowny)
      addPubescence(scene, random, (u, v) => getProfilePoint(sampleProfile, u, v), 0.3, 25 * detail ** 2);
  };
  const addOpenCapsule = (scene: Scene, detail: number) => {
    const curlDegrees = fruit.shape === 'ovoid' ? 90 : random.sampleRange(190, 290);
    for (let index = 0; index < valveCount; index++) {
      scene.addGroup({ roll: 70 + (index * 360) / valveCount }, () =>
        addBlade(scene, {
          lengthMm: lengthMm * 1.1,
          widthMm: (widthMm * 2.5) / valveCount,
          outline: [0.3, 1, 0.85, 0.55, 0.3, 0.05],
          bend: (v) => 70 * Math.exp(-v * 7) + curlDegrees * v ** 2.6,
          cup: -75,
          segments: [4 * detail, 12 * detail],
          material: {
            ...wall,
            translucency: 0.3,
            color: (point) => mixColors(wall.color(point), LINING_COLOR, point.isBack ? 0.85 : point.v * 0.5),
          },
        }),
      );
    }
    addCotton(
      scene,
      random,
      [0, lengthMm * 0.22, 0],
      detail > 1 ? lengthMm * 0.72 : lerp(lengthMm, specimen.seed.plume?.lengthMm ?? 0, 0.7) * 1.4,
      110 * detail,
    );
  };
  const addCapsule = (scene: Scene, isOpen: boolean, detail: number) => {
    (isOpen ? addOpenCapsule : addClosedCapsule)(scene, detail);
    if (fruit.hasBasalCup) addBasalCup(scene, specimen, sampleProfile, 0.24);
    if (!scaleColor) return;
    const tipColor = parseHexColor(scaleColor);
    scene.addGroup({ at: [0, -fruit.cluster.pedicelMm * 0.7, 0], rotate: [36, -52, 0] }, () => {
      const getPoint = addBlade(scene, {
        lengthMm: lengthMm * 0.42,
        widthMm: widthMm * 0.6,
        cup: -40,
        bend: -20,
        segments: [4, 6 * detail],
        material: { color: ({ v }) => mixColors(flushColor, tipColor, Math.min(1, v * 2)) },
      });
      addPubescence(scene, random, getPoint, lengthMm * 0.13, 8 * detail);
    });
  };
  return {
    // Every second catkin is shedding its seed.
    addFruit: (scene, index) =>
      addCapsule(scene, Math.floor(index / fruit.cluster.fruitCount) % 2 === 1 && random.next() < 0.55, 1),
    addDiaspore: (scene) => {
      addCapsule(scene, true, 6);
      addStalkStub(scene, specimen);
    },
    addDetail: (scene) => {
      for (const isOpen of [false, true]) {
        const addStalkedCapsule = (figure: Scene) => {
          addCapsule(figure, isOpen, 5);
          addStalkStub(figure, specimen);
        };
        addFigure(scene, addStalkedCapsule, { side: [1, 0.4] });
      }
    },
  };
}
