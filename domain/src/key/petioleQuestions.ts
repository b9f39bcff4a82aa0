import type { SpeciesTraits } from '../traits/index.ts';
import { defineColorQuestion } from './colorQuestion.ts';
import { getStates, hasBlade } from './leafForms.ts';
import { defineMeasuredQuestion } from './measuredQuestion.ts';
import { defineQuestion } from './question.ts';

/** The leaf traits record what is typical, and the twig traits what occurs at all. */
function getPresenceForms({ leaf, twig }: SpeciesTraits, organ: 'glands' | 'stipules') {
  if (!hasBlade(leaf)) return [];
  return [leaf.petiole[organ], twig?.petiole[organ]].map((state) => (state ? 'present' : 'absent'));
}

/** The petiole of a broad leaf, and the twig that bears it. */
export const PETIOLE_QUESTIONS = {
  arrangement: defineQuestion({
    topic: 'On the twig',
    prompt: 'How do the leaves sit on the twig?',
    hint: 'Look at whole leaves on a long shoot.',
    answers: { alternate: 'Staggered', opposite: 'In facing pairs', rosette: 'In one big tuft' },
    clarity: 'obvious',
    getForms: ({ leaf }) =>
      getStates(leaf, 'arrangement').map((state) => (state === 'whorled' ? 'opposite' : state)),
  }),
  petioleLength: defineMeasuredQuestion({
    topic: 'Stalk',
    prompt: 'How long is the leaf stalk?',
    hint: 'A thumb is about 2 cm wide.',
    answers: { short: 'Under 1 cm', medium: '1 to 2 cm', long: '2 to 5 cm', veryLong: 'Over 5 cm' },
    upperBounds: [9, 20, 50],
    getValue: ({ leaf }) => (hasBlade(leaf) ? leaf.petiole.lengthMm : undefined),
  }),
  petioleRatio: defineMeasuredQuestion({
    topic: 'Stalk',
    prompt: 'How long is the stalk, beside the rest of the leaf?',
    answers: {
      tiny: 'Hardly any stalk',
      short: 'Short',
      medium: 'A quarter to a half',
      long: 'Over half as long',
    },
    upperBounds: [0.075, 0.23, 0.52],
    getValue({ leaf }) {
      if (!hasBlade(leaf)) return undefined;
      const bladeLengthMm = Math.sqrt(leaf.lengthMm[0] * leaf.lengthMm[1]);
      const [minMm, maxMm] = leaf.petiole.lengthMm;
      return [minMm / bladeLengthMm, maxMm / bladeLengthMm];
    },
  }),
  petioleColor: defineColorQuestion({
    topic: 'Stalk colour',
    prompt: 'What colour is the leaf stalk?',
    answers: { green: 'Green or yellow', red: 'Reddish' },
    clarity: 'subjective',
    references: { green: ['#7f9a48', '#b5b060', '#a8b098'], red: ['#a03c34', '#8a5540'] },
    getColors: ({ leaf }) => [hasBlade(leaf) ? leaf.petiole.color : undefined],
  }),
  petioleSection: defineQuestion({
    topic: 'Stalk shape',
    prompt: 'Is the leaf stalk round or flat?',
    hint: 'A flat stalk won’t roll between finger and thumb.',
    answers: { round: 'Round', flattened: 'Flat, like a ribbon' },
    getForms: ({ leaf }) => (hasBlade(leaf) ? [leaf.petiole.flattened ? 'flattened' : 'round'] : []),
  }),
  glands: defineQuestion({
    topic: 'Top of stalk',
    prompt: 'Are there tiny bumps at the top of the stalk?',
    hint: 'They are the size of a pinhead, and red or green.',
    answers: { present: 'Tiny bumps', absent: 'No bumps' },
    clarity: 'subjective',
    getForms: (traits) => getPresenceForms(traits, 'glands'),
  }),
  stipules: defineQuestion({
    topic: 'Foot of stalk',
    prompt: 'Are there leafy flaps where the stalk joins the twig?',
    hint: 'Check a few leaves on a strong shoot.',
    answers: { present: 'Leafy flaps', absent: 'No flaps' },
    clarity: 'subjective',
    getForms: (traits) => getPresenceForms(traits, 'stipules'),
  }),
  thorns: defineQuestion({
    topic: 'Twigs',
    prompt: 'Are there thorns on the twigs?',
    answers: { present: 'Thorny', absent: 'No thorns' },
    clarity: 'obvious',
    getForms: ({ leaf }) => getStates(leaf, 'thorns').map((hasThorns) => (hasThorns ? 'present' : 'absent')),
  }),
};
