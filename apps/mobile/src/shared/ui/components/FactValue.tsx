import type { Paise } from '@edloan/domain';
import { Amount } from './Amount';
import { Text, type TextTone, type TextVariant } from './Text';

/** A label with either an amount or ready text. */
export type FactProps = { label: string; variant?: TextVariant; tone?: TextTone } & (
  { paise: Paise; value?: undefined } | { value: string; paise?: undefined }
);

export function FactValue({ paise, value, variant = 'strong', tone }: FactProps) {
  const look = { variant, tone, className: 'max-w-full' };
  return paise === undefined ? <Text {...look}>{value}</Text> : <Amount paise={paise} {...look} />;
}
