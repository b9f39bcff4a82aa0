import { getPartTraits } from '@leafmark/domain/traits';
import { mixColors, parseHexColor, scaleColor, type Rgb } from '../color.ts';
import { clamp, lerp, smoothstep } from '../interpolation.ts';
import {
  addScaled,
  addTube,
  getTangent,
  measureBounds,
  measureExtent,
  rotateAround,
  sampleTexture,
  type Scene,
  type Vec3,
} from '../scene/index.ts';
import type { ShootAxis } from '../twig/axis.ts';
import { addLeafBlade, createFoliage } from '../twig/foliage.ts';
import type { Specimen } from './specimen.ts';
import { createGradient } from './tissue.ts';

interface Sprig {
  axis: ShootAxis;
  nodePositions: readonly number[];
  /** Points that leaves should leave clear. */
  focalPoints: readonly Vec3[];
}

interface LeafSize {
  lengthMm: number;
  widthMm: number;
  petioleMm: number;
}

/** A leaf longer than this many sprig extents would dwarf the fruit, so it is left out. */
const MAX_LEAF_RATIOS = { simple: 1.55, trifoliate: 1.2, pinnate: 1.3, bipinnate: 1, palmate: 0.7 };
const LAYOUT_ATTEMPT_COUNT = 250;
/** Leaves are painted paler than life, so that the fruit stands forward. */
const WASH_COLOR: Rgb = [0.9, 0.93, 0.76];

const getPlaneDistance = (a: Vec3, b: Vec3): number => Math.hypot(a[0] - b[0], a[1] - b[1]);

const isGreen = ([red, green, blue]: Rgb): boolean => green > red * 0.93 && green > blue * 1.15;

/** Samples leaf angles, and keeps the set that is most compact and hides least. */
function selectLeafPoses(
  scene: Scene,
  specimen: Specimen,
  { axis, nodePositions, focalPoints }: Sprig,
  size: LeafSize,
) {
  const { speciesId, fruit, color, random } = specimen;
  const { lengthMm, widthMm, petioleMm } = size;
  const { min, max } = measureBounds(scene);
  const leavesPerNode = getPartTraits(speciesId, 'leaf').arrangement === 'alternate' ? 1 : 2;
  const minLeafCount =
    lengthMm < measureExtent(scene) * 0.7 && (leavesPerNode > 1 || fruit.cluster.form === 'fascicle') ? 2 : 1;
  const leafCount = Math.round(
    clamp(
      ((fruit.cluster.form === 'raceme' ? 0.38 : 0.5) * measureExtent(scene) ** 2) /
        ((lengthMm + petioleMm) * Math.max(widthMm, lengthMm * 0.3)) +
        0.3,
      minLeafCount,
      nodePositions.length * leavesPerNode,
    ),
  );
  // White down shows best against a leaf, and green fruit worst.
  const overlapWeight = fruit.kind === 'downCapsule' ? 0.25 : isGreen(color) ? 1.5 : 0.8;
  const layouts = Array.from({ length: LAYOUT_ATTEMPT_COUNT }, (_, attempt) => {
    const poses = Array.from({ length: leafCount }, (_, index) => {
      const t =
        nodePositions[(Math.floor(index / leavesPerNode) + ((attempt >> 1) % 2)) % nodePositions.length]!;
      const toward = rotateAround(
        getTangent(axis.getPathPoint, t),
        [0, 0, 1],
        ((index + attempt) % 2 ? 1 : -1) *
          random.sampleRange(22, fruit.cluster.carriage === 'pendent' ? 112 : 88),
      );
      return {
        at: axis.getPathPoint(t),
        toward,
        center: addScaled(axis.getPathPoint(t), toward, petioleMm + lengthMm / 2),
      };
    });
    const extremes = poses.flatMap(({ center, toward }) => [
      addScaled(center, toward, lengthMm / 2),
      ...[-0.5, 0.5].map((side) => addScaled(center, [1, 1, 0], side * widthMm)),
    ]);
    const spans = ([0, 1] as const).map(
      (index) =>
        Math.max(max[index], ...extremes.map((point) => point[index])) -
        Math.min(min[index], ...extremes.map((point) => point[index])),
    );
    let cost = Math.max(...spans) + 0.25 * Math.min(...spans);
    poses.forEach(({ center }, index) => {
      for (const other of poses.slice(0, index))
        cost += 1.5 * Math.max(0, lerp(widthMm, lengthMm, 0.25) - getPlaneDistance(center, other.center));
      const clearanceMm =
        Math.min(...focalPoints.map((point) => getPlaneDistance(center, point))) -
        (widthMm + fruit.widthMm) / 2;
      cost += overlapWeight * Math.max(0, -clearanceMm);
    });
    return { poses, cost };
  });
  return layouts.reduce((best, layout) => (layout.cost < best.cost ? layout : best)).poses;
}

