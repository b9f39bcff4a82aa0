export * from './filterFinds.ts';
export * from './sites.ts';
export * from './sortFinds.ts';
