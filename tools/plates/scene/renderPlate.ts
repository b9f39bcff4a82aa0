import type { PlateArtwork } from '../plate.ts';
import { measureBounds, measureExtent } from './bounds.ts';
import { addFigure, framePlate } from './layout.ts';
import { renderScene } from './renderScene.ts';
import type { Scene } from './scene.ts';
import { add, type Vec3 } from './vector.ts';

/** Below this magnification a second scale bar costs more space than the enlargement gains. */
const MIN_MAGNIFICATION = 1.35;

/** Fractions of the main subject's extent. */
const BAR_SPACE = { width: 0.2, height: 0.085 };

function renderFrame(
  scene: Scene,
  { center, sizeMm }: ReturnType<typeof framePlate>,
  sizePx: number,
): PlateArtwork {
  return renderScene(scene, { sizePx, view: { center, pxPerMm: sizePx / sizeMm } });
}

/** Renders `scene` as large as fits on a square plate, clear of the scale bar. */
export function renderPlate(scene: Scene, sizePx: number): PlateArtwork {
  return renderFrame(scene, framePlate(scene), sizePx);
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
  const { min, max } = measureBounds(detail);
  const barCenter: Vec3 = [
    ((min[0] + max[0]) / 2) * magnification,
    min[1] * magnification - BAR_SPACE.height * extentMm,
    max[2] * magnification,
  ];
  const offset = addFigure(scene, (figure) => {
    figure.mergeScene(detail, [0, 0, 0], magnification);
    reserveBarSpace(figure, barCenter, extentMm);
  });
  const frame = framePlate(scene);
  const artwork = renderFrame(scene, frame, sizePx);
  const [x, y] = add(barCenter, offset);
  const inset = {
    pxPerMm: artwork.pxPerMm * magnification,
    x: 0.5 + (x - frame.center[0]) / frame.sizeMm,
    y: 0.5 - (y - frame.center[1]) / frame.sizeMm,
  };
  return { ...artwork, insetScales: [inset] };
}
