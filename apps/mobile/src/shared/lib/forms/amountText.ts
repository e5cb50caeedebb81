import { parseRupees } from '@edloan/domain';

/** An amount field's text, and what the form is to read for it. They differ only by commas. */
export interface AmountText {
  shown: string;
  value: string;
}

/** What one edit put in: the new text, less what it shares with the old at either end. */
function inserted(before: string, after: string): string {
  const most = Math.min(before.length, after.length);
  let [start, end] = [0, 0];
  while (start < most && before[start] === after[start]) start++;
  while (start + end < most && before.at(-1 - end) === after.at(-1 - end)) end++;
  return after.slice(start, after.length - end);
}

/**
 * A comma in an odd place is refused, since `12,50` may mean twelve and a half. But the commas of an amount that was
 * readable only group its digits, wherever an edit leaves them. They stay on show so that the caret does not jump.
 */
export function editAmount(before: AmountText, shown: string): AmountText {
  const wereGrouping = before.shown !== before.value || parseRupees(before.value) !== null;
  const areStray =
    wereGrouping && parseRupees(shown) === null && !inserted(before.shown, shown).includes(',');
  return { shown, value: areStray ? shown.replaceAll(',', '') : shown };
}
