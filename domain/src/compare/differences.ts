import {
  getFeatureTerm,
  getGuideEntry,
  getLeafRetention,
  getOrganTerms,
  type Organ,
} from '../guide/index.ts';
import { getAnswerLabel, getForms, isRuledOutBy, QUESTIONS, type QuestionId } from '../key/index.ts';
import { splitSearchWords } from '../text/index.ts';
import { getSpeciesTraits, type SpeciesTraits } from '../traits/index.ts';
import {
  areFormsDistinct,
  getBarkAppearance,
  getFruitAppearance,
  getSizeRatio,
  type Appearance,
} from './appearance.ts';
import { areColorsDistinct, getColorName, getLightness } from './colors.ts';

export type Pair<Value> = readonly [Value, Value];

export interface Difference {
  topic: string;
  values: Pair<string>;
  /** The less usual forms of each species, which the text beside the table may describe. */
  otherValues?: Pair<string[]>;
}

const MIN_SIZE_RATIO = 1.6;
/** The text calls fruit on a shorter stalk than this short-stalked or stalkless. */
const MIN_FRUIT_STALK_MM = 20;
/** In CIELAB units. */
const MIN_LIGHTNESS_DIFFERENCE = 25;
const TWIG_IDS: QuestionId[] = ['petioleSection', 'glands', 'stipules', 'thorns'];
/** Omits lengths and counts, because the key's bins misstate a range that crosses a boundary. */
const FOLIAGE_IDS: QuestionId[] = [
  'kind',
  'lobePattern',
  'lobeTips',
  'lobeDepth',
  'leafletPattern',
  'shape',
  'margin',
  'base',
  'apex',
  'veins',
  'underside',
  'hair',
  'texture',
  'gloss',
  'arrangement',
  'needleGrouping',
  'needlePosture',
  'needleTip',
  'needleUnderside',
  'needleBase',
  'needleTexture',
  'foliageColor',
  'spray',
  'sprayUnderside',
];
const WINTER_LABELS = { evergreen: 'Evergreen', semiEvergreen: undefined, deciduous: 'Leaves die off' };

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

function compareCounts(topic: string, [first, second]: Pair<Pair<number> | undefined>): Difference[] {
  if (!first || !second || Math.max(first[0], second[0]) <= Math.min(first[1], second[1])) return [];
  return [
    {
      topic,
      values: mapPair([first, second], ([min, max]) => (min === max ? `${min}` : `${min} to ${max}`)),
    },
  ];
}

/**
 * A trait holds the one colour that the plate is drawn in, whereas fruit ripens and garden forms vary. So each
 * colour must be in its own species' text, and not in the other's.
 */
function compareColors(
  topic: string,
  speciesIds: Pair<string>,
  organ: Organ,
  [first, second]: Pair<string | undefined>,
): Difference[] {
  if (!first || !second || !areColorsDistinct(first, second)) return [];
  const names = mapPair([first, second], getColorName);
  const isInText = (speciesId: string, colorName: string) =>
    splitSearchWords(colorName.replace(/^(Pale|Dark) /, '')).every((word) =>
      getOrganTerms(speciesId, organ).has(getFeatureTerm(word)),
    );
  const isConfirmed = speciesIds.every((speciesId, speciesIndex) =>
    names.every((name, nameIndex) => isInText(speciesId, name) === (nameIndex === speciesIndex)),
  );
  return isConfirmed ? [{ topic, values: names }] : [];
}

/** For bark and seeds, whose greys and browns have no agreed names. */
function compareLightness([first, second]: Pair<string | undefined>): Difference[] {
  const difference = first && second ? getLightness(first) - getLightness(second) : 0;
  if (Math.abs(difference) < MIN_LIGHTNESS_DIFFERENCE) return [];
  return [{ topic: 'Colour', values: difference > 0 ? ['Paler', 'Darker'] : ['Darker', 'Paler'] }];
}

function compareForms(topic: string, appearances: Pair<Appearance>): Difference[] {
  return areFormsDistinct(...appearances)
    ? [{ topic, values: mapPair(appearances, ({ form }) => form) }]
    : [];
}

