import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import sharp from 'sharp';

/** A marker's image is its touch target, so it is larger than the bead. */
const IMAGE_SIZE = 44;
const CENTER = IMAGE_SIZE / 2;

GlobalFonts.registerFromPath(
  createRequire(import.meta.url).resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  'Inter',
);

function createBeadSvg(diameter: number, fill: string, haloFill: string, content = ''): string {
  const radius = diameter / 2;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}" viewBox="${-CENTER} ${-CENTER} ${IMAGE_SIZE} ${IMAGE_SIZE}">`,
    `<circle r="${CENTER}" fill="${haloFill}" opacity=".3"/>`,
    `<circle cy="1.5" r="${radius + 1.5}" fill="#0D1610" opacity=".2"/>`,
    `<circle r="${radius}" fill="${fill}" stroke="#FFF" stroke-width="1.75"/>`,
    content,
    '</svg>',
  ].join('');
}

function createTreeGlyph(scale: number): string {
  return `<g fill="#FFF" transform="scale(${scale})"><path d="M-4.4 3.4a3.3 3.3 0 0 1-1.3-6 3.1 3.1 0 0 1 3.3-3.9 3.2 3.2 0 0 1 5.4.5 3 3 0 0 1 2.9 3.6 3.2 3.2 0 0 1-1.5 5.8zM-1 3h2v3.4l1.2 1.6h-4.4l1.2-1.6z"/><path d="M0 3.4v-6.4M0 1.6l-2.8-2.6M0 .4l2.6-2.4" stroke="#1B4D25" stroke-linecap="round"/></g>`;
}

export const MARKER_SVGS = {
  pin: createBeadSvg(26, '#1B4D25', 'none', createTreeGlyph(1)),
  activePin: createBeadSvg(30, '#1B4D25', '#F9A825', createTreeGlyph(1.15)),
  cluster: createBeadSvg(34, '#2E7D32', '#66BB6A'),
};

/** Rasterizes `svg` to PNG at a screen density of `scale`, with `text` in its center. */
export function renderMarker(svg: string, scale: number, text = ''): Promise<Buffer> {
  const canvas = createCanvas(IMAGE_SIZE * scale, IMAGE_SIZE * scale);
  const context = canvas.getContext('2d');
  const fontSize = Math.min(15, 18 - 1.8 * text.length);
  context.scale(scale, scale);
  context.font = `${fontSize}px Inter`;
  context.fillStyle = '#FFF';
  context.textAlign = 'center';
  context.fillText(text, CENTER, CENTER + fontSize * 0.36);
  return sharp(Buffer.from(svg), { density: 72 * scale })
    .composite([{ input: canvas.toBuffer('image/png') }])
    .png({ palette: true })
    .toBuffer();
}
