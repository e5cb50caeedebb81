// What a loan should be, worked out from the replies alone. It shares no rule with the server.
import { daysBetween, plusDays } from '../lender/calendar';

export { plusDays };
export const OPEN = ['submitted', 'under_review', 'approved'];
export const STAFF_MOVES = {
  submitted: ['under_review'],
  under_review: ['approved', 'returned', 'rejected'],
  approved: ['disbursed'],
};
export const MOVEMENTS = ['disbursement', 'prepayment'];
/** Earlier than any fact. */
export const LONG_AGO = '2000-01-01';

export const dayAt = (instant: Date) =>
  new Date(instant.getTime() + 5.5 * 3_600_000).toISOString().slice(0, 10);
export const total = (items, of = (item) => item.amount) => items.reduce((sum, item) => sum + of(item), 0);

export function newModel({ id, number, terms, parties, openedAt, staysPlain }) {
  return {
    ...{ id, number, parties, openedAt },
    firstTerms: terms,
    /** As the loans file last gave them. */
    terms,
    /** Changes of rate, tenure and EMI, in the stand-in lender's form, by date. */
    resets: [],
    /** False once it has had something that the stand-in lender cannot bill. */
    isPlain: true,
    /** Some loans are spared those, so that their rows can be compared all their lives. */
    staysPlain,
    hasLenderRows: false,
    hasLenderBalance: false,
    /** A lender's balance that has just come, and that the dashboard must now show. */
    balanceToShow: null,
    closedOn: null,
    requests: [],
    events: [],
    /** Staff entries that the file has told again. */
    takeovers: 0,
    alerts: { events: 0, rates: 0 },
    reminders: new Set(),
    /** Successful writes, to be sent again under their keys. */
    sent: [],
    /** The step under way may move the rows due after this day, or else none that has fallen due. */
    reshapedFrom: null,
    mayRaiseRows: false,
    /** As of the last check. */
    seen: { rows: [], maturity: null, digest: null, card: null },
  };
}

export function reshape(loan, day: string) {
  if (!loan.reshapedFrom || day < loan.reshapedFrom) loan.reshapedFrom = day;
  loan.mayRaiseRows = true;
}

export function record(loan, told, source: 'staff' | 'import', today: string) {
  // A payout that staff back-date is billed from the day that they enter it.
  const billedAfter = source === 'staff' && told.kind === 'disbursement' ? today : told.date;
  const target = told.reverses && loan.events.find(({ reference }) => reference === told.reverses);
  const event = { ...told, source, billedAfter, target, cancelledBy: null };
  if (target) target.cancelledBy = event;
  if (target?.target) Object.assign(target.target, { cancelledBy: null, wasRestored: true });
  const moved = target ?? event;
  // A lender's balance already counts whatever is dated before it, however late that is entered.
  if (MOVEMENTS.includes(moved.kind)) reshape(loan, loan.hasLenderBalance ? moved.date : moved.billedAfter);
  if (source === 'staff' && !target) {
    loan.mayRaiseRows = false;
    // To keep to that, a prepayment dated before a row that has fallen due may be taken in later.
    const isBilled = loan.seen.rows.some(({ due_date }) => due_date > told.date && due_date <= today);
    if (told.kind === 'prepayment' && isBilled) loan.isPlain = false;
  }
  loan.events.push(event);
  loan.alerts.events++;
  return event;
}

/** The file outranks a staff entry. */
export function takeOver(loan, entry, { reference, date, amount }) {
  if (amount !== entry.amount) loan.alerts.events++;
  if (MOVEMENTS.includes(entry.kind)) reshape(loan, [entry.date, date].sort()[0]);
  Object.assign(entry, { reference, date, amount, billedAfter: date, source: 'import' });
  loan.takeovers++;
}

export function addReset(loan, reset, today: string) {
  const day = [reset.from, today].sort()[1];
  loan.resets = [...loan.resets, reset].sort((a, b) => a.from.localeCompare(b.from));
  if (reset.rate && !loan.closedOn && rateOn(loan, day) === reset.rate) loan.alerts.rates++;
  reshape(loan, reset.from);
}

/** In hundredths of a percent. */
export const rateOn = (loan, day: string) =>
  loan.resets.findLast(({ from, rate }) => rate && from <= day)?.rate ??
  Math.round(loan.firstTerms.annual_rate * 100);

export const liveEvents = (loan, ...kinds) =>
  loan.events.filter((event) => kinds.includes(event.kind) && !event.target && !event.cancelledBy);

const asPayment = (kind: string) => (kind === 'prepayment' ? 'credit' : kind);

/** What the other side, staff or the file, has told that may be this same money. */
export const lookalikes = (loan, { kind, amount, date }, source: 'staff' | 'import') =>
  loan.events.filter((other) => {
    const spread = kind === 'disbursement' ? Math.max(amount, other.amount) / 20 : 0;
    const isAlike = Math.abs(other.amount - amount) <= spread && Math.abs(daysBetween(other.date, date)) <= 5;
    return (
      other.source !== source && asPayment(other.kind) === asPayment(kind) && !other.cancelledBy && isAlike
    );
  });

export const disbursed = (loan) => total(liveEvents(loan, 'disbursement'));
export const openRequests = (loan) => loan.requests.filter((request) => OPEN.includes(request.status));
export const approved = (loan) => loan.requests.filter((request) => request.status === 'approved');
export const isClaimed = (loan, payout) => loan.requests.some((request) => request.payout === payout);
export const limitOf = (loan) =>
  loan.closedOn ? 0 : Math.max(loan.terms.sanctioned_amount - disbursed(loan) - total(openRequests(loan)), 0);

const isLive = (loan, day) => !loan.closedOn && !(loan.seen.maturity && day >= loan.seen.maturity);
export const canPayOut = (loan, amount, day) =>
  isLive(loan, day) && disbursed(loan) + amount <= loan.terms.sanctioned_amount;
export const canSubmit = (loan, { amount, needed_by }, today) =>
  needed_by >= today && isLive(loan, needed_by) && openRequests(loan).length < 3 && amount <= limitOf(loan);
export const canApprove = (loan, { amount }, today) => canPayOut(loan, amount + total(approved(loan)), today);

export function moved(request, status) {
  request.moves.push(status);
  return Object.assign(request, { status, version: request.version + 1 });
}

/** What is left of the principal once the rows that have fallen due are paid. */
export function notYetDue(loan, today: string) {
  const next = loan.seen.rows.find((row) => row.due_date > today);
  return next ? next.closing_balance + next.principal : 0;
}

const changeBy = (event) =>
  event.target
    ? -changeBy(event.target)
    : ['credit', 'prepayment', 'waiver'].includes(event.kind)
      ? -event.amount
      : event.amount;

/** Everything lent, billed or charged up to a day, less everything paid or forgiven. */
export function balanceOn(loan, rows, day) {
  const posted = loan.events.filter((event) => event.date <= day);
  const fallen = rows.filter((row) => row.due_date <= day);
  return total(posted, changeBy) + total(fallen, (row) => row.interest);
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
