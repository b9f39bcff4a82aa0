import type { TwigTraits } from '@leafmark/domain/traits';
import type { PlateRenderer } from '../plate.ts';
import { createRandom } from '../random.ts';
import { Scene } from '../scene/index.ts';
import { createTwigContext } from './context.ts';
import { renderFigures, type ScaledFigure } from './figures.ts';
import { createFoliage } from './foliage.ts';
import { addGlandDetail, addLeafyNode, addNodeDetail } from './petiole.ts';
import { addRosette } from './rosette.ts';
import { addWinterTwig } from './winterTwig.ts';

/** Beside a longer leaf, the node is too small to make out unless it is magnified. */
const LARGE_LEAF_MM = 240;

function describeDetail({ petiole, diagnosticHair }: TwigTraits): string {
  if (petiole.glands) return 'the glands at the top of the stalk';
  if (petiole.base === 'hollow') return 'the hollow base of the stalk, lifted off the bud that it hides';
  return diagnosticHair ? 'the hairs on the stalk and shoot' : 'where the stalk joins the shoot';
}

/** The winter twig, beside a summer node with its petiole and leaf. */
export const renderTwigPlate: PlateRenderer = ({ species, seed, sizePx }) => {
  const context = createTwigContext(new Scene(), species.id, createRandom(species.id, 'petiole', seed));
  const { petiole, diagnosticHair } = context.twig;
  context.emphasizesHair = diagnosticHair;
  const foliage = createFoliage(species.id, seed, sizePx * (petiole.glands ? 1.3 : 0.8));
  if (petiole.base === 'sheathing') {
    addRosette(context, foliage, 2);
    return {
      ...renderFigures(context.scene, [], sizePx),
      caption: 'The top of a stem, with the leaf bases that clasp it.',
    };
  }
  addWinterTwig(context, [0.04, 1, 0]);
  const figures: ScaledFigure[] = [
    {
      buildFigure: (scene) => addLeafyNode({ ...context, scene }, foliage),
      maxSize: [0.68, 0.88],
      side: [1.2, 0],
    },
  ];
  let caption = 'Left: a twig in winter, with its buds. Right: a leaf on its stalk.';
  if (
    diagnosticHair ||
    petiole.glands ||
    petiole.base === 'hollow' ||
    foliage.bladeMm + foliage.petioleMm > LARGE_LEAF_MM
  ) {
    caption += ` Close up: ${describeDetail(context.twig)}.`;
    const addDetail = petiole.glands ? addGlandDetail : addNodeDetail;
    figures.push({
      buildFigure: (scene) => addDetail({ ...context, scene }, foliage),
      maxSize: [0.3, 0.28],
      side: [1.2, -0.8],
    });
  }
  return { ...renderFigures(context.scene, figures, sizePx), caption };
};
