import { getPartTraits, type ConiferTraits } from '@leafmark/domain/traits';
import { createNoise, type Noise } from '../noise.ts';
import type { PlateRequest } from '../plate.ts';
import { createRandom, type Random } from '../random.ts';
import { Scene } from '../scene/index.ts';

/** The state that every conifer builder shares. */
export interface Specimen {
  scene: Scene;
  traits: ConiferTraits;
  random: Random;
  noise: Noise;
  /** Multiplies the segment counts of leaves: 1 for a whole spray, more for a close view. */
  meshDetail: number;
}

export function createSpecimen(
  { species, seed }: PlateRequest,
  figureName: string,
  meshDetail: number,
): Specimen {
  const random = createRandom(species.id, figureName, seed);
  return {
    scene: new Scene(),
    traits: getPartTraits(species.id, 'conifer'),
    random,
    noise: createNoise(random),
    meshDetail,
  };
}
