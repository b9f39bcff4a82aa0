import { projectY, type Stroke, type Viewport } from './strokes.ts';

// Fractions of the plate. The bottom margin holds the scale bar.
const MARGIN = 0.035;
const BOTTOM = 0.905;
const SCALE_BAR_LEFT = 0.73;
const CLEARANCE = 0.015;
const ROW_COUNT = 48;

/** Staggering two trees must enlarge them by this factor to be worth the loss of a common ground line. */
const MIN_STAGGER_GAIN = 1.04;

/** Extents in metres from a tree's base, overall and for each of `ROW_COUNT` rows from `bottom` to `top`. */
export interface Silhouette {
  left: number;
  right: number;
  bottom: number;
  top: number;
  rows: { left: number; right: number }[];
}

export function measureSilhouette(strokes: Stroke[]): Silhouette {
  let [bottom, top] = [0, 0];
  for (const { end } of strokes) {
    bottom = Math.min(bottom, projectY(end));
    top = Math.max(top, projectY(end));
  }
  const rows = Array.from({ length: ROW_COUNT }, () => ({ left: 0, right: 0 }));
  for (const { start, end, endRadiusM } of strokes) {
    const row = rows[Math.round(((projectY(end) - bottom) / (top - bottom)) * (ROW_COUNT - 1))]!;
    row.left = Math.min(row.left, start[0], end[0] - endRadiusM);
    row.right = Math.max(row.right, end[0] + endRadiusM);
  }
  const left = Math.min(...rows.map((row) => row.left));
  return { left, right: Math.max(...rows.map((row) => row.right)), bottom, top, rows };
}

function arrangeInRow(silhouettes: Silhouette[]): Viewport[] {
  const widthM = silhouettes.reduce((sum, { left, right }) => sum + right - left, 0);
  const top = Math.max(...silhouettes.map((silhouette) => silhouette.top));
  const bottom = Math.min(...silhouettes.map((silhouette) => silhouette.bottom));
  const freeWidth = 1 - 2 * MARGIN - CLEARANCE * (silhouettes.length - 1);
  const pxPerM = Math.min(freeWidth / widthM, (BOTTOM - MARGIN) / (top - bottom));
  const padding = (freeWidth - widthM * pxPerM) / (silhouettes.length + 1);
  const originY = Math.min(BOTTOM + bottom * pxPerM, 0.5 + ((top + bottom) * pxPerM) / 2);
  let x = MARGIN + padding;
  return silhouettes.map(({ left, right }) => {
    const originX = x - left * pxPerM;
    x = originX + right * pxPerM + CLEARANCE + padding;
    return { originX, originY, pxPerM };
  });
}

/** Anchors the first tree at the bottom left corner and the second at the top right. */
function arrangeInCorners(silhouettes: Silhouette[], pxPerM: number): Viewport[] {
  return silhouettes.map(({ left, right, bottom, top }, index) => {
    if (index > 0) return { originX: 1 - MARGIN - right * pxPerM, originY: MARGIN + top * pxPerM, pxPerM };
    const groundY = MARGIN + (right - left) * pxPerM > SCALE_BAR_LEFT ? BOTTOM : 1 - MARGIN;
    return { originX: MARGIN - left * pxPerM, originY: groundY + bottom * pxPerM, pxPerM };
  });
}

function hasOverlap(silhouettes: Silhouette[], viewports: Viewport[]): boolean {
  const [first = [], second = []] = silhouettes.map(({ rows, bottom, top }, treeIndex) => {
    const { originX, originY, pxPerM } = viewports[treeIndex]!;
    return rows.map(({ left, right }, index) => ({
      left: originX + left * pxPerM,
      right: originX + right * pxPerM,
      y: originY - (bottom + ((top - bottom) * index) / (ROW_COUNT - 1)) * pxPerM,
    }));
  });
  return first.some((a) =>
    second.some((b) => Math.abs(a.y - b.y) < CLEARANCE && a.right + CLEARANCE > b.left),
  );
}

/** Returns a viewport for each tree on a plate of side 1, at the largest common scale. */
export function arrangeTrees(silhouettes: Silhouette[]): Viewport[] {
  const row = arrangeInRow(silhouettes);
  if (silhouettes.length !== 2) return row;
  const extentM = Math.max(
    ...silhouettes.flatMap(({ left, right, bottom, top }) => [right - left, top - bottom]),
  );
  for (
    let pxPerM = (BOTTOM - 2 * MARGIN) / extentM;
    pxPerM > row[0]!.pxPerM * MIN_STAGGER_GAIN;
    pxPerM *= 0.99
  ) {
    const viewports = arrangeInCorners(silhouettes, pxPerM);
    if (!hasOverlap(silhouettes, viewports)) return viewports;
  }
  return row;
}
