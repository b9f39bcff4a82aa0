export { toGridReference, type GridReference } from './gridReference.ts';
export { getGridSquares } from './gridSquares.ts';
export { parsePosition } from './parsePosition.ts';
