import { View } from 'react-native';

import type { FieldProps } from './FieldFrame';
import { phoneLabel } from './phoneLabel';
import { Selectable } from './Selectable';
import { SwitchMark } from './SwitchMark';
import { Text } from './Text';

/** A row of a RowGroup. */
export function SwitchRow({ label, hint, value, onChange, disabled }: Omit<FieldProps<boolean>, 'error'>) {
  return (
    <Selectable
      role="switch"
      aria-label={phoneLabel(label)}
      accessibilityHint={hint}
      selected={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`min-h-14 flex-row items-center gap-3 px-4 py-3 active:bg-tint ${disabled ? 'opacity-40' : ''}`}
    >
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <SwitchMark on={value} />
    </Selectable>
  );
}
