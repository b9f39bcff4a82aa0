import { lerp, smoothstep } from '../interpolation.ts';
import {
  addScaled,
  createArc,
  getDirection,
  getTangent,
  scale,
  toRadians,
  type Vec3,
} from '../scene/index.ts';
import { addAxilThorns, addSpur, addThorn } from './appendages.ts';
import { createShootAxis, getShootRadius, getTubePoint, type Axil, type ShootAxis } from './axis.ts';
import { addBud, type BudTraits } from './bud.ts';
import type { TwigContext } from './context.ts';
import { addShoot } from './shoot.ts';

export function addLateralBud(
  context: TwigContext,
  axis: ShootAxis,
  axil: Axil,
  bud = context.twig.bud,
): void {
  const divergence = toRadians(bud.divergenceDeg + 5 + context.random.sampleJitter(3));
  // A bud much smaller than its shoot would sink into the leaf cushion.
  const radialOffsetRatio = lerp(1.24, 0.88, smoothstep(0.5, 1.6, bud.lengthMm / axis.radiusMm));
  const offsetMm =
    getShootRadius(axis, axil.t) * radialOffsetRatio + bud.widthMm * 0.16 * Math.cos(divergence * 1.6);
  const root = getTubePoint(axis.getPathPoint, offsetMm, axil.t, axil.azimuthDeg);
  const toward = addScaled(scale(root.axis, Math.cos(divergence)), root.normal, Math.sin(divergence));
  context.scene.addGroup(
    { at: root.position, toward, facing: root.normal, scale: context.random.sampleRange(0.9, 1.06) },
    () => addBud(context, bud),
  );
}

function getTerminalBud({ twig: { bud, shoot } }: TwigContext): BudTraits {
  const widthMm =
    bud.widthMm * (bud.terminalLengthMm / bud.lengthMm) ** (bud.terminalShape === 'beaked' ? 0.4 : 0.8);
  return {
    ...bud,
    shape: bud.terminalShape ?? bud.shape,
    lengthMm: bud.terminalLengthMm,
    widthMm:
      bud.terminalShape === 'ovoid' ? Math.max(shoot.diameterMm, bud.terminalLengthMm * 0.42) : widthMm,
  };
}

/** Adds whatever ends the shoot: one bud, a pair, a cluster or a thorn. */
export function addShootTip(context: TwigContext, axis: ShootAxis): void {
  const { scene, twig, random } = context;
  const radiusMm = getShootRadius(axis, 1);
  const terminalBud = getTerminalBud(context);
  const addSideBud = (
    bud: BudTraits,
    polarDeg: number,
    azimuthDeg: number,
    offsetRatio: number,
    sizeRatio: number,
  ) => {
    const facing = getDirection(90, azimuthDeg);
    const at = addScaled(
      [0, -Math.min(radiusMm, bud.lengthMm ** 2 / radiusMm / 2) * offsetRatio * 0.7, 0],
      facing,
      radiusMm * offsetRatio,
    );
    scene.addGroup({ at, toward: getDirection(polarDeg, azimuthDeg), facing, scale: sizeRatio }, () =>
      addBud(context, bud),
    );
  };
  scene.addGroup({ at: axis.getPathPoint(1), toward: getTangent(axis.getPathPoint, 1) }, () => {
    switch (twig.bud.terminal) {
      case 'false':
        return addSideBud(terminalBud, 6 + twig.bud.divergenceDeg * 0.35, -80, 0.2, 1);
      case 'paired':
        for (const azimuthDeg of [-75, 105]) addSideBud(terminalBud, 20, azimuthDeg, 0.65, 1);
        return;
      case 'thorn':
        addThorn(context, {
          start: [0, -radiusMm, 0],
          direction: [0, 1, 0],
          lengthMm: (twig.shoot.thorns?.lengthMm ?? 12) * 0.55,
          radiusMm: radiusMm * 0.75,
        });
        for (const azimuthDeg of [-75, 105]) addSideBud(twig.bud, 24, azimuthDeg, 0.9, 1);
        return;
      case 'flanked':
        for (const azimuthDeg of [-72, 108]) addSideBud(twig.bud, 30, azimuthDeg, 0.95, 0.78);
        break;
      case 'clustered':
        for (const azimuthDeg of [-85, -8, 80, 170])
          addSideBud(
            twig.bud,
            random.sampleRange(30, 42),
            azimuthDeg,
            random.sampleRange(0.9, 1.1),
            random.sampleRange(0.85, 1.1),
          );
        break;
      case 'single':
        break;
    }
    scene.addGroup({ at: [0, -radiusMm * 0.15, 0], roll: twig.bud.incurved ? 70 : 20 }, () =>
      addBud(context, terminalBud),
    );
  });
}

/** Adds the last few internodes of a leafless shoot, growing along `direction`. */
export function addWinterTwig(context: TwigContext, direction: Vec3): void {
  const { scene, twig, random } = context;
  const { shoot, bud } = twig;
  const isAlternate = twig.arrangement === 'spiral' || twig.arrangement === 'twoRanked';
  const lengthMm = Math.max(
    shoot.internodeMm * (isAlternate ? 2.3 : 1.8),
    shoot.diameterMm * 10,
    (shoot.thorns?.lengthMm ?? 0) * 2,
  );
  const axis = createShootAxis(context, {
    getPathPoint: createArc([0, 0, 0], direction, lengthMm, [random.sampleRange(-0.22, -0.08), 0, 0]),
    lengthMm,
    nodePositions: (isAlternate ? [0.79, 0.56, 0.32] : [0.69, 0.34]).map(
      (t) => t + random.sampleJitter(0.025),
    ),
  });
  const tipAzimuthsDeg = isAlternate ? [-48] : [-72, 108];
  const tipAxils = tipAzimuthsDeg.map((azimuthDeg) => ({
    t: 1 - (axis.radiusMm * (isAlternate ? 0.3 : 0.7)) / lengthMm,
    azimuthDeg,
    nodeIndex: -1,
  }));
  addShoot(context, { ...axis, axils: [...axis.axils, ...tipAxils] });
  addShootTip(context, axis);
  for (const axil of axis.axils) {
    if (shoot.thorns) addAxilThorns(context, axis, axil, shoot.thorns);
    if (shoot.features.includes('spurs') && axil.nodeIndex === 1) {
      const root = getTubePoint(axis.getPathPoint, 0, axil.t, axil.azimuthDeg);
      const spurMm = shoot.diameterMm * 2.4;
      const tip = addSpur(
        context,
        createArc(root.position, addScaled(root.normal, root.axis, 0.5), spurMm, root.axis),
        spurMm,
      );
      scene.addGroup(tip, () => addBud(context, getTerminalBud(context)));
    } else if (bud.flowerBuds && axil.nodeIndex === (isAlternate ? 1 : 0)) {
      const { lengthMm: budMm, color } = bud.flowerBuds;
      addLateralBud(context, axis, axil, {
        ...bud,
        shape: 'globose',
        lengthMm: budMm,
        widthMm: budMm * 0.85,
        color,
        divergenceDeg: 42,
      });
    } else {
      addLateralBud(context, axis, axil);
    }
  }
}
