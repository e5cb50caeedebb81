import assert from 'node:assert/strict';
import { billsOf } from '../lender/billing';
import { disbursed, MOVEMENTS, liveEvents, total } from './model';

const printed = (row) =>
  [row.seq, row.due_date, row.amount, row.interest, row.principal, row.closing_balance].join();

/** Prepayments, or parts of them, that found no balance to lower. */
export const surplusOf = (loan, rows) =>
  total(liveEvents(loan, 'prepayment')) - total(rows, (row) => row.prepaid);

function checkPast(loan, rows, today: string) {
  // A closed loan's last day follows its payments.
  if (loan.closedOn) return;
  for (const [index, { due_date, amount }] of loan.mayRaiseRows ? [] : loan.seen.rows.entries()) {
    assert.ok(due_date > today || (rows[index]?.amount ?? 0) <= amount, 'a row that had fallen due rose');
  }
  const until = [today, loan.reshapedFrom ?? today].sort()[0];
  const kept = loan.seen.rows.filter((row) => row.due_date <= until && row.amount > 0);
  const now = new Set(rows.map(printed));
  assert.deepEqual(
    kept.map(printed).filter((row) => !now.has(row)),
    [],
    'a row that had fallen due moved',
  );
}

function checkSums(loan, rows) {
  let before = { due_date: '', closing_balance: 0 };
  for (const [index, row] of rows.entries()) {
    const { seq, amount, interest, principal, deferred, closing_balance } = row;
    assert.ok(seq === index + 1 && row.due_date >= before.due_date, `row ${seq} is out of order`);
    assert.ok(Math.min(amount, interest, principal, closing_balance) >= 0, `row ${seq} is negative`);
    assert.equal(amount, principal + interest - deferred, `row ${seq}'s amount`);
    const moves = row.disbursed + row.joined + row.adjusted - row.prepaid - principal;
    assert.equal(closing_balance, before.closing_balance + moves, `row ${seq}'s balance`);
    before = row;
  }
  assert.equal(before.closing_balance, 0, 'the rows do not repay the loan');
  assert.equal(
    total(rows, (row) => row.disbursed),
    disbursed(loan),
    'the rows miss a payout',
  );
  assert.ok(surplusOf(loan, rows) >= 0, 'the rows count a prepayment twice');
  if (!loan.hasLenderBalance)
    assert.equal(
      total(rows, (row) => row.deferred - row.joined),
      0,
      'deferred interest is lost',
    );
}

/** Where the stand-in lender can bill this loan, every row must be its row. Gives whether it could. */
function checkAgainstLender(loan, rows) {
  const movements = liveEvents(loan, ...MOVEMENTS);
  const isBillable =
    loan.isPlain &&
    !loan.closedOn &&
    surplusOf(loan, rows) === 0 &&
    rows.every((row, index) => row.closing_balance > 0 || index === rows.length - 1) &&
    movements.every((event) => event.billedAfter === event.date);
  if (!isBillable) return false;
  const terms = loan.firstTerms;
  const contract = {
    rate: Math.round(terms.annual_rate * 100),
    months: terms.tenure_months,
    dueDay: terms.due_day,
    studyUntil: terms.moratorium_end,
    studyPayment: terms.partial_amount,
    actualDays: terms.day_count === 'actual_365',
  };
  const postings = movements.map((event) => ({ ...event, lowers: event.lowers === 'emi' && 'emi' }));
  assert.deepEqual(
    rows.map((row) => `${row.due_date} ${row.amount} ${row.closing_balance}`),
    billsOf(contract, loan.resets, postings).map(
      (bill) => `${bill.due} ${bill.interest + bill.principal} ${bill.balance}`,
    ),
  );
  return true;
}

/** Gives whether new rows were compared with the stand-in lender's. */
export function checkSchedule(loan, rows, today: string) {
  checkPast(loan, rows, today);
  checkSums(loan, rows);
  return loan.reshapedFrom !== null && checkAgainstLender(loan, rows);
}
