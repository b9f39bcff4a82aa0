import { mixColors, parseHexColor, scaleColor } from '../../color.ts';
import { lerp, smoothstep } from '../../interpolation.ts';
import { addTube, TAU, type Material, type Scene, type Vec3 } from '../../scene/index.ts';
import { addShedSeed } from '../../seed/appendages.ts';
import { addSeedBody } from '../../seed/body.ts';
import type { FruitModel, Specimen } from '../specimen.ts';
import { createTissue } from '../tissue.ts';

/** `depthRatio` is thickness over width, `waist` the narrowing between seeds, `bow` the tip's offset over the length. */
const FORMS = {
  flat: { depthRatio: 0.1, swelling: 0.08, waist: 0.035, bow: 0.07, twistTurns: 0.07 },
  constricted: { depthRatio: 0.2, swelling: 0.3, waist: 0.18, bow: 0.08, twistTurns: 0.1 },
  twisted: { depthRatio: 0.08, swelling: 0.08, waist: 0.05, bow: 0.26, twistTurns: 0.85 },
  cylindrical: { depthRatio: 1, swelling: 0, waist: 0.02, bow: 0.1, twistTurns: 0 },
  curved: { depthRatio: 0.8, swelling: 0, waist: 0, bow: 0.3, twistTurns: 0 },
};

/** The opened detail of a longer pod shows only this many widths of it. */
const MAX_DETAIL_WIDTHS = 8;

const getSeedPosition = (index: number, seedCount: number): number =>
  lerp(0.14, 0.88, (index + 0.5) / seedCount);

/** 1 over a seed and 0 between seeds. */
function getSeedSwelling(t: number, seedCount: number): number {
  return t < 0.14 || t > 0.88 ? 0 : Math.sin(((t - 0.14) / 0.74) * seedCount * Math.PI) ** 2;
}

function getHalfWidth({ fruit }: Specimen<'pod'>, t: number): number {
  const taper = Math.min(0.3, (fruit.widthMm * 1.3) / fruit.lengthMm);
  const ends = Math.sin((Math.min(1, t / taper) * Math.PI) / 2) * smoothstep(1.01, 1 - taper, t) ** 0.7;
  return (
    (fruit.widthMm / 2) *
    lerp(0.05, 1, ends) *
    (1 - FORMS[fruit.form].waist * (1 - getSeedSwelling(t, fruit.seedCount)))
  );
}

function createWallMaterial({ fruit, color, flushColor, noise, random }: Specimen<'pod'>): Material {
  const ripeColor = mixColors(color, flushColor, random.next() ** 2 * 0.8);
  const tissue = createTissue(noise, {
    color: ripeColor,
    patchColor: mixColors(ripeColor, flushColor, 0.6),
    patchMm: fruit.widthMm * 1.1,
    elongation: FORMS[fruit.form].swelling ? 0.5 : 6,
    gloss: fruit.isDowny ? 0.1 : 0.34,
    velvet: fruit.isDowny ? 0.3 : 0,
  });
  const shading = FORMS[fruit.form].swelling ? 0.2 : 0;
  return {
    ...tissue,
    color: (point) =>
      scaleColor(
        tissue.color(point),
        1.06 - shading * getSeedSwelling(point.v, fruit.seedCount) * Math.cos(point.u * TAU) ** 8,
      ),
  };
}

