import { scheduleOf, type Account } from './account';
import { describeEvent, type EventKind, type Posting } from './account-events';
import {
  addDays,
  addMonths,
  compareDays,
  formatDay,
  indiaDay,
  laterDay,
  yearOf,
  type Day,
} from '../money/days';
import type { Paise } from '../money/money';
import { settle } from './payments';
import type { FieldProblems } from '../rule-error';
import { deferredBy, type ScheduleRow } from './schedule';

export const DOCUMENT_KINDS = ['statement', 'amortisation'] as const;

export interface StatementPeriod {
  period_from: Day;
  period_to: Day;
}

export type StatementLineKind = EventKind | 'interest';

export interface StatementLine {
  date: Day;
  kind: StatementLineKind;
  description: string;
  reference: string | null;
  narration: string;
  /** Always positive: a credit lowers the balance, and every other kind raises it. */
  amount: Paise;
  balance: Paise;
}

export interface Statement extends StatementPeriod {
  opening: Paise;
  closing: Paise;
  lines: StatementLine[];
  totals: Record<StatementLineKind, Paise>;
  interestPaid: Paise;
}

type Movement = Omit<StatementLine, 'balance'>;
type NarratedPosting = Posting & { narration?: string };

export function statementPeriodProblems(
  period: StatementPeriod,
  today: Day,
): FieldProblems<keyof StatementPeriod> {
  const { period_from: from, period_to: to } = period;
  if (from > to) return { period_from: 'The start date must be on or before the end date' };
  if (to > today) return { period_to: 'The end date cannot be in the future' };
  if (to >= addMonths(from, 12)) return { period_to: 'A statement can cover at most 12 months' };
  return {};
}

export function lastThreeMonths(today: Day): StatementPeriod {
  return { period_from: addDays(addMonths(today, -3), 1), period_to: today };
}

/** The latest April-to-March year that has ended. */
export function lastFinancialYear(today: Day): StatementPeriod {
  const endYear = yearOf(today) - (today.slice(5) < '04-01' ? 1 : 0);
  return { period_from: `${endYear - 1}-04-01`, period_to: `${endYear}-03-31` };
}

/** `7 Oct 2026 to 6 Jan 2027` */
export const formatPeriod = ({ period_from, period_to }: StatementPeriod): string =>
  `${formatDay(period_from)} to ${formatDay(period_to)}`;

/** The name that a document is saved under, wherever it is downloaded. */
export function documentFileName(document: {
  period_from: Day | null;
  period_to: Day | null;
  generated_at: string;
}): string {
  const { period_from, period_to, generated_at } = document;
  return period_from && period_to
    ? `Statement ${formatPeriod({ period_from, period_to })}.pdf`
    : `Amortisation schedule ${formatDay(indiaDay(Date.parse(generated_at)))}.pdf`;
}

const ownLine = (date: Day, kind: StatementLineKind, description: string, amount: Paise): Movement => ({
  date,
  kind,
  description,
  amount,
  reference: null,
  narration: '',
});

function interestLines(rows: readonly ScheduleRow[]): Movement[] {
  let deferred = 0;
  return rows.flatMap((row) => {
    // A lender's own rows may show deferred interest only when it joins the principal.
    deferred += deferredBy(row);
    const unbilled = Math.max(row.joined - Math.max(deferred, 0), 0);
    deferred -= row.joined - unbilled;
    return [
      ownLine(row.joined_on ?? row.due_date, 'interest', 'Deferred interest added to the loan', unbilled),
      ownLine(row.due_date, 'interest', `Interest, instalment ${row.seq}`, row.interest),
    ];
  });
}

const signed = (line: Movement): Paise => (line.kind === 'credit' ? -line.amount : line.amount);

/** A closed loan owes nothing. A later entry is settled on its own day, so that no earlier statement changes. */
function settlements(lines: readonly Movement[], closedOn: Day): Movement[] {
  const leftOn = new Map<Day, Paise>();
  for (const line of lines) {
    const day = laterDay(closedOn, line.date);
    leftOn.set(day, (leftOn.get(day) ?? 0) + signed(line));
  }
  return [...leftOn].map(([day, left]) => {
    const description = day === closedOn ? 'Settled when the loan closed' : 'Settled, as the loan is closed';
    return ownLine(day, left > 0 ? 'credit' : 'debit', description, Math.abs(left));
  });
}

function movementsOf(account: Account<NarratedPosting>, rows: readonly ScheduleRow[]): Movement[] {
  const posted = account.events.map((event): Movement => {
    const { date, kind, reference, amount, narration = '' } = event;
    return { date, kind, reference, amount, narration, description: describeEvent(event) };
  });
  const byDate = (a: Movement, b: Movement) => compareDays(a.date, b.date);
  const lines = [...interestLines(rows), ...posted].sort(byDate);
  if (account.closed_on !== null) lines.push(...settlements(lines, account.closed_on));
  return lines.filter((line) => line.amount > 0).sort(byDate);
}

/** closing = opening + disbursements + interest fallen due + charges + debits − credits */
export function buildStatement(account: Account<NarratedPosting>, period: StatementPeriod): Statement {
  const { period_from, period_to } = period;
  const rows = scheduleOf(account);
  const totals = { disbursement: 0, interest: 0, charge: 0, debit: 0, credit: 0 };
  const lines: StatementLine[] = [];
  let opening = 0;
  let balance = 0;
  for (const line of movementsOf(account, rows)) {
    if (line.date > period_to) break;
    balance += signed(line);
    if (line.date < period_from) {
      opening = balance;
    } else {
      totals[line.kind] += line.amount;
      lines.push({ ...line, balance });
    }
  }
  const interestPaidBy = (day: Day) => settle(rows, account.events, day).interestPaid;
  const interestPaid = interestPaidBy(period_to) - interestPaidBy(addDays(period_from, -1));
  return { period_from, period_to, opening, closing: balance, lines, totals, interestPaid };
}
