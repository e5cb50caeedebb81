import { Pressable } from 'react-native';

import type { PaletteColour } from '../theme';
import type { ButtonAction } from './Button';
import { type Glyph, Icon } from './Icon';
import { Spinner } from './Spinner';

interface IconButtonProps extends ButtonAction {
  icon: Glyph;
  tone?: PaletteColour;
  busy?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, busy = false, disabled = false }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={busy || disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:bg-tint-strong ${disabled ? 'opacity-40' : ''}`}
    >
      {busy ? <Spinner tone={tone} /> : <Icon icon={icon} size={22} tone={tone} />}
    </Pressable>
  );
}
