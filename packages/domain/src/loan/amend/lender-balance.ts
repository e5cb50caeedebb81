import { compareDays, type Day } from '../../money/days';
import { asPaise, inRupees, type Paise } from '../../money/money';
import { movesBalance } from '../facts/events';
import {
  BALANCE_FIGURES,
  type Adjustment,
  type BalanceFigures,
  type LenderBalance,
  type LoanFacts,
  type RecordedBalance,
} from '../facts/facts';
import { currentEntries } from '../facts/journal';
import type { Ledger } from '../payments/ledger';
import { positionOn } from '../position';

/** A lender's figure this close to ours changes nothing. */
export const BALANCE_TOLERANCE = inRupees(10);

export const differs = (theirs: Paise | undefined, ours: Paise): boolean =>
  theirs !== undefined && Math.abs(theirs - ours) > BALANCE_TOLERANCE;

/** The loan at the end of a day, with only the cancellations dated by then. */
export function ledgerAsItStood(facts: LoanFacts, day: Day): Ledger {
  // Later payouts stay, since the lender's rows may show them.
  const events = currentEntries(facts.events).filter((event) => event.date <= day || movesBalance(event));
  return positionOn({ ...facts, events, closing: null }, day).ledger;
}

export const figuresOf = (ledger: Ledger): BalanceFigures => ({
  outstanding_principal: ledger.outstandingPrincipal,
  overdue_amount: asPaise(ledger.unpaidRows),
  unpaid_charges: asPaise(ledger.charges),
  advance: ledger.advance,
});

export const agrees = (balance: LenderBalance, ours: BalanceFigures): boolean =>
  !BALANCE_FIGURES.some((name) => differs(balance[name], ours[name]));

/** One that we cannot be brought to, such as more overdue than was ever billed, still differs when it comes again. */
export function isRecorded({ balances }: LoanFacts, balance: LenderBalance): boolean {
  const known = balances.findLast(({ as_of }) => as_of === balance.as_of);
  return known !== undefined && BALANCE_FIGURES.every((name) => known[name] === balance[name]);
}

/** First what is overdue, the charges and the advance; then the principal. */
function adjustmentTo(balance: LenderBalance, ledger: Ledger): Adjustment | null {
  const ours = figuresOf(ledger);
  if (agrees(balance, ours)) return null;
  const gap = (name: keyof BalanceFigures) => asPaise((balance[name] ?? ours[name]) - ours[name]);
  ledger.adjustOverdue(gap('overdue_amount'), balance.as_of);
  const adjustment: Adjustment = {
    date: balance.as_of,
    ours,
    // No more can be overdue than has been billed.
    overdue: asPaise(ledger.unpaidRows - ours.overdue_amount),
    charges: gap('unpaid_charges'),
    advance: gap('advance'),
    reclassified: 0,
    principal: 0,
    capitalised: 0,
  };

  const higherBy = asPaise(
    (balance.outstanding_principal ?? ledger.outstandingPrincipal) - ledger.outstandingPrincipal,
  );
  const fromDeferred = asPaise(Math.min(Math.max(higherBy, 0), ledger.deferredInterest));
  if (!differs(higherBy, fromDeferred)) return { ...adjustment, reclassified: fromDeferred };
  if (higherBy < 0 && balance.advance === undefined)
    adjustment.advance = asPaise(-Math.min(-higherBy, ledger.advance) + 0);
  // Later rows are worked out from the lender's whole principal, with what it counted as that before.
  return {
    ...adjustment,
    reclassified: asPaise(-ledger.reclassified + 0),
    principal: asPaise(higherBy + ledger.reclassified),
    capitalised: asPaise(fromDeferred + ledger.reclassified),
  };
}

/** Works out each balance's adjustment again, from `since` on. A later balance for a day replaces an earlier. */
export function withAdjustments(facts: LoanFacts, since: Day | null): RecordedBalance[] {
  const latestOn = new Map(facts.balances.map((balance) => [balance.as_of, balance]));
  const settled: RecordedBalance[] = [];
  const worked = new Map<RecordedBalance, RecordedBalance>();
  for (const balance of [...latestOn.values()].sort((a, b) => compareDays(a.as_of, b.as_of))) {
    const isUntouched = since !== null && balance.as_of < since;
    const adjustment = isUntouched
      ? balance.adjustment
      : adjustmentTo(balance, ledgerAsItStood({ ...facts, balances: settled }, balance.as_of));
    settled.push({ ...balance, adjustment });
    worked.set(balance, { ...balance, adjustment });
  }
  return facts.balances.map((balance) => worked.get(balance) ?? { ...balance, adjustment: null });
}

/**
 * Drops the balances before `day` that late facts have explained. Had the files come in order they would never have
 * been kept, and kept they would swallow whatever the lender back-dates afterwards.
 */
export function withoutExplained(facts: LoanFacts, day: Day): LoanFacts {
  const balances = facts.balances.filter(({ as_of, adjustment }) => adjustment !== null || as_of >= day);
  return balances.length < facts.balances.length ? { ...facts, balances } : facts;
}
