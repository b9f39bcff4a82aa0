import { getPartTraits, type FlowerTraits } from '@leafmark/domain/traits';
import { describePosition } from '../captions.ts';
import { clamp } from '../interpolation.ts';
import type { PlateRenderer, PlateRequest } from '../plate.ts';
import { createRandom } from '../random.ts';
import { addFigure, measureExtent, Scene } from '../scene/index.ts';
import { createTwigContext } from '../twig/context.ts';
import { renderFigures } from '../twig/figures.ts';
import { createFoliage } from '../twig/foliage.ts';
import { addRosette } from '../twig/rosette.ts';
import { createDetailFigures } from './details.ts';
import { addInflorescence, addSpray, getExtent } from './spray.ts';
import type { SprayLeaves } from './sprayLeaves.ts';

/** The natural range of leaf size at each stage, as fractions of a typical summer leaf. */
const LEAF_SIZE_RATIOS = { unfolding: [0.16, 0.55], young: [0.42, 0.78], mature: [0.48, 0.9] } as const;

function createSprayLeaves(
  { species, seed, sizePx }: PlateRequest,
  flower: FlowerTraits,
): SprayLeaves | undefined {
  if (flower.foliage === 'absent') return undefined;
  const isUnfolding = flower.foliage === 'unfolding';
  const foliage = createFoliage(
    species.id,
    seed,
    sizePx * (isUnfolding ? 0.45 : 0.65),
    flower.youngLeafColor,
  );
  const primary = flower.inflorescences[0]!;
  const targetMm = getExtent(primary) * (isUnfolding ? 0.72 : 1.15) * (primary.type === 'catkin' ? 0.72 : 1);
  const [minRatio, maxRatio] = LEAF_SIZE_RATIOS[flower.foliage];
  const { texture, bladeMm, petioleMm } = foliage;
  const leafMm = Math.max(bladeMm + petioleMm * 0.5, (texture.width / texture.pxPerMm) * 1.3);
  return {
    foliage,
    isUnfolding,
    isSmall: leafMm < 85,
    sizeRatio: clamp(targetMm / leafMm, minRatio, maxRatio),
  };
}

function describeSpray(flower: FlowerTraits): string {
  const sexes = [...new Set(flower.inflorescences.map(({ sex }) => sex))];
  return sexes.includes('bisexual') ? 'A shoot in flower.' : `A shoot with ${sexes.join(' and ')} flowers.`;
}

/** A flowering spray, or one of each sex, with magnified florets. */
export const renderFlowerPlate: PlateRenderer = (request) => {
  const { species, seed, sizePx } = request;
  const flower = getPartTraits(species.id, 'flower');
  const context = createTwigContext(new Scene(), species.id, createRandom(species.id, 'flower', seed));
  const leaves = createSprayLeaves(request, flower);
  let sprayCaption = describeSpray(flower);
  if (leaves && context.twig.petiole.base === 'sheathing') {
    const panicle = flower.inflorescences[0]!;
    addRosette(context, leaves.foliage, 20);
    addInflorescence(context, panicle, { position: [0, 0, 0], direction: [0.1, 1, 0.7] }, getExtent(panicle));
  } else if (flower.sexuality === 'dioecious' && flower.inflorescences.length > 1) {
    const sprays = flower.inflorescences.map((inflorescence) => {
      const [x] = addFigure(
        context.scene,
        (scene) => addSpray({ ...context, scene }, [inflorescence], leaves, true),
        {
          side: [2, inflorescence.posture === 'pendent' ? -0.8 : 0],
          gap: 0.07,
        },
      );
      return { sex: inflorescence.sex, x };
    });
    const sexes = sprays.toSorted((a, b) => a.x - b.x).map(({ sex }) => sex);
    sprayCaption = `Shoots from a ${sexes.join(' tree and, to its right, a ')} tree.`;
  } else {
    addSpray(context, flower.inflorescences, leaves, false);
  }
  const sprayMm = measureExtent(context.scene);
  const details = createDetailFigures(context, flower, sprayMm);
  const artwork = renderFigures(context.scene, details, sizePx);
  const sentences = details.map(
    ({ description }, index) =>
      `${describePosition(artwork.insetScales![index]!)}, close up: ${description}.`,
  );
  return { ...artwork, caption: [sprayCaption, ...sentences].join(' ') };
};
