import Check from 'lucide-react-native/icons/check';
import type { Ref } from 'react';
import { View } from 'react-native';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Selectable } from './Selectable';
import { Text } from './Text';

type CheckboxProps = FieldProps<boolean> & { ref?: Ref<View> };

export function Checkbox({ label, value, onChange, hint, error, disabled, ref }: CheckboxProps) {
  const emptyBox = error ? 'border-error bg-white' : 'border-line-strong bg-white';
  return (
    <FieldFrame hint={hint} error={error}>
      <Selectable
        ref={ref}
        role="checkbox"
        aria-label={label}
        selected={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className={`min-h-11 flex-row gap-3 py-2.5 active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
      >
        <View
          className={`h-6 w-6 items-center justify-center rounded-md border-2 ${value ? 'border-navy bg-navy' : emptyBox}`}
        >
          {value && <Icon icon={Check} size={18} tone="white" />}
        </View>
        <Text className="flex-1">{label}</Text>
      </Selectable>
    </FieldFrame>
  );
}
