import type { LeafTraits } from '@leafmark/domain/traits';
import { smoothstep } from '../interpolation.ts';
import { createNoise } from '../noise.ts';
import type { Random } from '../random.ts';
import { resamplePolyline, sampleCurve, type Point } from './polyline.ts';

/** Distance between margin samples, in midrib lengths. */
export const MARGIN_SPACING = 0.0016;

/** One half of a blade without its teeth: x ≥ 0, base at the origin, apex near (0, 1). */
export interface HalfOutline {
  margin: Point[];
  /** These three hold indices into `margin`. */
  primaryEnds: number[];
  secondaryEnds: number[];
  corners: number[];
}

/** Width falls from the widest point as (1 - t ** shoulder) ** taper. */
interface Profile {
  shoulder: number;
  taper: number;
  /** Depth of the sinus at the midrib. */
  sinusDepth?: number;
  /** Length of a drawn-out tip. */
  tipLength?: number;
}

const BASE_PROFILES: Record<LeafTraits['base'], Profile> = {
  attenuate: { shoulder: 1.55, taper: 1.08 },
  cuneate: { shoulder: 1.95, taper: 0.95 },
  obtuse: { shoulder: 2, taper: 0.78 },
  rounded: { shoulder: 2.15, taper: 0.56 },
  truncate: { shoulder: 2.6, taper: 0.4 },
  subcordate: { shoulder: 2.3, taper: 0.45, sinusDepth: 0.075 },
  cordate: { shoulder: 2.3, taper: 0.44, sinusDepth: 0.17 },
  auriculate: { shoulder: 2.1, taper: 0.5, sinusDepth: 0.2 },
};

const APEX_PROFILES: Record<LeafTraits['apex'], Profile> = {
  acuminate: { shoulder: 1.9, taper: 0.92, tipLength: 0.135 },
  cuspidate: { shoulder: 2.15, taper: 0.6, tipLength: 0.12 },
  acute: { shoulder: 1.95, taper: 0.92 },
  obtuse: { shoulder: 2.05, taper: 0.68 },
  rounded: { shoulder: 2.2, taper: 0.5 },
  notched: { shoulder: 2.25, taper: 0.46, sinusDepth: 0.06 },
};

function getRelativeWidth({ shoulder, taper }: Profile, fraction: number): number {
  return Math.max(0, 1 - fraction ** shoulder) ** taper;
}

function adaptProfile(profile: Profile, outline: LeafTraits['outline'], isApex: boolean): Profile {
  if (outline === 'oblong' || outline === 'linear')
    return { ...profile, shoulder: profile.shoulder + 0.9, tipLength: (profile.tipLength ?? 0) * 0.6 };
  if (outline === 'sword') return isApex ? { shoulder: 2.2, taper: 1 } : { shoulder: 1.3, taper: 0.2 };
  if (!isApex) return profile;
  if (outline === 'obovate' && profile === APEX_PROFILES.cuspidate) return { ...profile, tipLength: 0.085 };
  if (outline === 'deltoid') return { ...profile, shoulder: 1.55, taper: 1 };
  if (outline === 'ovate' || outline === 'cordate') return { ...profile, taper: profile.taper + 0.08 };
  return profile;
}

/** Points from the widest level (y = 0) to the midrib (y = `length`). */
function sampleQuadrant(profile: Profile, halfWidth: number, length: number): Point[] {
  const tipLength = profile.tipLength ?? 0;
  const sinusDepth = (profile.sinusDepth ?? 0) * (halfWidth / 0.46) ** 1.6;
  const bodyLength = length - tipLength + sinusDepth;
  return sampleCurve(160, (step) => {
    const fraction = 1 - (1 - step) ** 3;
    const width = getRelativeWidth(profile, fraction);
    const tip = tipLength * Math.exp(-width * 8) * (1 - width);
    const sinus = sinusDepth * Math.exp(-width * 4.2) * (1 - width);
    return { x: halfWidth * width, y: fraction * bodyLength + tip - sinus };
  });
}

/** An asymmetric base has a longer half, which overlaps the petiole, and a shorter one. */
function getBaseShape(
  { base, baseAsymmetry }: LeafTraits,
  isShortHalf: boolean,
): { profile: Profile; y: number } {
  const profile = BASE_PROFILES[base];
  if (baseAsymmetry === 'strong') {
    return isShortHalf
      ? { profile: BASE_PROFILES.obtuse, y: 0.045 }
      : { profile: BASE_PROFILES.auriculate, y: 0 };
  }
  if (baseAsymmetry === 'slight' && isShortHalf) {
    const sinusDepth = (profile.sinusDepth ?? 0) * 0.62;
    return { profile: { ...profile, taper: profile.taper * 1.2, sinusDepth }, y: sinusDepth ? 0 : 0.025 };
  }
  return { profile, y: 0 };
}

export function createUnlobedOutline(
  traits: LeafTraits,
  isShortHalf: boolean,
  variation: number,
  random: Random,
): HalfOutline {
  const halfWidth = (traits.widthRatio / 2) * (1 + random.sampleJitter(0.035 * variation));
  const widestAt = traits.widestAt + random.sampleJitter(0.02 * variation);
  const base = getBaseShape(traits, isShortHalf);
  const lower = sampleQuadrant(
    adaptProfile(base.profile, traits.outline, false),
    halfWidth,
    widestAt - base.y,
  );
  const upper = sampleQuadrant(
    adaptProfile(APEX_PROFILES[traits.apex], traits.outline, true),
    halfWidth,
    1 - widestAt,
  );
  const noise = createNoise(random);
  const points = [
    ...lower.reverse().map(({ x, y }) => ({ x, y: widestAt - y })),
    ...upper.map(({ x, y }) => ({ x, y: widestAt + y })),
  ].map(({ x, y }) => ({ x: x * (1 + 0.018 * noise.sample2D(y * 4, 0) * smoothstep(0, 0.2, y)), y }));
  const margin = resamplePolyline(points, MARGIN_SPACING);
  return { margin, primaryEnds: [], secondaryEnds: [], corners: [0, margin.length - 1] };
}
