import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { getSpeciesParts, SPECIES } from '@leafmark/domain/catalogue';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { generateAssetIndex, generateCutoutIndex } from './assetIndex.ts';
import { ASSET_DIRECTORY, getCutoutPath, getPlatePaths } from './plateFiles.ts';

const PLATES = SPECIES.flatMap((species) =>
  getSpeciesParts(species).map((part) => ({ part, ...getPlatePaths(species.id, part) })),
);
const CUTOUTS = SPECIES.map(({ id }) => getCutoutPath(id));
const FILES = [...PLATES.flatMap(({ full, small }) => [full, small]), ...CUTOUTS];

function resolveAsset(file) {
  return path.join(ASSET_DIRECTORY, file);
}

function computeMeanDifference(first, second) {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += Math.abs(first[index] - second[index]);
  return sum / first.length;
}

describe('bundled plates', () => {
  const thumbnails = new Map();

  beforeAll(async () => {
    // The crop excludes the scale bar, which alone would make a plate non-blank and distinct.
    for (const { small } of PLATES) {
      const cropped = sharp(resolveAsset(small))
        .resize(40, 40)
        .extract({ left: 0, top: 0, width: 40, height: 34 });
      thumbnails.set(small, await cropped.raw().toBuffer());
    }
  });

  it('has exactly one full and one small image for each part of each species, and one cutout', () => {
    const files = readdirSync(ASSET_DIRECTORY, { recursive: true }).filter((file) => file.endsWith('.webp'));
    expect(files.toSorted()).toEqual(FILES.map((file) => path.normalize(file)).toSorted());
  });

  it.each([
    ['full', 1200],
    ['small', 400],
  ])('has %s images of %i px', async (size, expectedPx) => {
    const mismatches = [];
    for (const plate of PLATES) {
      const { width, height } = await sharp(resolveAsset(plate[size])).metadata();
      if (width !== expectedPx || height !== expectedPx) mismatches.push(plate[size]);
    }
    expect(mismatches).toEqual([]);
  });

  it('has cutouts with a transparent background, which a tint turns into outlines', async () => {
    for (const file of CUTOUTS) {
      const alphas = await sharp(resolveAsset(file)).extractChannel('alpha').raw().toBuffer();
      const coverage = alphas.filter((alpha) => alpha > 127).length / alphas.length;
      expect(coverage, file).toBeGreaterThan(0.05);
      expect(coverage, file).toBeLessThan(0.8);
    }
  });

  it('has a caption for exactly the plates that exist', () => {
    const captions = JSON.parse(readFileSync(resolveAsset('captions.json'), 'utf8'));
    const sentence = expect.stringMatching(/^(?!.*undefined)[A-Z].*\.$/);
    const getExpectedCaptions = (species) =>
      Object.fromEntries(getSpeciesParts(species).map((part) => [part, sentence]));
    expect(captions).toEqual(
      Object.fromEntries(SPECIES.map((species) => [species.id, getExpectedCaptions(species)])),
    );
  });

  it('has no blank image', () => {
    const blankPlates = PLATES.filter(({ full, small }) => {
      const thumbnail = thumbnails.get(small);
      const uniform = thumbnail.map((_, index) => thumbnail[index % 3]);
      return computeMeanDifference(thumbnail, uniform) < 2 || statSync(resolveAsset(full)).size < 8_000;
    });
    expect(blankPlates).toEqual([]);
  });

  it('has no two identical files', () => {
    const hashes = FILES.map((file) =>
      createHash('sha256')
        .update(readFileSync(resolveAsset(file)))
        .digest('hex'),
    );
    expect(new Set(hashes).size).toBe(FILES.length);
  });

  it('has no two species with nearly the same picture of a part', () => {
    const similarPairs = PLATES.flatMap((plate, index) =>
      PLATES.slice(index + 1)
        .filter(
          (other) =>
            other.part === plate.part &&
            computeMeanDifference(thumbnails.get(plate.small), thumbnails.get(other.small)) < 1,
        )
        .map((other) => [plate.small, other.small]),
    );
    expect(similarPairs).toEqual([]);
  });

  it('totals at most 90 MB', () => {
    expect(FILES.reduce((sum, file) => sum + statSync(resolveAsset(file)).size, 0)).toBeLessThanOrEqual(90e6);
  });

  it('has an up-to-date index', () => {
    expect(readFileSync(resolveAsset('index.ts'), 'utf8')).toBe(generateAssetIndex());
    expect(readFileSync(resolveAsset('cutouts.ts'), 'utf8')).toBe(generateCutoutIndex());
  });
});
