import {
  asPaise,
  formatDay,
  formatRupees,
  groupBy,
  positionOn,
  rowProgressOf,
  rowTakingIn,
  sumOf,
  type Movement,
  type InstalmentStatus,
  type Paise,
  type RepaymentMode,
  type ScheduleRow,
} from '@edloan/domain';
import type { PrintJob } from '../print-job';
import { facts, notes, signOf, type Paper } from './paper';
import { table, type Column, type Row } from './table';

const STATUSES: Record<InstalmentStatus, string> = {
  paid: 'Paid',
  due: 'Due',
  overdue: 'Overdue',
  settled: 'Settled',
};
const MODES: Record<RepaymentMode, string> = {
  full_emi: 'Full EMI',
  simple_interest: 'Simple interest during study',
  partial_interest: 'Partial interest during study',
};

/** Interest is what the instalment asks for, so that on every row it and the principal add up to the instalment. */
const FIGURES = {
  Instalment: (row: ScheduleRow) => row.amount,
  Interest: (row: ScheduleRow) => asPaise(row.amount - row.principal),
  Principal: (row: ScheduleRow) => row.principal,
  Deferred: (row: ScheduleRow) => row.deferred,
};

type Move = [amount: Paise, what: string];

const worded = (moves: Move[]): string[] =>
  moves
    .filter(([amount]) => amount !== 0)
    .map(([amount, what]) => `${signOf(amount)} ${formatRupees(asPaise(Math.abs(amount)))} ${what}`);

/** One line for each payout or prepayment, unless the lender's rows take them in at other dates than ours would. */
function datedMoves(total: Paise, movements: Movement[], what: string): Move[] {
  const ofThisKind = movements.filter(({ amount }) => Math.sign(amount) === Math.sign(total));
  return sumOf(ofThisKind, ({ amount }) => amount) === total
    ? ofThisKind.map(({ amount, date }) => [amount, `${what} on ${formatDay(date)}`])
    : [[total, what]];
}

/** All that moves the balance in a row, other than its own principal. */
function remarksOn(row: ScheduleRow, movements: Movement[] = []): string[] {
  const moves: Move[] = [
    ...datedMoves(row.disbursed, movements, 'paid out'),
    [row.capitalised, 'of deferred interest joins the principal'],
    ...datedMoves(asPaise(-row.prepaid), movements, 'prepaid'),
    [row.adjusted, "to agree with the lender's balance"],
    [row.rounding, "of rounding in the lender's schedule"],
  ];
  const remarks = worded(moves);
  if (row.kind === 'prepayment') remarks.push('The next row is a prepayment.');
  if (row.kind === 'closing')
    remarks.push('The loan closed. The last row is the whole balance, with interest to that day.');
  return remarks;
}

/** How the Principal column's total comes about, where it is not simply what was paid out. */
function principalSum(rows: readonly ScheduleRow[]): string | false {
  const parts: Move[] = [
    [sumOf(rows, (row) => row.capitalised), 'of capitalised interest'],
    [asPaise(-sumOf(rows, (row) => row.prepaid)), 'prepaid'],
    [sumOf(rows, (row) => asPaise(row.adjusted + row.rounding)), 'of adjustments'],
    [asPaise(-(rows.at(-1)?.closing_balance ?? 0)), 'left after the last row'],
  ];
  const terms = worded(parts);
  const [paidOut, principal] = [sumOf(rows, (row) => row.disbursed), sumOf(rows, FIGURES.Principal)];
  return (
    terms.length > 0 &&
    `${formatRupees(paidOut)} paid out ${terms.join(' ')} = ${formatRupees(principal)} of principal in the instalments.`
  );
}

export function writeAmortisation(paper: Paper, { loanFacts, loan }: PrintJob): void {
  const position = positionOn(loanFacts, loan.as_of);
  const { rows } = position.schedule;
  const progress = rowProgressOf(position);
  const movements = groupBy(position.plan.facts.movements, (movement) => rowTakingIn(rows, movement));
  const defers = rows.some((row) => row.deferred !== 0);
  const figures = Object.entries(FIGURES).filter(([title]) => defers || title !== 'Deferred');

  const columns: Column[] = [
    { title: 'No.', width: 34 },
    { title: 'Due date', width: 64 },
    ...[...figures.map(([title]) => title), 'Balance'].map((title): Column => ({ title, holds: 'figure' })),
    { title: 'Status', width: 48, holds: 'figure' },
  ];
  const lines = rows.flatMap((row, index): Row[] => [
    ...remarksOn(row, movements.get(row)).map((band) => ({ band })),
    {
      cells: [
        row.estimated ? `${row.seq}*` : String(row.seq),
        formatDay(row.due_date),
        ...figures.map(([, figureOf]) => formatRupees(figureOf(row))),
        formatRupees(row.closing_balance),
        STATUSES[progress[index]?.status ?? 'due'],
      ],
    },
  ]);
  const totals = figures.map(([, figureOf]) => formatRupees(sumOf(rows, figureOf)));

  facts(paper, [
    ['Disbursed', formatRupees(loan.disbursed_amount)],
    ['Outstanding principal', formatRupees(loan.outstanding_principal)],
    ['Repayment', MODES[loan.repayment_mode]],
    ['Current interest rate', `${loan.annual_rate}% a year`],
    ['Tenure', `${loan.tenure_months} months`],
    ['Instalments left', String(loan.instalments_left)],
  ]);
  table(paper, columns, [...lines, { bold: true, cells: ['Total', '', ...totals, '', ''] }]);
  notes(paper, [
    principalSum(rows),
    defers &&
      'Deferred interest is not part of its instalment. It joins the principal later, and is repaid as principal.',
    rows.some((row) => row.estimated) && "* An estimate, until the lender's own schedule arrives.",
    loan.status !== 'closed' &&
      'A further disbursement, a prepayment or a new rate changes the instalments that are not yet due.',
  ]);
}
