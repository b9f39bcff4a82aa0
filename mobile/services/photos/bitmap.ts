import type { CropRect, Size } from '@leafmark/domain/photo';

export interface EncodedJpeg {
  /** Temporary: a cache file on phones, a `blob:` URL on web. */
  uri: string;
  byteCount: number;
  discard(): void;
}

/** Decoded, upright pixels. They carry no metadata, so neither does a JPEG encoded from them. */
export interface Bitmap extends Size {
  transform(crop: CropRect, outputSize: Size): Promise<Bitmap>;
  encodeJpeg(quality: number): Promise<EncodedJpeg>;
  release(): void;
}

export type DecodeBitmap = (uri: string) => Promise<Bitmap>;
