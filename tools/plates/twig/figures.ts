import type { PlateArtwork } from '../plate.ts';
import { addFigure, measureBounds, renderScene, Scene, type Vec3 } from '../scene/index.ts';

/** A figure drawn beside the main one at a scale of its own. */
export interface ScaledFigure {
  build: (scene: Scene) => void;
  /** Greatest [width, height], as fractions of the main figure's longer side. */
  maxSize: readonly [number, number];
  side: readonly [number, number];
}

// Fractions of the plate. The bottom margin is kept for the main scale bar.
const FRAME = { width: 0.91, height: 0.86, centerY: 0.47 };

function measureSize(scene: Scene): [number, number] {
  const { min, max } = measureBounds(scene);
  return [max[0] - min[0], max[1] - min[1]];
}

/** Packs `figure` into `scene` and returns the position of its scale bar. */
function addScaledFigure(
  scene: Scene,
  { build, maxSize, side }: ScaledFigure,
  mainMm: number,
  magnification: number,
): Vec3 {
  addFigure(
    scene,
    (figure) => {
      figure.addGroup({ scale: magnification }, () => build(figure));
      const { min, max } = measureBounds(figure);
      // An invisible stroke reserves room for the bar and its label, and moves with the figure.
      const offsets = [
        [0, -0.085],
        [-0.08, -0.085],
        [-0.04, -0.04],
        [0.04, -0.04],
        [0.08, -0.085],
      ] as const;
      const points = offsets.map(([x, y]): Vec3 => [
        (min[0] + max[0]) / 2 + x * mainMm,
        min[1] + y * mainMm,
        max[2],
      ]);
      figure.addHair({ points, widthMm: 0, color: [0, 0, 0], opacity: 0 });
    },
    { side, gap: Math.min(...maxSize) < 0.5 ? 0.04 : 0.06 },
  );
  return scene.hairs.at(-1)!.points[0]!;
}

export function renderFigures(scene: Scene, figures: readonly ScaledFigure[], sizePx: number): PlateArtwork {
  const mainMm = Math.max(...measureSize(scene));
  const bars = figures.map((figure) => {
    const draft = new Scene();
    figure.build(draft);
    const [widthMm, heightMm] = measureSize(draft);
    const magnification = mainMm * Math.min(figure.maxSize[0] / widthMm, figure.maxSize[1] / heightMm);
    return { magnification, position: addScaledFigure(scene, figure, mainMm, magnification) };
  });
  const { min, max } = measureBounds(scene);
  const plateMm = Math.max((max[0] - min[0]) / FRAME.width, (max[1] - min[1]) / FRAME.height);
  const center = [(min[0] + max[0]) / 2, (min[1] + max[1]) / 2 + (FRAME.centerY - 0.5) * plateMm] as const;
  const pxPerMm = sizePx / plateMm;
  return {
    ...renderScene(scene, { sizePx, view: { center, pxPerMm } }),
    insetScales: bars.map(({ magnification, position }) => ({
      pxPerMm: pxPerMm * magnification,
      x: 0.5 + (position[0] - center[0]) / plateMm,
      y: 0.5 - (position[1] - center[1]) / plateMm,
    })),
  };
}
