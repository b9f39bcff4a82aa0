import { getGenus, getSpecies } from '../catalogue/index.ts';
import type { Candidate } from './candidates.ts';

/** The English name, with its article, of each genus that has several species in the catalogue. */
const GENUS_NAMES: Readonly<Record<string, string>> = {
  Abies: 'a fir',
  Acer: 'a maple',
  Aesculus: 'a horse chestnut',
  Alnus: 'an alder',
  Betula: 'a birch',
  Cedrus: 'a cedar',
  Chamaecyparis: 'a cypress',
  Cornus: 'a dogwood',
  Corylus: 'a hazel',
  Crataegus: 'a hawthorn',
  Cupressus: 'a cypress',
  Fraxinus: 'an ash',
  Juglans: 'a walnut',
  Larix: 'a larch',
  Magnolia: 'a magnolia',
  Malus: 'an apple',
  Picea: 'a spruce',
  Pinus: 'a pine',
  Populus: 'a poplar',
  Prunus: 'a cherry or plum',
  Pyrus: 'a pear',
  Quercus: 'an oak',
  Salix: 'a willow',
  Sorbus: 'a rowan or whitebeam',
  Tilia: 'a lime',
  Ulmus: 'an elm',
  Viburnum: 'a viburnum',
};

const MIN_GENUS_SCORE = 0.5;
const MIN_RUNNER_UP_RATIO = 0.4;

export interface ProbableGenus {
  name: string;
  speciesIds: [string, string];
}

/** Returns the genus when it is more likely than not and its two leading species are close. */
export function findProbableGenus(candidates: readonly Candidate[]): ProbableGenus | undefined {
  const [first, second] = candidates;
  if (!first || !second || second.score < first.score * MIN_RUNNER_UP_RATIO) return undefined;

  const genus = getGenus(getSpecies(first.speciesId));
  const members = candidates.filter(({ speciesId }) => getGenus(getSpecies(speciesId)) === genus);
  const genusScore = members.reduce((total, { score }) => total + score, 0);
  const name = GENUS_NAMES[genus];
  if (name === undefined || !members.includes(second) || genusScore < MIN_GENUS_SCORE) return undefined;
  return { name, speciesIds: [first.speciesId, second.speciesId] };
}
