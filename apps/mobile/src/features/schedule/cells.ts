import { formatDay, formatRupees, INSTALMENT_STATUSES, RUPEE } from '@edloan/domain';
import type { Instalment } from '@edloan/domain/contract';

import { i18n } from '@/shared/lib/i18n';

/** The seven fields, folded into two lines: each column holds one over another. */
export const COLUMNS = [
  ['seq'],
  ['date', 'interest'],
  ['status', 'principal'],
  ['amount', 'balance'],
] as const;
export type Field = (typeof COLUMNS)[number][number];
export type Cells = Record<Field, string>;

const t = i18n.getFixedT(null, 'schedule');

export function cellsOf(row: Instalment): Cells {
  return {
    seq: String(row.seq),
    date: formatDay(row.due_date),
    status: t(`status.${row.status}`),
    amount: formatRupees(row.amount),
    interest: formatRupees(row.interest),
    principal: formatRupees(row.principal),
    balance: formatRupees(row.closing_balance),
  };
}

export const columnNames = (): Cells => t('columns', { returnObjects: true });

const longest = (texts: string[]) =>
  texts.reduce((best, text) => (text.length > best.length ? text : best), '');

/** Cells at least as wide as any row's. Digits are all one width, so the longest figure is the widest. */
export function widestCells(rows: readonly Instalment[]): Cells {
  const widest = (field: 'amount' | 'interest' | 'principal' | 'closing_balance') => {
    // A smaller amount with paise can be longer than a larger one without.
    const most = (withPaise: boolean) =>
      formatRupees(
        Math.max(0, ...rows.map((row) => (row[field] % RUPEE > 0 === withPaise ? row[field] : 0))),
      );
    return longest([most(true), most(false)]);
  };
  return {
    seq: String(rows.at(-1)?.seq ?? ''),
    date: formatDay('2000-05-30'),
    status: longest(INSTALMENT_STATUSES.map((status) => t(`status.${status}`))),
    amount: widest('amount'),
    interest: widest('interest'),
    principal: widest('principal'),
    balance: widest('closing_balance'),
  };
}
