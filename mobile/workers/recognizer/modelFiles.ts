export type ModelFileName = 'runtime' | 'encoder' | 'head';

export interface ModelFile {
  /** Contains a hash of the content. */
  path: string;
  byteCount: number;
}

export type ModelFiles = Record<ModelFileName, ModelFile>;

/** A model file did not arrive whole. */
export class DownloadError extends Error {}
