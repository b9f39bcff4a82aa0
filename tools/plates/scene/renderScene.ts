import { measureBounds } from './bounds.ts';
import { paintHairs } from './hairPainter.ts';
import { OcclusionMap } from './occlusion.ts';
import { rasterizeMeshes } from './rasterizer.ts';
import type { Scene } from './scene.ts';
import { SAMPLES_PER_SIDE, SurfacePainter } from './surfacePainter.ts';
import { lerpVectors } from './vector.ts';

interface RenderOptions {
  sizePx: number;
  /** Default `sizePx`. */
  heightPx?: number;
  /** Empty border on each side, as a fraction of that side. Default 0.06. */
  margin?: number;
  /** Replaces automatic framing: the world [x, y] at the image's centre, and the output scale. */
  view?: { center: readonly [number, number]; pxPerMm: number };
}

interface SceneImage {
  /** Straight RGBA on a transparent ground. */
  pixels: Uint8ClampedArray;
  width: number;
  height: number;
  pxPerMm: number;
}

function unpremultiplyColors(colors: Float32Array): Uint8ClampedArray {
  const pixels = new Uint8ClampedArray(colors.length);
  for (let offset = 0; offset < colors.length; offset += 4) {
    const alpha = colors[offset + 3]!;
    if (alpha === 0) continue;
    for (let channel = 0; channel < 3; channel++)
      pixels[offset + channel] = (colors[offset + channel]! / alpha) * 255;
    pixels[offset + 3] = alpha * 255;
  }
  return pixels;
}

/** Renders `scene` orthographically along -z, centred and scaled to fit. */
export function renderScene(
  scene: Scene,
  { sizePx, heightPx = sizePx, margin = 0.06, view }: RenderOptions,
): SceneImage {
  const bounds = measureBounds(scene);
  const { min, max } = bounds;
  const width = Math.round(sizePx) * SAMPLES_PER_SIDE;
  const height = Math.round(heightPx) * SAMPLES_PER_SIDE;
  const pxPerMm = view
    ? view.pxPerMm * SAMPLES_PER_SIDE
    : Math.min(width / (max[0] - min[0]), height / (max[1] - min[1])) * (1 - 2 * margin);
  const [centerX, centerY] = view?.center ?? lerpVectors(min, max, 0.5);
  const offsetX = width / 2 - centerX * pxPerMm;
  const offsetY = height / 2 + centerY * pxPerMm;
  const projection = { width, height, pxPerMm, offsetX, offsetY, shearX: 0, shearY: 0 };
  const buffer = rasterizeMeshes(scene.meshes, projection, 'attributes');
  const occlusion = new OcclusionMap(scene.meshes, bounds, buffer);
  const colors = new SurfacePainter(scene.meshes, bounds, buffer, occlusion).paintSurfaces();
  paintHairs(scene.hairs, buffer, occlusion, colors);
  return {
    pixels: unpremultiplyColors(colors),
    width: width / SAMPLES_PER_SIDE,
    height: height / SAMPLES_PER_SIDE,
    pxPerMm: pxPerMm / SAMPLES_PER_SIDE,
  };
}
