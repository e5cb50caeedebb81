import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOnline } from '@/shared/lib/session';

import { Button } from '../components/Button';
import { ErrorState } from '../components/ErrorState';
import { ListBody } from '../components/ListBody';
import { LoadingState } from '../components/LoadingState';
import { StaleDataNotice } from './StaleDataNotice';

export function ShowMoreButton({ query }: { query: UseInfiniteQueryResult<unknown> }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="quiet"
      label={t('showMore')}
      disabled={!online}
      busy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  /** Where the items shown are not just those of the query, in its order. */
  items?: Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  /** The screen around it already says when its data is stale. */
  nested?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactElement | null;
}

/** A screen's body for a list that comes in pages, with its loading, failed and offline states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, items = query.data, renderItem, nested, header, footer, empty } = props;
  const waiting = query.error ? (
    <ErrorState message={query.error.message} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );

  return (
    <ListBody
      gap={12}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching && !query.error) void query.fetchNextPage();
      }}
      ListHeaderComponent={
        <View className="gap-4">
          {query.data && !nested && <StaleDataNotice query={query} />}
          {header}
        </View>
      }
      ListEmptyComponent={query.data ? empty : waiting}
      ListFooterComponent={
        <View className="gap-4">
          <ShowMoreButton query={query} />
          {footer}
        </View>
      }
    />
  );
}
