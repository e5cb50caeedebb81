import { randomUUID } from 'node:crypto';
import { compareDays, openAccount, sameRows, type Account, type Terms } from '@edloan/domain';
import { businessDay } from '../../platform/clock';
import type { LoanWrite } from '../ledger/bulk';
import { planAmendment, type LoanDetails, type NewEvent } from '../ledger/ledger';
import { accountOf, type LoanRecord } from '../loans/records';
import { checkBalance, checkReferences, checkSequence } from './checks';
import type { Row } from './files/layouts';
import type { Outcome } from './report';
import { differs, givenOr, type Group } from './rows';

/** All that the files say about one loan. */
export interface LoanGroups {
  key: string;
  loans?: Group<'loans'>;
  events?: Group<'events'>;
  instalments?: Group<'instalments'>;
}

export type Parties = Pick<LoanDetails, 'customer_id' | 'co_applicant_id'>;

function termsOf(row: Row<'loans'> | LoanRecord, stored?: LoanRecord): Terms {
  return {
    sanctioned_amount: row.sanctioned_amount,
    annual_rate: row.annual_rate,
    tenure_months: row.tenure_months,
    repayment_mode: row.repayment_mode,
    due_day: row.due_day,
    moratorium_end: givenOr(row.moratorium_end, stored?.moratorium_end),
    partial_amount: givenOr(row.partial_amount, stored?.partial_amount),
  };
}

/** In date order, so that the order of a file's rows changes no figure. */
function eventsOf(rows: Row<'events'>[]): NewEvent[] {
  return rows
    .map(({ reference, kind, date, amount, narration, reverses }) => ({
      reference,
      kind,
      date,
      amount,
      narration: narration ?? '',
      reverses: reverses ?? null,
    }))
    .sort((a, b) => compareDays(a.date, b.date));
}

/** A loan that came to us closed and bare can still take in its past. */
function openToHistory(account: Account, events: NewEvent[]): Account {
  const { closed_on } = account;
  const isPast = closed_on !== null && events.length > 0 && events.every(({ date }) => date <= closed_on);
  return isPast && account.events.length === 0 ? { ...account, closed_on: null } : account;
}

function worthAlerting(added: NewEvent[], stored?: LoanRecord): NewEvent[] {
  if (!stored) return [];
  if (stored.events?.length) return added;
  const addedOn = businessDay(stored.created_at);
  return added.filter(({ date }) => date >= addedOn);
}

/**
 * What the files would do to one loan: `source` is its row, or the stored loan where it has none. Throws a RuleError.
 */
export function planLoan(
  groups: LoanGroups,
  source: Row<'loans'> | LoanRecord,
  stored: LoanRecord | undefined,
  parties: Parties,
  now: Date,
) {
  const row = groups.loans?.rows[0];
  const details: LoanDetails = {
    loan_number: (stored ?? source).loan_number,
    ...parties,
    product: source.product,
    security: source.security,
    collateral_note: givenOr(source.collateral_note, stored?.collateral_note),
  };
  const terms = termsOf(source, stored);
  const events = eventsOf(groups.events?.rows ?? []);
  const before = stored ? accountOf(stored) : openAccount(terms);
  const wasClosed = before.closed_on !== null;
  const closed = row?.status ? row.status === 'closed' : wasClosed;
  const id = stored?.id ?? randomUUID();

  const amendment = { terms, events, closed, lenderRows: groups.instalments?.rows };
  const plan = planAmendment(id, openToHistory(before, events), amendment, now);
  checkSequence(groups.instalments?.rows ?? []);
  checkReferences(plan.eventRows, before.events);
  if (row) checkBalance(row, plan.account, businessDay(now));

  const rowChanged = !stored || closed !== wasClosed || differs({ ...details, ...terms }, stored);
  const write: LoanWrite = { id, stored, details, plan, alerting: worthAlerting(plan.eventRows, stored) };
  const outcome = (changed: boolean, isNew: boolean): Outcome =>
    !changed ? 'left' : isNew ? 'added' : 'changed';
  const newRows = Boolean(groups.instalments) && !sameRows(plan.account.memory.rows, before.memory.rows);
  return {
    write: rowChanged || plan.changed ? write : null,
    loan: outcome(rowChanged, !stored),
    instalments: outcome(newRows, before.events.length === 0),
    eventsAdded: plan.eventRows.length,
  };
}
