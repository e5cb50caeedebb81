import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  addDays,
  indiaMidnight,
  MINUTE_MS,
  positionOn,
  rowProgressOf,
  REMINDER_DAYS,
  REMINDER_HOUR,
  remindersFrom,
  type Day,
} from '@edloan/domain';
import { lte, sql } from 'drizzle-orm';
import { announceChange } from '../../platform/changes';
import { businessDay, dayIn, hourIn, isImpossiblyLate } from '../../platform/clock';
import { isAnyOf } from '../../platform/database/bulk';
import type { Db } from '../../platform/database/database';
import { describeFault } from '../../platform/failures';
import type { JobLog } from '../../platform/jobs';
import { raiseAlerts, type NewAlert } from '../alerts/raise';
import { customers, type CustomerRow } from '../customers/tables';
import { factsOf, partiesOf, selectLoans, type LoanRecord } from '../loans/records';
import { loans } from '../loans/tables';
import { reminderAlert } from './alerts';
import { followPreferenceChanges, undoPlansFromTheFuture } from './replan';

const BATCH_SIZE = 50;
const RETRY_MS = 60 * MINUTE_MS;
/** Enough rows to hold the next reminders, even with a prepayment among them. */
const ROWS_AHEAD = 3;

type Reader = Pick<CustomerRow, 'id' | 'time_zone' | 'remind_days'>;

/** The reminders that are due now, and when to look at the loan again. */
function planReminders(loan: LoanRecord, readers: Reader[], now: Date) {
  const today = businessDay(now);
  // It may still be yesterday where the borrower is.
  const yesterday = addDays(today, -1);
  const position = positionOn(factsOf(loan), today);
  const progress = rowProgressOf(position);
  const ahead = position.schedule.rows
    .map(({ due_date }, index) => ({ due_date, left_to_pay: progress[index]?.left_to_pay ?? 0 }))
    .filter((row) => row.due_date >= yesterday)
    .slice(0, ROWS_AHEAD);
  if (!ahead[0]) return { due: [], lookAgainAt: null };

  // None from before the loan was loaded, unless the clock was wrong then.
  const since = isImpossiblyLate(loan.created_at, now) ? -Infinity : loan.created_at.getTime();
  const earliest = addDays(ahead[0].due_date, -Math.max(...REMINDER_DAYS));
  let lookAgainAt = indiaMidnight(addDays(ahead[0].due_date, 2));
  const due: NewAlert[] = [];
  for (const { id, time_zone, remind_days } of readers) {
    // After an outage, only the latest of an instalment's missed reminders is worth sending.
    const latest = new Map<Day, NewAlert>();
    const localToday = dayIn(time_zone, now);
    for (const reminder of remindersFrom(ahead, remind_days, earliest)) {
      const { due_date } = reminder.instalment;
      const at = hourIn(time_zone, reminder.on, REMINDER_HOUR);
      if (at > now.getTime()) {
        lookAgainAt = Math.min(lookAgainAt, at);
        break;
      }
      if (at >= since && due_date >= localToday) latest.set(due_date, reminderAlert(loan, id, reminder));
    }
    due.push(...latest.values());
  }
  return { due, lookAgainAt: new Date(lookAgainAt) };
}

/** Loans are taken longest-waiting first, so one that failed its whole batch would hold up all the others for good. */
function planOrPostpone(loan: LoanRecord, readers: Reader[], now: Date, log: JobLog) {
  try {
    return planReminders(loan, readers, now);
  } catch (error) {
    log.error(
      `The reminders of loan ${loan.id} failed, and will be tried in an hour: ${describeFault(error)}`,
    );
    return { due: [], lookAgainAt: new Date(now.getTime() + RETRY_MS) };
  }
}

async function remindBatch(tx: Db, now: Date, log: JobLog): Promise<number> {
  const claimed = await tx
    .select({ id: loans.id })
    .from(loans)
    .where(lte(loans.remind_at, now))
    .orderBy(loans.remind_at)
    .limit(BATCH_SIZE)
    .for('no key update', { skipLocked: true });
  if (claimed.length === 0) return 0;

  const batch = await selectLoans(tx).where(
    isAnyOf(
      loans.id,
      claimed.map((loan) => loan.id),
    ),
  );
  const { id, time_zone, remind_days } = customers;
  const readers = await tx
    .select({ id, time_zone, remind_days })
    .from(customers)
    .where(isAnyOf(id, batch.flatMap(partiesOf)));
  const readerById = new Map(readers.map((reader) => [reader.id, reader]));
  const plans = [];
  for (const loan of batch) {
    const itsReaders = partiesOf(loan).flatMap((party) => readerById.get(party) ?? []);
    plans.push({ id: loan.id, ...planOrPostpone(loan, itsReaders, now, log) });
    // The server's callers would otherwise wait for the whole batch.
    await nextTurn();
  }

  const due = plans.flatMap((plan) => plan.due);
  await raiseAlerts(tx, due, now);
  await announceChange(
    tx,
    due.flatMap((alert) => alert.to),
  );
  const next = JSON.stringify(plans.map((plan) => ({ id: plan.id, at: plan.lookAgainAt })));
  await tx.execute(sql`
    update loans set remind_at = next.at, remind_planned_at = ${now.toISOString()}::timestamptz
    from json_to_recordset(${next}::text::json) as next (id uuid, at timestamptz) where loans.id = next.id`);
  return claimed.length;
}

/** Writes each reminder whose 09:00 has come, once, however many servers run this and however late. */
export async function writeDueReminders(db: Db, now: Date, log: JobLog): Promise<void> {
  await followPreferenceChanges(db, now);
  await undoPlansFromTheFuture(db, now);
  while ((await db.transaction((tx) => remindBatch(tx, now, log))) === BATCH_SIZE);
}
