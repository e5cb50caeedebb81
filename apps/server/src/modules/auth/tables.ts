import type { EraseReason } from '@edloan/domain';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { day, instant, primaryId } from '../../platform/database/columns';
import { customers } from '../customers/tables';

const customerId = () =>
  uuid()
    .notNull()
    .references(() => customers.id);

/** The `counter` that is shared by all the devices on which a customer has not signed in. */
export const UNKNOWN_DEVICES = 'unknown';

/** A customer's wrong tries, across all codes. Each known device has a counter of its own. */
export const signIns = pgTable(
  'sign_ins',
  {
    customer_id: customerId(),
    /** The hash of a known device's id, or UNKNOWN_DEVICES. */
    counter: text().notNull().default(UNKNOWN_DEVICES),
    wrong_tries: integer().notNull().default(0),
    tries_day: day(),
    wrong_tries_that_day: integer().notNull().default(0),
    locked_until: instant(),
  },
  (table) => [primaryKey({ columns: [table.customer_id, table.counter] })],
);
export type SignInRow = typeof signIns.$inferSelect;

/** Codes that have been sent and not used. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    challenge_hash: text().primaryKey(),
    code_hash: text().notNull(),
    customer_id: customerId(),
    /** Where its wrong tries are counted. */
    counter: text().notNull(),
    /** The X-Device-Id of the device that asked for it. */
    asked_by: text(),
    sent_at: instant().notNull(),
  },
  (table) => [index().on(table.customer_id)],
);

/** A row outlives its session, since the device may still hold the customer's data. */
export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    token_hash: text().notNull().unique(),
    customer_id: customerId(),
    /** What holds the data: a phone, or one tab of a browser. */
    device_id: text(),
    /** The X-Device-Id at sign-in. It is the same for all the tabs of a browser. */
    signed_in_from: text(),
    platform: text(),
    push_token: text(),
    last_seen: instant().notNull(),
    /** Null until the device is signed out, by its user or from afar. */
    signed_out: text().$type<'by_user' | EraseReason>(),
  },
  (table) => [index().on(table.customer_id)],
);
export type SessionRow = typeof sessions.$inferSelect;
