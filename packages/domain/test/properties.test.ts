import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as domain from '../src';
import { addDays, addMonths, amendAccount, disbursementsOf, scheduleOf, standingOf, sumOf } from '../src';
import { SEEDED, termsWith } from './support';

const START = '2026-01-01';
const rate = fc.integer({ min: 0, max: 3000 }).map((hundredths) => String(hundredths / 100));
const paise = fc.oneof(fc.integer({ min: 1, max: 500_00 }), fc.integer({ min: 1, max: 2_00_00_000_00 }));

const anyTerms = fc
  .record({
    annual_rate: rate,
    tenure_months: fc.integer({ min: 1, max: 204 }),
    due_day: fc.integer({ min: 1, max: 31 }),
    repayment_mode: fc.constantFrom(...domain.REPAYMENT_MODES),
    partial_amount: fc.integer({ min: 0, max: 20_000_00 }),
    studyMonths: fc.nat(48),
  })
  .map(({ studyMonths, ...terms }) =>
    termsWith({
      ...terms,
      sanctioned_amount: 10 * domain.CRORE,
      moratorium_end: addMonths(START, Math.min(studyMonths, terms.tenure_months - 1)),
    }),
  );

const anyStep = fc.record({
  wait: fc.nat(90),
  backDated: fc.oneof(fc.constant(0), fc.nat(70)),
  does: fc.constantFrom(
    'disbursement',
    'disbursement',
    'credit',
    'credit',
    'charge',
    'cancel',
    'rate',
    'due day',
  ),
  amount: paise,
  rate,
  pick: fc.nat(30),
});

function amendmentFor(step, index, account, today) {
  const posting = {
    reference: `E${index}`,
    date: addDays(today, -step.backDated),
    amount: step.amount,
    reverses: null,
  };
  if (step.does === 'rate') return { terms: { ...account.terms, annual_rate: step.rate } };
  if (step.does === 'due day') return { terms: { ...account.terms, due_day: step.pick + 1 } };
  if (step.does !== 'cancel') return { events: [{ ...posting, kind: step.does }] };
  const target = account.events[step.pick % account.events.length];
  const kind = target?.kind === 'credit' ? 'debit' : 'credit';
  return {
    events: target
      ? [{ ...posting, date: today, kind, amount: target.amount, reverses: target.reference }]
      : [],
  };
}

/** Calls `check` after every step of any loan's life that the rules accept. */
function forAnyHistory(check) {
  let checked = 0;
  fc.assert(
    fc.property(anyTerms, fc.array(anyStep, { minLength: 4, maxLength: 16 }), (terms, steps) => {
      let [account, today] = [domain.openAccount(terms), addDays(START, 70)];
      for (const [index, step] of steps.entries()) {
        today = addDays(today, step.wait);
        const before = account;
        try {
          account = amendAccount(before, amendmentFor(step, index, before, today), today).account;
        } catch (error) {
          if (error instanceof domain.RuleError) continue;
          throw error;
        }
        if (check({ before, account, today, step }) !== 'skipped') checked++;
      }
    }),
    SEEDED,
  );
  expect(checked).toBeGreaterThan(200);
}

const figures = (rows) =>
  rows.map((row) =>
    [row.seq, row.due_date, row.amount, row.interest, row.principal, row.closing_balance].join(),
  );

test('nothing is negative or fractional, and the principal adds up', () => {
  forAnyHistory(({ account, today }) => {
    const rows = scheduleOf(account);
    const amounts = [...rows, standingOf(account, today)]
      .flatMap(Object.values)
      .filter((value) => typeof value === 'number');
    expect(amounts.filter((value) => !Number.isSafeInteger(value) || value < 0)).toEqual([]);
    expect(sumOf(rows, (row) => row.principal)).toBe(
      sumOf(disbursementsOf(account), (each) => each.amount) + sumOf(rows, domain.deferredBy),
    );
    expect(rows.at(-1)?.closing_balance ?? 0).toBe(0);
    expect(rows.length).toBeLessThanOrEqual(account.terms.tenure_months);
    expect(rows.every((row, index) => row.due_date > (rows[index - 1]?.due_date ?? ''))).toBe(true);
  });
});

