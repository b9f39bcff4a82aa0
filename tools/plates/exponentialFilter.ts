/**
 * Smooths `values` in place, forwards and then backwards, between samples `stride` apart.
 * A `weight` of 1 changes nothing.
 */
export function applyExponentialFilter(values: Float32Array, stride: number, weight: number): void {
  for (let index = stride; index < values.length; index++) {
    values[index] = values[index - stride]! + (values[index]! - values[index - stride]!) * weight;
  }
  for (let index = values.length - stride - 1; index >= 0; index--) {
    values[index] = values[index + stride]! + (values[index]! - values[index + stride]!) * weight;
  }
}
