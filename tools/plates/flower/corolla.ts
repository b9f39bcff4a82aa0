import type { FloretTraits } from '@leafmark/domain/traits';
import { mixColors, parseHexColor, scaleColor } from '../color.ts';
import { smoothstep } from '../interpolation.ts';
import { addLathe, createSpline } from '../scene/index.ts';
import type { TwigContext } from '../twig/context.ts';
import { addPetal, createPetalMaterial, type DetailLevel, type PetalTraits } from './petal.ts';

type TubeTraits = NonNullable<FloretTraits['corollaTube']>;

/** Relative radius from base to mouth. */
const TUBE_PROFILES: Record<TubeTraits['shape'], number[]> = {
  cylinder: [0.7, 0.72, 0.8, 1],
  urn: [0.3, 0.82, 0.98, 1, 0.92, 0.74, 0.48, 0.36],
  funnel: [0.3, 0.36, 0.7, 0.9, 0.95, 1],
};

/** The upper pair, the side pair and the lower lip; azimuth 0 is up. */
const BILATERAL_AZIMUTHS_DEG = [36, -36, 106, -106, 180];

function addCorollaTube(
  { scene, noise }: TwigContext,
  tube: TubeTraits,
  heightMm: number,
  detail: DetailLevel,
): void {
  const getRadius = createSpline(TUBE_PROFILES[tube.shape]);
  const color = parseHexColor(tube.color);
  const guideColors =
    tube.guides && ([parseHexColor(tube.guides.stripeColor), parseHexColor(tube.guides.spotColor)] as const);
  addLathe(scene, {
    profile: (v) => [(getRadius(v) * tube.widthMm) / 2, heightMm + v * tube.lengthMm],
    segments: detail === 0 ? [6, 3] : [12 * detail, 9 * detail],
    material: {
      translucency: 0.5,
      gloss: tube.shape === 'urn' ? 0.35 : 0.08,
      color: ({ u, v, isBack, noiseOffset }) => {
        if (!isBack || !guideColors) return scaleColor(color, 0.98 + 0.025 * Math.cos(u * Math.PI * 10));
        const fromFloor = Math.min(u, 1 - u);
        const striped = mixColors(
          mixColors(color, [1, 0.98, 0.92], 0.6),
          guideColors[0],
          smoothstep(0.09, 0.05, Math.abs(fromFloor - 0.075)),
        );
        const spot =
          smoothstep(0.3, 0.55, noise.sample2D(u * 38 + noiseOffset, v * 11)) *
          smoothstep(0.42, 0.2, fromFloor);
        return mixColors(striped, guideColors[1], spot);
      },
    },
  });
}

/** A standard above two wings and a keel. */
function addPeaPetals(
  context: TwigContext,
  petals: PetalTraits,
  heightMm: number,
  detail: DetailLevel,
): void {
  const common = { ...petals, heightMm, radiusMm: petals.lengthMm * 0.06, detail };
  const standardMaterial = createPetalMaterial(context, petals, petals.blotchColors?.[0]);
  addPetal(context, {
    ...common,
    azimuthDeg: 0,
    angleDeg: petals.angleDeg - 18,
    curveDeg: -62,
    material: standardMaterial,
  });
  const material = createPetalMaterial(context, petals);
  for (const side of [-1, 1]) {
    const petal = { ...common, shape: 'obovate', widthMm: petals.lengthMm * 0.46, material } as const;
    addPetal(context, { ...petal, azimuthDeg: side * 112, angleDeg: 26, curveDeg: 28 });
    addPetal(context, {
      ...petal,
      azimuthDeg: side * 152,
      angleDeg: 36,
      curveDeg: 70,
      lengthMm: petals.lengthMm * 0.9,
    });
  }
}

export function addCorolla(context: TwigContext, floret: FloretTraits, detail: DetailLevel): void {
  const { random } = context;
  const { calyx, corollaTube: tube, petals, form } = floret;
  const baseHeightMm = calyx.lengthMm * (tube ? 0.6 : 0.96);
  if (tube) addCorollaTube(context, tube, baseHeightMm, detail);
  if (!petals) return;
  if (form === 'pea') return addPeaPetals(context, petals, calyx.lengthMm * 0.6, detail);
  const radiusMm = tube
    ? (tube.widthMm / 2) * TUBE_PROFILES[tube.shape].at(-1)! * 0.86
    : calyx.widthMm * 0.36;
  const plainMaterial = createPetalMaterial(context, tube ? { baseColor: petals.color, ...petals } : petals);
  const markedMaterial = petals.blotchColors
    ? createPetalMaterial(context, petals, random.pickItem(petals.blotchColors))
    : plainMaterial;
  const whorlCount = petals.whorlCount ?? 1;
  const countPerWhorl = petals.count / whorlCount;
  const opennessDeg = random.sampleRange(-9, 5);
  for (let index = 0; index < petals.count; index++) {
    const whorl = Math.floor(index / countPerWhorl);
    const sizeRatio =
      (1 - whorl * 0.08) *
      random.sampleRange(0.93, 1.05) *
      (form === 'bilateral' && tube && index === 4 ? 1.25 : 1);
    const azimuthDeg =
      form === 'bilateral' ? BILATERAL_AZIMUTHS_DEG[index]! : ((index + whorl * 0.45) * 360) / countPerWhorl;
    addPetal(context, {
      shape: petals.shape,
      lengthMm: petals.lengthMm * sizeRatio,
      widthMm: petals.widthMm * sizeRatio,
      angleDeg: petals.angleDeg + opennessDeg - whorl * petals.angleDeg * 0.17 + random.sampleJitter(6),
      curveDeg: petals.curveDeg + random.sampleJitter(9),
      azimuthDeg: azimuthDeg + random.sampleJitter(4),
      radiusMm,
      heightMm: baseHeightMm + (tube?.lengthMm ?? 0) * 0.98,
      baseWidthMm: tube && radiusMm * 2 * Math.tan(Math.PI / petals.count),
      detail,
      material: form === 'bilateral' && index > (petals.count === 5 ? 1 : 3) ? plainMaterial : markedMaterial,
    });
  }
}
