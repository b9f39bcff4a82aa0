import { mixColors, parseHexColor, scaleColor } from '../color.ts';
import { getMidpoint, lerp } from '../interpolation.ts';
import { createBlade, type Specimen } from './blade.ts';
import type { LeafModel, Stalk } from './leafModel.ts';
import { getPoseAt, movePoint, ORIGIN, sampleArc, type Point } from './polyline.ts';

const SHOOT_LENGTH_MM = 80;

/** A green branchlet sheathed in overlapping scale leaves. */
function createBranchlet({ traits, random }: Specimen, axis: Point[], lengthMm: number): Stalk[] {
  const scaleLengthMm = getMidpoint(traits.lengthMm);
  const scaleCount = Math.ceil(lengthMm / (scaleLengthMm * 0.36));
  const color = scaleColor(parseHexColor(traits.colors.upper), random.sampleRange(0.85, 1.12));
  return Array.from({ length: scaleCount }, (_, index) => {
    const fraction = 1 - (index + 1) / scaleCount;
    const { point, heading } = getPoseAt(axis, fraction);
    const tip = movePoint(
      point,
      heading + (index % 2 ? 1 : -1) * random.sampleRange(0.1, 0.28),
      scaleLengthMm,
    );
    return {
      points: [tip, point],
      startWidthMm: 0.08,
      endWidthMm: scaleLengthMm * traits.widthRatio,
      flare: 0,
      color: mixColors(color, [0.6, 0.74, 0.46], fraction * 0.45),
    };
  });
}

/** Tamarisk leaves are too small to draw singly, so its "leaf" is a feathery shoot. */
export function createScaleShoot(specimen: Specimen): LeafModel {
  const { traits, random } = specimen;
  const stem = sampleArc(ORIGIN, 0, SHOOT_LENGTH_MM, random.sampleJitter(0.4));
  const branchCount = 15;
  const stalks = Array.from({ length: branchCount }, (_, index) => {
    const fraction = index / (branchCount - 1);
    const side = index % 2 ? 1 : -1;
    const { point, heading } = getPoseAt(stem, lerp(0.14, 1, fraction));
    const lengthMm = lerp(54, 24, fraction) * random.sampleRange(0.75, 1.2);
    const axis = sampleArc(
      point,
      heading + side * lerp(0.6, 0.05, fraction ** 3),
      lengthMm,
      side * random.sampleRange(-0.15, 0.45),
    );
    const branchletCount = Math.round(lengthMm / 4.5);
    const branchlets = Array.from({ length: branchletCount }, (_, branchletIndex) => {
      const position = lerp(0.2, 0.85, branchletIndex / branchletCount);
      const pose = getPoseAt(axis, position);
      const branchletMm = lerp(17, 6, position) * random.sampleRange(0.7, 1.2);
      const branchletHeading = pose.heading + (branchletIndex % 2 ? 0.4 : -0.4);
      return createBranchlet(
        specimen,
        sampleArc(pose.point, branchletHeading, branchletMm, random.sampleJitter(0.4)),
        branchletMm,
      );
    });
    return [...branchlets.flat(), ...createBranchlet(specimen, axis, lengthMm)];
  }).flat();
  stalks.push({
    points: stem.reverse(),
    startWidthMm: 0.6,
    endWidthMm: 1.5,
    flare: 0.2,
    color: parseHexColor(traits.petiole.color),
  });
  return { blades: [], stalks, glands: [] };
}

/** The tip of one branchlet, with a blade for each scale leaf. */
export function createScaleDetail(specimen: Specimen): LeafModel {
  const scaleLengthMm = getMidpoint(specimen.traits.lengthMm);
  const axis = sampleArc(ORIGIN, 0, scaleLengthMm * 4, 0.2);
  const scaleCount = 16;
  const blades = Array.from({ length: scaleCount }, (_, index) => {
    const fraction = 1 - index / scaleCount;
    const { point, heading } = getPoseAt(axis, fraction);
    const side = (index % 3) - 1;
    return {
      blade: createBlade(specimen),
      origin: movePoint(point, heading + Math.PI / 2, side * 0.08),
      heading: heading + side * lerp(0.42, 0.18, fraction),
      scale: scaleLengthMm * lerp(1, 0.7, fraction ** 3),
    };
  });
  const color = parseHexColor(specimen.traits.colors.upper);
  return {
    blades,
    stalks: [{ points: axis.reverse(), startWidthMm: 0.3, endWidthMm: 0.5, flare: 0, color }],
    glands: [],
  };
}
