import {
  asPaise,
  type Effect,
  formatDay,
  formatRupees,
  type InstalmentChange,
  type Paise,
  previewTranche,
} from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSchedule } from '@/shared/lib/queries';
import { usableFacts } from '@/shared/lib/queries/estimates';
import { Card } from '@/shared/ui/components/Card';
import { Chip } from '@/shared/ui/components/Chip';
import { Fact } from '@/shared/ui/components/Fact';
import { FactRow } from '@/shared/ui/components/FactRow';
import { Heading } from '@/shared/ui/components/Heading';
import { Notice } from '@/shared/ui/components/Notice';
import { Text } from '@/shared/ui/components/Text';

import { type SectionProps, useFieldValue } from './useRequestForm';

interface ChangeProps {
  kind: 'first' | 'following' | 'fullEmi';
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

function Instalments({ effect: { first, following, fullEmi, end, monthsMore } }: { effect: Effect }) {
  const { t } = useTranslation('request');
  const isBeforeFullEmi = ({ due_date }: InstalmentChange) => !fullEmi || due_date < fullEmi.due_date;
  return (
    <>
      {first && isBeforeFullEmi(first) && <Change kind="first" change={first} />}
      {following && isBeforeFullEmi(following) && <Change kind="following" change={following} />}
      {fullEmi && <Change kind="fullEmi" change={fullEmi} />}
      {monthsMore > 0 && end.due_date && end.without && (
        <Notice
          tone="warning"
          title={t('preview.longer', { count: monthsMore })}
          message={t('preview.ends', { date: formatDay(end.due_date), without: formatDay(end.without) })}
        />
      )}
    </>
  );
}

function Footnote({ children }: { children: string }) {
  return (
    <Text variant="small" tone="muted">
      {children}
    </Text>
  );
}

/** The lender may pay well before the needed-by date, so the payout is taken at its earliest: today. */
const Figures = memo(function Figures({ loan, amount }: { loan: Loan; amount: Paise | null }) {
  const { t } = useTranslation('request');
  const { data: schedule } = useSchedule(loan.id);
  const facts = useMemo(() => usableFacts(schedule), [schedule]);
  if (!amount || amount > loan.available_limit) return <Footnote>{t('preview.empty')}</Footnote>;

  return (
    <>
      {facts && <Instalments effect={previewTranche(facts, amount, loan.as_of)} />}
      <FactRow label={t('preview.limitLeft')} paise={asPaise(loan.available_limit - amount)} />
      <Footnote>
        {facts ? t('preview.basis', { date: formatDay(loan.as_of) }) : t('preview.unknown')}
      </Footnote>
    </>
  );
});

function TypedFigures({ form, loan }: Omit<SectionProps, 'disabled'>) {
  return <Figures loan={loan} amount={useFieldValue(form, 'amount')} />;
}

/** What the tranche does to her instalments, worked out on the phone by the function that makes the real schedule. */
export function EffectCard(section: Omit<SectionProps, 'disabled'>) {
  const { t } = useTranslation('request');
  return (
    <Card variant="tinted" className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Heading className="max-w-full">{t('preview.heading')}</Heading>
        <Chip label={t('preview.estimate')} tone="info" />
      </View>
      <TypedFigures {...section} />
    </Card>
  );
}
