import type { Loan, Schedule } from '@edloan/domain/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSchedule } from '@/shared/lib/queries';
import { EmptyState } from '@/shared/ui/components/EmptyState';
import { ErrorState } from '@/shared/ui/components/ErrorState';
import { LoadingState } from '@/shared/ui/components/LoadingState';
import { ScrollBody } from '@/shared/ui/components/ScrollBody';

import { linesOf } from './lines';
import { ScheduleTable } from './ScheduleTable';
import { useLineSizes } from './useLineSizes';

export function ScheduleTab({ loan, requestButton }: { loan: Loan; requestButton: ReactNode }) {
  const { t } = useTranslation('schedule');
  const schedule = useSchedule(loan.id);
  const { data, error } = schedule;

  if (data?.items.length) {
    return (
      <View className="w-full max-w-column flex-1 self-center">
        <MeasuredTable loan={loan} schedule={data} />
      </View>
    );
  }
  const empty = loan.status === 'closed' ? 'emptyClosed' : 'empty';
  return (
    <ScrollBody>
      {data ? (
        <>
          <EmptyState icon={CalendarDays} title={t(empty)} message={t(`${empty}Help`)} />
          {loan.status !== 'closed' && requestButton}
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
      {sizes && <ScheduleTable key={sizes.rowHeight} rows={schedule.items} lines={lines} sizes={sizes} />}
    </View>
  );
}
