import { dayInMonth, daysBetween, type Day, type Month } from '../../money/days';
import { daysInterest, exactEmi, monthInterest } from '../../money/emi';
import { asPaise, RUPEE, sumOf, type Paise } from '../../money/money';
import type { TermSpan } from '../facts/changes';
import { inStudyPeriod } from '../facts/terms';
import type { Intake } from './intake';
import { periodInterest, type Period } from './interest';
import type { ScheduleRow } from './rows';

/** Where a loan is after a row: all that the next row needs from those before it. */
export interface FoldState {
  seq: number;
  balance: Paise;
  deferred: Paise;
  /** Null until the first EMI row sets it. */
  emi: Paise | null;
  /** The month of row 1, from which the tenure counts. */
  firstMonth: Month;
  /** The month of the row that clears the balance. */
  endMonth: Month;
  /** Those of the row before. */
  terms: TermSpan;
  estimated: boolean;
}

export const tenureEnd = (firstMonth: Month, terms: TermSpan): Month => firstMonth + terms.tenure_months - 1;

/** The month in which an EMI alone clears what is left after the row of `month`, if that is before `limit`. */
export function monthCleared(left: Paise, month: Month, emi: Paise, terms: TermSpan, limit: Month): Month {
  const { rate, due_day, day_count } = terms;
  let cleared = month;
  for (let balance = left; balance > 0 && cleared < limit; cleared++) {
    const interest =
      day_count === 'monthly'
        ? monthInterest(balance, rate)
        : daysInterest(
            balance,
            rate * daysBetween(dayInMonth(cleared, due_day), dayInMonth(cleared + 1, due_day)),
          );
    balance -= Math.max(emi - interest, 0);
  }
  return Math.min(cleared, limit);
}

/** The end that prepayments which keep the EMI would give, with no other fact in their period. */
function endAfterPrepaying(
  state: FoldState,
  emi: Paise,
  opening: Paise,
  intake: Intake,
  period: Period,
): Month {
  const prepayments = intake.movements.filter((movement) => movement.lowers === 'tenure');
  if (prepayments.length === 0) return state.endMonth;
  const { terms } = state;
  const balance = asPaise(Math.max(opening + sumOf(prepayments, (each) => each.amount), 0));
  const interest =
    terms.day_count === 'monthly'
      ? monthInterest(balance, terms.rate)
      : periodInterest(opening, prepayments, { ...period, terms: { ...terms, before: null } });
  return monthCleared(
    asPaise(balance - Math.max(emi - interest, 0)),
    period.month,
    emi,
    terms,
    state.endMonth,
  );
}

/** Whether the formula sets the EMI again in this row. */
function resetsEmi({ terms: before }: FoldState, intake: Intake, { terms }: Period): boolean {
  return (
    intake.disbursed > 0 ||
    intake.lowersEmi ||
    terms.rate !== before.rate ||
    terms.tenure_months !== before.tenure_months
  );
}

/** One step of the fold: gives a period's row, and moves `state` past it. */
export function nextRow(state: FoldState, intake: Intake, period: Period): ScheduleRow {
  const { terms, month, lenderEmi = null } = period;
  const isStudyDate = inStudyPeriod(terms, period.due);
  const openingBeforeCapitalising = asPaise(state.balance + intake.adjusted);
  if (state.emi !== null && !isStudyDate && intake.prepaid > 0) {
    state.endMonth = endAfterPrepaying(state, state.emi, openingBeforeCapitalising, intake, period);
  }
  const takesLenderEmi = lenderEmi !== null && !isStudyDate;
  if (intake.disbursed > 0 || terms.tenure_months !== state.terms.tenure_months || takesLenderEmi) {
    state.endMonth = tenureEnd(state.firstMonth, terms);
  }

  const isStudyRow = isStudyDate && month < state.endMonth;
  const deferredSoFar = asPaise(state.deferred - intake.capitalised);
  const capitalised = isStudyRow ? 0 : deferredSoFar;
  const opening = asPaise(openingBeforeCapitalising + capitalised);
  const balance = asPaise(opening + intake.disbursed - intake.repaid);
  const interest = periodInterest(opening, intake.movements, period);

  let principal: Paise = 0;
  let deferred: Paise = 0;
  if (isStudyRow) {
    state.emi = null;
    if (terms.repayment_mode === 'partial_interest')
      deferred = asPaise(Math.max(interest - (terms.partial_amount ?? 0), 0));
  } else {
    if (takesLenderEmi) {
      state.emi = lenderEmi;
      state.endMonth = monthCleared(
        asPaise(balance - Math.max(lenderEmi - interest, 0)),
        month,
        lenderEmi,
        terms,
        state.endMonth,
      );
    } else if (state.emi === null || resetsEmi(state, intake, period)) {
      state.emi = asPaise(
        Math.max(exactEmi(balance, terms.rate, Math.max(state.endMonth - month + 1, 1)), RUPEE),
      );
    }
    const isLevel = takesLenderEmi || terms.day_count === 'actual_365';
    const share = state.emi - (isLevel ? interest : monthInterest(balance, terms.rate));
    principal = month >= state.endMonth ? balance : asPaise(Math.min(Math.max(share, 0), balance));
  }

  state.balance = asPaise(balance - principal);
  state.deferred = asPaise(deferredSoFar - capitalised + deferred);
  state.terms = terms;
  return {
    seq: ++state.seq,
    due_date: period.due,
    amount: asPaise(principal + interest - deferred),
    interest,
    principal,
    closing_balance: state.balance,
    kind: isStudyRow ? 'study' : 'emi',
    disbursed: intake.disbursed,
    prepaid: intake.prepaid,
    deferred,
    capitalised,
    capitalised_on: capitalised > 0 ? period.start : null,
    adjusted: intake.adjusted,
    rounding: 0,
    emi: state.emi,
    annual_rate: terms.annual_rate,
    estimated: state.estimated,
  };
}

/** The row that ends a loan within a period: the whole balance, as if prepaid on that day, and the interest to it. */
export function closingRow(state: FoldState, intake: Intake, period: Period, day: Day): ScheduleRow {
  const capitalised = asPaise(state.deferred - intake.capitalised);
  const earnsInterest = !inStudyPeriod(period.terms, period.due);
  const opening = asPaise(state.balance + intake.adjusted + (earnsInterest ? capitalised : 0));
  const balance = opening + intake.disbursed - intake.repaid;
  const interest = periodInterest(
    opening,
    [...intake.movements, { date: day, amount: asPaise(-balance) }],
    period,
  );
  const principal = asPaise(balance + (earnsInterest ? 0 : capitalised));
  return {
    seq: state.seq + 1,
    due_date: day,
    amount: asPaise(principal + interest),
    interest,
    principal,
    closing_balance: 0,
    kind: 'closing',
    disbursed: intake.disbursed,
    prepaid: intake.prepaid,
    deferred: 0,
    capitalised,
    capitalised_on: capitalised === 0 ? null : earnsInterest && period.start < day ? period.start : day,
    adjusted: intake.adjusted,
    rounding: 0,
    emi: null,
    annual_rate: period.terms.annual_rate,
    estimated: state.estimated,
  };
}
