export * from './bySpecies.ts';
export * from './edits.ts';
export * from './fields.ts';
export * from './find.ts';
export * from './localTime.ts';
export * from './recognitionPhotos.ts';
export * from './recognitionState.ts';
