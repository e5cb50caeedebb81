import type { Bill, Posting } from './billing';

const ORDER_IN_A_DAY = ['disbursement', 'bill', 'charge', 'waiver', 'prepayment', 'credit'];

/** The stand-in lender's books for a loan at the end of `day`, from the postings that stand. */
export function booksOn(day: string, bills: Bill[], postings: Posting[]) {
  const owed: { due: string; interest: number; principal: number }[] = [];
  let [principal, charges, advance, deferred, interestPaid] = [0, 0, 0, 0, 0];

  /** Each of these takes what it can of `money`, and gives back the rest. */
  function payBills(money: number, isCash: boolean) {
    for (const bill of owed) {
      const toInterest = Math.min(money, bill.interest);
      const toPrincipal = Math.min(money - toInterest, bill.principal);
      bill.interest -= toInterest;
      bill.principal -= toPrincipal;
      principal -= toPrincipal;
      if (isCash) interestPaid += toInterest;
      money -= toInterest + toPrincipal;
    }
    return money;
  }
  function payCharges(money: number) {
    const taken = Math.min(money, charges);
    charges -= taken;
    return money - taken;
  }

  const diary = [...postings, ...bills.map((bill) => ({ kind: 'bill' as const, date: bill.due, ...bill }))]
    .filter(({ date }) => date <= day)
    .sort(
      (a, b) =>
        a.date.localeCompare(b.date) || ORDER_IN_A_DAY.indexOf(a.kind) - ORDER_IN_A_DAY.indexOf(b.kind),
    );
  for (const item of diary) {
    if (item.kind === 'bill') {
      owed.push({ due: item.due, interest: item.interest, principal: item.principal });
      principal += item.capitalised;
      deferred += item.deferred - item.capitalised;
    } else if (item.kind === 'disbursement') principal += item.amount;
    else if (item.kind === 'prepayment') principal -= item.amount;
    else if (item.kind === 'charge') charges += item.amount;
    else if (item.kind === 'waiver') advance += payBills(payCharges(item.amount), false);
    else advance += item.amount;
    advance = payCharges(payBills(advance, true));
  }

  const unpaid = owed.map(({ due, interest, principal }) => ({ due, amount: interest + principal }));
  const unpaidUntil = (isLate: (due: string) => boolean) =>
    unpaid.reduce((sum, { due, amount }) => sum + (isLate(due) ? amount : 0), 0);

  function nextDue() {
    const today = unpaid.find(({ due, amount }) => due === day && amount);
    if (today) return { due_date: day, amount: today.amount };
    let left = advance;
    for (const bill of bills.filter(({ due }) => due > day)) {
      left -= bill.interest + bill.principal;
      if (left < 0) return { due_date: bill.due, amount: -left };
    }
    return null;
  }

  return {
    principal,
    charges,
    advance,
    deferred,
    interestPaid,
    unpaid: unpaidUntil(() => true),
    overdue: unpaidUntil((due) => due < day),
    nextDue: nextDue(),
  };
}
