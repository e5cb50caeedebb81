import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** What every field of the kit takes, so that FormField can bind any of them. */
export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  onBlur?: () => void;
  hint?: string;
  error?: string;
  disabled?: boolean;
}

interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  /** For the input's `aria-describedby`. */
  noteId?: string;
  children: ReactNode;
}

/** The box around an input. */
export function fieldBoxClasses(state: { error?: string; focused?: boolean; disabled?: boolean }) {
  const restingBorder = state.focused ? 'border-navy' : 'border-line-strong';
  // The padding gives up what the thicker border takes, so the text stays still.
  const thickness = state.focused ? 'border-2 px-[11px]' : 'border px-3';
  return `min-h-12 rounded-field ${thickness} ${state.error ? 'border-error' : restingBorder} ${state.disabled ? 'bg-tint' : 'bg-white'}`;
}

export function FieldFrame({ label, hint, error, noteId, children }: FieldFrameProps) {
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <View id={noteId} role="alert" className="flex-row gap-1.5">
          <Icon icon={CircleAlert} size={18} tone="error" />
          <Text variant="label" tone="error" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text id={noteId} variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
