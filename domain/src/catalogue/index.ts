import catalogue from '../../data/catalogue.json' with { type: 'json' };
import type { Species } from './species.ts';

export * from './species.ts';

/** Sorted by common name. A test validates the file, which keeps parsing out of start-up. */
export const SPECIES = catalogue as readonly Species[];

const speciesById = new Map(SPECIES.map((species) => [species.id, species]));

export function isSpeciesId(speciesId: string): boolean {
  return speciesById.has(speciesId);
}

export function getSpecies(speciesId: string): Species {
  const species = speciesById.get(speciesId);
  if (!species) throw new RangeError(`speciesId "${speciesId}" is not in the catalogue`);
  return species;
}
