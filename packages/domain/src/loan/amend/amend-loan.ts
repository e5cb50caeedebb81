import { earlierDay, type Day } from '../../money/days';
import { timelineOf, type TermChange } from '../facts/changes';
import { movesBalance } from '../facts/events';
import type { LoanFacts } from '../facts/facts';
import { foldFacts, type Folded } from '../position';
import { foldSchedule } from '../schedule/schedule';
import { openingDayOf } from '../schedule/schedule-facts';
import { admitBalance, type BalanceDifference } from './admit-balance';
import { admitDatedChanges, notesOnUpdates, sameTerms, undatedChange } from './admit-changes';
import { admitEvents, type Admitted } from './admit-events';
import { refuseEvent, type Amendment } from './amendment';
import { admitLenderRows, checkLenderRows } from './check-lender-rows';
import { checkPayouts, checkPrepayments, countsFromFor } from './check-movements';
import { checkRowsLeft, checkTerms, notesOnChanges } from './check-terms';
import { datedClosing } from './closing';
import { withAdjustments } from './lender-balance';

export type { BalanceDifference };

export interface Amended extends Admitted {
  facts: LoanFacts;
  /** False when the amendment held nothing new. */
  changed: boolean;
  addedChanges: TermChange[];
  hasNewRows: boolean;
  difference: BalanceDifference | null;
  /** Null when nothing changed. */
  folded: Folded | null;
}

function admitToldEvents(
  before: LoanFacts,
  { source, events = [], closed }: Amendment,
  today: Day,
): Admitted {
  const admitted = admitEvents(before.events, events, source, today);
  const { closing } = before;
  for (const { event, told } of admitted.added) {
    // History may still arrive after the closing that ended it.
    const isLaterPayout =
      event.kind === 'disbursement' && event.date > (closing?.reported?.on ?? closing?.on ?? today);
    if (closing && closed !== false && (source === 'staff' || isLaterPayout)) {
      refuseEvent(told, 'kind', 'loan_closed', 'This loan is closed');
    }
    if (source === 'staff') event.counts_from = countsFromFor(event, before, today);
  }
  return admitted;
}

function withFiledTerms(facts: LoanFacts, { terms }: Amendment, today: Day): LoanFacts {
  if (!terms) return facts;
  const { sanctioned_amount, ...filed } = terms;
  const isSameSanction = sanctioned_amount === facts.terms.sanctioned_amount;
  const sanctioned = isSameSanction ? facts : { ...facts, terms: { ...facts.terms, sanctioned_amount } };
  if (sameTerms(filed, facts.filed_terms ?? facts.terms)) return sanctioned;
  checkTerms({ ...terms, first_due_date: null }, timelineOf({ ...terms, first_due_date: null }, []));
  const undated = undatedChange(facts, filed, today);
  return {
    ...sanctioned,
    filed_terms: filed,
    changes: undated ? [...facts.changes, undated] : facts.changes,
  };
}

function withClosing(facts: LoanFacts, { closed, balance }: Amendment, today: Day): LoanFacts {
  const { closing } = facts;
  if (closed === false) return closing ? { ...facts, closing: null } : facts;
  const reported = closing ? closing.reported : closed ? { on: today, as_of: balance?.as_of ?? null } : null;
  if (!reported) return facts;
  const dated = datedClosing(facts, reported);
  return dated.on === closing?.on ? facts : { ...facts, closing: dated };
}

/** The earliest day whose figures these events can have moved. Null where they reshape the schedule. */
function earliestMoved(before: LoanFacts, { added }: Admitted, today: Day): Day | null {
  const reshapes = added.some(
    ({ event }) => movesBalance(event) || event.reverses || event.entry < before.events.length,
  );
  return reshapes ? null : added.reduce((day, { event }) => earlierDay(day, event.date), today);
}

const isFirstImport = (before: LoanFacts) => before.events.length === 0;

/** Appends the changes, events and rows that are new. Gives `before` itself if none is. */
function withNewFacts(before: LoanFacts, amendment: Amendment, { added }: Admitted, today: Day): LoanFacts {
  const dated = admitDatedChanges(before.changes, amendment.changes ?? []);
  const rows = admitLenderRows(before.given_rows, amendment.lenderRows ?? []);
  let facts = dated.length > 0 ? { ...before, changes: [...before.changes, ...dated] } : before;
  // A loans file that comes with a loan's first events is its opening terms, however often the bare loan was filed.
  if (isFirstImport(before)) facts = withFiledTerms(facts, amendment, today);
  if (added.length > 0) facts = { ...facts, events: [...before.events, ...added.map(({ event }) => event)] };
  if (rows) facts = { ...facts, given_rows: { rows, legacy: null } };
  return isFirstImport(before) ? facts : withFiledTerms(facts, amendment, today);
}

/** Holds the amended loan to the rules that need its schedule. */
function checkAmended(before: LoanFacts, facts: LoanFacts, { added }: Admitted) {
  const changes = facts.changes.slice(before.changes.length);
  const folded = foldFacts(facts);
  const { journal, plan, schedule } = folded;
  const notes = facts.given_rows === before.given_rows ? [] : checkLenderRows(plan);
  checkPayouts(facts, added, journal, schedule);
  checkPrepayments(added, journal, plan, facts.closing ? foldSchedule(plan, { closing: null }) : schedule);
  const hasNewPayout = added.some(({ event }) => event.kind === 'disbursement');
  if ((changes.length > 0 || hasNewPayout) && !facts.closing) checkRowsLeft(changes, plan.timeline, schedule);
  const isOpening = isFirstImport(before) && before.changes.length === 0;
  const openedOn = isOpening ? openingDayOf(plan.facts.movements) : null;
  return {
    folded,
    notes: [
      ...notes,
      ...notesOnUpdates(before.changes, changes),
      ...notesOnChanges(changes, schedule, openedOn),
    ],
  };
}

/** The one way that a loan changes. Throws a RuleError, or gives the loan's facts with the new ones appended. */
export function amendLoan(before: LoanFacts, amendment: Amendment, today: Day): Amended {
  const admitted = admitToldEvents(before, amendment, today);
  let facts = withNewFacts(before, amendment, admitted, today);
  const addedChanges = facts.changes.slice(before.changes.length);
  const hasNewRows = facts.given_rows !== before.given_rows;
  if (isFirstImport(before) || addedChanges.length > 0)
    checkTerms(facts.terms, timelineOf(facts.terms, facts.changes));

  if (facts !== before && facts.balances.length > 0) {
    const since = addedChanges.length > 0 || hasNewRows ? null : earliestMoved(before, admitted, today);
    facts = { ...facts, balances: withAdjustments(facts, since) };
  }
  if (facts !== before || amendment.closed !== Boolean(before.closing))
    facts = withClosing(facts, amendment, today);
  const checked = facts === before ? null : checkAmended(before, facts, admitted);

  const balanced = amendment.balance && admitBalance(facts, amendment.balance, isFirstImport(before), today);
  const after = balanced?.facts ?? facts;
  return {
    outcomes: admitted.outcomes,
    added: admitted.added,
    notes: [...admitted.notes, ...(checked?.notes ?? [])],
    facts: after,
    changed: after !== before,
    addedChanges,
    hasNewRows,
    difference: balanced?.difference ?? null,
    folded: after === facts ? (checked?.folded ?? null) : foldFacts(after),
  };
}
