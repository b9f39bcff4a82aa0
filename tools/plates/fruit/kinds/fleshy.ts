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
  APICAL_SCAR_COLOR,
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

function addApex(
  scene: Scene,
  { fruit, seed, random }: FleshySpecimen,
  sampleProfile: Profile,
  color: Rgb,
): void {
  const { apex, widthMm } = fruit;
  const start: Vec3 = [0, sampleProfile(1)[1] - widthMm * 0.01, 0];
  if (apex === 'styleScar') return;
  if (apex === 'point' || apex === 'calyxScar') {
    return addSpine(scene, {
      start,
      direction: [0, 1, 0],
      lengthMm: widthMm * 0.07,
      radiusMm: widthMm * 0.035,
      material: { color: APICAL_SCAR_COLOR },
    });
  }
  const { v, polarDegrees, lengthRatio, bend } = CALYCES[apex];
  const [ringMm, y] = sampleProfile(widthMm > 40 ? (1 + v) / 2 : v);
  const material = {
    color: createGradient(
      mixColors(color, APICAL_SCAR_COLOR, apex === 'openCalyx' ? 0.1 : 0.55),
      widthMm > 20 ? SEPAL_TIP_COLOR : APICAL_SCAR_COLOR,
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
        toward: getDirection(polarDegrees + random.sampleJitter(12), index * 72 + 36),
        facing,
      },
      () =>
        addBlade(scene, {
          lengthMm: ringMm * lengthRatio,
          widthMm: ringMm * 1.1,
          outline: apex === 'openCalyx' ? [0.8, 0.44, 0.38, 0.28, 0] : [1, 0.85, 0.5, 0],
          bend: bend + random.sampleJitter(25),
          cup: -35,
          twist: random.sampleJitter(35),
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
      scene.addGroup({ at, toward: normal, scale: widthMm * random.sampleRange(0.052, 0.066) }, () =>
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

/** A small fruit is also shown whole, since its apex is too small to see on the sprig. */
export function getFleshyDetailViews({ widthMm, apex, skin }: FleshySpecimen['fruit']): {
  hasWholeView: boolean;
  hasSection: boolean;
} {
  return { hasWholeView: widthMm < 21 || apex === 'openCalyx', hasSection: skin !== 'bristly' };
}

export function createFleshyModel(specimen: FleshySpecimen): FruitModel {
  const { fruit, random } = specimen;
  const sampleProfile = createFleshyProfile(fruit);
  const unripeColor = fruit.unripeColor ? parseHexColor(fruit.unripeColor) : specimen.color;
  const addWholeFruit = (scene: Scene, unripeness: number, segmentCount: number) => {
    const color = deepenColor(
      mixColors(specimen.color, unripeColor, unripeness),
      random.sampleRange(0.9, 1.35),
    );
    const flushColor = mixColors(
      specimen.flushColor,
      mixColors(unripeColor, specimen.color, 0.35),
      unripeness,
    );
    scene.addSurface({
      getPoint: createFleshyShape(specimen, sampleProfile),
      segments: [segmentCount * 1.3, segmentCount],
      isClosed: true,
      material: createSkinMaterial(specimen, color, flushColor),
    });
    addApex(scene, specimen, sampleProfile, color);
    addSkinOutgrowths(scene, specimen, color, segmentCount);
    if (fruit.hasBasalCup) addBasalCup(scene, specimen, sampleProfile, 0.13);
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
        fruit.unripeColor && index % 3 === 2 ? random.sampleRange(0.65, 1) : 0,
        clusterSegmentCount,
      ),
    addDetail: (scene) => {
      const { hasWholeView, hasSection } = getFleshyDetailViews(fruit);
      if (hasWholeView) {
        scene.addGroup({ rotate: [fruit.apex === 'openCalyx' ? 68 : 42, 0, 196] }, () => {
          addWholeFruit(scene, 0, 56);
          addStalkStub(scene, specimen);
        });
      }
      if (hasSection)
        addFigure(scene, (figure) => addFleshySection(figure, specimen, sampleProfile), {
          side: [1, 0],
          gap: 0.1,
        });
    },
  };
}
