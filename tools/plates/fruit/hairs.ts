import { mixColors, type Rgb } from '../color.ts';
import type { Random } from '../random.ts';
import { add, addEllipsoid, addScaled, normalize, type Scene, type Vec3 } from '../scene/index.ts';
import { createJitter } from './spine.ts';

const COTTON_COLOR: Rgb = [1, 1, 0.99];
const COTTON_SHADE_COLOR: Rgb = [0.56, 0.57, 0.56];

/** Adds `count` short hairs that lean toward the tip of a solid built along +y. */
export function addPubescence(
  scene: Scene,
  random: Random,
  getPoint: (u: number, v: number) => Vec3,
  lengthMm: number,
  count: number,
): void {
  for (let index = 0; index < count; index++) {
    const root = getPoint(random.next(), Math.acos(random.sampleJitter(1)) / Math.PI);
    const direction = add(add(normalize([root[0], 0, root[2]]), [0, 0.9, 0]), createJitter(random, 0.4));
    scene.addHair({
      points: [root, addScaled(root, direction, lengthMm * random.sampleRange(0.4, 0.9))],
      widthMm: lengthMm * 0.07,
      color: mixColors([0.95, 0.94, 0.87], [0.72, 0.69, 0.58], random.next()),
      opacity: 0.65,
    });
  }
}

/** The points of a hair that wanders by `waviness` at each step and turns steadily toward `pull`. */
export function traceFiber(
  random: Random,
  start: Vec3,
  direction: Vec3,
  lengthMm: number,
  waviness: number,
  pull: Vec3,
): Vec3[] {
  const stepCount = 12;
  const points = [start];
  let heading = normalize(direction);
  let turn = createJitter(random, waviness);
  for (let step = 0; step < stepCount; step++) {
    turn = addScaled(createJitter(random, waviness * 0.6), turn, 0.7);
    heading = normalize(addScaled(add(heading, turn), pull, 1 / stepCount));
    points.push(addScaled(points[step]!, heading, lengthMm / stepCount));
  }
  return points;
}

/** Adds a tuft of seed down that rises from `center`. Some fibres are grey, since white alone would vanish on the paper. */
export function addCotton(
  scene: Scene,
  random: Random,
  center: Vec3,
  radiusMm: number,
  fiberCount: number,
): void {
  // The dense middle of the tuft is a solid, so that it takes light and shade.
  addEllipsoid(scene, {
    center: addScaled(center, [0, 1, 0], radiusMm * 0.38),
    radius: [radiusMm * 0.13, radiusMm * 0.34, radiusMm * 0.13],
    segments: [14, 10],
    material: { color: [0.93, 0.93, 0.91], contour: 0, gloss: 0, translucency: 0.8 },
  });
  for (let index = 0; index < fiberCount; index++) {
    const normal = normalize(createJitter(random, 1));
    const start = addScaled(center, [normal[0] * 0.2, 0.45 + normal[1] * 0.42, normal[2] * 0.2], radiusMm);
    const isShaded = index % 3 === 0;
    scene.addHair({
      points: traceFiber(
        random,
        start,
        add(normal, [0, 1.05, 0]),
        radiusMm * random.sampleRange(0.35, 0.95),
        0.3,
        [0, 0, 0],
      ),
      widthMm: (radiusMm * (isShaded ? 0.12 : 0.36)) / Math.sqrt(fiberCount),
      color: isShaded ? COTTON_SHADE_COLOR : COTTON_COLOR,
      opacity: isShaded ? 0.6 : 0.42,
    });
  }
}
