import {
  buildStatement,
  formatDay,
  formatRupees,
  type StatementLine,
  type StatementPeriod,
} from '@edloan/domain';
import type { PrintJob } from '../print-job';
import { facts, INK, paragraph, type Paper } from './paper';
import { table, type Column, type Row } from './table';

const COLUMNS: Column[] = [
  { title: 'Date', width: 62 },
  { title: 'Details', width: 198, holds: 'prose' },
  { title: 'Debit', width: 85, holds: 'figure' },
  { title: 'Credit', width: 85, holds: 'figure' },
  { title: 'Balance', width: 85, holds: 'figure' },
];

function rowOf({ date, description, narration, reference, change, balance }: StatementLine): Row {
  const details = [description, narration, reference && `Ref. ${reference}`].filter(Boolean).join(' · ');
  const sides = change < 0 ? ['', formatRupees(-change)] : [formatRupees(change), ''];
  return { cells: [formatDay(date), details, ...sides, formatRupees(balance)] };
}

export function writeStatement(paper: Paper, { account }: PrintJob, period: StatementPeriod): void {
  const { opening, closing, totals, lines, interestPaid } = buildStatement(account, period);
  const sideOf = (sign: number) => lines.reduce((sum, { change }) => sum + Math.max(sign * change, 0), 0);
  const [debits, credits] = [sideOf(1), sideOf(-1)];
  const otherDebits = debits - totals.disbursement - totals.interest - totals.charge;
  facts(paper, [
    ['Opening balance', formatRupees(opening)],
    ['+ Money paid out', formatRupees(totals.disbursement)],
    ['+ Interest fallen due', formatRupees(totals.interest)],
    ['+ Charges', formatRupees(totals.charge)],
    ['+ Bounced payments and other debits', formatRupees(otherDebits)],
    ['− Payments and other credits', formatRupees(credits)],
    ['= Closing balance', formatRupees(closing)],
    ['Interest paid in this period', formatRupees(interestPaid)],
  ]);
  table(paper, COLUMNS, [
    { bold: true, cells: [formatDay(period.period_from), 'Opening balance', '', '', formatRupees(opening)] },
    ...(lines.length > 0 ? lines.map(rowOf) : [{ band: 'There were no entries in this period.' }]),
    {
      bold: true,
      cells: [
        formatDay(period.period_to),
        'Totals and closing balance',
        ...[debits, credits, closing].map(formatRupees),
      ],
    },
  ]);
  paragraph(
    paper,
    'The balance is the principal plus any interest and charges not yet paid, less anything paid in advance. Interest is entered on the day that its instalment falls due.',
    { colour: INK.muted },
  );
}
