export * from './bounds.ts';
export * from './scale.ts';
