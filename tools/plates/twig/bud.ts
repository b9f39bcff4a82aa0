import type { TwigTraits } from '@leafmark/domain/traits';
import { mixColors, parseHexColor, scaleColor } from '../color.ts';
import { clamp, lerp, smoothstep } from '../interpolation.ts';
import {
  addTube,
  createArc,
  createOutline,
  createSpline,
  getDirection,
  type Material,
  type Vec3,
  GOLDEN_ANGLE_DEGREES,
} from '../scene/index.ts';
import { getTubePoint } from './axis.ts';
import type { TwigContext } from './context.ts';
import { addHairCoat, SURFACE_FINISHES } from './surface.ts';

export type BudTraits = TwigTraits['bud'];

/** Relative radius from base to tip. */
const PROFILES: Record<Exclude<BudTraits['shape'], 'naked'>, number[]> = {
  ovoid: [0.6, 0.88, 1, 0.98, 0.86, 0.66, 0.38, 0],
  conical: [0.7, 0.96, 1, 0.88, 0.7, 0.48, 0.25, 0],
  spindle: [0.5, 0.76, 0.95, 1, 0.88, 0.63, 0.32, 0],
  globose: [0.6, 0.82, 0.95, 1, 1, 0.94, 0.8, 0.56, 0],
  club: [0.45, 0.68, 0.86, 0.97, 1, 0.97, 0.84, 0.58, 0],
  mitre: [0.82, 0.98, 1, 0.93, 0.78, 0.58, 0.33, 0],
  duckbill: [0.66, 0.86, 0.97, 1, 0.98, 0.9, 0.77, 0.54, 0],
  beaked: [0.9, 1, 0.92, 0.72, 0.48, 0.27, 0.13, 0],
  ragged: [0.6, 0.9, 1, 0.9, 0.6, 0.2, 0, 0],
  spear: [1, 0.95, 0.82, 0.66, 0.48, 0.3, 0.14, 0],
};

type BudSurface = (height: number, azimuthDeg: number, liftMm?: number) => Vec3;

function createBudSurface(bud: BudTraits, profile: number[], curvature: number): BudSurface {
  const getRadius = createSpline(profile);
  const depthRatio = bud.shape === 'duckbill' ? 0.66 : 1;
  return (height, azimuthDeg, liftMm = 0) => {
    const radiusMm = Math.max(0, getRadius(height)) * bud.widthMm * 0.46 + liftMm;
    const [x, , z] = getDirection(90, azimuthDeg);
    return [
      x * radiusMm,
      height * bud.lengthMm,
      z * radiusMm * depthRatio - curvature * bud.lengthMm * height ** 2,
    ];
  };
}

function createScaleMaterial({ noise }: TwigContext, bud: BudTraits, tone: number): Material {
  const color = scaleColor(parseHexColor(bud.color), tone);
  const marginColor = parseHexColor(bud.marginColor);
  return {
    ...SURFACE_FINISHES[bud.surface],
    color: ({ u, v, noiseOffset }) => {
      const streak = noise.sampleFractal2D(u * 16 + noiseOffset, v * 2.5, 2);
      const edge = bud.scaleCount > 1 ? Math.max(Math.abs(u * 2 - 1), v ** 2.5) : v;
      const tinted = mixColors(
        color,
        marginColor,
        0.9 * smoothstep(bud.scaleCount > 1 ? 0.62 : 0.3, 0.98, edge + streak * 0.12),
      );
      return scaleColor(tinted, 1 + 0.1 * streak - 0.25 * smoothstep(0.94, 1, edge));
    },
    getBump: ({ u, v, noiseOffset }) => bud.widthMm * 0.004 * noise.sample2D(u * 18 + noiseOffset, v * 3),
  };
}

/** Overlapping scales, each lifted a little at its tip so that it lies over the next. */
function addScales(context: TwigContext, bud: BudTraits, getPoint: BudSurface): void {
  const { scene, twig, random } = context;
  const isDecussate = twig.arrangement === 'opposite' || bud.shape === 'duckbill';
  const totalCount = bud.scaleCount > 4 && !isDecussate ? Math.round(bud.scaleCount * 1.4) : bud.scaleCount;
  const tierCount = isDecussate ? Math.ceil(totalCount / 2) : totalCount;
  const halfAngleDeg = clamp(135 - totalCount * 5, 55, isDecussate ? 98 : 125);
  const startAzimuthDeg = isDecussate ? 90 : random.sampleRange(50, 110);
  const getWidth = createOutline(0.35, 0.1, 0.62);
  for (let index = 0; index < totalCount; index++) {
    const tier = isDecussate ? Math.floor(index / 2) : index;
    const tipHeight = lerp(0.16, 1, (tier + 1) / tierCount);
    const baseHeight = Math.max(0, tipHeight - (tierCount > 4 ? 0.62 : 1));
    const azimuthDeg =
      startAzimuthDeg +
      (isDecussate ? tier * 90 + index * 180 : index * (totalCount > 3 ? GOLDEN_ANGLE_DEGREES : 172));
    scene.addSurface({
      segments: [14, 18],
      material: createScaleMaterial(context, bud, lerp(0.86, 1.08, tipHeight) + random.sampleJitter(0.05)),
      getPoint: (u, v) => {
        const along = Math.sin((v * Math.PI) / 2);
        const height = lerp(baseHeight, tipHeight, along);
        const liftMm =
          bud.widthMm *
          0.075 *
          Math.max(0.05, 1 - (tipHeight - height) * 1.9) *
          smoothstep(1.04, 0.7, height);
        return getPoint(height, azimuthDeg + (u * 2 - 1) * halfAngleDeg * getWidth(along), liftMm);
      },
    });
  }
}

