import { numeric, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';

export const fxRates = pgTable('fx_rates', {
  currency: text().primaryKey(),
  rate: numeric().notNull(),
  as_of: instant().notNull(),
});
