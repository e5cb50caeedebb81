import {
  asDay,
  asPaise,
  formatDay,
  formatRupees,
  INSTALMENT_STATUSES,
  RUPEE,
  type Paise,
} from '@edloan/domain';
import type { Instalment } from '@edloan/domain/contract';

import { sentences } from '@/shared/lib/display/sentences';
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

const amountCell = (amount: string, estimated: boolean) =>
  estimated ? t('estimates.amount', { amount }) : amount;

export function cellsOf(row: Instalment): Cells {
  return {
    seq: String(row.seq),
    date: formatDay(row.due_date),
    status: t(`status.${row.status}`),
    amount: amountCell(formatRupees(row.amount), row.estimated),
    interest: formatRupees(row.interest),
    principal: formatRupees(row.principal),
    balance: formatRupees(row.closing_balance),
  };
}

/** Under a row whose amount is less than its interest, so that its figures add up. */
export const deferredNote = (deferred: Paise): string => t('deferred', { amount: formatRupees(deferred) });

export function spokenRow(row: Instalment, cells: Cells): string {
  return sentences(
    t('spoken', { ...cells, amount: formatRupees(row.amount) }),
    row.deferred > 0 && `${deferredNote(row.deferred)}.`,
    row.estimated && t('estimates.spoken'),
  );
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
        asPaise(Math.max(0, ...rows.map((row) => (row[field] % RUPEE > 0 === withPaise ? row[field] : 0)))),
      );
    return longest([most(true), most(false)]);
  };
  return {
    seq: String(rows.at(-1)?.seq ?? ''),
    date: formatDay(asDay('2000-05-30')),
    status: longest(INSTALMENT_STATUSES.map((status) => t(`status.${status}`))),
    amount: amountCell(
      widest('amount'),
      rows.some((row) => row.estimated),
    ),
    interest: widest('interest'),
    principal: widest('principal'),
    balance: widest('closing_balance'),
  };
}
