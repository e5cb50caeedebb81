import { formatDay, type Day } from '../../money/days';
import { formatRupees } from '../../money/money';
import { RuleError } from '../../rule-error';
import type { BalanceFigures, LenderBalance, LoanFacts } from '../facts/facts';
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

/** Compares a lender's balance with the loan, and adopts it if it differs. */
export function admitBalance(before: LoanFacts, balance: LenderBalance, isFirstImport: boolean, today: Day) {
  if (balance.as_of > today)
    throw new RuleError('future_date', 'The date cannot be in the future', { field: 'as_of' });
  const difference = compareBalance(before, balance, isFirstImport);
  let facts = before;
  if (difference && !isRecorded(facts, balance)) {
    facts = { ...facts, balances: [...facts.balances, { ...balance, recorded_on: today, adjustment: null }] };
    facts = { ...facts, balances: withAdjustments(facts, balance.as_of) };
  }
  return { facts: withoutExplained(facts, balance.as_of), difference };
}
