import type { PlateArtwork } from '../plate.ts';
import {
  add,
  addFigure,
  measureBounds,
  measureExtent,
  renderScene,
  scale,
  Scene,
  type Vec3,
} from '../scene/index.ts';

/** A figure drawn beside the main one at a scale of its own. */
export interface ScaledFigure {
  build: (scene: Scene) => void;
  /** Greatest [width, height], as fractions of the main figure's longer side. */
  maxSize: readonly [number, number];
  side: readonly [number, number];
}

// Fractions of the plate. With the whole bottom margin clear, the main scale bar is always on the left.
const FRAME = { width: 0.91, height: 0.86, centerY: 0.47 };

function addScaledFigure(scene: Scene, { build, maxSize, side }: ScaledFigure, extentMm: number) {
  const detail = new Scene();
  build(detail);
  const { min, max } = measureBounds(detail);
  const magnification = extentMm * Math.min(maxSize[0] / (max[0] - min[0]), maxSize[1] / (max[1] - min[1]));
  const barCenter = add(scale([(min[0] + max[0]) / 2, min[1], max[2]], magnification), [
    0,
    -0.08 * extentMm,
    0,
  ]);
  const barPoints = Array.from({ length: 19 }, (_, index): Vec3 =>
    add(barCenter, scale([(index - 9) * 0.01, (index % 2) * 0.04, 0], extentMm)),
  );
  const offset = addFigure(
    scene,
    (figure) => {
      figure.mergeScene(detail, [0, 0, 0], magnification);
      figure.addHair({ points: barPoints, widthMm: 0, color: [0, 0, 0], opacity: 0 });
    },
    { side, gap: 0.045 },
  );
  return { magnification, barCenter: add(barCenter, offset) };
}

export function renderFigures(scene: Scene, figures: readonly ScaledFigure[], sizePx: number): PlateArtwork {
  const extentMm = measureExtent(scene);
  const insets = figures.map((figure) => addScaledFigure(scene, figure, extentMm));
  const { min, max } = measureBounds(scene);
  const plateMm = Math.max((max[0] - min[0]) / FRAME.width, (max[1] - min[1]) / FRAME.height);
  const center = [(min[0] + max[0]) / 2, (min[1] + max[1]) / 2 + (FRAME.centerY - 0.5) * plateMm] as const;
  const pxPerMm = sizePx / plateMm;
  return {
    ...renderScene(scene, { sizePx, view: { center, pxPerMm } }),
    insetScales: insets.map(({ magnification, barCenter }) => ({
      pxPerMm: pxPerMm * magnification,
      x: 0.5 + (barCenter[0] - center[0]) / plateMm,
      y: 0.5 - (barCenter[1] - center[1]) / plateMm,
    })),
  };
}
