import type { diagramColors } from '../../../styles/tokens';

export type DiagramColor = keyof typeof diagramColors;
export type Point = readonly [x: number, y: number];

/** One SVG path in a 100 × 100 view box. */
export interface Shape {
  path: string;
  fill?: DiagramColor;
  stroke?: DiagramColor;
  strokeWidth?: number;
  transform?: string;
}

const formatPoint = ([x, y]: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** The point at `distance` from the origin, `degrees` clockwise from straight up. */
export function getPolarPoint(degrees: number, distance: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [Math.sin(radians) * distance, -Math.cos(radians) * distance];
}

export function mixPoints(start: Point, end: Point, fraction: number): Point {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

export function addPoints(first: Point, second: Point): Point {
  return [first[0] + second[0], first[1] + second[1]];
}

/** `command` is an SVG path command that takes the points after the first. */
export function formatPath(points: readonly Point[], command: 'L' | 'Q' | 'C' = 'L'): string {
  const [start, ...rest] = points.map(formatPoint);
  return `M${start}${command}${rest.join(' ')}`;
}

export function drawLine(path: string, stroke: DiagramColor = 'ink', strokeWidth = 1): Shape {
  return { path, stroke, strokeWidth };
}

export function drawArea(path: string, fill: DiagramColor = 'green', strokeWidth = 1.2): Shape {
  return { path: `${path}Z`, fill, stroke: 'ink', strokeWidth };
}

export function drawEllipse([x, y]: Point, radiusX: number, fill: DiagramColor, radiusY = radiusX): Shape {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return { path: `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`, fill };
}

function prependTransform(shapes: Shape[], transform: string): Shape[] {
  return shapes.map((shape) => ({ ...shape, transform: `${transform} ${shape.transform ?? ''}`.trim() }));
}

/** Parts are drawn at the origin and pointing up, then moved into position. Rotation is clockwise. */
export function moveShapes(shapes: Shape[], origin: Point, degrees = 0, scale = 1): Shape[] {
  return prependTransform(
    shapes,
    `translate(${formatPoint(origin)}) rotate(${degrees.toFixed(1)}) scale(${scale})`,
  );
}

/** Returns `shapes` with their reflection in the vertical axis. */
export function addReflection(shapes: Shape[]): Shape[] {
  return [...shapes, ...prependTransform(shapes, 'scale(-1 1)')];
}

/** `fraction` runs from 0 to 1. */
export function repeatShapes(
  count: number,
  draw: (fraction: number, index: number) => Shape | Shape[],
): Shape[] {
  return Array.from({ length: count }, (_, index) => draw(index / Math.max(1, count - 1), index)).flat();
}

/** An outlined ellipse. */
export function drawOval(center: Point, radiusX: number, fill: DiagramColor, radiusY = radiusX): Shape {
  return {
    ...drawEllipse(center, radiusX, fill, radiusY),
    stroke: 'ink',
    strokeWidth: radiusX < 8 ? 0.8 : 1.2,
  };
}

/** Alternates between -1 (left) and 1 (right). */
export const getSide = (index: number) => (index % 2 ? 1 : -1);
