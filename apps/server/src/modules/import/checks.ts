import {
  formatDay,
  formatRupees,
  refuseEvent,
  RuleError,
  RUPEE,
  standingOf,
  type Account,
  type Day,
  type Posting,
} from '@edloan/domain';
import type { Row } from './files/layouts';
import { lostZeros, lostZerosCause } from './rows';

const BALANCE_TOLERANCE = 10 * RUPEE;

export function refuseColumn(field: keyof Row<'loans'>, message: string): never {
  throw new RuleError('bad_import_row', message, { field });
}

/** The lender's own figure is a check on ours, and is never stored. */
export function checkBalance(
  { outstanding_principal: theirs, as_of }: Row<'loans'>,
  account: Account,
  today: Day,
): void {
  if (theirs === null || theirs === undefined) return;
  if (!as_of) refuseColumn('as_of', 'The outstanding_principal needs the date that it is for');
  if (as_of > today) refuseColumn('as_of', 'The date cannot be in the future');
  // We learn of a closing only when it is imported, so a nil balance may be dated before the day that we hold.
  if (account.closed_on !== null && theirs <= BALANCE_TOLERANCE) return;

  const closedByThen = account.closed_on !== null && account.closed_on <= as_of;
  const ours = standingOf(
    closedByThen ? account : { ...account, closed_on: null },
    as_of,
  ).outstanding_principal;
  if (Math.abs(ours - theirs) <= BALANCE_TOLERANCE) return;
  refuseColumn(
    'outstanding_principal',
    `On ${formatDay(as_of)} your figure is ${formatRupees(theirs)} and ours is ${formatRupees(ours)}. ` +
      "Check that the loan's events are all there, or supply its own schedule with --instalments",
  );
}

/** A reference that has lost its zeros would post the same payment a second time. */
export function checkReferences(added: readonly Posting[], known: readonly Posting[]): void {
  const zeroLed = known.filter(({ reference }) => reference.startsWith('0'));
  if (zeroLed.length === 0) return;
  for (const event of added) {
    const twin = zeroLed.find(
      ({ reference, amount, date }) =>
        amount === event.amount && date === event.date && lostZeros(event.reference, reference),
    );
    if (twin) refuseEvent(event, 'reference', 'bad_import_row', lostZerosCause(twin.reference));
  }
}

/** A row that is missing from the study period moves no balance, so only its number shows that it is gone. */
export function checkSequence(rows: readonly Row<'instalments'>[]): void {
  const numbers = rows.map((row) => row.seq).sort((a, b) => a - b);
  const first = Math.min(numbers[0] ?? 1, 1);
  const gap = numbers.findIndex((seq, index) => seq !== first + index);
  if (gap < 0) return;
  const message = `Instalment ${first + gap} is missing, and a loan's instalments replace its whole schedule`;
  throw new RuleError('bad_import_row', message, { seq: numbers[gap], field: 'seq' });
}