/** Adds a few of the species' smaller leaves behind the fruit. */
export function addLeaves(scene: Scene, specimen: Specimen, sprig: Sprig, sizePx: number): void {
  const { speciesId, color, random } = specimen;
  const leaf = getPartTraits(speciesId, 'leaf');
  const extentMm = measureExtent(scene);
  const minLengthMm = leaf.lengthMm[0] * 0.9;
  if (minLengthMm > extentMm * MAX_LEAF_RATIOS[leaf.division]) return;
  const lengthMm = clamp(extentMm * 0.5, minLengthMm, leaf.lengthMm[1]);
  const petioleMm = Math.min(lerp(...leaf.petiole.lengthMm, 0.2), lengthMm * 0.5) + sprig.axis.radiusMm;
  const petioleRadiusMm = getPartTraits(speciesId, 'twig').petiole.diameterMm * 0.38;
  const foliage = createFoliage(
    speciesId,
    random.sampleInteger(1, 1e6),
    Math.round(sizePx * Math.min(0.62, (0.8 * lengthMm) / extentMm)),
  );
  const { texture } = foliage;
  const petioleColor = parseHexColor(leaf.petiole.color);
  const poses = selectLeafPoses(scene, specimen, sprig, {
    lengthMm,
    petioleMm,
    widthMm: (lengthMm * texture.width) / texture.height,
  });
  const rearMm = measureBounds(scene).min[2];
  poses.forEach(({ at, toward: [x, y] }, index) => {
    const washStrength = (isGreen(color) ? 0.16 : 0.08) + (index % 3) * 0.05;
    // The view is orthographic, so a leaf moved behind the fruit still appears to join its twig.
    scene.addGroup(
      {
        at: [at[0], at[1], rearMm - index * lengthMm * 0.05],
        toward: [x, y, -0.18],
        roll: random.sampleJitter(12) - 8 * y,
      },
      () => {
        addTube(scene, {
          path: (t) => [
            0.08 * petioleMm * Math.sin(t * Math.PI) * (1 - t),
            t * (petioleMm + petioleRadiusMm),
            0,
          ],
          radius: (t) => petioleRadiusMm * (lerp(1, 0.7, t) + 0.5 * smoothstep(0.25, 0, t)),
          material: {
            color: createGradient(scaleColor(petioleColor, 0.85), petioleColor),
            gloss: 0.2,
            contour: 0.5,
          },
        });
        scene.addGroup(
          {
            at: [0, petioleMm, 0],
            scale: (lengthMm * texture.pxPerMm * random.sampleRange(0.9, 1.04)) / texture.height,
          },
          () =>
            addLeafBlade(
              scene,
              foliage,
              {
                bend: random.sampleRange(-12, 22),
                fold: random.sampleRange(6, 14),
                cup: -36,
                twist: random.sampleJitter(24),
                sweep: random.sampleJitter(0.1),
              },
              {
                contour: 0.45,
                translucency: 0.45,
                color: ({ u, v }) => mixColors(sampleTexture(texture, u, v), WASH_COLOR, washStrength),
              },
            ),
        );
      },
    );
  });
}
