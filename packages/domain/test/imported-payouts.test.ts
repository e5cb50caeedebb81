import { expect, test } from 'vitest';
import { amendLoan, answerSameAs, journalOf, matchPayouts, newLoan, payoutFields, sumOf } from '../src';

const TODAY = '2027-01-20';
const TERMS = {
  ...{ sanctioned_amount: 50_00_000_00, annual_rate: '11', tenure_months: 120, repayment_mode: 'full_emi' },
  ...{ due_day: 5, moratorium_end: null, partial_amount: null, day_count: 'monthly', first_due_date: null },
};

const payout = (reference, rupees, more = {}) => ({
  ...{ kind: 'disbursement', reference, date: '2027-01-12', amount: rupees * 100 },
  ...more,
});

/** A loan with these requests, each for ₹9,30,000 and approved on 10 Jan unless it says otherwise. */
function loanWith(...given) {
  let facts = newLoan(TERMS);
  const requests = given.map((fields, index) => ({
    ...{ number: `TR-${index + 1}`, status: 'approved', amount: 9_30_000_00 },
    ...{ approved_on: '2027-01-10', payout_entry: null, ...fields },
  }));
  const paid = (tranche, payout_entry) => Object.assign(tranche, { status: 'disbursed', payout_entry });

  return {
    staffPost(event, place?) {
      const amended = amendLoan(facts, { source: 'staff', events: [event] }, TODAY);
      facts = amended.facts;
      if (place !== undefined) paid(requests[place], amended.outcomes[0].entry);
    },
    night(...rows) {
      const told = answerSameAs(requests, facts.events, rows);
      const amended = amendLoan(facts, { source: 'import', events: told }, TODAY);
      const { completions, notes } = matchPayouts(requests, told, amended);
      facts = amended.facts;
      for (const { tranche, payout_entry } of completions) paid(tranche, payout_entry);
      return {
        results: amended.outcomes.map(({ result }) => result),
        completed: completions.map(({ tranche }) => tranche.number),
        notes: notes.map(({ subject, message }) => `${subject.event}: ${message}`),
      };
    },
    shown: (place = 0) => payoutFields(requests[place], journalOf(facts.events)),
    rupeesOut: () => sumOf(journalOf(facts.events).live, ({ amount }) => amount) / 100,
  };
}

const FOR_FIRST = { request: 'TR-1' };

test('a payout completes the request that it names, at the amount paid, and only once', () => {
  const loan = loanWith({}, {});
  const row = payout('V1', 936_450, { request: 'tr 2' });
  expect(loan.night(row)).toEqual({ results: ['added'], completed: ['TR-2'], notes: [] });
  expect(loan.night(row)).toEqual({ results: ['repeat'], completed: [], notes: [] });
  expect(loan.shown(1)).toMatchObject({ utr: 'V1', disbursed_amount: 9_36_450_00 });
});

test("where staff marked it first it is the same payout, however far off, and the file's amount stands", () => {
  const loan = loanWith({});
  loan.staffPost(payout('UTR1', 930_000), 0);
  const row = payout('V1', 1_100_000, { ...FOR_FIRST, date: '2027-01-19', same_as: 'new' });
  expect(loan.night(row)).toEqual({ results: ['took_over'], completed: [], notes: [] });
  expect(loan.night(row).results).toEqual(['repeat']);
  expect(loan.shown()).toMatchObject({ disbursed_on: '2027-01-19', disbursed_amount: 11_00_000_00 });
  expect(loan.rupeesOut()).toBe(1_100_000);
});

test("it is never held, though it looks like another request's payout or a staff entry", () => {
  const loan = loanWith({}, {});
  loan.staffPost(payout('UTR2', 930_000), 1);
  loan.staffPost(payout('BY-HAND', 931_000));
  expect(loan.night(payout('V1', 930_000, FOR_FIRST))).toMatchObject({
    results: ['added'],
    completed: ['TR-1'],
    notes: [expect.stringContaining('Check that it is not also BY-HAND')],
  });
});

