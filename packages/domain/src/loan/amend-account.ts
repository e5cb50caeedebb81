import {
  BLANK_MEMORY,
  disbursementsOf,
  maturityOf,
  scheduleOf,
  type Account,
  type ScheduleMemory,
} from './account';
import { admitEvents, referenceKey, refuseEvent, standingEvents, type Posting } from './account-events';
import { formatDay, laterDay, type Day } from '../money/days';
import { adoptLenderRows, unprintedInterest } from './lender-rows';
import { formatRupees, sumOf } from '../money/money';
import { rowsDueBy, type RowFigures, type ScheduleRow } from './schedule';
import { checkTerms, refuseTerm, sameSchedule, studyEnd, type Terms } from './terms';

export interface Amendment<Event extends Posting = Posting> {
  terms?: Terms;
  events?: readonly Event[];
  /** The lender's own schedule, which replaces the whole of ours. */
  lenderRows?: readonly RowFigures[];
  /** Left out, the loan stays as it is. */
  closed?: boolean;
}

export interface Amended<Event extends Posting> {
  account: Account<Event | Posting>;
  added: Event[];
  /** False when the amendment held nothing new. */
  changed: boolean;
  /** The first due date from today on, whether or not it is covered. */
  nextDueDate: Day | null;
}

/** The one way that a loan changes. Throws a RuleError, or gives the loan as it now stands. */
export function amendAccount<Event extends Posting>(
  before: Account,
  amendment: Amendment<Event>,
  today: Day,
): Amended<Event> {
  const terms = amendment.terms ?? before.terms;
  checkTerms(terms);
  const added = admitEvents(before.events, amendment.events ?? [], today);
  const closed = amendment.closed ?? before.closed_on !== null;
  const rowsBefore = scheduleOf(before);
  const lenderRows = amendment.lenderRows?.length ? amendment.lenderRows : null;

  const after: Account = {
    terms,
    events: [...before.events, ...added],
    memory: BLANK_MEMORY,
    closed_on: null,
  };
  if (lenderRows) {
    const rows = adoptLenderRows(lenderRows, disbursementsOf(after), today);
    const prepayments = rows.filter((row) => row.interest === 0 && row.principal > 0).map((row) => row.seq);
    after.memory = { ...BLANK_MEMORY, rows, prepayments };
  } else if (rowsBefore.length > 0 || disbursementsOf(before).length > 0) {
    // A loan that closed before its first due date has payouts to remember, though no rows.
    after.memory = carryMemory(before, after, added, rowsBefore, today);
  }
  checkPayouts(before, after, added, closed, !lenderRows);

  const rows = scheduleOf(after);
  let fallenDue = rowsDueBy(rows, today);
  if (closed) {
    after.closed_on =
      before.closed_on ?? (rowsBefore.length > 0 ? today : endOfHistory(after, fallenDue, today));
    const staysAsItClosed = before.closed_on !== null && !lenderRows;
    fallenDue = rowsDueBy(staysAsItClosed ? after.memory.rows : rows, after.closed_on);
  }
  if (closed || fallenDue.length > after.memory.rows.length)
    after.memory = { ...after.memory, rows: fallenDue };

  const changed =
    added.length > 0 ||
    after.closed_on !== before.closed_on ||
    terms.sanctioned_amount !== before.terms.sanctioned_amount ||
    !sameSchedule(terms, before.terms) ||
    (lenderRows !== null && !sameRows(after.memory.rows, before.memory.rows));
  const nextDueDate = (!closed && rows.find((row) => row.due_date >= today)?.due_date) || null;
  return { account: changed ? after : before, added, changed, nextDueDate };
}

export function sameRows(a: readonly ScheduleRow[], b: readonly ScheduleRow[]): boolean {
  const columns = ['seq', 'due_date', 'amount', 'interest', 'principal', 'closing_balance', 'emi'] as const;
  return (
    a.length === b.length && a.every((row, index) => columns.every((name) => row[name] === b[index]?.[name]))
  );
}

