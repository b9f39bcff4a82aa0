import { getPartTraits, type FlowerTraits } from '@leafmark/domain/traits';
import { clamp } from '../interpolation.ts';
import type { PlateRenderer, PlateRequest } from '../plate.ts';
import { createRandom } from '../random.ts';
import { addFigure, measureBounds, Scene } from '../scene/index.ts';
import { createTwigContext } from '../twig/context.ts';
import { renderFigures } from '../twig/figures.ts';
import { createFoliage } from '../twig/foliage.ts';
import { addRosette } from '../twig/rosette.ts';
import { createDetailFigures } from './details.ts';
import { addInflorescence, addSpray, getExtent } from './spray.ts';
import type { SprayLeaves } from './sprayLeaves.ts';

/** The natural range of leaf size at each stage, as fractions of a typical summer leaf. */
const LEAF_SIZE_RATIOS = { unfolding: [0.16, 0.42], young: [0.36, 0.7], mature: [0.48, 0.9] } as const;

function createSprayLeaves(
  { species, seed, sizePx }: PlateRequest,
  flower: FlowerTraits,
): SprayLeaves | undefined {
  if (flower.foliage === 'absent') return undefined;
  const isUnfolding = flower.foliage === 'unfolding';
  const foliage = createFoliage(species.id, seed, sizePx * (isUnfolding ? 0.35 : 0.5), flower.youngLeafColor);
  const targetMm = getExtent(flower.inflorescences[0]!) * (isUnfolding ? 0.62 : 1);
  const [minRatio, maxRatio] = LEAF_SIZE_RATIOS[flower.foliage];
  const { texture, bladeMm, petioleMm } = foliage;
  const leafMm = Math.max(bladeMm + petioleMm * 0.5, (texture.width / texture.pxPerMm) * 1.3);
  return {
    foliage,
    isUnfolding,
    isSmall: leafMm < 110,
    sizeRatio: clamp(targetMm / leafMm, minRatio, maxRatio),
  };
}

/** A flowering spray, or one of each sex, with magnified florets. */
export const renderFlowerPlate: PlateRenderer = (request) => {
  const { species, seed, sizePx } = request;
  const flower = getPartTraits(species.id, 'flower');
  const context = createTwigContext(new Scene(), species.id, createRandom(species.id, 'flower', seed));
  const leaves = createSprayLeaves(request, flower);
  if (leaves && context.twig.petiole.base === 'sheathing') {
    const panicle = flower.inflorescences[0]!;
    addRosette(context, leaves.foliage, 20);
    addInflorescence(context, panicle, { position: [0, 0, 0], direction: [0.1, 1, 0.7] }, getExtent(panicle));
  } else if (flower.sexuality === 'dioecious' && flower.inflorescences.length > 1) {
    for (const inflorescence of flower.inflorescences) {
      addFigure(context.scene, (scene) => addSpray({ ...context, scene }, [inflorescence], leaves, true), {
        side: [1.4, 0],
      });
    }
  } else {
    addSpray(context, flower.inflorescences, leaves, false);
  }
  const { min, max } = measureBounds(context.scene);
  const sprayMm = Math.max(max[0] - min[0], max[1] - min[1]);
  return renderFigures(context.scene, createDetailFigures(context, flower, sprayMm), sizePx);
};
