import { program } from 'commander';
import { createIntegerParser } from '../cliArguments.ts';
import { importArchive } from './importArchive.ts';

const options = program
  .name('npm run dataset --')
  .description('Downloads the CC0 and CC BY photos of a Darwin Core Archive as a training dataset.')
  .argument('<archive>', 'zip file with an occurrence core and a multimedia extension')
  .requiredOption('--output <directory>', 'directory for the photos and manifest.csv')
  .option('--count <integer>', 'most photos per species', createIntegerParser(1, 100_000), 100)
  .parse()
  .opts<{ output: string; count: number }>();
const [archivePath = ''] = program.args;

const { photoCount, skippedCounts } = await importArchive({
  archivePath,
  outputDirectory: options.output,
  maxPhotoCount: options.count,
  logWarning: console.warn,
}).catch((error: Error) => program.error(`Cannot import ${archivePath}: ${error.message}`));

console.log(`Wrote ${photoCount} photos to ${options.output}. Skipped:
  ${skippedCounts.otherLicense} not under CC0 or CC BY
  ${skippedCounts.noCredit} under CC BY with nobody to credit
  ${skippedCounts.unusableRecord} not of a living plant named to species
  ${skippedCounts.overLimit} over --count
  ${skippedCounts.failedDownload} that failed to download (run again to retry them)`);
