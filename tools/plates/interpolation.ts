export function clamp(value: number, min = 0, max = 1): number {
  return value < min ? min : value > max ? max : value;
}

export function lerp(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Hermite step from 0 at `start` to 1 at `end`; `start` may exceed `end`. */
export function smoothstep(start: number, end: number, value: number): number {
  const fraction = clamp((value - start) / (end - start));
  return fraction * fraction * (3 - 2 * fraction);
}

export function getMidpoint([min, max]: readonly [number, number]): number {
  return lerp(min, max, 0.5);
}

/** De Casteljau evaluation at `t` in [0, 1] of a Bézier curve of any degree and dimension. */
export function evaluateBezier<Point extends readonly number[]>(
  controlPoints: readonly Point[],
  t: number,
): Point {
  return controlPoints[0]!.map((_, axis) => {
    const values = controlPoints.map((point) => point[axis]!);
    for (let count = values.length - 1; count > 0; count--) {
      for (let index = 0; index < count; index++) values[index] = lerp(values[index]!, values[index + 1]!, t);
    }
    return values[0]!;
  }) as readonly number[] as Point;
}
