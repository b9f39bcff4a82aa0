import { clamp } from '../interpolation.ts';
import { addTube } from '../scene/index.ts';
import { getShootRadius, getTubePoint, type ShootAxis } from './axis.ts';
import type { TwigContext } from './context.ts';
import { ShootSkin } from './shootSkin.ts';
import { addHairCoat, SURFACE_FINISHES } from './surface.ts';

const CUT_LENGTH_RADII = 2.8;

/** Adds a shoot without buds: the species' bark, lenticels, leaf scars and hair, cut obliquely at the base. */
export function addShoot(context: TwigContext, axis: ShootAxis): void {
  const { shoot } = context.twig;
  const skin = new ShootSkin(context, axis);
  const slenderness = axis.lengthMm / axis.radiusMm;
  addTube(context.scene, {
    path: axis.getPathPoint,
    radius: (t) => getShootRadius(axis, t),
    getDisplacement: (u, v) => skin.getDisplacement(u, v),
    segments: [slenderness > 70 ? 24 : 60, clamp(slenderness * 6, 40, 260)],
    material: {
      ...SURFACE_FINISHES[shoot.surface],
      color: (point) => skin.getColor(point),
      getBump: (point) => skin.getBump(point),
    },
    endMaterial: { color: [0.6, 0.5, 0.34] },
  });
  const hairStart = CUT_LENGTH_RADII / slenderness;
  addHairCoat(context, {
    ...shoot,
    lengthMm: axis.lengthMm,
    getRoot: (fraction, azimuthDeg) => {
      const t = hairStart + fraction * (1 - hairStart);
      const radiusMm = getShootRadius(axis, t) + skin.getDisplacement((0.5 + azimuthDeg / 360) % 1, t);
      return getTubePoint(axis.getPathPoint, radiusMm, t, azimuthDeg);
    },
  });
}
