import { formatRupees, type Paise } from '@edloan/domain';

import { amountInWords } from '@/shared/lib/display/speech';

import { phoneLabel } from './phoneLabel';
import { Text, type TextProps } from './Text';

interface AmountProps extends Omit<TextProps, 'children' | 'numberOfLines' | 'adjustsFontSizeToFit'> {
  paise: Paise;
}

const LONGEST_DISPLAY = '₹9,99,99,999'.length;

export function Amount({ paise, variant = 'strong', style, ...rest }: AmountProps) {
  const text = formatRupees(paise);
  return (
    <Text
      variant={variant === 'display' && text.length > LONGEST_DISPLAY ? 'long' : variant}
      aria-label={phoneLabel(amountInWords(paise))}
      style={[{ fontVariant: ['tabular-nums'] }, style]}
      {...rest}
    >
      {text}
    </Text>
  );
}
