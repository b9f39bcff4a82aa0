import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { formatColor, parseHexColor, scaleColor } from '../plates/color.ts';
import { strokePolylines } from '../plates/leaf/canvasPaths.ts';
import { blurField } from '../plates/leaf/field.ts';
import { getPoseAt, movePoint, sampleArc } from '../plates/leaf/polyline.ts';
import type { Random } from '../plates/random.ts';

const SKIN_COLORS = ['#e9bca4', '#dda88c', '#c98f6e', '#b57c5c', '#96644a'];
const SIZE_PX = 256;
/** Root, heading and length of the thumb and each finger, in pixels. */
const DIGITS = [
  { x: 96, y: 84, heading: -0.85, length: 72 },
  { x: 99, y: 140, heading: -0.12, length: 82 },
  { x: 120, y: 144, heading: -0.02, length: 92 },
  { x: 141, y: 142, heading: 0.05, length: 85 },
  { x: 160, y: 130, heading: 0.17, length: 72 },
];

/** An open hand, palm up, centred on the origin and `sizePx` from the wrist to the fingertips. */
export function drawHand(target: SKRSContext2D, sizePx: number, random: Random): void {
  const canvas = createCanvas(SIZE_PX, SIZE_PX);
  const context = canvas.getContext('2d');
  const color = parseHexColor(random.pickItem(SKIN_COLORS));
  const digits = DIGITS.map((digit) =>
    sampleArc(digit, digit.heading + random.sampleJitter(0.05), digit.length, random.sampleJitter(0.12)),
  );
  context.lineCap = 'round';
  strokePolylines(context, digits, 21, formatColor(color));
  strokePolylines(context, [sampleArc({ x: 128, y: 92 }, 0, 34, 0)], 86, formatColor(color));
  strokePolylines(context, [sampleArc({ x: 130, y: 0 }, 0, 80, 0)], 60, formatColor(color));
  const jointCreases = digits.flatMap((digit) =>
    [0.28, 0.56, 0.82].map((fraction) => {
      const { point, heading } = getPoseAt(digit, fraction);
      return [-8, 8].map((offset) => movePoint(point, heading + Math.PI / 2, offset));
    }),
  );
  const palmCreases = [
    sampleArc({ x: 90, y: 126 }, 1.8, 78, 1.6),
    sampleArc({ x: 90, y: 129 }, 1.7, 68, 0.5),
    sampleArc({ x: 112, y: 146 }, 2.1, 58, -0.6),
  ];
  strokePolylines(context, [...jointCreases, ...palmCreases], 0.9, formatColor(scaleColor(color, 0.62), 0.5));

  const image = context.getImageData(0, 0, SIZE_PX, SIZE_PX);
  const mask = new Float32Array(SIZE_PX * SIZE_PX).map((_, index) => image.data[index * 4 + 3]! / 255);
  blurField(mask, canvas, 6).forEach((thickness, index) => {
    const tone =
      0.3 + 0.72 * thickness + 2.5 * (thickness - (mask[index - 1] ?? 0)) + random.sampleJitter(0.025);
    // Light scattered under the skin keeps its shadows red.
    image.data[index * 4]! *= 0.25 + 0.75 * tone;
    image.data[index * 4 + 1]! *= tone;
    image.data[index * 4 + 2]! *= tone;
  });
  context.putImageData(image, 0, 0);
  target.drawImage(canvas, -sizePx / 2, -sizePx / 2, sizePx, sizePx);
}
