import type { Day, Paise } from '@edloan/domain';
import { bigint, date, timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();
export const paise = () => bigint({ mode: 'number' }).$type<Paise>();
export const day = () => date().$type<Day>();
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
/** Orders rows written in the same millisecond, and pages lists. */
export const serial = () => bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity();
