import { getSpeciesTraits } from '../traits/index.ts';

export type LeafRetention = 'evergreen' | 'semiEvergreen' | 'deciduous';

export function getLeafRetention(speciesId: string): LeafRetention {
  const { leaf, conifer } = getSpeciesTraits(speciesId);
  if (leaf?.otherForms.evergreen) return 'semiEvergreen';
  return (leaf?.evergreen ?? !conifer?.foliage.deciduous) ? 'evergreen' : 'deciduous';
}

/** Includes semi-evergreens, which a walker also meets in leaf in winter. */
export function isEvergreen(speciesId: string): boolean {
  return getLeafRetention(speciesId) !== 'deciduous';
}
