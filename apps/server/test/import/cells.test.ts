import { expect, test } from 'vitest';
import * as cell from '../../src/modules/import/files/cells';

test.each([
  '2026-09-05',
  '2026/9/5',
  '20260905',
  '05-Sep-2026',
  '5-SEP-26',
  '05Sep2026',
  '5th September 2026',
  '5 Sept 2026',
  'Saturday, September 5, 2026',
  '5/9/2026 11:30 PM',
  '2026-09-05 00:00:00.000',
  '2026-09-05T00:00:00+05:30',
  '2026-09-05 00:00:00+05:30',
  '2026-09-04 18:30:00+00',
  '2026-09-04T18:30:00.000Z',
])('%s is 5 September 2026', (text) => {
  expect(cell.date(text, 'day-first')).toBe('2026-09-05');
});

test.each([
  ['rupees', '12,34,567.50', 12_34_567_50],
  ['rupees', '₹ 5,000', 5000_00],
  ['rupees', '1200000.000', 12_00_000_00],
  ['principal', '8,694', 8694_00],
  ['principal', '-13,481.00', 0],
  ['principal', '(13,481)', 0],
  ['rate', '11.5%', '11.5'],
  ['rate', '11.50% p.a.', '11.5'],
  ['rate', '0.5%', '0.5'],
  ['rate', '0', '0'],
  ['customerId', '20000001.0', '20000001'],
  ['loanNumber', '12E45', '12E45'],
] as const)('%s reads %s', (reader, text, value) => {
  expect(cell[reader](text, 'day-first')).toBe(value);
});

test.each([
  ['date', '2026-02-30', 'not a real date'],
  ['date', 'Sep 2026', 'not a real date'],
  ['date', 'Sep-26', 'not a real date'],
  ['date', '05092026', 'not a real date'],
  ['date', '46270', 'day count'],
  ['rupees', '5.000', 'point for thousands'],
  ['rupees', 'Rs.5.000', 'point for thousands'],
  ['rupees', '12,50', 'not an amount'],
  ['rupees', '(500)', 'not an amount'],
  ['rupees', '1.23457E+7', 'rounded by a spreadsheet'],
  ['rate', '0.115', 'percent sign'],
  ['rate', '11,5', 'not a yearly rate'],
  ['customerId', '1.23457E+11', 'lost its digits'],
  ['customerId', '2000000.15', '8 to 12 digits'],
  ['mobile', '9.8E+09', 'lost its digits'],
  ['wholeNumber', '5.5', 'whole number'],
] as const)('%s refuses %s', (reader, text, cause) => {
  expect(() => cell[reader](text, 'day-first')).toThrow(cause);
});
