export type Vec3 = readonly [number, number, number];

export const TAU = Math.PI * 2;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

export const add = (a: Vec3, b: Vec3): Vec3 => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];

export const subtract = (a: Vec3, b: Vec3): Vec3 => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];

export const scale = (a: Vec3, factor: number): Vec3 => [a[0] * factor, a[1] * factor, a[2] * factor];

/** Returns `a + b * factor`. */
export const addScaled = (a: Vec3, b: Vec3, factor: number): Vec3 => [
  a[0] + b[0] * factor,
  a[1] + b[1] * factor,
  a[2] + b[2] * factor,
];

export const dot = (a: Vec3, b: Vec3): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const cross = (a: Vec3, b: Vec3): Vec3 => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

export const getLength = (a: Vec3): number => Math.sqrt(dot(a, a));

export const normalize = (a: Vec3): Vec3 => scale(a, 1 / (getLength(a) || 1));

export const lerpVectors = (a: Vec3, b: Vec3, t: number): Vec3 => addScaled(a, subtract(b, a), t);

/** Right-handed rotation of `a` about the unit vector `axis`. */
export function rotateAround(a: Vec3, axis: Vec3, degrees: number): Vec3 {
  const cosine = Math.cos(toRadians(degrees));
  const rotated = addScaled(scale(a, cosine), cross(axis, a), Math.sin(toRadians(degrees)));
  return addScaled(rotated, axis, dot(axis, a) * (1 - cosine));
}

/** Unit vector `polarDegrees` away from +y. Azimuth 0 leans to the viewer (+z), 90 to the right (+x). */
export function getDirection(polarDegrees: number, azimuthDegrees: number): Vec3 {
  const polar = toRadians(polarDegrees);
  const azimuth = toRadians(azimuthDegrees);
  return [Math.sin(polar) * Math.sin(azimuth), Math.cos(polar), Math.sin(polar) * Math.cos(azimuth)];
}
