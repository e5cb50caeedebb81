import { EVENT_NAMES, formatDay } from '@edloan/domain';
import type { AccountEvent } from '@edloan/domain/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccountEvents } from '@/shared/lib/queries';
import { Amount } from '@/shared/ui/components/Amount';
import { Button } from '@/shared/ui/components/Button';
import { Notice } from '@/shared/ui/components/Notice';
import { Spinner } from '@/shared/ui/components/Spinner';
import { Text } from '@/shared/ui/components/Text';

import { Section } from '../Section';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 12;
const tones = {
  credit: 'success',
  debit: 'error',
  charge: 'ink',
  disbursement: 'navy',
  prepayment: 'success',
  waiver: 'success',
  correction: 'ink',
} as const;

function Entry({ event, undone }: { event: AccountEvent; undone: boolean }) {
  const { t } = useTranslation('loans');
  const title = EVENT_NAMES[event.meaning];
  const details = [
    formatDay(event.date),
    event.narration !== title && event.narration,
    undone && t('activity.cancelled'),
  ];
  return (
    <View accessible className="gap-0.5 border-t border-line pt-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="strong" className="max-w-full">
          {title}
        </Text>
        <Amount
          paise={event.amount}
          tone={undone ? 'muted' : tones[event.kind]}
          className={undone ? 'line-through' : ''}
        />
      </View>
      <Text variant="small" tone="muted">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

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
        <Entry key={event.id} event={event} undone={event.cancelled_by !== null} />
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
