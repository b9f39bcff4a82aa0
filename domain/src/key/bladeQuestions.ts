import { getBaseStates, getStates, hasBlade, mapStates } from './leafForms.ts';
import { defineQuestion, findBins } from './question.ts';

const LEAFLET_HINT = 'If the leaf has leaflets, look at just one.';

/** The blade of a broad leaf, or of one leaflet. */
export const BLADE_QUESTIONS = {
  shape: defineQuestion({
    topic: 'Shape',
    prompt: 'Which shape is closest?',
    hint: LEAFLET_HINT,
    answers: {
      narrow: 'Long and narrow',
      elliptic: 'Oval',
      ovate: 'Widest near the stalk',
      obovate: 'Widest near the tip',
      orbicular: 'Round',
      cordate: 'Heart',
      deltoid: 'Triangle',
      fan: 'Fan',
    },
    getForms: ({ leaf }) =>
      mapStates(getStates(leaf, 'lobing').includes('none') ? getStates(leaf, 'outline') : [], {
        linear: ['narrow'],
        lanceolate: ['narrow'],
        oblanceolate: ['narrow', 'obovate'],
        sword: ['narrow'],
        oblong: ['elliptic'],
        elliptic: ['elliptic'],
        ovate: ['ovate'],
        obovate: ['obovate'],
        orbicular: ['orbicular'],
        cordate: ['cordate'],
        deltoid: ['deltoid'],
        fan: ['fan'],
        palmate: [],
        saddle: [],
        scale: [],
      }),
  }),
  margin: defineQuestion({
    topic: 'Edge',
    prompt: 'What is the edge like?',
    hint: 'Look closely at the edge itself, leaving aside any lobes.',
    answers: {
      entire: 'Smooth',
      sinuate: 'Wavy',
      serrulate: 'Tiny or blunt teeth',
      serrate: 'Sharp, like a saw',
      biserrate: 'Teeth on the teeth',
      dentate: 'A few big teeth',
      spinose: 'Prickly',
    },
    isOrdinal: true,
    getForms: ({ leaf }) =>
      mapStates(getStates(leaf, 'margin'), {
        entire: ['entire'],
        sinuate: ['sinuate'],
        crenate: ['serrulate'],
        serrulate: ['serrulate'],
        serrate: ['serrate'],
        biserrate: ['biserrate'],
        dentate: ['dentate'],
        spinose: ['spinose', 'dentate'],
      }),
  }),
  length: defineQuestion({
    topic: 'Length',
    prompt: 'How long is the whole leaf?',
    hint: 'Leave out the stalk. The pictures show a bank card, which is 8.5 cm long.',
    answers: { small: 'Under 5 cm', medium: '5 to 10 cm', large: '10 to 20 cm', huge: 'Over 20 cm' },
    isOrdinal: true,
    getForms: ({ leaf }) =>
      hasBlade(leaf) ? findBins(leaf.lengthMm, { small: 49, medium: 100, large: 200, huge: Infinity }) : [],
  }),
  base: defineQuestion({
    topic: 'Base',
    prompt: 'How does the leaf meet its stalk?',
    hint: LEAFLET_HINT,
    answers: {
      cuneate: 'Tapering',
      rounded: 'Rounded',
      truncate: 'Straight across',
      cordate: 'Like a heart',
      auriculate: 'Two little ears',
      oblique: 'Lopsided',
    },
    isOrdinal: true,
    getForms: ({ leaf }) =>
      mapStates(getBaseStates(leaf), {
        attenuate: ['cuneate'],
        cuneate: ['cuneate'],
        obtuse: ['cuneate', 'rounded'],
        rounded: ['rounded'],
        truncate: ['truncate'],
        subcordate: ['cordate'],
        cordate: ['cordate'],
        auriculate: ['auriculate'],
        oblique: ['oblique'],
      }),
  }),
  apex: defineQuestion({
    topic: 'Tip',
    prompt: 'What is the tip like?',
    hint: LEAFLET_HINT,
    answers: {
      acuminate: 'Long, slender point',
      cuspidate: 'Short, sudden point',
      acute: 'Plain point',
      rounded: 'Blunt or rounded',
      notched: 'Notched',
    },
    isOrdinal: true,
    clarity: 'subjective',
    getForms: ({ leaf }) => getStates(leaf, 'apex').map((apex) => (apex === 'obtuse' ? 'rounded' : apex)),
  }),
  veins: defineQuestion({
    topic: 'Veins',
    prompt: 'Where do the main veins run?',
    hint: 'They are clearest underneath, or against the light.',
    answers: {
      straight: 'Straight to the edge',
      looped: 'Looping inside the edge',
      arcuate: 'Curving up to the tip',
      palmate: 'Out from the stalk',
      parallel: 'Fine and side by side',
      obscure: 'Hard to see',
    },
    getForms: ({ leaf }) =>
      getStates(leaf, 'venation').flatMap((venation) =>
        venation === 'fan' ? (['parallel', 'palmate'] as const) : [venation],
      ),
  }),
  underside: defineQuestion({
    topic: 'Underside',
    prompt: 'Turn it over. What colour is it underneath?',
    answers: { green: 'Green', glaucous: 'Pale blue-green', white: 'Grey or white', rusty: 'Rusty brown' },
    isOrdinal: true,
    getForms: ({ leaf }) => getStates(leaf, 'underside').map((color) => (color === 'grey' ? 'white' : color)),
  }),
  hair: defineQuestion({
    topic: 'Hairs beneath',
    prompt: 'Is it hairy underneath?',
    hint: 'Check along the veins, and in the angles between them.',
    answers: { none: 'No hairs', veins: 'Only by the veins', all: 'Downy all over' },
    isOrdinal: true,
    clarity: 'subjective',
    getForms: ({ leaf }) =>
      mapStates(getStates(leaf, 'undersideHair'), {
        none: ['none'],
        axilTufts: ['veins'],
        veins: ['veins'],
        downy: ['all'],
        silky: ['all'],
        felted: ['all'],
        scaly: ['none', 'all'],
      }),
  }),
  texture: defineQuestion({
    topic: 'Feel',
    prompt: 'How does the leaf feel?',
    answers: {
      smooth: 'Thin and smooth',
      leathery: 'Thick and leathery',
      rough: 'Rough, like sandpaper',
      soft: 'Soft and velvety',
    },
    clarity: 'subjective',
    getForms: ({ leaf }) => getStates(leaf, 'texture'),
  }),
  gloss: defineQuestion({
    topic: 'Surface',
    prompt: 'Is the top of the leaf shiny?',
    hint: 'Wipe it dry first.',
    answers: { glossy: 'Shiny', matt: 'Dull' },
    clarity: 'subjective',
    getForms: ({ leaf }) =>
      mapStates(getStates(leaf, 'gloss'), { matt: ['matt'], satin: ['matt', 'glossy'], glossy: ['glossy'] }),
  }),
};
