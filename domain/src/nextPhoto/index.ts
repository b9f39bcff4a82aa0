import type { PhotoSubject } from '../api/identify.ts';
import { getSpecies, type SpeciesPart } from '../catalogue/index.ts';
import { compareSpecies } from '../compare/index.ts';
import { getStoredEntry, isEvergreen } from '../guide/index.ts';
import type { KeyPart } from '../key/index.ts';
import type { Candidate } from '../recognition/index.ts';

/** `weight` is a judgement of how much a photo of the part tells the models, relative to a leaf. */
const PARTS: { part: KeyPart; speciesParts: SpeciesPart[]; weight: number }[] = [
  { part: 'leaf', speciesParts: ['leaf', 'needle'], weight: 1 },
  { part: 'fruit', speciesParts: ['fruit', 'cone'], weight: 0.9 },
  { part: 'flower', speciesParts: ['flower'], weight: 0.8 },
  { part: 'twig', speciesParts: ['petiole'], weight: 0.4 },
  { part: 'bark', speciesParts: ['bark'], weight: 0.35 },
];
const REPEATED_PART_FACTOR = 0.3;
const LEADER_COUNT = 3;
const LEAFY_MONTHS = [5, 6, 7, 8, 9, 10];

/** Returns `undefined` for a whole tree or no plant. A reply without a subject is from a model of leaves. */
export function getPhotographedPart(subject: PhotoSubject = 'leaf'): KeyPart | undefined {
  if (subject === 'tree' || subject === 'none') return undefined;
  return subject === 'foliage' ? 'leaf' : subject;
}

function isInSeason(speciesId: string, part: KeyPart, month: number): boolean {
  const { floweringMonths, fruitingMonths, persistentFruitMonths = [] } = getStoredEntry(speciesId);
  const isInLeaf = LEAFY_MONTHS.includes(month) || isEvergreen(speciesId);
  switch (part) {
    case 'leaf':
      return isInLeaf;
    case 'twig':
      return !isInLeaf;
    case 'flower':
      return floweringMonths.includes(month) && getSpecies(speciesId).group === 'broadleaf';
    case 'fruit':
      return fruitingMonths.includes(month) || persistentFruitMonths.includes(month);
    case 'bark':
      return true;
  }
}

/**
 * Returns the part that the leaders show in `month` (1 = January) and differ in most.
 * `subjects` has one entry for each photo so far.
 */
export function suggestPart(
  candidates: readonly Candidate[],
  subjects: readonly (PhotoSubject | undefined)[],
  month: number,
): KeyPart {
  const leaders = candidates.slice(0, LEADER_COUNT);
  const [first, ...competitors] = leaders;
  if (!first) return LEAFY_MONTHS.includes(month) ? 'leaf' : 'twig';

  const photographedParts = subjects.map((subject) => getPhotographedPart(subject));
  const comparisons = competitors.flatMap(({ speciesId, score }) =>
    compareSpecies([first.speciesId, speciesId]).map((comparison) => ({ ...comparison, score })),
  );
  const rankedParts = PARTS.map(({ part, speciesParts, weight }) => {
    const presence = leaders
      .filter(({ speciesId }) => isInSeason(speciesId, part, month))
      .reduce((total, { score }) => total + score, 0);
    // Each further difference adds less. The initial value ranks the parts of a lone candidate.
    const separation = comparisons
      .filter(({ parts }) => speciesParts.includes(parts[0]))
      .reduce((total, { score, differences }) => total + score * (1 - 0.5 ** (differences.length + 1)), 1e-3);
    const novelty = photographedParts.includes(part) ? REPEATED_PART_FACTOR : 1;
    return { part, value: weight * presence * separation * novelty };
  });
  return rankedParts.reduce((best, other) => (other.value > best.value ? other : best)).part;
}
