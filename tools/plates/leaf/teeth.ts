import type { LeafTraits } from '@leafmark/domain/traits';
import { lerp, smoothstep } from '../interpolation.ts';
import type { Random } from '../random.ts';
import type { HalfOutline } from './outline.ts';
import { getHeadingAt, movePoint, type Point } from './polyline.ts';

interface ToothShape {
  /** Height from 0 (sinus) to 1 (tip), at a phase that runs from one tip to the next towards the apex. */
  getHeight: (phase: number) => number;
  /** Displacement of the tip towards the apex, relative to the tooth's depth. */
  lean: number;
}

function getSawtoothHeight(phase: number, sinusPhase: number): number {
  return phase < sinusPhase ? 1 - phase / sinusPhase : (phase - sinusPhase) / (1 - sinusPhase);
}

const SAW_TOOTH: ToothShape = { getHeight: (phase) => getSawtoothHeight(phase, 0.3) ** 0.75, lean: 0.55 };
const BRISTLE_TOOTH: ToothShape = { getHeight: (phase) => getSawtoothHeight(phase, 0.32) ** 2.1, lean: 0.8 };
const TOOTH_SHAPES: Partial<Record<LeafTraits['margin'], ToothShape>> = {
  sinuate: { getHeight: (phase) => (0.5 + 0.5 * Math.cos(phase * 2 * Math.PI)) ** 1.1, lean: 0.45 },
  crenate: { getHeight: (phase) => Math.sin((getSawtoothHeight(phase, 0.36) * Math.PI) / 2), lean: 0.4 },
};

/** Divides each interval between `anchors` into teeth about `spacing` samples apart. */
function subdivideAnchors(anchors: number[], spacing: number, random: Random): number[] {
  const tips = anchors.slice(1).flatMap((end, index) => {
    const start = anchors[index]!;
    const count = Math.max(1, Math.round((end - start) / spacing));
    return Array.from({ length: count }, (_, step) =>
      Math.round(lerp(start, end, (step + (step > 0 ? random.sampleJitter(0.17) : 0)) / count)),
    );
  });
  return [...tips, anchors.at(-1)!];
}

/** Per margin sample, 0 at the tips and about -1 in the sinuses between them. */
function getToothProfile(
  tips: number[],
  shape: ToothShape,
  directions: number[],
  random: Random,
): Float32Array {
  const profile = new Float32Array(directions.length);
  tips.slice(1).forEach((end, tipIndex) => {
    const start = tips[tipIndex]!;
    const depth = random.sampleRange(0.68, 1.22);
    const isForward = directions[(start + end) >> 1]! > 0;
    for (let index = start; index < end; index++) {
      const phase = (index - start) / (end - start);
      profile[index] = (shape.getHeight(isForward ? phase : 1 - phase) - 1) * depth;
    }
  });
  return profile;
}

/** Cuts teeth into a half outline. A tip falls on each of `veinEnds`, the margin indices that veins reach. */
export function addTeeth(
  outline: HalfOutline,
  veinEnds: number[],
  traits: LeafTraits,
  lengthMm: number,
  random: Random,
): Point[] {
  const { margin, corners } = outline;
  if (!traits.teeth || traits.margin === 'spinose' || traits.margin === 'dentate') return margin;
  const lastIndex = margin.length - 1;
  const depth = traits.teeth.depthMm / lengthMm;
  const spacing = margin.length / traits.teeth.countPerSide;
  const hasToothPerVein =
    traits.venation === 'straight' && traits.teeth.countPerSide < traits.veins.pairCount * 1.3;
  const shape = TOOTH_SHAPES[traits.margin] ?? (traits.teeth.bristleTipped ? BRISTLE_TOOTH : SAW_TOOTH);

  const lobeTips = [...outline.primaryEnds, ...outline.secondaryEnds, lastIndex];
  // Teeth lean towards the tip of their own lobe, which is away from the leaf base.
  const directions = margin.map((point, index) => {
    if (lobeTips.length === 1) return 1;
    return Math.tanh(4 * Math.cos(getHeadingAt(margin, index, 4) - Math.atan2(point.x, point.y)));
  });
  const anchors = [...new Set([0, ...veinEnds, ...lobeTips])]
    .sort((first, second) => first - second)
    .filter((anchor, index, all) => index === 0 || (all[index + 1] ?? Infinity) - anchor > spacing * 0.45);
  const tips = hasToothPerVein ? anchors : subdivideAnchors(anchors, spacing, random);
  const minor = getToothProfile(tips, shape, directions, random);
  const major = getToothProfile(subdivideAnchors(anchors, spacing * 4, random), shape, directions, random);
  const majorWeight = traits.margin === 'biserrate' ? 0.95 : 0;
  const minorWeight = traits.margin === 'biserrate' ? 0.62 : 0.88;
  const typicalOnset =
    traits.base === 'cuneate' || traits.base === 'attenuate' || traits.leaflets ? 0.3 : 0.19;

  const { entireFraction } = traits.teeth;
  const [onsetStart, onsetEnd] = entireFraction
    ? [entireFraction, entireFraction + 0.16]
    : [typicalOnset * 0.3, typicalOnset];

  return margin.map((point, index) => {
    const cornerDistance = Math.min(lastIndex - index, ...corners.map((corner) => Math.abs(corner - index)));
    const envelope =
      smoothstep(onsetStart, onsetEnd, index / Math.min(lastIndex, 1000)) * smoothstep(0, 18, cornerDistance);
    const localDepth = Math.min(depth * envelope, point.x * 0.36);
    const offset = localDepth * (minorWeight * (minor[index]! + 0.5) + majorWeight * (major[index]! + 0.5));
    const heading = getHeadingAt(margin, index, 6);
    return movePoint(
      movePoint(point, heading + Math.PI / 2, offset),
      heading,
      offset * shape.lean * directions[index]!,
    );
  });
}