test.each([
  ['by the file', () => undefined],
  ['by staff', (loan) => loan.staffPost(payout('UTR1', 930_000), 0)],
])('only the earliest to name a request is its payout, when it is completed %s', (_, before) => {
  const loan = loanWith({});
  before(loan);
  const rows = [payout('V2', 2000, { ...FOR_FIRST, date: '2027-01-13' }), payout('V1', 930_000, FOR_FIRST)];
  expect(loan.night(...rows).notes).toEqual([
    expect.stringMatching(/^0: Request TR-1 already has its payout/),
  ]);
  expect(loan.night(payout('V3', 500, FOR_FIRST)).notes).toHaveLength(1);
  expect([loan.shown().utr, loan.rupeesOut()]).toEqual(['V1', 932_500]);
});

test("a row with the staff entry's own reference is that entry, and one that names the request is not lost", () => {
  const loan = loanWith({});
  loan.staffPost(payout('UTR1', 930_000), 0);
  const { results } = loan.night(payout('FEE', 2000, FOR_FIRST), payout('utr1', 930_000));
  expect([results, loan.rupeesOut()]).toEqual([['added', 'took_over'], 932_000]);
});

test('a payout that staff cancelled is not brought back or taken over', () => {
  const loan = loanWith({});
  loan.staffPost(payout('UTR1', 930_000), 0);
  loan.staffPost(payout('C1', 930_000, { kind: 'correction', reverses: 'UTR1' }));
  expect(loan.night(payout('V1', 936_450, FOR_FIRST))).toMatchObject({ results: ['added'], completed: [] });
  expect([loan.shown().payout_cancelled_on, loan.rupeesOut()]).toEqual(['2027-01-12', 936_450]);
});

test.each([
  ['TR-1', 'Request TR-1 is Under review'],
  ['TR-77', 'This loan has no request TR-77'],
  ['fees', 'This loan has no request fees'],
])('one that names %s loads plainly with a note, and completes no other', (request, note) => {
  expect(
    loanWith({ status: 'under_review', approved_on: null }, {}).night(payout('V1', 930_000, { request })),
  ).toEqual({
    results: ['added'],
    completed: [],
    notes: [expect.stringContaining(note)],
  });
});

test.each([
  ['the one of its amount', [{ amount: 1_000_00 }, {}], ['TR-2']],
  ['one approved that day', [{ approved_on: '2027-01-12' }], ['TR-1']],
  ['none approved later', [{ approved_on: '2027-01-13' }], []],
  ['the only one approved in time', [{ approved_on: '2027-01-13' }, {}], ['TR-2']],
  ['neither of two', [{}, {}], []],
  ['none a paisa away', [{ amount: 9_30_000_01 }], []],
])('a payout that names no request completes %s', (_, requests, completed) => {
  expect(loanWith(...requests).night(payout('V1', 930_000)).completed).toEqual(completed);
});

test('named payouts are matched first, and a held or cancelled one completes nothing', () => {
  const both = [payout('V1', 930_000), payout('V2', 930_000, FOR_FIRST)];
  expect(loanWith({}, {}).night(...both).completed).toEqual(['TR-1', 'TR-2']);

  const cameBack = payout('C1', 930_000, { kind: 'correction', reverses: 'V1' });
  expect(loanWith({}).night(payout('V1', 930_000), cameBack).completed).toEqual([]);

  const loan = loanWith({});
  loan.staffPost(payout('BY-HAND', 930_000));
  expect(loan.night(payout('V1', 930_000))).toMatchObject({ results: ['held'], completed: [] });
});

test('a near amount is pointed out, and naming the request on the same row then completes it', () => {
  const loan = loanWith({});
  expect(loan.night(payout('V1', 936_450)).notes).toEqual([
    expect.stringContaining('may have paid request TR-1'),
  ]);
  expect(loan.night(payout('V1', 936_450, FOR_FIRST))).toMatchObject({
    results: ['repeat'],
    completed: ['TR-1'],
  });
});
