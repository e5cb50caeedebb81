import type { Ref } from 'react';
import { View } from 'react-native';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Selectable } from './Selectable';
import { Text } from './Text';

export interface Choice<Value extends string> {
  value: Value;
  label: string;
}

const layouts = {
  wrap: { group: 'gap-2', option: 'rounded-[22px] px-4', resting: 'border-line-strong bg-white' },
  segmented: {
    group: 'rounded-card border border-tint-strong bg-tint p-0.5',
    option: 'grow rounded-[13px] px-3',
    resting: 'border-transparent',
  },
};

interface ChoicesProps<Value extends string> extends Omit<FieldProps<Value>, 'value'> {
  /** One that matches no option leaves all unchosen. */
  value: string | null | undefined;
  options: readonly Choice<Value>[];
  layout?: keyof typeof layouts;
  /** For a filter: the label is spoken but not drawn. */
  hideLabel?: boolean;
  ref?: Ref<View>;
}

export function Choices<Value extends string>({
  label,
  hideLabel = false,
  options,
  value,
  onChange,
  layout = 'wrap',
  hint,
  error,
  disabled,
  ref,
}: ChoicesProps<Value>) {
  const look = layouts[layout];
  return (
    <FieldFrame label={hideLabel ? undefined : label} hint={hint} error={error}>
      <View
        role="radiogroup"
        aria-label={label}
        className={`flex-row flex-wrap ${look.group} ${disabled ? 'opacity-40' : ''}`}
      >
        {options.map((option, index) => {
          const chosen = option.value === value;
          return (
            <Selectable
              key={option.value}
              ref={index === 0 ? ref : undefined}
              role="radio"
              selected={chosen}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              className={`min-h-11 max-w-full justify-center border py-1.5 active:opacity-70 ${look.option} ${chosen ? 'border-navy bg-navy' : look.resting}`}
            >
              <Text variant="label" tone={chosen ? 'white' : 'navy'} className="text-center">
                {option.label}
              </Text>
            </Selectable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
