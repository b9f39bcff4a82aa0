import { createHash } from 'node:crypto';
import { getSpecies, getSpeciesParts } from '@leafmark/domain/catalogue';
import { describe, expect, it } from 'vitest';
import { renderArtwork } from './registry.ts';

async function hashArtwork(speciesId, part, seed) {
  const { pixels } = await renderArtwork(part, { species: getSpecies(speciesId), seed, sizePx: 96 });
  return createHash('sha256').update(pixels).digest('hex');
}

describe('renderArtwork', () => {
  it.each(
    ['quercus-robur', 'thuja-plicata'].flatMap((id) =>
      getSpeciesParts(getSpecies(id)).map((part) => [id, part]),
    ),
  )('determines the %s %s plate by its seed', async (speciesId, part) => {
    const firstHash = await hashArtwork(speciesId, part, 1);
    expect(await hashArtwork(speciesId, part, 2)).not.toBe(firstHash);
    expect(await hashArtwork(speciesId, part, 1)).toBe(firstHash);
  });

  it('rejects a part that the species lacks', async () => {
    await expect(hashArtwork('quercus-robur', 'cone', 1)).rejects.toThrow(
      '"quercus-robur" has no part "cone"',
    );
  });
});
