import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { fonts } from './tokens';

export const FONT_ASSETS = {
  [fonts.display]: Poppins_600SemiBold,
  [fonts.regular]: Inter_400Regular,
  [fonts.italic]: Inter_400Regular_Italic,
  [fonts.semibold]: Inter_600SemiBold,
};
