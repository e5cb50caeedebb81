import { z } from 'zod';
import { parseFxRate } from '../money/fx';
import { parsedText, timestamp } from './fields';

const CURRENCY_HELP = 'Give the currency as three letters, such as USD';
export const currency = z
  .string(CURRENCY_HELP)
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, CURRENCY_HELP);

export const fxQuery = z.object({ currency });
export const fxBody = z.object({
  currency,
  rate: parsedText(parseFxRate, 'Enter the rate in rupees, such as 83.25'),
});
export const fxReply = z.object({ currency: z.string(), rate: z.string(), as_of: timestamp });
export type FxRate = z.infer<typeof fxReply>;
