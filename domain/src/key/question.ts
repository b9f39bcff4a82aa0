import type { SpeciesTraits } from '../traits/index.ts';

/** "None of these": the answer of every species to which a question does not apply. */
export const NOT_APPLICABLE = 'notApplicable';

export interface Question<AnswerId extends string = string> {
  /** Names the character in a summary or table. */
  topic: string;
  prompt: string;
  hint?: string;
  /** Labels by answer id, in display order. */
  answers: Record<AnswerId, string>;
  /** Adjacent answers are more easily confused than distant ones. */
  isOrdinal?: boolean;
  /** Sets the expected error rate, so a subjective character is asked later and counts for less. */
  clarity?: 'obvious' | 'ordinary' | 'subjective';
  /** Returns each answer that the species can give, the typical one first; none if the question does not apply. */
  getForms: (traits: SpeciesTraits) => readonly NoInfer<AnswerId>[];
}

/** Checks the result of `getForms` against the keys of `answers`. */
export function defineQuestion<AnswerId extends string>(question: Question<AnswerId>): Question<AnswerId> {
  return question;
}

/** Returns each bin that [min, max] overlaps, that of its midpoint first. `upperBounds` ascend and are inclusive. */
export function findBins<Bin extends string>(
  [min, max]: readonly [number, number],
  upperBounds: Record<Bin, number>,
): Bin[] {
  const bins = Object.keys(upperBounds) as Bin[];
  const findBinIndex = (value: number) => bins.findIndex((bin) => value <= upperBounds[bin]);
  return [
    ...new Set([
      bins[findBinIndex((min + max) / 2)]!,
      ...bins.slice(findBinIndex(min), findBinIndex(max) + 1),
    ]),
  ];
}
