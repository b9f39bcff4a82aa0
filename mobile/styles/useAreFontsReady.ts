import { useFonts } from 'expo-font';
import { FONT_ASSETS } from './fontAssets';

/** A native view does not redraw its text when a font arrives. If one fails, the system's font is used. */
export function useAreFontsReady(): boolean {
  const [areLoaded, error] = useFonts(FONT_ASSETS);
  return areLoaded || error !== null;
}
