import { mixColors, parseHexColor, scaleColor, type Rgb } from '../../color.ts';
import { clamp } from '../../interpolation.ts';
import {
  add,
  addBlade,
  addFigure,
  addLathe,
  addScaled,
  getDirection,
  getSpherePoints,
  type Scene,
  type Vec3,
} from '../../scene/index.ts';
import { addBasalCup } from '../basalCup.ts';
import type { Profile } from '../profile.ts';
import type { FruitModel } from '../specimen.ts';
import { addSpine, createJitter } from '../spine.ts';
import { addStalkStub } from '../stalks.ts';
import { createGradient, deepenColor } from '../tissue.ts';
import { addFleshySection } from './fleshySection.ts';
import {
  createFleshyProfile,
  createFleshyShape,
  createSkinMaterial,
  EYE_COLOR,
  type FleshySpecimen,
} from './fleshySkin.ts';

/** `v` locates the ring of sepals; `lengthRatio` is relative to that ring's radius. */
const CALYCES = {
  closedCalyx: { v: 0.915, polarDegrees: -62, lengthRatio: 1.05, bend: 25 },
  erectCalyx: { v: 0.93, polarDegrees: 14, lengthRatio: 1.9, bend: 50 },
  reflexedCalyx: { v: 0.9, polarDegrees: 48, lengthRatio: 1, bend: 95 },
  openCalyx: { v: 0.8, polarDegrees: 38, lengthRatio: 1.25, bend: -65 },
};

const SEPAL_TIP_COLOR = parseHexColor('#7d6c44');

function addApex(scene: Scene, { fruit, seed, random }: FleshySpecimen, profile: Profile, color: Rgb): void {
  const { apex, widthMm } = fruit;
  const start: Vec3 = [0, profile(1)[1] - widthMm * 0.01, 0];
  if (apex === 'styleScar') return;
  if (apex === 'point' || apex === 'calyxScar') {
    return addSpine(scene, {
      start,
      direction: [0, 1, 0],
      lengthMm: widthMm * 0.07,
      radiusMm: widthMm * 0.035,
      material: { color: EYE_COLOR },
    });
  }
  const { v, polarDegrees, lengthRatio, bend } = CALYCES[apex];
  const [ringMm, y] = profile(widthMm > 40 ? (1 + v) / 2 : v);
  const material = {
    color: createGradient(
      mixColors(color, EYE_COLOR, apex === 'openCalyx' ? 0.1 : 0.55),
      widthMm > 20 ? SEPAL_TIP_COLOR : EYE_COLOR,
      0,
      0.6,
    ),
    velvet: 0.15,
    translucency: 0.5,
  };
  for (let index = 0; index < 5; index++) {
    const facing = getDirection(90, index * 72 + 36);
    scene.addGroup(
      {
        at: addScaled([0, y - ringMm * 0.05, 0], facing, ringMm),
        toward: getDirection(polarDegrees + random.jitter(12), index * 72 + 36),
        facing,
      },
      () =>
        addBlade(scene, {
          lengthMm: ringMm * lengthRatio,
          widthMm: ringMm * 1.1,
          outline: apex === 'openCalyx' ? [0.8, 0.44, 0.38, 0.28, 0] : [1, 0.85, 0.5, 0],
          bend: bend + random.jitter(25),
          cup: -35,
          twist: random.jitter(35),
          segments: [4, 8],
          material,
        }),
    );
  }
  // A haw keeps one style for each stone; other pomes keep a tuft of withered stamens.
  const filamentCount = seed.kind === 'stone' ? fruit.seedCount : 6;
  for (let index = 0; index < filamentCount; index++) {
    const direction = getDirection(filamentCount === 1 ? 4 : 22, 90 + (index * 360) / filamentCount);
    addSpine(scene, {
      start,
      direction,
      lengthMm: Math.min(4, ringMm * (seed.kind === 'stone' ? 1.5 : 1)),
      radiusMm: Math.min(0.25, ringMm * 0.11),
      taperExponent: 0.3,
      curl: createJitter(random, 0.2),
      material: { color: SEPAL_TIP_COLOR },
    });
  }
}

