import type { Loan, Schedule } from '@edloan/domain/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLoan, useSchedule } from '@/shared/lib/queries';
import { EmptyState } from '@/shared/ui/components/EmptyState';
import { ErrorState } from '@/shared/ui/components/ErrorState';
import { LoadingState } from '@/shared/ui/components/LoadingState';
import { ScrollBody } from '@/shared/ui/components/ScrollBody';
import { RequestTrancheButton } from '@/shared/ui/connected/RequestTrancheButton';
import { StaleDataNotice } from '@/shared/ui/connected/StaleDataNotice';

import { linesOf } from './lines';
import { ScheduleTable } from './ScheduleTable';
import { useLineSizes } from './useLineSizes';

export function ScheduleTab({ loan }: { loan: Loan }) {
  const { t } = useTranslation('schedule');
  const schedule = useSchedule(loan.id);
  const listed = useLoan(loan.id);
  const { data, error } = schedule;
  // A schedule is fetched only when its loan changes, so while they agree it is as fresh as the loan.
  const current = data?.revision === loan.revision && data.as_of === loan.as_of;
  const stale = <StaleDataNotice query={current ? listed : schedule} />;

  if (data?.items.length) {
    return (
      <View className="w-full max-w-column flex-1 self-center">
        <View className="px-3 pb-1">{stale}</View>
        <MeasuredTable loan={loan} schedule={data} />
      </View>
    );
  }
  const empty = loan.status === 'closed' ? 'emptyClosed' : 'empty';
  return (
    <ScrollBody>
      {data ? (
        <>
          {stale}
          <EmptyState icon={CalendarDays} title={t(empty)} message={t(`${empty}Help`)} />
          {loan.status !== 'closed' && <RequestTrancheButton loan={loan} />}
        </>
      ) : error ? (
        <ErrorState title={t('failed')} message={error.message} onRetry={schedule.refetch} />
      ) : (
        <LoadingState label={t('loading')} />
      )}
    </ScrollBody>
  );
}

function MeasuredTable({ loan, schedule }: { loan: Loan; schedule: Schedule }) {
  const lines = useMemo(() => linesOf(loan, schedule), [loan, schedule]);
  const { ruler, sizes } = useLineSizes(schedule.items, lines);
  return (
    <View className="flex-1">
      {ruler}
      {/* A new text size opens it afresh, since the old scroll position would now be another row. */}
      {sizes && (
        <ScheduleTable key={sizes.rowHeight} loan={loan} rows={schedule.items} lines={lines} sizes={sizes} />
      )}
    </View>
  );
}
