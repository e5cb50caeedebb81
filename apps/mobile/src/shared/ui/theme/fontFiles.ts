import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';

import { typeface } from './index';

export const fontFiles = {
  [typeface.regular]: Manrope_500Medium,
  [typeface.strong]: Manrope_600SemiBold,
  [typeface.heavy]: Manrope_700Bold,
};
