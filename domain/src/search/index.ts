export * from './searchFinds.ts';
export * from './searchSpecies.ts';
export * from './splitSearchWords.ts';
