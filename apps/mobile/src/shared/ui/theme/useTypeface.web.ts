import { useEffect } from 'react';

import { fontFiles } from './fontFiles';

/** A browser swaps the fonts in. expo-font would lay out trial text to watch for that, which slows the start. */
export function useTypeface(): boolean {
  useEffect(() => {
    for (const [family, url] of Object.entries(fontFiles)) {
      const face = new FontFace(family, `url("${url}")`, { display: 'swap' });
      document.fonts.add(face);
      face.load().catch(() => undefined);
    }
  }, []);
  return true;
}
