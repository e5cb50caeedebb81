import { useQuery } from '@tanstack/react-query';

import { api, type ApiError } from '@/shared/lib/api';
import { pathOf } from '@/shared/lib/queries';
import { useOnline } from '@/shared/lib/session';

import { type Download, dropDownload, usePublishedDownloads } from './downloads';

async function publishedIds(loanId: string, cursor?: string): Promise<string[]> {
  const params = { published: 'true', cursor };
  const { items, next_cursor } = await api.get(
    pathOf('loans', loanId, '/documents'),
    (contract) => contract.documentListReply,
    {
      params,
    },
  );
  return [...items.map(({ id }) => id), ...(next_cursor ? await publishedIds(loanId, next_cursor) : [])];
}

async function dropWithdrawn(downloads: Download[]): Promise<null> {
  for (const loanId of new Set(downloads.map(({ document }) => document.loan_id))) {
    const current = await publishedIds(loanId).catch((error: ApiError): string[] => {
      // The customer has been taken off the loan.
      if (error.code === 'not_found') return [];
      throw error;
    });
    const gone = downloads.filter(
      ({ document }) => document.loan_id === loanId && !current.includes(document.id),
    );
    await Promise.all(gone.map(dropDownload));
  }
  return null;
}

/**
 * Erases this device's copy of a statement that the lender has withdrawn, whichever screen is open. As a query, it
 * runs again whenever the server's data is refreshed.
 */
export function WithdrawalWatch() {
  const downloads = usePublishedDownloads();
  useQuery({
    queryKey: ['withdrawals', downloads.map(({ document }) => document.id)],
    queryFn: () => dropWithdrawn(downloads),
    enabled: useOnline() && downloads.length > 0,
  });
  return null;
}
