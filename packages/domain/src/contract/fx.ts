import { z } from 'zod';
import { isForeignCurrency } from '../money/currencies';
import { parseFxRate } from '../money/fx';
import { listOf, parsedText, timestamp } from './fields';

const CURRENCY_HELP = 'Give the currency as three letters, such as USD';
export const currency = z
  .string(CURRENCY_HELP)
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, CURRENCY_HELP);

export const fxQuery = z.object({ currency });
export const fxBody = z.object({
  currency: currency.refine(isForeignCurrency, 'Give the code of a foreign currency, such as USD'),
  rate: parsedText(parseFxRate, 'Enter the rate in rupees, such as 83.25'),
  confirm: z.boolean('Send true or false').optional().describe('Sets a rate that was refused as far off'),
});
export const fxReply = z.object({ currency: z.string(), rate: z.string(), as_of: timestamp });
export type FxRate = z.infer<typeof fxReply>;
export const fxListReply = listOf(
  fxReply.extend({ fresh: z.boolean().describe('Recent enough to be used for an estimate') }),
);
