import { randomUUID } from 'node:crypto';
import {
  amendLoan,
  newLoan,
  type Amended,
  type Amendment,
  type LoanFacts,
  type Terms,
  type ToldEvent,
} from '@edloan/domain';
import { businessDay } from '../../platform/clock';
import { differs } from '../../platform/differs';
import type { NewAlert } from '../alerts/raise';
import { alertsFor } from './alerts';
import type { LoanDetails } from './details';
import { factsOf, type LoanRecord } from './records';
import { rowsToWrite, type RowsToWrite } from './rows-to-write';

export type NewEvent = ToldEvent & { narration: string };

/** What is to be written of one loan. An import holds a batch of these, so it has none of the loan's other facts. */
export interface LoanWrite {
  id: string;
  /** Left out for a new loan; otherwise as it was read under the lock. */
  stored?: LoanRecord;
  details: LoanDetails;
  /** Null where there is nothing to write. */
  rows: RowsToWrite | null;
  alerts: NewAlert[];
}

export interface PlannedWrite {
  write: LoanWrite;
  before: LoanFacts;
  amended: Amended;
}

export type WriteRequest = { details: LoanDetails; recordedBy?: string | null } & (
  | { stored: LoanRecord; amendment: Amendment<NewEvent> }
  | { stored?: undefined; amendment: Amendment<NewEvent> & { terms: Terms } }
);

/** What an amendment would write. It touches no database, and throws a RuleError if a rule is broken. */
export function planWrite(request: WriteRequest, now: Date): PlannedWrite {
  const { stored, details, amendment, recordedBy = null } = request;
  const today = businessDay(now);
  const id = stored?.id ?? randomUUID();
  const before = request.stored ? factsOf(request.stored) : newLoan(request.amendment.terms);
  const amended = amendLoan(before, amendment, today);
  const told = amendment.events ?? [];
  const changed = !stored || amended.changed || differs(details, stored);

  // A loan's history is no news, whether it comes with the loan or in a later file.
  const isHistory = amendment.source === 'import' && before.events.length === 0;
  const newsFrom = stored && isHistory ? businessDay(stored.created_at) : null;
  const alerts =
    stored && amended.folded
      ? alertsFor(
          { id, ...details, other_numbers: stored.other_numbers },
          { before, amended, folded: amended.folded, told },
          today,
          newsFrom,
        )
      : [];
  const rows = changed ? rowsToWrite({ id, stored, details, before, amended, told, recordedBy }, now) : null;
  return { write: { id, stored, details, rows, alerts }, before, amended };
}
