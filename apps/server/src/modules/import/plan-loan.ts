import { refuseEvent, type Terms } from '@edloan/domain';
import { planWrite, type LoanDetails, type NewEvent } from '../loans/plan-write';
import type { LoanRecord } from '../loans/records';
import { checkReferences, checkSequence, refuseColumn } from './checks';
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
  const filed = stored?.filed_terms ?? stored;
  return {
    sanctioned_amount: row.sanctioned_amount,
    annual_rate: row.annual_rate,
    tenure_months: row.tenure_months,
    repayment_mode: row.repayment_mode,
    due_day: row.due_day,
    moratorium_end: givenOr(row.moratorium_end, filed?.moratorium_end),
    partial_amount: givenOr(row.partial_amount, filed?.partial_amount),
    day_count: filed?.day_count ?? 'monthly',
    first_due_date: filed?.first_due_date ?? null,
  };
}

function eventsOf(rows: Row<'events'>[]): NewEvent[] {
  return rows.map(({ reference, kind, date, amount, narration, reverses }) => ({
    reference,
    kind,
    date,
    amount,
    narration: narration ?? '',
    reverses: reverses ?? null,
  }));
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
    draw_until: stored?.draw_until ?? null,
    draw_hold: stored?.draw_hold ?? null,
  };
  const principal = row?.outstanding_principal ?? undefined;
  if (principal !== undefined && !row?.as_of)
    refuseColumn('as_of', 'The outstanding_principal needs the date that it is for');
  const amendment = {
    source: 'import' as const,
    events: eventsOf(groups.events?.rows ?? []),
    closed: row?.status ? row.status === 'closed' : undefined,
    lenderRows: groups.instalments?.rows,
    balance: row?.as_of ? { as_of: row.as_of, outstanding_principal: principal } : undefined,
  };
  const write = stored
    ? planWrite({ stored, details, amendment: { ...amendment, terms: row && termsOf(row, stored) } }, now)
    : planWrite({ details, amendment: { ...amendment, terms: termsOf(source) } }, now);
  const { before, amended } = write;
  checkSequence(groups.instalments?.rows ?? []);
  checkReferences(amended.added, before.events);
  amended.outcomes.forEach((told, place) => {
    if (told.result === 'held') refuseEvent(place, 'reference', 'same_money', told.message);
  });

  const { terms, filed_terms, closing } = amended.facts;
  const rowChanged =
    !stored ||
    differs(details, stored) ||
    terms !== before.terms ||
    filed_terms !== before.filed_terms ||
    Boolean(closing) !== Boolean(before.closing);
  const outcome = (changed: boolean, isNew: boolean): Outcome =>
    !changed ? 'left' : isNew ? 'added' : 'changed';
  return {
    write: write.changed ? write : null,
    loan: outcome(rowChanged, !stored),
    instalments: outcome(amended.hasNewRows, before.events.length === 0),
    eventsAdded: amended.added.length,
  };
}
