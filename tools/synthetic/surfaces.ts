import type { SKRSContext2D } from '@napi-rs/canvas';
import { formatColor, mixColors, parseHexColor, scaleColor } from '../plates/color.ts';
import { strokePolylines } from '../plates/leaf/canvasPaths.ts';
import { sampleField } from '../plates/leaf/field.ts';
import { movePoint } from '../plates/leaf/polyline.ts';
import { createNoise, type Noise } from '../plates/noise.ts';
import type { Random } from '../plates/random.ts';

interface SurfaceMaterial {
  colors: string[];
  /** Amplitude of the per-pixel speckle. */
  grain: number;
  /** Relative brightness about 0, at a position in image widths. */
  getTone: (noise: Noise, x: number, y: number) => number;
}

const MATERIALS = {
  paper: {
    colors: ['#ffffff', '#f6f5f0', '#eeeeee', '#e2e3e6', '#d4d2cc', '#c4c6cc'],
    grain: 0.006,
    getTone: (noise, x, y) => 0.025 * noise.sampleFractal2D(x, y, 2),
  },
  table: {
    colors: ['#c9a272', '#a87848', '#7a5234', '#ddc7a2', '#9c9488', '#d9d4c8'],
    grain: 0.02,
    getTone: (noise, x, y) =>
      0.18 * noise.sampleFractal2D(x * 14 + 0.7 * noise.sample2D(x * 2, y), y * 0.6, 3, 0.8),
  },
  pavement: {
    colors: ['#a5a29a', '#8b8b8c', '#bab2a2', '#66676a', '#a8887a'],
    grain: 0.17,
    getTone: (noise, x, y) =>
      0.1 * noise.sampleFractal2D(x * 3, y * 3, 3, 0.7) + 0.12 * noise.sample2D(x * 55, y * 55),
  },
  grass: {
    colors: ['#4a5528', '#54492e', '#3a4a22'],
    grain: 0.2,
    getTone: (noise, x, y) => 0.5 * noise.sampleFractal2D(x * 6, y * 6, 2),
  },
} satisfies Record<string, SurfaceMaterial>;

export type Surface = keyof typeof MATERIALS;

function drawGrassBlades(context: SKRSContext2D, random: Random): void {
  const { width, height } = context.canvas;
  const layerCount = 12;
  for (let layer = 0; layer < layerCount; layer++) {
    const blades = Array.from({ length: 120 }, () => {
      const root = { x: random.next() * width, y: random.next() * height };
      const heading = random.sampleJitter(Math.PI);
      const middle = movePoint(root, heading, random.sampleRange(5, 22));
      return [root, middle, movePoint(middle, heading + random.sampleJitter(0.5), random.sampleRange(5, 18))];
    });
    const color = mixColors([0.4, 0.58, 0.22], [0.74, 0.7, 0.44], random.next() ** 2);
    strokePolylines(
      context,
      blades,
      random.sampleRange(0.8, 2.2),
      formatColor(scaleColor(color, 0.5 + (0.6 * layer) / layerCount)),
    );
  }
}

export function drawSurface(context: SKRSContext2D, surface: Surface, random: Random): void {
  const { width, height } = context.canvas;
  const { colors, grain, getTone } = MATERIALS[surface];
  const noise = createNoise(random);
  const angle = random.sampleJitter(Math.PI);
  const [sine, cosine] = [Math.sin(angle) / width, Math.cos(angle) / width];
  const tones = sampleField({ width, height }, surface === 'paper' ? 16 : 2, (x, y) =>
    getTone(noise, x * cosine + y * sine, y * cosine - x * sine),
  );
  const color = parseHexColor(random.pickItem(colors));
  const image = context.createImageData(width, height);
  tones.forEach((tone, index) => {
    const level = 255 * (1 + tone + random.sampleJitter(grain));
    for (let channel = 0; channel < 3; channel++) image.data[index * 4 + channel] = color[channel]! * level;
    image.data[index * 4 + 3] = 255;
  });
  context.putImageData(image, 0, 0);
  if (surface === 'grass') drawGrassBlades(context, random);
}
