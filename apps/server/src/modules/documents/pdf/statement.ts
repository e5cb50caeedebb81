import {
  asPaise,
  buildStatement,
  formatDay,
  formatRupees,
  sumOf,
  type StatementLine,
  type StatementLineKind,
  type StatementPeriod,
} from '@edloan/domain';
import type { PrintJob } from '../print-job';
import { facts, notes, signOf, type Paper } from './paper';
import { table, type Column, type Row } from './table';

const COLUMNS: Column[] = [
  { title: 'Date', width: 66 },
  { title: 'Details', width: 209 },
  { title: 'Debit', width: 80, holds: 'figure' },
  { title: 'Credit', width: 80, holds: 'figure' },
  { title: 'Balance', width: 80, holds: 'figure' },
];

/** In the order of the sum from the opening balance to the closing one. */
const TOTALS: Record<StatementLineKind, string> = {
  disbursement: 'Money paid out',
  interest: 'Interest fallen due',
  charge: 'Charges',
  debit: 'Bounced payments and other debits',
  credit: 'Payments and other credits',
  prepayment: 'Prepayments',
  waiver: 'Waivers',
  correction: 'Corrections',
  adjustment: "Adjustments to the lender's balance",
  settlement: 'Settled at closing',
};
const ALWAYS_SHOWN: StatementLineKind[] = ['disbursement', 'interest', 'charge', 'credit'];

function rowOf({ date, description, narration, reference, change, balance }: StatementLine): Row {
  const details = [description, narration, reference && `Ref. ${reference}`].filter(Boolean).join(' · ');
  const sides = change < 0 ? ['', formatRupees(asPaise(-change))] : [formatRupees(change), ''];
  return { cells: [formatDay(date), details, ...sides, formatRupees(balance)] };
}

export function writeStatement(paper: Paper, { loanFacts }: PrintJob, period: StatementPeriod): void {
  const statement = buildStatement(loanFacts, period);
  const { opening, closing, totals, lines, emi } = statement;
  const sums = (Object.keys(TOTALS) as StatementLineKind[])
    .filter((kind) => totals[kind] !== 0 || ALWAYS_SHOWN.includes(kind))
    .map((kind): [string, string] => [
      `${signOf(totals[kind] || (kind === 'credit' ? -1 : 1))} ${TOTALS[kind]}`,
      formatRupees(asPaise(Math.abs(totals[kind]))),
    ]);
  const lastDay = formatDay(period.period_to);
  facts(paper, [
    ['Opening balance', formatRupees(opening)],
    ...sums,
    ['= Closing balance', formatRupees(closing)],
  ]);
  facts(paper, [
    [`Interest rate on ${lastDay}`, `${statement.annualRate}% a year`],
    [`EMI on ${lastDay}`, emi === null ? 'None' : formatRupees(emi)],
    [`Instalments after ${lastDay}`, String(statement.instalmentsLeft)],
    ['Interest paid in this period', formatRupees(statement.interestPaid)],
    ['Principal paid in this period', formatRupees(statement.principalPaid)],
  ]);

  const debits = sumOf(lines, ({ change }) => asPaise(Math.max(change, 0)));
  const credits = sumOf(lines, ({ change }) => asPaise(Math.max(-change, 0)));
  table(paper, COLUMNS, [
    { bold: true, cells: [formatDay(period.period_from), 'Opening balance', '', '', formatRupees(opening)] },
    ...(lines.length > 0 ? lines.map(rowOf) : [{ band: 'There were no entries in this period.' }]),
    {
      bold: true,
      cells: [lastDay, 'Totals and closing balance', ...[debits, credits, closing].map(formatRupees)],
    },
  ]);
  notes(paper, [
    'The balance is the principal plus any interest and charges not yet paid, less anything paid in advance. Interest is entered on the day that its instalment falls due.',
  ]);
}
