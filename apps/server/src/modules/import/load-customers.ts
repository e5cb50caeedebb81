import { and, like } from 'drizzle-orm';
import { isAnyOf, type Batch } from '../../platform/database/bulk';
import { signOutEverywhere } from '../auth/sign-out';
import { customers, type CustomerRow } from '../customers/tables';
import type { Row } from './files/layouts';
import type { Outcome, Problem } from './report';
import { differs, givenOr, lostZeros, lostZerosCause, type Group } from './rows';
import type { Run } from './run';

const valuesOf = (row: Row<'customers'>, stored?: CustomerRow) => ({
  name: row.name,
  mobile: row.mobile as string | null,
  email: givenOr(row.email, stored?.email),
  type: row.type,
  on_book: true,
});

async function readStored({ tx }: Batch, rows: Row<'customers'>[], lock: boolean) {
  const ids = rows.map((row) => row.customer_id);
  const query = tx.select().from(customers).where(isAnyOf(customers.customer_id, ids)).orderBy(customers.id);
  const byId = new Map(
    (await (lock ? query.for('no key update') : query)).map((row) => [row.customer_id, row]),
  );
  const newMobiles = rows.flatMap((row) =>
    byId.get(row.customer_id)?.mobile === row.mobile ? [] : (row.mobile ?? []),
  );
  const zeroLed = await tx
    .select({ customer_id: customers.customer_id, mobile: customers.mobile, name: customers.name })
    .from(customers)
    .where(and(isAnyOf(customers.mobile, newMobiles), like(customers.customer_id, '0%')));
  return { byId, zeroLed };
}

/** Adds and updates a batch of customers in one transaction. */
export async function loadCustomers(run: Run, groups: Group<'customers'>[]): Promise<void> {
  const counts = run.counts.customers;
  const now = run.clock.now();

  function refuse(group: Group<'customers'>, problems: Problem[]): void {
    problems.forEach((problem) => run.refuse(problem));
    run.refusedCustomers.add(group.owner);
    counts.refused += group.count;
  }

  await run.inBatch(async (batch) => {
    const { byId, zeroLed } = await readStored(
      batch,
      groups.flatMap((group) => group.rows),
      !run.dryRun,
    );
    const added: (typeof customers.$inferInsert)[] = [];
    const changed: (Partial<CustomerRow> & { id: string })[] = [];
    const contactChanged: string[] = [];

    for (const group of groups) {
      const [row] = group.rows;
      if (!row || group.problems.length > 0) {
        refuse(group, group.problems);
        continue;
      }
      const at = { file: group.file, line: row.line, column: 'customer_id' };
      const twin = zeroLed.find(
        (other) =>
          other.mobile === row.mobile &&
          other.name === row.name &&
          lostZeros(row.customer_id, other.customer_id),
      );
      if (twin) {
        refuse(group, [{ ...at, cause: lostZerosCause(twin.customer_id) }]);
        continue;
      }
      const stored = byId.get(row.customer_id);
      const values = valuesOf(row, stored);
      let outcome: Outcome = 'left';
      if (!stored) {
        outcome = 'added';
        added.push({ customer_id: row.customer_id, ...values, created_at: now });
      } else if (stored.role === 'staff') {
        run.note({
          ...at,
          cause: `${row.customer_id} is a staff account, which an import never changes. The row was left`,
        });
      } else if (differs(values, stored)) {
        outcome = 'changed';
        changed.push({ id: stored.id, ...values });
        if (values.mobile !== stored.mobile || values.email !== stored.email) contactChanged.push(stored.id);
      }
      counts[outcome]++;
      counts.left += group.count - 1;
    }

    if (run.dryRun) return added.forEach((row) => run.unwrittenCustomers.add(row.customer_id));
    await batch.insert(customers, added);
    await batch.update(customers, changed);
    if (contactChanged.length > 0) await signOutEverywhere(batch.tx, contactChanged);
  });
}
