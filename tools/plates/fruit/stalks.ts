import { mixColors, parseHexColor } from '../color.ts';
import { lerp, smoothstep } from '../interpolation.ts';
import {
  addScaled,
  addTube,
  createBezier,
  getCentroid,
  getLength,
  lerpVectors,
  normalize,
  subtract,
  type Attachment,
  type Curve,
  type Scene,
  type StalkBranching,
} from '../scene/index.ts';
import type { Specimen } from './specimen.ts';
import { createTissue } from './tissue.ts';

const WEATHERED_COLOR = parseHexColor('#6a4a2c');

/** Radius of a stalk that carries `fruitCount` fruit. */
export const getStalkRadius = ({ fruit }: Specimen, fruitCount: number): number =>
  (fruit.cluster.stalkDiameterMm / 2) * fruitCount ** 0.27;

export function addStalk(
  scene: Scene,
  { fruit, noise }: Specimen,
  getPathPoint: Curve,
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
    path: getPathPoint,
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
  const chord = subtract(end.position, start.position);
  const handleMm = getLength(chord) * 0.3;
  const first = addScaled(start.position, lerpVectors(start.direction, normalize(chord), 0.6), handleMm);
  const second = addScaled(end.position, end.direction, -handleMm);
  return createBezier(start.position, first, second, end.position);
}

/** Halves `tips` along the axis on which they spread furthest. */
function splitTips(tips: readonly Attachment[]): Attachment[][] {
  const spreads = ([0, 1, 2] as const).map(
    (axis) =>
      Math.max(...tips.map(({ position }) => position[axis])) -
      Math.min(...tips.map(({ position }) => position[axis])),
  );
  const axis = spreads.indexOf(Math.max(...spreads));
  const sorted = tips.toSorted((a, b) => a.position[axis]! - b.position[axis]!);
  const middle = Math.ceil(sorted.length / 2);
  return [sorted.slice(0, middle), sorted.slice(middle)].filter((half) => half.length > 0);
}

export function createFruitBranching(scene: Scene, specimen: Specimen): StalkBranching<Attachment> {
  return {
    partitionTips: (tips) => (tips.length > 8 ? splitTips(tips).flatMap(splitTips) : splitTips(tips)),
    addSharedStalk: (start, tips) => {
      const centroid = getCentroid(tips);
      const fork = {
        position: lerpVectors(start.position, centroid, 0.48),
        direction: normalize(subtract(centroid, start.position)),
      };
      const radiusMm = getStalkRadius(specimen, tips.length);
      addStalk(scene, specimen, createConnection(start, fork), radiusMm, radiusMm * 0.8);
      return fork;
    },
    addPedicel: (start, tip) =>
      addStalk(scene, specimen, createConnection(start, tip), getStalkRadius(specimen, 1)),
  };
}
