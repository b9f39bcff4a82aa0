import type { SpeciesTraits } from '../traits/index.ts';
import { defineColorQuestion } from './colorQuestion.ts';
import { defineMeasuredQuestion } from './measuredQuestion.ts';
import { defineQuestion, mapState } from './question.ts';

const getFleshyFruit = ({ fruit }: SpeciesTraits) => (fruit && 'skin' in fruit ? fruit : undefined);

/** Any fruit or cone, then fleshy fruit. */
export const FRUIT_QUESTIONS = {
  fruitKind: defineQuestion({
    topic: 'Fruit',
    prompt: 'What kind of fruit is it?',
    answers: {
      fleshy: 'A berry or soft fruit',
      winged: 'Winged seeds',
      nut: 'A nut in a cup or case',
      cone: 'A cone',
      pod: 'A pod',
      catkin: 'A seed catkin, or fluff',
      ball: 'A rough, dry ball',
      capsule: 'A small capsule',
    },
    clarity: 'obvious',
    getForms({ fruit, conifer }) {
      if (conifer) return ['berry', 'aril'].includes(conifer.cone.form) ? ['fleshy'] : ['cone'];
      return mapState(fruit?.kind, {
        berry: ['fleshy'],
        drupe: ['fleshy'],
        pome: ['fleshy'],
        fig: ['fleshy'],
        fleshySeed: ['fleshy'],
        mulberry: ['fleshy'],
        walnut: ['nut', 'fleshy'],
        pairedSamara: ['winged'],
        samara: ['winged'],
        bractedNutlet: ['winged'],
        wingedNut: ['winged'],
        limeNut: ['winged', 'nut', 'capsule', 'fleshy'],
        acorn: ['nut'],
        conker: ['nut'],
        burr: ['nut'],
        mast: ['nut'],
        hazelnut: ['nut'],
        birchCatkin: ['catkin', 'cone'],
        downCapsule: ['catkin'],
        pod: ['pod'],
        alderCone: ['cone'],
        follicleCone: ['cone'],
        samaraCone: ['cone', 'winged'],
        acheneBall: ['ball'],
        capsuleBall: ['ball'],
        beakedCapsule: ['capsule'],
        bladderCapsule: ['capsule', 'pod'],
        gumnut: ['capsule'],
        hornedCapsule: ['capsule'],
        lobedCapsule: ['capsule', 'fleshy'],
      });
    },
  }),
  fruitLength: defineMeasuredQuestion({
    topic: 'Fruit length',
    prompt: 'How long is one fruit or cone?',
    hint: 'Leave out the stalk. Of a pair of wings, measure one. The coin is a 5p, and the card a bank card.',
    answers: {
      tiny: 'Up to 1 cm',
      small: '1 to 2 cm',
      medium: '2 to 4 cm',
      large: '4 to 9 cm',
      huge: 'Over 9 cm',
    },
    upperBounds: [10, 20, 40, 90],
    getValue: ({ fruit, conifer }) => (fruit ?? conifer?.cone)?.lengthMm,
  }),
  fruitGrouping: defineQuestion({
    topic: 'Fruit grouping',
    prompt: 'How do the fruits grow?',
    answers: {
      single: 'In ones or twos',
      bunch: 'A small bunch',
      cluster: 'A big, branching cluster',
      string: 'Along one stalk',
    },
    isOrdinal: true,
    neighbors: [['bunch', 'string']],
    getForms({ fruit }) {
      if (!fruit) return ['single', 'bunch'];
      const { form, fruitCount } = fruit.cluster;
      if (fruitCount <= 2) return ['single'];
      if (fruitCount <= 4) return ['bunch', 'single'];
      if (form === 'fascicle') return ['bunch'];
      const largeForm = form === 'raceme' ? 'string' : 'cluster';
      return fruitCount <= 12 ? ['bunch', largeForm] : [largeForm];
    },
  }),
  fruitStalk: defineMeasuredQuestion({
    topic: 'Fruit stalk',
    prompt: 'How long is the stalk, from the twig to the fruit?',
    answers: { none: 'Hardly any stalk', short: 'Shorter than the fruit', long: 'Longer than the fruit' },
    upperBounds: [0.3, 1],
    spread: 0.55,
    getValue({ fruit, conifer }) {
      if (fruit) return (fruit.cluster.peduncleMm + fruit.cluster.pedicelMm) / fruit.lengthMm;
      return conifer && conifer.cone.stalkMm / conifer.cone.lengthMm[1];
    },
  }),
  fruitColor: defineColorQuestion({
    topic: 'Ripe colour',
    prompt: 'What colour is the ripe fruit?',
    hint: 'If it may still be unripe, choose “Not sure”. Never taste it.',
    answers: {
      red: 'Red or pink',
      orange: 'Orange',
      yellow: 'Yellow',
      green: 'Green',
      brown: 'Brown',
      black: 'Black, blue or purple',
    },
    clarity: 'obvious',
    references: {
      red: ['#cc2a22', '#8a1a22', '#d8507c'],
      orange: ['#ea7a1c'],
      yellow: ['#e2c444'],
      green: ['#7fa040', '#a9b860', '#7f9a80'],
      brown: ['#8a6238', '#b89a68', '#5c4028'],
      black: ['#1c1820', '#44507a', '#4a2040'],
    },
    getColors: (traits) => [(traits.fruit ?? traits.conifer?.cone)?.color, traits.fruit?.flushColor],
  }),
  fruitShape: defineQuestion({
    topic: 'Fruit shape',
    prompt: 'What shape is the fruit?',
    answers: { round: 'Round', oval: 'Oval', pear: 'Like a pear', compound: 'Like a blackberry' },
    neighbors: [['round', 'oval', 'pear', 'round']],
    getForms(traits) {
      const fruit = getFleshyFruit(traits);
      if (!fruit) {
        return mapState(traits.fruit?.kind ?? traits.conifer?.cone.form, {
          mulberry: ['compound'],
          limeNut: ['round'],
          lobedCapsule: ['round'],
          berry: ['round'],
          aril: ['round'],
        });
      }
      if (fruit.shape === 'pyriform') return ['pear'];
      if (fruit.shape === 'turbinate') return ['round', 'pear'];
      const elongation = fruit.lengthMm / fruit.widthMm;
      if (elongation < 1.1) return ['round'];
      return elongation < 1.3 ? ['oval', 'round'] : ['oval'];
    },
  }),
  fruitEnd: defineQuestion({
    topic: 'Fruit end',
    prompt: 'What is at the end away from the stalk?',
    answers: {
      plain: 'Nothing, or a dot',
      crown: 'A dry crown, like an apple',
      open: 'A hole showing the seed',
    },
    neighbors: [['plain', 'crown']],
    clarity: 'obvious',
    getForms: (traits) =>
      mapState(getFleshyFruit(traits)?.apex ?? traits.conifer?.cone.form, {
        styleScar: ['plain'],
        point: ['plain'],
        calyxScar: ['plain', 'crown'],
        closedCalyx: ['crown'],
        erectCalyx: ['crown'],
        reflexedCalyx: ['crown'],
        openCalyx: ['crown'],
        berry: ['plain'],
        aril: ['open'],
      }),
  }),
  fruitSkin: defineQuestion({
    topic: 'Skin',
    prompt: 'What is the skin like?',
    answers: { glossy: 'Shiny', matt: 'Dull', bloom: 'A bloom that rubs off', rough: 'Rough or hairy' },
    neighbors: [
      ['glossy', 'matt', 'bloom'],
      ['matt', 'rough'],
    ],
    getForms: (traits) =>
      mapState(getFleshyFruit(traits)?.skin ?? traits.conifer?.cone.form, {
        glossy: ['glossy'],
        waxy: ['glossy', 'matt'],
        matt: ['matt'],
        pruinose: ['bloom'],
        russet: ['matt', 'rough'],
        striped: ['matt', 'glossy'],
        pimpled: ['rough', 'matt'],
        warty: ['rough'],
        bristly: ['rough'],
        berry: ['bloom'],
        aril: ['matt'],
      }),
  }),
};
