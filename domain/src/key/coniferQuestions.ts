import type { ConiferTraits, SpeciesTraits } from '../traits/index.ts';
import { mapStates } from './leafForms.ts';
import { defineMeasuredQuestion } from './measuredQuestion.ts';
import { defineQuestion } from './question.ts';

type Foliage = ConiferTraits['foliage'];

/** Returns one state, or none if the foliage cannot be taken for needles. */
function getNeedleStates<Name extends keyof Foliage>(
  { conifer }: SpeciesTraits,
  character: Name,
): Foliage[Name][] {
  return conifer && conifer.foliage.form !== 'scale' ? [conifer.foliage[character]] : [];
}

function getSingleNeedleStates<Name extends keyof Foliage>(traits: SpeciesTraits, character: Name) {
  return traits.conifer?.foliage.arrangement === 'single' ? getNeedleStates(traits, character) : [];
}

/** Needles and scale leaves. */
export const CONIFER_QUESTIONS = {
  needleGrouping: defineQuestion({
    topic: 'Needles',
    prompt: 'How do the needles grow from the twig?',
    answers: {
      single: 'One at a time',
      pairs: 'Bundles of two',
      threes: 'Bundles of three',
      fives: 'Bundles of five',
      rosettes: 'Tufts of many',
      whorls: 'Rings of three',
    },
    clarity: 'obvious',
    getForms: (traits) =>
      mapStates(getNeedleStates(traits, 'arrangement'), {
        single: ['single'],
        scales: ['single'],
        pairs: ['pairs'],
        threes: ['threes'],
        fives: ['fives'],
        rosettes: ['rosettes'],
        whorlsOfThree: ['whorls', 'single'],
      }),
  }),
  needleLength: defineMeasuredQuestion({
    topic: 'Length',
    prompt: 'How long is a needle?',
    hint: 'The pictures show a bank card, which is 8.5 cm long.',
    answers: { short: 'Under 2 cm', medium: '2 to 4 cm', long: '4 to 9 cm', veryLong: 'Over 9 cm' },
    upperBounds: [19, 40, 90],
    spread: 0.2,
    getValue: (traits) => getNeedleStates(traits, 'lengthMm')[0],
  }),
  needlePosture: defineQuestion({
    topic: 'Shoot',
    prompt: 'How do the needles lie along the shoot?',
    answers: { twoRanked: 'In two flat rows', upswept: 'Crowded on top', radial: 'All the way round' },
    isOrdinal: true,
    getForms: (traits) =>
      mapStates(getSingleNeedleStates(traits, 'posture'), {
        twoRanked: ['twoRanked'],
        partedBelow: ['upswept', 'radial'],
        upswept: ['upswept'],
        radial: ['radial'],
        drooping: ['radial'],
        flatSprays: [],
        cords: [],
      }),
  }),
  needleSection: defineQuestion({
    topic: 'Needle shape',
    prompt: 'Is a needle flat?',
    hint: 'A flat needle won’t roll between finger and thumb.',
    answers: { flat: 'Flat', round: 'Round or angular' },
    isOrdinal: true,
    getForms: (traits) =>
      getNeedleStates(traits, 'form').map((form) =>
        form === 'flat' || form === 'triangular' ? 'flat' : 'round',
      ),
  }),
  needlePairing: defineQuestion({
    topic: 'Along the shoot',
    prompt: 'Do the needles face each other in exact pairs?',
    answers: { alternate: 'Staggered', opposite: 'In facing pairs' },
    isOrdinal: true,
    getForms: (traits) =>
      getSingleNeedleStates(traits, 'opposite').map((isOpposite) => (isOpposite ? 'opposite' : 'alternate')),
  }),
  needleTip: defineQuestion({
    topic: 'Tip',
    prompt: 'What is the tip of a needle like?',
    answers: { notched: 'Notched', blunt: 'Blunt', pointed: 'Pointed', spiny: 'Sharp enough to prick' },
    isOrdinal: true,
    clarity: 'subjective',
    getForms: (traits) => getNeedleStates(traits, 'tip'),
  }),
  needleUnderside: defineQuestion({
    topic: 'Underside',
    prompt: 'Are there white stripes under the needles?',
    answers: { striped: 'White stripes', plain: 'Plain or faint' },
    getForms: (traits) =>
      mapStates(getNeedleStates(traits, 'underside'), {
        whiteBands: ['striped'],
        whiteLines: ['striped', 'plain'],
        whiteMarks: ['striped'],
        paleBands: ['plain', 'striped'],
        plain: ['plain'],
      }),
  }),
  needleBase: defineQuestion({
    topic: 'Needle base',
    prompt: 'How does a needle join the twig?',
    answers: { peg: 'On a woody peg', sucker: 'On a round green pad', stalk: 'On a thin stalk or ridge' },
    clarity: 'subjective',
    getForms: (traits) =>
      getSingleNeedleStates(traits, 'attachment').map((state) =>
        state === 'peg' || state === 'sucker' ? state : 'stalk',
      ),
  }),
  needleTexture: defineQuestion({
    topic: 'Feel',
    prompt: 'Are the needles soft or stiff?',
    answers: { soft: 'Soft and bendy', stiff: 'Stiff' },
    clarity: 'subjective',
    getForms: (traits) =>
      mapStates(getNeedleStates(traits, 'texture'), {
        soft: ['soft'],
        firm: ['stiff', 'soft'],
        stiff: ['stiff'],
      }),
  }),
  foliageColor: defineQuestion({
    topic: 'Colour',
    prompt: 'What colour is the foliage from above?',
    hint: 'Leave aside the pale new growth at the tips.',
    answers: { darkGreen: 'Dark green', brightGreen: 'Fresh green', blueGreen: 'Bluish or greyish' },
    neighbors: [['brightGreen', 'darkGreen', 'blueGreen']],
    clarity: 'subjective',
    getForms({ conifer }) {
      if (!conifer) return [];
      return [conifer.foliage.colorName === 'greyGreen' ? 'blueGreen' : conifer.foliage.colorName];
    },
  }),
  spray: defineQuestion({
    topic: 'Shoots',
    prompt: 'What are the shoots like?',
    answers: {
      flat: 'Flat, like a fern',
      cords: 'Round, like cord',
      plumes: 'Wispy and feathery',
      triangular: 'Big, sharp triangles',
    },
    clarity: 'obvious',
    getForms({ leaf, conifer }) {
      if (leaf?.outline === 'scale') return ['plumes'];
      if (!conifer) return [];
      const { form, posture } = conifer.foliage;
      if (form === 'triangular') return ['triangular'];
      if (posture === 'flatSprays') return ['flat'];
      return form === 'scale' || form === 'awl' ? ['cords'] : [];
    },
  }),
  sprayUnderside: defineQuestion({
    topic: 'Under the spray',
    prompt: 'Turn a spray over. Are there white marks?',
    answers: { patches: 'White patches', lines: 'Thin white lines', plain: 'No white' },
    isOrdinal: true,
    getForms({ leaf, conifer }) {
      if (leaf?.outline === 'scale' || conifer?.foliage.form === 'awl') return ['plain'];
      if (conifer?.foliage.arrangement !== 'scales') return [];
      if (conifer.foliage.underside === 'plain') return ['plain'];
      return [conifer.foliage.underside === 'whiteLines' ? 'lines' : 'patches'];
    },
  }),
};
