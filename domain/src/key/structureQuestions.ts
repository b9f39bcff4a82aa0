import { getStates, hasBlade, mapStates } from './leafForms.ts';
import { defineMeasuredQuestion } from './measuredQuestion.ts';
import { defineQuestion } from './question.ts';

/** How the leaf is divided. */
export const STRUCTURE_QUESTIONS = {
  kind: defineQuestion({
    topic: 'Leaf',
    prompt: 'What kind of leaf is it?',
    hint: 'Choose a full-grown leaf. A whole leaf has a bud where its stalk joins the twig; a leaflet has none.',
    answers: {
      unlobed: 'One piece, no lobes',
      lobed: 'One piece, with lobes',
      leaflets: 'Separate leaflets',
      needles: 'Needles',
      scales: 'Scales that overlap',
    },
    neighbors: [['unlobed', 'lobed']],
    clarity: 'obvious',
    getForms({ leaf, conifer }) {
      if (conifer) {
        const { arrangement, form } = conifer.foliage;
        if (arrangement === 'scales') return form === 'scale' ? ['scales'] : ['scales', 'needles'];
        return form === 'awl' ? ['needles', 'scales'] : ['needles'];
      }
      if (!hasBlade(leaf)) return ['scales'];
      if (leaf.leaflets) return ['leaflets'];
      return mapStates(getStates(leaf, 'lobing'), {
        none: ['unlobed'],
        pinnate: ['lobed'],
        palmate: ['lobed'],
      });
    },
  }),
  lobePattern: defineQuestion({
    topic: 'Lobes',
    prompt: 'How are the lobes laid out?',
    answers: {
      pinnate: 'Along both sides',
      palmate: 'Spread like a hand',
      notched: 'Either side of a notch',
    },
    neighbors: [['pinnate', 'palmate']],
    clarity: 'obvious',
    getForms({ leaf }) {
      const forms = getStates(leaf, 'lobing').filter((lobing) => lobing !== 'none');
      return leaf?.lobes && leaf.apex === 'notched' ? ['notched', ...forms] : forms;
    },
  }),
  lobeTips: defineQuestion({
    topic: 'Lobe tips',
    prompt: 'How do the lobes end?',
    answers: { rounded: 'Rounded', pointed: 'Pointed', bristle: 'In a fine whisker' },
    isOrdinal: true,
    getForms: ({ leaf }) => (leaf?.lobes ? [leaf.lobes.tip] : []),
  }),
  lobeDepth: defineQuestion({
    topic: 'Lobe depth',
    prompt: 'How deep are the cuts between the lobes?',
    answers: { shallow: 'Shallow', medium: 'About halfway', deep: 'Well over halfway' },
    isOrdinal: true,
    clarity: 'subjective',
    getForms: ({ leaf }) => (leaf?.lobes ? [leaf.lobes.depth] : []),
  }),
  leafletPattern: defineQuestion({
    topic: 'Leaflets',
    prompt: 'How are the leaflets laid out?',
    answers: {
      pinnate: 'In two rows',
      palmate: 'Spread like a hand',
      trifoliate: 'Just three',
      bipinnate: 'Divided twice',
    },
    clarity: 'obvious',
    getForms: ({ leaf }) => getStates(leaf, 'division').filter((division) => division !== 'simple'),
  }),
  leafletCount: defineMeasuredQuestion({
    topic: 'Leaflet count',
    prompt: 'How many leaflets make one leaf?',
    answers: { few: 'Up to 7', several: '8 to 13', many: '14 or more' },
    upperBounds: [7.9, 13.9],
    spread: 0.12,
    getValue: ({ leaf }) => leaf?.leaflets?.count,
  }),
  lobeCount: defineMeasuredQuestion({
    topic: 'Lobe count',
    prompt: 'How many lobes are there in all?',
    hint: 'Count both sides and the tip.',
    answers: { three: 'Up to 4', five: '5 or 6', several: '7 to 10', many: '11 or more' },
    upperBounds: [4.2, 6.4, 10.4],
    spread: 0.17,
    getValue: ({ leaf }) => leaf?.lobes?.count,
  }),
};
