import type { PlateRenderer } from '../plate.ts';
import { createRandom } from '../random.ts';
import { renderWithInset, Scene } from '../scene/index.ts';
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
  return renderWithInset(scene, detail, sizePx);
};
