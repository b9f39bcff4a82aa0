export * from './auth.ts';
export * from './errors.ts';
export * from './finds.ts';
export * from './identify.ts';
export * from './sync.ts';
export * from './tiles.ts';
