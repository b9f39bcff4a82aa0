export type { RgbImage } from './leafRegion.ts';
export { preprocessImage, type ResizeOptions } from './preprocessImage.ts';
