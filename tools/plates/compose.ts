import sharp, { type Sharp } from 'sharp';
import { PAPER_COLOR, type PlateArtwork } from './plate.ts';
import { createScaleBarOverlays, selectScaleBar } from './scaleBar.ts';

// Fractions of the plate's size.
const BAR_MARGIN = 0.04;
const BAR_HEIGHT = 0.05;
const MAX_BAR_LENGTH = 0.22;
const MAX_INSET_BAR_LENGTH = 0.14;

/** Returns the mean alpha, in [0, 1], under a bar on the bottom margin. */
function measureBarCoverage(
  { pixels }: PlateArtwork,
  sizePx: number,
  centerX: number,
  lengthPx: number,
): number {
  let alphaSum = 0;
  let pixelCount = 0;
  for (let y = Math.floor(sizePx * (1 - BAR_MARGIN - BAR_HEIGHT)); y < sizePx * (1 - BAR_MARGIN); y++) {
    for (let x = Math.floor(centerX - lengthPx / 2); x < centerX + lengthPx / 2; x++) {
      alphaSum += pixels[(y * sizePx + x) * 4 + 3]!;
      pixelCount++;
    }
  }
  return alphaSum / 255 / pixelCount;
}

/** Returns the cost of a bar at `centerX`, a plate fraction, that lies near the bar of an inset. */
function getInsetPenalty({ insetScales = [] }: PlateArtwork, centerX: number): number {
  return insetScales
    .filter(({ x, y }) => y > 0.8 && Math.abs(x - centerX) < MAX_BAR_LENGTH)
    .reduce((penalty, { y }) => penalty + (y > 1 - BAR_MARGIN - 1.4 * BAR_HEIGHT ? 1 : 0.015), 0);
}

function createMainBarOverlays(artwork: PlateArtwork, sizePx: number) {
  const bar = selectScaleBar(artwork.pxPerMm, sizePx * MAX_BAR_LENGTH);
  const leftX = sizePx * BAR_MARGIN + bar.lengthPx / 2;
  const rightX = sizePx - leftX;
  const leftCoverage = measureBarCoverage(artwork, sizePx, leftX, bar.lengthPx);
  const rightCoverage = measureBarCoverage(artwork, sizePx, rightX, bar.lengthPx);
  const leftCost = leftCoverage + getInsetPenalty(artwork, leftX / sizePx);
  const rightCost = rightCoverage + getInsetPenalty(artwork, rightX / sizePx);
  return createScaleBarOverlays(bar, {
    centerX: rightCost < leftCost ? rightX : leftX,
    baselineY: sizePx * (1 - BAR_MARGIN),
    fontSizePx: sizePx * 0.028,
    hasBackground: Math.min(leftCoverage, rightCoverage) > 0.02,
  });
}

/** Puts the artwork on paper and adds its scale bars. */
export async function composePlate(artwork: PlateArtwork, sizePx: number): Promise<Sharp> {
  const overlays = await createMainBarOverlays(artwork, sizePx);
  for (const inset of artwork.insetScales ?? []) {
    overlays.push(
      ...(await createScaleBarOverlays(selectScaleBar(inset.pxPerMm, sizePx * MAX_INSET_BAR_LENGTH), {
        centerX: inset.x * sizePx,
        baselineY: inset.y * sizePx,
        fontSizePx: sizePx * 0.024,
        hasBackground: false,
      })),
    );
  }
  const raw = { width: sizePx, height: sizePx, channels: 4 } as const;
  // sharp resizes before it composites, so the result is rasterized before callers resize it.
  const pixels = await sharp({ create: { ...raw, background: PAPER_COLOR } })
    .composite([{ input: Buffer.from(artwork.pixels), raw }, ...overlays])
    .raw()
    .toBuffer();
  return sharp(pixels, { raw }).removeAlpha();
}
