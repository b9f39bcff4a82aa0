import type { ConiferTraits, SeedTraits } from '@leafmark/domain/traits';
import { mixColors, parseHexColor, scaleColor, type Rgb } from '../color.ts';
import { lerp, smoothstep } from '../interpolation.ts';
import { addBlade, createOutline, type Scene } from '../scene/index.ts';
import { addBract } from '../conifer/bracts.ts';
import { INNER_SCALE_COLOR, type ConeTraits } from '../conifer/coneBody.ts';
import type { Specimen } from '../conifer/specimen.ts';
import { addSeedBody } from './body.ts';
import { SEGMENT_COUNT, type SeedPlateContent, type SeedView } from './view.ts';

type Seed = ConiferTraits['seed'];
type Wing = NonNullable<Seed['wing']>;

const HILUM = { widthRatio: 0.3, color: '#D9C294' };
const MEMBRANE_COLOR: Rgb = [0.95, 0.88, 0.72];

const BODY_SHAPES: Record<Seed['shape'], Pick<SeedTraits, 'outline' | 'section'> & { depthRatio: number }> = {
  ovoid: { outline: 'obovate', section: 'elliptic', depthRatio: 0.7 },
  wedge: { outline: 'clavate', section: 'planoConvex', depthRatio: 0.6 },
  flattened: { outline: 'fusiform', section: 'elliptic', depthRatio: 0.45 },
  angular: { outline: 'ovate', section: 'trigonous', depthRatio: 0.7 },
};

const WING_OUTLINES = {
  oblong: createOutline(0.55, 0.33, 0.45),
  obovate: createOutline(0.7, 0.46, 0.48),
  triangular: createOutline(0.85, 0.85, 0.3),
  lateral: createOutline(0.5, 0.48, 0.42),
};

function toSeedTraits({ shape, lengthMm, widthMm, color, mottled, wing }: Seed): SeedTraits {
  const { outline, section, depthRatio } = BODY_SHAPES[shape];
  return {
    kind: 'seed',
    lengthMm,
    widthMm,
    thicknessMm: widthMm * depthRatio,
    // A winged seed points at the base of its cone scale; a yew's stands on its broad end.
    outline: shape === 'ovoid' && !wing ? 'ovate' : outline,
    section,
    sculpture: mottled ? 'mottled' : shape === 'angular' ? 'rugose' : 'striate',
    finish: 'satin',
    color,
    hilum: HILUM,
  };
}

function addWing({ scene, traits: { seed }, noise, random }: Specimen, wing: Wing): void {
  const color = parseHexColor(wing.color);
  const phase = random.sampleRange(0, 50);
  const isLateral = wing.form === 'lateral';
  const getStreak = (u: number, v: number) =>
    noise.sampleFractal2D(u * 11 + phase, v * (isLateral ? 2.2 : 0.8), 4, 0.8);
  scene.addSurface({
    segments: [40, 80],
    getPoint: (u, row) => {
      const v = smoothstep(0, 1, row);
      const outline = WING_OUTLINES[wing.form](v) * (1 + 0.025 * noise.sampleFractal2D(phase + u, v * 6, 3));
      const ripple = 0.025 * wing.widthMm * v * noise.sample2D(u * 2.2 + phase, v * 1.4);
      if (isLateral) {
        const x = (u - 0.5) * wing.widthMm * outline;
        const notch = 1 - 0.16 * smoothstep(0.2, 0, Math.abs(x) / wing.widthMm);
        return [x, seed.lengthMm / 2 + (v - 0.5) * wing.lengthMm * notch * 1.05, ripple];
      }
      // The edge that lay along the middle of the cone scale is nearly straight.
      const innerX = -0.54 * seed.widthMm * createOutline(0.22, 0.6, 0.14)(v) + 0.25 * wing.widthMm * v ** 14;
      const slant = wing.form === 'triangular' ? 1 - 0.14 * u * outline : 1;
      return [
        innerX + u * wing.widthMm * outline * lerp(0.35, 1, smoothstep(0, 0.42, v)),
        v * wing.lengthMm * slant,
        ripple,
      ];
    },
    material: {
      color: ({ u, v }) => {
        const thinness = isLateral ? Math.abs(2 * u - 1) ** 1.5 : smoothstep(0.3, 1, v) * (0.4 + 0.6 * u);
        const ground = mixColors(
          mixColors(parseHexColor(seed.color), color, 0.55 + 0.45 * smoothstep(0, 0.25, thinness)),
          MEMBRANE_COLOR,
          0.4 * thinness,
        );
        return scaleColor(
          ground,
          1 + (seed.mottled ? 0.3 : 0.16) * getStreak(u, v) - (isLateral ? 0 : 0.2 * smoothstep(0.07, 0, u)),
        );
      },
      getBump: ({ u, v }) => 0.004 * wing.widthMm * getStreak(u, v),
      gloss: 0.28,
      translucency: 0.55,
      contour: 0.55,
    },
  });
}

