import { expect, test } from 'vitest';
import { feeReadings, isFeeFarFromAmount, parseForeignAmount } from '../src';

test.each([
  ['12.500', '12500', '12.5'],
  ['€ 1.250', '1250', '1.25'],
  ['980.125', '980125', '980.125'],
])('%s can be read two ways, and each reading only one', (typed, thousands, decimal) => {
  const readings = Object.values(feeReadings(typed)!);
  expect(readings.map(parseForeignAmount)).toEqual([thousands, decimal]);
  expect(readings.map(feeReadings)).toEqual([null, null]);
});

test.each(['12.50', '12,500', '12500.500', '0.500', '1,250.500'])('%s is plain', (typed) => {
  expect(feeReadings(typed)).toBeNull();
});

test('a fee is flagged when it and the amount are over a quarter apart, either way', () => {
  expect(isFeeFarFromAmount(936_450_00, 930_000_00)).toBe(false);
  expect(isFeeFarFromAmount(125_00, 100_00)).toBe(false);
  expect(isFeeFarFromAmount(125_01, 100_00)).toBe(true);
  expect(isFeeFarFromAmount(1_125_00, 1_125_000_00)).toBe(true);
});
