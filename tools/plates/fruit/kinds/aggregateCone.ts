import { mixColors, parseHexColor, scaleColor } from '../../color.ts';
import { lerp, smoothstep } from '../../interpolation.ts';
import {
  addBlade,
  addEllipsoid,
  addFigure,
  addScaled,
  addTube,
  createOutline,
  getDirection,
  GOLDEN_ANGLE_DEGREES,
  type Curve,
  type Scene,
} from '../../scene/index.ts';
import { addArillateSeed } from '../../seed/appendages.ts';
import { addSeedBody } from '../../seed/body.ts';
import type { FruitModel, Specimen } from '../specimen.ts';
import { addSpine } from '../spine.ts';
import { addStalkStub } from '../stalks.ts';
import { createTissue } from '../tissue.ts';

const WOODY_COLOR = parseHexColor('#54382a');

/** One carpel along +y, facing +z. An open one parts down the middle around its seed. */
function addFollicle(scene: Scene, specimen: Specimen, radiusMm: number, isOpen: boolean): void {
  const { fruit, seed, color, flushColor, noise, random } = specimen;
  const wallColor = mixColors(color, flushColor, random.sampleRange(0, radiusMm < 5 ? 0.9 : 0.45));
  const material = createTissue(noise, {
    color: wallColor,
    patchColor: mixColors(wallColor, flushColor, 0.6),
    patchMm: 8,
    roughness: 0.09,
    velvet: fruit.isDowny ? 0.4 : 0,
    gloss: fruit.isDowny ? 0.05 : 0.3,
    contour: 0.45,
  });
  for (const side of [-1, 1]) {
    scene.addGroup(
      { at: [side * radiusMm * (isOpen ? 0.62 : 0.14), 0, 0], roll: isOpen ? side * 24 : 0 },
      () =>
        addEllipsoid(scene, {
          radius: [radiusMm * (isOpen ? 0.45 : 0.82), radiusMm * (fruit.isDowny ? 1.35 : 1.12), radiusMm],
          segments: [20, 20],
          material,
        }),
    );
  }
  addSpine(scene, {
    start: [0, radiusMm * 0.85, radiusMm * 0.5],
    direction: [0, 1, 0.7],
    curl: [random.sampleJitter(0.2), -0.3, 0.5],
    lengthMm: radiusMm * 0.7,
    radiusMm: radiusMm * 0.2,
    material: { color: WOODY_COLOR },
  });
  if (isOpen)
    scene.addGroup({ at: [0, -seed.lengthMm * 0.62, radiusMm * 0.72], roll: random.sampleJitter(30) }, () =>
      addArillateSeed(scene, specimen),
    );
}

/** A magnolia's spike of follicles. In a hybrid few carpels swell, so the spike is knobbly and bent. */
export function createFollicleConeModel(specimen: Specimen): FruitModel {
  const { fruit, random, noise } = specimen;
  const isFullySet = fruit.widthMm > fruit.lengthMm * 0.45;
  const getWidth = createOutline(0.42, 0.4, 0.55);
  return {
    addFruit: (scene) => {
      const getAxisPoint: Curve = (t) => [
        isFullySet ? 0 : fruit.lengthMm * 0.16 * t * Math.sin(t * 5),
        t * fruit.lengthMm,
        0,
      ];
      const receptacle = createTissue(noise, {
        color: WOODY_COLOR,
        patchColor: scaleColor(WOODY_COLOR, 1.7),
        patchMm: 9,
        elongation: 0.6,
        roughness: 0.3,
      });
      addTube(scene, {
        path: (t) => getAxisPoint(t * 0.9),
        radius: (t) => fruit.widthMm * 0.16 * (1.1 - t * 0.6 + 0.08 * Math.sin(t * 110)),
        segments: [20, 90],
        material: receptacle,
      });
      const follicleCount = isFullySet ? 74 : 52;
      for (let index = 0; index < follicleCount; index++) {
        const t = (index + 0.5) / follicleCount;
        const facing = getDirection(lerp(112, 48, t ** 1.5), index * GOLDEN_ANGLE_DEGREES);
        const isSwollen = isFullySet || index % 4 === 1;
        const at = addScaled(
          getAxisPoint(lerp(0.24, 0.92, t)),
          facing,
          (fruit.widthMm / 2 - (isFullySet ? 5.5 : isSwollen ? 4 : 8.5)) * getWidth(t),
        );
        scene.addGroup({ at, toward: addScaled([0, 1, 0], facing, 0.2 - facing[1]), facing }, () =>
          addFollicle(
            scene,
            specimen,
            isSwollen ? random.sampleRange(5.8, 6.8) : 3.8,
            isSwollen && random.next() < (isFullySet ? 0.28 : 0.5),
          ),
        );
      }
    },
    addDetail: (scene) => {
      scene.addGroup({ rotate: [0, 0, 14] }, () => addArillateSeed(scene, specimen));
      addFigure(scene, (figure) => addSeedBody(figure, specimen, { segmentCount: 56 }), {
        side: [1, 0],
        gap: 0.1,
      });
    },
  };
}

/** A tulip tree's spindle of overlapping samaras, which falls to leave a cup around a bare spike. */
export function createSamaraConeModel(specimen: Specimen): FruitModel {
  const { fruit, seed, color, flushColor, random, noise } = specimen;
  const samaraMm = seed.wing?.lengthMm ?? seed.lengthMm;
  const addSamara = (scene: Scene, index: number, t: number, spreadDegrees: number) => {
    const tissue = createTissue(noise, {
      color: mixColors(color, flushColor, spreadDegrees > 0 ? 1 : random.sampleRange(0, 0.45)),
      patchMm: 5,
      elongation: 14,
      translucency: 0.2,
      gloss: 0.2,
    });
    scene.addGroup(
      { at: [0, t * (fruit.lengthMm - samaraMm * 0.8), 0], roll: index * GOLDEN_ANGLE_DEGREES },
      () =>
        addBlade(scene, {
          lengthMm: samaraMm * (spreadDegrees > 0 ? 1.1 : lerp(0.7, 0.85, smoothstep(0, 0.3, t))),
          widthMm: fruit.widthMm * 0.38,
          outline: createOutline(0.6, 0.4, 0.8),
          bend: (v) => spreadDegrees + lerp(95, 22, t) * Math.exp(-v * 3.6) - t * 9 + 9 * v ** 4,
          fold: -16,
          material: {
            ...tissue,
            color: (point) =>
              scaleColor(
                mixColors(tissue.color(point), flushColor, smoothstep(0.75, 1, point.v)),
                1 - 0.2 * smoothstep(0.06, 0, Math.abs(point.u - 0.5)),
              ),
          },
        }),
    );
  };
  return {
    addFruit: (scene) => {
      for (let index = 0; index < 64; index++) addSamara(scene, index, (index / 63) ** 1.2, 0);
    },
    addDetail: (scene) =>
      scene.addGroup({ rotate: [22, 0, -8] }, () => {
        for (let index = 0; index < 15; index++)
          addSamara(scene, index, index / 200, random.sampleRange(10, 24));
        addSpine(scene, {
          start: [0, 0, 0],
          direction: [0, 1, 0],
          lengthMm: fruit.lengthMm * 0.88,
          radiusMm: 3,
          taperExponent: 0.6,
          material: createTissue(noise, {
            color: scaleColor(flushColor, 0.75),
            patchMm: 9,
            elongation: 3,
            roughness: 0.3,
          }),
        });
        addStalkStub(scene, specimen);
      }),
  };
}
