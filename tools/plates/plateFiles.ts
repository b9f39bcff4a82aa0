import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { SpeciesPart } from '@leafmark/domain/catalogue';
import type { Sharp } from 'sharp';
import { SMALL_SIZE_PX } from './plate.ts';

export const ASSET_DIRECTORY = path.resolve(import.meta.dirname, '../../mobile/assets/species');

const WEBP_QUALITIES = [75, 62, 50, 40, 32, 25, 19];
// Bark has detail in every pixel; the other plates are mostly plain paper.
const BARK_TARGET_BYTES = { full: 120_000, small: 20_000 };
const TARGET_BYTES = { full: 75_000, small: 14_000 };

/** Paths are relative to the asset directory. */
export function getPlatePaths(speciesId: string, part: SpeciesPart): { full: string; small: string } {
  return { full: `${speciesId}/${part}.webp`, small: `${speciesId}/${part}-small.webp` };
}

/** Uses the highest quality that meets `targetBytes`, or the lowest quality when none does. */
async function encodeWebp(image: Sharp, targetBytes: number): Promise<Buffer> {
  let encoded: Buffer = Buffer.alloc(0);
  for (const quality of WEBP_QUALITIES) {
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
  const targetBytes = part === 'bark' ? BARK_TARGET_BYTES : TARGET_BYTES;
  const smallPlate = plate.clone().resize(SMALL_SIZE_PX, SMALL_SIZE_PX, { withoutEnlargement: true });
  await mkdir(path.join(outputDirectory, speciesId), { recursive: true });
  await writeFile(path.join(outputDirectory, paths.full), await encodeWebp(plate, targetBytes.full));
  await writeFile(path.join(outputDirectory, paths.small), await encodeWebp(smallPlate, targetBytes.small));
}
