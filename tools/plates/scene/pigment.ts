import { createNoise2D } from 'simplex-noise';
import { createRandom } from '../random.ts';

const TILE_SIZE = 512;

function createTile(octaves: readonly (readonly [wavelengthPx: number, amplitude: number])[]): Float32Array {
  const noise = createNoise2D(createRandom('pigment').next);
  return new Float32Array(TILE_SIZE ** 2).map((_, index) => {
    let value = 0;
    for (const octave of octaves) {
      value += noise((index % TILE_SIZE) / octave[0], Math.floor(index / TILE_SIZE) / octave[0]) * octave[1];
    }
    return value;
  });
}

/** Granulation: pigment that settles in the paper's tooth. Values are about -1..1. */
export const GRAIN_TILE = createTile([
  [3.4, 0.55],
  [8, 0.45],
]);

/** The uneven density of a wash. Values are about -1..1. */
export const WASH_TILE = createTile([
  [130, 0.55],
  [47, 0.35],
  [19, 0.2],
]);

const mirrorCoordinate = (value: number): number => (value & TILE_SIZE ? ~value : value) & (TILE_SIZE - 1);

/** Index into either tile, which repeats by mirroring. */
export const getTileIndex = (column: number, row: number): number =>
  mirrorCoordinate(row) * TILE_SIZE + mirrorCoordinate(column);
