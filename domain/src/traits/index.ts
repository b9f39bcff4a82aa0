import bark from '../../data/traits/bark.json' with { type: 'json' };
import conifer from '../../data/traits/conifer.json' with { type: 'json' };
import flower from '../../data/traits/flower.json' with { type: 'json' };
import fruit from '../../data/traits/fruit.json' with { type: 'json' };
import leaf from '../../data/traits/leaf.json' with { type: 'json' };
import seed from '../../data/traits/seed.json' with { type: 'json' };
import twig from '../../data/traits/twig.json' with { type: 'json' };
import type { BarkTraits } from './bark.ts';
import type { ConiferTraits } from './conifer.ts';
import type { FlowerTraits } from './flower.ts';
import type { FruitTraits } from './fruit.ts';
import type { LeafTraits } from './leaf.ts';
import type { SeedTraits } from './seed.ts';
import type { TwigTraits } from './twig.ts';

// Types only: a test validates the data files, which keeps the schemas out of the app.
export type * from './bark.ts';
export type * from './conifer.ts';
export type * from './flower.ts';
export type * from './fruit.ts';
export type * from './leaf.ts';
export type * from './seed.ts';
export type * from './twig.ts';

interface TraitsByPart {
  leaf: LeafTraits;
  flower: FlowerTraits;
  twig: TwigTraits;
  fruit: FruitTraits;
  seed: SeedTraits;
  conifer: ConiferTraits;
  bark: BarkTraits;
}

/** A conifer has `conifer` and `bark`; a broadleaf has every field except `conifer`. */
export type SpeciesTraits = Partial<TraitsByPart> & Pick<TraitsByPart, 'bark'>;

const TRAITS = { leaf, flower, twig, fruit, seed, conifer, bark } as unknown as {
  [Part in keyof TraitsByPart]: Record<string, TraitsByPart[Part]>;
};

export function getPartTraits<Part extends keyof TraitsByPart>(
  speciesId: string,
  part: Part,
): TraitsByPart[Part] {
  const traits = TRAITS[part][speciesId];
  if (!traits) throw new RangeError(`speciesId "${speciesId}" has no record in traits/${part}.json`);
  return traits;
}

export function getSpeciesTraits(speciesId: string): SpeciesTraits {
  return {
    leaf: TRAITS.leaf[speciesId],
    flower: TRAITS.flower[speciesId],
    twig: TRAITS.twig[speciesId],
    fruit: TRAITS.fruit[speciesId],
    seed: TRAITS.seed[speciesId],
    conifer: TRAITS.conifer[speciesId],
    bark: getPartTraits(speciesId, 'bark'),
  };
}
