import type { FloretTraits } from '@leafmark/domain/traits';
import { lerp } from '../interpolation.ts';
import {
  addLathe,
  addScaled,
  addTube,
  createArc,
  createSpline,
  getDirection,
  GOLDEN_ANGLE_DEGREES,
} from '../scene/index.ts';
import type { TwigContext } from '../twig/context.ts';
import { addHairCoat, type HairRoot } from '../twig/surface.ts';
import { addPetal, type DetailLevel } from './petal.ts';
import { createTissueMaterial } from './tissue.ts';

type CalyxTraits = FloretTraits['calyx'];

/** Relative radius from base to rim. */
const PROFILES: Record<CalyxTraits['shape'], (v: number) => number> = {
  cup: createSpline([0.2, 0.62, 0.88, 1]),
  bell: createSpline([0.2, 0.72, 0.88, 0.9, 1]),
  ovoid: createSpline([0.22, 0.78, 1, 0.96, 0.72, 0.3]),
};

export function addCalyx(context: TwigContext, calyx: CalyxTraits, detail: DetailLevel): void {
  const { scene, random } = context;
  const { lengthMm, widthMm, lobes } = calyx;
  const getRadius = PROFILES[calyx.shape];
  const material = { ...createTissueMaterial(context, calyx.color), velvet: calyx.surface ? 0.3 : 0 };
  addLathe(scene, {
    profile: (v) => [(getRadius(v) * widthMm) / 2, v * lengthMm],
    segments: [5 + detail * detail * 4, 2 + detail * 5],
    material,
  });
  if (detail === 0 && calyx.surface !== 'bristly') return;
  for (let index = 0; lobes && index < lobes.count; index++) {
    addPetal(context, {
      shape: 'pointed',
      lengthMm: lobes.lengthMm,
      widthMm: Math.max(
        (widthMm * getRadius(1) * 2.8) / lobes.count,
        lobes.lengthMm * (lobes.count > 3 ? 0.34 : 0.5),
      ),
      angleDeg: lobes.angleDeg + 6 + random.sampleJitter(6),
      curveDeg: lobes.angleDeg > 90 ? -25 : 8,
      azimuthDeg: ((index + 0.5) * 360) / lobes.count,
      radiusMm: getRadius(1) * widthMm * 0.44,
      heightMm: lengthMm * 0.92,
      detail,
      material,
    });
  }
  const getRoot = (t: number, azimuthDeg: number): HairRoot => {
    const normal = getDirection(90, azimuthDeg);
    return {
      position: addScaled([0, t * lengthMm, 0], normal, (getRadius(t) * widthMm) / 2),
      normal,
      axis: [0, 1, 0],
    };
  };
  if (calyx.surface === 'downy' && detail === 2)
    addHairCoat(context, { surface: 'downy', lengthMm, diameterMm: widthMm, getRoot });
  for (let index = 0; calyx.surface === 'bristly' && index < 90; index++) {
    const t = lerp(0.15, 0.95, index / 90);
    const { position, normal, axis } = getRoot(t, index * GOLDEN_ANGLE_DEGREES);
    const getPathPoint = createArc(
      position,
      addScaled(normal, axis, t * 2),
      widthMm * random.sampleRange(0.25, 0.4),
      normal,
    );
    addTube(scene, {
      path: getPathPoint,
      radius: (along) => widthMm * 0.04 * (1 - along),
      segments: [4, 4],
      material,
    });
  }
}
