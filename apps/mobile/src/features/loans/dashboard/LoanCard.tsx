import { hasLimitToOffer, isRepaid, progressOf } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { loanStatusName, productName } from '@/shared/lib/display/loan';
import { amountInWords } from '@/shared/lib/display/speech';
import { pathOf, useLoanEnding } from '@/shared/lib/queries';
import { ButtonRow } from '@/shared/ui/components/ButtonRow';
import { Card } from '@/shared/ui/components/Card';
import { Fact, type NotedFactProps } from '@/shared/ui/components/Fact';
import { FactGrid } from '@/shared/ui/components/FactGrid';
import { Icon } from '@/shared/ui/components/Icon';
import { phoneLabel } from '@/shared/ui/components/phoneLabel';
import { ProgressBar } from '@/shared/ui/components/ProgressBar';
import { Text } from '@/shared/ui/components/Text';
import { useRoomForText } from '@/shared/ui/components/useRoomForText';

import { dueFacts, modeFact } from '../facts';
import { LoanIdentity } from '../LoanIdentity';
import { LoanStatusChip } from '../LoanStatusChip';
import { HowToPayButton, owesAnything } from '../pay/HowToPayButton';
import { Principal } from '../Principal';
import type { DashboardSlots } from './slots';

const speak = ({ label, paise, value, note }: NotedFactProps) =>
  [label, paise === undefined ? value : amountInWords(paise), note].filter(Boolean).join(' ');

export function LoanCard({ loan, slots }: { loan: Loan; slots: DashboardSlots }) {
  const { t } = useTranslation('loans');
  const name = t('card.name', { product: productName(loan.product), ending: useLoanEnding(loan) });
  const outstanding = { label: t('facts.outstanding'), paise: loan.outstanding_principal };
  const deferred =
    loan.deferred_interest > 0 ? [{ label: t('facts.deferred'), paise: loan.deferred_interest }] : [];
  const facts: NotedFactProps[] = [
    { label: t('facts.sanctioned'), paise: loan.sanctioned_amount },
    { label: t('facts.disbursed'), paise: loan.disbursed_amount },
    ...dueFacts(loan),
    ...(loan.unpaid_charges > 0 ? [{ label: t('facts.charges'), paise: loan.unpaid_charges }] : []),
    ...(loan.advance > 0 ? [{ label: t('facts.advance'), paise: loan.advance }] : []),
    modeFact(loan),
  ];
  const spoken = [
    name,
    loan.borrower_name,
    loanStatusName(loan.status),
    ...[outstanding, ...deferred, ...facts].map(speak),
  ];

  return (
    <Card flush role="group" aria-label={name}>
      <Pressable
        role="button"
        aria-label={phoneLabel(spoken.join('. '))}
        onPress={() => router.navigate(pathOf('loans', loan.id))}
        className="gap-3 p-4 active:opacity-70"
      >
        <View className="flex-row items-center gap-1">
          <LoanIdentity loan={loan} />
          <Icon icon={ChevronRight} tone="muted" />
        </View>
        <View className="gap-2 rounded-field bg-tint p-3">
          <Principal loan={loan} />
          <Progress loan={loan} />
        </View>
        <FactGrid>
          {facts.map((fact) => (
            <Fact key={fact.label} {...fact} />
          ))}
        </FactGrid>
      </Pressable>
      {loan.open_requests.map((request) => (
        <slots.OpenRequest key={request.id} request={request} />
      ))}
      {(hasLimitToOffer(loan) || owesAnything(loan)) && (
        <View className="border-t border-line p-4">
          <ButtonRow>
            {owesAnything(loan) && <HowToPayButton loan={loan} />}
            {hasLimitToOffer(loan) && <slots.RequestButton loan={loan} />}
          </ButtonRow>
        </View>
      )}
    </Card>
  );
}

function Progress({ loan }: { loan: Loan }) {
  const { t } = useTranslation('loans');
  const textRoom = useRoomForText(loan.status === 'active' ? 140 : 300);
  const { measure, fraction, percent } = progressOf(loan);
  const line = {
    sanctioned: t('card.notDisbursed'),
    active: isRepaid(loan) ? t('card.repaid') : t(`progress.${measure}Line`, { percent }),
    closed: t('card.closed'),
  }[loan.status];
  return (
    <>
      {loan.status === 'active' && (
        <View aria-hidden>
          <ProgressBar label={line} fraction={fraction} tone={measure === 'drawn' ? 'gauge' : 'teal'} />
        </View>
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        <View style={textRoom}>
          <Text variant="small" tone="muted">
            {line}
          </Text>
        </View>
        <LoanStatusChip status={loan.status} />
      </View>
    </>
  );
}
