import type { SKRSContext2D } from '@napi-rs/canvas';
import { getHeadingAt, movePoint, type Placement, type Point } from './polyline.ts';

export function tracePolylines(context: SKRSContext2D, polylines: Point[][]): void {
  context.beginPath();
  for (const points of polylines) {
    context.moveTo(points[0]!.x, points[0]!.y);
    for (let index = 1; index < points.length; index++) context.lineTo(points[index]!.x, points[index]!.y);
  }
}

export function fillPolygon(context: SKRSContext2D, points: Point[], style: string): void {
  tracePolylines(context, [points]);
  context.fillStyle = style;
  context.fill();
}

export function strokePolylines(
  context: SKRSContext2D,
  polylines: Point[][],
  width: number,
  style: string,
): void {
  tracePolylines(context, polylines);
  context.lineWidth = width;
  context.lineJoin = 'bevel';
  context.strokeStyle = style;
  context.stroke();
}

/** The outline of a stroke whose width varies with the fraction of its length. */
export function createRibbon(points: Point[], getWidth: (fraction: number) => number): Point[] {
  const [right, left] = [1, -1].map((side) =>
    points.map((point, index) =>
      movePoint(
        point,
        getHeadingAt(points, index) + Math.PI / 2,
        (side * getWidth(index / (points.length - 1))) / 2,
      ),
    ),
  );
  return [...right!, ...left!.reverse()];
}

export function applyPlacement(context: SKRSContext2D, { origin, heading, scale }: Placement): void {
  context.translate(origin.x, origin.y);
  context.rotate(-heading);
  context.scale(scale, scale);
}

/** Pixels per local unit, and the local unit vector towards the light at the canvas's upper left. */
export function getLocalView(context: SKRSContext2D): { pxPerUnit: number; light: Point } {
  const { a, b, c, d } = context.getTransform();
  const [x, y] = [-0.72 * a - 0.69 * b, -0.72 * c - 0.69 * d];
  const length = Math.hypot(x, y);
  return { pxPerUnit: Math.sqrt(Math.abs(a * d - b * c)), light: { x: x / length, y: y / length } };
}
