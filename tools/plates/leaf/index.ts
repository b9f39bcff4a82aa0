import { getPartTraits } from '@leafmark/domain/traits';
import { createCanvas } from '@napi-rs/canvas';
import sharp from 'sharp';
import { parseHexColor } from '../color.ts';
import type { PlateRenderer } from '../plate.ts';
import { createRandom } from '../random.ts';
import { applyPlacement } from './canvasPaths.ts';
import { drawLeaf } from './drawLeaf.ts';
import { getSilhouette } from './leafModel.ts';
import { arrangeFigures } from './plateLayout.ts';
import { getBounds, transformPoints } from './polyline.ts';

const SUPERSAMPLING = 1.4;
const FILL_FRACTION = 0.9;

export const renderLeafPlate: PlateRenderer = async ({ species, seed, sizePx }) => {
  const traits = getPartTraits(species.id, 'leaf');
  const random = createRandom(species.id, 'leaf', seed);
  const figures = arrangeFigures({ speciesId: species.id, traits, variation: 1, random });
  const bounds = getBounds(figures.flatMap((figure) => transformPoints(getSilhouette(figure.model), figure)));
  const plateMm = Math.max(bounds.width, bounds.height) / FILL_FRACTION;

  const canvasPx = Math.round(sizePx * SUPERSAMPLING);
  const context = createCanvas(canvasPx, canvasPx).getContext('2d');
  context.translate(canvasPx / 2, canvasPx * 0.49);
  context.scale(canvasPx / plateMm, -canvasPx / plateMm);
  context.translate(-bounds.minX - bounds.width / 2, -bounds.minY - bounds.height / 2);
  for (const figure of figures) {
    const { model, face } = figure;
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
  const pixels = await sharp(data, { raw: { width: canvasPx, height: canvasPx, channels: 4 } })
    .resize(sizePx)
    .raw()
    .toBuffer();
  return { pixels, pxPerMm: sizePx / plateMm };
};
