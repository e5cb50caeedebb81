import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysBetween, multiplyDivide, quoteEmi, quoteTyped } from '../src';
import { payout, rowsFor, SEEDED, termsWith } from './support';

test.each([
  ["RBI's Key Facts Statement illustration", 20_000, '15', 24, 970],
  ["numpy-financial's pmt example", 200_000, '7.5', 180, 1854],
  ["spoctree.com's calculator", 3_000_000, '11', 180, 34_098],
  ["equity2commodity.in's calculator", 1_000_000, '12', 120, 14_347],
  ["emicheck.in's calculator", 8_600_000, '10', 84, 142_770],
  ["wishfin.com's calculator", 400_000, '12', 12, 35_540],
  ['an exact half, which floats round down', 10_000, '10.5', 1, 10_088],
  ['a case that floats make too low', 229_237, '14.25', 23, 11_449],
  ['a case that floats make too high', 8_365_030, '18.25', 12, 767_901],
  ['the largest that the calculator takes', 100_000_000, '25', 204, 2_114_846],
  ['no interest', 1000, '0', 3, 333],
])('the EMI agrees with %s', (_, rupees, annualRate, months, emi) => {
  expect(quoteEmi({ principal: rupees * 100, annualRate, months }).emi).toBe(emi * 100);
});

test('the calculator totals EMI × months', () => {
  expect(quoteTyped({ principal: '20,00,000', annualRate: '12%', months: '120' }).quote).toMatchObject({
    emi: 28_694_00,
    totalInterest: 14_43_280_00,
    totalRepayment: 34_43_280_00,
  });
});

test.each([
  ['9,999.99', '9.99', '0'],
  ['10,00,00,000.01', '25.01', '205'],
  ['', 'ten', '1.5'],
])('the calculator refuses %j, %j and %j', (principal, annualRate, months) => {
  const { quote, problems } = quoteTyped({ principal, annualRate, months });
  expect([quote, Object.keys(problems)]).toEqual([null, ['principal', 'annualRate', 'months']]);
});

test("the first rows' interest is that of RBI's illustration", () => {
  const rows = rowsFor(termsWith({ annual_rate: '15', tenure_months: 24 }), [payout('2027-01-05', 20_000)]);
  expect(rows.slice(0, 4).map((row) => row.interest / 100)).toEqual([250, 241, 232, 223]);
});

test('the quick rounding agrees with whole-number arithmetic on both sides of 2^53', () => {
  const paise = fc.oneof(fc.integer({ min: 0, max: 2e10 }), fc.integer({ min: 0, max: 1e13 }));
  fc.assert(
    fc.property(paise, fc.integer({ min: 0, max: 1e6 }), (a, b) => {
      const product = BigInt(a) * BigInt(b);
      const expected = product / 1_200_000_000n + (product % 1_200_000_000n >= 600_000_000n ? 1n : 0n);
      expect(multiplyDivide(a, b, 1_200_000_000)).toBe(Number(expected));
    }),
    { ...SEEDED, numRuns: 3000 },
  );
});

test('days are counted as the calendar has them', () => {
  const anyDay = fc.integer({ min: -25_000, max: 83_000 });
  const spell = (count) => new Date(count * 86_400_000).toISOString().slice(0, 10);
  fc.assert(
    fc.property(anyDay, anyDay, (from, to) => daysBetween(spell(from), spell(to)) === to - from),
    SEEDED,
  );
});
