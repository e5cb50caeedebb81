import { earlierDay, formatDay, type Day } from '../../money/days';
import { formatRupees } from '../../money/money';
import { RuleError } from '../../rule-error';
import { timelineOf, type TermChange } from '../facts/changes';
import { movesBalance } from '../facts/events';
import type { BalanceFigures, LenderBalance, LoanFacts } from '../facts/facts';
import { journalOf } from '../facts/journal';
import { foldSchedule, planOf, type LoanSchedule } from '../schedule/schedule';
import { scheduleFactsOf } from '../schedule/schedule-facts';
import { admitDatedChanges, sameTerms, undatedChange } from './admit-changes';
import { admitEvents, type Admitted } from './admit-events';
import { refuseEvent, type Amendment, type Note } from './amendment';
import { admitLenderRows, checkLenderRows } from './check-lender-rows';
import { checkPayouts, checkPrepayments, countsFromFor } from './check-movements';
import { checkRowsLeft, checkTerms, notesOnChanges } from './check-terms';
import { datedClosing } from './closing';
import {
  agrees,
  BALANCE_TOLERANCE,
  differs,
  figuresOf,
  isRecorded,
  ledgerAsItStood,
  withAdjustments,
  withoutExplained,
} from './lender-balance';

/** A lender's balance that did not agree with ours, and has become the loan's state. */
export interface BalanceDifference {
  theirs: LenderBalance;
  ours: BalanceFigures;
}

export interface Amended extends Admitted {
  facts: LoanFacts;
  /** False when the amendment held nothing new. */
  changed: boolean;
  addedChanges: TermChange[];
  hasNewRows: boolean;
  difference: BalanceDifference | null;
  /** Null when nothing changed. */
  schedule: LoanSchedule | null;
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

function compareBalance(
  facts: LoanFacts,
  theirs: LenderBalance,
  isFirstImport: boolean,
): BalanceDifference | null {
  const { as_of, outstanding_principal: principal } = theirs;
  const isNil = principal !== undefined && principal <= BALANCE_TOLERANCE;
  if (facts.closing && (as_of >= facts.closing.on || isNil)) return null;
  const ours = figuresOf(ledgerAsItStood(facts, as_of));
  const hasNoPayout = !facts.events.some((event) => event.kind === 'disbursement' && event.date <= as_of);
  if ((isFirstImport || hasNoPayout) && differs(principal, ours.outstanding_principal)) {
    const message =
      `On ${formatDay(as_of)} your figure is ${formatRupees(principal ?? 0)} and ours is ${formatRupees(ours.outstanding_principal)}. ` +
      "Check that the loan's events and changes are all there, or supply its own instalments";
    throw new RuleError('balance_differs', message, { field: 'outstanding_principal' });
  }
  return agrees(theirs, ours) ? null : { theirs, ours };
}

/** The one way that a loan changes. Throws a RuleError, or gives the loan's facts with the new ones appended. */
export function amendLoan(before: LoanFacts, amendment: Amendment, today: Day): Amended {
  const { balance } = amendment;
  if (balance && balance.as_of > today) {
    throw new RuleError('future_date', 'The date cannot be in the future', { field: 'as_of' });
  }
  const isFirstImport = before.events.length === 0;
  const admitted = admitToldEvents(before, amendment, today);
  const dated = admitDatedChanges(before.changes, amendment.changes ?? []);
  const newRows = admitLenderRows(before.given_rows, amendment.lenderRows ?? []);

  let facts = dated.length > 0 ? { ...before, changes: [...before.changes, ...dated] } : before;
  if (isFirstImport || dated.length > 0) checkTerms(facts.terms, timelineOf(facts.terms, facts.changes));
  // A loans file that comes with a loan's first events is its opening terms, however often the bare loan was filed.
  if (isFirstImport) facts = withFiledTerms(facts, amendment, today);
  if (admitted.added.length > 0)
    facts = { ...facts, events: [...before.events, ...admitted.added.map(({ event }) => event)] };
  if (newRows) facts = { ...facts, given_rows: { rows: newRows, legacy: null } };
  if (!isFirstImport) facts = withFiledTerms(facts, amendment, today);
  const addedChanges = facts.changes.slice(before.changes.length);
  if (addedChanges.length > dated.length) checkTerms(facts.terms, timelineOf(facts.terms, facts.changes));

  if (facts !== before && facts.balances.length > 0) {
    const since = addedChanges.length > 0 || newRows ? null : earliestMoved(before, admitted, today);
    facts = { ...facts, balances: withAdjustments(facts, since) };
  }
  if (facts !== before || amendment.closed !== Boolean(before.closing))
    facts = withClosing(facts, amendment, today);

  const notes = [...admitted.notes];
  let schedule =
    facts === before ? null : checked(facts, admitted, addedChanges, newRows !== null, isFirstImport, notes);
  const unbalanced = facts;
  const difference = balance ? compareBalance(facts, balance, isFirstImport) : null;
  if (balance && difference && !isRecorded(facts, balance)) {
    facts = { ...facts, balances: [...facts.balances, { ...balance, recorded_on: today, adjustment: null }] };
    facts = { ...facts, balances: withAdjustments(facts, balance.as_of) };
  }
  if (balance) facts = withoutExplained(facts, balance.as_of);
  if (facts !== unbalanced) schedule = foldSchedule(planOf(scheduleFactsOf(facts)));
  return {
    ...admitted,
    notes,
    facts,
    changed: facts !== before,
    addedChanges,
    hasNewRows: newRows !== null,
    difference,
    schedule,
  };
}

/** Holds the amended loan to the rules that need its schedule, and gives that schedule. */
function checked(
  facts: LoanFacts,
  { added }: Admitted,
  changes: TermChange[],
  hasNewRows: boolean,
  isFirstImport: boolean,
  notes: Note[],
): LoanSchedule {
  const journal = journalOf(facts.events);
  const plan = planOf(scheduleFactsOf(facts, journal));
  const schedule = foldSchedule(plan);
  if (hasNewRows) notes.push(...checkLenderRows(plan));
  checkPayouts(facts, added, journal, schedule);
  checkPrepayments(added, journal, plan, facts.closing ? foldSchedule(plan, { closing: null }) : schedule);
  const hasNewPayout = added.some(({ event }) => event.kind === 'disbursement');
  if ((changes.length > 0 || hasNewPayout) && !facts.closing) checkRowsLeft(changes, plan.timeline, schedule);
  const [openedOn = null] = isFirstImport ? plan.facts.movements.map(({ date }) => date).sort() : [];
  const hasOpeningTerms = facts.changes.length > changes.length;
  notes.push(...notesOnChanges(changes, schedule, hasOpeningTerms ? null : openedOn));
  return schedule;
}
