import { getPartTraits } from '@leafmark/domain/traits';
import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { parseHexColor } from '../color.ts';
import { createRandom } from '../random.ts';
import type { LeafAppearance, LeafFace } from './bladeRaster.ts';
import { createLeaf } from './createLeaf.ts';
import { drawLeaf } from './drawLeaf.ts';
import { getSilhouette, type LeafModel } from './leafModel.ts';
import { getBounds, type Point } from './polyline.ts';

/** One lit leaf on a transparent background, apex up. */
interface LeafSprite {
  canvas: Canvas;
  pxPerMm: number;
  /** The pixel where the petiole meets the blade or the lowest leaflets. */
  base: Point;
}

interface LeafTextureRequest {
  speciesId: string;
  seed: number;
  /** Length of the texture's longer side. */
  sizePx: number;
  face?: LeafFace;
  hasPetiole?: boolean;
}

export interface LeafTexture extends Omit<LeafSprite, 'canvas'> {
  /** sRGB RGBA bytes with straight alpha; the apex is in the first rows. */
  pixels: Uint8ClampedArray;
  width: number;
  height: number;
}

export function renderLeafSprite(model: LeafModel, sizePx: number, appearance: LeafAppearance): LeafSprite {
  const silhouette = getSilhouette(model);
  // Mirroring the silhouette centres the base, so that the midrib can be mapped to u = 0.5.
  const mirrored = [...silhouette, ...silhouette.map(({ x, y }) => ({ x: -x, y }))];
  const bounds = getBounds(mirrored, getBounds(silhouette).height * 0.012);
  const pxPerMm = sizePx / Math.max(bounds.width, bounds.height);
  const canvas = createCanvas(Math.round(bounds.width * pxPerMm), Math.round(bounds.height * pxPerMm));
  const base = { x: canvas.width / 2, y: canvas.height + bounds.minY * pxPerMm };
  const context = canvas.getContext('2d');
  context.setTransform(pxPerMm, 0, 0, -pxPerMm, base.x, base.y);
  drawLeaf(context, model, appearance);
  return { canvas, pxPerMm, base };
}

/** A species' leaf as an alpha texture, for plates of other parts. */
export function renderLeafTexture({
  speciesId,
  seed,
  sizePx,
  face = 'upper',
  hasPetiole = false,
}: LeafTextureRequest): LeafTexture {
  const traits = getPartTraits(speciesId, 'leaf');
  const random = createRandom(speciesId, 'leaf', seed);
  const model = createLeaf({ speciesId, traits, variation: 1, random }, hasPetiole);
  const color = parseHexColor(traits.colors[face]);
  const { canvas, pxPerMm, base } = renderLeafSprite(model, sizePx, {
    traits,
    face,
    color,
    contourOpacity: 0,
    damage: 0,
    random,
  });
  const { width, height } = canvas;
  return {
    pixels: canvas.getContext('2d').getImageData(0, 0, width, height).data,
    width,
    height,
    pxPerMm,
    base,
  };
}
