import { mixColors, parseHexColor, scaleColor, type Rgb } from '../../color.ts';
import type { Scene } from '../../scene/index.ts';
import { addArillateSeed } from '../../seed/appendages.ts';
import { addSeedBody } from '../../seed/body.ts';
import { addBasalCup } from '../basalCup.ts';
import { createProfile } from '../profile.ts';
import type { FruitModel, Specimen } from '../specimen.ts';
import { addSpine } from '../spine.ts';
import { addStalkStub } from '../stalks.ts';
import { createGradient, createTissue } from '../tissue.ts';
import { addHusk } from '../valves.ts';

const LINING_COLOR = parseHexColor('#e2cf9e');

function createWalls({ fruit, flushColor, noise }: Specimen, color: Rgb, elongation: number) {
  const patchMm = fruit.widthMm * 0.55;
  return {
    material: createTissue(noise, {
      color,
      patchColor: scaleColor(mixColors(color, flushColor, 0.5), 0.9),
      patchMm,
      elongation,
      roughness: 0.045,
      gloss: 0.3,
    }),
    lining: createTissue(noise, {
      color: mixColors(LINING_COLOR, color, 0.35),
      patchMm,
      elongation: 4,
      translucency: 0.3,
    }),
  };
}

function addSeedRing(
  scene: Scene,
  count: number,
  offsetMm: number,
  heightMm: number,
  addSeed: () => void,
): void {
  for (let index = 0; index < count; index++) {
    scene.addGroup({ roll: ((index + 0.5) * 360) / count }, () =>
      scene.addGroup({ at: [0, heightMm, offsetMm], rotate: [12, 0, 0] }, addSeed),
    );
  }
}

/** A model whose every `openInterval`th fruit, and whose detail, has split open. */
function createDehiscentModel(
  specimen: Specimen,
  openInterval: number,
  detailRotation: readonly [number, number, number],
  addCapsule: (scene: Scene, isOpen: boolean) => void,
): FruitModel {
  return {
    addFruit: (scene, index) => addCapsule(scene, index % openInterval === 1),
    collisionRadiusMm: specimen.fruit.widthMm * 0.62,
    addDetail: (scene) =>
      scene.addGroup({ rotate: detailRotation, roll: 18 }, () => {
        addCapsule(scene, true);
        addStalkStub(scene, specimen);
      }),
  };
}

/** Spindle: four pink lobes that part around orange arils. */
export function createLobedCapsuleModel(specimen: Specimen): FruitModel {
  const { fruit, seed, color } = specimen;
  const husk = {
    ...createWalls(specimen, color, 2),
    sampleProfile: createProfile(fruit.lengthMm, fruit.widthMm, [0.58, 0.42, 0.3]),
    valveCount: 4,
    wallRatio: 0.1,
    sutureDepth: 0.42,
  };
  return createDehiscentModel(specimen, 2, [32, 0, 186], (scene, isOpen) => {
    addHusk(scene, husk, isOpen ? 36 : 0);
    if (isOpen)
      addSeedRing(scene, 4, seed.widthMm * 0.5, fruit.lengthMm * 0.42, () =>
        addArillateSeed(scene, specimen),
      );
  });
}

/** Box: three valves, each with half of two styles as its horns. */
export function createHornedCapsuleModel(specimen: Specimen): FruitModel {
  const { fruit, seed, color, flushColor } = specimen;
  const sampleProfile = createProfile(fruit.lengthMm * 0.88, fruit.widthMm, [0.5, 0.48, 0.36]);
  return createDehiscentModel(specimen, 3, [40, 0, -6], (scene, isOpen) => {
    const wallColor = isOpen ? flushColor : color;
    const decorateValve = () => {
      for (const side of [-1, 1]) {
        addSpine(scene, {
          start: [side * fruit.widthMm * 0.2, fruit.lengthMm * 0.76, fruit.widthMm * 0.15],
          direction: [side * 0.25, 1, 0.1],
          curl: [side * 0.2, 0, 0.1],
          lengthMm: fruit.lengthMm * 0.34,
          radiusMm: fruit.widthMm * 0.1,
          material: { color: createGradient(wallColor, scaleColor(flushColor, 0.7)) },
        });
      }
    };
    addHusk(
      scene,
      {
        ...createWalls(specimen, wallColor, 1),
        sampleProfile,
        valveCount: 3,
        wallRatio: 0.14,
        sutureDepth: 0.04,
        decorateValve,
      },
      isOpen ? 30 : 0,
    );
    addBasalCup(scene, specimen, sampleProfile, 0.22);
    if (isOpen)
      addSeedRing(scene, 3, seed.widthMm * 0.5, fruit.lengthMm * 0.14, () => addSeedBody(scene, specimen));
  });
}

/** Lilac and foxglove tree: a pointed, woody capsule of two valves. */
export function createBeakedCapsuleModel(specimen: Specimen): FruitModel {
  const { fruit, color, flushColor, random } = specimen;
  const isOvoid = fruit.widthMm > fruit.lengthMm / 2;
  const sampleProfile = createProfile(
    fruit.lengthMm,
    fruit.widthMm,
    isOvoid ? [0.36, 0.5, 1.4] : [0.52, 0.5, 1.25],
  );
  return createDehiscentModel(specimen, 3, [12, 0, -6], (scene, isOpen) => {
    const walls = createWalls(
      specimen,
      mixColors(color, flushColor, isOpen ? 1 : random.sampleRange(0, 0.6)),
      3,
    );
    addHusk(
      scene,
      { ...walls, sampleProfile, valveCount: 2, wallRatio: 0.12, sutureDepth: 0.1 },
      isOpen ? 13 : 0,
    );
    addBasalCup(scene, specimen, sampleProfile, isOvoid ? 0.34 : 0.22);
  });
}
