import { mixColors, parseHexColor, scaleColor, type Rgb } from '../color.ts';
import { lerp, smoothstep } from '../interpolation.ts';
import { addBlade, addEllipsoid, addLathe, createOutline, TAU } from '../scene/index.ts';
import type { ConeSpec } from './coneBody.ts';
import { addImbricateCone } from './imbricateCone.ts';
import { addShieldCone } from './shieldCone.ts';
import type { Specimen } from './specimen.ts';

const ARIL_SEED_COLOR: Rgb = [0.24, 0.25, 0.14];
const ARIL_PROFILE = [
  [0, 0],
  [0.3, 0.05],
  [0.47, 0.28],
  [0.5, 0.58],
  [0.44, 0.86],
  [0.35, 0.98],
  [0.27, 0.92],
  [0.25, 0.5],
] as const;

function addValvateCone(
  { scene, noise }: Specimen,
  { cone, lengthMm, widthMm, color, openness }: ConeSpec,
): void {
  for (let index = 0; index < cone.scaleCount; index++) {
    const inwardness = (index >> 1) / (cone.scaleCount / 2 - 1);
    const splayDeg = lerp(42, 6, inwardness);
    scene.addGroup({ at: [0, inwardness * lengthMm * 0.16, 0], roll: (index >> 1) * 90 + index * 180 }, () =>
      addBlade(scene, {
        lengthMm: lengthMm * lerp(0.45, 0.9, smoothstep(0, 0.6, inwardness)),
        widthMm: widthMm * lerp(1, 0.55, inwardness ** 3),
        outline: createOutline(0.55, 0.4, 0.62),
        bend: (v) =>
          splayDeg * (1.35 - 1.9 * v) + openness * 24 * (1.15 - inwardness) + 70 * smoothstep(0.86, 1, v),
        cup: -62,
        segments: [10, 18],
        material: {
          color: ({ u, v, isBack, noiseOffset }) =>
            scaleColor(
              color,
              (isBack ? 0.75 : 0.85 + 0.3 * v) + 0.08 * noise.sample2D(u * 9 + noiseOffset, v),
            ),
          gloss: 0.2,
        },
      }),
    );
  }
}

function addBerry({ scene }: Specimen, { lengthMm, widthMm, color }: ConeSpec): void {
  // The three fused scales leave a three-rayed seam at the tip.
  const getSeam = (u: number, v: number) =>
    smoothstep(0.72, 0.82, v) * smoothstep(0.04, 0.01, Math.abs(Math.sin(1.5 * u * TAU)) * (1 - v));
  addEllipsoid(scene, {
    center: [0, lengthMm / 2, 0],
    radius: [widthMm / 2, lengthMm / 2, widthMm / 2],
    segments: [40, 28],
    material: {
      color: ({ u, v }) => scaleColor(color, 1 - 0.6 * getSeam(u, v)),
      getBump: ({ u, v }) => -0.03 * widthMm * getSeam(u, v),
      bloom: color[2] > color[1] ? 0.7 : 0.25,
      gloss: 0.3,
    },
  });
}

function addAril({ scene }: Specimen, { lengthMm, widthMm, color, openness }: ConeSpec): void {
  // Before it ripens the aril is a low green cup, like an acorn's.
  const isRipe = openness > 0;
  addLathe(scene, {
    profile: ARIL_PROFILE.map(([radius, y]) => [
      radius * widthMm * (isRipe ? 1 : 0.62),
      y * lengthMm * (isRipe ? 1 : 0.4),
    ]),
    segments: [40, 36],
    material: {
      color: ({ v }) => mixColors(color, scaleColor(color, 0.7), smoothstep(0.75, 1, v)),
      gloss: 0.42,
      velvet: 0.25,
      translucency: 0.5,
    },
  });
  addLathe(scene, {
    profile: (v) => [widthMm * 0.25 * createOutline(0.55, 0.5, 0.62)(v), lerp(0.1, 0.9, v) * lengthMm],
    material: { color: isRipe ? ARIL_SEED_COLOR : scaleColor(color, 0.8), gloss: 0.45 },
  });
}

export function addCone(specimen: Specimen, spec: ConeSpec): void {
  switch (spec.cone.form) {
    case 'imbricate':
      return addImbricateCone(specimen, spec);
    case 'spiny': {
      const bract = { form: 'straight', lengthMm: spec.widthMm * 0.22, color: spec.cone.color } as const;
      return addImbricateCone(specimen, {
        ...spec,
        cone: { ...spec.cone, bract },
        color: mixColors(spec.color, parseHexColor(spec.cone.unripeColor), 0.75),
        openness: 0,
      });
    }
    case 'umbonate':
    case 'peltate':
      return addShieldCone(specimen, spec);
    case 'valvate':
      return addValvateCone(specimen, spec);
    case 'berry':
      return addBerry(specimen, spec);
    case 'aril':
      return addAril(specimen, spec);
  }
}
