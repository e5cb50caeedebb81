/**
 * How the stand-in lender bills a loan. It is written from the published rules and uses none of the product's
 * code, so that the two can disagree. Amounts are paise, and rates are hundredths of a percent.
 */
import { dayOfMonth, daysBetween, plusDays } from './calendar';

export interface Contract {
  rate: number;
  months: number;
  dueDay: number;
  firstDue?: string;
  studyUntil?: string;
  /** What a study month asks for at most. Without it, the whole interest. */
  studyPayment?: number;
  actualDays?: boolean;
  /** Habits that the published rules do not share: interest to the paisa, say, or an EMI rounded up. */
  interestUnit?: number;
  emiRoundedUpTo?: number;
  yearDays?: number;
}

export interface Reset {
  from: string;
  rate?: number;
  months?: number;
  emi?: number;
}

export interface Posting {
  kind: 'disbursement' | 'prepayment' | 'credit' | 'charge' | 'waiver';
  date: string;
  amount: number;
  lowers?: 'emi';
}

export interface Bill {
  due: string;
  interest: number;
  principal: number;
  /** Interest that it earns and does not ask for. */
  deferred: number;
  /** Deferred interest that joins the principal on its date. */
  capitalised: number;
  balance: number;
  emi: number | null;
}

const PERCENT = 10_000n;
const nearest = (top: bigint, bottom: bigint, unit: number) =>
  Number((2n * top + bottom * BigInt(unit)) / (2n * bottom * BigInt(unit))) * unit;
const total = (postings: Posting[]) => postings.reduce((sum, { amount }) => sum + amount, 0);

function emiFor(contract: Contract, balance: number, rate: number, months: number) {
  const one = 12n * PERCENT;
  const grown = (one + BigInt(rate)) ** BigInt(months);
  const top = BigInt(balance) * BigInt(rate) * grown;
  const emi = Math.max(100, nearest(top, one * (grown - one ** BigInt(months)), 100));
  const step = contract.emiRoundedUpTo ?? 100;
  return Math.ceil(emi / step) * step;
}

/** Every bill of the loan, to its last, if nothing more happens. */
export function billsOf(contract: Contract, resets: Reset[], postings: Posting[]): Bill[] {
  const payouts = postings.filter(({ kind }) => kind === 'disbursement');
  const prepayments = postings.filter(({ kind }) => kind === 'prepayment');
  const opened = payouts.map(({ date }) => date).sort()[0];
  if (!opened) return [];

  const { dueDay, actualDays, interestUnit = 100 } = contract;
  const year = BigInt(contract.yearDays ?? 365);
  const firstDue = [contract.firstDue, dayOfMonth(opened, 0, dueDay), dayOfMonth(opened, 1, dueDay)].find(
    (day) => day && day > opened,
  )!;
  const dueOf = (row: number) => dayOfMonth(firstDue, row - 1, dueDay);
  const termOn = (term: 'rate' | 'months', day: string) =>
    resets.findLast((reset) => reset.from <= day && reset[term])?.[term] ?? contract[term];
  const wholeMonth = (balance: number, rate: number) =>
    nearest(BigInt(balance) * BigInt(rate), 12n * PERCENT, interestUnit);

  function interestOf(row: number, from: string, opening: number, moves: Posting[], fixedRate?: number) {
    const earning = (day: string) => {
      const soFar = moves.filter(({ date }) => date <= day);
      const signed = soFar.reduce((sum, m) => sum + (m.kind === 'prepayment' ? -m.amount : m.amount), 0);
      return BigInt(opening + signed) * BigInt(fixedRate ?? termOn('rate', day));
    };
    const due = dueOf(row);
    const days = daysBetween(from, due);
    const first = earning(from);
    const isQuiet = !moves.length && !resets.some((reset) => reset.from > from && reset.from < due);
    let everyDay = isQuiet ? first * BigInt(days) : 0n;
    for (let day = 0; !isQuiet && day < days; day++) everyDay += earning(plusDays(from, day));

    if (actualDays || from !== dueOf(row - 1)) return nearest(everyDay, year * PERCENT, interestUnit);
    const top = first * year + 12n * (everyDay - first * BigInt(days));
    return nearest(top, 12n * year * PERCENT, interestUnit);
  }

  /** The row at which `balance` is gone, where `row` repays `principal` and nothing else happens. */
  function clearingRow(
    row: number,
    balance: number,
    principal: number,
    emi: number,
    rate: number,
    last: number,
  ) {
    for (balance -= principal; balance > 0 && row < last; row++) {
      const days = BigInt(daysBetween(dueOf(row), dueOf(row + 1)));
      const byDays = nearest(BigInt(balance) * BigInt(rate) * days, year * PERCENT, interestUnit);
      balance -= Math.max(0, emi - (actualDays ? byDays : wholeMonth(balance, rate)));
    }
    return row;
  }

  const bills: Bill[] = [];
  let [balance, deferred, emi, end] = [0, 0, 0, contract.months];
  let before = { rate: contract.rate, months: contract.months };
  for (let row = 1, from = opened; row === 1 || balance + deferred > 0; from = dueOf(row++)) {
    const due = dueOf(row);
    const within = (day: string) => day >= from && day < due;
    const paidOut = payouts.filter(({ date }) => within(date));
    const prepaid = prepayments.filter(({ date }) => within(date));
    const ownEmi = resets.findLast(
      (reset) => reset.emi && (row === 1 ? reset.from < due : within(reset.from)),
    )?.emi;
    const [rate, months] = [termOn('rate', plusDays(due, -1)), termOn('months', plusDays(due, -1))];
    const interest = interestOf(row, from, balance, [...paidOut, ...prepaid]);
    const opening = balance;
    balance += total(paidOut) - total(prepaid);

    if (contract.studyUntil && due <= contract.studyUntil) {
      const asked = Math.min(interest, contract.studyPayment ?? interest);
      deferred += interest - asked;
      const capitalised = dueOf(row + 1) > contract.studyUntil ? deferred : 0;
      bills.push({
        due,
        interest: asked,
        principal: 0,
        deferred: interest - asked,
        capitalised,
        balance,
        emi: null,
      });
      balance += capitalised;
      deferred -= capitalised;
      end = months;
    } else {
      const repays = (byOwnInterest?: unknown) =>
        Math.max(0, emi - (actualDays || byOwnInterest ? interest : wholeMonth(balance, rate)));
      const keepingEmi = prepaid.filter(({ lowers }) => !lowers);
      if (emi && keepingEmi.length) {
        // As if they were the only news of the month.
        const left = opening - total(keepingEmi);
        const earned = actualDays
          ? interestOf(row, from, opening, keepingEmi, before.rate)
          : wholeMonth(left, before.rate);
        end = clearingRow(row, left, Math.max(0, emi - earned), emi, before.rate, end);
      }
      if (paidOut.length || months !== before.months || ownEmi) end = months;
      const isNew = rate !== before.rate || months !== before.months;
      if (!emi || isNew || paidOut.length || prepaid.some(({ lowers }) => lowers)) {
        emi = emiFor(contract, balance, rate, end - row + 1);
      }
      if (ownEmi) {
        emi = ownEmi;
        end = clearingRow(row, balance, repays(true), emi, rate, end);
      }
      const principal = row >= end ? balance : Math.min(balance, repays(ownEmi));
      balance -= principal;
      bills.push({ due, interest, principal, deferred: 0, capitalised: 0, balance, emi });
    }
    before = { rate, months };
  }
  return bills;
}
