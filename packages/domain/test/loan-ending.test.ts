import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loanEnding } from '../src';

const endings = (...numbers) => numbers.map((number) => loanEnding(number, numbers));

test('a loan shows four characters of its number, and more only to tell it from another of hers', () => {
  expect(endings('EDU2025004821', 'EDU2025007754')).toEqual(['4821', '7754']);
  expect(endings('EDU/4471/2024', 'EDU/9902/2024')).toEqual(['4471/2024', '9902/2024']);
  expect(endings('EDU2025004821', 'EDU2024004821')).toEqual(['5004821', '4004821']);
  expect(endings('A-77x1', 'b-77X1', 'C-1234')).toEqual(['A-77x1', 'b-77X1', '1234']);
  expect(endings('4821', 'HL4821')).toEqual(['4821', 'HL4821']);
});

test('no two loans of one customer end alike', () => {
  const number = fc.string({ unit: fc.constantFrom('1', '2', '/'), minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(fc.uniqueArray(number, { maxLength: 30, size: 'max' }), (numbers) => {
      expect(new Set(endings(...numbers)).size).toBe(numbers.length);
    }),
    { seed: 1 },
  );
});
