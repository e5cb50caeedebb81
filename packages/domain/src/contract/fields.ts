import { z } from 'zod';
import { isDay, type Day } from '../money/days';
import { MAX_AMOUNT, type Paise } from '../money/money';

/** Brands what a schema gives, in its type alone. A transform would hide the field from OpenAPI and the serializer. */
const branded = <Value>(schema: z.ZodType) => schema as z.ZodType<Value, Value>;

export const id = z.guid('This is not a valid id');
export const paise = branded<Paise>(z.int().describe('Paise'));
export const day = branded<Day>(
  z
    .string('Give the date as YYYY-MM-DD')
    .refine(isDay, 'Give a real date as YYYY-MM-DD')
    .meta({ format: 'date' }),
);
export const timestamp = z.string().meta({ format: 'date-time' });
export const version = z.int32('Send the version of the request that you last saw');

export const amountInput = branded<Paise>(
  z
    .int('The amount must be a whole number of paise')
    .positive('Enter an amount above zero')
    .max(MAX_AMOUNT, 'This amount is too large'),
);

// A database cannot hold NUL or half a surrogate pair, and direction overrides can disguise a payee.
const UNPRINTABLE = /(?![\t\n\r])\p{Cc}|\p{Cs}|[\u202d\u202e]/u;

export function textInput(maxLength: number) {
  return z
    .string('This must be text')
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !UNPRINTABLE.test(text), 'Remove the hidden control characters');
}

/** Text that a rule reads into its plain form. */
export function parsedText(parse: (text: string) => string | null, message: string) {
  return z
    .string(message)
    .max(40, message)
    .refine((text) => parse(text) !== null, message)
    .overwrite((text) => parse(text) ?? text);
}

export function choice<const Options extends readonly [string, ...string[]]>(options: Options) {
  return z.enum(options, `Choose one of: ${options.join(', ')}`);
}

export const idParams = z.object({ id });
export const BAD_CURSOR = 'This cursor is not one that the list gave';
export const pageQuery = z.object({ cursor: z.string(BAD_CURSOR).max(200, BAD_CURSOR).optional() });

export function listOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  retry_after_seconds: z.int().optional(),
  same_as: z.string().optional().describe('On `same_money`: the reference of the event that it may repeat'),
  erase: z.string().optional().describe("On a 401: why the device must erase the customer's data"),
});
export type ErrorReply = z.infer<typeof errorReply>;

export const doneReply = z.object({ ok: z.literal(true) });
export const healthReply = z.object({ status: z.literal('ok') });
export const aboutReply = z.object({
  lender_name: z.string(),
  support_contact: z.string().nullable(),
  payment_details: z
    .string()
    .nullable()
    .describe('How to pay the lender, in its own words; may have several lines'),
  payment_upi_id: z.string().nullable(),
  demo: z.boolean(),
});
export type About = z.infer<typeof aboutReply>;
