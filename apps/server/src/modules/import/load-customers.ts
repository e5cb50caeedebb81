import { and, like, or } from 'drizzle-orm';
import { isAnyOf } from '../../platform/database/bulk';
import type { Db } from '../../platform/database/database';
import { differs } from '../../platform/differs';
import { signOutEverywhere } from '../auth/sign-out';
import { customers, type CustomerRow } from '../customers/tables';
import type { Row } from './files/layouts';
import { digestOfRow, findSuperseded, recordSet, UNDONE_NOTE, type Said } from './history';
import type { Problem } from './report';
import { givenOr, lostZeros, lostZerosCause, type Group } from './rows';
import type { Run } from './run';

type Values = Pick<CustomerRow, 'name' | 'mobile' | 'email' | 'type' | 'on_book'>;

function valuesOf(row: Row<'customers'>, stored: CustomerRow | undefined): Values {
  // A former officer's contacts must not open the account of a customer who is given his ID.
  const kept = stored?.on_book ? stored : undefined;
  const type = givenOr(row.type, kept?.type) ?? 'student';
  const { name, mobile, email } =
    stored?.role === 'staff'
      ? stored
      : { name: row.name, mobile: givenOr(row.mobile, kept?.mobile), email: givenOr(row.email, kept?.email) };
  return { name, mobile, email, type, on_book: true };
}

const saidBy = (row: Row<'customers'>): Said => [row.customer_id, digestOfRow(row)];

async function readStored(run: Run, tx: Db, rows: Row<'customers'>[]) {
  if (run.bookIsEmpty)
    return { byId: new Map<string, CustomerRow>(), zeroLed: [], superseded: new Set<string>() };
  const ids = rows.map((row) => row.customer_id);
  const query = tx.select().from(customers).where(isAnyOf(customers.customer_id, ids)).orderBy(customers.id);
  const byId = new Map(
    (await (run.dryRun ? query : query.for('no key update'))).map((row) => [row.customer_id, row]),
  );
  const newContacts = (column: 'mobile' | 'email') =>
    isAnyOf(
      customers[column],
      rows.flatMap((row) => (byId.get(row.customer_id)?.[column] === row[column] ? [] : (row[column] ?? []))),
    );
  const zeroLed = await tx
    .select()
    .from(customers)
    .where(and(or(newContacts('mobile'), newContacts('email')), like(customers.customer_id, '0%')));
  return { byId, zeroLed, superseded: await findSuperseded(run, tx, 'customers', () => rows.map(saidBy)) };
}

/** Why a row whose cells can all be read still cannot be taken. */
function faultOf(
  row: Row<'customers'>,
  values: Values,
  stored: CustomerRow | undefined,
  zeroLed: CustomerRow[],
): Pick<Problem, 'column' | 'cause'> | undefined {
  const id = row.customer_id;
  if (
    stored?.role === 'staff' &&
    givenOr(row.mobile, stored.on_book ? stored.mobile : null) !== stored.mobile
  ) {
    const cause = `${id} is the ID of a staff account with another mobile. If they are one person, make the mobiles agree; if not, remove the staff account and add it under another ID`;
    return { column: 'customer_id', cause };
  }
  if (!values.mobile && !values.email)
    return { column: 'mobile', cause: 'A customer needs a mobile or an e-mail, for sign-in codes' };
  const twin = zeroLed.find(
    (other) =>
      other.name === values.name &&
      (values.mobile ? other.mobile === values.mobile : other.email === values.email) &&
      lostZeros(id, other.customer_id),
  );
  return twin && { column: 'customer_id', cause: lostZerosCause(twin.customer_id) };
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
    const rows = groups.flatMap((group) => group.rows);
    const { byId, zeroLed, superseded } = await readStored(run, batch.tx, rows);
    const added: (typeof customers.$inferInsert)[] = [];
    const changed: (Values & { id: string })[] = [];
    const contactChanged: string[] = [];
    const set: Said[] = [];

    for (const group of groups) {
      const [row] = group.rows;
      if (!row || group.problems.length > 0) {
        refuse(group, group.problems);
        continue;
      }
      const at = { file: group.file, line: row.line };
      if (superseded.has(row.customer_id)) {
        run.note({ ...at, cause: UNDONE_NOTE });
        counts.left += group.count;
        continue;
      }
      group.notes.forEach((note) => run.note(note));
      const stored = byId.get(row.customer_id);
      const values = valuesOf(row, stored);
      const fault = faultOf(row, values, stored, zeroLed);
      if (fault) {
        refuse(group, [{ ...at, ...fault }]);
        continue;
      }
      if (
        stored?.role === 'staff' &&
        (row.name !== stored.name || givenOr(row.email, stored.email) !== stored.email)
      ) {
        const cause = `${row.customer_id} is also a staff account, whose name and e-mail an import never changes`;
        run.note({ ...at, cause });
      }

      const outcome = !stored ? 'added' : differs(values, stored) ? 'changed' : 'left';
      counts[outcome]++;
      counts.left += group.count - 1;
      if (outcome === 'left') continue;
      set.push(saidBy(row));
      if (run.dryRun) run.unwrittenCustomers.add(row.customer_id);
      if (!stored) added.push({ customer_id: row.customer_id, ...values, created_at: now });
      else {
        changed.push({ id: stored.id, ...values });
        if (values.mobile !== stored.mobile || values.email !== stored.email) contactChanged.push(stored.id);
      }
    }

    if (run.dryRun) return;
    await batch.insert(customers, added);
    await batch.update(customers, changed);
    await recordSet(run, batch.tx, 'customers', set);
    if (contactChanged.length > 0) await signOutEverywhere(batch.tx, contactChanged);
  });
}
