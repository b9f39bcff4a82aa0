import path from 'node:path';
import sharp from 'sharp';

const PLATE_DIRECTORY = path.join(import.meta.dirname, '../../mobile/assets/species');
const PAPER_COLOR = '#FBFAF4';

/** The species that the browser's camera shows. */
export const CAMERA_SPECIES = { id: 'liriodendron-tulipifera', commonName: 'Tulip tree' };

export function loadLeafPlate(speciesId: string) {
  return sharp(path.join(PLATE_DIRECTORY, speciesId, 'leaf.webp'));
}

/** Writes a portrait camera image whose leaf lies inside the placement frame. */
export async function writeCameraFile(filePath: string): Promise<void> {
  await loadLeafPlate(CAMERA_SPECIES.id)
    .resize(360)
    .extend({ left: 60, right: 60, top: 300, bottom: 300, background: PAPER_COLOR })
    .jpeg({ quality: 92 })
    .toFile(filePath);
}
