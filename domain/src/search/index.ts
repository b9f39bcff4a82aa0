export { findQueryPart, indexFeatureBatch } from './matchFeatures.ts';
export * from './searchFinds.ts';
export * from './searchSpecies.ts';
