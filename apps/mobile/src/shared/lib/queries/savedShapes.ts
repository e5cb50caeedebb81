import type { ZodType } from 'zod';

import type { Contract, Wire } from '../api/loadWire';

/** Each kind of query that is saved, and the shape of its data, or of each page. For what is optional, see estimates.ts. */
const SHAPES = {
  'account-events': (contract) => contract.accountEventListReply,
  'alert-prefs': (contract) => contract.alertPrefsReply,
  alerts: (contract) => contract.alertListReply,
  documents: (contract) => contract.documentListReply,
  lender: (contract) => contract.aboutReply,
  loans: (contract) => contract.loanReply.partial({ payoff_amount: true }).array(),
  schedule: (contract) => contract.scheduleReply.partial({ facts: true }),
  tranche: (contract) => contract.trancheDetailReply,
  tranches: (contract) => contract.trancheListReply,
  unread: (contract) => contract.unreadReply.shape.unread_count,
} satisfies Record<string, (contract: Contract) => ZodType>;

export type SavedKind = keyof typeof SHAPES;

/** Raise it when a saved shape gains a field that must be there, and have upgradeCache.ts fill that in. */
export const CACHE_FORMAT = 2;

export interface SavedQuery {
  queryKey: readonly ['saved', SavedKind, ...unknown[]];
  data: unknown;
  updatedAt: number;
  /** Release 0.1.0 wrote none. */
  format?: number;
}

export function fitsItsShape(
  { queryKey: [, kind], data }: SavedQuery,
  { contract, readReply }: Wire,
): boolean {
  if (!(kind in SHAPES)) return false;
  const shape: ZodType = SHAPES[kind](contract);
  const pages = (data as { pages?: unknown } | null)?.pages;
  return (Array.isArray(pages) ? pages : [data]).every((reply) => readReply(shape, reply) !== undefined);
}
