import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { typeScale } from '@/shared/ui/theme';

const LARGEST_SCALE = typeScale.label.largest / typeScale.label.size;

export interface RowTextProps {
  className: string;
  width?: number;
  children: ReactNode;
}

/** A row's text, with digits all of one width. */
export function RowText({ className, width, children }: RowTextProps) {
  return (
    <Text
      className={className}
      style={{ fontVariant: ['tabular-nums'], width }}
      maxFontSizeMultiplier={LARGEST_SCALE}
    >
      {children}
    </Text>
  );
}
