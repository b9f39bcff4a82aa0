import { mixColors, scaleColor, type Rgb } from '../../color.ts';
import {
  add,
  addEllipsoid,
  addLathe,
  addScaled,
  getDirection,
  getSpherePoints,
  TAU,
  type Scene,
  type Vec3,
} from '../../scene/index.ts';
import { addShedSeed } from '../../seed/appendages.ts';
import type { FruitModel, Specimen } from '../specimen.ts';
import { addSpine, createJitter } from '../spine.ts';
import { addStalkStub } from '../stalks.ts';
import { createGradient, createTissue } from '../tissue.ts';

const ACHENE_COUNT = 640;
const CAPSULE_COUNT = 42;
const STYLE_COLOR: Rgb = [0.42, 0.26, 0.14];

function addAcheneHeads(
  scene: Scene,
  { fruit, color, flushColor, random, noise }: Specimen,
  center: Vec3,
  normals: readonly Vec3[],
): void {
  const radiusMm = fruit.widthMm * 0.44;
  const noiseOffset = random.sampleRange(0, 100);
  for (const point of normals) {
    const normal = add(point, createJitter(random, 0.02));
    const headColor = mixColors(
      color,
      flushColor,
      0.5 + 0.5 * noise.sample3D(normal[0] + noiseOffset, normal[1], normal[2]),
    );
    scene.addGroup({ at: addScaled(center, normal, radiusMm), toward: normal }, () => {
      addLathe(scene, {
        profile: (v) => [1.25 * (1 - v * v), v * 1.9 - 0.3],
        segments: [6, 3],
        material: {
          color: createGradient(headColor, mixColors(headColor, STYLE_COLOR, 0.6), 0.5, 1),
          contour: 0.3,
        },
      });
      scene.addHair({
        points: [
          [0, 1.4, 0],
          add([0, 2.8, 0], createJitter(random, 0.3)),
          add([0, 3.8, 0], createJitter(random, 0.9)),
        ],
        widthMm: 0.3,
        color: STYLE_COLOR,
      });
    });
  }
}

/** A plane tree's ball of tightly packed achenes. */
export function createAcheneBallModel(specimen: Specimen): FruitModel {
  const { fruit, seed, color, noise, random } = specimen;
  const radiusMm = fruit.widthMm * 0.44;
  const core = createTissue(noise, { color: scaleColor(color, 0.7), patchMm: 8, roughness: 0.25 });
  return {
    addFruit: (scene) => {
      addEllipsoid(scene, { center: [0, radiusMm * 0.8, 0], radius: radiusMm, material: core });
      addAcheneHeads(scene, specimen, [0, radiusMm * 0.8, 0], getSpherePoints(ACHENE_COUNT));
    },
    addDetail: (scene) =>
      scene.addGroup({ rotate: [-10, -22, 0] }, () => {
        const coreMm = radiusMm + 1.5 - seed.lengthMm;
        addAcheneHeads(
          scene,
          specimen,
          [0, 0, 0],
          getSpherePoints(ACHENE_COUNT).filter(([, , z]) => z < -0.05),
        );
        addEllipsoid(scene, { center: [0, 0, -1.5], radius: [radiusMm, radiusMm, 1], material: core });
        addEllipsoid(scene, { radius: [coreMm, coreMm, coreMm * 0.6], material: core });
        for (let degrees = 0; degrees < 360; degrees += 10) {
          const toward = getDirection(degrees + random.sampleJitter(2), 90);
          scene.addGroup({ at: addScaled([0, 0, random.next()], toward, coreMm), toward }, () =>
            addShedSeed(scene, specimen, 14),
          );
        }
      }),
  };
}

function addCapsuleBall(
  scene: Scene,
  { fruit, color, flushColor, random, noise }: Specimen,
  isRipe: boolean,
): void {
  const radiusMm = fruit.widthMm * 0.37;
  const center: Vec3 = [0, radiusMm, 0];
  const wallColor = isRipe ? color : flushColor;
  const wall = createTissue(noise, { color: wallColor, patchMm: 7, roughness: 0.3 });
  const beak = { color: createGradient(scaleColor(wallColor, 1.2), STYLE_COLOR, 0.3, 1), gloss: 0.3 };
  addEllipsoid(scene, { center, radius: radiusMm, material: wall });
  for (const normal of getSpherePoints(CAPSULE_COUNT).slice(1)) {
    scene.addGroup(
      {
        at: addScaled(center, normal, radiusMm * 0.96),
        toward: normal,
        roll: random.sampleRange(0, 180),
        scale: radiusMm * 0.3,
      },
      () => {
        addLathe(scene, {
          profile: [
            [1.08, -0.2],
            [0.98, 0.3],
            [0.78, 0.42],
            [0.6, 0.2],
          ],
          getDisplacement: (u) => 0.06 * Math.cos(u * TAU * 11),
          segments: [44, 6],
          material: { color: createGradient(wallColor, scaleColor(wallColor, 1.3)), contour: 0.4 },
        });
        addEllipsoid(scene, {
          radius: [0.72, isRipe ? 0.24 : 0.7, 0.72],
          segments: [10, 8],
          material: { color: scaleColor(wallColor, isRipe ? 0.16 : 1), gloss: 0 },
        });
        for (const side of [-1, 1]) {
          addSpine(scene, {
            start: [side * (isRipe ? 0.58 : 0.2), 0.2, 0],
            direction: [side * 0.15, 1, 0],
            curl: [side * random.sampleRange(0, 0.4), 0, random.sampleJitter(0.2)],
            lengthMm: random.sampleRange(1.6, 2.2),
            radiusMm: 0.36,
            taperExponent: 1.5,
            material: beak,
          });
        }
      },
    );
  }
}

/** A sweet gum's ball of fused, two-beaked capsules. */
export function createCapsuleBallModel(specimen: Specimen): FruitModel {
  return {
    addFruit: (scene, index) => addCapsuleBall(scene, specimen, index % 2 === 0),
    addDetail: (scene) =>
      scene.addGroup({ rotate: [0, 0, 170] }, () => {
        addCapsuleBall(scene, specimen, true);
        addStalkStub(scene, specimen);
      }),
  };
}
