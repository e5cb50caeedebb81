import { expect, test } from 'vitest';
import { isBankCode, isLegible, isMistypedIban, parseRequestNumber } from '../src';

// The sound IBANs are the samples of the IBAN registry.
test.each([
  ['DE89 3704 0044 0532 0130 00', false],
  ['iban: gb29 nwbk 6016 1331 9268 19', false],
  ['IE29-AIBK-9311-5212-3456-78\u200b', false],
  ['DE89 3704 0044 0532 0131 00', true],
  ['DE89 3704 0044 0532 0130 0', true],
  ['GB29 NWBK 6016 1331 9286 19', true],
  ['IBAN GB29 1234', true],
  // Student numbers and other countries' accounts have no form to check.
  ['DE2027114', false],
  ['CA2027000448120991234', false],
  ['LSU-448120', false],
  ['50100234567890', false],
])('the account %j is a mistyped IBAN: %s', (account, mistyped) => {
  expect(isMistypedIban(account)).toBe(mistyped);
});

test.each([
  ['SBIN0001234', true],
  ['hdfc 0000 240', true],
  ['ROYCCAT2', true],
  ['CHASUS33XXX', true],
  ['DEUT DE FF 500', true],
  ['SBINO001234', false],
  ['SBIN000123', false],
  ['ROYCCAT', false],
  ['ROYCZZT2', false],
])('%j is a bank code: %s', (code, valid) => {
  expect(isBankCode(code)).toBe(valid);
});

test('text says something only if a letter or a digit shows', () => {
  expect(['.', '-- ', '\u200b', '\u3164', '\u2800', '', null].filter(isLegible)).toEqual([]);
  expect(['A', '7', 'रोहन', '東京大学'].every(isLegible)).toBe(true);
});

test('a request number is read as people type it', () => {
  expect(['TR-1042', ' tr 1042', 'TR1042', '#1042', '1042'].map(parseRequestNumber)).toEqual(
    Array(5).fill('TR-1042'),
  );
  expect(['', 'TR-', 'EDU-1042', '10.42'].map(parseRequestNumber)).toEqual(Array(4).fill(null));
});
