import { Text, type TextProps } from './Text';

interface HeadingProps extends TextProps {
  /** The screen's title is level 1. */
  level?: 1 | 2 | 3;
}

export function Heading({ level = 2, ...rest }: HeadingProps) {
  return <Text role="heading" aria-level={level} variant="lead" tone="navy" {...rest} />;
}
