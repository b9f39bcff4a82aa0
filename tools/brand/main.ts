import path from 'node:path';
import sharp from 'sharp';
import { ICON_FOREGROUND_SVG, ICON_SVG, LOGO_SVG, SPRIGS_SVG, WOODLAND_SVG } from './artwork.ts';

const outputDirectory = path.join(import.meta.dirname, '../../mobile/assets/brand');
const loadSvg = (svg: string) => sharp(Buffer.from(svg));

const images = {
  // The App Store refuses an icon with an alpha channel.
  'icon.png': loadSvg(ICON_SVG).removeAlpha(),
  'icon-foreground.png': loadSvg(ICON_FOREGROUND_SVG),
  'logo.png': loadSvg(LOGO_SVG).resize(192),
  'sprigs.png': loadSvg(SPRIGS_SVG),
  'woodland.webp': loadSvg(WOODLAND_SVG).blur(11).webp({ quality: 88 }),
};

for (const [fileName, image] of Object.entries(images)) {
  await image.toFile(path.join(outputDirectory, fileName));
}
