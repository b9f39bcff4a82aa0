import { createRequire } from 'node:module';
import sharp from 'sharp';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
);

export const INK_COLOR = '#55584C';

export async function renderLabel(
  text: string,
  fontSizePx: number,
): Promise<{ png: Buffer; width: number; height: number }> {
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="${INK_COLOR}">${text}</span>`,
      font: `Inter Medium ${Math.round(fontSizePx)}`,
      fontfile: FONT_PATH,
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  return { png: data, width: info.width, height: info.height };
}
