import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as domain from '../src';
import { SEEDED } from './support';

test.each([
  ['5,00,000', 500_000_00],
  ['500,000', 500_000_00],
  ['500000.50', 500_000_50],
  [' ₹ 5,00,000 ', 500_000_00],
  ['₹\u00a05\u202f000', 5000_00],
  ['Rs. 5000/-', 5000_00],
  ['INR 19.9', 19_90],
  ['1.100', 1_10],
  ['.5', 50],
  ['1.005', null],
  ['12,50', null],
  ['1.234,50', null],
  ['-5', null],
  ['1e5', null],
  ['5 lakh', null],
  ['.', null],
  ['', null],
  ['9'.repeat(20), null],
])('the amount %j reads as %j paise', (text, paise) => expect(domain.parseRupees(text)).toBe(paise));

test.each([
  [0, '₹0', '0 rupees'],
  [1_01, '₹1.01', '1 rupee and 1 paisa'],
  [999_00, '₹999', '999 rupees'],
  [12_34_567_50, '₹12,34,567.50', '12 lakh 34 thousand 567 rupees and 50 paise'],
  [10_00_00_000_00, '₹10,00,00,000', '10 crore rupees'],
  [-1000_00, '-₹1,000', 'minus 1 thousand rupees'],
])('%d paise is written %s and spoken %s', (paise, written, spoken) => {
  const words = {
    crore: 'crore',
    lakh: 'lakh',
    thousand: 'thousand',
    rupee: 'rupee',
    rupees: 'rupees',
    paisa: 'paisa',
    paise: 'paise',
    and: 'and',
    minus: 'minus',
  };
  expect([domain.formatRupees(paise), domain.spokenRupees(paise, words)]).toEqual([written, spoken]);
});

test("amounts are grouped as ICU's en-IN groups them, and read back the same", () => {
  const indian = new Intl.NumberFormat('en-IN');
  fc.assert(
    fc.property(fc.integer({ min: 0, max: domain.MAX_AMOUNT }), (paise) => {
      expect(domain.formatFigure(paise).split('.')[0]).toBe(indian.format(BigInt(paise) / 100n));
      expect(domain.parseRupees(domain.formatRupees(paise))).toBe(paise);
    }),
    SEEDED,
  );
});

test('rates and foreign fees are exact', () => {
  expect(['11.50 %', '10', '0', '101', '11,5'].map(domain.parseRate)).toEqual([
    '11.5',
    '10',
    '0',
    null,
    null,
  ]);
  expect(domain.estimateInRupees('12500.5', '83.255')).toBe(10_40_729_13);
  expect(domain.parseForeignAmount('$ 12,500.50')).toBe('12500.5');
});

test('dates are real, clamp to the month, and turn at midnight in India', () => {
  expect(['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-1'].map(domain.isDay)).toEqual([
    true,
    false,
    false,
    false,
  ]);
  expect(domain.addMonths('2028-01-31', 1)).toBe('2028-02-29');
  expect(domain.indiaDay(Date.parse('2027-09-04T18:29:59Z'))).toBe('2027-09-04');
  expect(domain.formatDay(domain.indiaDay(Date.parse('2027-09-04T18:30:00Z')))).toBe('5 Sep 2027');
});

test.each([
  ['+91 98765-43210', { mobile: '9876543210', customerId: null }],
  ['09876543210', { mobile: '9876543210', customerId: '09876543210' }],
  ['9123456789', { mobile: '9123456789', customerId: '9123456789' }],
  ['+1 (416) 555-0123', { mobile: '+14165550123', customerId: null }],
  ['0049 151 23456789', { mobile: '+4915123456789', customerId: null }],
  ['0001 0000', { mobile: null, customerId: '00010000' }],
  [' A.B@Example.ORG', { email: 'a.b@example.org', mobile: null, customerId: null }],
])('%j is read in every way that it can be', (typed, readings) => {
  expect(domain.readIdentifier(typed)).toMatchObject(readings);
});

test.each(['', '1234567', '1234567890123', '+91 12345 67890', 'a@b', 'a@b.org,c@d.org'])(
  '%j is no identifier',
  (typed) => {
    expect(domain.readIdentifier(typed)).toBeNull();
  },
);

test.each([
  ['2026-04-01', '2027-03-31', true],
  ['2026-04-01', '2027-04-01', false],
  ['2027-05-01', '2027-05-01', true],
  ['2027-05-01', '2027-05-02', false],
  ['2027-03-02', '2027-03-01', false],
])('on 1 May 2027 a statement from %s to %s is allowed: %s', (period_from, period_to, allowed) => {
  expect(
    Object.keys(domain.statementPeriodProblems({ period_from, period_to }, '2027-05-01')).length === 0,
  ).toBe(allowed);
});
