import {
  formatDay,
  formatRupees,
  positionOn,
  rowProgressOf,
  sumOf,
  type InstalmentStatus,
  type RepaymentMode,
} from '@edloan/domain';
import type { PrintJob } from '../print-job';
import { facts, INK, paragraph, type Paper } from './paper';
import { table, type Column, type Row } from './table';

const COLUMNS: Column[] = [
  { title: 'No.', width: 32 },
  { title: 'Due date', width: 62 },
  ...['Instalment', 'Interest', 'Principal', 'Balance'].map((title): Column => ({
    title,
    width: 90,
    holds: 'figure',
  })),
  { title: 'Status', width: 61, holds: 'figure' },
];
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

export function writeAmortisation(paper: Paper, { account, loan }: PrintJob): void {
  const position = positionOn(account, loan.as_of);
  const progress = rowProgressOf(position);
  const instalments = position.schedule.rows.map((row, index) => ({
    ...row,
    status: progress[index]?.status ?? 'due',
  }));
  const payouts = position.plan.facts.movements.filter(({ amount }) => amount > 0);
  const total = (figure: 'amount' | 'interest' | 'principal') =>
    formatRupees(sumOf(instalments, (row) => row[figure]));

  // Each rise in the balance is explained above the row that takes it in.
  const rows = instalments.flatMap((row, index): Row[] => {
    const since = instalments[index - 1]?.due_date ?? '';
    const rises = payouts
      .filter(({ counts_from }) => counts_from >= since && counts_from < row.due_date)
      .map(({ amount, date }) => `${formatRupees(amount)} paid out on ${formatDay(date)}`);
    if (row.capitalised > 0)
      rises.push(`${formatRupees(row.capitalised)} of deferred interest joins the principal`);
    const figures = [row.amount, row.interest, row.principal, row.closing_balance].map(formatRupees);
    return [
      ...rises.map((band) => ({ band })),
      { cells: [String(row.seq), formatDay(row.due_date), ...figures, STATUSES[row.status]] },
    ];
  });

  facts(paper, [
    ['Disbursed', formatRupees(loan.disbursed_amount)],
    ['Outstanding principal', formatRupees(loan.outstanding_principal)],
    ['Repayment', MODES[loan.repayment_mode]],
  ]);
  table(paper, COLUMNS, [
    ...rows,
    { bold: true, cells: ['Total', '', total('amount'), total('interest'), total('principal')] },
  ]);

  const joined = sumOf(instalments, (row) => row.capitalised);
  const notes = [
    joined > 0 &&
      `The ${formatRupees(joined)} of deferred interest is counted under Interest when it falls due, and under Principal when it is repaid. You pay it once.`,
    loan.status !== 'closed' &&
      'A further disbursement or a new rate changes the instalments that are not yet due.',
  ];
  for (const note of notes) if (note) paragraph(paper, note, { colour: INK.muted });
}
