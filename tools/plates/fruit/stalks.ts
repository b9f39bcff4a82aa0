import { mixColors, parseHexColor } from '../color.ts';
import { lerp, smoothstep } from '../interpolation.ts';
import {
  add,
  addScaled,
  addTube,
  getLength,
  lerpVectors,
  normalize,
  scale,
  subtract,
  type Curve,
  type Scene,
  type Vec3,
} from '../scene/index.ts';
import type { Specimen } from './specimen.ts';
import { createTissue } from './tissue.ts';

/** One end of a stalk, and the stalk's direction there. */
export interface Attachment {
  at: Vec3;
  toward: Vec3;
}

const WEATHERED_COLOR = parseHexColor('#6a4a2c');

/** Radius of a stalk that carries `fruitCount` fruit. */
export const getStalkRadius = ({ fruit }: Specimen, fruitCount: number): number =>
  (fruit.cluster.stalkDiameterMm / 2) * fruitCount ** 0.27;

export function addStalk(
  scene: Scene,
  { fruit, noise }: Specimen,
  path: Curve,
  baseRadiusMm: number,
  tipRadiusMm = baseRadiusMm,
): void {
  const color = parseHexColor(fruit.cluster.stalkColor);
  const material = createTissue(noise, {
    color,
    patchColor: mixColors(color, WEATHERED_COLOR, 0.45),
    patchMm: baseRadiusMm * 7,
    elongation: 2,
    gloss: 0.2,
    contour: 0.5,
  });
  addTube(scene, {
    path,
    radius: (t) =>
      lerp(baseRadiusMm, tipRadiusMm, t) *
      (1 + 0.25 * smoothstep(0.12, 0, t) + 0.35 * smoothstep(0.82, 1, t)),
    segments: [baseRadiusMm > 1 ? 14 : 7, 18],
    material,
    endMaterial: baseRadiusMm > 0.6 ? material : undefined,
  });
}

/** Adds the cut end of a pedicel below a detached fruit. */
export function addStalkStub(scene: Scene, specimen: Specimen): void {
  const lengthMm = Math.min(specimen.fruit.cluster.pedicelMm + 0.3, specimen.fruit.lengthMm * 0.36);
  addStalk(
    scene,
    specimen,
    (t) => [lengthMm * 0.2 * (1 - t) ** 2, lengthMm * (t - 0.97), 0],
    getStalkRadius(specimen, 1),
  );
}

function createConnection(start: Attachment, end: Attachment): Curve {
  const chord = subtract(end.at, start.at);
  const handleMm = getLength(chord) * 0.3;
  const first = addScaled(start.at, lerpVectors(start.toward, normalize(chord), 0.6), handleMm);
  const second = addScaled(end.at, end.toward, -handleMm);
  return (t) => {
    const middle = lerpVectors(first, second, t);
    return lerpVectors(
      lerpVectors(lerpVectors(start.at, first, t), middle, t),
      lerpVectors(middle, lerpVectors(second, end.at, t), t),
      t,
    );
  };
}

/** Halves `tips` along the axis on which they spread furthest. */
function splitTips(tips: readonly Attachment[]): Attachment[][] {
  const spreads = ([0, 1, 2] as const).map(
    (axis) => Math.max(...tips.map(({ at }) => at[axis])) - Math.min(...tips.map(({ at }) => at[axis])),
  );
  const axis = spreads.indexOf(Math.max(...spreads));
  const sorted = tips.toSorted((a, b) => a.at[axis]! - b.at[axis]!);
  const middle = Math.ceil(sorted.length / 2);
  return [sorted.slice(0, middle), sorted.slice(middle)].filter((half) => half.length > 0);
}

/** Joins `start` to every tip by repeatedly forking stalks. With `forksAtStart`, rays leave `start` itself. */
export function addBranches(
  scene: Scene,
  specimen: Specimen,
  start: Attachment,
  tips: readonly Attachment[],
  forksAtStart: boolean,
): void {
  if (forksAtStart) {
    const groups = tips.length > 8 ? splitTips(tips).flatMap(splitTips) : splitTips(tips);
    for (const group of groups) addBranches(scene, specimen, start, group, false);
    return;
  }
  const radiusMm = getStalkRadius(specimen, tips.length);
  if (tips.length === 1) return addStalk(scene, specimen, createConnection(start, tips[0]!), radiusMm);
  const centroid = scale(tips.map(({ at }) => at).reduce(add), 1 / tips.length);
  const fork = { at: lerpVectors(start.at, centroid, 0.48), toward: normalize(subtract(centroid, start.at)) };
  addStalk(scene, specimen, createConnection(start, fork), radiusMm, radiusMm * 0.8);
  addBranches(scene, specimen, fork, tips, true);
}
