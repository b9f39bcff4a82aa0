export * from './evaluateKey.ts';
export { getLikelihoods } from './likelihood.ts';
export * from './photoScores.ts';
export { NOT_APPLICABLE } from './question.ts';
export * from './questions.ts';
