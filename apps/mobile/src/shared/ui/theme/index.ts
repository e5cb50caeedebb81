// JSON, so that app.config.ts and the icon script can read the colours without a compiler.
import paletteValues from './palette.json';

export const palette = paletteValues;
export type PaletteColour = keyof typeof palette;

/** Each weight is a family of its own: Android does not pick a loaded font by weight. */
export const typeface = {
  regular: 'Manrope_500Medium',
  strong: 'Manrope_600SemiBold',
  heavy: 'Manrope_700Bold',
} as const;

/** Size and line height, in dp. */
export const typeScale = {
  hero: [38, 46],
  display: [30, 36],
  title: [24, 32],
  figure: [20, 25],
  lead: [16, 22],
  body: [15, 22],
  label: [13, 18],
  caps: [11, 15],
} as const;

export const corners = { field: 12, card: 16, panel: 20 } as const;

/** The widest that a screen's content grows on a tablet or desktop. */
export const columnWidth = 720;

export const shadows = {
  card: { boxShadow: `0 4px 20px ${palette.ink}0D` },
  raised: { boxShadow: `0 10px 32px ${palette.ink}1A` },
} as const;