function addSkinOutgrowths(
  scene: Scene,
  { fruit, random }: FleshySpecimen,
  color: Rgb,
  segmentCount: number,
): void {
  const { skin, lengthMm, widthMm } = fruit;
  if (skin !== 'warty' && skin !== 'bristly') return;
  const wartMaterial = {
    color: createGradient(
      mixColors(color, parseHexColor(fruit.fleshColor), 0.55),
      scaleColor(color, 0.85),
      0,
      0.6,
    ),
    gloss: 0.35,
    contour: 0.3,
  };
  for (const point of getSpherePoints(skin === 'warty' ? 340 : Math.ceil(segmentCount ** 2 * 0.6))) {
    const normal = add(point, createJitter(random, 0.025));
    const at: Vec3 = [
      normal[0] * widthMm * 0.485,
      lengthMm * (0.5 + normal[1] * 0.485),
      normal[2] * widthMm * 0.485,
    ];
    if (skin === 'warty') {
      scene.addGroup({ at, toward: normal, scale: widthMm * random.range(0.052, 0.066) }, () =>
        addLathe(scene, {
          profile: (v) => [1 - v ** 1.4, v * 1.25],
          segments: [6, 3],
          material: wartMaterial,
        }),
      );
    } else {
      const tip = addScaled(
        at,
        add(normal, createJitter(random, 0.7)),
        widthMm * (segmentCount > 20 ? 0.16 : 0.4),
      );
      scene.addHair({
        points: [at, tip],
        widthMm: (widthMm * 0.12) / Math.sqrt(segmentCount),
        color: mixColors(scaleColor(color, 0.7), [0.86, 0.36, 0.36], random.next() ** 2),
      });
    }
  }
}

export function createFleshyModel(specimen: FleshySpecimen): FruitModel {
  const { fruit, random } = specimen;
  const profile = createFleshyProfile(fruit);
  const unripeColor = fruit.unripeColor ? parseHexColor(fruit.unripeColor) : specimen.color;
  const addWholeFruit = (scene: Scene, unripeness: number, segmentCount: number) => {
    const color = deepenColor(mixColors(specimen.color, unripeColor, unripeness), random.range(0.9, 1.35));
    const flushColor = mixColors(
      specimen.flushColor,
      mixColors(unripeColor, specimen.color, 0.35),
      unripeness,
    );
    scene.addSurface({
      point: createFleshyShape(specimen, profile),
      segments: [segmentCount * 1.3, segmentCount],
      isClosed: true,
      material: createSkinMaterial(specimen, color, flushColor),
    });
    addApex(scene, specimen, profile, color);
    addSkinOutgrowths(scene, specimen, color, segmentCount);
    if (fruit.hasBasalCup) addBasalCup(scene, specimen, profile, 0.13);
  };
  const clusterSegmentCount = clamp(
    160 / Math.sqrt(fruit.cluster.fruitCount * fruit.cluster.countPerShoot),
    8,
    80,
  );
  return {
    addFruit: (scene, index) =>
      addWholeFruit(
        scene,
        fruit.unripeColor && index % 3 === 2 ? random.range(0.65, 1) : 0,
        clusterSegmentCount,
      ),
    addDetail: (scene) => {
      // A small fruit is also shown whole, since its apex is too small to see on the sprig.
      if (fruit.widthMm < 21 || fruit.apex === 'openCalyx') {
        scene.addGroup({ rotate: [fruit.apex === 'openCalyx' ? 68 : 42, 0, 196] }, () => {
          addWholeFruit(scene, 0, 56);
          addStalkStub(scene, specimen);
        });
      }
      if (fruit.skin !== 'bristly')
        addFigure(scene, (figure) => addFleshySection(figure, specimen, profile), { side: [1, 0], gap: 0.1 });
    },
  };
}
