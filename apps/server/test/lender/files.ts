import type { Account, Entry } from './account';
import type { Reset } from './billing';

export const CUSTOMER = '20000001';

const rupees = (paise?: number) => (paise === undefined ? '' : (paise / 100).toFixed(2));
const percent = (rate?: number) => (rate === undefined ? '' : rate / 100);

type Row = Record<string, string | number | undefined>;

function csv(rows: Row[]) {
  return (
    rows[0] && [Object.keys(rows[0]), ...rows.map(Object.values)].map((cells) => `${cells.join()}\n`).join('')
  );
}

/** Today's terms and the balance at the end of today. */
function loanRow(loan: Account): Row {
  const { contract, resets, today } = loan;
  const inForce = (term: 'rate' | 'months') =>
    resets.findLast((reset) => reset.from <= today && reset[term])?.[term] ?? contract[term];
  const books = loan.books();
  return {
    loan_number: loan.number,
    customer_id: CUSTOMER,
    product: 'student_international',
    security: 'unsecured',
    sanctioned_amount: 50_00_000,
    annual_rate: percent(inForce('rate')),
    tenure_months: inForce('months'),
    repayment_mode: contract.studyPayment
      ? 'partial_interest'
      : contract.studyUntil
        ? 'simple_interest'
        : 'full_emi',
    due_day: contract.dueDay,
    moratorium_end: contract.studyUntil,
    partial_amount: rupees(contract.studyPayment),
    day_count: contract.actualDays ? 'actual_365' : 'monthly',
    first_due_date: contract.firstDue,
    status: loan.closed ? 'closed' : '',
    as_of: today,
    outstanding_principal: rupees(books.principal),
    overdue_amount: rupees(books.unpaid),
    unpaid_charges: rupees(books.charges),
    advance: rupees(books.advance),
  };
}

const changeRow = ({ number }: Account, { from, rate, months, emi }: Reset): Row => ({
  loan_number: number,
  effective_from: from,
  annual_rate: percent(rate),
  tenure_months: months,
  emi: rupees(emi),
});

function eventRow({ number }: Account, { reference, kind, date, amount, reverses, lowers }: Entry): Row {
  return { loan_number: number, reference, kind, date, amount: rupees(amount), reverses, lowers };
}

const instalmentRows = ({ number, bills }: Account): Row[] =>
  bills.map(({ due, interest, deferred, principal, balance }, index) => ({
    loan_number: number,
    seq: index + 1,
    due_date: due,
    amount: rupees(interest + principal),
    interest: rupees(interest + deferred),
    principal: rupees(principal),
    closing_balance: rupees(balance),
  }));

/** Gives a function that writes tonight's files: every loan's balance, and whatever else is new since the last. */
export function nightlyExport(loans: Account[]) {
  const sent = new Set<unknown>();
  const isNew = (item: unknown) => !sent.has(item) && Boolean(sent.add(item));

  function changeRows(loan: Account) {
    const { rate, months } = loan.contract;
    const hasHistory = isNew(loan) && loan.resets.length > 0;
    const opening = hasHistory ? [{ from: loan.entries[0]!.date, rate, months }] : [];
    return [...opening, ...loan.resets.filter(isNew)].map((reset) => changeRow(loan, reset));
  }
  const newRows = (loan: Account) =>
    loan.contract.sendsRows && isNew(loan.bills) ? instalmentRows(loan) : [];

  return () => ({
    loans: csv(loans.map(loanRow)),
    changes: csv(loans.flatMap(changeRows)),
    events: csv(loans.flatMap((loan) => loan.entries.filter(isNew).map((entry) => eventRow(loan, entry)))),
    instalments: csv(loans.flatMap(newRows)),
  });
}