/** When a loan that comes to us already closed is taken to have ended: with the period of its last event. */
function endOfHistory(account: Account, fallenDue: readonly ScheduleRow[], today: Day): Day {
  const lastEvent = account.events.reduce((day, event) => laterDay(day, event.date), '') || today;
  const lastRow =
    account.memory.rows.length > 0 ? fallenDue.at(-1) : fallenDue.find((row) => row.due_date >= lastEvent);
  return laterDay(lastEvent, lastRow?.due_date ?? '');
}

/** Keeps the rows that have fallen due, and frees the rest if payouts or terms have changed. */
function carryMemory(
  before: Account,
  after: Account,
  added: readonly Posting[],
  rowsBefore: readonly ScheduleRow[],
  today: Day,
): ScheduleMemory {
  const rows = rowsDueBy(rowsBefore, today);
  const last = rows.at(-1);
  const payouts = disbursementsOf(before);
  let payoutsChanged = added.some((event) => event.kind === 'disbursement');
  for (const event of added) {
    const target = referenceKey(event.reverses ?? '');
    const cancelled = payouts.find((each) => referenceKey(each.reference) === target);
    if (!cancelled) continue;
    payoutsChanged = true;
    if (last && cancelled.counts_from < last.due_date) {
      const message = `An instalment has already billed ${cancelled.reference}, so it cannot be cancelled`;
      refuseEvent(event, 'reverses', 'already_billed', message);
    }
  }
  const termsChanged = !sameSchedule(before.terms, after.terms);
  if (!payoutsChanged && !termsChanged) return before.memory;

  if (last && termsChanged) rows[rows.length - 1] = { ...last, emi: null };
  const backDated = added.filter((event) => event.kind === 'disbursement' && event.date < today);
  const recorded_late = [
    ...before.memory.recorded_late,
    ...backDated.map((each) => [each.reference, today] as const),
  ];
  const prepayments = before.memory.prepayments.filter((seq) => seq <= (last?.seq ?? 0));
  const unprinted = unprintedInterest(before.terms, payouts, before.memory, rows.length);
  const memory = { ...before.memory, rows, recorded_late, prepayments, ...(unprinted && { unprinted }) };

  const nextBefore = rowsBefore[rows.length];
  const nextAfter = scheduleOf({ ...after, memory })[rows.length];
  if (nextBefore && nextAfter && nextAfter.due_date <= today) memory.held_due_date = nextBefore.due_date;
  return memory;
}

function checkPayouts(
  before: Account,
  after: Account,
  added: readonly Posting[],
  closed: boolean,
  ownRows: boolean,
) {
  const standing = new Set(standingEvents(after.events));
  const fresh = added.filter((event) => event.kind === 'disbursement' && standing.has(event));
  const payouts = disbursementsOf(after);
  const maturity = ownRows ? maturityOf(after) : null;
  const sanctioned = after.terms.sanctioned_amount;

  let disbursed = sumOf(payouts, (each) => each.amount) - sumOf(fresh, (each) => each.amount);
  if (disbursed > sanctioned) {
    refuseTerm('sanctioned_amount', `It is less than the ${formatRupees(disbursed)} already disbursed`);
  }
  for (const event of fresh) {
    if (closed && before.closed_on !== null) refuseEvent(event, 'kind', 'loan_closed', 'This loan is closed');
    const countsFrom = payouts.find((each) => each.reference === event.reference)?.counts_from ?? event.date;
    if (maturity !== null && countsFrom >= maturity) {
      const message = `Nothing can be paid out on or after the loan's last due date, ${formatDay(maturity)}`;
      refuseEvent(event, 'date', 'loan_matured', message);
    }
    if (disbursed + event.amount > sanctioned) {
      const message = `Only ${formatRupees(sanctioned - disbursed)} of the sanctioned amount is left to pay out`;
      refuseEvent(event, 'amount', 'over_sanction', message);
    }
    disbursed += event.amount;
  }

  const reshaped = fresh.length > 0 || !sameSchedule(before.terms, after.terms);
  if (reshaped && maturity !== null && maturity <= (studyEnd(after.terms) ?? '')) {
    refuseTerm(
      'moratorium_end',
      `The study period must end before the last due date, ${formatDay(maturity)}`,
    );
  }
}
