import type { FloretTraits } from '@leafmark/domain/traits';
import { parseHexColor, scaleColor } from '../color.ts';
import { addEllipsoid, addLathe, toRadians } from '../scene/index.ts';
import { addBud } from '../twig/bud.ts';
import type { TwigContext } from '../twig/context.ts';
import { addCalyx } from './calyx.ts';
import { addCorolla } from './corolla.ts';
import type { DetailLevel } from './petal.ts';
import { addPistil } from './pistil.ts';
import { addStamens } from './stamens.ts';
import { addSyconium } from './syconium.ts';

/** The approximate diameter of an open floret. */
export function getFloretWidth({ form, calyx, corollaTube, petals, stamens }: FloretTraits): number {
  const getReach = (lengthMm: number, angleDeg: number) =>
    2 * lengthMm * Math.sin(toRadians(Math.min(90, angleDeg)));
  if (form === 'pea' && petals) return petals.lengthMm;
  return (
    (corollaTube?.widthMm ?? calyx.widthMm) +
    (petals
      ? getReach(petals.lengthMm, petals.angleDeg - petals.curveDeg / 4)
      : getReach(stamens?.lengthMm ?? 0, stamens?.spreadDeg ?? 0) / 2)
  );
}

export const getFloretSize = (floret: FloretTraits): number =>
  Math.max(getFloretWidth(floret), floret.stamens?.lengthMm ?? 0, floret.pistil?.lengthMm ?? 0);

/** Adds an open floret along +y. The top of a bilateral or pea floret is +z. */
export function addFloret(context: TwigContext, floret: FloretTraits, detail: DetailLevel): void {
  const { scene, twig } = context;
  const { form, calyx, corollaTube, discColor, stamens, pistil } = floret;
  if (form === 'syconium') return addSyconium(context, floret, 'whole');
  if (form === 'budlike')
    addBud(context, {
      ...twig.bud,
      shape: 'ovoid',
      color: calyx.color,
      whiskerMm: undefined,
      lengthMm: calyx.lengthMm * 1.08,
      widthMm: calyx.widthMm,
    });
  else addCalyx(context, calyx, detail);
  addCorolla(context, floret, detail);
  if (discColor) {
    const color = parseHexColor(discColor);
    addLathe(scene, {
      profile: (v) => [
        calyx.widthMm * 0.5 * (1 - v),
        calyx.lengthMm + calyx.widthMm * 0.13 * Math.sin(Math.min(1, v * 1.3) * 2.8),
      ],
      segments: [6 + detail * 7, 2 + detail * 3],
      material: {
        color: ({ v }) => scaleColor(color, 1.05 - 0.25 * v),
        gloss: 0.3,
        contour: 0.2,
        translucency: 0.4,
      },
    });
  }
  if (stamens) {
    const radiusMm = calyx.widthMm * (discColor ? 0.4 : 0.2);
    addStamens(context, stamens, {
      radiusMm,
      heightMm: calyx.lengthMm * 0.95,
      isDeclinate: form === 'bilateral' && !corollaTube,
      detail,
    });
  }
  if (pistil && (detail > 0 || !floret.petals)) {
    scene.addGroup({ at: [0, calyx.lengthMm * 0.92, 0] }, () => addPistil(context, pistil, detail));
  }
}

/** Adds an unopened floret along +y, its petals furled in a spiral. */
export function addFloretBud(
  context: TwigContext,
  floret: FloretTraits,
  budHex: string,
  detail: DetailLevel,
): void {
  const { calyx, corollaTube, petals } = floret;
  const petalMm = petals?.lengthMm ?? calyx.widthMm;
  const isSlender = floret.form === 'pea' || petals?.shape === 'strap' || petalMm > 22;
  const halfLengthMm = petalMm * (isSlender ? 0.36 : 0.3) + (corollaTube?.lengthMm ?? 0) * 0.18;
  const radiusMm = Math.max(
    calyx.widthMm * 0.52,
    halfLengthMm * (isSlender ? 0.42 : corollaTube ? 0.55 : 0.88),
  );
  const color = parseHexColor(budHex);
  addCalyx(context, { ...calyx, lobes: calyx.lobes && { ...calyx.lobes, angleDeg: 32 } }, detail);
  addEllipsoid(context.scene, {
    center: [0, calyx.lengthMm * 0.8 + halfLengthMm * 0.85, 0],
    radius: [radiusMm, Math.max(radiusMm, halfLengthMm), radiusMm],
    getDisplacement: isSlender ? (_, v) => radiusMm * 0.25 * Math.sin(v * Math.PI * 2) : undefined,
    segments: [6 + detail * 8, 5 + detail * 6],
    material: {
      color: ({ u, v }) => scaleColor(color, 1.03 - 0.14 * ((u * 3 + v * 1.1) % 1) ** 3),
      translucency: 0.35,
      gloss: 0.15,
    },
  });
}
