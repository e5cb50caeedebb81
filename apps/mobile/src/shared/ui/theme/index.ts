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

/**
 * In dp. `largest` is where the user's text size stops growing it: body text and labels double, while big
 * figures, already easy to read, stay whole on a narrow phone.
 */
export const typeScale = {
  hero: { size: 38, line: 46, largest: 40 },
  display: { size: 30, line: 36, largest: 33 },
  /** For a display amount with paise or in crores: sixteen characters fit a card on a 320-wide phone. */
  long: { size: 26, line: 34, largest: 26 },
  title: { size: 24, line: 32, largest: 32 },
  figure: { size: 20, line: 25, largest: 30 },
  lead: { size: 16, line: 22, largest: 30 },
  body: { size: 15, line: 22, largest: 30 },
  label: { size: 13, line: 18, largest: 26 },
  caps: { size: 11, line: 15, largest: 22 },
  tab: { size: 12, line: 16, largest: 14 },
} as const;

export const corners = { field: 12, card: 16, panel: 20 } as const;

/** Page padding, and the gap between cards. */
export const gutter = 16;

/** The widest that a screen's content grows on a tablet or desktop. */
export const columnWidth = 720;

export const shadows = {
  card: { boxShadow: `0 4px 20px ${palette.ink}0D` },
  raised: { boxShadow: `0 10px 32px ${palette.ink}1A` },
} as const;

/** The colours of a state: `strong` for text and icons, on `soft`. */
export const stateColours = {
  neutral: { strong: 'muted', soft: 'tint' },
  info: { strong: 'navy', soft: 'tint-strong' },
  success: { strong: 'success', soft: 'success-soft' },
  warning: { strong: 'warning', soft: 'warning-soft' },
  error: { strong: 'error', soft: 'error-soft' },
} as const satisfies Record<string, { strong: PaletteColour; soft: PaletteColour }>;
export type StateTone = keyof typeof stateColours;
