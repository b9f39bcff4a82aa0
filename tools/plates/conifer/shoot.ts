import { mixColors, parseHexColor, type Rgb } from '../color.ts';
import { getMidpoint, lerp, smoothstep } from '../interpolation.ts';
import {
  addEllipsoid,
  addScaled,
  getDirection,
  getTangent,
  GOLDEN_ANGLE_DEGREES,
  scale,
  toRadians,
  type Vec3,
} from '../scene/index.ts';
import { isFeathery, type ShootAxis } from './branching.ts';
import { addNeedle } from './needle.ts';
import { addBundle, addRosette } from './needleGroups.ts';
import { addScaleLeaves } from './scaleLeaves.ts';
import { type Specimen } from './specimen.ts';
import { addBud, addStem } from './wood.ts';

const GREEN_SHOOT_COLOR: Rgb = [0.56, 0.66, 0.3];
const PEG_LENGTH_MM = 1.1;

interface ShootNode {
  index: number;
  t: number;
  /** 1 at the shoot's tip, falling to 0 about one leaf length behind it. */
  tipProximity: number;
  immaturity: number;
  radiusMm: number;
}

/** Adds a needle along +y on its peg or sucker, where it has one. */
export function addAttachedNeedle(specimen: Specimen, options: Parameters<typeof addNeedle>[1]): void {
  const { scene, traits, meshDetail } = specimen;
  const { attachment, widthMm } = traits.foliage;
  const segments = [5 * meshDetail, 3 * meshDetail] as const;
  if (attachment === 'sucker') {
    addEllipsoid(scene, {
      radius: [widthMm * 0.42, widthMm * 0.2, widthMm * 0.42],
      segments,
      material: { color: GREEN_SHOOT_COLOR, contour: 0.5 },
    });
  } else if (attachment === 'peg') {
    addEllipsoid(scene, {
      radius: [0.55, PEG_LENGTH_MM * 1.5, 0.55],
      segments,
      material: { color: parseHexColor(traits.shoot.color), contour: 0.5 },
    });
  }
  scene.addGroup({ at: [0, attachment === 'peg' ? PEG_LENGTH_MM : 0, 0] }, () =>
    addNeedle(specimen, options),
  );
}

function addSingleNeedle(specimen: Specimen, node: ShootNode, azimuthDeg: number): void {
  const { scene, random } = specimen;
  const { foliage } = specimen.traits;
  const { posture, form } = foliage;
  const radial = getDirection(90, azimuthDeg);
  const side = Math.sign(radial[0]) || 1;
  const elevation = radial[2];
  let outward: Vec3 = radial;
  if (posture === 'twoRanked')
    outward = [side, 0, 0.05 + elevation * (foliage.attachment === 'decurrent' ? 0.12 : 0.36)];
  else if (posture === 'partedBelow' || posture === 'upswept')
    outward = elevation < 0 ? [side, 0, elevation * 0.3] : radial;

  // Needles on top of the shoot are shorter and lie further forward.
  const isFlattened = outward !== radial || posture === 'partedBelow' || posture === 'upswept';
  const lengthFraction = foliage.mixedLengths
    ? smoothstep(0.9, -0.3, elevation) * 0.72
    : isFlattened
      ? 0.55 - 0.22 * elevation
      : 0.5;
  const isTapered = form === 'flat' && foliage.attachment === 'decurrent';
  const taper = isTapered
    ? lerp(0.4, 1, smoothstep(0, 0.3, node.t)) * (1 - 0.5 * node.tipProximity ** 2)
    : 1 - 0.36 * node.tipProximity ** 2;
  const lengthMm = lerp(...foliage.lengthMm, lengthFraction + random.sampleJitter(0.12)) * taper;
  const forwardLean = posture === 'partedBelow' ? 0.4 * Math.max(0, elevation) : 0;
  const divergence = toRadians(
    foliage.divergenceDeg * (1 - forwardLean) * (1 - 0.62 * node.tipProximity ** 3) +
      random.sampleJitter(isTapered ? 3.5 : 6),
  );
  const toward = addScaled(scale(outward, Math.sin(divergence)), [0, 1, 0], Math.cos(divergence));
  const facing: Vec3 = isFlattened
    ? [random.sampleJitter(0.2), random.sampleJitter(0.3), 1]
    : [0, 1, form === 'flat' ? 1.1 : 0];
  const bend =
    posture === 'upswept'
      ? 0.45
      : form === 'awl'
        ? posture === 'cords'
          ? 0
          : 0.26
        : random.sampleJitter(0.08) - (isFlattened ? 0.08 : 0);
  const sweep =
    random.sampleJitter(0.05) -
    (isFlattened ? outward[0] * (posture === 'upswept' ? 0.42 : form === 'fourSided' ? 0.12 : 0.03) : 0);
  scene.addGroup({ at: scale(radial, node.radiusMm * (form === 'awl' ? 0.4 : 0.85)), toward, facing }, () =>
    addAttachedNeedle(specimen, { lengthMm, immaturity: node.immaturity, bend, sweep }),
  );
}

