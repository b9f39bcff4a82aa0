import { getGenus, getSpecies } from '../catalogue/index.ts';
import { getSum } from '../math/index.ts';
import { clampScore, MAX_CANDIDATES, type Candidate } from './candidates.ts';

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
/** A genus that is not sure is named only if its other species add this much to the leader's score. */
const MIN_RELATIVES_SCORE = 0.15;
const SURE_SCORE = 0.8;

export interface ProbableGenus {
  name: string;
  /** The sum of its species' scores. */
  score: number;
  isSure: boolean;
  /** Its two leading species. */
  speciesIds: [string, string];
}

/**
 * Returns the leader's genus when that is probable and the species is not sure. `ranking` starts with the
 * candidates, two of which must be in the genus.
 */
export function findProbableGenus(ranking: readonly Candidate[]): ProbableGenus | undefined {
  const [first] = ranking;
  if (!first || first.score >= SURE_SCORE) return undefined;

  const genus = getGenus(getSpecies(first.speciesId));
  const members = ranking.filter(({ speciesId }) => getGenus(getSpecies(speciesId)) === genus);
  const score = clampScore(getSum(members.map((member) => member.score)));
  const isSure = score >= SURE_SCORE;
  const isProbable = score >= Math.max(MIN_GENUS_SCORE, first.score + MIN_RELATIVES_SCORE);
  const name = GENUS_NAMES[genus];
  const second = ranking.slice(1, MAX_CANDIDATES).find((candidate) => candidate === members[1]);
  if (name === undefined || !second || !(isSure || isProbable)) return undefined;
  return { name, score, isSure, speciesIds: [first.speciesId, second.speciesId] };
}
