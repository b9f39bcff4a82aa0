import { mixColors, parseHexColor, scaleColor } from '../color.ts';
import { lerp, smoothstep } from '../interpolation.ts';
import {
  addEllipsoid,
  addScaled,
  addTube,
  createArc,
  createTextureMaterial,
  getTangent,
  type Curve,
} from '../scene/index.ts';
import { addAxilThorns } from './appendages.ts';
import { getTubePoint, type ShootAxis } from './axis.ts';
import type { TwigContext } from './context.ts';
import { addLeafBlade, type Foliage } from './foliage.ts';
import { addShoot } from './shoot.ts';
import { addStipules } from './stipules.ts';
import { addHairCoat } from './surface.ts';
import { addLateralBud } from './winterTwig.ts';

/** Extra radius at the very base, as a fraction of the petiole's radius. */
const BASE_SWELLING = { plain: 0.55, swollen: 1.1, hollow: 1.7, sheathing: 0 };
const SHADED_SIDE_COLOR = parseHexColor('#97a858');

function addGlands({ scene, twig }: TwigContext, getPathPoint: Curve, lengthMm: number): void {
  const { glands, diameterMm } = twig.petiole;
  if (!glands) return;
  const color = parseHexColor(glands.color);
  const radiusMm = diameterMm * 0.42;
  for (let index = 0; index < glands.count; index++) {
    const t = Math.max(0.2, 1 - (radiusMm * (2.2 + index * 1.5)) / lengthMm);
    const { position, normal, axis } = getTubePoint(getPathPoint, diameterMm * 0.55, t, index % 2 ? 62 : -62);
    scene.addGroup({ at: position, toward: normal, facing: axis }, () =>
      addEllipsoid(scene, {
        radius: [radiusMm, radiusMm * 0.85, radiusMm * 1.3],
        material: { color: ({ v }) => scaleColor(color, 1 - 0.4 * smoothstep(0.78, 0.92, v)), gloss: 0.6 },
      }),
    );
  }
}

/** Adds the part of a petiole of `lengthMm` between `startT` and `endT`; the blade is at t = 1. */
function addPetiole(
  context: TwigContext,
  foliage: Foliage,
  getPathPoint: Curve,
  lengthMm: number,
  [startT, endT]: readonly [number, number],
): void {
  const {
    scene,
    twig: { petiole },
    noise,
  } = context;
  const color = parseHexColor(foliage.petioleHex);
  const isFlattened = petiole.section === 'flattened';
  const getRadius = (t: number) => {
    const base = BASE_SWELLING[petiole.base] * Math.exp((-t * lengthMm) / (petiole.diameterMm * 2.4));
    const pulvinus = petiole.pulvinus ? 0.4 * smoothstep(0.8, 0.93, t) : 0;
    return (
      (petiole.diameterMm / 2) *
      (lerp(1, 0.85, t) +
        base +
        pulvinus +
        (isFlattened ? 0.9 * smoothstep(0.1, 0.6, t) * smoothstep(1.05, 0.8, t) : 0))
    );
  };
  const getGroove = (u: number) => (petiole.section === 'grooved' ? Math.exp(-(((u - 0.5) * 16) ** 2)) : 0);
  addTube(scene, {
    path: (t) => getPathPoint(lerp(startT, endT, t)),
    radius: (t) => getRadius(lerp(startT, endT, t)),
    depthRatio: isFlattened ? 0.3 : 1,
    getDisplacement: (u) => -petiole.diameterMm * 0.16 * getGroove(u),
    segments: [28, 48],
    material: {
      gloss: petiole.hairy ? 0.1 : 0.3,
      color: ({ u, v }) =>
        scaleColor(
          mixColors(color, SHADED_SIDE_COLOR, 0.55 * smoothstep(0.52, 0.75, u)),
          1 + 0.06 * noise.sample2D(u * 24, v * 5) - 0.14 * getGroove(u),
        ),
    },
    endMaterial: petiole.base === 'hollow' ? undefined : { color },
  });
  const getRoot = (fraction: number, azimuthDeg: number) =>
    getTubePoint(
      getPathPoint,
      getRadius(lerp(startT, endT, fraction)),
      lerp(startT, endT, fraction),
      azimuthDeg,
    );
  if (petiole.hairy)
    addHairCoat(context, {
      surface: 'hairy',
      hairColor: context.twig.shoot.hairColor,
      lengthMm: lengthMm * (endT - startT),
      diameterMm: petiole.diameterMm,
      getRoot,
    });
  if (endT < 1) return;
  addGlands(context, getPathPoint, lengthMm);
  // The petiole tapers on into the midrib.
  addTube(scene, {
    path: [getPathPoint(1), addScaled(getPathPoint(1), getTangent(getPathPoint, 1), petiole.diameterMm * 5)],
    radius: (t) => getRadius(1) * (1 - t * 0.8),
    depthRatio: 0.6,
    material: { color: ({ v }) => mixColors(color, SHADED_SIDE_COLOR, v), contour: 0.1 },
  });
}

