/** Every status but Draft: those that the lender sees. */
export const SENT_STATUSES = [
  'submitted',
  'under_review',
  'returned',
  'approved',
  'disbursed',
  'rejected',
  'cancelled',
] as const;
export const TRANCHE_STATUSES = ['draft', ...SENT_STATUSES] as const;
export type TrancheStatus = (typeof TRANCHE_STATUSES)[number];

/** The operator has one move, for a payment that fails after approval. */
export type Mover = 'borrower' | 'staff' | 'operator';

const MOVES: Record<TrancheStatus, Partial<Record<TrancheStatus, Mover>>> = {
  draft: { submitted: 'borrower' },
  submitted: { under_review: 'staff', cancelled: 'borrower' },
  under_review: { approved: 'staff', returned: 'staff', rejected: 'staff' },
  returned: { submitted: 'borrower' },
  approved: { disbursed: 'staff', rejected: 'operator' },
  disbursed: {},
  rejected: {},
  cancelled: {},
};

/** The app may be given a status that is newer than it is. It offers no move from there. */
const movesOf = (status: TrancheStatus) => MOVES[status] ?? {};

export const TRANCHE_STATUS_NAMES: Record<TrancheStatus, string> = {
  draft: 'Draft',
  submitted: 'Submitted',
  under_review: 'Under review',
  returned: 'Returned',
  approved: 'Approved',
  disbursed: 'Disbursed',
  rejected: 'Rejected',
  cancelled: 'Cancelled',
};

/** These hold part of the limit. */
export const OPEN_STATUSES = ['submitted', 'under_review', 'approved'] as const satisfies TrancheStatus[];
const PATH_TO_PAYOUT = [...OPEN_STATUSES, 'disbursed'] as const;

export const isOpen = (status: TrancheStatus): boolean => OPEN_STATUSES.some((open) => open === status);
export const canMove = (from: TrancheStatus, to: TrancheStatus, by: Mover): boolean =>
  movesOf(from)[to] === by;
/** Its fields and attachments can change. */
export const isEditable = (status: TrancheStatus): boolean => canMove(status, 'submitted', 'borrower');

export function movesFrom(from: TrancheStatus, by: Mover): TrancheStatus[] {
  return (Object.keys(movesOf(from)) as TrancheStatus[]).filter((to) => canMove(from, to, by));
}

/** Who has to act next; null once the request has ended. */
export function whoActsNext(status: TrancheStatus): 'borrower' | 'staff' | null {
  return isEditable(status) ? 'borrower' : isOpen(status) ? 'staff' : null;
}

/** The steps still to come if all goes well. */
export function stepsToCome(status: TrancheStatus): TrancheStatus[] {
  if (whoActsNext(status) === null) return [];
  return PATH_TO_PAYOUT.slice(PATH_TO_PAYOUT.findIndex((step) => step === status) + 1);
}
