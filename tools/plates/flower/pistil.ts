import type { FloretTraits } from '@leafmark/domain/traits';
import { parseHexColor, scaleColor } from '../color.ts';
import { lerp } from '../interpolation.ts';
import {
  addEllipsoid,
  addLathe,
  addScaled,
  addTube,
  createArc,
  createOutline,
  getDirection,
  scale,
  type Curve,
  GOLDEN_ANGLE_DEGREES,
} from '../scene/index.ts';
import { getTubePoint } from '../twig/axis.ts';
import type { TwigContext } from '../twig/context.ts';
import type { DetailLevel } from './petal.ts';
import { getCapDirection } from './phyllotaxis.ts';
import { createTissueMaterial } from './tissue.ts';

type PistilTraits = NonNullable<FloretTraits['pistil']>;

export const OVARY_HEX = '#92b04e';
const getStigmaWidth = createOutline(0.5, 0.5, 0.7);

/** The spirally packed carpels of a magnolia or tulip tree. */
function addCarpelCone(context: TwigContext, { lengthMm, color }: PistilTraits): void {
  const getWidth = createOutline(0.42, 0.35, 0.75);
  const radiusMm = lengthMm * 0.19;
  addLathe(context.scene, {
    profile: (v) => [radiusMm * getWidth(v), lengthMm * v],
    material: createTissueMaterial(context, color),
  });
  const material = createTissueMaterial(context, color, '#a88f45');
  for (let index = 0; index < 70; index++) {
    const v = lerp(0.22, 0.92, index / 70);
    const outward = getDirection(90, index * GOLDEN_ANGLE_DEGREES);
    const start = addScaled([0, lengthMm * v, 0], outward, radiusMm * getWidth(v) * 0.85);
    const getPathPoint = createArc(start, [0, 1, 0], lengthMm * 0.19, scale(outward, 1.1));
    addTube(context.scene, {
      path: getPathPoint,
      radius: (t) => lengthMm * lerp(0.04, 0.008, t),
      segments: [6, 6],
      material,
    });
  }
}

function addPapillae(
  { scene, random }: TwigContext,
  getPathPoint: Curve,
  radiusMm: number,
  hex: string,
): void {
  for (let index = 0; index < 160; index++) {
    const t = random.sampleRange(0.15, 1);
    const { position, normal } = getTubePoint(
      getPathPoint,
      radiusMm * getStigmaWidth(t) * 0.9,
      t,
      random.sampleRange(0, 360),
    );
    const color = scaleColor(parseHexColor(hex), random.sampleRange(0.8, 1.15));
    scene.addHair({
      points: [position, addScaled(position, normal, radiusMm * 0.7)],
      widthMm: radiusMm * 0.3,
      color,
    });
  }
}

/** Adds the ovary, styles and stigmas along +y. */
export function addPistil(context: TwigContext, pistil: PistilTraits, detail: DetailLevel): void {
  const { scene, random } = context;
  const { styleCount, lengthMm, stigma, ovaryMm } = pistil;
  if (stigma === 'cone') return addCarpelCone(context, pistil);
  const material = { ...createTissueMaterial(context, pistil.color), contour: 0.35 };
  const segments = detail === 2 ? ([12, 12] as const) : ([4, 4] as const);
  if (ovaryMm) {
    addEllipsoid(scene, {
      center: [0, ovaryMm * 0.4, 0],
      radius: ovaryMm / 2,
      segments,
      material: createTissueMaterial(context, OVARY_HEX),
    });
  }
  for (let index = 0; index < styleCount; index++) {
    const azimuthDeg = 90 + (index * 360) / styleCount;
    if (stigma === 'ovule') {
      const profile = [
        [0.3, -0.1],
        [0.42, 0.2],
        [0.38, 0.55],
        [0.12, 0.85],
        [0, 1],
      ] as const;
      scene.addGroup({ toward: getDirection(48, azimuthDeg), scale: lengthMm }, () =>
        addLathe(scene, { profile, material }),
      );
      continue;
    }
    const splay = styleCount === 1 ? 0.1 : 1;
    const direction =
      styleCount > 5 ? getCapDirection(index, styleCount, 42) : getDirection(12 * splay, azimuthDeg);
    const curl = { capitate: 0.1, thread: 0.8, feathery: 1.9 }[stigma] * splay * random.sampleRange(0.6, 1.3);
    const outward = getDirection(
      stigma === 'feathery' ? 115 : 90,
      styleCount > 5 ? index * GOLDEN_ANGLE_DEGREES : azimuthDeg,
    );
    const getPathPoint = createArc(
      [0, 0, 0],
      direction,
      lengthMm * random.sampleRange(0.88, 1.05),
      scale(outward, curl),
    );
    const radiusMm =
      stigma === 'feathery' ? 0.16 + lengthMm * 0.06 : (stigma === 'thread' ? 0.13 : 0.08) + lengthMm * 0.014;
    const isFeathery = stigma === 'feathery';
    addTube(scene, {
      path: getPathPoint,
      radius: (t) => radiusMm * (isFeathery ? Math.max(getStigmaWidth(t), 0.6 - t) : lerp(1.25, 0.6, t)),
      segments,
      material,
    });
    if (isFeathery && detail === 2) addPapillae(context, getPathPoint, radiusMm, pistil.color);
    if (stigma === 'capitate')
      addEllipsoid(scene, { center: getPathPoint(1), radius: radiusMm * 1.9, segments, material });
  }
}
