import { existsSync } from 'node:fs';
import { appendFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SPECIES, type Species } from '@leafmark/domain/catalogue';
import { program } from 'commander';
import { createIntegerParser, parseSpeciesList } from '../cliArguments.ts';
import { formatManifestRow, MANIFEST_HEADER } from '../dataset/manifest.ts';
import { renderEmptyPhoto, renderSyntheticPhoto, type SyntheticPhoto } from './photo.ts';

const NON_LEAF_ID = '_non-leaf';
const EMPTY_PHOTOS_PER_ROUND = 5;
const CONSTANT_FIELDS = {
  source: 'synthetic',
  labelOrigin: 'renderer',
  author: 'Leafmark',
  origin: 'tools/synthetic',
};

const options = program
  .name('npm run synthetic --')
  .description('Renders photo-like training images of every species, with a dataset manifest.')
  .requiredOption('--output <directory>', 'directory for the images and manifest.csv')
  .option('--count <integer>', 'images per species', createIntegerParser(1, 10_000), 13)
  .option('--seed <integer>', 'seed of the variation', createIntegerParser(0, 2 ** 32), 1)
  .option('--species <ids>', 'comma-separated species ids or genera (default: all)', parseSpeciesList)
  .parse()
  .opts<{ output: string; count: number; seed: number; species?: Species[] }>();

const manifestPath = path.join(options.output, 'manifest.csv');
if (existsSync(manifestPath)) program.error(`--output already holds a dataset: ${manifestPath} exists.`);
await mkdir(options.output, { recursive: true });
await writeFile(manifestPath, MANIFEST_HEADER);

async function writePhoto(
  speciesId: string,
  photoIndex: number,
  { jpeg, background, part }: SyntheticPhoto,
): Promise<void> {
  const name = `${speciesId}/synthetic-${options.seed}-${String(photoIndex).padStart(3, '0')}`;
  const row = {
    ...CONSTANT_FIELDS,
    file: `${name}.jpg`,
    speciesId,
    background,
    specimenGroup: `synthetic:${name}`,
    part,
  };
  await mkdir(path.join(options.output, speciesId), { recursive: true });
  await writeFile(path.join(options.output, row.file), jpeg);
  await appendFile(manifestPath, formatManifestRow(row));
}

// Species are the inner loop, so that an interrupted run leaves a balanced dataset.
for (let photoIndex = 0; photoIndex < options.count; photoIndex++) {
  for (const species of options.species ?? SPECIES) {
    await writePhoto(species.id, photoIndex, await renderSyntheticPhoto(species, options.seed, photoIndex));
  }
  for (let offset = 0; offset < EMPTY_PHOTOS_PER_ROUND; offset++) {
    const emptyIndex = photoIndex * EMPTY_PHOTOS_PER_ROUND + offset;
    await writePhoto(NON_LEAF_ID, emptyIndex, await renderEmptyPhoto(options.seed, emptyIndex));
  }
  console.log(`Rendered image ${photoIndex + 1} of ${options.count} for each species.`);
}
