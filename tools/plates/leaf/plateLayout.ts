import { createCanvas } from '@napi-rs/canvas';
import { fillPolygon, strokePolylines } from './canvasPaths.ts';
import { getBladeOutlines, getSilhouette } from './leafModel.ts';
import type { PlateContent, PlateFigure } from './plateFigures.ts';
import { getBounds, ORIGIN, transformPoints, type Placement } from './polyline.ts';

/** A figure placed in the unit square, y up; its `scale` is plate widths per millimetre. */
type PlacedFigure = PlateFigure & Placement;

const MARGIN = 0.04;
const SCALE_BAR_MARGIN = 0.105;
const MASK_SIZE_PX = 96;

function measureArea(figures: PlacedFigure[]): number {
  const context = createCanvas(MASK_SIZE_PX, MASK_SIZE_PX).getContext('2d');
  context.scale(MASK_SIZE_PX, MASK_SIZE_PX);
  for (const figure of figures) {
    const outlines = getBladeOutlines(figure.model).map((outline) => transformPoints(outline, figure));
    for (const outline of outlines) fillPolygon(context, outline, '#fff');
    // The stroke keeps a gap between figures that must not overlap.
    strokePolylines(context, outlines, 0.025, '#fff');
  }
  const { data } = context.getImageData(0, 0, MASK_SIZE_PX, MASK_SIZE_PX);
  return data.reduce((area, value, index) => (index % 4 === 3 && value > 127 ? area + 1 : area), 0);
}

function measureOverlap(figures: PlacedFigure[]): number {
  const [mainArea, ...otherAreas] = figures.map((figure) => measureArea([figure]));
  const otherArea = otherAreas.reduce((sum, area) => sum + area, 0);
  return otherArea && (mainArea! + otherArea - measureArea(figures)) / otherArea;
}

/** Aligns the figures at the largest common scale that keeps their overlap within `maxOverlap`. */
export function layOutFigures({ figures, maxOverlap }: PlateContent): PlacedFigure[] {
  const boxes = figures.map((figure) =>
    getBounds(transformPoints(getSilhouette(figure.model), { ...figure, origin: ORIGIN })),
  );
  const bottom = figures.length > 1 || figures[0]!.heading > 0.5 ? SCALE_BAR_MARGIN : MARGIN * 2;
  const [maxWidth, maxHeight] = [1 - 2 * MARGIN, 1 - MARGIN - bottom];
  let scale = Math.min(...boxes.flatMap(({ width, height }) => [maxWidth / width, maxHeight / height]));
  for (; ; scale *= 0.975) {
    const width = Math.min(
      maxWidth,
      boxes.reduce((sum, box) => sum + box.width * scale + MARGIN, -MARGIN),
    );
    const height = Math.min(
      maxHeight,
      boxes.reduce((sum, box) => sum + box.height * scale, 0),
    );
    const placed = figures.map((figure, index) => {
      const box = boxes[index]!;
      const origin = {
        x: (1 - width) / 2 + (width - box.width * scale) * figure.alignment.x - box.minX * scale,
        y:
          bottom +
          (maxHeight - height) / 2 +
          (height - box.height * scale) * figure.alignment.y -
          box.minY * scale,
      };
      return { ...figure, origin, scale: figure.scale * scale };
    });
    if (measureOverlap(placed) <= maxOverlap) return placed;
  }
}
