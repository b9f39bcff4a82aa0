import type { Species } from '@leafmark/domain/catalogue';
import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { createRandom, type Random } from '../plates/random.ts';
import { encodePhoto } from './camera.ts';
import { drawFoliageScene, renderBroadleafSpray } from './foliageScene.ts';
import { drawPartScene, renderPartSubject, type SyntheticPart } from './partScene.ts';
import { drawBackground, drawSubject } from './singleScene.ts';
import {
  createVariedSpecimen,
  pickFallenColor,
  pickSeasonalColor,
  renderConiferSubject,
  renderLeafSubject,
  type Subject,
} from './subjects.ts';

const LONG_SIDE_PX = 320;
const SHORT_SIDE_PX = 240;
const MIN_FALLEN_DAMAGE = 0.3;
/** Every species cycles through the same settings, so that the background predicts nothing. */
const SETTINGS = [
  'paper',
  'foliage',
  'paper',
  'fruit',
  'paper',
  'flower',
  'foliage',
  'fallen',
  'paper',
  'bud',
  'bark',
  'fruit',
  'flower',
  'hand',
  'table',
] as const;

export interface SyntheticPhoto {
  jpeg: Buffer;
  /** The dataset's category: `plain` for one leaf on any surface, `natural` for anything on the tree. */
  background: 'plain' | 'natural';
  part: SyntheticPart | 'leaf' | 'unknown';
}

function createFrame(random: Random): SKRSContext2D {
  const [width, height] = random.next() < 0.6 ? [SHORT_SIDE_PX, LONG_SIDE_PX] : [LONG_SIDE_PX, SHORT_SIDE_PX];
  return createCanvas(width, height).getContext('2d');
}

function renderSingleSubject(species: Species, isFallen: boolean, random: Random): Subject {
  if (species.group === 'conifer') return renderConiferSubject(species, LONG_SIDE_PX, random);
  const specimen = createVariedSpecimen(species, random);
  const face = random.next() < 0.18 ? 'underside' : 'upper';
  const color = (isFallen ? pickFallenColor : pickSeasonalColor)(specimen.traits, random);
  return renderLeafSubject(specimen, face, color, LONG_SIDE_PX * 1.1, isFallen ? MIN_FALLEN_DAMAGE : 0);
}

export async function renderSyntheticPhoto(
  species: Species,
  seed: number,
  photoIndex: number,
): Promise<SyntheticPhoto> {
  const random = createRandom(species.id, 'synthetic', seed, photoIndex);
  const setting = SETTINGS[photoIndex % SETTINGS.length]!;
  const context = createFrame(random);
  if (setting === 'flower' || setting === 'fruit' || setting === 'bud' || setting === 'bark') {
    const part = species.group === 'conifer' && (setting === 'fruit' || setting === 'bud') ? 'cone' : setting;
    drawPartScene(context, await renderPartSubject(species, part, LONG_SIDE_PX, random), part, random);
    return {
      jpeg: await encodePhoto(context, random.sampleRange(0, 0.2), random),
      background: 'natural',
      part,
    };
  }
  if (setting === 'foliage') {
    const spray =
      species.group === 'conifer'
        ? renderConiferSubject(species, LONG_SIDE_PX, random).canvas
        : renderBroadleafSpray(createVariedSpecimen(species, random), LONG_SIDE_PX * 1.6);
    drawFoliageScene(context, spray, random);
  } else {
    const subject = renderSingleSubject(species, setting === 'fallen', random);
    const surface = setting === 'fallen' ? random.pickItem(['grass', 'pavement', 'paper'] as const) : setting;
    drawBackground(context, surface, random);
    drawSubject(context, subject, random);
  }
  const dappling = setting === 'foliage' ? random.sampleRange(0.1, 0.5) : 0;
  return {
    jpeg: await encodePhoto(context, dappling, random),
    background: setting === 'foliage' ? 'natural' : 'plain',
    part: 'leaf',
  };
}

/** A background with no leaf, so that a model does not learn that a hand or a table is one. */
export async function renderEmptyPhoto(seed: number, photoIndex: number): Promise<SyntheticPhoto> {
  const random = createRandom('empty', seed, photoIndex);
  const context = createFrame(random);
  drawBackground(
    context,
    photoIndex % 2 ? 'hand' : random.pickItem(['paper', 'table', 'pavement', 'grass'] as const),
    random,
  );
  return { jpeg: await encodePhoto(context, 0, random), background: 'plain', part: 'unknown' };
}
