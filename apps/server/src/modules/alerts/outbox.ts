import { MINUTE_MS } from '@edloan/domain';
import { and, eq, gt, inArray, lt, lte, notExists, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../platform/database/database';
import { SEND_TIMEOUT_MS, type Channel } from '../../platform/messages/channels';
import { customers } from '../customers/tables';
import type { PartyTest } from './inbox';
import { outbox } from './tables';

const HOUR_MS = 60 * MINUTE_MS;
/** How long a server has a message to itself. If the server is killed, another takes it after this. */
const LEASE_MS = SEND_TIMEOUT_MS + 10_000;
const FIRST_WAIT_MS = 2000;
/** For about two hours the wait stays this short, so that news follows soon after an outage. Then it is hourly. */
const SHORT_WAIT_MS = 2 * MINUTE_MS;
const SHORT_TRIES = 66;
/** About a week. It is counted in tries, which neither a wrong clock nor a stopped server uses up. */
export const MAX_TRIES = SHORT_TRIES + 7 * 24;
const TIDY_BATCH_SIZE = 5000;

const after = (now: Date, ms: number) => new Date(now.getTime() + ms);

const waitAfter = (tries: number) =>
  tries < SHORT_TRIES ? Math.min(FIRST_WAIT_MS * 2 ** (tries - 1), SHORT_WAIT_MS) : HOUR_MS;

interface Claim {
  channel: Channel;
  urgent: boolean;
  limit: number;
  isParty: PartyTest;
}

/** Takes the oldest messages that are due, with each reader's address and settings as they are now. */
export function claimMessages(db: Db, { channel, urgent, limit, isParty }: Claim, now: Date) {
  const earlier = alias(outbox, 'earlier');
  // A retried "returned" must not arrive after the "approved" that followed it.
  const isNextForReader = notExists(
    db
      .select({ serial: earlier.serial })
      .from(earlier)
      .where(
        and(
          sql`${earlier.urgent}`,
          eq(earlier.customer_id, outbox.customer_id),
          eq(earlier.channel, channel),
          lt(earlier.serial, outbox.serial),
        ),
      ),
  );
  const due = db
    .select({ serial: outbox.serial })
    .from(outbox)
    .where(
      and(
        eq(outbox.channel, channel),
        eq(outbox.urgent, urgent),
        lte(outbox.send_at, now),
        urgent ? isNextForReader : undefined,
      ),
    )
    .orderBy(outbox.send_at)
    .limit(limit)
    .for('update', { skipLocked: true });
  const isOn = urgent ? customers.alert_on_tranche : customers.alert_on_activity;
  return (
    db
      .update(outbox)
      .set({ tries: sql`${outbox.tries} + 1`, send_at: after(now, LEASE_MS) })
      .from(customers)
      // As an array the subquery runs once. A join might run it again, and lock more than the limit.
      .where(and(sql`${outbox.serial} = any(array(${due}))`, eq(customers.id, outbox.customer_id)))
      .returning({
        serial: outbox.serial,
        tries: outbox.tries,
        subject: outbox.subject,
        text: outbox.text,
        address: customers[channel],
        wanted: sql<boolean>`${isOn} and ${isParty(outbox.customer_id, outbox.loan_id)}`,
      })
  );
}

export type ClaimedMessage = Awaited<ReturnType<typeof claimMessages>>[number];

export async function removeMessage(db: Db, { serial }: ClaimedMessage): Promise<void> {
  await db.delete(outbox).where(eq(outbox.serial, serial));
}

export async function postponeMessage(db: Db, { serial, tries }: ClaimedMessage, now: Date): Promise<void> {
  await db
    .update(outbox)
    .set({ send_at: after(now, waitAfter(tries)) })
    .where(eq(outbox.serial, serial));
}

/**
 * Brings back messages that a wrong clock put off for longer than any retry waits. Drops those for a channel that is
 * not set up, after an hour in which a setting left out by mistake can be put back. Says whether more may be left.
 */
export async function tidyOutbox(db: Db, unusedChannels: Channel[], now: Date): Promise<boolean> {
  const { serial, channel, send_at } = outbox;
  const batchWhere = (condition: SQL | undefined) =>
    inArray(serial, db.select({ serial }).from(outbox).where(condition).limit(TIDY_BATCH_SIZE));

  const brought = await db
    .update(outbox)
    .set({ send_at: now })
    .where(batchWhere(gt(send_at, after(now, HOUR_MS + MINUTE_MS))))
    .returning({ serial });
  const dropped = await db
    .delete(outbox)
    .where(batchWhere(and(inArray(channel, unusedChannels), lt(send_at, after(now, -HOUR_MS)))))
    .returning({ serial });
  return Math.max(brought.length, dropped.length) === TIDY_BATCH_SIZE;
}
