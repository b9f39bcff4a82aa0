import { Asset } from 'expo-asset';
import { FONT_ASSETS } from './fontAssets';

// expo-font watches each font by measuring text, which forces layouts before the first frame.
for (const [family, asset] of Object.entries(FONT_ASSETS)) {
  const fontFace = new FontFace(family, `url("${Asset.fromModule(asset).uri}")`);
  document.fonts.add(fontFace);
  fontFace.load().catch(console.warn);
}

/** A browser redraws text when its font arrives. */
export function useAreFontsReady(): boolean {
  return true;
}
