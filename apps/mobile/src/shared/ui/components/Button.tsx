import { Pressable, type PressableProps } from 'react-native';

import { type Glyph, Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const looks = {
  primary: { classes: 'border-navy bg-navy active:opacity-80', tone: 'white' },
  secondary: { classes: 'border-navy bg-white active:bg-tint-strong', tone: 'navy' },
  quiet: { classes: 'border-transparent active:bg-tint-strong', tone: 'navy' },
  danger: { classes: 'border-error bg-white active:bg-error-soft', tone: 'error' },
} as const;

/** A button that another component draws. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction, Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  variant?: keyof typeof looks;
  icon?: Glyph;
  /** Shows a spinner and takes no second press. */
  busy?: boolean;
  /** Smaller text and padding, for use inside a card. */
  compact?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  compact = false,
  disabled,
  className = '',
  ...rest
}: ButtonProps) {
  const { classes, tone } = looks[variant];
  const size = compact ? 'min-h-11 px-4' : 'min-h-12 px-5';
  const fade = disabled && !busy ? 'opacity-40' : '';
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={busy || disabled}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-[24px] border py-2 ${size} ${classes} ${fade} ${className}`}
      {...rest}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon icon={icon} size={18} tone={tone} />}
      <Text variant={compact ? 'label' : 'strong'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
