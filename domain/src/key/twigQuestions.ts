import { defineColorQuestion } from './colorQuestion.ts';
import { defineMeasuredQuestion } from './measuredQuestion.ts';
import { defineQuestion, mapState } from './question.ts';

const YOUNG_SHOOT_HINT = 'Look at the newest growth, near the tip.';

/** A one-year-old shoot in winter, and its buds. */
export const TWIG_QUESTIONS = {
  winterFoliage: defineQuestion({
    topic: 'In winter',
    prompt: 'Is the twig bare in winter?',
    hint: 'Dead brown leaves don’t count. In summer, choose “Not sure”.',
    answers: { bare: 'Bare', leaves: 'Green leaves', needles: 'Needles or scales' },
    clarity: 'obvious',
    getForms({ leaf, conifer }) {
      if (!leaf) return [conifer?.foliage.deciduous ? 'bare' : 'needles'];
      return [leaf.evergreen, ...(leaf.otherForms.evergreen ?? [])].map((isEvergreen) =>
        isEvergreen ? 'leaves' : 'bare',
      );
    },
  }),
  budArrangement: defineQuestion({
    topic: 'Buds',
    prompt: 'How do the buds sit along the twig?',
    hint: 'Leave aside those at the very tip.',
    answers: { alternate: 'Staggered', opposite: 'In facing pairs', whorled: 'In rings of three' },
    clarity: 'obvious',
    getForms({ twig, conifer }) {
      if (conifer?.foliage.deciduous) return [conifer.foliage.opposite ? 'opposite' : 'alternate'];
      return mapState(twig?.arrangement, {
        spiral: ['alternate'],
        twoRanked: ['alternate'],
        opposite: ['opposite'],
        whorled: ['whorled', 'opposite'],
      });
    },
  }),
  budColor: defineColorQuestion({
    topic: 'Bud colour',
    prompt: 'What colour are the buds?',
    answers: {
      green: 'Green',
      yellow: 'Yellow or tan',
      brown: 'Brown',
      red: 'Red or purple',
      black: 'Black',
      grey: 'Grey or white',
    },
    references: {
      green: ['#7fa045', '#6b7a3a', '#a5b565'],
      yellow: ['#c9ad55', '#c49a5c'],
      brown: ['#7a5535', '#553a28', '#96602f', '#7d452b'],
      red: ['#9c3030', '#64282f', '#6f4660'],
      black: ['#221f1e'],
      grey: ['#8f8c80', '#d5d3c8'],
    },
    distanceScale: 8,
    getColors: ({ twig, conifer }) => [
      (twig ?? conifer?.shoot)?.bud?.color,
      twig?.bud.marginColor,
      twig?.bud.hairColor,
    ],
  }),
  budShape: defineQuestion({
    topic: 'Bud shape',
    prompt: 'What shape are the buds?',
    answers: {
      hidden: 'Almost hidden',
      round: 'Round',
      ovoid: 'Like an egg',
      conical: 'A pointed cone',
      slender: 'Long and slim',
      club: 'A club on a stalk',
      naked: 'Tiny folded leaves',
    },
    neighbors: [
      ['hidden', 'round', 'ovoid', 'conical', 'slender'],
      ['club', 'ovoid'],
    ],
    getForms({ twig, conifer }) {
      if (!twig) return conifer?.shoot.bud ? [conifer.shoot.bud.pointed ? 'conical' : 'ovoid'] : [];
      const { shape, terminalShape, lengthMm, flowerBuds } = twig.bud;
      const forms = [shape, terminalShape, flowerBuds && ('globose' as const)].flatMap((state) =>
        mapState(state, {
          ovoid: ['ovoid'],
          conical: ['conical'],
          spindle: ['slender'],
          globose: ['round'],
          club: ['club'],
          mitre: ['conical', 'ovoid'],
          duckbill: ['slender', 'ovoid'],
          beaked: ['conical'],
          naked: ['naked'],
          ragged: ['naked'],
          spear: ['slender', 'conical'],
        }),
      );
      return lengthMm <= 2 ? (['hidden', ...forms] as const) : forms;
    },
  }),
  budLength: defineMeasuredQuestion({
    topic: 'Biggest bud',
    prompt: 'How long is the biggest bud?',
    hint: 'The pictures show a 5p coin, which is 18 mm across.',
    answers: { tiny: 'Under 4 mm', small: '4 to 8 mm', medium: '8 to 15 mm', large: 'Over 15 mm' },
    upperBounds: [3.9, 8, 15],
    getValue: ({ twig, conifer }) =>
      twig ? Math.max(twig.bud.lengthMm, twig.bud.terminalLengthMm) : conifer?.shoot.bud?.lengthMm,
  }),
  twigTip: defineQuestion({
    topic: 'Twig tip',
    prompt: 'What is at the tip of the twig?',
    answers: {
      single: 'One bud',
      paired: 'Two equal buds',
      flanked: 'A big bud between two small',
      clustered: 'A cluster of buds',
      thorn: 'A thorn',
    },
    neighbors: [['paired', 'flanked', 'single', 'clustered', 'flanked']],
    getForms: ({ twig }) =>
      mapState(twig?.bud.terminal, {
        single: ['single'],
        false: ['single'],
        paired: ['paired'],
        flanked: ['flanked'],
        clustered: ['clustered'],
        thorn: ['thorn', 'single'],
      }),
  }),
  budSurface: defineQuestion({
    topic: 'Bud surface',
    prompt: 'Are the buds smooth, sticky or hairy?',
    answers: { sticky: 'Sticky', smooth: 'Smooth and dry', hairy: 'Downy or hairy' },
    isOrdinal: true,
    getForms: ({ twig }) =>
      mapState(twig?.bud.surface, {
        matt: ['smooth'],
        glossy: ['smooth'],
        bloomed: ['smooth'],
        sticky: ['sticky'],
        scurfy: ['smooth', 'hairy'],
        downy: ['hairy', 'smooth'],
        velvety: ['hairy', 'smooth'],
        felted: ['hairy'],
        hairy: ['hairy'],
        furry: ['hairy'],
      }),
  }),
  budScales: defineMeasuredQuestion({
    topic: 'Bud scales',
    prompt: 'How many scales can you see on one bud?',
    answers: { one: 'One, or none', few: 'Two or three', several: 'Four to eight', many: 'More than eight' },
    clarity: 'subjective',
    upperBounds: [1.5, 3.5, 8.5],
    getValue: ({ twig }) => twig?.bud.scaleCount,
  }),
  budAngle: defineMeasuredQuestion({
    topic: 'Side buds',
    prompt: 'Do the side buds lie against the twig?',
    answers: { appressed: 'Pressed close', spreading: 'Sticking out' },
    clarity: 'ordinary',
    upperBounds: [18],
    spread: 0.55,
    getValue: ({ twig }) => twig?.bud.divergenceDeg,
  }),
  twigColor: defineColorQuestion({
    topic: 'Twig colour',
    prompt: 'What colour is the twig?',
    hint: YOUNG_SHOOT_HINT,
    answers: {
      green: 'Green',
      yellow: 'Yellow or orange',
      brown: 'Brown',
      red: 'Red or purple',
      grey: 'Grey',
    },
    clarity: 'subjective',
    references: {
      green: ['#5f8a3c', '#7a8548'],
      yellow: ['#c2a545', '#c4853a'],
      brown: ['#7a5a3c', '#4f3a2c', '#8f6f48', '#7a4a32'],
      red: ['#96302c', '#592a30'],
      grey: ['#85827a', '#c5c3ba'],
    },
    getColors: ({ twig, conifer }) => [(twig ?? conifer)?.shoot.color, twig?.shoot.sunColor],
  }),
  twigSurface: defineQuestion({
    topic: 'Twig surface',
    prompt: 'What is the surface of the twig like?',
    hint: YOUNG_SHOOT_HINT,
    answers: { hairy: 'Downy or hairy', smooth: 'Smooth', warty: 'Rough with warts', corky: 'Corky ridges' },
    neighbors: [['hairy', 'smooth', 'warty']],
    getForms({ twig }) {
      if (!twig) return [];
      const { surface, lenticels, features } = twig.shoot;
      const isHairy = ['downy', 'felted', 'hairy', 'furry', 'velvety'].includes(surface);
      return [
        ...mapState(lenticels, { warty: ['warty'] }),
        isHairy ? 'hairy' : 'smooth',
        // Down wears off through the winter.
        ...mapState(surface, { downy: ['smooth'] }),
        ...features.flatMap((feature) => mapState(feature, { corkyWings: ['corky'], corkyLines: ['corky'] })),
      ] as const;
    },
  }),
  twigThickness: defineMeasuredQuestion({
    topic: 'Twig thickness',
    prompt: 'How thick is the twig?',
    hint: YOUNG_SHOOT_HINT,
    answers: { thin: 'Like a match, or thinner', medium: 'In between', thick: 'Like a pencil, or thicker' },
    upperBounds: [2.6, 5.4],
    getValue: ({ twig, conifer }) => (twig ?? conifer)?.shoot.diameterMm,
  }),
  twigCourse: defineMeasuredQuestion({
    topic: 'Twig line',
    prompt: 'Does the twig zigzag from bud to bud?',
    answers: { straight: 'Straight', zigzag: 'Zigzag' },
    clarity: 'subjective',
    upperBounds: [10],
    spread: 0.5,
    getValue: ({ twig }) => twig?.shoot.zigzagDeg,
  }),
};
