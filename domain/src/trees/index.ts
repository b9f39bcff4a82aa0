export * from './detailLabels.ts';
export * from './measurements.ts';
export * from './trees.ts';
