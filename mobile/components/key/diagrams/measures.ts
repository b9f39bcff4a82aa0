import { drawLine, drawOval, moveShapes, type Point, type Shape } from './shapes';

/** A bank card, upright, as a measure of `length` units for its 85.6 mm. Its lower left corner is at `origin`. */
export function drawBankCard(origin: Point, length: number): Shape[] {
  const card: Shape[] = [
    {
      path: 'M5 0H49Q54 0 54 -5V-81Q54 -86 49 -86H5Q0 -86 0 -81V-5Q0 0 5 0Z',
      fill: 'card',
      stroke: 'cardEdge',
      strokeWidth: 2,
    },
    { path: 'M24 -74h12v14h-12Z', fill: 'cardEdge' },
    drawLine('M13 -74v12m0 5v12m0 5v12m0 5v12', 'cardEdge', 3),
  ];
  return moveShapes(card, origin, 0, length / 86);
}

/** A 5p coin, as a measure of `diameter` units for its 18 mm. */
export function drawCoin(center: Point, diameter: number): Shape[] {
  const coin: Shape[] = [
    { ...drawOval([0, 0], 20, 'card'), stroke: 'cardEdge', strokeWidth: 2 },
    drawLine('M-1 -10H-9L-10 -2C2 -5 2 9 -10 6M4 13V-2C14 -5 14 9 4 6', 'cardEdge', 2.2),
  ];
  return moveShapes(coin, center, 0, diameter / 40);
}
