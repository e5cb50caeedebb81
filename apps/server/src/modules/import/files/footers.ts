import { CellError } from '../report';
import { date, readsAmounts } from './cells';
import type { PlacedColumn } from './header';
import { readCell } from './layouts';

/** A ruled line, or the Ctrl-Z that ends a DOS file. */
// eslint-disable-next-line no-control-regex
const RULE = /^[-=_*+~# \x1a]*$/;
const TOTAL = /^(?:\S+ ){0,2}(?:sub-?)?totals?(?:$|[ :(=])/i;
const TRAILER =
  /^[-=*#( ]*(?:(?:trailer|trlr?|footer|eof|end|sum|(?:record |row )?count|records|rows)(?:$|[ :=])|\d+ (?:rows?|records?)\b|page \d|(?:report |file )?(?:generated|printed|exported|run) (?:on|at|by)\b|(?:source|notes?):)/i;

function isRecord(cells: string[], columns: PlacedColumn[]): boolean {
  try {
    for (const column of columns) {
      const text = cells[column.index] ?? '';
      // A date that is wrong in one order is right in the other.
      if (column.optional || (column.read === date && /\d/.test(text))) continue;
      readCell(column, text, { order: 'day-first', note: () => undefined });
    }
    return true;
  } catch (error) {
    if (error instanceof CellError) return false;
    throw error;
  }
}

/**
 * Whether a row is a report's rule, total or trailer. One whose required cells can all be read never is, so a
 * customer called Total Learning loads.
 */
export function isFooter(cells: string[], columns: PlacedColumn[]): boolean {
  const first = cells.find(Boolean) ?? '';
  if (RULE.test(first) && cells.every((cell) => RULE.test(cell))) return true;
  const isLabelled =
    TOTAL.test(first) ||
    TRAILER.test(first) ||
    columns.some(
      ({ optional, index }) => !optional && /^(?:grand |sub-?)?total:?$/i.test(cells[index] ?? ''),
    );
  if (isLabelled) return !isRecord(cells, columns);
  const isAmount = (at: number) => columns.some(({ index, read }) => index === at && readsAmounts(read));
  return cells.every((cell, at) => !cell || isAmount(at));
}
