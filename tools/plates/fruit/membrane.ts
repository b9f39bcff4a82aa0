import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import { Delaunay } from 'd3-delaunay';
import { mixColors, scaleColor, type Rgb } from '../color.ts';
import { evaluateBezier, lerp } from '../interpolation.ts';
import {
  createCurve,
  createTextureMaterial,
  sampleTexture,
  type Scene,
  type Texture,
  type Vec3,
} from '../scene/index.ts';
import type { Specimen } from './specimen.ts';

export type Point = readonly [xMm: number, yMm: number];

export interface Vein {
  points: readonly Point[];
  widthMm: number;
}

interface MembraneShape {
  outline: readonly Point[];
  veins: readonly Vein[];
  /** Size of the cells in the fine vein network. Without it there is no network. */
  areoleMm?: number;
}

interface MembraneStyle {
  getColor: (xMm: number, yMm: number) => Rgb;
  /** Bends the flat shape into space. */
  warpPoint: (xMm: number, yMm: number) => Vec3;

  /** A coarse mesh is small on the plate, so it also gets a smaller texture, which does not alias. */
  segments: readonly [number, number];
}

const TEXTURE_SIZE_PX = 1000;
const MIN_FINE_ROW_COUNT = 48;

/** `count` + 1 evenly spaced samples of `getPoint` over 0..1. */
export const samplePoints = (count: number, getPoint: (t: number) => Point): Point[] =>
  Array.from({ length: count + 1 }, (_, index) => getPoint(index / count));

export function createPlaneCurve(controls: readonly Point[]): (t: number) => Point {
  const getCurvePoint = createCurve(controls.map(([x, y]) => [x, y, 0]));
  return (t) => {
    const [x, y] = getCurvePoint(t);
    return [x, y];
  };
}

export const smoothPoints = (controls: readonly Point[]): Point[] =>
  samplePoints(controls.length * 8, createPlaneCurve(controls));

/** Completes the right half of an outline with its mirror image. */
export const mirrorOutline = (half: readonly Point[]): Point[] => [
  ...half,
  ...half.map(([x, y]): Point => [-x, y]).reverse(),
];

/** A vein along the quadratic Bézier curve with these control points. */
export function createVein(start: Point, control: Point, end: Point, widthMm: number): Vein {
  return { points: samplePoints(12, (t) => evaluateBezier([start, control, end], t)), widthMm };
}

function tracePath(context: SKRSContext2D, points: readonly Point[]): void {
  context.beginPath();
  points.forEach(([x, y], index) => (index === 0 ? context.moveTo(x, y) : context.lineTo(x, y)));
}

function resampleCanvas(source: Canvas, factor: number): Texture {
  const width = Math.ceil(source.width * factor);
  const height = Math.ceil(source.height * factor);
  const context = createCanvas(width, height).getContext('2d');
  context.imageSmoothingQuality = 'medium';
  context.drawImage(source, 0, 0, width, height);
  return { pixels: context.getImageData(0, 0, width, height).data, width, height };
}

/** Rasterizes a thin veined wing or bract once, and returns a function that adds copies of it. */
export function createMembrane({ random, noise }: Specimen, { outline, veins, areoleMm }: MembraneShape) {
  const left = Math.min(...outline.map(([x]) => x));
  const bottom = Math.min(...outline.map(([, y]) => y));
  const right = Math.max(...outline.map(([x]) => x));
  const top = Math.max(...outline.map(([, y]) => y));
  const sizeMm = Math.max(right - left, top - bottom);
  const pxPerMm = TEXTURE_SIZE_PX / sizeMm;
  const width = Math.ceil((right - left) * pxPerMm);
  const height = Math.ceil((top - bottom) * pxPerMm);
  // Alpha holds the silhouette, and red the strength of the veins.
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.setTransform(pxPerMm, 0, 0, -pxPerMm, -left * pxPerMm, top * pxPerMm);
  tracePath(context, outline);
  context.fill();
  context.globalCompositeOperation = 'source-atop';
  context.lineCap = 'round';
  if (areoleMm) {
    const siteCount = ((right - left) * (top - bottom)) / areoleMm ** 2;
    const sites = Array.from({ length: siteCount }, (): [number, number] => [
      random.sampleRange(left, right),
      random.sampleRange(bottom, top),
    ]);
    context.beginPath();
    Delaunay.from(sites).voronoi([left, bottom, right, top]).render(context);
    context.strokeStyle = '#700';
    context.lineWidth = 2.5 / pxPerMm;
    context.stroke();
  }
  for (const { points, widthMm } of veins) {
    context.strokeStyle = `rgb(${random.sampleInteger(170, 255)},0,0)`;
    for (let index = 1; index < points.length; index++) {
      context.lineWidth = widthMm * (1 - (0.65 * index) / points.length);
      tracePath(context, points.slice(index - 1, index + 1));
      context.stroke();
    }
  }
  const fineTexture = resampleCanvas(canvas, 1);
  const coarseTexture = resampleCanvas(canvas, 0.3);
  const { isCovered } = createTextureMaterial(fineTexture);
  return (scene: Scene, { getColor, warpPoint, segments }: MembraneStyle): void => {
    const texture = segments[1] < MIN_FINE_ROW_COUNT ? coarseTexture : fineTexture;
    scene.addSurface({
      segments,
      getPoint: (u, v) => warpPoint(lerp(left, right, u), lerp(bottom, top, v)),
      material: {
        isCovered,
        translucency: 0.4,
        gloss: 0.16,
        getBump: ({ u, v }) => sampleTexture(texture, u, v)[0] * sizeMm * 0.0009,
        color: ({ u, v, noiseOffset }) => {
          const x = lerp(left, right, u);
          const y = lerp(bottom, top, v);
          const color = scaleColor(
            getColor(x, y),
            1 + 0.045 * noise.sample2D((x / sizeMm) * 9 + noiseOffset, (y / sizeMm) * 7),
          );
          return mixColors(
            color,
            [color[0] * 0.62, color[1] * 0.58, color[2] * 0.48],
            sampleTexture(texture, u, v)[0] * 0.72,
          );
        },
      },
    });
  };
}
