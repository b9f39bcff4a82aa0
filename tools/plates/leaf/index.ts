import { getPartTraits, type LeafTraits } from '@leafmark/domain/traits';
import { createCanvas } from '@napi-rs/canvas';
import sharp from 'sharp';
import { parseHexColor } from '../color.ts';
import { getMidpoint } from '../interpolation.ts';
import type { PlateRenderer } from '../plate.ts';
import { createRandom } from '../random.ts';
import { applyPlacement } from './canvasPaths.ts';
import { drawLeaf } from './drawLeaf.ts';
import { selectPlateContent } from './plateFigures.ts';
import { layOutFigures } from './plateLayout.ts';

/** Blades are resampled when they are rotated into position, which would soften the finest veins. */
const SUPERSAMPLING = 1.4;
const INSET_BAR_POSITION = { x: 0.8, y: 0.955 };

/** A long petiole is drawn at the short end of its range, which leaves more of the plate to the blade. */
function shortenPetiole(traits: LeafTraits): LeafTraits {
  const { lengthMm } = traits.petiole;
  if (lengthMm[1] < traits.lengthMm[1] * 0.4) return traits;
  return { ...traits, petiole: { ...traits.petiole, lengthMm: [lengthMm[0], getMidpoint(lengthMm)] } };
}

export const renderLeafPlate: PlateRenderer = async ({ species, seed, sizePx }) => {
  const random = createRandom(species.id, 'leaf', seed);
  const specimen = {
    speciesId: species.id,
    traits: shortenPetiole(getPartTraits(species.id, 'leaf')),
    variation: 1,
    random,
    hasHairyPetiole: getPartTraits(species.id, 'twig').diagnosticHair,
  };
  const content = selectPlateContent(specimen);
  const figures = layOutFigures(content);

  const canvasPx = Math.round(sizePx * SUPERSAMPLING);
  const context = createCanvas(canvasPx, canvasPx).getContext('2d');
  context.setTransform(canvasPx, 0, 0, -canvasPx, 0, canvasPx);
  for (const figure of figures.toReversed()) {
    const { model, traits, face } = figure;
    context.save();
    applyPlacement(context, figure);
    drawLeaf(context, model, {
      traits,
      face,
      color: parseHexColor(traits.colors[face]),
      contourOpacity: 0.7,
      damage: 0,
      random,
    });
    context.restore();
  }
  const { data } = context.getImageData(0, 0, canvasPx, canvasPx);
  return {
    pixels: await sharp(data, { raw: { width: canvasPx, height: canvasPx, channels: 4 } })
      .resize(sizePx)
      .raw()
      .toBuffer(),
    caption: content.caption,
    pxPerMm: sizePx * figures[0]!.scale,
    insetScales: figures
      .filter(({ isInset }) => isInset)
      .map(({ scale }) => ({ pxPerMm: sizePx * scale, ...INSET_BAR_POSITION })),
  };
};
