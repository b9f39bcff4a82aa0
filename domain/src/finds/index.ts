export * from './bySpecies.ts';
export * from './edits.ts';
export * from './find.ts';
export * from './localTime.ts';
export * from './merge.ts';
export * from './recognitionState.ts';
export * from './syncState.ts';
