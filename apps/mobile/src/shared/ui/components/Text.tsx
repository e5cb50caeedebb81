import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { speakAmounts } from '@/shared/lib/display/speech';

import { palette, type PaletteColour, typeScale } from '../theme';
import { phoneLabel } from './phoneLabel';

const variants = {
  hero: { classes: 'font-heavy text-hero', scale: typeScale.hero },
  display: { classes: 'font-heavy text-display', scale: typeScale.display },
  long: { classes: 'font-heavy text-long', scale: typeScale.long },
  title: { classes: 'font-heavy text-title', scale: typeScale.title },
  figure: { classes: 'font-heavy text-figure', scale: typeScale.figure },
  lead: { classes: 'font-heavy text-lead', scale: typeScale.lead },
  body: { classes: 'font-regular text-body', scale: typeScale.body },
  strong: { classes: 'font-strong text-body', scale: typeScale.body },
  label: { classes: 'font-strong text-label', scale: typeScale.label },
  small: { classes: 'font-regular text-label', scale: typeScale.label },
  caps: { classes: 'font-heavy text-caps uppercase tracking-[0.6px]', scale: typeScale.caps },
  tab: { classes: 'font-strong text-tab', scale: typeScale.tab },
};

export type TextVariant = keyof typeof variants;
/** The palette's colours that keep a contrast of 4.5 as text. */
export type TextTone = Extract<
  PaletteColour,
  'ink' | 'muted' | 'navy' | 'teal-text' | 'white' | 'success' | 'warning' | 'error'
>;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
}

export function Text({ variant = 'body', tone = 'ink', className = '', style, ...rest }: TextProps) {
  const { classes, scale } = variants[variant];
  const sentence =
    typeof rest.children === 'string' && rest.children.includes('₹') ? rest.children : undefined;
  return (
    <NativeText
      aria-label={phoneLabel(sentence && speakAmounts(sentence))}
      className={`${classes} ${className}`}
      style={[{ color: palette[tone] }, style]}
      maxFontSizeMultiplier={scale.largest / scale.size}
      {...rest}
    />
  );
}
