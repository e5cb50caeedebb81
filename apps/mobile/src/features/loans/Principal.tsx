import type { Loan } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Fact } from '@/shared/ui/components/Fact';

/** The big figure. Deferred interest is owed too, so it stands beside it. */
export function Principal({ loan }: { loan: Loan }) {
  const { t } = useTranslation('loans');
  return (
    <View className="flex-row flex-wrap items-start justify-between gap-x-4 gap-y-2">
      <Fact label={t('facts.outstanding')} paise={loan.outstanding_principal} variant="display" tone="navy" />
      {loan.deferred_interest > 0 && (
        <Fact label={t('facts.deferred')} paise={loan.deferred_interest} tone="navy" />
      )}
    </View>
  );
}
