import { mixColors, parseHexColor, scaleColor } from '../color.ts';
import { lerp, smoothstep } from '../interpolation.ts';
import { addScaled, addTube, getDirection, TAU, GOLDEN_ANGLE_DEGREES } from '../scene/index.ts';
import type { TwigContext } from './context.ts';
import { addLeafBlade, type Foliage } from './foliage.ts';

const LEAF_COUNT = 56;

/** Adds a stout stem, banded with leaf scars, under a crown of sheathing leaves at the origin. */
export function addRosette(
  { scene, twig, random, noise }: TwigContext,
  foliage: Foliage,
  innerAngleDeg: number,
): void {
  const radiusMm = twig.shoot.diameterMm / 2;
  const [barkColor, sheathColor] = [parseHexColor(twig.shoot.color), parseHexColor(foliage.petioleHex)];
  const getScar = (u: number, v: number) =>
    Math.abs(Math.sin(v * 60 + 1.6 * Math.sin(u * TAU + v * 34) + noise.sample2D(u * 9, v * 9) * 0.4)) ** 0.4;
  addTube(scene, {
    path: [
      [-radiusMm * 0.3, -radiusMm * 15, 0],
      [0, radiusMm, 0],
    ],
    radius: radiusMm,
    segments: [24, 8],
    material: {
      color: ({ u, v }) =>
        scaleColor(
          mixColors(barkColor, sheathColor, smoothstep(0.6, 0.85, v)),
          lerp(0.6, 1.05, getScar(u, v)),
        ),
      getBump: ({ u, v }) => getScar(u, v),
    },
    endMaterial: { color: sheathColor },
  });
  for (let index = 0; index < LEAF_COUNT; index++) {
    const age = index / LEAF_COUNT;
    const [x, y, z] = getDirection(
      lerp(innerAngleDeg, 122, age) + random.sampleJitter(5),
      index * GOLDEN_ANGLE_DEGREES,
    );
    const at = addScaled([0, radiusMm * (1 - 2.6 * age), 0], [x, 0, z], radiusMm * 0.9);
    scene.addGroup({ at, toward: [x, y, z * 0.5], scale: random.sampleRange(0.62, 0.78) }, () =>
      addLeafBlade(scene, foliage, { bend: -20, fold: 14, sweep: x * 0.16, segments: [4, 16] }),
    );
  }
}
