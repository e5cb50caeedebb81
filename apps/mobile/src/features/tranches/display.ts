import {
  type Day,
  daysBetween,
  formatDay,
  type PayeeType,
  type Purpose,
  type TrancheStatus,
} from '@edloan/domain';
import type { Tranche } from '@edloan/domain/contract';

import { i18n } from '@/shared/lib/i18n';

/** A draft may have no purpose yet. */
export const purposeName = (purpose: Purpose | null): string =>
  i18n.t(`tranches:purposes.${purpose ?? 'none'}`);

/** A request stays Disbursed when its payout is cancelled, but must not read as paid. */
export type ShownStatus = TrancheStatus | 'payout_cancelled';

export const shownStatus = (request: Pick<Tranche, 'status' | 'payout_cancelled_on'>): ShownStatus =>
  request.payout_cancelled_on ? 'payout_cancelled' : request.status;

export const statusName = (status: ShownStatus): string => i18n.t(`tranches:statuses.${status}`);

export const payeeTypeName = (type: PayeeType): string => i18n.t(`tranches:payeeTypes.${type}`);

/** `6 days left`, `Today` or `2 days ago`. `today` is the date on the device. */
export function daysLeft(day: Day, today: Day): string {
  const count = daysBetween(today, day);
  if (count === 0) return i18n.t('tranches:days.today');
  return i18n.t(count > 0 ? 'tranches:days.left' : 'tranches:days.ago', { count: Math.abs(count) });
}

/** `Needed by 12 Jan 2027 · 6 days left` */
export const neededByLine = (day: Day, today: Day): string =>
  i18n.t('tranches:days.neededBy', { date: formatDay(day), left: daysLeft(day, today) });

const KILOBYTE = 1024;

export const attachmentSize = (bytes: number): string =>
  bytes < KILOBYTE ** 2
    ? i18n.t('tranches:files.kilobytes', { size: Math.ceil(bytes / KILOBYTE) })
    : i18n.t('tranches:files.megabytes', { size: (bytes / KILOBYTE ** 2).toFixed(1) });
