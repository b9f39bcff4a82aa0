import type { Species } from '@leafmark/domain/catalogue';

export interface PlateRequest {
  species: Species;
  /** Selects the natural variation. Equal requests give identical pixels. */
  seed: number;
  /** Width and height of the square image. */
  sizePx: number;
}

/** The scale of a magnified detail. `x` and `y` locate the center of its bar, as fractions of the plate. */
export interface InsetScale {
  pxPerMm: number;
  x: number;
  y: number;
}

export interface PlateArtwork {
  /** `sizePx` × `sizePx` sRGB RGBA bytes with straight alpha, on a transparent background. */
  pixels: Uint8Array | Uint8ClampedArray;
  pxPerMm: number;
  insetScales?: InsetScale[];
  /** The subject alone, as `CUTOUT_SIZE_PX` × `CUTOUT_SIZE_PX` RGBA bytes with straight alpha. */
  cutoutPixels?: Uint8ClampedArray;
}

export interface CaptionedArtwork extends PlateArtwork {
  /** Tells the app's user what each figure shows. */
  caption: string;
}

export type PlateRenderer = (request: PlateRequest) => CaptionedArtwork | Promise<CaptionedArtwork>;

export const PAPER_COLOR = '#FBFAF4';
export const FULL_SIZE_PX = 1200;
export const SMALL_SIZE_PX = 400;
export const CUTOUT_SIZE_PX = 320;
