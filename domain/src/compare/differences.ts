import {
  getAnswerLabel,
  getForms,
  isRuledOutBy,
  QUESTION_IDS,
  QUESTIONS,
  type QuestionId,
} from '../key/index.ts';
import { getSpeciesTraits, type SpeciesTraits } from '../traits/index.ts';
import {
  areFormsDistinct,
  getBarkAppearance,
  getFruitAppearance,
  getSizeRatio,
  type Appearance,
} from './appearance.ts';
import { areColorsDistinct, getColorName } from './colors.ts';

export type Pair<Value> = readonly [Value, Value];

export interface Difference {
  topic: string;
  values: Pair<string>;
}

const MIN_SIZE_RATIO = 1.6;
/** The key's bins would exaggerate a small difference across a boundary, so these are compared by ratio. */
const BINNED_LENGTH_IDS: QuestionId[] = ['length', 'needleLength', 'petioleLength'];
const TWIG_IDS: QuestionId[] = ['petioleSection', 'glands', 'stipules', 'thorns'];
const FOLIAGE_IDS = QUESTION_IDS.filter((id) => !TWIG_IDS.includes(id) && !BINNED_LENGTH_IDS.includes(id));

export function mapPair<Input, Output>(pair: Pair<Input>, transform: (value: Input) => Output): Pair<Output> {
  return [transform(pair[0]), transform(pair[1])];
}

function readTraits<Value>(speciesIds: Pair<string>, read: (traits: SpeciesTraits) => Value): Pair<Value> {
  return mapPair(mapPair(speciesIds, getSpeciesTraits), read);
}

function compareLabels(topic: string, [first, second]: Pair<string | undefined>): Difference[] {
  return first && second && first !== second ? [{ topic, values: [first, second] }] : [];
}

function compareLengths(
  topic: string,
  lengths: Pair<number | readonly [number, number] | undefined>,
): Difference[] {
  const [first, second] = mapPair(lengths, (length) =>
    typeof length === 'object' ? (length[0] + length[1]) / 2 : length,
  );
  if (!first || !second || getSizeRatio(first, second) < MIN_SIZE_RATIO) return [];
  return [{ topic, values: first > second ? ['Longer', 'Shorter'] : ['Shorter', 'Longer'] }];
}

function compareColors(topic: string, [first, second]: Pair<string | undefined>): Difference[] {
  if (!first || !second || !areColorsDistinct(first, second)) return [];
  return compareLabels(topic, [getColorName(first), getColorName(second)]);
}

function compareAppearances(topic: string, appearances: Pair<Appearance>): Difference[] {
  return [
    ...(areFormsDistinct(...appearances)
      ? compareLabels(
          topic,
          mapPair(appearances, ({ form }) => form),
        )
      : []),
    ...compareColors(
      'Colour',
      mapPair(appearances, ({ color }) => color),
    ),
  ];
}

/** A character differs if neither species shows the typical form of the other. */
function compareKeyCharacters(questionIds: QuestionId[], speciesIds: Pair<string>): Difference[] {
  const [firstId, secondId] = speciesIds;
  return questionIds
    .filter((id) => isRuledOutBy(id, firstId, secondId) && isRuledOutBy(id, secondId, firstId))
    .map((id) => ({
      topic: QUESTIONS[id].topic,
      values: mapPair(speciesIds, (speciesId) => getAnswerLabel(id, getForms(speciesId, id)[0])),
    }));
}

export function compareFoliage(speciesIds: Pair<string>): Difference[] {
  return [
    ...compareKeyCharacters(FOLIAGE_IDS, speciesIds),
    ...compareLengths(
      'Length',
      readTraits(speciesIds, ({ leaf, conifer }) => (leaf ?? conifer?.foliage)?.lengthMm),
    ),
    ...compareLabels(
      'In winter',
      readTraits(speciesIds, ({ leaf, conifer }) => {
        if (leaf?.otherForms.evergreen) return undefined;
        return (leaf?.evergreen ?? !conifer?.foliage.deciduous) ? 'Evergreen' : 'Leaves die off';
      }),
    ),
  ];
}

export function compareFlowers(speciesIds: Pair<string>): Difference[] {
  const flowers = readTraits(speciesIds, ({ flower }) => {
    const inflorescence = flower?.inflorescences[0];
    if (inflorescence?.type === 'catkin') return { form: 'Catkins', color: undefined };
    const color = inflorescence?.floret.petals?.color;
    return { form: color && 'Flowers with petals', color };
  });
  return [
    ...compareLabels(
      'Form',
      mapPair(flowers, ({ form }) => form),
    ),
    ...compareColors(
      'Petals',
      mapPair(flowers, ({ color }) => color),
    ),
  ];
}

export function compareFruit(speciesIds: Pair<string>): Difference[] {
  const appearances = mapPair(speciesIds, getFruitAppearance);
  return [
    ...compareAppearances('Form', appearances),
    ...compareLengths(
      'Length',
      mapPair(appearances, ({ lengthMm }) => lengthMm),
    ),
    ...compareLengths(
      'Stalk',
      readTraits(speciesIds, ({ fruit }) => fruit && fruit.cluster.peduncleMm + fruit.cluster.pedicelMm),
    ),
  ];
}

export function compareTwigs(speciesIds: Pair<string>): Difference[] {
  return [
    ...compareLengths(
      'Leaf stalk',
      readTraits(speciesIds, ({ leaf }) => leaf?.petiole.lengthMm),
    ),
    ...compareKeyCharacters(TWIG_IDS, speciesIds),
    ...compareLengths(
      'Buds',
      readTraits(speciesIds, ({ twig }) => twig?.bud.lengthMm),
    ),
    ...compareColors(
      'Bud colour',
      readTraits(speciesIds, ({ twig }) => twig?.bud.color),
    ),
  ];
}

export function compareSeeds(speciesIds: Pair<string>): Difference[] {
  const seeds = readTraits(speciesIds, ({ seed, conifer }) => seed ?? conifer?.seed);
  return [
    ...compareLengths(
      'Length',
      mapPair(seeds, (seed) => seed?.lengthMm),
    ),
    ...compareColors(
      'Colour',
      readTraits(speciesIds, ({ seed, conifer }) => seed?.arilColor ?? (seed ?? conifer?.seed)?.color),
    ),
  ];
}

export function compareBark(speciesIds: Pair<string>): Difference[] {
  return compareAppearances('Pattern', mapPair(speciesIds, getBarkAppearance));
}
