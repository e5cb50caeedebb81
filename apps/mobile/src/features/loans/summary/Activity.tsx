import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountEvents } from '@/shared/lib/queries';
import { Button } from '@/shared/ui/components/Button';
import { Notice } from '@/shared/ui/components/Notice';
import { Spinner } from '@/shared/ui/components/Spinner';
import { Text } from '@/shared/ui/components/Text';

import { Section } from '../Section';
import { ActivityEntry } from './ActivityEntry';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 12;

export function Activity({ loanId }: { loanId: string }) {
  const { t } = useTranslation(['loans', 'common']);
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage, isFetchNextPageError } =
    useAccountEvents(loanId);
  const [count, setCount] = useState(FIRST_SHOWN);
  const events = data ?? [];
  const showMore = () => {
    setCount(count + MORE_SHOWN);
    if (hasNextPage && count + MORE_SHOWN > events.length) void fetchNextPage();
  };

  return (
    <Section title={t('activity.title')}>
      {!data && !error && <Spinner />}
      {data?.length === 0 && <Text tone="muted">{t('activity.empty')}</Text>}
      {events.slice(0, count).map((event) => (
        <ActivityEntry key={event.id} event={event} />
      ))}
      {error && (!data || isFetchNextPageError) && (
        <Notice
          tone="warning"
          message={error.message}
          action={data ? undefined : { label: t('common:retry'), onPress: refetch }}
        />
      )}
      {(events.length > count || hasNextPage) && (
        <Button
          compact
          variant="quiet"
          className="-mb-2"
          label={t('activity.more')}
          busy={isFetchingNextPage}
          onPress={showMore}
        />
      )}
    </Section>
  );
}
