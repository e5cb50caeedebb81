// What a loan should be, worked out from the replies alone. It shares no rule with the server.

export const OPEN = ['submitted', 'under_review', 'approved'];
export const STAFF_MOVES = {
  submitted: ['under_review'],
  under_review: ['approved', 'returned', 'rejected'],
  approved: ['disbursed'],
};

const DAY = 86_400_000;
export const dayAt = (instant: Date) =>
  new Date(instant.getTime() + 5.5 * 3_600_000).toISOString().slice(0, 10);
export const plusDays = (day: string, count: number) =>
  new Date(Date.parse(day) + count * DAY).toISOString().slice(0, 10);
export const total = (items, of = (item) => item.amount) => items.reduce((sum, item) => sum + of(item), 0);

export function newModel({ id, number, terms, parties, openedAt }) {
  return {
    ...{ id, number, terms, parties, openedAt },
    closedOn: null,
    prepayments: 0,
    requests: [],
    events: [],
    reminders: new Set(),
    /** Successful writes, to be sent again under their keys. */
    sent: [],
    /** As of the last check. */
    seen: { rows: [], maturity: null, digest: null, card: null },
  };
}

export function record(loan, event, today) {
  // A back-dated payout is billed from the day that it is recorded, unless it starts the schedule.
  const billedAfter = loan.seen.rows.length > 0 ? today : event.date;
  loan.events.push({ reverses: null, ...event, billedAfter });
}

export function standing(loan, ...kinds) {
  const cancelled = new Set(loan.events.map((event) => event.reverses));
  return loan.events.filter(
    (event) => kinds.includes(event.kind) && !event.reverses && !cancelled.has(event.reference),
  );
}

export const monthInterest = (loan, balance) =>
  Math.round((balance * Math.round(loan.terms.annual_rate * 100)) / 12_000_000) * 100;

export const disbursed = (loan) => total(standing(loan, 'disbursement'));
export const openRequests = (loan) => loan.requests.filter((request) => OPEN.includes(request.status));
export const limitOf = (loan) =>
  loan.closedOn ? 0 : Math.max(loan.terms.sanctioned_amount - disbursed(loan) - total(openRequests(loan)), 0);

const isLive = (loan, day) => !loan.closedOn && !(loan.seen.maturity && day >= loan.seen.maturity);
export const canPayOut = (loan, amount, today) =>
  isLive(loan, today) && disbursed(loan) + amount <= loan.terms.sanctioned_amount;
export const canSubmit = (loan, { amount, needed_by }, today) =>
  needed_by >= today && isLive(loan, needed_by) && openRequests(loan).length < 3 && amount <= limitOf(loan);
export const isBilled = (loan, payout, today) =>
  loan.seen.rows.some((row) => row.due_date <= today && row.due_date > payout.billedAfter);

/** Money goes to instalments that have fallen due, then to charges, and the rest waits. */
export function spend(loan, rows, today) {
  const entries = [
    ...rows.map((row) => ({ date: row.due_date, kind: 'row', amount: row.amount })),
    ...standing(loan, 'credit', 'debit', 'charge'),
  ]
    .filter(({ date }) => date <= today)
    .sort((a, b) => a.date.localeCompare(b.date));
  let [advance, instalments, charges, toRows] = [0, 0, 0, 0];
  for (const [index, { kind, amount, date }] of entries.entries()) {
    if (kind === 'credit') advance += amount;
    else if (kind === 'row') instalments += amount;
    else charges += amount;
    if (entries[index + 1]?.date === date) continue;
    const first = Math.min(advance, instalments - toRows);
    const second = Math.min(advance - first, charges);
    [toRows, charges, advance] = [toRows + first, charges - second, advance - first - second];
  }
  return { advance, charges, toRows };
}

/** Everything lent, billed or charged up to a day, less everything credited. */
export function balanceOn(loan, rows, day) {
  if (loan.closedOn && day >= loan.closedOn) return 0;
  const posted = loan.events.filter((event) => event.date <= day);
  const fallen = rows.filter((row) => row.due_date <= day);
  return (
    total(posted, ({ kind, amount }) => (kind === 'credit' ? -amount : amount)) +
    total(fallen, (row) => row.interest)
  );
}

/** The job has run: each uncovered instalment still to come has had the latest reminder whose 09:00 is past. */
export function noteReminders(loan, now: Date) {
  for (const { due_date, left_to_pay } of loan.seen.rows) {
    if (left_to_pay === 0 || due_date < dayAt(now)) continue;
    const nineOClock = (days) => new Date(`${plusDays(due_date, -days)}T09:00+05:30`);
    const days = [1, 3, 7].find((each) => nineOClock(each) <= now);
    if (!days) return;
    if (nineOClock(days) >= loan.openedAt) loan.reminders.add(`${due_date} ${days}`);
  }
}
