import { getLocales } from 'expo-localization';
import { type Ref, startTransition, useId, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { palette, typeScale } from '../theme';
import { fieldBoxClasses, FieldFrame, type FieldProps } from './FieldFrame';
import { Text } from './Text';

export interface TextFieldProps
  extends FieldProps<string>, Omit<TextInputProps, keyof FieldProps<string> | 'onChangeText' | 'onFocus'> {
  prefix?: string;
  suffix?: string;
  ref?: Ref<TextInput>;
}

/** An iPhone's decimal pad has only its region's separator: in Germany a comma, and no point. */
function keypadWithPoint(inputMode: TextInputProps['inputMode']): TextInputProps {
  const lacksPoint =
    inputMode === 'decimal' && Platform.OS === 'ios' && getLocales()[0].decimalSeparator !== '.';
  return lacksPoint ? { keyboardType: 'numbers-and-punctuation' } : { inputMode };
}

export function TextField({
  label,
  hint,
  error,
  prefix,
  suffix,
  disabled,
  onChange,
  onBlur,
  inputMode,
  ...input
}: TextFieldProps) {
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const note = error ?? hint;

  return (
    <FieldFrame label={label} hint={hint} error={error} noteId={noteId}>
      <View className={`flex-row items-center gap-2 ${fieldBoxClasses({ error, focused, disabled })}`}>
        {prefix ? <Unit>{prefix}</Unit> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          readOnly={disabled}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            // Whatever took the focus is drawn first.
            startTransition(() => setFocused(false));
            onBlur?.();
          }}
          placeholderTextColor={palette.muted}
          maxFontSizeMultiplier={typeScale.lead.largest / typeScale.lead.size}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          // No line height on phones: iOS would push a single line off centre.
          className={`native:text-[16px] min-w-0 flex-1 px-0 py-2.5 font-regular text-ink web:text-lead web:outline-none ${input.multiline ? 'min-h-24' : 'min-h-11'}`}
          {...keypadWithPoint(inputMode)}
          {...input}
        />
        {suffix ? <Unit>{suffix}</Unit> : null}
      </View>
    </FieldFrame>
  );
}

function Unit({ children }: { children: string }) {
  return (
    <Text variant="strong" tone="muted">
      {children}
    </Text>
  );
}
