import { defineColorQuestion } from './colorQuestion.ts';
import { defineQuestion, mapState } from './question.ts';

/** The trunk of a grown tree. */
export const BARK_QUESTIONS = {
  barkPattern: defineQuestion({
    topic: 'Bark',
    prompt: 'What is the bark like?',
    hint: 'Look at the trunk of a grown tree, at chest height. Most young trees are smooth.',
    answers: {
      smooth: 'Smooth',
      banded: 'Banded or papery',
      patchwork: 'A patchwork',
      ridged: 'Ridges and furrows',
      plated: 'Plates or flakes',
      fibrous: 'Stringy or spongy',
    },
    clarity: 'subjective',
    neighbors: [
      ['banded', 'smooth', 'ridged', 'plated', 'patchwork'],
      ['ridged', 'fibrous', 'plated'],
    ],
    getForms: ({ bark }) => [
      ...mapState(bark.pattern, {
        smooth: ['smooth'],
        fluted: ['smooth'],
        wrinkled: ['smooth'],
        diamonds: ['smooth', 'banded'],
        banded: ['banded'],
        papery: ['banded'],
        patchwork: ['patchwork'],
        interlacing: ['ridged'],
        furrowed: ['ridged'],
        spiral: ['ridged'],
        corky: ['ridged'],
        blocky: ['plated', 'ridged'],
        plated: ['plated'],
        scaly: ['plated'],
        shaggy: ['plated', 'fibrous'],
        fibrous: ['fibrous'],
      }),
      ...(bark.ridges ? ['ridged' as const] : []),
      ...((bark.plates ?? bark.scales) ? ['plated' as const] : []),
    ],
  }),
  barkColor: defineColorQuestion({
    topic: 'Bark colour',
    prompt: 'What colour is the bark?',
    hint: 'Find a dry patch without moss or lichen.',
    answers: { white: 'White or cream', grey: 'Grey', brown: 'Brown', red: 'Red or orange' },
    clarity: 'subjective',
    references: {
      white: ['#e8e4da'],
      grey: ['#8c8a82', '#5c5a55'],
      brown: ['#7a6650', '#4c3c30'],
      red: ['#96502f', '#b87848', '#70362a'],
    },
    distanceScale: 6,
    getColors: ({ bark }) => [bark.color, bark.mottleColor],
  }),
  barkRidges: defineQuestion({
    topic: 'Ridges',
    prompt: 'How do the ridges run?',
    answers: {
      blocks: 'Broken into blocks',
      straight: 'Up and down',
      network: 'Criss-cross',
      spiral: 'Twisting round',
    },
    clarity: 'subjective',
    isOrdinal: true,
    getForms: ({ bark }) =>
      mapState(bark.pattern, {
        interlacing: ['network'],
        furrowed: ['straight'],
        corky: ['straight', 'network'],
        spiral: ['spiral', 'straight'],
        blocky: ['blocks'],
        plated: ['blocks'],
        fibrous: ['straight'],
      }),
  }),
  barkMarks: defineQuestion({
    topic: 'Bark marks',
    prompt: 'Are there small marks on the bark?',
    answers: { none: 'No clear marks', dots: 'Dots or warts', lines: 'Lines across', diamonds: 'Diamonds' },
    clarity: 'subjective',
    isOrdinal: true,
    getForms({ bark }) {
      if (!bark.lenticels) return [bark.blisters ? 'dots' : 'none'];
      return mapState(bark.lenticels.shape, {
        dot: ['dots', 'none'],
        dash: ['lines', 'dots', 'none'],
        band: ['lines'],
        diamond: ['diamonds'],
      });
    },
  }),
};
