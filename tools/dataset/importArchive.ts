import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import PQueue from 'p-queue';
import Papa from 'papaparse';
import { openPhoto } from '../../server/src/photos/openPhoto.ts';
import { openArchive, type ArchiveRow } from './archiveReader.ts';
import { parseOpenLicense } from './license.ts';
import { formatManifestRow, MANIFEST_HEADER, type ManifestRow } from './manifest.ts';
import { getSpeciesLabel } from './speciesLabel.ts';

interface ImportOptions {
  archivePath: string;
  outputDirectory: string;
  /** For each species, in the catalogue or not. */
  maxPhotoCount: number;
  logWarning: (message: string) => void;
}

const CONCURRENT_DOWNLOAD_COUNT = 4;
const DOWNLOAD_TIMEOUT_MS = 60_000;
const MAX_DOWNLOAD_BYTES = 50 * 2 ** 20;
const PHOTO_EDGE_PX = 640;

/** Keeps few fields, since an archive can hold millions of occurrences. */
function summarizeOccurrence(row: ArchiveRow) {
  const label = getSpeciesLabel(row);
  const isUnusable =
    /preserved|fossil/i.test(row.basisOfRecord ?? '') ||
    /absent/i.test(row.occurrenceStatus ?? '') ||
    row.dynamicProperties?.includes('"unsupportedByPhoto"');
  if (!label || isUnusable) return undefined;
  return {
    ...label,
    source: row.datasetKey ?? row.datasetName ?? 'darwin-core',
    specimenGroup: `${label.taxon}:${row.organismID ?? row.coreId}`,
    owner: row.rightsHolder ?? row.recordedBy,
  };
}

async function downloadPhoto(url: string, path: string): Promise<void> {
  if (!/^https?:\/\//i.test(url)) throw new Error('identifier is not an HTTP URL');
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok || !response.body) throw new Error(`GET returned status ${response.status}`);
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of response.body as AsyncIterable<Uint8Array>) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount > MAX_DOWNLOAD_BYTES) throw new Error(`response exceeds ${MAX_DOWNLOAD_BYTES} bytes`);
  }
  const jpeg = await openPhoto(Buffer.concat(chunks))
    .resize(PHOTO_EDGE_PX, PHOTO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 88 })
    .toBuffer();
  await mkdir(dirname(path), { recursive: true });
  await writeFile(`${path}.partial`, jpeg);
  await rename(`${path}.partial`, path);
}

async function checkManifestIsReplaceable(path: string, rowsByUrl: Map<string, ManifestRow>): Promise<void> {
  if (!existsSync(path)) return;
  const rows = Papa.parse<ManifestRow>(await readFile(path, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  }).data;
  const otherRow = rows.find(({ origin = '' }) => !rowsByUrl.has(origin));
  if (otherRow) throw new Error(`${path} describes another dataset: this import lacks ${otherRow.file}`);
}

/** Writes a dataset directory. Photos that are already there are not downloaded again. */
export async function importArchive({
  archivePath,
  outputDirectory,
  maxPhotoCount,
  logWarning,
}: ImportOptions) {
  const archive = await openArchive(archivePath);
  const occurrences = new Map<string, ReturnType<typeof summarizeOccurrence>>();
  for await (const row of archive.readOccurrences()) occurrences.set(row.coreId, summarizeOccurrence(row));

  const skippedCounts = { otherLicense: 0, noCredit: 0, unusableRecord: 0, overLimit: 0, failedDownload: 0 };
  const photoCounts = new Map<string, number>();
  const rowsByUrl = new Map<string, ManifestRow>();
  for await (const media of archive.readMultimedia()) {
    const { identifier: url, type = 'StillImage' } = media;
    if (!url || rowsByUrl.has(url) || !/\b(still ?)?image$/i.test(type)) continue;
    const occurrence = occurrences.get(media.coreId);
    // An occurrence's own licence covers its data, not its photos.
    const licence = parseOpenLicense(media.license);
    const author = media.creator ?? media.rightsHolder ?? occurrence?.owner;
    const photoCount = photoCounts.get(occurrence?.taxon ?? '') ?? 0;
    if (!occurrence) skippedCounts.unusableRecord++;
    else if (!licence) skippedCounts.otherLicense++;
    else if (!author && !licence.startsWith('CC0')) skippedCounts.noCredit++;
    else if (photoCount >= maxPhotoCount) skippedCounts.overLimit++;
    else {
      photoCounts.set(occurrence.taxon, photoCount + 1);
      rowsByUrl.set(url, {
        ...occurrence,
        file: `${occurrence.speciesId}/${createHash('sha256').update(url).digest('hex').slice(0, 16)}.jpg`,
        part: 'unknown',
        background: 'natural',
        labelOrigin: 'source',
        author,
        licence,
        origin: url,
      });
    }
  }

  const manifestPath = join(outputDirectory, 'manifest.csv');
  await checkManifestIsReplaceable(manifestPath, rowsByUrl);
  const queue = new PQueue({ concurrency: CONCURRENT_DOWNLOAD_COUNT });
  for (const [url, { file }] of rowsByUrl) {
    const path = join(outputDirectory, file);
    if (existsSync(path)) continue;
    void queue.add(() =>
      downloadPhoto(url, path).catch((error: Error) => {
        rowsByUrl.delete(url);
        skippedCounts.failedDownload++;
        logWarning(`Skipped ${url}: ${error.message}`);
      }),
    );
  }
  await queue.onIdle();

  await mkdir(outputDirectory, { recursive: true });
  const manifest = [MANIFEST_HEADER, ...Array.from(rowsByUrl.values(), formatManifestRow)].join('');
  await writeFile(manifestPath, manifest);
  return { photoCount: rowsByUrl.size, skippedCounts };
}
