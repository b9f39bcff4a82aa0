export { findQueryPart, indexFeatureBatch } from './matchFeatures.ts';
export { matchWholeName } from './matchNames.ts';
export * from './searchFinds.ts';
export * from './searchSpecies.ts';
