import { amountToPay } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { pathOf } from '@/shared/lib/queries';
import { Button } from '@/shared/ui/components/Button';

export const owesAnything = (loan: Loan): boolean => amountToPay(loan, loan.as_of).total > 0;

export function HowToPayButton({ loan }: { loan: Loan }) {
  const { t } = useTranslation('loans');
  return (
    <Button
      variant="secondary"
      label={t('pay.title')}
      onPress={() => router.navigate(pathOf('pay', loan.id))}
    />
  );
}
