import { getPartTraits, type FruitTraits, type SeedTraits } from '@leafmark/domain/traits';
import { parseHexColor, type Rgb } from '../color.ts';
import { createNoise, type Noise } from '../noise.ts';
import type { Random } from '../random.ts';
import type { Curve, Scene } from '../scene/index.ts';

export type FruitKind = FruitTraits['kind'];

/** The traits and sources of variation that every fruit and seed builder shares. */
export interface Specimen<Kind extends FruitKind = FruitKind> {
  speciesId: string;
  fruit: FruitTraits & { kind: Kind };
  seed: SeedTraits;
  color: Rgb;
  flushColor: Rgb;
  random: Random;
  noise: Noise;
}

/** Draws one kind of fruit. Each part has its point of attachment at the origin and grows along +y. */
export interface FruitModel {
  /** `index` counts through the plate, so that a model can vary ripeness or open some fruit. */
  addFruit: (scene: Scene, index: number) => void;
  /** The cut, opened or single fruit beside the sprig. */
  addDetail: (scene: Scene) => void;
  /** Half the distance between neighbours in a cluster. Default: half the fruit's width. */
  collisionRadiusMm?: number;
  addBract?: (scene: Scene, getPedunclePoint: Curve) => void;
  /** The wing, bract, scale or capsule that is found with the seed, for the seed plate. */
  addDiaspore?: (scene: Scene) => void;
}

export function createSpecimen(speciesId: string, random: Random): Specimen {
  const fruit = getPartTraits(speciesId, 'fruit');
  return {
    speciesId,
    fruit,
    seed: getPartTraits(speciesId, 'seed'),
    color: parseHexColor(fruit.color),
    flushColor: parseHexColor(fruit.flushColor),
    random,
    noise: createNoise(random),
  };
}
