import { colord, extend, type LabColor } from 'colord';
import labPlugin from 'colord/plugins/lab';
import type { SpeciesTraits } from '../traits/index.ts';
import type { Question, QuestionText } from './question.ts';

extend([labPlugin]);

/** Shade changes lightness more than hue. */
const LIGHTNESS_WEIGHT = 0.6;
/** An answer is e times less frequent for each such CIELAB distance beyond the nearest answer's. */
const DEFAULT_DISTANCE_SCALE = 7;
/** Relative to the species' first colour. */
const SECONDARY_COLOR_WEIGHT = 0.4;

interface ColorQuestion<AnswerId extends string> extends QuestionText<AnswerId> {
  /** Hex colours that a walker would give each answer. */
  references: Record<NoInfer<AnswerId>, readonly string[]>;
  distanceScale?: number;
  /** Returns hex colours, the main one first. Undefined entries are ignored. */
  getColors: (traits: SpeciesTraits) => (string | undefined)[];
}

function getDistance(first: LabColor, second: LabColor): number {
  return Math.hypot((first.l - second.l) * LIGHTNESS_WEIGHT, first.a - second.a, first.b - second.b);
}

/** The cost of an answer grows with its distance from the species' colours. */
export function defineColorQuestion<AnswerId extends string>({
  references,
  distanceScale = DEFAULT_DISTANCE_SCALE,
  getColors,
  ...text
}: ColorQuestion<AnswerId>): Question<AnswerId> {
  const answerIds = Object.keys(text.answers) as AnswerId[];
  const labReferences = answerIds.map((answerId) => references[answerId].map((hex) => colord(hex).toLab()));

  /** One row for each colour, in which the nearest answer has weight 1. */
  function getWeightRows(traits: SpeciesTraits): number[][] {
    return getColors(traits)
      .filter((hex) => hex !== undefined)
      .map((hex) => {
        const color = colord(hex).toLab();
        const distances = labReferences.map((labs) =>
          Math.min(...labs.map((lab) => getDistance(color, lab))),
        );
        const minDistance = Math.min(...distances);
        return distances.map((distance) => Math.exp((minDistance - distance) / distanceScale));
      });
  }

  return {
    ...text,
    getForms: (traits) => getWeightRows(traits).map((row) => answerIds[row.indexOf(1)]!),
    getWeights: (traits) =>
      getWeightRows(traits).reduce((sums, row) =>
        sums.map((sum, index) => sum + SECONDARY_COLOR_WEIGHT * row[index]!),
      ),
  };
}
