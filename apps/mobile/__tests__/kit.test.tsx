import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Localization from 'expo-localization';
import { Platform, RefreshControl } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { EmiScreen } from '@/features/calculator/EmiScreen';
import '@/shared/lib/i18n';
import { DateField } from '@/shared/ui/components/DateField';
import { RupeeField } from '@/shared/ui/components/RupeeField';
import { Screen } from '@/shared/ui/components/Screen';
import { ScrollBody } from '@/shared/ui/components/ScrollBody';
import { SwitchRow } from '@/shared/ui/components/SwitchRow';

// These parts of the kit have web twins, so no browser test reaches them.

const insets = { top: 47, bottom: 34, left: 0, right: 0 };
const draw = (ui) => render(<SafeAreaInsetsContext value={insets}>{ui}</SafeAreaInsetsContext>);

test.each([
  ['just after midnight', new Date(2099, 8, 5, 0, 5)],
  ['just before midnight', new Date(2099, 8, 5, 23, 55)],
])('the date picker opens inside its range, and a pick %s keeps its day', (_when, picked) => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  const onChange = jest.fn();
  draw(<DateField label="Needed by" value="" min="2099-09-01" onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Needed by' }));
  const isIos = Platform.OS === 'ios';
  const picker = isIos ? screen.UNSAFE_getByType(DateTimePicker).props : openDialog.mock.calls[0][0];
  expect(picker.value.toDateString()).toBe('Tue Sep 01 2099');
  expect(picker.minimumDate.toDateString()).toBe('Tue Sep 01 2099');

  act(() => picker.onValueChange({}, picked));
  if (isIos) fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange.mock.calls).toEqual([['2099-09-05']]);
});

test('a screen refreshes by a pull, and its body clears the home bar', () => {
  const onRefresh = jest.fn();
  draw(
    <Screen title="Loans" refresh={{ refreshing: false, onRefresh }}>
      <ScrollBody testID="body" />
    </Screen>,
  );

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  expect(onRefresh).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('button', { name: 'Refresh' })).toBeNull();
  expect(screen.getByTestId('body').props.contentContainerStyle.paddingBottom).toBe(16 + 34);
});

test.each(['.', ','])(
  'an amount has a keypad with a point where the region writes 1%s5',
  (decimalSeparator) => {
    jest.spyOn(Localization, 'getLocales').mockReturnValue([{ decimalSeparator }] as never);
    draw(<RupeeField label="Amount" value="" onChange={jest.fn()} />);

    const { inputMode, keyboardType } = screen.getByLabelText('Amount').props;
    const padLacksPoint = Platform.OS === 'ios' && decimalSeparator === ',';
    expect(inputMode ?? keyboardType).toBe(padLacksPoint ? 'numbers-and-punctuation' : 'decimal');
  },
);

test('a switch row is one control', () => {
  const onChange = jest.fn();
  draw(<SwitchRow label="Account activity" value onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { checked: true }));
  expect(onChange.mock.calls).toEqual([[false]]);
});

test('the calculator speaks its EMI as an amount', () => {
  draw(<EmiScreen />);

  fireEvent.changeText(screen.getByLabelText('Principal'), '1000000');
  expect(screen.getByLabelText('14 thousand 347 rupees')).toHaveTextContent('₹14,347');
});
