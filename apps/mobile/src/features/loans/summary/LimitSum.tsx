import { formatRupees, limitSumOf } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/shared/ui/components/Divider';
import { FactRow } from '@/shared/ui/components/FactRow';
import { Text } from '@/shared/ui/components/Text';

import { Section } from '../Section';

export function LimitSum({ loan, requestButton }: { loan: Loan; requestButton: ReactNode }) {
  const { t } = useTranslation('loans');
  const { requested, available, excess } = limitSumOf(loan);
  return (
    <Section title={t('limit.title')}>
      <FactRow label={t('facts.sanctioned')} paise={loan.sanctioned_amount} />
      <FactRow label={t('limit.lessDisbursed')} paise={loan.disbursed_amount} />
      <FactRow label={t('limit.lessRequested')} paise={requested} />
      <Divider />
      <FactRow label={t('limit.equals')} paise={available} variant="figure" tone="navy" />
      <Text variant="small" tone="muted">
        {excess > 0 ? t('limit.excess', { amount: formatRupees(excess) }) : t('limit.note')}
      </Text>
      {requestButton}
    </Section>
  );
}