function addSeed(specimen: Specimen): void {
  addSeedBody(
    specimen.scene,
    { ...specimen, seed: toSeedTraits(specimen.traits.seed) },
    { segmentCount: SEGMENT_COUNT },
  );
  if (specimen.traits.seed.wing) addWing(specimen, specimen.traits.seed.wing);
}

function getScaleOutline({ form, scaleMargin, umbo }: ConeTraits): (v: number) => number {
  if (form === 'umbonate') return (v) => Math.min(createOutline(0.7, 0.3, 0.1)(v), (6 * (1 - v)) ** 0.75);
  if (scaleMargin === 'straight')
    return (v) => Math.max(0.1 * Math.min(1, v * 30), createOutline(0.74, 1.35, 0.42)(v));
  const getOutlineWidth = createOutline(0.6, 0.55, scaleMargin === 'rhombic' || umbo ? 0.72 : 0.48);
  return (v) =>
    getOutlineWidth(v) *
    (1 + (scaleMargin === 'crinkled' ? 0.07 * smoothstep(0.65, 1, v) * Math.sin(v ** 3 * 70) : 0));
}

/** Adds the inner face of a cone scale with its two seeds in place. */
function addSeedScale(specimen: Specimen, wing: Wing): void {
  const { scene, traits, noise } = specimen;
  const color = parseHexColor(traits.cone.color);
  const lengthMm = wing.lengthMm * (wing.form === 'triangular' ? 1.24 : 1.42);
  const getGrain = (u: number, v: number) => noise.sampleFractal2D(u * 24, v * 2, 3, 0.7);
  scene.addGroup({ at: [0, -0.14 * wing.lengthMm, -0.35 * traits.seed.widthMm] }, () =>
    addBlade(scene, {
      lengthMm,
      widthMm: wing.widthMm * 2.3,
      outline: getScaleOutline(traits.cone),
      segments: [24, 160],
      cup: 6,
      material: {
        color: ({ u, v }) =>
          scaleColor(
            mixColors(INNER_SCALE_COLOR, color, lerp(0.3, 1, smoothstep(0.72, 0.86, v))),
            1 + 0.13 * getGrain(u, v),
          ),
        getBump: ({ u, v }) => 0.008 * wing.widthMm * getGrain(u, v),
        gloss: 0.18,
      },
    }),
  );
  const { bract } = traits.cone;
  if (bract) {
    const at = [0, 0.96 * lengthMm - 0.14 * wing.lengthMm, -traits.seed.widthMm] as const;
    // A reflexed bract would be hidden behind its scale, so it is drawn straightened.
    const form = bract.form === 'reflexed' ? 'straight' : bract.form;
    scene.addGroup({ at, rotate: [-25, 0, 0] }, () => addBract(specimen, { ...bract, form }, 0.8));
  }
  for (const side of [-1, 1])
    scene.addGroup({ at: [side * 0.6 * traits.seed.widthMm, 0, 0], scale: [side, 1, 1] }, () =>
      addSeed(specimen),
    );
}

export function selectConiferContent(specimen: Specimen): SeedPlateContent {
  const { wing } = specimen.traits.seed;
  const createSeedView = (tiltDeg: number): SeedView => [
    { rotate: [0, specimen.random.sampleJitter(20), tiltDeg] },
    (scene) => addSeed({ ...specimen, scene }),
  ];
  if (!wing || wing.form === 'lateral')
    return { views: [16, -20, -68].map(createSeedView), caption: 'Three seeds.' };
  const addScale = (scene: Scene) => addSeedScale({ ...specimen, scene }, wing);
  return {
    views: [[{ rotate: [0, 0, 8] }, addScale], ...[-10, -78].map(createSeedView)],
    caption: 'A cone scale with its pair of winged seeds, and two loose seeds.',
  };
}
