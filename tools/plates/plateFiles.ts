import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { SpeciesPart } from '@leafmark/domain/catalogue';
import sharp, { type Sharp } from 'sharp';
import { CUTOUT_SIZE_PX, SMALL_SIZE_PX } from './plate.ts';

export const ASSET_DIRECTORY = path.resolve(import.meta.dirname, '../../mobile/assets/species');

const DEFAULT_ENCODING = { fullBytes: 75_000, smallBytes: 14_000, qualities: [75, 62, 50, 40, 32, 25, 19] };

// Bark has detail in every pixel, and a tree has twigs one pixel wide; the other plates are mostly plain paper.
const ENCODINGS: Partial<Record<SpeciesPart, typeof DEFAULT_ENCODING>> = {
  bark: { fullBytes: 120_000, smallBytes: 20_000, qualities: [56, 38, 27, 19] },
  tree: { fullBytes: 135_000, smallBytes: 17_000, qualities: [68, 52, 40, 30] },
};

/** Paths are relative to the asset directory. */
export function getPlatePaths(speciesId: string, part: SpeciesPart): { full: string; small: string } {
  return { full: `${speciesId}/${part}.webp`, small: `${speciesId}/${part}-small.webp` };
}

/** The `-small` suffix includes the file in the web app's precache. */
export function getCutoutPath(speciesId: string): string {
  return `${speciesId}/cutout-small.webp`;
}

/** Uses the highest quality that meets `targetBytes`, or the lowest quality when none does. */
async function encodeWebp(image: Sharp, qualities: number[], targetBytes: number): Promise<Buffer> {
  let encoded: Buffer = Buffer.alloc(0);
  for (const quality of qualities) {
    encoded = await image.clone().webp({ quality }).toBuffer();
    if (encoded.length <= targetBytes) break;
  }
  return encoded;
}

export async function writePlateFiles(
  plate: Sharp,
  outputDirectory: string,
  speciesId: string,
  part: SpeciesPart,
): Promise<void> {
  const paths = getPlatePaths(speciesId, part);
  const { fullBytes, smallBytes, qualities } = ENCODINGS[part] ?? DEFAULT_ENCODING;
  const smallPlate = plate.clone().resize(SMALL_SIZE_PX, SMALL_SIZE_PX, { withoutEnlargement: true });
  await mkdir(path.join(outputDirectory, speciesId), { recursive: true });
  await writeFile(path.join(outputDirectory, paths.full), await encodeWebp(plate, qualities, fullBytes));
  await writeFile(
    path.join(outputDirectory, paths.small),
    await encodeWebp(smallPlate, qualities, smallBytes),
  );
}

export async function writeCutoutFile(
  pixels: Uint8ClampedArray,
  outputDirectory: string,
  speciesId: string,
): Promise<void> {
  await sharp(pixels, { raw: { width: CUTOUT_SIZE_PX, height: CUTOUT_SIZE_PX, channels: 4 } })
    .webp({ quality: 45, alphaQuality: 20 })
    .toFile(path.join(outputDirectory, getCutoutPath(speciesId)));
}

/** Merges the caption into `captions.json`, so that a partial run keeps the captions of the other plates. */
export async function writeCaption(
  caption: string,
  outputDirectory: string,
  speciesId: string,
  part: SpeciesPart,
): Promise<void> {
  const filePath = path.join(outputDirectory, 'captions.json');
  const captions = (existsSync(filePath) ? JSON.parse(await readFile(filePath, 'utf8')) : {}) as Record<
    string,
    object
  >;
  captions[speciesId] = { ...captions[speciesId], [part]: caption };
  await writeFile(filePath, `${JSON.stringify(captions, undefined, 2)}\n`);
}
