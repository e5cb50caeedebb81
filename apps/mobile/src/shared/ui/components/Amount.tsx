import { formatRupees, spokenRupees } from '@edloan/domain';
import { Platform } from 'react-native';

import { Text, type TextProps } from './Text';

interface AmountProps extends Omit<TextProps, 'children' | 'numberOfLines' | 'adjustsFontSizeToFit'> {
  paise: number;
}

export function Amount({ paise, style, ...rest }: AmountProps) {
  return (
    <Text
      variant="strong"
      // ARIA forbids a label on plain text, so a browser reads the figure itself.
      aria-label={Platform.OS === 'web' ? undefined : spokenRupees(paise)}
      style={[{ fontVariant: ['tabular-nums'] }, style]}
      {...rest}
    >
      {formatRupees(paise)}
    </Text>
  );
}
