import { readsAmounts } from './cells';
import type { PlacedColumn } from './header';

const SPLIT = 'looks split at a comma. Put quotes around it or, if it is right, write it with two decimals';

/** `7` and `174` of 7,174, `12` and `34` of 12,34,567, or `7174` and `50` of a decimal comma. */
const looksSplit = (left: string, right: string) =>
  (/^\d{3}(?:\.\d+)?\D*$/.test(right) && /^\D*[1-9]\d{0,2}$/.test(left)) ||
  (/^\d\d$/.test(right) && /^\D*\d+$/.test(left));

/**
 * Gives a check of why a row's cells cannot be trusted to lie under their headings. Empty cells may be missing from
 * the end of a row or added to it, but a stray delimiter shifts all that follows.
 */
export function misfitCheck(columns: PlacedColumn[], width: number, delimiter: string | undefined) {
  const amounts = delimiter === ',' ? columns.filter(({ read }) => readsAmounts(read)) : [];
  // In a row of the right width, digits are a sign of a split only where they have landed in an optional text.
  const beforeText = amounts.filter((amount) =>
    columns.some(
      ({ index, optional, read }) => index === amount.index + 1 && optional && !readsAmounts(read),
    ),
  );

  return (cells: string[]): { column?: string; cause: string } | null => {
    for (const { name, index } of cells.length === width ? beforeText : amounts) {
      const [left = '', right = ''] = [cells[index], cells[index + 1]];
      if (looksSplit(left, right)) return { column: name, cause: `The amount "${left},${right}" ${SPLIT}` };
    }
    if (cells.length <= width || !delimiter || !cells.slice(width).some(Boolean)) return null;
    return {
      cause: `The row has ${cells.length} cells and the header has ${width}. Put quotes around a value that holds a comma`,
    };
  };
}