function addNodeLeaves(specimen: Specimen, node: ShootNode): void {
  const { scene, random } = specimen;
  const { foliage } = specimen.traits;
  const azimuthDeg = node.index * GOLDEN_ANGLE_DEGREES + random.sampleJitter(6);
  if (foliage.attachment === 'sheath') {
    const outward = getDirection(
      foliage.divergenceDeg * lerp(1.4, 0.5, node.t ** 1.5) + random.sampleJitter(7),
      azimuthDeg,
    );
    const toward = addScaled(
      outward,
      scene.toLocalDirection([0, -1, 0]),
      foliage.posture === 'drooping' ? 0.45 : 0,
    );
    const lengthMm = lerp(...foliage.lengthMm, random.sampleRange(0.25, 0.7) - 0.25 * node.t ** 3);
    scene.addGroup(
      {
        at: scale(getDirection(90, azimuthDeg), node.radiusMm * 0.7),
        toward,
        facing: [0, 1, 0],
        roll: random.sampleJitter(60),
      },
      () =>
        addBundle(
          specimen,
          lengthMm,
          node.immaturity,
          random.sampleRange(2, foliage.arrangement === 'fives' ? 9 : 6),
        ),
    );
  } else if (foliage.attachment === 'spur') {
    const toward = getDirection(
      lerp(62, 20, node.tipProximity ** 3),
      (node.index % 2 ? 1 : -1) * random.sampleRange(25, 100),
    );
    scene.addGroup({ toward }, () => addRosette(specimen, lerp(0.95, 0.8, node.t)));
  } else if (foliage.arrangement === 'whorlsOfThree') {
    for (const offsetDeg of [0, 120, 240]) addSingleNeedle(specimen, node, node.index * 60 + offsetDeg + 15);
  } else if (foliage.opposite) {
    for (const sideDeg of [90, -90]) addSingleNeedle(specimen, node, sideDeg);
  } else if (foliage.posture === 'twoRanked') {
    addSingleNeedle(
      specimen,
      node,
      (node.index % 2 ? 1 : -1) * ((node.index & 2 ? 50 : 120) + random.sampleJitter(25)),
    );
  } else {
    addSingleNeedle(specimen, node, azimuthDeg);
  }
}

/** Adds the stem, leaves and end buds of one axis. Leaves start `bareFraction` of the way along it. */
export function addShoot(specimen: Specimen, axis: ShootAxis, bareFraction = 0.06): void {
  const { scene, traits, random } = specimen;
  const { foliage, shoot } = traits;
  if (foliage.form === 'scale') return addScaleLeaves(specimen, axis);
  const leafMm = getMidpoint(foliage.lengthMm);
  const isFeather = isFeathery(foliage);
  const diameterMm = shoot.diameterMm * (axis.order === 0 ? 1 : isFeather ? 0.45 : 0.8);
  const woodColor = parseHexColor(shoot.color);
  const tipColor = mixColors(
    woodColor,
    GREEN_SHOOT_COLOR,
    isFeather ? 0.9 : foliage.attachment === 'jointed' ? 0.6 : 0,
  );
  addStem(specimen, { ...axis, diameterMm, color: axis.order === 0 ? woodColor : tipColor, tipColor });

  // The woody part of a swamp cypress or dawn redwood shoot carries only side shoots.
  const start =
    isFeather && axis.order === 0 ? Math.max(bareFraction, 1 - (2.6 * leafMm) / axis.lengthMm) : bareFraction;
  const nodeCount = Math.max(
    2,
    Math.round((axis.lengthMm * (1 - start) * foliage.nodesPerCm) / (foliage.opposite ? 17 : 10)),
  );
  for (let index = 0; index < nodeCount; index++) {
    const t = lerp(start, 1, (index + random.sampleRange(0.75, 1)) / nodeCount);
    const tipProximity = Math.max(0, 1 - ((1 - t) * axis.lengthMm) / leafMm);
    const immaturity = smoothstep(3.2, 0, ((1 - t) * axis.lengthMm) / Math.min(leafMm, axis.lengthMm / 3));
    scene.addGroup({ at: axis.getCurvePoint(t), toward: getTangent(axis.getCurvePoint, t) }, () =>
      addNodeLeaves(specimen, { index, t, tipProximity, immaturity, radiusMm: diameterMm / 2 }),
    );
  }
  if (isFeather) return;
  scene.addGroup({ at: axis.getCurvePoint(0.995), toward: getTangent(axis.getCurvePoint, 1) }, () => {
    addBud(specimen, 1.1);
    if (foliage.attachment === 'decurrent' || foliage.attachment === 'stalk') return;
    for (const angleDeg of [-42, 42])
      scene.addGroup({ rotate: [10, 0, angleDeg] }, () => addBud(specimen, 0.75));
  });
}
