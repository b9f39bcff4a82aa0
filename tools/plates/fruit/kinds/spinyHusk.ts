import { mixColors, parseHexColor, scaleColor } from '../../color.ts';
import { add, addScaled, normalize, type Scene, type Vec3 } from '../../scene/index.ts';
import { addSeedBody } from '../../seed/body.ts';
import { createProfile } from '../profile.ts';
import type { FruitModel, Specimen } from '../specimen.ts';
import { addSpine, createJitter } from '../spine.ts';
import { addStalkStub } from '../stalks.ts';
import { createGradient, createTissue } from '../tissue.ts';
import { addHusk, type HuskOptions } from '../valves.ts';

type HuskSpecimen = Specimen<'conker' | 'burr' | 'mast'>;

const HUSKS = {
  conker: { valveCount: 3, wallRatio: 0.22, openDegrees: 27, shape: [0.52, 0.54, 0.5] },
  burr: { valveCount: 4, wallRatio: 0.12, openDegrees: 36, shape: [0.48, 0.45, 0.5] },
  mast: { valveCount: 4, wallRatio: 0.14, openDegrees: 36, shape: [0.42, 0.5, 0.8] },
} as const;

/** A burr's spines branch in tufts of this many. */
const TUFT_SIZE = 8;
/** A spineless cupule has this many short lamellae. */
const LAMELLA_COUNT = 60;

function createArmature({ fruit, color, flushColor, random }: HuskSpecimen): HuskOptions['armature'] {
  const { kind, spineCount, spineLengthMm } = fruit;
  if (kind === 'burr') {
    const addTuft = (scene: Scene, root: Vec3, normal: Vec3) => {
      for (let index = 0; index < TUFT_SIZE * 2; index++) {
        const tip = addScaled(
          root,
          normalize(add(normal, createJitter(random, 0.62))),
          spineLengthMm * random.sampleRange(0.6, 1),
        );
        scene.addHair({
          points: [root, tip],
          widthMm: 0.5,
          color: scaleColor(mixColors(color, flushColor, random.next()), random.sampleRange(0.62, 1.3)),
        });
      }
    };
    return { count: Math.round(spineCount / TUFT_SIZE), addItem: addTuft };
  }
  const isConker = kind === 'conker';
  const material = {
    color: createGradient(color, isConker ? [0.4, 0.24, 0.12] : flushColor, 0.25, 0.9),
    contour: 0.35,
  };
  return {
    count: spineCount || LAMELLA_COUNT,
    addItem: (scene, root, normal) =>
      addSpine(scene, {
        start: addScaled(root, normal, -spineLengthMm * 0.06),
        direction: add(normal, createJitter(random, 0.2)),
        lengthMm: spineLengthMm * random.sampleRange(0.65, 1.1),
        radiusMm: spineLengthMm * (isConker ? 0.27 : spineCount ? 0.12 : 0.55),
        taperExponent: isConker ? 2 : 0.8,
        curl: add(createJitter(random, isConker ? 0.08 : 0.55), [0, isConker ? 0 : 0.6, 0]),
        material,
      }),
  };
}

function addNuts(scene: Scene, specimen: HuskSpecimen): void {
  const { fruit, seed } = specimen;
  const addNut = () => addSeedBody(scene, specimen, { segmentCount: 56 });
  if (fruit.kind === 'conker') {
    scene.addGroup({ at: [0, fruit.lengthMm * 0.52, 0], rotate: [20, 0, 105] }, () =>
      scene.addGroup({ at: [0, -seed.lengthMm / 2, 0] }, addNut),
    );
    return;
  }
  for (const side of fruit.kind === 'burr' ? [-1, 0, 1] : [-0.42, 0.42]) {
    const at: Vec3 = [side * seed.thicknessMm * 0.7, fruit.lengthMm * 0.22, 0];
    scene.addGroup(
      { at, rotate: [0, 0, -side * 10], roll: side < 0 ? -90 : 90, scale: [1, 1.08, side ? 1 : 0.7] },
      addNut,
    );
  }
}

/** Horse-chestnut capsules, sweet chestnut burrs and beech cupules. */
export function createSpinyHuskModel(specimen: HuskSpecimen): FruitModel {
  const { fruit, color, flushColor, noise } = specimen;
  const { shape, openDegrees, ...walls } = HUSKS[fruit.kind];
  const liningColor = parseHexColor(fruit.liningColor);
  const husk: HuskOptions = {
    ...walls,
    sampleProfile: createProfile(fruit.lengthMm, fruit.widthMm, shape),
    sutureDepth: 0.035,
    material: createTissue(noise, {
      color: scaleColor(color, fruit.kind === 'burr' ? 0.6 : 1),
      patchColor: scaleColor(flushColor, fruit.kind === 'burr' ? 0.6 : 1),
      patchMm: fruit.widthMm * 0.26,
      roughness: 0.09,
      gloss: 0.16,
    }),
    lining: createTissue(noise, {
      color: liningColor,
      patchColor: mixColors(liningColor, flushColor, 0.35),
      patchMm: fruit.widthMm * 0.3,
      elongation: 4,
      translucency: 0.5,
    }),
    armature: createArmature(specimen),
  };
  const addOpenHusk = (scene: Scene, degrees: number) => {
    addHusk(scene, husk, degrees);
    if (degrees > 0) addNuts(scene, specimen);
  };
  return {
    addFruit: (scene, index) => addOpenHusk(scene, index % 2 ? openDegrees * 0.42 : 0),
    collisionRadiusMm: fruit.widthMm * 0.56 + fruit.spineLengthMm * 0.5,
    addDetail: (scene) =>
      scene.addGroup(
        { rotate: [fruit.kind === 'mast' ? 34 : 56, 0, -12], roll: fruit.kind === 'conker' ? 0 : 30 },
        () => {
          addOpenHusk(scene, openDegrees);
          if (fruit.kind === 'mast') addStalkStub(scene, specimen);
        },
      ),
  };
}
