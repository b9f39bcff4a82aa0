export { toGridReference, type GridReference } from './gridReference.ts';
export { parsePosition } from './parsePosition.ts';
