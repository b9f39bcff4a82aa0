import { createSpecimen as createConiferSpecimen } from '../conifer/specimen.ts';
import { createSpecimen } from '../fruit/specimen.ts';
import type { PlateRenderer } from '../plate.ts';
import { createRandom } from '../random.ts';
import { addFigure, renderPlate, renderWithInset, Scene, type Pose } from '../scene/index.ts';
import { selectBroadleafContent } from './broadleafSeed.ts';
import { selectConiferContent } from './coniferSeed.ts';

/** Each view's preferred side of the views before it: a row, or reading order on a square. */
const VIEW_SIDES = [
  [0, 0],
  [1, 0],
  [-0.4, -1],
  [1, -1],
] as const;

export const renderSeedPlate: PlateRenderer = (request) => {
  const { species, seed, sizePx } = request;
  const random = createRandom(species.id, 'seed', seed);
  const { views, caption, addDetail } =
    species.group === 'conifer'
      ? selectConiferContent(createConiferSpecimen(request, 'conifer seed', 1))
      : selectBroadleafContent(createSpecimen(species.id, random));
  const scene = new Scene();
  views.forEach(([pose, addPart], index) => {
    const tilt: Pose = { rotate: [0, 0, random.sampleJitter(7)] };
    addFigure(scene, (figure) => figure.addGroup(tilt, () => figure.addGroup(pose, () => addPart(figure))), {
      side: VIEW_SIDES[index],
      gap: index === 1 ? 0.13 : 0.07,
    });
  });
  if (!addDetail) return { ...renderPlate(scene, sizePx), caption };
  const detail = new Scene();
  addDetail(detail);
  return { ...renderWithInset(scene, detail, sizePx, 0.46), caption };
};
