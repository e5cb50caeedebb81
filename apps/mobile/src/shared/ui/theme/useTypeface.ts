import { useFonts } from 'expo-font';

import { fontFiles } from './fontFiles';

/** Loads the fonts and says whether to draw yet: a phone would keep the measures of its stand-in font. */
export function useTypeface(): boolean {
  const [loaded, failure] = useFonts(fontFiles);
  return loaded || failure !== null;
}
