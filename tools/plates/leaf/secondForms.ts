import type { LeafTraits } from '@leafmark/domain/traits';

/** How the second kind of leaf differs, in the species that regularly bear two kinds. */
export const SECOND_FORMS: Record<string, Partial<LeafTraits> | undefined> = {
  // Juvenile foliage.
  'eucalyptus-gunnii': {
    arrangement: 'opposite',
    outline: 'orbicular',
    base: 'subcordate',
    apex: 'rounded',
    lengthMm: [25, 45],
    widthRatio: 1.12,
    widestAt: 0.46,
    veins: { pairCount: 7, angleDegrees: 52, basalPairCount: 0 },
    petiole: {
      lengthMm: [0, 0],
      color: '#b9b59a',
      flattened: false,
      glands: false,
      stipules: false,
      milkySap: false,
    },
    colors: { upper: '#7fa596', underside: '#93b3a6' },
  },
  // Vigorous shoots.
  'gleditsia-triacanthos': {
    division: 'bipinnate',
    lengthMm: [60, 90],
    leaflets: { count: [14, 20], lengthMm: [12, 20], stalkMm: 0, angleDegrees: 66, terminal: 'absent' },
  },
  // The purple-leaved cultivars of streets and gardens.
  'prunus-cerasifera': {
    petiole: {
      lengthMm: [7, 14],
      color: '#7a2c3a',
      flattened: false,
      glands: false,
      stipules: false,
      milkySap: false,
    },
    colors: { upper: '#532637', underside: '#7c4052' },
  },
  // Young trees and low shoots.
  'quercus-ilex': {
    outline: 'ovate',
    base: 'rounded',
    margin: 'serrate',
    venation: 'straight',
    lengthMm: [35, 60],
    widthRatio: 0.6,
    teeth: { countPerSide: 7, depthMm: 2.4, bristleTipped: true },
    veins: { pairCount: 7, angleDegrees: 48, basalPairCount: 0 },
  },
};

/** Completes a plate's caption, for each species in `SECOND_FORMS`. */
export const SECOND_FORM_DESCRIPTIONS: Record<string, string | undefined> = {
  'eucalyptus-gunnii': 'a shoot with the round leaves of a young tree',
  'gleditsia-triacanthos': 'a twice-divided leaf from a strong shoot',
  'prunus-cerasifera': 'a leaf of the purple form planted in streets',
  'quercus-ilex': 'a spiny leaf from a young tree or low shoot',
};
