import { Pressable, View, type ViewProps } from 'react-native';

import { shadows } from '../theme';
import { phoneLabel } from './phoneLabel';

const surfaces = {
  plain: { classes: 'rounded-card border border-line bg-white', shadow: shadows.card },
  raised: { classes: 'rounded-panel border border-line bg-white', shadow: shadows.raised },
  tinted: { classes: 'rounded-card border border-tint-strong bg-tint', shadow: undefined },
};

interface CardProps extends ViewProps {
  variant?: keyof typeof surfaces;
  /** No padding, for rows that reach the edges. */
  flush?: boolean;
  /** Makes the whole card one button: phones speak its `aria-label`. Put no other control inside. */
  onPress?: () => void;
}

export function Card({
  variant = 'plain',
  flush = false,
  onPress,
  className = '',
  style,
  ...rest
}: CardProps) {
  const surface = surfaces[variant];
  const classes = `${surface.classes} ${flush ? 'overflow-hidden' : 'p-4'} ${className}`;
  const styles = [surface.shadow, style];

  if (!onPress) return <View className={classes} style={styles} {...rest} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${classes} active:opacity-70`}
      style={styles}
      {...rest}
      aria-label={phoneLabel(rest['aria-label'])}
    />
  );
}
