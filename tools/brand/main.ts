import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {
  ICON_FOREGROUND_SVG,
  ICON_SVG,
  LOGO_SVG,
  MASKABLE_ICON_SVG,
  SPRIGS_SVG,
  WOODLAND_SVG,
} from './artwork.ts';

const outputDirectory = path.join(import.meta.dirname, '../../mobile');
const loadSvg = (svg: string) => sharp(Buffer.from(svg));

const images = {
  // The App Store refuses an icon with an alpha channel.
  'assets/brand/icon.png': loadSvg(ICON_SVG).removeAlpha(),
  'assets/brand/icon-foreground.png': loadSvg(ICON_FOREGROUND_SVG),
  'assets/brand/logo.png': loadSvg(LOGO_SVG).resize(192),
  'assets/brand/sprigs.png': loadSvg(SPRIGS_SVG),
  'assets/brand/woodland.webp': loadSvg(WOODLAND_SVG).blur(11).webp({ quality: 88 }),
  'public/icons/apple-touch-icon.png': loadSvg(ICON_SVG).removeAlpha().resize(180),
  'public/icons/icon-192.png': loadSvg(LOGO_SVG).resize(192),
  'public/icons/icon-512.png': loadSvg(LOGO_SVG).resize(512),
  'public/icons/maskable-512.png': loadSvg(MASKABLE_ICON_SVG).removeAlpha().resize(512),
};

for (const [filePath, image] of Object.entries(images)) {
  await image.toFile(path.join(outputDirectory, filePath));
}
await writeFile(path.join(outputDirectory, 'public/icons/splash.svg'), ICON_FOREGROUND_SVG);
