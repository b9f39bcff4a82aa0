import type { OcclusionMap } from './occlusion.ts';
import type { GeometryBuffer } from './rasterizer.ts';
import type { Hair } from './scene.ts';
import { SAMPLES_PER_SIDE } from './surfacePainter.ts';
import type { Vec3 } from './vector.ts';

const TIP_WIDTH_RATIO = 0.3;

function paintHair(hair: Hair, tone: number, buffer: GeometryBuffer, colors: Float32Array): void {
  const width = buffer.width / SAMPLES_PER_SIDE;
  const height = buffer.height / SAMPLES_PER_SIDE;
  const { color, widthMm, opacity = 1 } = hair;
  const rootWidthPx = (widthMm * buffer.pxPerMm) / SAMPLES_PER_SIDE;
  const depthBias = widthMm + 3 / buffer.pxPerMm;
  const points = hair.points.map(([x, y, z]): Vec3 => [
    (x * buffer.pxPerMm + buffer.offsetX) / SAMPLES_PER_SIDE,
    (buffer.offsetY - y * buffer.pxPerMm) / SAMPLES_PER_SIDE,
    z + depthBias,
  ]);
  for (let segment = 0; segment < points.length - 1; segment++) {
    const start = points[segment]!;
    const end = points[segment + 1]!;
    const isSteep = Math.abs(end[1] - start[1]) > Math.abs(end[0] - start[0]);
    const major = isSteep ? 1 : 0;
    const minor = isSteep ? 0 : 1;
    const run = end[major] - start[major];
    const rise = end[minor] - start[minor];
    const endStep = Math.max(start[major], end[major]) - 0.5;
    for (let step = Math.ceil(Math.min(start[major], end[major]) - 0.5); step < endStep; step++) {
      const t = (step + 0.5 - start[major]) / run;
      const taper = 1 - ((1 - TIP_WIDTH_RATIO) * (segment + t)) / (points.length - 1);
      const span = rootWidthPx * taper * Math.sqrt(1 + (rise / run) ** 2);
      // A stroke narrower than a pixel is drawn one pixel wide and proportionally fainter.
      const halfSpan = Math.max(1, span) / 2;
      const center = start[minor] + rise * t;
      const depth = start[2] + (end[2] - start[2]) * t;
      for (let across = Math.floor(center - halfSpan); across < center + halfSpan; across++) {
        const column = isSteep ? across : step;
        const row = isSteep ? step : across;
        if (column < 0 || row < 0 || column >= width || row >= height) continue;
        if (buffer.depths[(row * buffer.width + column) * SAMPLES_PER_SIDE]! > depth) continue;
        const coverage = Math.min(across + 1, center + halfSpan) - Math.max(across, center - halfSpan);
        const alpha = coverage * Math.min(1, span) * opacity;
        const offset = (row * width + column) * 4;
        for (let channel = 0; channel < 3; channel++) {
          colors[offset + channel]! += (color[channel]! * tone - colors[offset + channel]!) * alpha;
        }
        colors[offset + 3]! += (1 - colors[offset + 3]!) * alpha;
      }
    }
  }
}

/** Blends `hairs` from back to front over the premultiplied `colors`, dimmed where their roots are shaded. */
export function paintHairs(
  hairs: readonly Hair[],
  buffer: GeometryBuffer,
  occlusion: OcclusionMap,
  colors: Float32Array,
): void {
  for (const hair of hairs.toSorted((a, b) => a.points.at(-1)![2] - b.points.at(-1)![2])) {
    const [x, y, z] = hair.points[0]!;
    occlusion.loadSample(x * buffer.pxPerMm + buffer.offsetX, buffer.offsetY - y * buffer.pxPerMm, z, 0);
    paintHair(hair, 1 - 0.16 * occlusion.shadow - 0.22 * occlusion.ambient, buffer, colors);
  }
}
