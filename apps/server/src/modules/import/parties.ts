import { and, like } from 'drizzle-orm';
import { isAnyOf } from '../../platform/database/bulk';
import type { Db } from '../../platform/database/database';
import { customers } from '../customers/tables';
import type { LoanDetails } from '../loans/details';
import { partiesOf, type LoanRecord } from '../loans/records';
import { loans } from '../loans/tables';
import { refuseColumn } from './checks';
import type { Row } from './files/layouts';
import { lostZeros, lostZerosCause } from './rows';
import type { Run } from './run';

export type Parties = Pick<LoanDetails, 'customer_id' | 'co_applicant_id'>;

/** What the loans file's rows point at: their customers, and those customers' loans whose numbers start with 0. */
export async function readNamed(tx: Db, rows: Row<'loans'>[]) {
  const named = rows.flatMap((row) => [row.customer_id, row.co_applicant_id ?? []]).flat();
  const { id, customer_id, role, on_book } = customers;
  const found = named.length
    ? await tx.select({ id, customer_id, role, on_book }).from(customers).where(isAnyOf(customer_id, named))
    : [];
  const people = new Map(found.map((person) => [person.customer_id, person]));
  const borrowers = rows.flatMap(
    (row) => (/^\d+$/.test(row.loan_number) && people.get(row.customer_id)?.id) || [],
  );
  const zeroLed = borrowers.length
    ? await tx
        .select({
          loan_number: loans.loan_number,
          customer_id: loans.customer_id,
          sanctioned: loans.sanctioned_amount,
        })
        .from(loans)
        .where(and(isAnyOf(loans.customer_id, borrowers), like(loans.loan_number, '0%')))
    : [];
  return { people, zeroLed };
}

export type Named = Awaited<ReturnType<typeof readNamed>>;

export function findParties(
  run: Run,
  row: Row<'loans'>,
  stored: LoanRecord | undefined,
  { people, zeroLed }: Named,
): Parties {
  function idOf(column: keyof Parties, number: string): string {
    const person = people.get(number);
    if (run.unwrittenCustomers.has(number)) return person?.id ?? number;
    if (person?.role === 'staff') {
      // The row that was just refused may be another person, who has been given the officer's ID.
      const isInDoubt =
        run.refusedCustomers.has(number) && !(stored && partiesOf(stored).includes(person.id));
      if (person.on_book && !isInDoubt) return person.id;
      refuseColumn(
        column,
        `${number} is the ID of a staff account. A loan can name it only after a customers row with that ID and the officer's mobile`,
      );
    }
    if (person?.on_book) return person.id;
    if (run.refusedCustomers.has(number))
      refuseColumn(column, `Customer ${number} is new, and their row was refused`);
    refuseColumn(
      column,
      `There is no customer ${number}. Import them with --customers; an ID's leading zeros count`,
    );
  }
  if (stored && lostZeros(row.customer_id, stored.borrower_customer_id)) {
    refuseColumn('customer_id', lostZerosCause(stored.borrower_customer_id));
  }
  const customer_id = idOf('customer_id', row.customer_id);
  const kept = row.co_applicant_id === undefined ? (stored?.co_applicant_id ?? null) : null;
  const co_applicant_id = row.co_applicant_id ? idOf('co_applicant_id', row.co_applicant_id) : kept;
  if (co_applicant_id === customer_id)
    refuseColumn('co_applicant_id', 'The borrower cannot also be the co-applicant');

  const twin = zeroLed.find(
    (other) =>
      other.customer_id === customer_id &&
      other.sanctioned === row.sanctioned_amount &&
      lostZeros(row.loan_number, other.loan_number),
  );
  if (twin && !stored) refuseColumn('loan_number', lostZerosCause(twin.loan_number));
  return { customer_id, co_applicant_id };
}
