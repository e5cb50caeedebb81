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

const isLabel = (text: string) => TOTAL.test(text) || TRAILER.test(text);

/**
 * Whether a row is a report's rule, total or trailer. A label is not enough, or a mistyped payment with the narration
 * "Total due" would be passed over: it must stand in place of the row's owner, or the row must be mostly empty.
 */
export function isFooter(cells: string[], columns: PlacedColumn[]): boolean {
  if (cells.every((cell) => RULE.test(cell))) return true;
  const required = columns.filter(({ optional }) => !optional).map(({ index }) => cells[index] ?? '');
  if (isLabel(required[0] ?? '')) return !isRecord(cells, columns);
  if (required.filter((cell) => !cell).length < 2) return false;
  const isAmount = (at: number) => columns.some(({ index, read }) => index === at && readsAmounts(read));
  return (
    [cells.find(Boolean) ?? '', ...required].some(isLabel) || cells.every((cell, at) => !cell || isAmount(at))
  );
}
