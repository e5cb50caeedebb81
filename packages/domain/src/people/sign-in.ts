import { MINUTE_MS } from '../money/days';

export const ROLES = ['borrower', 'staff'] as const;
export type Role = (typeof ROLES)[number];

export const CODE_LENGTH = 6;
export const CODE_LIFE_MS = 5 * MINUTE_MS;
export const RESEND_WAIT_MS = 30_000;
export const WRONG_TRIES_BEFORE_LOCK = 5;
export const LOCK_MS = 15 * MINUTE_MS;
/** After this many in a business day, the lock lasts until the next. */
export const WRONG_TRIES_PER_DAY = 20;
export const SESSION_IDLE_MS = 15 * MINUTE_MS;

/** Why a device must erase what it holds of a customer. */
export const ERASE_REASONS = ['signed_out_elsewhere', 'contact_changed', 'staff_account_changed'] as const;
export type EraseReason = (typeof ERASE_REASONS)[number];