/** A character differs if neither species shows the typical form of the other. */
function compareKeyCharacters(questionIds: QuestionId[], speciesIds: Pair<string>): Difference[] {
  const [firstId, secondId] = speciesIds;
  return questionIds
    .filter((id) => isRuledOutBy(id, firstId, secondId) && isRuledOutBy(id, secondId, firstId))
    .map((id) => {
      const labels = mapPair(speciesIds, (speciesId) =>
        getForms(speciesId, id).map((form) => getAnswerLabel(id, form)),
      );
      return {
        topic: QUESTIONS[id].topic,
        values: mapPair(labels, ([typicalLabel = '']) => typicalLabel),
        otherValues: mapPair(labels, ([, ...otherLabels]) => otherLabels),
      };
    });
}

export function compareFoliage(speciesIds: Pair<string>): Difference[] {
  return [
    ...compareKeyCharacters(FOLIAGE_IDS, speciesIds),
    ...compareCounts(
      'Leaflet count',
      readTraits(speciesIds, ({ leaf }) => leaf?.leaflets?.count),
    ),
    ...compareLengths(
      'Length',
      readTraits(speciesIds, ({ leaf, conifer }) => (leaf ?? conifer?.foliage)?.lengthMm),
    ),
    ...compareLabels(
      'In winter',
      mapPair(speciesIds, (speciesId) => WINTER_LABELS[getLeafRetention(speciesId)]),
    ),
  ];
}

export function compareFlowers(speciesIds: Pair<string>): Difference[] {
  const flowers = mapPair(speciesIds, (speciesId) => {
    const inflorescence = getSpeciesTraits(speciesId).flower?.inflorescences[0];
    if (inflorescence?.type === 'catkin') return { form: 'Catkins', color: undefined };
    // The trait also holds sepals that are drawn as petals.
    const hasSepalsOnly = getGuideEntry(speciesId).partNotes.flower?.includes('without petals');
    const color = hasSepalsOnly ? undefined : inflorescence?.floret.petals?.color;
    return { form: color && 'Flowers with petals', color };
  });
  return [
    ...compareLabels(
      'Form',
      mapPair(flowers, ({ form }) => form),
    ),
    ...compareColors(
      'Petals',
      speciesIds,
      'flower',
      mapPair(flowers, ({ color }) => color),
    ),
  ];
}

function compareFruitSizes(speciesIds: Pair<string>): Difference[] {
  const stalkLengths = readTraits(speciesIds, ({ fruit }) =>
    fruit ? fruit.cluster.peduncleMm + fruit.cluster.pedicelMm : 0,
  );
  return [
    ...compareLengths(
      'Length',
      mapPair(speciesIds, (speciesId) => getFruitAppearance(speciesId).lengthMm),
    ),
    ...(Math.max(...stalkLengths) < MIN_FRUIT_STALK_MM ? [] : compareLengths('Stalk', stalkLengths)),
  ];
}

export function compareFruit(speciesIds: Pair<string>): Difference[] {
  const appearances = mapPair(speciesIds, getFruitAppearance);
  return [
    ...compareForms('Form', appearances),
    ...compareColors(
      'Colour',
      speciesIds,
      'fruit',
      mapPair(appearances, ({ color }) => color),
    ),
    // Across forms the sizes measure different things, such as one capsule of a catkin and a whole cone.
    ...(appearances[0].form === appearances[1].form ? compareFruitSizes(speciesIds) : []),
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
      speciesIds,
      'bud',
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
    ...compareLightness(
      readTraits(speciesIds, ({ seed, conifer }) =>
        seed?.arilColor ? undefined : (seed ?? conifer?.seed)?.color,
      ),
    ),
  ];
}

export function compareBark(speciesIds: Pair<string>): Difference[] {
  const appearances = mapPair(speciesIds, getBarkAppearance);
  return [
    ...compareForms('When mature', appearances),
    ...compareLightness(mapPair(appearances, ({ color }) => color)),
  ];
}
