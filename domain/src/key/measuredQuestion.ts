import type { SpeciesTraits } from '../traits/index.ts';
import type { Question, QuestionText } from './question.ts';

/** Standard deviation of the logarithm of an estimated length, count or ratio. */
const DEFAULT_SPREAD = 0.3;
/** A recorded range is this many standard deviations wide. */
const RANGE_DEVIATION_COUNT = 3.5;
/** Makes the logistic function approximate the standard normal distribution function. */
const LOGISTIC_SLOPE = 1.7;

interface MeasuredQuestion<AnswerId extends string> extends QuestionText<AnswerId> {
  /** Inclusive and ascending, for each answer except the last. */
  upperBounds: readonly number[];
  spread?: number;
  /** Returns a typical value or [min, max]; undefined if the question does not apply. */
  getValue: (traits: SpeciesTraits) => number | readonly [number, number] | undefined;
}

/** Answers are bins of a log-normal value, so the cost of one grows with its distance from the species' range. */
export function defineMeasuredQuestion<AnswerId extends string>({
  upperBounds,
  spread = DEFAULT_SPREAD,
  getValue,
  ...text
}: MeasuredQuestion<AnswerId>): Question<AnswerId> {
  const answerIds = Object.keys(text.answers) as AnswerId[];
  const findBinIndex = (value: number) => upperBounds.filter((bound) => value > bound).length;
  // A value of 0 has no logarithm.
  const getLogarithm = (value: number) => Math.log(Math.max(value, upperBounds[0]! / 3));

  function getRange(traits: SpeciesTraits) {
    const value = getValue(traits);
    return typeof value === 'number' ? ([value, value] as const) : value;
  }

  return {
    clarity: 'obvious',
    ...text,
    getForms(traits) {
      const range = getRange(traits);
      if (!range) return [];
      const [min, max] = range;
      return [
        answerIds[findBinIndex((min + max) / 2)]!,
        ...answerIds.slice(findBinIndex(min), findBinIndex(max) + 1),
      ];
    },
    getWeights(traits) {
      const [min, max] = getRange(traits)!;
      const mean = (getLogarithm(min) + getLogarithm(max)) / 2;
      const deviation = Math.hypot(spread, (getLogarithm(max) - getLogarithm(min)) / RANGE_DEVIATION_COUNT);
      const cumulativeWeights = upperBounds.map(
        (bound) => 1 / (1 + Math.exp((LOGISTIC_SLOPE * (mean - Math.log(bound))) / deviation)),
      );
      return answerIds.map(
        (_, index) => (cumulativeWeights[index] ?? 1) - (cumulativeWeights[index - 1] ?? 0),
      );
    },
  };
}
