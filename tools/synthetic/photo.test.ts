import { getSpecies } from '@leafmark/domain/catalogue';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { renderSyntheticPhoto } from './photo.ts';

describe('renderSyntheticPhoto', { timeout: 30_000 }, () => {
  it('gives identical bytes for one seed and different bytes for another', async () => {
    const species = getSpecies('crataegus-monogyna');
    const [first, repeated, other] = await Promise.all(
      [1, 1, 2].map((seed) => renderSyntheticPhoto(species, seed, 0)),
    );
    expect(first.jpeg.equals(repeated.jpeg)).toBe(true);
    expect(first.jpeg.equals(other.jpeg)).toBe(false);
  });

  it.each([
    ['alnus-glutinosa', 0, 'plain'],
    ['alnus-glutinosa', 1, 'natural'],
    ['taxus-baccata', 0, 'plain'],
  ])('renders %s, photo %i, on a %s background', async (speciesId, photoIndex, expectedBackground) => {
    const { jpeg, background } = await renderSyntheticPhoto(getSpecies(speciesId), 1, photoIndex);
    const { width, height } = await sharp(jpeg).metadata();
    expect(background).toBe(expectedBackground);
    expect(Math.max(width, height)).toBe(320);
    expect((await sharp(jpeg).stats()).channels[1].stdev).toBeGreaterThan(15);
  });
});
