import { QueryClient } from '@tanstack/react-query';

import type { ApiError } from '../api/ApiError';
import type { SavedKind } from './savedShapes';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

export const SAVED = 'saved';
/** A query under such a key is kept in a borrower's encrypted store, so it shows at once and offline. */
export const savedKey = <const Parts extends [SavedKind, ...unknown[]]>(...parts: Parts) =>
  [SAVED, ...parts] as const;

export const queryKeys = {
  about: ['about'],
  lender: savedKey('lender'),
  loans: savedKey('loans'),
  loan: (loanId: string) => ['loan', loanId] as const,
  schedule: (loanId: string) => savedKey('schedule', loanId),
  accountEvents: (loanId: string) => savedKey('account-events', loanId),
  tranches: (loanId: string) => savedKey('tranches', loanId),
  tranche: (trancheId: string) => savedKey('tranche', trancheId),
  unread: savedKey('unread'),
  alertPrefs: savedKey('alert-prefs'),
} as const;

// The API client does the retrying. With `always`, an offline call fails instead of waiting: no screen spins
// for ever, and no write goes out later without a tap.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, staleTime: 30_000 },
    mutations: { networkMode: 'always', retry: false },
  },
});
queryClient.setQueryDefaults([SAVED], { gcTime: Infinity });
