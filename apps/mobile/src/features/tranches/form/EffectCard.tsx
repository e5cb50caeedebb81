import {
  checkRequest,
  type Day,
  formatDay,
  formatRupees,
  type InstalmentChange,
  laterDay,
  type Paise,
  previewTranche,
} from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalToday } from '@/shared/lib/display/time';
import { useSchedule } from '@/shared/lib/queries';
import { Card } from '@/shared/ui/components/Card';
import { Chip } from '@/shared/ui/components/Chip';
import { Fact } from '@/shared/ui/components/Fact';
import { FactRow } from '@/shared/ui/components/FactRow';
import { Heading } from '@/shared/ui/components/Heading';
import { Text } from '@/shared/ui/components/Text';

import { fieldsOf } from '../drafts/typedFields';
import { type SectionProps, useFieldValue } from './useRequestForm';

interface ChangeProps {
  kind: 'instalment' | 'onlyInstalment' | 'fullEmi';
  change: InstalmentChange;
}

function Change({ kind, change: { due_date, amount, without } }: ChangeProps) {
  const { t } = useTranslation('request');
  return (
    <View className="rounded-field bg-white p-3">
      <Fact
        label={t(`preview.${kind}`, { date: formatDay(due_date) })}
        paise={amount}
        variant="figure"
        tone="navy"
        note={
          amount === without ? t('preview.unchanged') : t('preview.was', { amount: formatRupees(without) })
        }
      />
    </View>
  );
}

const Figures = memo(function Figures({
  loan,
  amount,
  neededBy,
}: {
  loan: Loan;
  amount: Paise;
  neededBy: Day;
}) {
  const { t } = useTranslation('request');
  const { data: schedule } = useSchedule(loan.id);
  // West of India, her today can be a business day that is already over.
  const paidOutOn = laterDay(neededBy, loan.as_of);
  const { first, following, fullEmi } = (schedule && previewTranche(schedule.facts, amount, paidOutOn)) ?? {};
  const regular = following?.due_date === fullEmi?.due_date ? null : following;

  return (
    <>
      {regular ? (
        <Change kind="instalment" change={regular} />
      ) : (
        first && <Change kind="onlyInstalment" change={first} />
      )}
      {fullEmi && <Change kind="fullEmi" change={fullEmi} />}
      <FactRow label={t('preview.limitLeft')} paise={loan.available_limit - amount} />
      {first && (
        <Text variant="small" tone="muted">
          {t('preview.basis', { date: formatDay(paidOutOn) })}
          {regular && first.amount !== regular.amount
            ? ` ${t('preview.first', { date: formatDay(first.due_date), amount: formatRupees(first.amount) })}`
            : ''}
        </Text>
      )}
    </>
  );
});

/** What the tranche does to her instalments, worked out on the phone by the function that makes the real schedule. */
export function EffectCard({ form, loan }: Omit<SectionProps, 'disabled'>) {
  const { t } = useTranslation('request');
  const today = useLocalToday();
  const amount = useDeferredValue(useFieldValue(form, 'amount'));
  const neededBy = useDeferredValue(useFieldValue(form, 'needed_by'));
  const problems = checkRequest(fieldsOf({ amount, needed_by: neededBy }), loan, today);

  return (
    <Card variant="tinted" className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Heading className="max-w-full">{t('preview.heading')}</Heading>
        <Chip label={t('preview.estimate')} tone="info" />
      </View>
      {amount && neededBy && !problems.amount && !problems.needed_by ? (
        <Figures loan={loan} amount={amount} neededBy={neededBy} />
      ) : (
        <Text variant="small" tone="muted">
          {t('preview.empty')}
        </Text>
      )}
    </Card>
  );
}
