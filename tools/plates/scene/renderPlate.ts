import type { PlateArtwork } from '../plate.ts';
import { measureBounds, measureExtent } from './bounds.ts';
import { addFigure, framePlate, type FigureOptions } from './layout.ts';
import { renderScene } from './renderScene.ts';
import type { Scene } from './scene.ts';
import { add, addScaled, type Vec3 } from './vector.ts';

/** Below this magnification a second scale bar costs more space than the enlargement gains. */
const MIN_MAGNIFICATION = 1.35;

/** Fractions of the main subject's extent. */
const BAR_SPACE = { width: 0.2, height: 0.085 };

/** A magnified figure: its factor and the world position of its scale bar. */
interface Inset {
  magnification: number;
  barCenter: Vec3;
}

/** Renders `scene` as large as fits on a square plate, clear of the scale bar. */
export function renderPlate(scene: Scene, sizePx: number, insets: readonly Inset[] = []): PlateArtwork {
  const { center, sizeMm } = framePlate(scene);
  const { pixels, pxPerMm } = renderScene(scene, { sizePx, view: { center, pxPerMm: sizePx / sizeMm } });
  const insetScales = insets.map(({ magnification, barCenter: [x, y] }) => ({
    pxPerMm: pxPerMm * magnification,
    x: 0.5 + (x - center[0]) / sizeMm,
    y: 0.5 - (y - center[1]) / sizeMm,
  }));
  return { pixels, pxPerMm, insetScales };
}

/** Transparent strokes make layout and framing treat the bar's rectangle as occupied. */
function reserveBarSpace(figure: Scene, barCenter: Vec3, extentMm: number): void {
  for (const rise of [0, 0.3, 0.6]) {
    const points = Array.from({ length: 11 }, (_, index) =>
      add(barCenter, [
        (index / 10 - 0.5) * BAR_SPACE.width * extentMm,
        rise * BAR_SPACE.height * extentMm,
        0,
      ]),
    );
    figure.addHair({ points, widthMm: 0, color: [0, 0, 0], opacity: 0 });
  }
}

interface InsetOptions extends FigureOptions {
  magnification: number;
  /** Size of the main subject, which sets the space kept for the scale bar. */
  extentMm: number;
}

/** Moves `detail`, magnified, into the free space of `scene`. Pass the result to `renderPlate`. */
export function addInset(
  scene: Scene,
  detail: Scene,
  { magnification, extentMm, ...options }: InsetOptions,
): Inset {
  const { min, max } = measureBounds(detail);
  const barCenter = addScaled(
    [0, -BAR_SPACE.height * extentMm, 0],
    [(min[0] + max[0]) / 2, min[1], max[2]],
    magnification,
  );
  const buildFigure = (figure: Scene) => {
    figure.mergeScene(detail, [0, 0, 0], magnification);
    reserveBarSpace(figure, barCenter, extentMm);
  };
  return { magnification, barCenter: add(barCenter, addFigure(scene, buildFigure, options)) };
}

/**
 * Moves `detail` into the free space of `scene` and renders the plate. A detail much smaller than
 * `sizeRatio` of the main subject is magnified to that size and gets its own scale bar.
 */
export function renderWithInset(scene: Scene, detail: Scene, sizePx: number, sizeRatio = 0.42): PlateArtwork {
  const extentMm = measureExtent(scene);
  const magnification = (extentMm * sizeRatio) / measureExtent(detail);
  if (magnification < MIN_MAGNIFICATION) {
    addFigure(scene, (figure) => figure.mergeScene(detail, [0, 0, 0]));
    return renderPlate(scene, sizePx);
  }
  return renderPlate(scene, sizePx, [addInset(scene, detail, { magnification, extentMm })]);
}
