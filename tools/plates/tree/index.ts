import { getHabitTraits, type HabitTraits, type TreeForm } from '@leafmark/domain/traits/habit';
import { CUTOUT_SIZE_PX, type CaptionedArtwork, type PlateRequest } from '../plate.ts';
import { createRandom, type Random } from '../random.ts';
import { add } from '../scene/vector.ts';
import { getTreeAppearance } from './appearance.ts';
import { getTreeSize } from './crown.ts';
import { createFoliage } from './foliage.ts';
import { createFigureStrokes, createGroundStrokes } from './ground.ts';
import { growTree } from './growTree.ts';
import { arrangeTrees, measureSilhouette } from './layout.ts';
import { paintLayers, sortByDepth, type Stroke } from './strokes.ts';
import { createWoodStrokes } from './wood.ts';

const WINTER_LIGHT = 0.72;

interface TreeView {
  form: TreeForm;
  season: 'summer' | 'winter';
  strokes: Stroke[];
}

/** Returns one tree in leaf and, if it is deciduous, the same tree bare. */
function createViews(speciesId: string, form: TreeForm, random: Random): TreeView[] {
  const appearance = getTreeAppearance(speciesId, form);
  const tree = growTree(form, random);
  const foliage = createFoliage(tree, appearance, random);
  const createView = (season: TreeView['season'], strokes: Stroke[]): TreeView => ({
    form,
    season,
    strokes: sortByDepth(strokes, getTreeSize(form) / 300),
  });
  const views = [
    createView(
      'summer',
      createWoodStrokes(tree, appearance, foliage.getLight, random).concat(foliage.strokes),
    ),
  ];
  if (appearance.isDeciduous)
    views.push(
      createView(
        'winter',
        createWoodStrokes(tree, appearance, () => WINTER_LIGHT, random),
      ),
    );
  return views;
}

function translateStrokes(strokes: Stroke[], x: number): Stroke[] {
  return strokes.map((stroke) => ({
    ...stroke,
    start: add(stroke.start, [x, 0, 0]),
    end: add(stroke.end, [x, 0, 0]),
  }));
}

function addGround({ form, season, strokes }: TreeView, hasFigure: boolean, random: Random): Stroke[] {
  const sizeM = getTreeSize(form);
  const radiusM = form.spreadM * (season === 'summer' ? 0.45 : 0.34);
  const { background, foreground } = createGroundStrokes(radiusM, sizeM, season, random);
  if (!hasFigure) return background.concat(strokes, foreground);
  // The figure stands under a high crown, and beside a low one.
  const hasCrownClearance = form.crown.startsAt * form.heightM - form.twigs.lengthM > (sizeM > 15 ? 1 : 1.8);
  const figureX = hasCrownClearance ? form.spreadM * 0.36 : form.spreadM * 0.48 + 0.7;
  const figureGround = createGroundStrokes(0.7 + sizeM * 0.06, sizeM * 0.6, season, random).background.slice(
    -160,
  );
  return background.concat(
    strokes,
    foreground,
    translateStrokes([...figureGround, ...createFigureStrokes()], figureX),
  );
}

/** Returns one drawing with `second` to the right of `first`, on the same ground line. */
function joinDrawings(first: Stroke[], second: Stroke[]): Stroke[] {
  return first.concat(
    translateStrokes(second, measureSilhouette(first).right - measureSilhouette(second).left + 0.5),
  );
}

function paintCutout(strokes: Stroke[]): Uint8ClampedArray {
  const { left, right, bottom, top } = measureSilhouette(strokes);
  const pxPerM = (CUTOUT_SIZE_PX * 0.98) / Math.max(right - left, top - bottom);
  const originX = (CUTOUT_SIZE_PX - (left + right) * pxPerM) / 2;
  const viewport = { originX, originY: CUTOUT_SIZE_PX - 2 + bottom * pxPerM, pxPerM };
  return paintLayers([{ strokes, viewport }], CUTOUT_SIZE_PX);
}

function describePlate({ heightM, display, cultivar }: HabitTraits, isDeciduous: boolean): string {
  const state = isDeciduous
    ? `, in ${display?.organ ?? 'leaf'} and in winter`
    : display
      ? `, in ${display.organ}`
      : '';
  const cultivarSentence = cultivar ? ` Far left and far right: the ${cultivar.name}.` : '';
  return `Grown in the open to ${heightM} m${state}, with a walker for scale.${cultivarSentence}`;
}

export function renderTreePlate({ species, seed, sizePx }: PlateRequest): CaptionedArtwork {
  const random = createRandom(species.id, 'tree', seed);
  const habit = getHabitTraits(species.id);
  const views = createViews(species.id, habit, random);
  const cultivarViews = habit.cultivar ? createViews(species.id, habit.cultivar, random) : [];
  const drawings = views.map((view, index) => {
    const drawing = addGround(view, view.season === 'summer', random);
    const cultivar = cultivarViews[index] && addGround(cultivarViews[index], false, random);
    if (!cultivar) return drawing;
    return view.season === 'summer' ? joinDrawings(cultivar, drawing) : joinDrawings(drawing, cultivar);
  });
  const layers = arrangeTrees(drawings.map(measureSilhouette)).map(({ originX, originY, pxPerM }, index) => ({
    strokes: drawings[index]!,
    viewport: { originX: originX * sizePx, originY: originY * sizePx, pxPerM: pxPerM * sizePx },
  }));
  return {
    pixels: paintLayers(layers, sizePx),
    pxPerMm: layers[0]!.viewport.pxPerM / 1000,
    caption: describePlate(habit, views.length > 1),
    cutoutPixels: paintCutout(views[0]!.strokes),
  };
}
