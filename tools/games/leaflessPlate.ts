import { addCone } from '../plates/conifer/cone.ts';
import { createConeSpec } from '../plates/conifer/conePlate.ts';
import { createSpecimen as createConiferSpecimen } from '../plates/conifer/specimen.ts';
import { addCluster } from '../plates/fruit/cluster.ts';
import { createFruitModel } from '../plates/fruit/models.ts';
import { createSpecimen as createFruitSpecimen } from '../plates/fruit/specimen.ts';
import type { PlateArtwork, PlateRequest } from '../plates/plate.ts';
import { createRandom } from '../plates/random.ts';
import { addFigure, getDirection, renderPlate, renderWithInset, Scene } from '../plates/scene/index.ts';

/** The peduncle's angle from vertical, in degrees. */
const PEDUNCLE_ANGLES = { pendent: 150, spreading: 50, erect: 12 };
const DETAIL_SIZE_RATIO = 0.55;

function renderFruit({ species, seed, sizePx }: PlateRequest): PlateArtwork {
  const specimen = createFruitSpecimen(species.id, createRandom(species.id, 'fruit', seed));
  const model = createFruitModel(specimen);
  const scene = new Scene();
  const detail = new Scene();
  const direction = getDirection(PEDUNCLE_ANGLES[specimen.fruit.cluster.carriage], 90);
  addCluster(scene, specimen, model, { origin: [0, 0, 0], direction, obstacles: [] });
  model.addDetail(detail);
  return renderWithInset(scene, detail, sizePx, DETAIL_SIZE_RATIO);
}

function renderCones(request: PlateRequest): PlateArtwork {
  const specimen = createConiferSpecimen(request, 'cone', 2);
  const { form, carriage } = specimen.traits.cone;
  // A fleshy cone is recognised by its apex, so that faces the viewer.
  const isFleshy = form === 'aril' || form === 'berry';
  const uprightDegrees = carriage === 'pendent' && !isFleshy ? 180 : 0;
  const addTiltedCone = (scene: Scene, tiltDegrees: number, isRipe: boolean) =>
    scene.addGroup({ rotate: [isFleshy ? 58 : 18, 0, uprightDegrees + tiltDegrees] }, () =>
      addCone({ ...specimen, scene }, createConeSpec(specimen, isRipe)),
    );
  addTiltedCone(specimen.scene, 12, true);
  addFigure(specimen.scene, (scene) => addTiltedCone(scene, -14, false));
  return renderPlate(specimen.scene, request.sizePx);
}

/** The guide's fruit and cone plates include foliage, which would reveal the answer in "Match the part". */
export function renderLeaflessPlate(request: PlateRequest): PlateArtwork {
  return request.species.group === 'conifer' ? renderCones(request) : renderFruit(request);
}
