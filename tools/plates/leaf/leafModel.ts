import { parseHexColor, type Rgb } from '../color.ts';
import { lerp } from '../interpolation.ts';
import { createBlade, type Blade, type Specimen } from './blade.ts';
import {
  getPoseAt,
  movePoint,
  ORIGIN,
  sampleArc,
  transformPoints,
  type Placement,
  type Point,
} from './polyline.ts';

export interface Stalk {
  /** From the end nearer the blade to the end nearer the tree. */
  points: Point[];
  startWidthMm: number;
  endWidthMm: number;
  /** Relative widening at the end, where a petiole meets its twig. */
  flare: number;
  color: Rgb;
  isHairy?: boolean;
}

/** A leaf or shoot in millimetres. A leaf's origin is the top of its petiole, and its apex is on +y. */
export interface LeafModel {
  /** `isReversed` marks a blade of a shoot that shows its underside. */
  blades: (Placement & { blade: Blade; isReversed?: boolean })[];
  /** The petiole or stem is last. */
  stalks: Stalk[];
  glands: { center: Point; radiusMm: number }[];
}

/** A value near the middle of `range`, or anywhere in it for a specimen of high variation. */
export function sampleRange(
  [minimum, maximum]: readonly [number, number],
  { random, variation }: Specimen,
): number {
  return lerp(minimum, maximum, 0.5 + random.sampleJitter(Math.min(0.5, 0.05 * variation ** 2)));
}

export function createPetiole(specimen: Specimen, widthMm: number): Stalk {
  const { traits, random, variation } = specimen;
  const lengthMm = sampleRange(traits.petiole.lengthMm, specimen);
  const turn =
    random.pickItem([-1, 1]) *
    random.sampleRange(0.25, 0.3 + 0.2 * variation) *
    Math.min(1, lengthMm / widthMm / 16);
  return {
    points: sampleArc({ x: 0, y: widthMm }, Math.PI, lengthMm + widthMm, turn),
    startWidthMm: widthMm,
    endWidthMm: widthMm * 1.22,
    flare: 0.55,
    color: parseHexColor(traits.petiole.color),
    isHairy: specimen.hasHairyPetiole,
  };
}

function createStipules(specimen: Specimen, petiole: Stalk, bladeLengthMm: number): LeafModel['blades'] {
  const { point, heading } = getPoseAt(petiole.points, 0.94);
  const lengthMm = 3 + bladeLengthMm * 0.05;
  const traits: Specimen['traits'] = {
    ...specimen.traits,
    outline: 'ovate',
    base: 'rounded',
    apex: 'acute',
    margin: 'serrate',
    lobing: 'none',
    venation: 'looped',
    baseAsymmetry: 'strong',
    relief: 'flat',
    undulate: false,
    lengthMm: [lengthMm, lengthMm],
    widthRatio: 0.78,
    widestAt: 0.4,
    teeth: { countPerSide: 7, depthMm: lengthMm * 0.06 },
    veins: { pairCount: 3, angleDegrees: 45, basalPairCount: 0 },
  };
  return [-1, 1].map((side) => ({
    blade: createBlade({ ...specimen, speciesId: 'stipule', traits }),
    origin: point,
    heading: heading + side * 1.85,
    scale: lengthMm,
  }));
}

export function createSimpleLeaf(specimen: Specimen, hasPetiole: boolean): LeafModel {
  const { traits } = specimen;
  const lengthMm = sampleRange(traits.lengthMm, specimen);
  const blade = createBlade(specimen);
  // The stated length includes basal lobes that hang below the top of the petiole.
  const scale = lengthMm / (1 - Math.min(...blade.outline.map(({ y }) => y)));
  const model: LeafModel = { blades: [{ blade, origin: ORIGIN, heading: 0, scale }], stalks: [], glands: [] };
  if (!hasPetiole || traits.petiole.lengthMm[1] === 0) return model;

  const widthMm = blade.midribWidth * scale * (traits.widthRatio > 0.9 ? 1.3 : 1.05) + 0.12;
  const petiole = createPetiole(specimen, widthMm);
  model.stalks.push(petiole);
  if (traits.petiole.stipules) model.blades.push(...createStipules(specimen, petiole, lengthMm));
  if (traits.petiole.glands) {
    model.glands = [-1, 1].map((side) => {
      const { point, heading } = getPoseAt(petiole.points, 0.15 + side * 0.03);
      return {
        center: movePoint(point, heading + Math.PI / 2, side * widthMm * 0.62),
        radiusMm: widthMm * 0.46,
      };
    });
  }
  return model;
}

/** Coarse outlines of the blades, in the model's coordinates. */
export function getBladeOutlines({ blades }: LeafModel): Point[][] {
  return blades.map((placed) =>
    transformPoints(
      placed.blade.outline.filter((_, index) => index % 8 === 0),
      placed,
    ),
  );
}

/** Points that enclose the model, for framing. */
export function getSilhouette(model: LeafModel): Point[] {
  return [...getBladeOutlines(model).flat(), ...model.stalks.flatMap(({ points }) => points)];
}

/** The point at which a leaf joins its twig. */
export function getAttachmentPoint({ stalks }: LeafModel): Point {
  return stalks.at(-1)?.points.at(-1) ?? ORIGIN;
}

/** Joins one model to `stem` at each of `placements`. */
export function attachModels(
  stem: Stalk,
  placements: Placement[],
  createModel: (index: number) => LeafModel,
): LeafModel {
  const joined: LeafModel = { blades: [], stalks: [], glands: [] };
  placements.forEach((placement, index) => {
    const model = createModel(index);
    const attachment = getAttachmentPoint(model);
    const movePoints = (points: Point[]) =>
      transformPoints(
        points.map(({ x, y }) => ({ x: x - attachment.x, y: y - attachment.y })),
        placement,
      );
    for (const stalk of model.stalks) joined.stalks.push({ ...stalk, points: movePoints(stalk.points) });
    for (const blade of model.blades) {
      joined.blades.push({
        ...blade,
        origin: movePoints([blade.origin])[0]!,
        heading: blade.heading + placement.heading,
        scale: blade.scale * placement.scale,
      });
    }
  });
  joined.stalks.push(stem);
  return joined;
}
