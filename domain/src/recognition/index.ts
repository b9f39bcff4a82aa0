export * from './candidates.ts';
export * from './probableGenus.ts';
