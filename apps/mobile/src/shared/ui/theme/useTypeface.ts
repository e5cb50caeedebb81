import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

import { typeface } from './index';

const fontFiles = {
  [typeface.regular]: { uri: Manrope_500Medium, display: FontDisplay.SWAP },
  [typeface.strong]: { uri: Manrope_600SemiBold, display: FontDisplay.SWAP },
  [typeface.heavy]: { uri: Manrope_700Bold, display: FontDisplay.SWAP },
};

/** Loads the fonts and says whether to draw yet. A browser swaps them in; a phone would keep its first measure. */
export function useTypeface(): boolean {
  const [loaded, failure] = useFonts(fontFiles);
  return Platform.OS === 'web' || loaded || failure !== null;
}