function addClosedPod(scene: Scene, specimen: Specimen<'pod'>): void {
  const { fruit, color, random, noise } = specimen;
  const { depthRatio, swelling, bow, twistTurns } = FORMS[fruit.form];
  const lengthMm = fruit.lengthMm * random.sampleRange(0.85, 1.05);
  const bowMm = lengthMm * bow * random.sampleRange(0.5, 1) * random.pickItem([-1, 1]);
  const twist = twistTurns * TAU * random.sampleRange(0.6, 1.2);
  const getPoint = (u: number, v: number): Vec3 => {
    const halfWidthMm = getHalfWidth(specimen, v);
    const x = -Math.sin(u * TAU) * halfWidthMm;
    const z =
      -Math.cos(u * TAU) *
      halfWidthMm *
      (depthRatio + swelling * getSeedSwelling(v, fruit.seedCount) * Math.cos(u * TAU) ** 4);
    const offsetMm = bowMm * v * (v + 0.2 * noise.sample2D(v * 2, bowMm));
    return [
      offsetMm + x * Math.cos(twist * v) + z * Math.sin(twist * v),
      v * lengthMm,
      z * Math.cos(twist * v) - x * Math.sin(twist * v),
    ];
  };
  scene.addSurface({
    getPoint,
    segments: [24, 120],
    isClosed: true,
    material: createWallMaterial(specimen),
  });
  for (const u of [0.25, 0.75]) {
    addTube(scene, {
      path: (t) => getPoint(u, t),
      radius: fruit.widthMm * (u < 0.5 ? 0.045 : 0.025),
      segments: [6, 120],
      material: { color: scaleColor(color, 0.8), gloss: 0.25, contour: 0.4 },
    });
  }
}

/** One valve from the inside, from `startT` to the tip, with or without its seeds. */
function addOpenValve(scene: Scene, specimen: Specimen<'pod'>, startT: number, hasSeeds: boolean): void {
  const { fruit, seed, color, noise, random } = specimen;
  const liningColor = parseHexColor(fruit.liningColor);
  const lining = createTissue(noise, {
    color: liningColor,
    patchMm: fruit.widthMm * 0.7,
    elongation: 0.5,
    gloss: 0.3,
    roughness: 0.03,
    translucency: 0.3,
  });
  const getHollow = (u: number, v: number) =>
    getSeedSwelling(lerp(startT, 1, v), fruit.seedCount) *
    Math.sin(u * Math.PI) ** 4 *
    FORMS[fruit.form].swelling;
  const getPoint = (u: number, v: number): Vec3 => {
    const halfWidthMm = getHalfWidth(specimen, lerp(startT, 1, v));
    return [
      (u * 2 - 1) * halfWidthMm,
      v * (1 - startT) * fruit.lengthMm,
      -halfWidthMm * (0.25 * Math.sin(u * Math.PI) + getHollow(u, v)),
    ];
  };
  scene.addSurface({
    getPoint,
    segments: [16, 120],
    material: {
      ...lining,
      color: (point) =>
        mixColors(
          lining.color(point),
          color,
          Math.max(
            smoothstep(0.36, 0.45, Math.abs(point.u - 0.5)),
            Math.min(0.3, getHollow(point.u, point.v) * 2),
          ),
        ),
    },
  });
  for (let index = 0; hasSeeds && index < fruit.seedCount; index++) {
    const v = (getSeedPosition(index, fruit.seedCount) - startT) / (1 - startT);
    if (v < 0.04) continue;
    scene.addGroup(
      {
        at: [0, getPoint(0.5, v)[1], seed.wing ? 0.3 + index * 0.05 : -seed.thicknessMm * 0.3],
        rotate: [0, 0, (fruit.form === 'curved' ? -20 : 76) + random.sampleJitter(8)],
      },
      () =>
        scene.addGroup({ at: [0, -seed.lengthMm / 2, 0] }, () =>
          seed.wing ? addShedSeed(scene, specimen, 24) : addSeedBody(scene, specimen),
        ),
    );
  }
}

/** Legumes, the bean-like capsules of catalpa and the follicles of katsura. */
export function createPodModel(specimen: Specimen<'pod'>): FruitModel {
  const { lengthMm, widthMm, form } = specimen.fruit;
  const startT = form === 'twisted' ? 0.6 : Math.max(0, 1 - (MAX_DETAIL_WIDTHS * widthMm) / lengthMm);
  return {
    addFruit: (scene) => addClosedPod(scene, specimen),
    collisionRadiusMm: widthMm * 0.8,
    addDetail: (scene) => {
      for (const side of startT > 0 ? [1] : [-1, 1]) {
        scene.addGroup({ at: [0, 0, side], rotate: [0, 0, (form === 'curved' ? 0 : 180) + side * 11] }, () =>
          addOpenValve(scene, specimen, startT, side > 0),
        );
      }
    },
  };
}
