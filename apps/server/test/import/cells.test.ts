import { expect, test } from 'vitest';
import * as cell from '../../src/modules/import/files/cells';

const DAY_FIRST = { order: 'day-first', note: () => undefined } as const;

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
  '05092026',
  '20260905231500',
  '05.09.2026 23.15.00',
  '05-SEP-26 11.15.30.000000 PM',
  '05-SEP-26 11.15.30.000000000 PM ASIA/KOLKATA',
  '04-SEP-26 02.30.00.000000 PM -04:00',
  '05SEP2026:23:15:30',
  '2026-09-05-23.15.30.000000',
  'Sep  5 2026 11:15:30:123PM',
  '2026-09-05 23:15:30.1234567 +05:30',
])('%s is 5 September 2026', (text) => {
  expect(cell.date(text, DAY_FIRST)).toBe('2026-09-05');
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
  ['mobile', '+91 98765-43210', '9876543210'],
  ['mobile', '098765 43210', '9876543210'],
  ['mobile', '+1 (647) 555-0188', '+16475550188'],
  ['mobile', '0049 (0)170 1234567', '+491701234567'],
  ['mobile', '022-23456789 / 9876543210', '9876543210'],
  ['mobile', '080-23456789', null],
  ['mobile', '+49 30 123456', null],
  ['email', 'a/b@example.org', 'a/b@example.org'],
  ['email', 'One@example.org, two@example.org', 'one@example.org'],
  ['loanNumber', '12E45', '12E45'],
] as const)('%s reads %s', (reader, text, value) => {
  expect(cell[reader](text, DAY_FIRST)).toBe(value);
});

test.each([
  ['date', '2026-02-30', 'not a real date'],
  ['date', 'Sep 2026', 'not a real date'],
  ['date', 'Sep-26', 'not a real date'],
  ['date', '5092026', 'lost a leading zero'],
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
  ['mobile', '16475550188', 'with + and its country code'],
  ['mobile', '+1 647 555', 'not a mobile'],
  ['email', 'asha rao@example.org', 'not an e-mail'],
  ['wholeNumber', '5.5', 'whole number'],
] as const)('%s refuses %s', (reader, text, cause) => {
  expect(() => cell[reader](text, DAY_FIRST)).toThrow(cause);
});
