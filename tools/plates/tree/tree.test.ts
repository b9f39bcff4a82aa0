import { getSpecies } from '@leafmark/domain/catalogue';
import { getHabitTraits } from '@leafmark/domain/traits/habit';
import { describe, expect, it } from 'vitest';
import { createRandom } from '../random.ts';
import { createFigureStrokes } from './ground.ts';
import { growTree } from './growTree.ts';
import { renderTreePlate } from './index.ts';
import { paintLayers } from './strokes.ts';

const SIZE_PX = 200;

function measureHeightPx(pixels) {
  const isOpaque = (value, index) => index % 4 === 3 && value > 127;
  const getRow = (index) => Math.floor(index / 4 / SIZE_PX);
  return getRow(pixels.findLastIndex(isOpaque)) - getRow(pixels.findIndex(isOpaque)) + 1;
}

function getMeanTipRise(speciesId) {
  const { nodes } = growTree(getHabitTraits(speciesId), createRandom(speciesId));
  const tips = nodes.filter(({ childCount }) => childCount === 0);
  return tips.reduce((sum, { direction }) => sum + direction[1], 0) / tips.length;
}

describe('tree plates', () => {
  it.each(['pinus-sylvestris', 'araucaria-araucana'])('draws %s at the scale of its bar', (speciesId) => {
    const { pixels, pxPerMm } = renderTreePlate({ species: getSpecies(speciesId), seed: 1, sizePx: SIZE_PX });
    const heightM = measureHeightPx(pixels) / pxPerMm / 1000;
    expect(Math.abs(heightM / getHabitTraits(speciesId).heightM - 1)).toBeLessThan(0.08);
  });

  it('draws the figure 1.75 m tall', () => {
    const viewport = { originX: 100, originY: 190, pxPerM: 100 };
    const pixels = paintLayers([{ strokes: createFigureStrokes(), viewport }], SIZE_PX);
    expect(Math.abs(measureHeightPx(pixels) - 175)).toBeLessThanOrEqual(2);
  });

  it('hangs the twigs of weeping willow and turns up those of ash', () => {
    expect(getMeanTipRise('salix-sepulcralis')).toBeLessThan(-0.5);
    expect(getMeanTipRise('fraxinus-excelsior')).toBeGreaterThan(0.5);
  });
});
