export * from './exif.ts';
export * from './geometry.ts';
