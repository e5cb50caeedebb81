import { checkLoan } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { problemText } from '@/shared/lib/display/problems';
import { useOnline } from '@/shared/lib/session';
import { Button } from '@/shared/ui/components/Button';
import { Text } from '@/shared/ui/components/Text';

/** Opens the request form, or says why it cannot. */
export function RequestTrancheButton({ loan }: { loan: Loan }) {
  const { t } = useTranslation('tranches');
  const online = useOnline();
  const block = checkLoan(loan, loan.as_of);
  const offline = online ? undefined : t('offline');
  const reason = block ? problemText(block) : offline;

  return (
    <View className="gap-1.5">
      <Button
        label={t('request')}
        icon={Plus}
        disabled={reason !== undefined}
        accessibilityHint={reason}
        onPress={() => router.navigate(`/request/new?loan=${loan.id}`)}
      />
      {reason ? (
        <Text variant="small" tone="muted" className="text-center">
          {reason}
        </Text>
      ) : null}
    </View>
  );
}
