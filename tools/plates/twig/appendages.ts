import type { TwigTraits } from '@leafmark/domain/traits';
import { mixColors, parseHexColor, scaleColor } from '../color.ts';
import { lerp, smoothstep } from '../interpolation.ts';
import { addScaled, addTube, createArc, getTangent, type Curve, type Vec3 } from '../scene/index.ts';
import { getTubePoint, type Axil, type ShootAxis } from './axis.ts';
import { addBud } from './bud.ts';
import type { TwigContext } from './context.ts';

type ThornTraits = NonNullable<TwigTraits['shoot']['thorns']>;

interface ThornOptions {
  start: Vec3;
  direction: Vec3;
  lengthMm: number;
  radiusMm: number;
}

export function addThorn({ scene, twig, random, noise }: TwigContext, options: ThornOptions): Curve {
  const barkColor = parseHexColor(twig.shoot.color);
  const color = parseHexColor(twig.shoot.thorns?.color ?? twig.shoot.color);
  const getPathPoint = createArc(options.start, options.direction, options.lengthMm, [
    0,
    random.sampleRange(-0.25, 0.05),
    0,
  ]);
  const taperExponent = twig.shoot.thorns?.kind === 'stipular' ? 0.8 : 2.2;
  addTube(scene, {
    path: getPathPoint,
    radius: (t) => options.radiusMm * (1 - t ** taperExponent) * (1 + 0.6 * smoothstep(0.22, 0, t)),
    segments: [16, 24],
    material: {
      gloss: 0.4,
      color: ({ u, v }) =>
        scaleColor(
          mixColors(
            mixColors(barkColor, color, smoothstep(0.05, 0.35, v)),
            [0.72, 0.55, 0.36],
            smoothstep(0.85, 1, v),
          ),
          1 + 0.14 * noise.sample2D(u * 14, v * 7),
        ),
    },
  });
  return getPathPoint;
}

export function addAxilThorns(context: TwigContext, axis: ShootAxis, axil: Axil, thorns: ThornTraits): void {
  const { scene, random } = context;
  const lengthMm = thorns.lengthMm * random.sampleRange(0.75, 1) * lerp(1, 0.7, axil.t);
  for (const turnDeg of thorns.kind === 'stipular' ? [-58, 58] : [Math.sign(axil.azimuthDeg) * 22]) {
    const root = getTubePoint(axis.getPathPoint, axis.radiusMm * 0.5, axil.t, axil.azimuthDeg + turnDeg);
    const direction = addScaled(root.normal, root.axis, thorns.kind === 'spur' ? 0.2 : 0.4);
    const radiusMm = axis.radiusMm * (thorns.kind === 'stipular' ? 0.8 : 0.56);
    const getPathPoint = addThorn(context, { start: root.position, direction, lengthMm, radiusMm });
    for (const [t, azimuthDeg] of [
      [0.3, 80],
      [0.48, -80],
    ] as const) {
      const side = getTubePoint(getPathPoint, radiusMm * 0.5, t, azimuthDeg);
      const toward = addScaled(side.normal, side.axis, 0.6);
      if (thorns.kind === 'spur')
        scene.addGroup({ at: side.position, toward, scale: 0.8 }, () => addBud(context));
      if (thorns.kind === 'branched') {
        addThorn(context, {
          start: getPathPoint(t),
          direction: toward,
          lengthMm: lengthMm * 0.33,
          radiusMm: radiusMm * 0.6,
        });
      }
    }
  }
}

/** Adds a short shoot, ringed with the scars of earlier years, and returns the pose of its tip. */
export function addSpur(
  { scene, twig, noise }: TwigContext,
  getPathPoint: Curve,
  lengthMm: number,
): { at: Vec3; toward: Vec3 } {
  const radiusMm = twig.shoot.diameterMm * 0.38;
  const color = parseHexColor(twig.shoot.color);
  // A long side shoot is ringed only at its base.
  const getRidge = (u: number, v: number) =>
    v * lengthMm > radiusMm * 7
      ? 0.7 + 0.15 * noise.sample2D(u * 14, v * 6)
      : Math.abs(
          Math.sin(
            ((v * lengthMm) / radiusMm) * 4.5 +
              1.3 * noise.sample2D(Math.sin(u * Math.PI) * 1.5, (v * lengthMm) / radiusMm),
          ),
        );
  addTube(scene, {
    path: getPathPoint,
    radius: (t) => radiusMm * (0.92 + 0.35 * smoothstep(0.4, 0, t)),
    getDisplacement: (u, v) => radiusMm * 0.16 * getRidge(u, v),
    segments: [18, 70],
    material: { color: ({ u, v }) => scaleColor(color, lerp(0.62, 1.15, getRidge(u, v))), gloss: 0.15 },
    endMaterial: { color },
  });
  return { at: getPathPoint(1), toward: getTangent(getPathPoint, 1) };
}
