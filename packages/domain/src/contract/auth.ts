import { z } from 'zod';
import { IDENTIFIER_HELP, readIdentifier } from '../people/identifiers';
import { CUSTOMER_TYPES } from '../loan/products';
import { CODE_LENGTH, ROLES } from '../people/sign-in';
import { id, listOf, textInput, timestamp } from './fields';

export const identifyBody = z.object({
  identifier: z
    .string(IDENTIFIER_HELP)
    .refine((text) => text.length <= 300 && readIdentifier(text) !== null, IDENTIFIER_HELP),
});

export const challengeReply = z.object({
  challenge_id: id,
  sent_to: z.array(z.string()).describe('Where the code went, masked'),
  expires_in_seconds: z.int(),
  resend_in_seconds: z.int(),
});
export type Challenge = z.infer<typeof challengeReply>;

const CODE_HELP = `Enter the ${CODE_LENGTH}-digit code`;
export const verifyBody = z.object({
  challenge_id: id,
  code: z
    .string(CODE_HELP)
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_HELP),
});

export const customerReply = z.object({
  id,
  customer_id: z.string(),
  name: z.string(),
  mobile: z.string().nullable().describe('Masked'),
  email: z.string().nullable().describe('Masked'),
  type: z.enum(CUSTOMER_TYPES),
  role: z.enum(ROLES),
  created_at: timestamp,
});
export type Customer = z.infer<typeof customerReply>;

export const sessionReply = z.object({ token: z.string(), role: z.enum(ROLES), customer: customerReply });
export type SignedIn = z.infer<typeof sessionReply>;

export const deviceBody = z.object({
  device_id: textInput(100).min(1, 'Give the device an id'),
  platform: textInput(40).min(1, 'Name the platform'),
  push_token: textInput(400).nullish(),
});

export const deviceReply = z.object({
  id,
  customer_id: id,
  device_id: z.string().nullable(),
  platform: z.string().nullable(),
  push_token: z.string().nullable(),
  last_seen: timestamp,
  current: z.boolean(),
});
export type Device = z.infer<typeof deviceReply>;
export const deviceListReply = listOf(deviceReply);
