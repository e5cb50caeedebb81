import { randomUUID } from 'node:crypto';
import {
  amendLoan,
  newLoan,
  scheduleOf,
  type Amended,
  type Amendment,
  type Day,
  type LoanFacts,
  type Terms,
  type ToldEvent,
} from '@edloan/domain';
import { businessDay } from '../../platform/clock';
import type { NewAlert } from '../alerts/raise';
import { alertsFor } from './alerts';
import { factsOf, type LoanRecord } from './records';

export type NewEvent = ToldEvent & { narration: string };

const DETAILS = [
  'loan_number',
  'customer_id',
  'co_applicant_id',
  'product',
  'security',
  'collateral_note',
  'draw_until',
  'draw_hold',
] as const;

/** What a loan has besides its facts. The latest word on each stands, and no figure depends on it. */
export type LoanDetails = Pick<LoanRecord, (typeof DETAILS)[number]>;

export const detailsOf = (loan: LoanDetails): LoanDetails =>
  Object.fromEntries(DETAILS.map((name) => [name, loan[name]])) as LoanDetails;

export interface LoanWrite {
  id: string;
  /** Left out for a new loan; otherwise as it was read under the lock. */
  stored?: LoanRecord;
  details: LoanDetails;
  before: LoanFacts;
  /** Without its schedule: keeping one for each loan of a batch would cost an import a fifth of its time. */
  amended: Omit<Amended, 'schedule'>;
  /** The due date of the coming row, where there is something to write. */
  nextDueOn: Day | null;
  told: readonly NewEvent[];
  /** The officer, for a staff entry. */
  recordedBy: string | null;
  alerts: NewAlert[];
  /** False where there is nothing to write. */
  changed: boolean;
}

export type WriteRequest = { details: LoanDetails; recordedBy?: string | null } & (
  | { stored: LoanRecord; amendment: Amendment<NewEvent> }
  | { stored?: undefined; amendment: Amendment<NewEvent> & { terms: Terms } }
);

/** What an amendment would write. It touches no database, and throws a RuleError if a rule is broken. */
export function planWrite(request: WriteRequest, now: Date): LoanWrite {
  const { stored, details, amendment, recordedBy = null } = request;
  const today = businessDay(now);
  const id = stored?.id ?? randomUUID();
  const before = request.stored ? factsOf(request.stored) : newLoan(request.amendment.terms);
  const amended = amendLoan(before, amendment, today);
  const told = amendment.events ?? [];
  const changed = !stored || amended.changed || DETAILS.some((name) => details[name] !== stored[name]);

  // A loan's history is no news, whether it comes with the loan or in a later file.
  const isHistory = amendment.source === 'import' && before.events.length === 0;
  const newsFrom = stored && isHistory ? businessDay(stored.created_at) : null;
  const alerts =
    stored && amended.changed
      ? alertsFor(
          { id, ...details, other_numbers: stored.other_numbers },
          { before, amended, told },
          today,
          newsFrom,
        )
      : [];
  const { schedule, ...kept } = amended;
  const rows = changed && !amended.facts.closing ? (schedule ?? scheduleOf(amended.facts)).rows : [];
  const nextDueOn = rows.find((row) => row.due_date >= today)?.due_date ?? null;
  return { id, stored, details, before, amended: kept, nextDueOn, told, recordedBy, alerts, changed };
}