test('no payout or new term moves a row that has fallen due, or makes a new debt overdue', () => {
  forAnyHistory(({ before, account, today }) => {
    if (scheduleOf(before).length === 0) return 'skipped';
    const billed = (loan) =>
      figures(domain.rowsDueBy(scheduleOf(loan), today).filter((row) => row.amount > 0));
    expect(billed(account)).toEqual(billed(before));
  });
});

test('a payment or a charge moves no row at all', () => {
  forAnyHistory(({ before, account, step }) => {
    if (step.does !== 'credit' && step.does !== 'charge') return 'skipped';
    expect(figures(scheduleOf(account))).toEqual(figures(scheduleOf(before)));
  });
});

test('the statement, the schedule and the balances agree, and one closing is the next opening', () => {
  forAnyHistory(({ account, today, step }) => {
    const cut = addDays(today, -step.pick);
    const earlier = domain.buildStatement(account, {
      period_from: '2020-01-01',
      period_to: addDays(cut, -1),
    });
    const latest = domain.buildStatement(account, { period_from: cut, period_to: today });
    const standing = standingOf(account, today);
    const interestAsked = sumOf(
      domain.rowsDueBy(scheduleOf(account), today),
      (row) => row.amount - row.principal,
    );
    const owed =
      standing.outstanding_principal + standing.deferred_interest + interestAsked - standing.interest_paid;
    expect(latest.opening).toBe(earlier.closing);
    expect(latest.closing).toBe(owed + standing.unpaid_charges - standing.advance);
    expect(earlier.interestPaid + latest.interestPaid).toBe(standing.interest_paid);
  });
});

test('the preview of a tranche is the schedule that its payout gives', () => {
  forAnyHistory(({ account, today, step }) => {
    const date = addDays(today, step.wait);
    const events = [{ reference: 'NEW', kind: 'disbursement', date, amount: step.amount, reverses: null }];
    let paidOut;
    try {
      paidOut = amendAccount(account, { events }, date).account;
    } catch {
      return 'skipped';
    }
    const known = {
      items: scheduleOf(account),
      disbursements: disbursementsOf(account),
      ...account.memory,
    };
    expect(figures(domain.previewTranche(account.terms, known, step.amount, date).rows)).toEqual(
      figures(scheduleOf(paidOut)),
    );
  });
});

test('no accepted submit takes disbursed plus open past sanctioned, or makes a fourth open request', () => {
  const fields = {
    purpose: 'other',
    payee_type: 'borrower',
    payee_name: 'A',
    payee_account_ref: '1',
    payee_bank_code: null,
    payee_reference: null,
    needed_by: START,
  };
  const share = fc.integer({ min: -1, max: 60 });
  fc.assert(
    fc.property(fc.nat(100), fc.array(share, { minLength: 5 }), (disbursed_amount, amounts) => {
      const loan = {
        product: 'institution',
        status: 'active',
        sanctioned_amount: 100,
        disbursed_amount,
        maturity_date: null,
        open_requests: [],
      };
      for (const amount of amounts) {
        const problems = domain.requestProblems(
          { ...fields, amount, fee_currency: null, fee_foreign_amount: null },
          loan,
          START,
        );
        const accepted = !domain.requestBlock(loan, START) && Object.keys(problems).length === 0;
        const fits = disbursed_amount + sumOf(loan.open_requests, (open) => open.amount) + amount <= 100;
        expect(accepted).toBe(amount > 0 && fits && loan.open_requests.length < 3);
        if (accepted) loan.open_requests.push({ amount });
      }
    }),
    SEEDED,
  );
});
