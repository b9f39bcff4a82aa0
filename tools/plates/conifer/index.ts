export { renderConePlate } from './conePlate.ts';
export { renderConiferFlowerPlate } from './flowerPlate.ts';
export { renderConiferFoliage, renderNeedlePlate } from './needlePlate.ts';
