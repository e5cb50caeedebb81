import { formatRupees, isRepaid, progressOf } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countedToNote } from '@/shared/lib/display/loan';
import { Gauge } from '@/shared/ui/charts/Gauge';
import { Card } from '@/shared/ui/components/Card';
import { Divider } from '@/shared/ui/components/Divider';
import { Fact } from '@/shared/ui/components/Fact';
import { FactGrid } from '@/shared/ui/components/FactGrid';
import { Text } from '@/shared/ui/components/Text';

import { dueFacts } from '../facts';
import { LoanIdentity } from '../LoanIdentity';
import { HowToPayButton, owesAnything } from '../pay/HowToPayButton';
import { Principal } from '../Principal';

function usePrincipalNote(loan: Loan): string {
  const { t } = useTranslation('loans');
  if (loan.status === 'sanctioned') return t('card.notDisbursed');
  if (loan.status === 'closed') return t('card.closed');
  if (isRepaid(loan)) return t('card.repaid');
  if (loan.deferred_interest > 0) return t('summary.deferredNote');
  if (loan.deferred_joined === 0) return t('summary.outstandingNote');
  return t('summary.capitalisedNote', { amount: formatRupees(loan.deferred_joined), context: loan.product });
}

/** What is owed today. */
export function BalancePanel({ loan }: { loan: Loan }) {
  const { t } = useTranslation('loans');
  const { measure, fraction, percent, part, whole } = progressOf(loan);
  const countedTo = loan.overdue_since && countedToNote(loan);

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
      <View className="gap-1">
        <Principal loan={loan} />
        <Text variant="small" tone="muted">
          {usePrincipalNote(loan)}
        </Text>
      </View>
      {loan.status === 'active' && (
        <>
          <Divider />
          <FactGrid>
            {dueFacts(loan).map((fact) => (
              <Fact key={fact.label} variant="figure" {...fact} />
            ))}
            {loan.emi !== null && !isRepaid(loan) && (
              <Fact
                variant="figure"
                label={t('facts.emi')}
                paise={loan.emi}
                note={t('facts.atRate', { rate: loan.annual_rate })}
              />
            )}
          </FactGrid>
        </>
      )}
      {countedTo ? (
        <Text variant="small" tone="muted">
          {countedTo}
        </Text>
      ) : null}
      {loan.unpaid_charges > 0 && (
        <Fact
          label={t('facts.charges')}
          paise={loan.unpaid_charges}
          tone="warning"
          note={t('summary.chargesNote')}
        />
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
