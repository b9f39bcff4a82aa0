import type { PlateRenderer } from '../plate.ts';
import { createRandom } from '../random.ts';
import { measureBounds, renderWithInset, Scene } from '../scene/index.ts';
import { describeFruitPlate } from './caption.ts';
import { createFruitModel } from './models.ts';
import { createSpecimen } from './specimen.ts';
import { addSprig } from './sprig.ts';

export const renderFruitPlate: PlateRenderer = ({ species, seed, sizePx }) => {
  const specimen = createSpecimen(species.id, createRandom(species.id, 'fruit', seed));
  const model = createFruitModel(specimen);
  const scene = new Scene();
  const detail = new Scene();
  addSprig(scene, specimen, model, sizePx);
  model.addDetail(detail);
  const { min, max } = measureBounds(detail);
  const aspectRatio = (max[0] - min[0]) / (max[1] - min[1]);
  // A slender detail is drawn longer, so that every detail has about the same visual weight.
  const sizeRatio = Math.min(0.68, 0.48 * Math.max(aspectRatio, 1 / aspectRatio) ** 0.3);
  return {
    ...renderWithInset(scene, detail, sizePx, sizeRatio),
    caption: describeFruitPlate(specimen.fruit),
  };
};
