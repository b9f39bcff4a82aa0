import type { SpeciesTraits } from '../traits/index.ts';
import { defineColorQuestion } from './colorQuestion.ts';
import { defineMeasuredQuestion } from './measuredQuestion.ts';
import { defineQuestion, mapState } from './question.ts';

/** Shorter petals are easily overlooked. */
const MIN_SHOWY_PETAL_MM = 4;

const getInflorescences = ({ flower }: SpeciesTraits) => flower?.inflorescences ?? [];
const getCatkins = (traits: SpeciesTraits) =>
  getInflorescences(traits).filter((item) => item.type === 'catkin');
const getClusters = (traits: SpeciesTraits) =>
  getInflorescences(traits).filter((item) => item.type !== 'catkin');

/** Flowers, catkins, and a conifer's pollen cones. */
export const FLOWER_QUESTIONS = {
  flowerKind: defineQuestion({
    topic: 'Flower',
    prompt: 'What kind of flower is it?',
    answers: {
      open: 'Open petals',
      tube: 'A bell or tube',
      pea: 'Like a sweet pea',
      catkin: 'A catkin',
      tuft: 'Tufts, no clear petals',
      cone: 'Tiny cones, on a conifer',
    },
    clarity: 'obvious',
    neighbors: [['pea', 'tube', 'open', 'tuft', 'catkin']],
    getForms(traits) {
      if (traits.conifer)
        return ['cone', ...mapState(traits.conifer.pollenCone.position, { catkin: ['catkin'] })] as const;
      return getInflorescences(traits).flatMap((inflorescence) => {
        if (inflorescence.type === 'catkin') return ['catkin'] as const;
        const { form, corollaTube, petals } = inflorescence.floret;
        if (form === 'pea') return ['pea'] as const;
        if (corollaTube) return ['tube', 'open'] as const;
        if (!petals) return ['tuft'] as const;
        return petals.lengthMm < MIN_SHOWY_PETAL_MM ? (['open', 'tuft'] as const) : (['open'] as const);
      });
    },
  }),
  flowerColor: defineColorQuestion({
    topic: 'Flower colour',
    prompt: 'What is the main colour of the flowers?',
    answers: {
      white: 'White or cream',
      yellow: 'Yellow',
      green: 'Green',
      pink: 'Pink',
      red: 'Red',
      purple: 'Purple',
      brown: 'Brown or grey',
    },
    references: {
      white: ['#ffffff', '#f3efd2'],
      yellow: ['#f0d030', '#dcd070', '#cdb550'],
      green: ['#8fb050', '#b5c86a', '#c5d5a0'],
      pink: ['#f2b8cc', '#dd7f9f'],
      red: ['#bb3038', '#852c38'],
      purple: ['#a585cc', '#5c3058'],
      brown: ['#8a6540', '#a09888'],
    },
    distanceScale: 11,
    getColors: (traits) => [
      traits.conifer?.pollenCone.color,
      traits.conifer?.youngCone.color,
      ...getInflorescences(traits).flatMap((inflorescence) => {
        if (inflorescence.type === 'catkin')
          return [inflorescence.color, inflorescence.organColor, inflorescence.bractTipColor];
        const { petals, corollaTube, stamens, calyx } = inflorescence.floret;
        if (inflorescence.bracts?.kind === 'petaloid') return [inflorescence.bracts.color];
        const corolla = petals ?? corollaTube;
        return corolla ? [corolla.color, petals?.reverseColor] : [stamens?.antherColor, calyx.color];
      }),
    ],
  }),
  flowerGrouping: defineQuestion({
    topic: 'Flower head',
    prompt: 'How are the flowers grouped?',
    answers: {
      solitary: 'One at a time',
      bunch: 'A small bunch',
      ball: 'A tight ball',
      flat: 'A flat or domed head',
      pyramid: 'A branching cone',
      string: 'Along one stalk',
    },
    neighbors: [
      ['solitary', 'bunch', 'flat', 'pyramid', 'string'],
      ['bunch', 'ball'],
    ],
    getForms: (traits) =>
      getClusters(traits).flatMap(({ type }) =>
        mapState(type, {
          solitary: ['solitary'],
          umbel: ['bunch'],
          fascicle: ['bunch'],
          head: ['ball'],
          raceme: ['string'],
          corymb: ['flat', 'bunch'],
          cyme: ['flat', 'bunch'],
          panicle: ['pyramid'],
        }),
      ),
  }),
  flowerPosture: defineQuestion({
    topic: 'Flowers held',
    prompt: 'Do the flowers stand up or hang down?',
    answers: { erect: 'Standing up', spreading: 'Sticking out', pendent: 'Hanging down' },
    isOrdinal: true,
    getForms: (traits) =>
      getInflorescences(traits).flatMap(({ posture }) =>
        posture === 'arching' ? (['pendent', 'spreading'] as const) : [posture],
      ),
  }),
  flowerFoliage: defineQuestion({
    topic: 'At flowering',
    prompt: 'Are the leaves out with the flowers?',
    answers: { absent: 'No leaves yet', unfolding: 'Just unfolding', mature: 'Fully out' },
    isOrdinal: true,
    getForms: ({ flower }) =>
      mapState(flower?.foliage, {
        absent: ['absent'],
        unfolding: ['unfolding'],
        young: ['mature', 'unfolding'],
        mature: ['mature'],
      }),
  }),
  petalCount: defineMeasuredQuestion({
    topic: 'Petals',
    prompt: 'How many petals has one flower?',
    answers: { four: 'Four', five: 'Five', many: 'Six or more' },
    upperBounds: [4.5, 5.5],
    spread: 0.05,
    getValue(traits) {
      const petals = getClusters(traits)[0]?.floret.petals;
      return petals && petals.count * (petals.whorlCount ?? 1);
    },
  }),
  flowerWidth: defineMeasuredQuestion({
    topic: 'Flower width',
    prompt: 'How wide is one flower?',
    hint: 'The pictures show a 5p coin, which is 18 mm across.',
    answers: { tiny: 'Under 1 cm', small: '1 to 2 cm', medium: '2 to 5 cm', large: 'Over 5 cm' },
    upperBounds: [9.9, 20, 50],
    getValue(traits) {
      const floret = getClusters(traits)[0]?.floret;
      return floret && 2 * (floret.petals?.lengthMm ?? 0) + (floret.corollaTube?.widthMm ?? 1);
    },
  }),
  catkinKind: defineQuestion({
    topic: 'Catkin',
    prompt: 'What is the catkin like?',
    answers: {
      beaded: 'Beads on a thread',
      scaly: 'Scaly, like a lamb’s tail',
      fluffy: 'Fluffy or furry',
      knobbly: 'Green and knobbly',
    },
    isOrdinal: true,
    getForms: (traits) =>
      getCatkins(traits).flatMap(({ structure }) =>
        mapState(structure, {
          scaly: ['scaly'],
          beaded: ['beaded'],
          brush: ['fluffy'],
          fringed: ['fluffy', 'scaly'],
          pistillate: ['knobbly'],
          leafy: ['knobbly', 'scaly'],
        }),
      ),
  }),
  catkinLength: defineMeasuredQuestion({
    topic: 'Catkin length',
    prompt: 'How long are the longest catkins?',
    hint: 'The pictures show a bank card, which is 8.5 cm long.',
    answers: { short: 'Under 4 cm', medium: '4 to 9 cm', long: 'Over 9 cm' },
    upperBounds: [39, 90],
    spread: 0.4,
    getValue: (traits) => getCatkins(traits)[0]?.lengthMm,
  }),
};
