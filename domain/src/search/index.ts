export * from './searchSpecies.ts';
export * from './splitSearchWords.ts';
