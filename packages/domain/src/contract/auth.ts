import { z } from 'zod';
import { IDENTIFIER_HELP, readIdentifier } from '../people/identifiers';
import { CUSTOMER_TYPES } from '../loan/products';
import { CODE_LENGTH, ERASE_REASONS, ROLES } from '../people/sign-in';
import { id, listOf, textInput, timestamp } from './fields';

export const identifyBody = z.object({
  identifier: z
    .string(IDENTIFIER_HELP)
    .refine((text) => text.length <= 300 && readIdentifier(text) !== null, IDENTIFIER_HELP),
});

export const challengeReply = z.object({
  challenge_id: id,
  sent_to: z.array(z.string()).describe('Where the code went, masked'),
  confirmed: z.boolean().describe('False where no channel has answered yet. The code works if it arrives'),
  expires_in_seconds: z.int(),
  resend_in_seconds: z.int(),
});
export type Challenge = z.infer<typeof challengeReply>;

export const deviceIdInput = textInput(100).min(1, 'Give the device an id');

export const deviceBody = z.object({
  device_id: deviceIdInput,
  platform: textInput(40).min(1, 'Name the platform'),
  push_token: textInput(400).nullish(),
});

const CODE_HELP = `Enter the ${CODE_LENGTH}-digit code`;
export const verifyBody = z.object({
  challenge_id: id,
  code: z
    .string(CODE_HELP)
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_HELP),
  device: deviceBody.optional().describe('Saves a call to POST /devices'),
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

export const checkInBody = z.object({
  device_id: deviceIdInput,
  holds: z.array(id).describe('The customers whose data is on the device'),
  signed_out: z.array(id).describe('The customers who have signed out of it since it last checked in'),
});

export const checkInReply = z.object({
  // Plain text, since an app must obey a reason that is newer than it is.
  erase: z.array(z.object({ customer_id: id, reason: z.string().describe(ERASE_REASONS.join(', ')) })),
});
