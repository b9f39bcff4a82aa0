import type { Species } from '@leafmark/domain/catalogue';
import { getPartTraits, type LeafTraits } from '@leafmark/domain/traits';
import { createCanvas, ImageData, type Canvas } from '@napi-rs/canvas';
import { mixColors, parseHexColor, scaleColor, type Rgb } from '../plates/color.ts';
import { renderConiferFoliage } from '../plates/conifer/index.ts';
import type { Specimen } from '../plates/leaf/blade.ts';
import type { LeafFace } from '../plates/leaf/bladeRaster.ts';
import { createLeaf } from '../plates/leaf/createLeaf.ts';
import { getAttachmentPoint, getSilhouette } from '../plates/leaf/leafModel.ts';
import type { Point } from '../plates/leaf/polyline.ts';
import { SECOND_FORMS } from '../plates/leaf/secondForms.ts';
import { renderLeafSprite } from '../plates/leaf/texture.ts';
import type { PlateArtwork } from '../plates/plate.ts';
import type { Random } from '../plates/random.ts';

const SPRING_COLOR: Rgb = [0.52, 0.66, 0.22];
const DRY_COLOR: Rgb = [0.42, 0.36, 0.17];
const LITTER_COLOR: Rgb = [0.48, 0.31, 0.15];
const MEAN_LEAF_COLOR: Rgb = [0.26, 0.39, 0.17];

/** A leaf or a conifer spray on a transparent background. Points are in its canvas's pixels. */
export interface Subject {
  canvas: Canvas;
  pxPerMm: number;
  /** The end of the stalk. */
  attachment: Point;
  silhouette: Point[];
}

export function createVariedSpecimen(species: Species, random: Random): Specimen {
  const typical = getPartTraits(species.id, 'leaf');
  const traits = { ...typical, ...(random.next() < 0.25 ? SECOND_FORMS[species.id] : undefined) };
  // Diffuse light hides most of the relief and gloss that a plate shows.
  const isDiffuselyLit = random.next() < 0.45;
  return {
    speciesId: species.id,
    traits: {
      ...traits,
      relief: isDiffuselyLit ? 'flat' : traits.relief,
      gloss: isDiffuselyLit ? 'matt' : traits.gloss,
      // Stipules usually stay on the twig when a leaf is picked.
      petiole: { ...traits.petiole, stipules: traits.petiole.stipules && random.next() < 0.12 },
      widestAt: traits.widestAt + random.sampleJitter(0.04),
      veins: {
        ...traits.veins,
        pairCount: Math.round(traits.veins.pairCount * random.sampleRange(0.85, 1.15)),
      },
      teeth: traits.teeth && {
        ...traits.teeth,
        depthMm: traits.teeth.depthMm * random.sampleRange(0.6, 1.1),
      },
    },
    variation: 2.6,
    random,
  };
}

/** Mostly summer green, with some spring, autumn and dried leaves. */
export function pickSeasonalColor({ colors }: LeafTraits, random: Random): Rgb {
  const summer = mixColors(parseHexColor(colors.upper), MEAN_LEAF_COLOR, random.sampleRange(0, 0.5));
  const season = random.next();
  if (season < 0.08 && colors.autumn)
    return mixColors(summer, parseHexColor(colors.autumn), random.sampleRange(0.5, 1));
  if (season < 0.2) return mixColors(summer, SPRING_COLOR, random.sampleRange(0.2, 0.6));
  if (season < 0.3) return mixColors(summer, DRY_COLOR, random.sampleRange(0.2, 0.7));
  return scaleColor(summer, random.sampleRange(0.6, 1.1));
}

/** From the species' autumn colour, if it has one, to the brown of leaf litter. */
export function pickFallenColor({ colors }: LeafTraits, random: Random): Rgb {
  return mixColors(parseHexColor(colors.autumn ?? colors.upper), LITTER_COLOR, random.next() ** 2);
}

export function renderLeafSubject(
  specimen: Specimen,
  face: LeafFace,
  upperColor: Rgb,
  sizePx: number,
  minDamage = 0,
): Subject {
  const { traits, random } = specimen;
  const model = createLeaf(specimen);
  const color =
    face === 'upper' ? upperColor : mixColors(parseHexColor(traits.colors.underside), upperColor, 0.3);
  const damage = Math.max(minDamage, random.next() < 0.5 ? random.next() ** 2 : 0);
  const { canvas, pxPerMm, base } = renderLeafSprite(model, sizePx, {
    traits,
    face,
    color,
    contourOpacity: 0,
    damage,
    random,
  });
  const projectPoint = ({ x, y }: Point) => ({ x: base.x + x * pxPerMm, y: base.y - y * pxPerMm });
  return {
    canvas,
    pxPerMm,
    attachment: projectPoint(getAttachmentPoint(model)),
    silhouette: getSilhouette(model).map(projectPoint),
  };
}

export function createArtworkCanvas({ pixels }: PlateArtwork, sizePx: number): Canvas {
  const canvas = createCanvas(sizePx, sizePx);
  canvas.getContext('2d').putImageData(new ImageData(new Uint8ClampedArray(pixels), sizePx, sizePx), 0, 0);
  return canvas;
}

export function renderConiferSubject(species: Species, sizePx: number, random: Random): Subject {
  const artwork = renderConiferFoliage({ species, sizePx, seed: random.sampleInteger(0, 2 ** 30) });
  const { pixels, pxPerMm } = artwork;
  const canvas = createArtworkCanvas(artwork, sizePx);
  const silhouette: Point[] = [];
  for (let index = 0; index < sizePx * sizePx; index += 7) {
    if (pixels[index * 4 + 3]! > 127) silhouette.push({ x: index % sizePx, y: Math.floor(index / sizePx) });
  }
  return { canvas, pxPerMm, silhouette, attachment: silhouette.at(-1)! };
}
