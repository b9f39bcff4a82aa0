import type { PlateArtwork } from '../plate.ts';
import { addInset, measureBounds, measureExtent, renderPlate, Scene, type Vec3 } from '../scene/index.ts';

/** A figure drawn beside the main one at a scale of its own. */
export interface ScaledFigure {
  buildFigure: (scene: Scene) => void;
  /** Greatest [width, height], as fractions of the main figure's longer side. */
  maxSize: readonly [number, number];
  side: readonly [number, number];
}

/**
 * Marks the lower right corner as occupied, so that the main scale bar goes on the left and is not read as an
 * inset's. A matching mark at the upper left keeps the subject centered.
 */
function reserveRightCorner(scene: Scene): void {
  const { min, max } = measureBounds(scene);
  const [centerX, halfExtentMm] = [(min[0] + max[0]) / 2, measureExtent(scene) / 2];
  const points: Vec3[] = [
    [centerX - halfExtentMm, max[1], max[2]],
    [centerX + halfExtentMm, min[1], max[2]],
  ];
  scene.addHair({ points, widthMm: 0, color: [0, 0, 0], opacity: 0 });
}

export function renderFigures(scene: Scene, figures: readonly ScaledFigure[], sizePx: number): PlateArtwork {
  const extentMm = measureExtent(scene);
  const insets = figures.map(({ buildFigure, maxSize, side }) => {
    const detail = new Scene();
    buildFigure(detail);
    const { min, max } = measureBounds(detail);
    const magnification = extentMm * Math.min(maxSize[0] / (max[0] - min[0]), maxSize[1] / (max[1] - min[1]));
    return addInset(scene, detail, { magnification, extentMm, side, gap: 0.045 });
  });
  reserveRightCorner(scene);
  return renderPlate(scene, sizePx, insets);
}
