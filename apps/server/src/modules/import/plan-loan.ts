import {
  answerSameAs,
  BALANCE_FIGURES,
  journalOf,
  matchPayouts,
  type Amended,
  type Amendment,
  type BalanceDifference,
  type LenderBalance,
  type Note,
  type Terms,
} from '@edloan/domain';
import { differs } from '../../platform/differs';
import { detailsOf, type LoanDetails } from '../loans/details';
import { planWrite, type LoanWrite, type NewEvent, type PlannedWrite } from '../loans/plan-write';
import type { LoanRecord } from '../loans/records';
import type { PaidRequests, RequestToMatch } from '../tranches/imported-payouts';
import { checkReferences, checkSequence, refuseColumn } from './checks';
import type { Row } from './files/layouts';
import type { LoanFile, LoanGroups } from './loan-groups';
import type { Parties } from './parties';
import type { Counts } from './report';
import { givenOr } from './rows';

export interface PlannedLoan extends PaidRequests {
  groups: LoanGroups;
  write: LoanWrite;
  told: readonly NewEvent[];
  /** The told events that wait for `same_as`, by their place, with the reference of what each may repeat. */
  held: { place: number; message: string; other?: string }[];
  difference: BalanceDifference | null;
  notes: Note[];
  /** The rows of the changes file that the loan did not have. */
  newChanges: Row<'changes'>[];
  /** Each file's rows that are not among these are left. */
  counts: Record<LoanFile, Omit<Counts, 'left'>>;
}

/** A loan is described by its row of the loans file, by what is stored, or by both. */
export type LoanSource =
  { row: Row<'loans'>; parties: Parties; stored?: LoanRecord } | { row?: undefined; stored: LoanRecord };

function termsOf(row: Row<'loans'>, stored: LoanRecord | undefined): Terms {
  const filed = stored?.filed_terms ?? stored;
  return {
    sanctioned_amount: row.sanctioned_amount,
    annual_rate: row.annual_rate,
    tenure_months: row.tenure_months,
    repayment_mode: row.repayment_mode,
    due_day: row.due_day,
    moratorium_end: givenOr(row.moratorium_end, filed?.moratorium_end),
    partial_amount: givenOr(row.partial_amount, filed?.partial_amount),
    day_count: givenOr(row.day_count, filed?.day_count) ?? 'monthly',
    first_due_date: givenOr(row.first_due_date, filed?.first_due_date),
  };
}

const detailsIn = (row: Row<'loans'>, parties: Parties, stored: LoanRecord | undefined): LoanDetails => ({
  loan_number: (stored ?? row).loan_number,
  ...parties,
  product: row.product,
  security: row.security,
  collateral_note: givenOr(row.collateral_note, stored?.collateral_note),
  draw_until: givenOr(row.draw_until, stored?.draw_until),
  draw_hold: givenOr(row.draw_hold, stored?.draw_hold),
});

function balanceIn(row: Row<'loans'>): LenderBalance | undefined {
  const given = BALANCE_FIGURES.filter((name) => row[name] != null);
  if (row.as_of) return { as_of: row.as_of, ...Object.fromEntries(given.map((name) => [name, row[name]])) };
  if (given.length > 0) refuseColumn('as_of', `The ${given[0]} needs the date that it is for`);
  return undefined;
}

const changeIn = (row: Row<'changes'>) => ({
  effective_from: row.effective_from,
  annual_rate: row.annual_rate ?? undefined,
  tenure_months: row.tenure_months ?? undefined,
  repayment_mode: row.repayment_mode ?? undefined,
  moratorium_end: row.moratorium_end ?? undefined,
  partial_amount: row.partial_amount ?? undefined,
  emi: row.emi ?? undefined,
});

function writeFor(
  { changes, instalments }: LoanGroups,
  events: NewEvent[],
  source: LoanSource,
  now: Date,
): PlannedWrite {
  const facts: Amendment<NewEvent> = {
    source: 'import',
    changes: changes?.rows.map(changeIn),
    events,
    lenderRows: instalments?.rows,
  };
  if (!source.row)
    return planWrite({ stored: source.stored, details: detailsOf(source.stored), amendment: facts }, now);
  const { row, parties, stored } = source;
  const details = detailsIn(row, parties, stored);
  const closed = row.status ? row.status === 'closed' : undefined;
  const amendment = { ...facts, terms: termsOf(row, stored), balance: balanceIn(row), closed };
  return planWrite(stored ? { stored, details, amendment } : { details, amendment }, now);
}

function loanRowChanged({ write: { stored, details }, before, amended }: PlannedWrite): boolean {
  const { terms, filed_terms, closing } = amended.facts;
  return (
    stored !== undefined &&
    (differs(details, stored) ||
      terms !== before.terms ||
      filed_terms !== before.filed_terms ||
      Boolean(closing) !== Boolean(before.closing) ||
      amended.difference !== null)
  );
}

function heldIn({ outcomes, facts }: Amended): PlannedLoan['held'] {
  return outcomes.flatMap((outcome, place) => {
    if (outcome.result !== 'held') return [];
    const other = facts.events.findLast(({ entry }) => entry === outcome.entry)?.reference;
    return { place, message: outcome.message, other };
  });
}

/** What the files would do to one loan. Throws a RuleError. */
export function planLoan(
  groups: LoanGroups,
  source: LoanSource,
  requests: RequestToMatch[],
  now: Date,
): PlannedLoan {
  checkSequence(groups.instalments?.rows ?? []);
  const rows = groups.events?.rows ?? [];
  const mayPayRequest = requests.length > 0 || rows.some((row) => row.request);
  const events = mayPayRequest
    ? answerSameAs(requests, source.stored?.readAppended().events ?? [], rows)
    : rows;
  const planned = writeFor(groups, events, source, now);
  const { write, before, amended } = planned;
  checkReferences(amended.added, before.events);
  const { completions = [], notes = [] } = mayPayRequest ? matchPayouts(requests, events, amended) : {};

  const isAmong = (changes: typeof before.changes) => (row: Row<'changes'>) =>
    changes.some((change) => !change.noticed_on && change.effective_from === row.effective_from);
  const newChanges = groups.changes?.rows.filter(isAmong(amended.addedChanges)) ?? [];
  const updates = newChanges.filter(isAmong(before.changes)).length;
  const told = (result: string) => amended.outcomes.filter((outcome) => outcome.result === result).length;
  const newRows = amended.hasNewRows ? (groups.instalments?.rows.length ?? 0) : 0;
  const hadSchedule = before.events.length > 0;
  return {
    groups,
    write,
    told: events,
    held: heldIn(amended),
    difference: amended.difference,
    completions,
    journal: completions.length > 0 ? journalOf(amended.facts.events) : undefined,
    notes: [...amended.notes, ...notes],
    newChanges,
    counts: {
      loans: { added: Number(!write.stored), changed: Number(loanRowChanged(planned)), refused: 0 },
      changes: { added: newChanges.length - updates, changed: updates, refused: 0 },
      events: { added: told('added'), changed: told('took_over'), refused: told('held') },
      instalments: { added: hadSchedule ? 0 : newRows, changed: hadSchedule ? newRows : 0, refused: 0 },
    },
  };
}
