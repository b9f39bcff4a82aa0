import { SPECIES } from '@leafmark/domain/catalogue';
import { getPartTraits } from '@leafmark/domain/traits';
import { describe, expect, it } from 'vitest';
import { createRandom } from '../random.ts';
import { createLeaf } from './createLeaf.ts';
import { getSilhouette } from './leafModel.ts';
import { hasLobedOutline } from './lobedOutline.ts';
import { findNearestPoint, getBounds, getDistance } from './polyline.ts';

const BROADLEAF_IDS = SPECIES.filter(({ group }) => group === 'broadleaf').map(({ id }) => id);

function createTypicalLeaf(speciesId) {
  const traits = getPartTraits(speciesId, 'leaf');
  return createLeaf({ speciesId, traits, variation: 1, random: createRandom(speciesId) }, false);
}

function getFractionOfVeinsAtMargin(speciesId) {
  const { outline, veins } = createTypicalLeaf(speciesId).blades[0].blade;
  const ends = veins.filter(({ order }) => order === 'secondary').map(({ points }) => points.at(-1));
  return ends.filter((end) => getDistance(end, findNearestPoint(outline, end)) < 0.015).length / ends.length;
}

describe('createLeaf', () => {
  it.each(BROADLEAF_IDS.filter((id) => id !== 'tamarix-gallica'))('builds %s to its traits', (speciesId) => {
    const { leaflets, lengthMm, lobing, margin } = getPartTraits(speciesId, 'leaf');
    const leaf = createTypicalLeaf(speciesId);
    const [minimum, maximum] = leaflets?.count ?? lengthMm;
    const actual = leaflets ? leaf.blades.length : getBounds(getSilhouette(leaf)).height;
    expect(actual).toBeGreaterThanOrEqual(minimum);
    expect(actual).toBeLessThanOrEqual(maximum);
    // Lobes, spines and coarse teeth are drawn only from lobedOutlines.json.
    if (lobing !== 'none' || margin === 'spinose' || margin === 'dentate')
      expect(hasLobedOutline(speciesId)).toBe(true);
  });

  it('runs hornbeam veins to the teeth and loops magnolia veins inside the margin', () => {
    expect(getFractionOfVeinsAtMargin('carpinus-betulus')).toBeGreaterThan(0.9);
    expect(getFractionOfVeinsAtMargin('magnolia-soulangeana')).toBeLessThan(0.2);
  });

  it('extends one half of an elm leaf further down the petiole than the other', () => {
    const { outline } = createTypicalLeaf('ulmus-glabra').blades[0].blade;
    const left = getBounds(outline.filter(({ x }) => x < -0.02));
    const right = getBounds(outline.filter(({ x }) => x > 0.02));
    expect(right.minY - left.minY).toBeGreaterThan(0.05);
  });
});
