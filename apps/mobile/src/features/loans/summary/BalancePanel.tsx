import { formatRupees, progressOf } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Gauge } from '@/shared/ui/charts/Gauge';
import { Card } from '@/shared/ui/components/Card';
import { Divider } from '@/shared/ui/components/Divider';
import { Fact } from '@/shared/ui/components/Fact';
import { FactGrid } from '@/shared/ui/components/FactGrid';
import { Text } from '@/shared/ui/components/Text';

import { dueFacts } from '../facts';
import { LoanIdentity } from '../LoanIdentity';
import { HowToPayButton, owesAnything } from '../pay/HowToPayButton';

/** Where the loan stands today. */
export function BalancePanel({ loan }: { loan: Loan }) {
  const { t } = useTranslation('loans');
  const { measure, fraction, percent, part, whole } = progressOf(loan);
  const notes = {
    sanctioned: t('card.notDisbursed'),
    closed: t('card.closed'),
    active:
      loan.deferred_joined > 0
        ? t('summary.joinedNote', { amount: formatRupees(loan.deferred_joined), context: loan.product })
        : t('summary.outstandingNote'),
  };

  return (
    <Card variant="raised" role="region" aria-label={t('summary.balances')} className="gap-4">
      <View className="flex-row">
        <LoanIdentity loan={loan} />
      </View>
      <View className="gap-1">
        <Gauge
          fraction={fraction}
          figure={t('progress.percent', { percent })}
          word={t(`progress.${measure}`)}
          label={t(`progress.${measure}Line`, { percent })}
          tone={measure === 'drawn' ? 'gauge' : 'teal'}
        />
        <Text variant="small" tone="muted" className="text-center">
          {t(`progress.${measure}Sum`, { part: formatRupees(part), whole: formatRupees(whole) })}
        </Text>
      </View>
      <Divider />
      <Fact
        label={t('facts.outstanding')}
        paise={loan.outstanding_principal}
        variant="display"
        tone="navy"
        note={notes[loan.status]}
      />
      {loan.status === 'active' && (
        <>
          <Divider />
          <FactGrid>
            {dueFacts(loan).map((fact) => (
              <Fact key={fact.label} variant="figure" {...fact} />
            ))}
          </FactGrid>
        </>
      )}
      {loan.unpaid_charges > 0 && (
        <Fact label={t('facts.charges')} paise={loan.unpaid_charges} note={t('summary.chargesNote')} />
      )}
      {loan.advance > 0 && (
        <Fact
          label={t('facts.advance')}
          paise={loan.advance}
          tone="success"
          note={t('summary.advanceNote')}
        />
      )}
      {owesAnything(loan) && <HowToPayButton loan={loan} />}
    </Card>
  );
}
