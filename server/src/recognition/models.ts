import type { ModelManifest } from '@leafmark/domain/api';
import builtIn from '../../models/built-in/model.json' with { type: 'json' };
import large from '../../models/large/model.json' with { type: 'json' };
import medium from '../../models/medium/model.json' with { type: 'json' };

/** The content of server/models/NAME/model.json, which training writes. */
export interface Model extends ModelManifest {
  name: string;
  inputSizePx: number;
  /** Run in order. Each graph's inputs are outputs of earlier graphs, in this model or an earlier one. */
  graphFiles: string[];
  /** The model is skipped when the one before it gives a species, or no plant, at least this score. */
  skipScore?: number;
  /** The publisher's bytes that the graphs address as external data, stored as `fileName`. */
  weights?: {
    repository: string;
    revision: string;
    sourceFileName: string;
    startByte: number;
    sizeBytes: number;
    sha256: string;
    fileName: string;
  };
}

/** From fastest to most accurate. Each refines the outputs of those before it. */
export const MODELS: readonly [Model, ...Model[]] = [builtIn, medium, large];
