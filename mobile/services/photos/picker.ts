import type { ExifTags } from '@leafmark/domain/photo';

export interface PickedImage {
  /** A temporary copy: a cache file on phones, a `blob:` URL on web. */
  uri: string;
  /** In order of preference. */
  tagSets: ExifTags[];
}

/** The platform's picker. Its methods are described at `Gallery`. */
export interface ImagePicker {
  pickImages(allowsMultipleSelection: boolean): Promise<PickedImage[]>;
  recoverImages(): Promise<PickedImage[]>;
}
