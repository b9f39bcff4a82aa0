import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { SpeciesPart } from '@leafmark/domain/catalogue';
import Papa from 'papaparse';

export interface ReferencePhoto {
  file: string;
  speciesId: string;
  part: string;
}

/** The dataset's part labels that can show each plate's subject, best first. */
const PHOTO_PARTS: Record<SpeciesPart, string[]> = {
  leaf: ['leaf'],
  needle: ['needle', 'leaf'],
  flower: ['flower'],
  fruit: ['fruit', 'cone'],
  cone: ['cone', 'fruit'],
  petiole: ['bud'],
  seed: ['seed', 'fruit'],
  bark: ['bark'],
  tree: ['habit'],
};

/** Reads `manifest.csv` (columns file, speciesId and part) from `datasetDirectory`. */
export async function readReferencePhotos(datasetDirectory: string): Promise<ReferencePhoto[]> {
  const manifest = await readFile(path.join(datasetDirectory, 'manifest.csv'), 'utf8');
  return Papa.parse<ReferencePhoto>(manifest, { header: true, skipEmptyLines: true }).data.map((photo) => ({
    ...photo,
    file: path.join(datasetDirectory, photo.file),
  }));
}

export function findReferencePhotos(
  photos: ReferencePhoto[],
  speciesId: string,
  part: SpeciesPart,
): ReferencePhoto[] {
  return PHOTO_PARTS[part].flatMap((photoPart) =>
    photos.filter((photo) => photo.speciesId === speciesId && photo.part === photoPart),
  );
}
