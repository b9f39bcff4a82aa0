import regular from '../assets/fonts/Inter_400Regular.ttf';
import italic from '../assets/fonts/Inter_400Regular_Italic.ttf';
import semibold from '../assets/fonts/Inter_600SemiBold.ttf';
import icons from '../assets/fonts/materialdesignicons-webfont.ttf';
import display from '../assets/fonts/Poppins_600SemiBold.ttf';
import { fonts } from './tokens';

export const FONT_ASSETS = {
  [fonts.display]: display,
  [fonts.regular]: regular,
  [fonts.italic]: italic,
  [fonts.semibold]: semibold,
  [fonts.icons]: icons,
};
