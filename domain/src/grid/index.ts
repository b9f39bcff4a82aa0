export { toGridReference, type GridReference } from './gridReference.ts';
export { getGridSquares, type GridSquare } from './gridSquares.ts';
export { parsePosition } from './parsePosition.ts';
