import { getPartTraits, type TwigTraits } from '@leafmark/domain/traits';
import { createNoise, type Noise } from '../noise.ts';
import type { Random } from '../random.ts';
import type { Scene } from '../scene/index.ts';

/** The arguments that every twig and flower builder shares. */
export interface TwigContext {
  scene: Scene;
  speciesId: string;
  twig: TwigTraits;
  random: Random;
  noise: Noise;
  /** Draws hairs longer, thicker and darker than life, so that they show on the paper. */
  emphasizesHair?: boolean;
}

export function createTwigContext(scene: Scene, speciesId: string, random: Random): TwigContext {
  return { scene, speciesId, twig: getPartTraits(speciesId, 'twig'), random, noise: createNoise(random) };
}
