export * from './evaluateKey.ts';
export { getMatchingAnswers } from './likelihood.ts';
export { NOT_APPLICABLE } from './question.ts';
export * from './questions.ts';