/** Adds a piece of summer shoot with its bud, stipules and up to `maxPetioleMm` of petiole, whose path it returns. */
function addNode(context: TwigContext, foliage: Foliage, shootMm: number, maxPetioleMm: number): Curve {
  const { scene, twig } = context;
  const { petiole, shoot, bud } = twig;
  const isHollow = petiole.base === 'hollow';
  const nodeT = 0.46;
  const axis: ShootAxis = {
    getPathPoint: createArc([0, 0, 0], [-1, 0.6, 0], shootMm, [0, -0.15, 0]),
    lengthMm: shootMm,
    radiusMm: Math.min(shoot.diameterMm / 2, petiole.diameterMm),
    axils: [],
  };
  const summerBud = isHollow
    ? { ...bud, divergenceDeg: 55 }
    : {
        ...bud,
        divergenceDeg: Math.min(bud.divergenceDeg, 22),
        lengthMm: bud.lengthMm * 0.75,
        widthMm: bud.widthMm * 0.75,
      };
  const lengthMm = Math.max(foliage.petioleMm, 1) + axis.radiusMm;
  const addAxil = (azimuthDeg: number, endT: number): Curve => {
    addLateralBud(
      context,
      axis,
      { t: nodeT + (isHollow ? 0 : petiole.diameterMm / shootMm), azimuthDeg, nodeIndex: 0 },
      summerBud,
    );
    const root = getTubePoint(axis.getPathPoint, axis.radiusMm * (isHollow ? 1 : 0.3), nodeT, azimuthDeg);
    const direction = addScaled(root.normal, root.axis, 0.55);
    // A hollow base is drawn lifted off, to show the bud that it hides.
    const start = addScaled(root.position, direction, isHollow ? bud.lengthMm * 1.15 : 0);
    const getPathPoint = createArc(start, direction, lengthMm, [0.3, 0.2, -0.2]);
    addPetiole(context, foliage, getPathPoint, lengthMm, [0, endT]);
    return getPathPoint;
  };
  addShoot(context, axis);
  const getPathPoint = addAxil(80, Math.min(1, maxPetioleMm / lengthMm));
  if (twig.arrangement === 'opposite' || twig.arrangement === 'whorled')
    addAxil(-80, Math.min(0.9, (shootMm * 0.28) / lengthMm));
  if (shoot.thorns?.kind === 'stipular')
    addAxilThorns(context, axis, { t: nodeT - 0.04, azimuthDeg: 20, nodeIndex: 0 }, shoot.thorns);
  const { stipules } = petiole;
  if (stipules) {
    const pose =
      stipules.shape === 'collar'
        ? {
            at: axis.getPathPoint(nodeT + 0.14),
            toward: addScaled(getTangent(axis.getPathPoint, nodeT), [0, 0, 1], 0.3),
          }
        : { at: addScaled(getPathPoint(0), [0, 0, 1], axis.radiusMm), toward: getTangent(getPathPoint, 0) };
    scene.addGroup(pose, () => addStipules(context, stipules));
  }
  return getPathPoint;
}

export function addLeafyNode(context: TwigContext, foliage: Foliage): void {
  const { scene, twig } = context;
  const shootMm = Math.max(twig.petiole.diameterMm * 16, twig.bud.lengthMm * 2.4, foliage.bladeMm * 0.3);
  const getPathPoint = addNode(context, foliage, shootMm, Infinity);
  scene.addGroup({ at: getPathPoint(1), toward: getTangent(getPathPoint, 1), scale: 0.85 }, () =>
    addLeafBlade(scene, foliage, { bend: -12, fold: 6, sweep: 0.04 }),
  );
}

/** Adds the node alone, with the petiole cut short. */
export function addNodeDetail(context: TwigContext, foliage: Foliage): void {
  const { shoot, petiole } = context.twig;
  addNode(context, foliage, shoot.diameterMm * 6, petiole.diameterMm * 8);
}

/** Adds the top of the petiole with its glands, and a disc of the blade around it. */
export function addGlandDetail(context: TwigContext, foliage: Foliage): void {
  const { texture } = foliage;
  const radiusMm = context.twig.petiole.diameterMm * 5.5;
  const lengthMm = Math.max(foliage.petioleMm, radiusMm);
  addPetiole(context, foliage, (t) => [0, (t - 1) * lengthMm, 0], lengthMm, [1 - radiusMm / lengthMm, 1]);
  const isOpaque = createTextureMaterial(texture).isCovered!;
  const isCovered = (u: number, v: number) =>
    Math.hypot(u * texture.width - texture.base.x, (1 - v) * texture.height - texture.base.y) <
      radiusMm * texture.pxPerMm && isOpaque(u, v);
  addLeafBlade(context.scene, foliage, { bend: 0, segments: [32, 48] }, { isCovered });
}
