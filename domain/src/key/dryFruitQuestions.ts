import { defineMeasuredQuestion } from './measuredQuestion.ts';
import { defineQuestion, mapState } from './question.ts';

/** Winged seeds, nuts, pods and cones. */
export const DRY_FRUIT_QUESTIONS = {
  wingKind: defineQuestion({
    topic: 'Wings',
    prompt: 'What are the wings like?',
    answers: {
      paired: 'Joined in pairs',
      terminal: 'One, with the seed at its end',
      twisted: 'Long, with the seed in the middle',
      disc: 'A disc round the seed',
      leafy: 'Leafy, with a nut at its base',
      strap: 'A strap with hanging balls',
    },
    clarity: 'obvious',
    neighbors: [['terminal', 'twisted', 'disc']],
    getForms: ({ fruit }) =>
      mapState(fruit?.kind === 'samara' ? fruit.wing : fruit?.kind, {
        pairedSamara: ['paired'],
        terminal: ['terminal'],
        samaraCone: ['terminal'],
        twisted: ['twisted'],
        encircling: ['disc'],
        wingedNut: ['disc', 'paired'],
        bractedNutlet: ['leafy'],
        limeNut: ['strap'],
      }),
  }),
  wingAngle: defineMeasuredQuestion({
    topic: 'Wing spread',
    prompt: 'How far apart do the two wings spread?',
    answers: {
      narrow: 'Close together',
      square: 'About a right angle',
      wide: 'Wide apart',
      level: 'In a straight line',
    },
    clarity: 'ordinary',
    upperBounds: [65, 115, 165],
    spread: 0.22,
    getValue: ({ fruit }) => (fruit?.kind === 'pairedSamara' ? fruit.wingAngleDegrees : undefined),
  }),
  nutCase: defineQuestion({
    topic: 'Nut case',
    prompt: 'What holds the nut?',
    answers: {
      cup: 'A neat cup',
      mossyCup: 'A shaggy cup',
      leafy: 'A leafy frill',
      smooth: 'A smooth, thick case',
      spiky: 'A case with short spikes',
      burr: 'A mass of sharp spines',
      bristly: 'A small, bristly husk',
    },
    clarity: 'obvious',
    neighbors: [
      ['cup', 'mossyCup', 'leafy'],
      ['smooth', 'spiky', 'burr', 'bristly', 'spiky'],
    ],
    getForms({ fruit }) {
      if (fruit?.kind === 'acorn') return [fruit.cupScales === 'mossy' ? 'mossyCup' : 'cup'];
      if (fruit?.kind === 'conker') return fruit.spineCount > 25 ? ['spiky'] : ['smooth'];
      return mapState(fruit?.kind, {
        hazelnut: ['leafy'],
        walnut: ['smooth'],
        burr: ['burr'],
        mast: ['bristly'],
      });
    },
  }),
  podShape: defineQuestion({
    topic: 'Pod',
    prompt: 'What shape is the pod?',
    answers: {
      twisted: 'Curved or twisted',
      flat: 'Flat',
      constricted: 'Pinched between seeds',
      cylindrical: 'Thin and round',
    },
    isOrdinal: true,
    getForms: ({ fruit }) =>
      fruit?.kind === 'pod' ? [fruit.form === 'curved' ? 'twisted' : fruit.form] : [],
  }),
  coneShape: defineQuestion({
    topic: 'Cone shape',
    prompt: 'What shape is the cone?',
    answers: { round: 'Round', ovoid: 'Like an egg', barrel: 'Like a barrel', long: 'Long, like a sausage' },
    isOrdinal: true,
    neighbors: [['ovoid', 'long']],
    getForms: ({ conifer, fruit }) =>
      mapState(conifer?.cone.scaleCount && conifer.cone.form !== 'berry' ? conifer.cone.shape : fruit?.kind, {
        cylindrical: ['long'],
        fusiform: ['long', 'ovoid'],
        barrel: ['barrel'],
        ovoid: ['ovoid'],
        conical: ['ovoid'],
        globose: ['round'],
        alderCone: ['ovoid'],
        birchCatkin: ['long'],
        follicleCone: ['ovoid', 'long'],
        samaraCone: ['ovoid', 'long'],
      }),
  }),
  coneScales: defineQuestion({
    topic: 'Cone scales',
    prompt: 'What are the cone’s scales like?',
    answers: {
      thin: 'Thin, like roof tiles',
      bracts: 'With tongues poking out',
      thick: 'Thick and knobbly',
      shields: 'Shields, edge to edge',
      hinged: 'A few, opening like a flower',
    },
    neighbors: [['bracts', 'thin', 'thick', 'shields', 'hinged']],
    getForms({ conifer, fruit }) {
      if (conifer?.cone.bract) return ['bracts', 'thin'];
      return mapState(conifer?.cone.form ?? fruit?.kind, {
        imbricate: ['thin'],
        umbonate: conifer?.cone.umbo === 'terminal' ? ['thin', 'thick'] : ['thick'],
        peltate: ['shields'],
        valvate: ['hinged'],
        spiny: ['bracts'],
        alderCone: ['thick', 'shields'],
        birchCatkin: ['thin'],
        follicleCone: ['thick'],
        samaraCone: ['thin'],
      });
    },
  }),
  conePosture: defineQuestion({
    topic: 'Cones held',
    prompt: 'How do the cones sit on the tree?',
    answers: { erect: 'Standing up', spreading: 'Sticking out', pendent: 'Hanging down' },
    isOrdinal: true,
    getForms({ conifer, fruit }) {
      if (conifer) return ['berry', 'aril'].includes(conifer.cone.form) ? [] : [conifer.cone.carriage];
      return fruit?.kind.endsWith('Cone') ? [fruit.cluster.carriage] : [];
    },
  }),
};
