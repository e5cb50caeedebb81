import { asDay, formatDay } from '@edloan/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable, View } from 'react-native';

import { palette } from '../theme';
import { Button } from './Button';
import type { DateFieldProps } from './dateFieldProps';
import { fieldBoxClasses, FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';

// The pickers work in the device's zone. Noon exists on every day, whatever the clocks do.
const localNoon = (day: string) => new Date(`${day}T12:00:00`);
const localDay = (date: Date) =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);

function openingDay({ value, min, max }: DateFieldProps): string {
  const wanted = value || localDay(new Date());
  if (min && wanted < min) return min;
  if (max && wanted > max) return max;
  return wanted;
}

export function DateField(props: DateFieldProps) {
  const { label, value, onChange, onBlur, min, max, hint, error, disabled, ref } = props;
  const { t } = useTranslation();
  const [dayInSheet, setDayInSheet] = useState<string | null>(null);
  const shown = value ? formatDay(asDay(value)) : t('chooseDate');
  const range = {
    minimumDate: min ? localNoon(min) : undefined,
    maximumDate: max ? localNoon(max) : undefined,
  };

  const choose = (day: string) => {
    setDayInSheet(null);
    onChange(day);
    onBlur?.();
  };

  const open = () => {
    Keyboard.dismiss();
    const day = openingDay(props);
    if (Platform.OS !== 'android') return setDayInSheet(day);
    // Android's picker is a dialog of its own and cannot sit in a sheet.
    DateTimePickerAndroid.open({
      value: localNoon(day),
      onValueChange: (_event, date) => choose(localDay(date)),
      ...range,
    });
  };

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Pressable
        ref={ref}
        role="button"
        aria-label={label}
        aria-valuetext={shown}
        disabled={disabled}
        onPress={open}
        className={`flex-row items-center gap-2 py-2 active:bg-tint ${fieldBoxClasses({ error, disabled })}`}
      >
        <Text tone={value ? 'ink' : 'muted'} className="flex-1">
          {shown}
        </Text>
        <Icon icon={Calendar} />
      </Pressable>
      {dayInSheet !== null && (
        <Sheet
          visible
          title={label}
          onClose={() => setDayInSheet(null)}
          actions={<Button label={t('done')} onPress={() => choose(dayInSheet)} />}
        >
          <View className="-mx-4 items-center">
            <DateTimePicker
              value={localNoon(dayInSheet)}
              onValueChange={(_event, date) => setDayInSheet(localDay(date))}
              display="inline"
              themeVariant="light"
              accentColor={palette.navy}
              {...range}
            />
          </View>
        </Sheet>
      )}
    </FieldFrame>
  );
}
