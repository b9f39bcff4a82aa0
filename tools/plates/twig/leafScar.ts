import type { TwigTraits } from '@leafmark/domain/traits';

type Scar = TwigTraits['scar'];

/**
 * An ellipse whose ends are lifted by `bow`, with its center `drop` below the bud.
 * Lengths are in shoot radii.
 */
const SCAR_OUTLINES: Record<
  Scar['shape'],
  { halfWidth: number; halfHeight: number; bow: number; drop: number }
> = {
  band: { halfWidth: 1.3, halfHeight: 0.2, bow: 0.55, drop: 0.5 },
  crescent: { halfWidth: 0.8, halfHeight: 0.3, bow: 0.3, drop: 0.52 },
  shield: { halfWidth: 0.72, halfHeight: 0.48, bow: 0.3, drop: 0.66 },
  horseshoe: { halfWidth: 0.82, halfHeight: 0.72, bow: 0.62, drop: 0.98 },
  heart: { halfWidth: 0.85, halfHeight: 0.68, bow: 0.7, drop: 0.86 },
  round: { halfWidth: 0.62, halfHeight: 0.64, bow: 0.05, drop: 0.8 },
  ring: { halfWidth: 1.05, halfHeight: 0.9, bow: 0.1, drop: -0.1 },
};

/** Returns 0 at the scar's center and 1 on its rim. `x` and `y` are shoot radii from the base of the bud. */
export function getScarDistance({ shape }: Scar, x: number, y: number): number {
  const { halfWidth, halfHeight, bow, drop } = SCAR_OUTLINES[shape];
  const across = x / halfWidth;
  return Math.hypot(across, (y + drop - bow * Math.min(1.4, Math.abs(across)) ** 1.6) / halfHeight);
}

/** Returns the distance to the nearest bundle trace, in trace radii. */
export function getTraceDistance({ shape, traceCount }: Scar, x: number, y: number): number {
  const { halfWidth, halfHeight, bow, drop } = SCAR_OUTLINES[shape];
  const arc = shape === 'round' ? 5.4 : 2.7;
  const orbit = traceCount === 1 ? 0 : 0.64;
  let distance = Infinity;
  for (let index = 0; index < traceCount; index++) {
    const angle = (index / Math.max(1, traceCount - 1) - 0.5) * arc;
    const across = orbit * Math.sin(angle);
    const traceY =
      -drop + bow * Math.abs(across) ** 1.6 - orbit * Math.cos(angle) * Math.max(0, halfHeight - 0.15);
    distance = Math.min(distance, Math.hypot(x - across * halfWidth, y - traceY));
  }
  return distance / (traceCount > 7 ? 0.055 : 0.085);
}
