import { refuseEvent, RuleError, type Amended, type Posting } from '@edloan/domain';
import type { Row } from './files/layouts';
import { lostZeros, lostZerosCause } from './rows';

export function refuseColumn(field: keyof Row<'loans'>, message: string): never {
  throw new RuleError('bad_import_row', message, { field });
}

/** A reference that has lost its zeros would post the same payment a second time. */
export function checkReferences(added: Amended['added'], known: readonly Posting[]): void {
  const zeroLed = known.filter(({ reference }) => reference.startsWith('0'));
  if (zeroLed.length === 0) return;
  for (const { event, told } of added) {
    const twin = zeroLed.find(
      ({ reference, amount, date }) =>
        amount === event.amount && date === event.date && lostZeros(event.reference, reference),
    );
    if (twin) refuseEvent(told, 'reference', 'bad_import_row', lostZerosCause(twin.reference));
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
