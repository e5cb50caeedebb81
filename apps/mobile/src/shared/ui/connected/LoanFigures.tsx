import { sumOf } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { loanStatusName, productName } from '@/shared/lib/display/loan';

import { Card } from '../components/Card';
import { Divider } from '../components/Divider';
import { FactRow } from '../components/FactRow';
import { Text } from '../components/Text';

/** Whose loan it is, how its limit adds up, and what it owes. */
export function LoanFigures({ loan, children }: { loan: Loan; children?: ReactNode }) {
  const { t } = useTranslation('staff');
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text variant="lead">{loan.borrower_name}</Text>
        <Text variant="small" tone="muted" selectable>
          {t('loan.line', {
            loan: loan.loan_number,
            product: productName(loan.product),
            status: loanStatusName(loan.status),
          })}
        </Text>
      </View>
      <Divider />
      <FactRow label={t('loan.sanctioned')} paise={loan.sanctioned_amount} />
      <FactRow label={t('loan.disbursed')} paise={loan.disbursed_amount} />
      <FactRow label={t('loan.requested')} paise={sumOf(loan.open_requests, ({ amount }) => amount)} />
      <FactRow label={t('loan.available')} paise={loan.available_limit} variant="lead" tone="navy" />
      <Divider />
      <FactRow label={t('loan.outstanding')} paise={loan.outstanding_principal} />
      {loan.overdue_amount > 0 && (
        <FactRow label={t('loan.overdue')} paise={loan.overdue_amount} tone="error" />
      )}
      {children}
    </Card>
  );
}
