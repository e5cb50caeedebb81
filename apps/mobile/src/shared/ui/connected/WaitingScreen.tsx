import type { UseQueryResult } from '@tanstack/react-query';

import { ErrorState } from '../components/ErrorState';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScrollBody';

/** Stands in for a screen whose record has not come, or cannot. */
export function WaitingScreen({ title, query }: { title: string; query: UseQueryResult<unknown> }) {
  return (
    <Screen title={title} leave="back">
      <ScrollBody>
        {query.error ? (
          <ErrorState
            message={query.error.message}
            onRetry={query.error.status === 404 ? undefined : query.refetch}
          />
        ) : (
          <LoadingState />
        )}
      </ScrollBody>
    </Screen>
  );
}
