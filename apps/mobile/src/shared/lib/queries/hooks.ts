import { loanEnding } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '../api/client';
import { queryKeys, savedKey } from './client';
import {
  accountEventsQuery,
  alertPrefsQuery,
  isBorrower,
  lenderQuery,
  loansQuery,
  pagedQuery,
  pathOf,
  scheduleQuery,
  trancheQuery,
  tranchesQuery,
} from './definitions';

export const useLender = () => useQuery(lenderQuery);
export const useLoans = () => useQuery(loansQuery);
export const useSchedule = (loanId: string) => useQuery(scheduleQuery(loanId));
export const useTranches = (loanId: string) => useInfiniteQuery(tranchesQuery(loanId));
export const useAccountEvents = (loanId: string) => useInfiniteQuery(accountEventsQuery(loanId));
export const useAlertPrefs = () => useQuery(alertPrefsQuery);

/** A borrower's loan comes from the dashboard's list, so the two never disagree. */
export function useLoan(loanId: string): UseQueryResult<Loan> {
  const listed = useQuery({
    ...loansQuery,
    enabled: isBorrower(),
    select: (loans) => loans.find((loan) => loan.id === loanId) ?? null,
  });
  const unlisted = !isBorrower() || listed.data === null;
  const single = useQuery({
    queryKey: queryKeys.loan(loanId),
    queryFn: () => api.get(pathOf('loans', loanId), (contract) => contract.loanReply),
    enabled: unlisted,
  });
  return unlisted ? single : (listed as UseQueryResult<Loan>);
}

/** As much of a loan's number as its screens show: enough to tell it from the customer's other loans. */
export function useLoanEnding(loan: Pick<Loan, 'loan_number'> | undefined): string {
  const others = useQuery({ ...loansQuery, enabled: false }).data?.map((other) => other.loan_number);
  return loan ? loanEnding(loan.loan_number, others ?? []) : '';
}

/** With its attachments and timeline. It waits while there is no id. */
export const useTranche = (trancheId: string | undefined) =>
  useQuery({ ...trancheQuery(trancheId ?? ''), enabled: Boolean(trancheId) });

export const useAbout = () =>
  useQuery({
    queryKey: queryKeys.about,
    queryFn: () => api.get('/about', (contract) => contract.aboutReply),
    staleTime: Infinity,
  });

export const useFxRates = () =>
  useQuery({
    queryKey: ['fx-rates'],
    queryFn: async () => (await api.get('/fx-rates', (contract) => contract.fxListReply)).items,
  });

export const usePublishedStatements = (loanId: string) =>
  useInfiniteQuery(
    pagedQuery(
      savedKey('documents', loanId),
      pathOf('loans', loanId, '/documents'),
      (contract) => contract.documentListReply,
      {
        published: 'true',
      },
    ),
  );
