import { createAcornModel } from './kinds/acorn.ts';
import { createFollicleConeModel, createSamaraConeModel } from './kinds/aggregateCone.ts';
import { createAlderConeModel } from './kinds/alderCone.ts';
import { createAcheneBallModel, createCapsuleBallModel } from './kinds/ball.ts';
import { createBirchCatkinModel } from './kinds/birchCatkin.ts';
import { createBladderCapsuleModel } from './kinds/bladderCapsule.ts';
import { createBractedNutletModel } from './kinds/bractedNutlet.ts';
import {
  createBeakedCapsuleModel,
  createHornedCapsuleModel,
  createLobedCapsuleModel,
} from './kinds/capsule.ts';
import { createDownCapsuleModel } from './kinds/downCapsule.ts';
import { createFleshyModel } from './kinds/fleshy.ts';
import { createGumnutModel } from './kinds/gumnut.ts';
import { createHazelnutModel } from './kinds/hazelnut.ts';
import { createLimeNutModel } from './kinds/limeNut.ts';
import { createMulberryModel } from './kinds/mulberry.ts';
import { createPairedSamaraModel } from './kinds/pairedSamara.ts';
import { createPodModel } from './kinds/pod.ts';
import { createSamaraModel } from './kinds/samara.ts';
import { createSpinyHuskModel } from './kinds/spinyHusk.ts';
import { createWingedNutModel } from './kinds/wingedNut.ts';
import type { FruitKind, FruitModel, Specimen } from './specimen.ts';

const MODEL_FACTORIES: { [Kind in FruitKind]: (specimen: Specimen<Kind>) => FruitModel } = {
  acheneBall: createAcheneBallModel,
  acorn: createAcornModel,
  alderCone: createAlderConeModel,
  beakedCapsule: createBeakedCapsuleModel,
  berry: createFleshyModel,
  birchCatkin: createBirchCatkinModel,
  bladderCapsule: createBladderCapsuleModel,
  bractedNutlet: createBractedNutletModel,
  burr: createSpinyHuskModel,
  capsuleBall: createCapsuleBallModel,
  conker: createSpinyHuskModel,
  downCapsule: createDownCapsuleModel,
  drupe: createFleshyModel,
  fig: createFleshyModel,
  fleshySeed: createFleshyModel,
  follicleCone: createFollicleConeModel,
  gumnut: createGumnutModel,
  hazelnut: createHazelnutModel,
  hornedCapsule: createHornedCapsuleModel,
  limeNut: createLimeNutModel,
  lobedCapsule: createLobedCapsuleModel,
  mast: createSpinyHuskModel,
  mulberry: createMulberryModel,
  pairedSamara: createPairedSamaraModel,
  pod: createPodModel,
  pome: createFleshyModel,
  samara: createSamaraModel,
  samaraCone: createSamaraConeModel,
  walnut: createFleshyModel,
  wingedNut: createWingedNutModel,
};

export function createFruitModel<Kind extends FruitKind>(specimen: Specimen<Kind>): FruitModel {
  const kind: Kind = specimen.fruit.kind;
  return MODEL_FACTORIES[kind](specimen);
}