/** Small folded leaves with no scales over them. */
function addLeafPrimordia(context: TwigContext, bud: BudTraits, leafCount: number): void {
  const { scene, random } = context;
  const [color, veinColor] = [parseHexColor(bud.color), parseHexColor(bud.marginColor)];
  const getWidth = createOutline(0.5, 0.6, 0.8);
  const getFurrow = (u: number, v: number) =>
    Math.abs(Math.sin(v * 26 - Math.abs(((u * 2 + 0.5) % 1) - 0.5) * 9));
  for (let index = 0; index < leafCount; index++) {
    const side = lerp(-1, 1, index / (leafCount - 1));
    const lengthMm = bud.lengthMm * random.sampleRange(0.85, 1.1);
    const pull = bud.shape === 'ragged' ? 0.2 : -0.5;
    const getPathPoint = createArc(
      [side * bud.widthMm * 0.12, 0, 0],
      [side * 0.3, 1, random.sampleJitter(0.15)],
      lengthMm,
      [side * pull, 0, 0],
    );
    const getRadius = (t: number) => bud.widthMm * 0.32 * Math.max(getWidth(t), 0.55 * (1 - t));
    addTube(scene, {
      path: getPathPoint,
      radius: getRadius,
      segments: [16, 28],
      material: {
        ...SURFACE_FINISHES[bud.surface],
        color: ({ u, v }) => mixColors(veinColor, color, getFurrow(u, v) ** 0.6),
        getBump: ({ u, v }) => bud.widthMm * 0.035 * getFurrow(u, v),
      },
    });
    addHairCoat(context, {
      ...bud,
      diameterMm: bud.widthMm * 0.3,
      getRoot: (t, azimuthDeg) => getTubePoint(getPathPoint, getRadius(t), t, azimuthDeg),
    });
  }
}

function addWhiskers({ scene, random }: TwigContext, bud: BudTraits, whiskerMm: number): void {
  for (let index = 0; index < 7; index++) {
    const azimuthDeg = index * GOLDEN_ANGLE_DEGREES;
    const [x, , z] = getDirection(90, azimuthDeg);
    const pull: Vec3 = [random.sampleJitter(1.6), random.sampleJitter(0.8), random.sampleJitter(1)];
    addTube(scene, {
      path: createArc(
        [x * bud.widthMm * 0.35, 0, z * bud.widthMm * 0.35],
        getDirection(24, azimuthDeg),
        whiskerMm * random.sampleRange(0.55, 1),
        pull,
      ),
      radius: (t) => lerp(0.17, 0.04, t),
      segments: [5, 12],
      material: { color: parseHexColor(bud.color), contour: 0.5 },
    });
  }
}

function addBudBody(context: TwigContext, bud: BudTraits): void {
  if (bud.shape === 'naked') return addLeafPrimordia(context, bud, 2);
  const getPoint = createBudSurface(bud, PROFILES[bud.shape], bud.incurved ? 0.16 : 0.04);
  context.scene.addSurface({
    // The first rows round the base off into the shoot.
    getPoint: (u, v) => {
      const rim = getPoint(Math.max(0, (v - 0.15) / 0.85), u * 360 - 180);
      const basalInset = Math.max(0, 1 - v / 0.15);
      const closure = Math.sqrt(1 - basalInset * basalInset);
      return [
        rim[0] * closure,
        rim[1] - basalInset * bud.widthMm * 0.16,
        rim[2] * closure - basalInset * bud.widthMm * 0.2,
      ];
    },
    segments: [24, 34],
    isClosed: true,
    material: createScaleMaterial(context, { ...bud, scaleCount: 1 }, 1),
  });
  if (bud.scaleCount > 1) addScales(context, bud, getPoint);
  if (bud.shape === 'ragged')
    addLeafPrimordia(context, { ...bud, widthMm: bud.widthMm * 0.6, lengthMm: bud.lengthMm * 1.15 }, 4);
  if (bud.whiskerMm) addWhiskers(context, bud, bud.whiskerMm);
  addHairCoat(context, {
    ...bud,
    diameterMm: bud.widthMm,
    getRoot: (t, azimuthDeg) => ({
      position: getPoint(t, azimuthDeg, bud.widthMm * 0.03),
      normal: getDirection(90, azimuthDeg),
      axis: [0, 1, 0],
    }),
  });
}

/** Adds a winter bud along +y, with +z away from its shoot. */
export function addBud(context: TwigContext, bud: BudTraits = context.twig.bud): void {
  const { scene, twig } = context;
  const { stalkMm = 0, widthMm } = bud;
  if (stalkMm > 0) {
    addTube(scene, {
      path: [
        [0, -widthMm * 0.6, -widthMm * 0.16],
        [0, stalkMm * 0.3, 0],
        [0, stalkMm + 0.2, 0],
      ],
      radius: widthMm * 0.21,
      material: { color: parseHexColor(twig.shoot.color) },
    });
  }
  scene.addGroup({ at: [0, stalkMm, 0] }, () => addBudBody(context, bud));
}
