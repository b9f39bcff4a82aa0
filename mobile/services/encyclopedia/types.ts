import type { Species } from '@leafmark/domain/catalogue';

export interface SpeciesPhoto {
  uri: string;
  credit: string;
  /** Short name, such as "CC BY-NC 2.0". */
  license: string;
  licenseUrl: string;
  /** The species' page in the encyclopedia. */
  pageUrl: string;
}

export interface Encyclopedia {
  /** Rejects if the encyclopedia cannot be reached. */
  getPhotos(species: Species): Promise<SpeciesPhoto[]>;
}
