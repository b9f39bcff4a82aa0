import type { ConiferTraits } from '@leafmark/domain/traits';
import { mixColors, parseHexColor, scaleColor, type Rgb } from '../color.ts';
import { lerp, smoothstep } from '../interpolation.ts';
import type { PlateArtwork, PlateRequest } from '../plate.ts';
import { addBlade, addFigure, createOutline, renderPlate, TAU } from '../scene/index.ts';
import { addBract } from './bracts.ts';
import { INNER_SCALE_COLOR, type ConeTraits } from './coneBody.ts';
import { createSpecimen, type Specimen } from './specimen.ts';

type Seed = ConiferTraits['seed'];
type Wing = NonNullable<Seed['wing']>;

const HILUM_COLOR: Rgb = [0.85, 0.76, 0.58];
const MEMBRANE_COLOR: Rgb = [0.95, 0.88, 0.72];

const BODY_SHAPES: Record<
  Seed['shape'],
  { outline: (v: number) => number; depthRatio: number; angularity: number }
> = {
  ovoid: { outline: createOutline(0.58, 0.72, 0.48), depthRatio: 0.7, angularity: 0.02 },
  wedge: { outline: createOutline(0.72, 0.85, 0.42), depthRatio: 0.6, angularity: 0.09 },
  flattened: { outline: createOutline(0.48, 0.55, 0.7), depthRatio: 0.45, angularity: 0.02 },
  angular: { outline: createOutline(0.38, 0.4, 0.75), depthRatio: 0.7, angularity: 0.3 },
};

const WING_OUTLINES = {
  oblong: createOutline(0.55, 0.33, 0.45),
  obovate: createOutline(0.7, 0.46, 0.48),
  triangular: createOutline(0.85, 0.85, 0.3),
  lateral: createOutline(0.5, 0.48, 0.42),
};

function addSeedBody({ scene, traits: { seed }, noise, random }: Specimen): void {
  const { outline, depthRatio, angularity } = BODY_SHAPES[seed.shape];
  const color = scaleColor(parseHexColor(seed.color), random.range(0.94, 1.12));
  const phase = random.range(0, 50);
  // A winged seed points at the base of its cone scale; a yew's stands on its broad end.
  const isInverted = seed.shape === 'ovoid' && !seed.wing;
  const frequency = 5 / seed.widthMm;
  scene.addSurface({
    isClosed: true,
    segments: [60, 60],
    point: (u, row) => {
      const v = smoothstep(0, 1, row);
      const sin = Math.sin(u * TAU);
      const cos = Math.cos(u * TAU);
      const facets =
        0.6 -
        1.3 * Math.abs(Math.sin(1.5 * u * TAU + phase + 0.5 * v)) +
        0.6 * noise.sample3D(sin * 0.6 + phase, cos * 0.6, v * 1.8);
      const radius = 0.5 * seed.widthMm * outline(isInverted ? 1 - v : v) * (1 + angularity * facets);
      return [-radius * sin, v * seed.lengthMm, -radius * depthRatio * cos];
    },
    material: {
      color: ({ x, y, v }) => {
        const mottle = noise.sampleFractal2D(
          x * frequency + phase,
          y * frequency * (seed.mottled ? 0.7 : 0.35),
          5,
          0.8,
        );
        const tone = scaleColor(color, 1 + (seed.mottled ? 0.75 : 0.24) * mottle);
        return mixColors(tone, HILUM_COLOR, 0.7 * smoothstep(0.24, 0.14, v + 0.03 * mottle));
      },
      bump: ({ x, y }) =>
        (0.03 / frequency) * noise.sampleFractal2D(x * frequency + phase, y * frequency * 0.3, 4),
      gloss: 0.34,
    },
  });
}

function addWing({ scene, traits: { seed }, noise, random }: Specimen, wing: Wing): void {
  const color = parseHexColor(wing.color);
  const phase = random.range(0, 50);
  const isLateral = wing.form === 'lateral';
  const getStreak = (u: number, v: number) =>
    noise.sampleFractal2D(u * 11 + phase, v * (isLateral ? 2.2 : 0.8), 4, 0.8);
  scene.addSurface({
    segments: [40, 80],
    point: (u, row) => {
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
      bump: ({ u, v }) => 0.004 * wing.widthMm * getStreak(u, v),
      gloss: 0.28,
      translucency: 0.55,
      contour: 0.55,
    },
  });
}

function addSeed(specimen: Specimen): void {
  addSeedBody(specimen);
  if (specimen.traits.seed.wing) addWing(specimen, specimen.traits.seed.wing);
}

function getScaleOutline({ form, scaleMargin, umbo }: ConeTraits): (v: number) => number {
  if (form === 'umbonate') return (v) => Math.min(createOutline(0.7, 0.3, 0.1)(v), (6 * (1 - v)) ** 0.75);
  if (scaleMargin === 'straight')
    return (v) => Math.max(0.1 * Math.min(1, v * 30), createOutline(0.74, 1.35, 0.42)(v));
  const outline = createOutline(0.6, 0.55, scaleMargin === 'rhombic' || umbo ? 0.72 : 0.48);
  return (v) =>
    outline(v) *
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
        bump: ({ u, v }) => 0.008 * wing.widthMm * getGrain(u, v),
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

export function renderConiferSeedPlate(request: PlateRequest): PlateArtwork {
  const specimen = createSpecimen(request, 'seed', 1);
  const { wing } = specimen.traits.seed;
  const hasScale = wing !== undefined && wing.form !== 'lateral';
  if (hasScale) specimen.scene.addGroup({ rotate: [0, 0, 8] }, () => addSeedScale(specimen, wing));
  for (const [index, tiltDeg] of (hasScale ? [-10, -78] : [16, -20, -68]).entries()) {
    const rotate = [0, specimen.random.jitter(20), tiltDeg + specimen.random.jitter(6)] as const;
    addFigure(specimen.scene, (scene) => scene.addGroup({ rotate }, () => addSeed({ ...specimen, scene })), {
      side: index === (hasScale ? 1 : 2) ? [0, -1] : [1, 0],
    });
  }
  return renderPlate(specimen.scene, request.sizePx);
}
