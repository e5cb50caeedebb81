import { formatRupees, spokenRupees } from '@edloan/domain';

import { phoneLabel } from './phoneLabel';
import { Text, type TextProps } from './Text';

interface AmountProps extends Omit<TextProps, 'children' | 'numberOfLines' | 'adjustsFontSizeToFit'> {
  paise: number;
}

export function Amount({ paise, style, ...rest }: AmountProps) {
  return (
    <Text
      variant="strong"
      aria-label={phoneLabel(spokenRupees(paise))}
      style={[{ fontVariant: ['tabular-nums'] }, style]}
      {...rest}
    >
      {formatRupees(paise)}
    </Text>
  );
}
