import { parseRupees } from '@edloan/domain';
import { expect, test } from 'vitest';

import { editAmount } from '@/shared/lib/forms/amountText';

test.each([
  ['a Backspace', ['20,00,000', '20,00,00'], 200_000_00],
  ['Backspaces up to a comma', ['20,00,000', '20,00,00', '20,00,0', '20,00,'], 2_000_00],
  ['one more digit', ['20,00,000', '20,00,0000'], 20_000_000_00],
  ['a digit changed in the middle', ['20,00,000', '20,0,000', '20,50,000'], 2_050_000_00],
  ['the first digit replaced', ['5,00,000', ',00,000', '7,00,000'], 700_000_00],
  ['a comma deleted', ['20,00,000', '20,00000'], 2_000_000_00],
  ['paise added after a Backspace', ['1,500', '1,50', '1,50.', '1,50.5'], 150_50],
  ['a decimal comma typed', ['', '1', '12', '12,', '12,5', '12,50'], null],
  ['a decimal comma typed after grouped digits', ['1,250', '1,250,', '1,250,5'], null],
  ['a decimal comma pasted over an amount', ['1,50,000', '12,50'], null],
])('%s', (_, [first, ...edits], paise) => {
  const { shown, value } = edits.reduce(editAmount, { shown: first!, value: first! });
  expect([shown, parseRupees(value)]).toEqual([edits.at(-1), paise]);
});
