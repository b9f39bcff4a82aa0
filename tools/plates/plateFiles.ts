import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { SpeciesPart } from '@leafmark/domain/catalogue';
import type { Sharp } from 'sharp';
import { SMALL_SIZE_PX } from './plate.ts';

export const ASSET_DIRECTORY = path.resolve(import.meta.dirname, '../../mobile/assets/species');

// Bark has detail in every pixel; the other plates are mostly plain paper.
const BARK_ENCODING = { fullBytes: 120_000, smallBytes: 20_000, qualities: [56, 38, 27, 19] };
const PAPER_ENCODING = { fullBytes: 75_000, smallBytes: 14_000, qualities: [75, 62, 50, 40, 32, 25, 19] };

/** Paths are relative to the asset directory. */
export function getPlatePaths(speciesId: string, part: SpeciesPart): { full: string; small: string } {
  return { full: `${speciesId}/${part}.webp`, small: `${speciesId}/${part}-small.webp` };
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
  const { fullBytes, smallBytes, qualities } = part === 'bark' ? BARK_ENCODING : PAPER_ENCODING;
  const smallPlate = plate.clone().resize(SMALL_SIZE_PX, SMALL_SIZE_PX, { withoutEnlargement: true });
  await mkdir(path.join(outputDirectory, speciesId), { recursive: true });
  await writeFile(path.join(outputDirectory, paths.full), await encodeWebp(plate, qualities, fullBytes));
  await writeFile(
    path.join(outputDirectory, paths.small),
    await encodeWebp(smallPlate, qualities, smallBytes),
  );
}
