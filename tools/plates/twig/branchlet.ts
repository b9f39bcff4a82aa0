import type { Random } from '../random.ts';
import { getLength, subtract, type Curve, type Scene } from '../scene/index.ts';
import { createTwigContext } from './context.ts';
import { addShoot } from './shoot.ts';

/** Adds a plain length of the species' twig, without nodes, exactly along `path`. */
export function addBranchlet(
  scene: Scene,
  speciesId: string,
  random: Random,
  path: Curve,
  diameterMm?: number,
): void {
  const context = createTwigContext(scene, speciesId, random);
  addShoot(context, {
    path,
    lengthMm: getLength(subtract(path(1), path(0.5))) + getLength(subtract(path(0.5), path(0))),
    radiusMm: (diameterMm ?? context.twig.shoot.diameterMm) / 2,
    axils: [],
  });
}
