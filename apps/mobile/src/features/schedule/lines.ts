import {
  type Disbursement,
  formatDay,
  formatRupees,
  inStudyPeriod,
  paidAhead,
  payoutsByRow,
  sumOf,
} from '@edloan/domain';
import type { Instalment, Loan, Schedule } from '@edloan/domain/contract';

import { i18n } from '@/shared/lib/i18n';

/** Words between the rows: a period's band, a tranche, or how far a row is paid. */
export interface Remark {
  kind: 'period' | 'payout' | 'prepayment' | 'partPaid' | 'advance';
  title?: string;
  text: string;
}

/** A line of the list: an instalment, or a remark about it. */
export interface Line {
  key: string;
  row: Instalment;
  remark?: Remark;
}

const t = i18n.getFixedT(null, 'schedule');
const sentences = (...parts: (string | false)[]) => parts.filter(Boolean).join(' ');

function periodRemark(loan: Loan, row: Instalment): Remark {
  const { repayment_mode: mode, moratorium_end: end, product } = loan;
  if (mode !== 'full_emi' && end && inStudyPeriod(loan, row.due_date)) {
    const title = t('period.study', { context: product === 'institution' ? product : undefined });
    return { kind: 'period', title, text: t(`period.${mode}`, { date: formatDay(end) }) };
  }
  const joined = row.joined > 0 && t('period.joined', { amount: formatRupees(row.joined) });
  return { kind: 'period', title: t('period.repayment'), text: sentences(t('period.emis'), joined) };
}

/** `settled` is the row after, where nothing else changes it: the first with a whole month of the new money. */
function effectOfPayout(row: Instalment, before?: Instalment, settled?: Instalment): string {
  if (!before) return t('payout.first');
  const change = (field: 'amount' | 'interest') => ({
    before: formatRupees(before[field]),
    after: formatRupees(row[field]),
  });
  if (settled && settled.amount !== row.amount) {
    return t('payout.changesThen', { ...change('amount'), then: formatRupees(settled.amount) });
  }
  if (before.amount !== row.amount) return t('payout.changes', change('amount'));
  return t('payout.sameInterest', { amount: formatRupees(row.amount), ...change('interest') });
}

function payoutRemark(payouts: Disbursement[], effect: string): Remark {
  const titles = payouts.map(({ amount, date }) =>
    t('payout.title', { amount: formatRupees(amount), date: formatDay(date) }),
  );
  const late = payouts.some((payout) => payout.counts_from > payout.date);
  return { kind: 'payout', title: titles.join('\n'), text: sentences(effect, late && t('payout.late')) };
}

function partPaidRemark({ seq, paid_amount, left_to_pay }: Instalment): Remark {
  const text = t('partPaid', { seq, paid: formatRupees(paid_amount), left: formatRupees(left_to_pay) });
  return { kind: 'partPaid', text };
}

function advanceRemark(covered: Instalment[], { seq, left_to_pay }: Instalment): Remark {
  const span = { amount: formatRupees(sumOf(covered, paidAhead)), from: covered[0]?.seq ?? seq, to: seq };
  const text = sentences(
    covered.length > 1 ? t('advance.many', span) : t('advance.one', span),
    left_to_pay > 0 && t('advance.left', { seq, left: formatRupees(left_to_pay) }),
  );
  return { kind: 'advance', text };
}

/** The schedule as it is listed: each row, with what explains it above and what has been paid on it below. */
export function linesOf(loan: Loan, { items: rows, disbursements, prepayments }: Schedule): Line[] {
  const payouts = payoutsByRow(rows, disbursements);
  const covered = rows.filter((row) => paidAhead(row) > 0);
  const samePeriod = (a: Instalment, b?: Instalment) =>
    b !== undefined && inStudyPeriod(loan, a.due_date) === inStudyPeriod(loan, b.due_date);
  const lines: Line[] = [];

  rows.forEach((row, index) => {
    const [before, after] = [rows[index - 1], rows[index + 1]];
    const add = (remark?: Remark) => lines.push({ key: `${row.seq} ${remark?.kind ?? 'row'}`, row, remark });
    const taken = payouts.get(row.seq);

    if (!samePeriod(row, before)) add(periodRemark(loan, row));
    if (taken) {
      const settled = after && samePeriod(row, after) && !payouts.has(after.seq) ? after : undefined;
      add(payoutRemark(taken, effectOfPayout(row, before, settled)));
    }
    add();
    if (prepayments.includes(row.seq)) add({ kind: 'prepayment', text: t('prepayment', { seq: row.seq }) });
    if (row.status !== 'paid' && row.paid_amount > 0) add(partPaidRemark(row));
    if (row === covered.at(-1)) add(advanceRemark(covered, row));
  });
  return lines;
}
