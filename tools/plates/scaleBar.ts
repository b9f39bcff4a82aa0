import type { OverlayOptions } from 'sharp';
import { INK_COLOR, renderLabel } from './label.ts';
import { PAPER_COLOR } from './plate.ts';

const LENGTHS_MM = [10_000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2];
const MIN_LENGTH_MM = 0.1;

export interface ScaleBar {
  lengthPx: number;
  text: string;
}

function formatLength(lengthMm: number): string {
  if (lengthMm >= 1000) return `${lengthMm / 1000} m`;
  return lengthMm >= 10 ? `${lengthMm / 10} cm` : `${lengthMm} mm`;
}

/** Returns the longest round length that fits in `maxLengthPx`. */
export function selectScaleBar(pxPerMm: number, maxLengthPx: number): ScaleBar {
  const lengthMm = LENGTHS_MM.find((candidate) => candidate * pxPerMm <= maxLengthPx) ?? MIN_LENGTH_MM;
  return { lengthPx: lengthMm * pxPerMm, text: formatLength(lengthMm) };
}

interface ScaleBarLayout {
  centerX: number;
  baselineY: number;
  fontSizePx: number;
  /** Adds a paper rectangle, for a bar that lies over the artwork. */
  hasBackground: boolean;
}

export async function createScaleBarOverlays(
  bar: ScaleBar,
  { centerX, baselineY, fontSizePx, hasBackground }: ScaleBarLayout,
): Promise<OverlayOptions[]> {
  const label = await renderLabel(bar.text, fontSizePx);
  const padding = Math.round(fontSizePx * 0.55);
  const tickHeight = fontSizePx * 0.3;
  const lineY = Math.round(padding + label.height + fontSizePx * 0.5);
  const width = Math.ceil(Math.max(bar.lengthPx, label.width)) + 2 * padding;
  const height = lineY + padding;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" rx="${padding / 2}" fill="${PAPER_COLOR}" opacity="${hasBackground ? 0.92 : 0}"/>
    <path d="M${(width - bar.lengthPx) / 2} ${lineY - tickHeight}v${tickHeight}h${bar.lengthPx}v${-tickHeight}"
      fill="none" stroke="${INK_COLOR}" stroke-width="${fontSizePx * 0.09}"/></svg>`;
  const top = Math.round(baselineY - lineY);
  return [
    { input: Buffer.from(svg), left: Math.round(centerX - width / 2), top },
    { input: label.png, left: Math.round(centerX - label.width / 2), top: top + padding },
  ];
}
