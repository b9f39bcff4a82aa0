import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getSpeciesParts, SPECIES, type Species } from '@leafmark/domain/catalogue';
import { InvalidArgumentError, Option, program } from 'commander';
import sharp from 'sharp';
import { createIntegerParser, parseSpeciesList } from '../cliArguments.ts';
import { generateAssetIndex, generateCutoutIndex } from './assetIndex.ts';
import { composePlate } from './compose.ts';
import { writeContactSheets, type SheetCell } from './contactSheet.ts';
import { FULL_SIZE_PX } from './plate.ts';
import { ASSET_DIRECTORY, writeCaption, writeCutoutFile, writePlateFiles } from './plateFiles.ts';
import { findReferencePhotos, readReferencePhotos } from './referencePhotos.ts';
import { renderArtwork } from './registry.ts';

const PARTS: string[] = [...new Set(SPECIES.flatMap(getSpeciesParts))];

function parsePartList(list: string): string[] {
  const parts = list.split(',');
  if (parts.some((part) => !PARTS.includes(part)))
    throw new InvalidArgumentError(`Expected ${PARTS.join(', ')}.`);
  return parts;
}

const options = program
  .name('npm run plates --')
  .description('Renders the botanical plates from the species traits.')
  .option('--species <ids>', 'comma-separated species ids or genera (default: all)', parseSpeciesList)
  .addOption(new Option('--group <group>', 'only species of this group').choices(['broadleaf', 'conifer']))
  .option('--parts <parts>', 'comma-separated parts', parsePartList, PARTS)
  .option('--size <px>', 'width and height', createIntegerParser(250, 2400), FULL_SIZE_PX)
  .option('--seed <integer>', 'seed of the natural variation', createIntegerParser(0, 2 ** 32), 1)
  .option('--output <directory>', 'directory for the WebP files (default without --sheet: the app assets)')
  .option('--sheet <file>', 'write a contact sheet (.png or .jpg)')
  .option('--photos <directory>', 'dataset whose photos go beside the plates on the contact sheet')
  .option('--photo-count <integer>', 'photos beside each plate', createIntegerParser(1, 20), 1)
  .parse()
  .opts<{
    species?: Species[];
    group?: Species['group'];
    parts: string[];
    size: number;
    seed: number;
    output?: string;
    sheet?: string;
    photos?: string;
    photoCount: number;
  }>();

const selection = (options.species ?? SPECIES.toSorted((a, b) => a.id.localeCompare(b.id)))
  .filter(({ group }) => group === (options.group ?? group))
  .flatMap((species) => getSpeciesParts(species).map((part) => ({ species, part })))
  .filter(({ part }) => options.parts.includes(part));
if (selection.length === 0) program.error(`No selected species has any of --parts ${options.parts.join()}.`);

const outputDirectory = options.output ?? (options.sheet ? undefined : ASSET_DIRECTORY);
const photos = options.photos ? await readReferencePhotos(options.photos) : [];
const cells: SheetCell[] = [];
let plateCount = 0;

for (const { species, part } of selection) {
  try {
    const artwork = await renderArtwork(part, { species, seed: options.seed, sizePx: options.size });
    const plate = await composePlate(artwork, options.size);
    if (outputDirectory) {
      await writePlateFiles(plate, outputDirectory, species.id, part);
      await writeCaption(artwork.caption, outputDirectory, species.id, part);
      if (artwork.cutoutPixels) await writeCutoutFile(artwork.cutoutPixels, outputDirectory, species.id);
    }
    plateCount++;
    if (!options.sheet) continue;
    cells.push({ image: plate, caption: `${species.id} ${part}` });
    for (const photo of findReferencePhotos(photos, species.id, part).slice(0, options.photoCount)) {
      cells.push({ image: sharp(photo.file), caption: `${species.id} photo` });
    }
  } catch (error) {
    // One bad trait record should not discard a long run.
    console.error(`Rendering failed for species "${species.id}", part "${part}":`, error);
    process.exitCode = 1;
  }
}

if (outputDirectory) {
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'index.ts'), generateAssetIndex());
  await writeFile(path.join(outputDirectory, 'cutouts.ts'), generateCutoutIndex());
}
if (options.sheet) console.log((await writeContactSheets(cells, options.size, options.sheet)).join('\n'));
const { user, system } = process.cpuUsage();
console.log(`Rendered ${plateCount} plates in ${((user + system) / 1e6).toFixed(1)} s of CPU time.`);
