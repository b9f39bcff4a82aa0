import type { Pose, Scene } from '../scene/index.ts';

export type SeedView = readonly [pose: Pose, addPart: (scene: Scene) => void];

export interface SeedPlateContent {
  views: SeedView[];
  caption: string;
  /** Adds a figure that is magnified beside the views. */
  addDetail?: (scene: Scene) => void;
}

export const SEGMENT_COUNT = 96;
