import type { InsetScale } from './plate.ts';

/** Names the part of the plate that holds an inset, whose scale bar is just below it. */
export function describePosition({ x, y }: InsetScale): string {
  const row = y < 0.45 ? 'Top' : y < 0.72 ? 'Middle' : 'Bottom';
  return x < 0.4 ? `${row} left` : x > 0.6 ? `${row} right` : row;
}
