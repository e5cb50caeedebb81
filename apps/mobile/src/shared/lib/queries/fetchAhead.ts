import { DAY_MS, isOpen } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import pLimit from 'p-limit';

import { reachable } from '../api/connection';
import { inForeground } from '../device/foreground';
import { session, sessionSignal } from '../session/state';
import { customerStore } from '../storage/customerStore';
import { queryClient, queryKeys } from './client';
import {
  accountEventsQuery,
  isBorrower,
  lenderQuery,
  loansQuery,
  scheduleQuery,
  trancheQuery,
  tranchesQuery,
} from './definitions';
import { CACHE_FORMAT } from './savedShapes';

const STAMPS = 'fetched-ahead/';
const partsOf = (id: string) => [queryKeys.schedule(id), queryKeys.tranches(id), queryKeys.accountEvents(id)];

const requestsOf = (loanId: string) =>
  queryClient.getQueryData(tranchesQuery(loanId).queryKey)?.pages.flatMap((page) => page.items) ?? [];

/** These are the loan's facts, so they change with no new version of the request. */
const PAYOUT_FIELDS = ['utr', 'disbursed_on', 'disbursed_amount', 'payout_cancelled_on'] as const;

/** Requests in progress whose timeline is not saved yet, and any whose saved timeline has fallen behind. */
const timelinesWanted = (loanId: string) =>
  requestsOf(loanId).filter((listed) => {
    const saved = queryClient.getQueryData(trancheQuery(listed.id).queryKey);
    if (!saved) return isOpen(listed.status) || listed.status === 'returned';
    return saved.version < listed.version || PAYOUT_FIELDS.some((name) => saved[name] !== listed[name]);
  });

/** Resolves to whether all of them are saved. */
async function fetchParts({ id, revision, as_of }: Loan, signal: AbortSignal) {
  const stamp = `${revision} ${as_of} ${CACHE_FORMAT}`;
  const whole = partsOf(id).every((key) => queryClient.getQueryData(key) !== undefined);
  if (whole && customerStore.get(STAMPS + id) === stamp) return true;

  for (const queryKey of partsOf(id)) {
    // A call already under way may have been answered before the change.
    if (queryClient.getQueryData(queryKey) !== undefined) void queryClient.cancelQueries({ queryKey });
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
  await Promise.all([
    queryClient.prefetchQuery(scheduleQuery(id)),
    queryClient.prefetchInfiniteQuery(tranchesQuery(id)),
    queryClient.prefetchInfiniteQuery(accountEventsQuery(id)),
  ]);
  for (const request of timelinesWanted(id)) {
    if (!signal.aborted) await queryClient.prefetchQuery({ ...trancheQuery(request.id), staleTime: 0 });
  }
  const arrived = partsOf(id).every((key) => queryClient.getQueryState(key)?.status === 'success');
  const complete = arrived && timelinesWanted(id).length === 0 && !signal.aborted;
  if (complete) customerStore.set(STAMPS + id, stamp);
  return complete;
}

function forgetUnlisted(loans: Loan[]) {
  for (const name of customerStore.names(STAMPS)) {
    const id = name.slice(STAMPS.length);
    if (loans.some((loan) => loan.id === id)) continue;
    const timelines = requestsOf(id).map((request) => queryKeys.tranche(request.id));
    for (const queryKey of [...timelines, ...partsOf(id)]) queryClient.removeQueries({ queryKey });
    customerStore.remove(name);
  }
}

const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 60_000;
const oneAtATime = pLimit(1);
let retry: ReturnType<typeof setTimeout> | undefined;

/**
 * Brings each changed loan's schedule, requests and activity, one loan at a time to spare a poor line.
 * What fails is tried again after a pause that doubles, as nothing else will ask until the loan next changes.
 */
export function fetchAhead(pauseMs = FIRST_PAUSE_MS): void {
  const signal = sessionSignal();
  void oneAtATime(async () => {
    clearTimeout(retry);
    const loans = queryClient.getQueryData(loansQuery.queryKey);
    if (!loans || signal.aborted) return;
    forgetUnlisted(loans);
    await queryClient.prefetchQuery({ ...lenderQuery, staleTime: DAY_MS });
    let complete = true;
    for (const loan of loans) if (signal.aborted || !(await fetchParts(loan, signal))) complete = false;
    if (complete || signal.aborted) return;
    retry = setTimeout(
      () => signal.aborted || fetchAheadIfAble(Math.min(2 * pauseMs, LONGEST_PAUSE_MS)),
      pauseMs,
    );
  });
}

function fetchAheadIfAble(pauseMs?: number) {
  const able =
    isBorrower() && session.getState().state === 'active' && reachable.getState() && inForeground.getState();
  if (able) fetchAhead(pauseMs);
}

/** The retries rest while the app is offline or in the background. This takes them up again. */
export function resumeFetchingAhead(): () => void {
  const stops = [reachable, inForeground].map((store) => store.subscribe(() => fetchAheadIfAble()));
  return () => {
    clearTimeout(retry);
    for (const stop of stops) stop();
  };
}
