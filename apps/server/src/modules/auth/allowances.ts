import type { FastifyBaseLogger } from 'fastify';
import type { Db } from '../../platform/database/database';
import { restoreAllowance, spendAllowance, type LimitName } from '../../platform/rate-limit';
import { UNKNOWN_DEVICES } from './tables';
import type { CounterKey } from './wrong-tries';

/** Whoever is making one of the two sign-in calls. */
export interface Visitor {
  network: string;
  deviceId: string | null;
}

export interface SendingCap {
  /** In place of the default. */
  codesPerHour?: number;
  log: FastifyBaseLogger;
}

const holderOf = ({ customer_id, counter }: CounterKey) =>
  counter === UNKNOWN_DEVICES ? customer_id : `${customer_id} ${counter}`;

/** A known device draws on nothing that a stranger can use up. */
function allowancesFor(key: CounterKey, network: string): [LimitName, string][] {
  if (key.counter !== UNKNOWN_DEVICES) {
    return [
      ['codes', holderOf(key)],
      ['knownDeviceCodes', key.customer_id],
    ];
  }
  return [
    ['codes', holderOf(key)],
    ['networkCodes', network],
    ['serviceCodesInMinute', 'all'],
    ['serviceCodesInHour', 'all'],
  ];
}

/** Call it in a transaction, so that a refusal by one allowance takes nothing from the others. */
export async function spendOnCode(tx: Db, key: CounterKey, network: string, cap: SendingCap, now: Date) {
  for (const [name, who] of allowancesFor(key, network)) {
    const isCap = name === 'serviceCodesInHour';
    const { left } = await spendAllowance(tx, name, who, now, isCap ? cap.codesPerHour : undefined);
    if (isCap && left === 0) cap.log.warn('CODES_PER_HOUR is reached: only known devices get sign-in codes.');
  }
}

export async function refundCode(db: Db, key: CounterKey, network: string): Promise<void> {
  for (const [name, who] of allowancesFor(key, network)) await restoreAllowance(db, name, who, 1);
}

/** Gives back all the allowances that are the customer's own. */
export async function resetAllowances(db: Db, key: CounterKey): Promise<void> {
  await restoreAllowance(db, 'codes', holderOf(key), 'all');
  await restoreAllowance(db, 'knownDeviceCodes', key.customer_id, 'all');
}
