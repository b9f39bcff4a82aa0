import { lerp } from '../interpolation.ts';
import {
  add,
  toRadians,
  addTube,
  createArc,
  getTangent,
  rotateAround,
  type Vec3,
  type Attachment,
} from '../scene/index.ts';
import type { TwigContext } from '../twig/context.ts';
import { addLeafBlade, type Foliage } from '../twig/foliage.ts';
import { createTissueMaterial } from './tissue.ts';

export interface SprayLeaves {
  foliage: Foliage;
  /** Size as a fraction of a typical summer leaf. */
  sizeRatio: number;
  isUnfolding: boolean;
  /** Small enough that more than a pair can be shown without dwarfing the flowers. */
  isSmall: boolean;
}

/** Adds a leaf `turnDeg` from the attachment's direction, leaning back so that it lies behind the flowers. */
export function addSprayLeaf(
  context: TwigContext,
  leaves: SprayLeaves,
  { position, direction }: Attachment,
  turnDeg: number,
): void {
  const { scene, twig, random } = context;
  const { foliage, isUnfolding } = leaves;
  const sizeRatio = leaves.sizeRatio * random.sampleRange(0.82, 1.08);
  const [x, y] = rotateAround(direction, [0, 0, 1], turnDeg + random.sampleJitter(9));
  const heading: Vec3 = [x, y, -Math.hypot(x, y) * random.sampleRange(0.35, 0.6)];
  const getPathPoint = createArc(
    position,
    heading,
    foliage.petioleMm * sizeRatio * 0.75 + twig.shoot.diameterMm * 0.6,
    [0, -0.2, 0.1],
  );
  addTube(scene, {
    path: getPathPoint,
    radius: (t) => twig.petiole.diameterMm * Math.sqrt(sizeRatio) * lerp(0.55, 0.36, t),
    material: createTissueMaterial(context, foliage.petioleHex),
  });
  const roll = random.sampleJitter(22);
  const fold = isUnfolding ? random.sampleRange(16, 34) : random.sampleRange(4, 14);
  // The view is orthographic, so setting the blade back keeps its raised margin behind the flowers without moving it.
  const riseMm =
    (foliage.texture.width / foliage.texture.pxPerMm / 2) *
    sizeRatio *
    Math.sin(toRadians(fold + Math.abs(roll)));
  scene.addGroup(
    {
      at: add(getPathPoint(1), [0, 0, -riseMm * 0.7 - Math.min(18, foliage.bladeMm * sizeRatio * 0.4)]),
      toward: getTangent(getPathPoint, 1),
      roll,
      scale: sizeRatio,
    },
    () =>
      addLeafBlade(scene, foliage, {
        bend: random.sampleRange(-18, 22),
        fold,
        sweep: random.sampleJitter(0.07),
      }),
  );
}
