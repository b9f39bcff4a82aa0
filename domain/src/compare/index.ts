export { areFormsDistinct, getBarkAppearance, getFruitAppearance, getSizeRatio } from './appearance.ts';
export * from './colors.ts';
export * from './compareSpecies.ts';
export type { Difference, Pair } from './differences.ts';
